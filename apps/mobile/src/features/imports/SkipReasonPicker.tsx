import { MAX_MEDIA_MEGABYTES, MAX_NOTE_LENGTH, type ImportDetail, type SkipReason } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, Column, SectionHeading, spacing, Text } from '../../ui';

interface SkipReasonPickerProps extends Pick<ImportDetail, 'skipCounts'> {
  selectedReason: SkipReason;
  onSelect: (reason: SkipReason) => void;
}

const LIMITS = { megabytes: MAX_MEDIA_MEGABYTES, noteLength: MAX_NOTE_LENGTH };

export function SkipReasonPicker({ skipCounts, selectedReason, onSelect }: SkipReasonPickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Column>
      <SectionHeading title={t('imports.skipped.heading')} />
      <ChipGroup>
        {skipCounts.map(({ reason, recordCount }) => (
          <Chip
            key={reason}
            label={t('imports.skipped.reasonWithCount', {
              reason: t(`imports.skipped.reasons.${reason}`),
              recordCount,
            })}
            isActive={reason === selectedReason}
            onPress={() => onSelect(reason)}
          />
        ))}
      </ChipGroup>
      <Text variant="bodySmall" color="secondary" style={styles.explanation}>
        {t(`imports.skipped.explanations.${selectedReason}`, LIMITS)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
