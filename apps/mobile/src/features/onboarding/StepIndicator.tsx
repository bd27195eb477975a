import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii, Row, spacing, useIsShortWindow } from '../../ui';

const STEP_COUNT = 3;

/** `step` starts at 1. */
export function StepIndicator({ step }: { step: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('onboarding.step', { step, stepCount: STEP_COUNT })}
      justify="center"
      gap="sm"
      style={[styles.row, !isShortWindow && styles.spacedRow]}
    >
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reachedSegment]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: spacing.xl },
  spacedRow: { marginBottom: spacing.xxl },
  segment: { width: 44, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.tones.accent.color },
}));
