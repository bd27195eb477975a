import { DateTime } from 'luxon';

/** Returns the date of `time` in `timezone`, as `YYYY-MM-DD`. */
export function getLocalDate(time: Date, timezone: string): string {
  return DateTime.fromJSDate(time, { zone: timezone }).toFormat('yyyy-MM-dd');
}

export function getStartOfLocalDay(time: Date, timezone: string): Date {
  return DateTime.fromJSDate(time, { zone: timezone }).startOf('day').toJSDate();
}
