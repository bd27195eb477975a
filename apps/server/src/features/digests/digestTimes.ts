import { DateTime } from 'luxon';
import type { User } from '../../database/tables/accounts.ts';

export interface DigestSettings extends Pick<User, 'digestTime' | 'timezone'> {
  /** A local date, as `YYYY-MM-DD`. */
  lastSentDate: string | null;
}

const DATE_FORMAT = 'yyyy-MM-dd';

export function getLocalDate(time: Date, timezone: string): string {
  return DateTime.fromJSDate(time, { zone: timezone }).toFormat(DATE_FORMAT);
}

export function getStartOfLocalDay(time: Date, timezone: string): Date {
  return DateTime.fromJSDate(time, { zone: timezone }).startOf('day').toJSDate();
}

function getNextDate(date: string): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: 1 }).toFormat(DATE_FORMAT);
}

/**
 * Returns the first digest time that is not before `earliestTime` and whose local date is after `lastSentDate`. A
 * time that daylight saving skips moves forward by the length of the gap.
 */
export function getNextDigestTime({ digestTime, timezone, lastSentDate }: DigestSettings, earliestTime: Date): Date {
  const getTimeOn = (date: string): Date => DateTime.fromISO(`${date}T${digestTime}`, { zone: timezone }).toJSDate();

  const earliestDate = getLocalDate(earliestTime, timezone);
  if (lastSentDate !== null && lastSentDate >= earliestDate) {
    return getTimeOn(getNextDate(lastSentDate));
  }
  const sameDayTime = getTimeOn(earliestDate);
  return sameDayTime >= earliestTime ? sameDayTime : getTimeOn(getNextDate(earliestDate));
}
