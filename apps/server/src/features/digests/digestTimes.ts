import { DateTime } from 'luxon';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import type { User } from '../../database/tables/accounts.ts';
import { getLocalDate } from '../../localDates.ts';

export interface DigestSettings extends Pick<User, 'digestTime' | 'timezone'> {
  /** A local date, as `YYYY-MM-DD`. */
  lastSentDate: string | null;
}

function getNextDate(date: string): string {
  return getLocalDate(addMilliseconds(new Date(date), DAY_MS), 'UTC');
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
