import { getTranslator, selectLocale } from '@save-search/locales';
import { DateTime, IANAZone } from 'luxon';

/** A `Date`, epoch milliseconds or ISO 8601 text. Text without an offset ("2026-06-14", "18:00") is local time. */
type DateInput = Date | number | string;

export interface DateFormatter {
  /** The user's time zone, or Luxon's `system` if the phone's time zone database is too old to have it. */
  timezone: string;
  /** The value in the user's time zone and locale, for calendar arithmetic and other formats. */
  toDateTime(value: DateInput): DateTime;
  /** "2026-06-14" */
  formatIsoDate(value: DateInput): string;
  /** "June 14, 2026" */
  formatDate(value: DateInput): string;
  /** "Jun 14", with the year if it is not the current one. */
  formatShortDate(value: DateInput): string;
  /** "June 2026" */
  formatMonth(value: DateInput): string;
  /** "6:00 PM" */
  formatTime(value: DateInput): string;
  /** "Today", "Yesterday", "Tomorrow", a weekday within six days, otherwise the date. */
  formatRelativeDay(value: DateInput): string;
  /** "Today, 8:15 AM" */
  formatRelativeDayAndTime(value: DateInput): string;
}

const DAYS_PER_WEEK = 7;

export function createDateFormatter(languageTag: string, userTimezone: string): DateFormatter {
  const timezone = IANAZone.isValidZone(userTimezone) ? userTimezone : 'system';
  const t = getTranslator(selectLocale([languageTag]));
  // `ar-SA` can default to the Hijri calendar, whose months are not those of filters and receipt totals.
  const options = { locale: languageTag, zone: timezone, outputCalendar: 'gregory' };
  const dayNamesByOffset = new Map<number, string>([
    [-1, t('common.format.yesterday')],
    [0, t('common.format.today')],
    [1, t('common.format.tomorrow')],
  ]);

  function toDateTime(value: DateInput): DateTime {
    return typeof value === 'string' ? DateTime.fromISO(value, options) : DateTime.fromMillis(value.valueOf(), options);
  }

  function formatDayAndMonth(date: DateTime, month: 'short' | 'long'): string {
    const year = date.year === toDateTime(Date.now()).year ? undefined : 'numeric';
    return date.toLocaleString({ day: 'numeric', month, year });
  }

  function formatTime(value: DateInput): string {
    return toDateTime(value).toLocaleString(DateTime.TIME_SIMPLE);
  }

  function formatRelativeDay(value: DateInput): string {
    const date = toDateTime(value);
    const dayOffset = countCalendarDays(toDateTime(Date.now()), date);
    if (Math.abs(dayOffset) >= DAYS_PER_WEEK) {
      return formatDayAndMonth(date, 'long');
    }
    return dayNamesByOffset.get(dayOffset) ?? date.toLocaleString({ weekday: 'long' });
  }

  return {
    timezone,
    toDateTime,
    formatTime,
    formatRelativeDay,
    formatIsoDate: (value) => toDateTime(value).toISODate() ?? '',
    formatDate: (value) => toDateTime(value).toLocaleString(DateTime.DATE_FULL),
    formatShortDate: (value) => formatDayAndMonth(toDateTime(value), 'short'),
    formatMonth: (value) => toDateTime(value).toLocaleString({ month: 'long', year: 'numeric' }),
    formatRelativeDayAndTime: (value) =>
      t('common.format.dayAndTime', { day: formatRelativeDay(value), time: formatTime(value) }),
  };
}

function countCalendarDays(start: DateTime, end: DateTime): number {
  return DateTime.utc(end.year, end.month, end.day).diff(DateTime.utc(start.year, start.month, start.day), 'days').days;
}
