import type { DateTime } from 'luxon';
import type { PeriodKind, TimeUnit } from './grammars/queryGrammar.ts';

/** `end` is exclusive. */
export interface Period {
  start: DateTime;
  end: DateTime;
}

/** The values of a phrase's placeholders. `month` and `weekday` count from 1. */
interface PeriodFields {
  unit?: TimeUnit;
  count?: number;
  weekday?: number;
  day?: number;
  month?: number;
  year?: number;
}

const DAYS_PER_WEEK = 7;
const SATURDAY = 6;

function getEnclosingPeriod(time: DateTime, unit: TimeUnit): Period {
  return { start: time.startOf(unit), end: time.plus({ [unit]: 1 }).startOf(unit) };
}

/** Returns the latest `weekday` that is not after `time`. */
function getLatestWeekday(time: DateTime, weekday: number): DateTime {
  return time.minus({ days: (time.weekday - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK });
}

/** Returns the latest weekend that does not start after `time`. */
function getLatestWeekend(time: DateTime): Period {
  const saturday = getLatestWeekday(time, SATURDAY);
  return { start: saturday.startOf('day'), end: saturday.plus({ days: 2 }).startOf('day') };
}

/** A date without a year is its latest occurrence that is not after `now`. */
function getCalendarPeriod({ year, month, day }: PeriodFields, now: DateTime): Period {
  if (month === undefined) {
    return getEnclosingPeriod(now.set({ year }), 'year');
  }
  const isLaterInYear = month > now.month || (month === now.month && (day ?? 1) > now.day);
  const monthStart = now.set({ year: year ?? now.year - Number(isLaterInYear), month, day: 1 });
  return day === undefined
    ? getEnclosingPeriod(monthStart, 'month')
    : getEnclosingPeriod(monthStart.set({ day }), 'day');
}

/** `now` is in the user's time zone. Weeks start on Monday. */
export function resolvePeriod(kind: PeriodKind, fields: PeriodFields, now: DateTime): Period {
  const { unit = 'day', count = 1, weekday = now.weekday } = fields;
  const yesterday = now.minus({ days: 1 });
  switch (kind) {
    case 'today':
      return getEnclosingPeriod(now, 'day');
    case 'yesterday':
      return getEnclosingPeriod(yesterday, 'day');
    case 'currentUnit':
      return getEnclosingPeriod(now, unit);
    case 'previousUnit':
    case 'unitsAgo':
      return getEnclosingPeriod(now.minus({ [unit]: count }), unit);
    case 'recentUnits':
      return { start: now.minus({ [unit]: count }).startOf('day'), end: getEnclosingPeriod(now, 'day').end };
    case 'currentWeekend':
      return getLatestWeekend(now);
    case 'previousWeekend':
      return getLatestWeekend(now.startOf('week'));
    case 'currentWeekday':
      return getEnclosingPeriod(getLatestWeekday(now, weekday), 'day');
    case 'weekday':
      return getEnclosingPeriod(getLatestWeekday(yesterday, weekday), 'day');
    case 'previousMonth':
      return getCalendarPeriod(fields, now.minus({ months: 1 }));
    case 'monthOfPreviousYear':
      return getCalendarPeriod({ ...fields, year: now.year - 1 }, now);
    case 'calendarDate':
      return getCalendarPeriod(fields, now);
  }
}
