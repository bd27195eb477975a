import { Duration, type DateTime } from 'luxon';
import type { RelativeTime } from './demoTypes.ts';

const JUNE = 6;

/** Returns a time that is never after `now`, in the time zone of `now`. */
export function resolveTime(relativeTime: RelativeTime, now: DateTime): DateTime {
  const timeOfDay = Duration.fromISOTime(relativeTime.time);
  const today = now.startOf('day');
  if ('dayOfLastJune' in relativeTime) {
    const year = now.month > JUNE ? now.year : now.year - 1;
    return today.set({ year, month: JUNE, day: relativeTime.dayOfLastJune }).plus(timeOfDay);
  }
  if (relativeTime.daysAgo === 0) {
    // Today's times are scaled to the part of the day that has elapsed.
    return today.plus(Math.floor(now.diff(today).toMillis() * timeOfDay.as('days')));
  }
  return today.minus({ days: relativeTime.daysAgo }).plus(timeOfDay);
}
