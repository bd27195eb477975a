import type { Chrono, ParsedResult, Parser } from 'chrono-node';
import * as en from 'chrono-node/en';
import type { DateTime } from 'luxon';
import type { DateOrder } from './dateOrder.ts';
import { markDaysAfterMonths } from './monthNames.ts';
import type { Token } from './tokens.ts';
import { OTHER_WORD } from './translateTokens.ts';

/** The dates and times in the translated tokens from `startIndex` up to `endIndex`, exclusive. */
export interface Match {
  results: ParsedResult[];
  startIndex: number;
  endIndex: number;
}

/** "<morning>" */
const MARKER_PATTERN = /<\w+>/g;
/** A number that belongs to the reminder's text: "pay 12.50", "buy 1/2 kg". */
const QUANTITY_PATTERN = new RegExp(
  String.raw`(?<=${OTHER_WORD} )(\d+\.\d+(?= |$)(?! [ap]m| hours)|\d+[/-]\d+(?= ${OTHER_WORD}))`,
  'g',
);
/** "next year", "in 2 month" */
const MONTH_OR_YEAR_PATTERN = /\b(month|year)\b/;
/** "on 15", "friday the 15", or "on 15.3" with a month. */
const DAY_OF_MONTH_PATTERN = /(?:\bon|(?<=day )the) (\d{1,2})(?:\.(\d{1,2}))?(?= |$)/;

const FIRST_NAME_MONTHS = ['january', 'april', 'may', 'june'];

const dayOfMonthParser: Parser = {
  pattern: () => DAY_OF_MONTH_PATTERN,
  extract(context, [, day, month]) {
    const components = context.createParsingComponents({ day: Number(day) });
    // chrono-node discards a day that the implied month lacks, and January lacks none.
    return month ? components.assign('month', Number(month)) : components.imply('month', 1);
  },
};

function addDayOfMonthParser(baseChrono: Chrono): Chrono {
  const chrono = baseChrono.clone();
  chrono.parsers.push(dayOfMonthParser);
  return chrono;
}

const CHRONOS: Record<DateOrder, Chrono> = {
  dayFirst: addDayOfMonthParser(en.GB),
  monthFirst: addDayOfMonthParser(en.casual),
};

function countWords(text: string): number {
  return text.split(' ').filter((word) => word !== '').length;
}

/** The "Jan" of "call Jan at 5pm". */
function isFirstName(tokens: Token[], index: number): boolean {
  return (
    FIRST_NAME_MONTHS.includes(tokens[index]?.value ?? '') &&
    tokens[index - 1]?.value === OTHER_WORD &&
    tokens[index + 1]?.value === 'at'
  );
}

export function findMatches(tokens: Token[], now: DateTime, dateOrder: DateOrder): Match[] {
  const translatedText = tokens.map(({ value }, index) => (isFirstName(tokens, index) ? OTHER_WORD : value)).join(' ');
  const text = markDaysAfterMonths(translatedText).replace(QUANTITY_PATTERN, OTHER_WORD).replace(MARKER_PATTERN, '_');
  // chrono-node calculates in the system's time zone, so it gets only the user's date, at an hour that DST never skips.
  const referenceDate = new Date(now.year, now.month - 1, now.day, 12);
  return CHRONOS[dateOrder]
    .parse(text, referenceDate)
    .filter((result) => hasDate(result) || hasTime(result))
    .map((result) => {
      const startIndex = countWords(text.slice(0, result.index));
      return { results: [result], startIndex, endIndex: startIndex + countWords(result.text) };
    });
}

export function hasWeekday({ start }: ParsedResult): boolean {
  return start.isCertain('weekday');
}

export function hasCalendarDay({ start }: ParsedResult): boolean {
  return start.isCertain('day') || start.tags().has('result/relativeDate');
}

export function isRelativeMonthOrYear({ start, text }: ParsedResult): boolean {
  return start.tags().has('result/relativeDate') && MONTH_OR_YEAR_PATTERN.test(text);
}

export function hasDate(result: ParsedResult): boolean {
  return hasWeekday(result) || hasCalendarDay(result);
}

export function hasTime({ start }: ParsedResult): boolean {
  return start.isCertain('hour');
}

/** Returns the length of a duration such as "in 2 hours", or null if `result` is not measured in hours or minutes. */
export function getDurationMs(result: ParsedResult): number | null {
  if (!result.start.tags().has('result/relativeDateAndTime')) {
    return null;
  }
  // No DST change is near this date, whatever the system's time zone.
  const referenceDate = new Date(2025, 4, 15);
  const endDate = en.parseDate(result.text, referenceDate);
  return endDate && endDate.getTime() - referenceDate.getTime();
}
