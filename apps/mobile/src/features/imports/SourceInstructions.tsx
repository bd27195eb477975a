import type { ImportSource } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Footnote, radii, Row, Text, useFormatter, useTheme } from '../../ui';
import { SOURCE_ICONS } from './importIcons';

const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

/** Says how to get the export file of `source`. */
export function SourceInstructions({ source }: { source: ImportSource }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { tone } = SOURCE_ICONS[source];

  return (
    <Column gap="sm">
      <Card gap="lg" role="list">
        {STEP_KEYS.map((stepKey, index) => (
          <Row key={stepKey} role="listitem" gap="md" align="flex-start">
            <Column
              align="center"
              justify="center"
              style={[styles.number, { backgroundColor: colors.tones[tone].tint }]}
            >
              <Text variant="heading" color={tone}>
                {formatNumber(index + 1)}
              </Text>
            </Column>
            <Text style={styles.step}>{t(`imports.sources.${source}.${stepKey}`)}</Text>
          </Row>
        ))}
      </Card>
      <Footnote text={t(`imports.sources.${source}.hint`)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 26, minHeight: 26, borderRadius: radii.pill },
  step: { flex: 1 },
});
