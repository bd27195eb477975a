import type { ReceiptMonth } from '@save-search/contract';
import { DateTime } from 'luxon';
import type { Formatter } from '../../../ui';

const CHART_MONTH_COUNT = 6;

/** Returns `YYYY-MM`. The locale keeps the digits ASCII. */
export function toMonthKey(time: DateTime): string {
  return time.toFormat('yyyy-MM', { locale: 'en-US' });
}

function parseMonthKey(month: string): DateTime {
  return DateTime.fromISO(month, { zone: 'utc' });
}

/** The server omits the months without rows. */
export function getMonth(months: ReceiptMonth[], month: string): ReceiptMonth {
  return months.find((candidate) => candidate.month === month) ?? { month, rowCount: 0, totals: [] };
}

/** Returns the latest month with rows that is not in the future. `months` is newest first. */
export function selectInitialMonth(months: ReceiptMonth[], currentMonth: string): string {
  return (months.find(({ month }) => month <= currentMonth) ?? months.at(-1))?.month ?? currentMonth;
}

/**
 * Returns the consecutive months of the chart, oldest first. The ranges are aligned so that one ends at
 * `currentMonth`, which keeps the bars in position when another one is selected.
 */
export function listChartMonths(selectedMonth: string, currentMonth: string): string[] {
  const currentTime = parseMonthKey(currentMonth);
  const rangeIndex = Math.floor(currentTime.diff(parseMonthKey(selectedMonth), 'months').months / CHART_MONTH_COUNT);
  const firstTime = currentTime.minus({ months: (rangeIndex + 1) * CHART_MONTH_COUNT - 1 });
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => toMonthKey(firstTime.plus({ months: index })));
}

/** "€177.15 + £24.00", or an empty string for a month without amounts. */
export function formatTotals({ totals }: ReceiptMonth, { formatMoney }: Formatter): string {
  return totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');
}
