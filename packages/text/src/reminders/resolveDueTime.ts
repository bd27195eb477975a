import type { ParsedResult } from 'chrono-node';
import { DateTime, FixedOffsetZone } from 'luxon';
import { hasHour, type TimeExpression } from './findExpression.ts';
import { getDurationMs } from './findMatches.ts';
import type { Vocabulary } from './vocabularies/vocabulary.ts';

const DEFAULT_HOUR = 9;
/** Without "am" or a part of the day, "at 6" is 18:00 and "at 7" is 07:00. */
const EARLIEST_PLAIN_HOUR = 7;

/** "05:00", and "10:30:00", which is the translation of "10h30". "10:30" can be on either clock. */
const TWENTY_FOUR_HOUR_PATTERN = /\b0\d[:.]\d\d\b|:\d\d:00\b/;
/** "5 pm" */
const MERIDIEM_PATTERN = /\b[ap]m\b/;
/** "friday next week", "last friday" */
const EXPLICIT_WEEK_PATTERN = /\b(week|last)\b/;
const NEXT_WORDS = ['next', '<next>'];

/** Returns the first hour from `earliestHour` on that a 12-hour clock shows as `hour`. */
function findClockHour(hour: number, earliestHour: number): number {
  return earliestHour + ((hour - earliestHour + 24) % 12);
}

/** Lists the hours that the expression can mean, most likely first. Hours from 24 on are in the following night. */
function listHours({ weekday, time, dayPart }: TimeExpression, vocabulary: Vocabulary): number[] {
  if (!time) {
    return [dayPart?.defaultHour ?? DEFAULT_HOUR];
  }

  const hour = time.start.get('hour') ?? DEFAULT_HOUR;
  const isExplicit = hour === 0 || hour > 12 || MERIDIEM_PATTERN.test(time.text);
  if (dayPart && !isExplicit) {
    return [findClockHour(hour, dayPart.earliestHour)];
  }
  // "tonight at 5am"
  if (dayPart && dayPart.earliestHour > 12 && hour < 12) {
    return [hour + 24];
  }
  if (isExplicit || vocabulary.uses24HourClock || TWENTY_FOUR_HOUR_PATTERN.test(time.text)) {
    return [hour];
  }

  // "at 8" is 20:00 once 08:00 has passed, but "Friday at 8" on a Friday is next week.
  const plainHour = findClockHour(hour, EARLIEST_PLAIN_HOUR);
  return plainHour < 12 && !weekday ? [plainHour, plainHour + 12] : [plainHour];
}

function getParsedDay({ start }: ParsedResult): DateTime {
  return DateTime.utc(Number(start.get('year')), Number(start.get('month')), Number(start.get('day')));
}

/** "tomorrow" has one meaning, "March 3" one a year, and "the 3rd" one a month. */
function listDaysOfDate(date: ParsedResult, today: DateTime): DateTime[] {
  const parsedDay = getParsedDay(date);
  if (date.start.isCertain('year')) {
    return [parsedDay];
  }
  if (date.start.isCertain('month')) {
    // "February 29" can be four years away.
    return [0, 1, 2, 3, 4].map((yearCount) => DateTime.utc(today.year + yearCount, parsedDay.month, parsedDay.day));
  }
  const months = [0, 1, 2].map((monthCount) => today.plus({ months: monthCount }));
  return months.map(({ year, month }) => DateTime.utc(year, month, parsedDay.day));
}

/** "Friday next month" names no single day. */
function listDaysInPeriod(period: ParsedResult, { date, weekday }: TimeExpression): DateTime[] {
  const periodDay = getParsedDay(period);
  if (!date) {
    return weekday ? [] : [periodDay];
  }
  const { month, day } = getParsedDay(date);
  return [DateTime.utc(periodDay.year, date.start.isCertain('month') ? month : periodDay.month, day)];
}

function findWeekdayFrom(firstDay: DateTime, weekday: ParsedResult): DateTime {
  return firstDay.plus({ days: ((weekday.start.get('weekday') ?? 0) - firstDay.weekday + 7) % 7 });
}

/** Lists the calendar days that the expression can mean, earliest first, each as its midnight in UTC. */
function listDays(expression: TimeExpression, today: DateTime): DateTime[] {
  const { date, period, weekday, time, tokens } = expression;
  if (period) {
    return listDaysInPeriod(period, expression);
  }
  if (date && weekday && EXPLICIT_WEEK_PATTERN.test(date.text)) {
    return [findWeekdayFrom(getParsedDay(date).startOf('week'), weekday)];
  }
  if (date) {
    return listDaysOfDate(date, today);
  }
  if (time?.start.isCertain('month')) {
    // "March at 5pm" names no day.
    return [];
  }

  const tomorrow = today.plus({ days: 1 });
  if (!weekday) {
    return [today, tomorrow];
  }
  if (EXPLICIT_WEEK_PATTERN.test(weekday.text)) {
    return [getParsedDay(weekday)];
  }
  const canBeToday = hasHour(expression) && !tokens.some(({ value }) => NEXT_WORDS.includes(value));
  return (canBeToday ? [today, tomorrow] : [tomorrow]).map((firstDay) => findWeekdayFrom(firstDay, weekday));
}

/** Lists the local times that the expression can mean, each as if it were in UTC. */
function listWallTimes(expression: TimeExpression, today: DateTime, vocabulary: Vocabulary): DateTime[] {
  const possibleHours = listHours(expression, vocabulary);
  const minutes = expression.time?.start.get('minute') ?? 0;
  const days = listDays(expression, today).filter((day) => day.isValid);
  // After midnight, "tonight at 1am" is in the night that began yesterday.
  if (!expression.weekday && days[0]?.equals(today) && possibleHours.some((hours) => hours >= 24)) {
    days.unshift(today.minus({ days: 1 }));
  }
  return days.flatMap((day) => possibleHours.map((hours) => day.plus({ hours, minutes })));
}

/**
 * Returns the first time after `now` that `expression` can mean, or else a time in the past. Returns undefined for
 * a date that does not exist. `now` is in the user's time zone.
 */
export function resolveDueTime(
  expression: TimeExpression,
  now: DateTime,
  vocabulary: Vocabulary,
): DateTime | undefined {
  const { time } = expression;
  const durationMs = time ? getDurationMs(time) : null;
  if (durationMs !== null) {
    // "in 1 month and 3 hours" has no fixed length.
    return expression.period ? undefined : now.plus(durationMs);
  }

  const offsetMinutes = time?.start.isCertain('timezoneOffset') ? time.start.get('timezoneOffset') : null;
  const zone = offsetMinutes === null ? now.zone : FixedOffsetZone.instance(offsetMinutes);
  // A weekday counts from the user's date, and a time alone from the date in its zone.
  const { year, month, day } = expression.weekday ? now : now.setZone(zone);
  const candidates = listWallTimes(expression, DateTime.utc(year, month, day), vocabulary).map((wallTime) =>
    wallTime.setZone(zone, { keepLocalTime: true }),
  );
  return candidates.find((candidate) => candidate > now) ?? candidates[0];
}
