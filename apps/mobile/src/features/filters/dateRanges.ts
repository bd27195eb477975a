import type { ItemFilters } from '@save-search/contract';
import type { TFunction } from 'i18next';
import type { DateTime, DateTimeUnit } from 'luxon';
import type { Formatter } from '../../ui';

export type DateRange = Pick<ItemFilters, 'dateFrom' | 'dateTo'>;

export const DATE_PRESETS = ['today', 'last7Days', 'last30Days', 'thisYear'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** Both days are included. Without `lastDay` the range has no end. */
export function createDateRange(firstDay: DateTime, lastDay?: DateTime): DateRange {
  return {
    dateFrom: firstDay.startOf('day').toJSDate().toISOString(),
    dateTo: lastDay?.plus({ days: 1 }).startOf('day').toJSDate().toISOString(),
  };
}

export function getPresetRange(preset: DatePreset, now: DateTime): DateRange {
  const firstDays = {
    today: now,
    last7Days: now.minus({ days: 6 }),
    last30Days: now.minus({ days: 29 }),
    thisYear: now.startOf('year'),
  };
  return createDateRange(firstDays[preset]);
}

export function findPreset({ dateFrom, dateTo }: DateRange, now: DateTime): DatePreset | undefined {
  if (dateFrom === undefined || dateTo !== undefined) {
    return undefined;
  }
  return DATE_PRESETS.find((preset) => getPresetRange(preset, now).dateFrom === dateFrom);
}

/** The last millisecond before the exclusive `dateTo`. */
export function getInclusiveEnd(dateTo: string): number {
  return Date.parse(dateTo) - 1;
}

/** "2025", "June 2026", "Yesterday", "3 Jun – 9 Jun" or "From 3 Jun". Undefined for a range without bounds. */
export function formatDateRange(
  { dateFrom, dateTo }: DateRange,
  t: TFunction,
  formatter: Formatter,
): string | undefined {
  const { toDateTime, formatMonth, formatRelativeDay, formatShortDate } = formatter;
  if (dateTo === undefined) {
    return dateFrom && t('library.dates.from', { date: formatShortDate(dateFrom) });
  }
  const endTime = getInclusiveEnd(dateTo);
  if (dateFrom === undefined) {
    return t('library.dates.until', { date: formatShortDate(endTime) });
  }

  const start = toDateTime(dateFrom);
  const coversExactly = (unit: DateTimeUnit): boolean =>
    start.startOf(unit).toMillis() === start.toMillis() && start.endOf(unit).toMillis() === endTime;
  if (coversExactly('year')) {
    return start.toLocaleString({ year: 'numeric' });
  }
  if (coversExactly('month')) {
    return formatMonth(dateFrom);
  }
  if (coversExactly('day')) {
    return formatRelativeDay(dateFrom);
  }
  return t('library.dates.range', { firstDate: formatShortDate(dateFrom), lastDate: formatShortDate(endTime) });
}
