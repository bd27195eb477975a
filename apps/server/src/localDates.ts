import { DateTime } from 'luxon';

/** Returns the date of `time` in `timezone`, as `YYYY-MM-DD`. */
export function getLocalDate(time: Date, timezone: string): string {
  return DateTime.fromJSDate(time, { zone: timezone }).toFormat('yyyy-MM-dd');
}
