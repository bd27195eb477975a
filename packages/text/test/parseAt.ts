import type { Locale } from '@save-search/contract';
import { DateTime } from 'luxon';
import { parseReminder } from '../src/reminders/parseReminder.ts';

/** Parses `text` on Wednesday 6 January 2027 at 10:00 by default, and formats `dueAt` as a local time. */
export function parseAt(
  text: string,
  { locale = 'en' as Locale, timezone = 'Europe/Berlin', localNow = '2027-01-06T10:00' } = {},
) {
  const reminder = parseReminder(text, {
    locale,
    timezone,
    now: DateTime.fromISO(localNow, { zone: timezone }).toJSDate(),
  });
  if (reminder.status !== 'parsed') {
    return reminder;
  }
  return {
    ...reminder,
    localDueAt: DateTime.fromJSDate(reminder.dueAt, { zone: timezone }).toFormat('yyyy-MM-dd HH:mm'),
  };
}
