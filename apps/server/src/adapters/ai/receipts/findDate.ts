import { LOCALES } from '@save-search/contract';
import type { DateOrder } from '@save-search/text';
import { DateTime, Info } from 'luxon';
import { DATE_LABELS, OTHER_DATE_LABELS } from './data/documentWords.ts';
import { compilePhrases, normalizeText, type ReceiptLine } from './receiptText.ts';
import { tallyVotes } from './votes.ts';

const MAX_AGE_YEARS = 25;
/** The votes for a date with a label or time of day, without one, and with a label such as `Due`. */
const DATE_WEIGHTS = { labelled: 2, plain: 1, otherLabel: 0.25 };

const DAY = String.raw`(?<day>\d{1,2})`;
const MONTH = String.raw`(?<month>\d{1,2})`;
const MONTH_NAME = String.raw`(?<month>[\p{L}\p{M}]{2,12})`;
/** `2026` or `26`, but not the hour of `12:30` or `12.30`. */
const YEAR = String.raw`(?<year>20\d\d|\d\d(?![\d:]|\.\d))`;

/** `09/06/2026`, `9.6.26`. The day and month may be in the other order. */
const NUMERIC_DATE = new RegExp(String.raw`(?<!\d)${DAY} ?(?<separator>[./-]) ?${MONTH} ?\k<separator> ?${YEAR}`, 'gu');
/** `2026-06-09`. */
const YEAR_FIRST_DATE = new RegExp(String.raw`(?<!\d)(?<year>20\d\d)[./-]${MONTH}[./-]${DAY}(?!\d)`, 'gu');
/** `9 June 2026`, `09-Jun-26`, `9 de junio de 2026`. */
const DAY_AND_MONTH_NAME = new RegExp(
  String.raw`(?<![\d:])${DAY}(?:st|nd|rd|th|er| de)?[ ./-]{0,2}${MONTH_NAME}(?: de)?[ .,'/-]{0,3}${YEAR}`,
  'gu',
);
/** `June 9, 2026`, `Jun09'26`. */
const MONTH_NAME_AND_DAY = new RegExp(
  String.raw`${MONTH_NAME}[ ./-]{0,2}${DAY}(?:st|nd|rd|th)?[ .,'/-]{1,3}${YEAR}`,
  'gu',
);
/** `14:05`. */
const TIME_OF_DAY = /\d:\d\d/;
/** The end of `janv.` and `जन॰`. */
const ABBREVIATION_MARK = /[.॰]$/;
const DATE_LABEL = compilePhrases(DATE_LABELS);
const OTHER_DATE_LABEL = compilePhrases(OTHER_DATE_LABELS);

const MONTH_BY_NAME = new Map(
  LOCALES.flatMap((locale) => [Info.months('long', { locale }), Info.months('short', { locale })]).flatMap((names) =>
    names.map((name, index) => [normalizeText(name).replace(ABBREVIATION_MARK, ''), index + 1] as const),
  ),
);

type DateFields = Partial<Record<'year' | 'month' | 'day', string>>;

/** Returns the purchase date as `YYYY-MM-DD`. `dateOrder` applies where both orders give a possible date. */
export function findDate(lines: ReceiptLine[], dateOrder: DateOrder, now: Date): string | null {
  // A receipt from a time zone ahead of UTC can have tomorrow's date.
  const latestDate = DateTime.fromJSDate(now).plus({ days: 1 });
  const earliestDate = latestDate.minus({ years: MAX_AGE_YEARS });

  const votes = lines.flatMap(({ normalized }) =>
    findDateInterpretations(normalized, dateOrder).flatMap((interpretations) => {
      const date = interpretations
        .map(buildDate)
        .find((candidate) => candidate && candidate >= earliestDate && candidate <= latestDate);
      return date ? [{ value: date.toISODate(), weight: weighDateLine(normalized) }] : [];
    }),
  );
  return tallyVotes(votes)[0]?.value ?? null;
}

/** Returns, for each date in `line`, its possible interpretations with the likelier one first. */
function findDateInterpretations(line: string, dateOrder: DateOrder): DateFields[][] {
  const unambiguousDates = [YEAR_FIRST_DATE, MONTH_NAME_AND_DAY, DAY_AND_MONTH_NAME].flatMap((pattern) =>
    matchDateFields(line, pattern),
  );
  const numericDates = matchDateFields(line, NUMERIC_DATE).map((dayFirst) => {
    const monthFirst = { year: dayFirst.year, month: dayFirst.day, day: dayFirst.month };
    return dateOrder === 'monthFirst' ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
  });
  return [...unambiguousDates.map((fields) => [fields]), ...numericDates];
}

function matchDateFields(line: string, pattern: RegExp): DateFields[] {
  return [...line.matchAll(pattern)].map((match) => match.groups ?? {});
}

function buildDate({ year = '', month = '', day }: DateFields): DateTime<true> | null {
  const monthNumber = MONTH_BY_NAME.get(month) ?? Number(month);
  if (Number.isNaN(monthNumber)) {
    return null;
  }
  const date = DateTime.utc(Number(year.padStart(4, '20')), monthNumber, Number(day));
  return date.isValid ? date : null;
}

function weighDateLine(line: string): number {
  if (OTHER_DATE_LABEL.test(line)) {
    return DATE_WEIGHTS.otherLabel;
  }
  return DATE_LABEL.test(line) || TIME_OF_DAY.test(line) ? DATE_WEIGHTS.labelled : DATE_WEIGHTS.plain;
}
