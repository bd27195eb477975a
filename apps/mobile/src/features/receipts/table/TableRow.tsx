import type { ReceiptRow } from '@save-search/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Badge, Pressable, Row, sizes, spacing, Text, useFontScale, useFormatter, useHasLargeText } from '../../../ui';

const DATE_COLUMN_WIDTH = 54;

function useDateColumnStyle(): TextStyle {
  return { width: DATE_COLUMN_WIDTH * useFontScale(), maxWidth: '28%' };
}

export function ColumnHeadings(): ReactElement {
  const { t } = useTranslation();
  const dateColumnStyle = useDateColumnStyle();
  const hasLargeText = useHasLargeText();

  // Stacked rows have no columns. The empty view keeps the gap above the table.
  if (hasLargeText) {
    return <View />;
  }
  return (
    <Row aria-hidden gap="sm" style={styles.headings}>
      <Text variant="heading" color="secondary" style={dateColumnStyle}>
        {t('receipts.columns.date')}
      </Text>
      <Text variant="heading" color="secondary" style={styles.merchantColumn}>
        {t('receipts.columns.merchant')}
      </Text>
      <Text variant="heading" color="secondary">
        {t('receipts.columns.amount')}
      </Text>
    </Row>
  );
}

export function TableRow({ row, onPress }: { row: ReceiptRow; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { toDateTime, formatAmount } = useFormatter();
  const dateColumnStyle = useDateColumnStyle();
  const hasColumns = !useHasLargeText();

  return (
    <Pressable feedback="highlight" onPress={onPress} style={[styles.row, hasColumns && styles.columns]}>
      <Text variant="caption" color="secondary" style={hasColumns && dateColumnStyle}>
        {row.date
          ? toDateTime(row.date).toLocaleString({ day: 'numeric', month: 'short' })
          : t('receipts.table.noDate')}
      </Text>
      <Row wrap style={hasColumns && styles.merchantColumn}>
        <Text
          variant="cardTitle"
          font="regular"
          color={row.merchant ? 'primary' : 'secondary'}
          numberOfLines={2}
          style={styles.merchant}
        >
          {row.merchant ?? t('receipts.table.noMerchant')}
        </Text>
        {row.isFlagged && <Badge tone="warning" icon={TriangleAlert} label={t('receipts.flag')} />}
      </Row>
      <Row wrap gap="xs" align="baseline" style={hasColumns && styles.amountColumn}>
        {row.amount !== null && (
          <Text variant="cardTitle" style={styles.amount}>
            {formatAmount(row.amount)}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          {row.amount === null ? t('receipts.table.noAmount') : row.currency}
        </Text>
      </Row>
    </Pressable>
  );
}

const ROW_PADDING = 14;

const styles = StyleSheet.create({
  headings: { paddingHorizontal: ROW_PADDING + 1, paddingTop: spacing.xs, paddingBottom: 6 },
  row: { minHeight: sizes.control, paddingHorizontal: ROW_PADDING, paddingVertical: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  merchantColumn: { flex: 1, columnGap: spacing.sm, rowGap: 2 },
  merchant: { flexShrink: 1 },
  amountColumn: { maxWidth: '45%', justifyContent: 'flex-end' },
  amount: { fontVariant: ['tabular-nums'] },
});
