import type { ReceiptMonth } from '@save-search/contract';
import type { TFunction } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  IconButton,
  OptionSheet,
  Pressable,
  Row,
  sizes,
  spacing,
  Text,
  useFormatter,
  type Formatter,
} from '../../../ui';
import { MonthChart } from './MonthChart';
import { formatTotals, getMonth, listChartMonths } from './months';

interface MonthCardProps {
  months: ReceiptMonth[];
  selectedMonth: string;
  currentMonth: string;
  onSelectMonth: (month: string) => void;
}

function formatMonthAndCount({ month, rowCount }: ReceiptMonth, t: TFunction, { formatMonth }: Formatter): string {
  return t('receipts.table.monthAndCount', { month: formatMonth(month), count: rowCount });
}

/** Currencies are never converted, so the chart compares the currency of the large total. */
export function MonthCard({ months, selectedMonth, currentMonth, onSelectMonth }: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [preferredCurrency, setPreferredCurrency] = useState<string | null>(null);

  const summary = getMonth(months, selectedMonth);
  const mainTotal = summary.totals.find(({ currency }) => currency === preferredCurrency) ?? summary.totals[0];
  const otherTotals = summary.totals.filter((total) => total !== mainTotal);
  const chartMonths = listChartMonths(selectedMonth, currentMonth).map((month) => getMonth(months, month));
  const chartTotal = mainTotal ?? chartMonths.flatMap(({ totals }) => totals)[0];

  return (
    <Card gap="xs" style={styles.card}>
      <Row align="flex-start">
        <Column flex={1}>
          <Text variant="caption" color="secondary">
            {formatMonthAndCount(summary, t, formatter)}
          </Text>
          <Row wrap style={styles.totals}>
            <Text role="heading" variant="screenTitle" color={mainTotal ? 'primary' : 'secondary'}>
              {mainTotal ? formatter.formatMoney(mainTotal.amount, mainTotal.currency) : t('receipts.table.noTotal')}
            </Text>
            {otherTotals.map(({ amount, currency }) => (
              <Pressable
                key={currency}
                accessibilityHint={t('receipts.table.chartCurrency')}
                onPress={() => setPreferredCurrency(currency)}
                style={styles.otherTotal}
              >
                <Text variant="reader" font="serifSemibold" color="secondary">
                  {formatter.formatMoney(amount, currency)}
                </Text>
              </Pressable>
            ))}
          </Row>
        </Column>
        <AllMonthsButton months={months} selectedMonth={selectedMonth} onSelectMonth={onSelectMonth} />
      </Row>
      <MonthChart
        months={chartMonths}
        currency={chartTotal?.currency}
        selectedMonth={selectedMonth}
        onSelectMonth={onSelectMonth}
      />
    </Card>
  );
}

function AllMonthsButton({ months, selectedMonth, onSelectMonth }: Omit<MonthCardProps, 'currentMonth'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isListingMonths, setIsListingMonths] = useState(false);

  return (
    <>
      <IconButton
        variant="plain"
        icon={CalendarDays}
        label={t('receipts.table.allMonths')}
        onPress={() => setIsListingMonths(true)}
        style={styles.monthsButton}
      />
      <OptionSheet
        isVisible={isListingMonths}
        onClose={() => setIsListingMonths(false)}
        title={t('receipts.table.allMonths')}
        options={months.map((option) => ({
          value: option.month,
          label: formatTotals(option, formatter) || t('receipts.table.noTotal'),
          description: formatMonthAndCount(option, t, formatter),
        }))}
        value={selectedMonth}
        onChange={onSelectMonth}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  totals: { minHeight: sizes.touchTarget, columnGap: spacing.md },
  // The top padding puts the smaller text on the baseline of the main total.
  otherTotal: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingTop: spacing.sm },
  monthsButton: { marginTop: -spacing.md, marginEnd: -spacing.md },
});
