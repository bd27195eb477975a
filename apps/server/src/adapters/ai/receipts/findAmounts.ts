import { SPACE_GROUPED_CURRENCIES, THREE_DECIMAL_CURRENCIES } from './data/currencies.ts';

/** The largest value of a `decimal(12,2)` column. */
const MAX_CENTS = 999_999_999_999;

/** Dates, times and percentages: `12.03.2026`, `14:05`, `7,5 %`. */
const NON_MONETARY_NUMBER =
  /(?<![\d.,])\d{1,2}([./-])\d{1,2}\1(?:\d{4}|\d{2})(?![\d,])|\d{4}-\d\d-\d\d|\d{1,2}:\d\d(?::\d\d)?|[\d.,]+ ?%/g;
/** `8g`, `10.25 km`. */
const MEASUREMENT = /[\d.,]+ ?(?:mg|kg|ml|km|kcal|kwh|min)\b|(?<![\d.,])\d+(?:[.,]\d)? ?g\b/g;
/** The count of `(3 items)` and `for 2 nights`. */
export const TRAILING_COUNT = /(?<=\(|\bfor )\d{1,2} \p{L}+\)?$/u;
/** OCR reads both `5` and `$` as `§`, so the value of `§3.55` is unknown. */
const ILLEGIBLE_NUMBER = /§[\d.,]+/g;
/** The position of the zero that `$.99` omits. */
const MISSING_ZERO = /(?<=\p{Sc})(?=\.\d\d(?![\d.,]))/gu;
/** OCR puts spaces around a decimal separator: `12. 50`, `12 ,50`. */
const SPACED_DECIMAL_SEPARATOR = /(?<=\d) ?([.,]) ?(?=\d\d(?![\d.,]))/g;
/** A space that groups digits, as in French: `1 234,50`. */
const GROUPING_SPACE = /(?<=(?<![\d.,])\d{1,3}) (?=(?:\d{3} )*\d{3},\d\d(?!\d))/g;
/** A space that can group digits: `1 250`, `1 234.50`. */
const POSSIBLE_GROUPING_SPACE = /(?<=(?<![\d.,])\d{1,3}) (?=\d{3}(?!\d))/g;
/** `18`, `1'234.50`. */
const NUMBER_TOKEN = /\d+(?:[.,']\d+)*/g;
/** `18`, `18.40`, `1.234,5`, `1,23,456.00`, `45.000`. */
const AMOUNT = /^(?<whole>0|[1-9]\d*|[1-9]\d{0,2}(?:[.,']\d{2,3})*[.,']\d{3})(?:[.,](?<fraction>\d{1,2}))?$/;
/** `12.500`, `1,012.500`. */
const THREE_DECIMAL_AMOUNT = /^(?<whole>\d+(?:,\d{3})*)[.,](?<fraction>\d{3})$/;

export interface Amount {
  cents: number;
  /** Whether it has two fraction digits or grouped thousands. A bare integer may be a count or an identifier. */
  isFormatted: boolean;
}

/** Returns the numbers of a normalized line that can be money, from left to right. */
export function findAmounts(line: string, currency: string): Amount[] {
  const tokens = line
    .replace(NON_MONETARY_NUMBER, '|')
    .replace(MEASUREMENT, '|')
    .replace(TRAILING_COUNT, '|')
    .replace(ILLEGIBLE_NUMBER, '|')
    .replace(MISSING_ZERO, '0')
    .replace(SPACED_DECIMAL_SEPARATOR, '$1')
    .replace(GROUPING_SPACE, '')
    .match(NUMBER_TOKEN);
  return (tokens ?? []).flatMap((token) => parseAmount(token, currency) ?? []);
}

/** `1 250` gives `1'250` if `currency` is written with spaces between groups of digits. */
export function joinDigitGroups(line: string, currency: string): string {
  // The euro's countries that write a decimal point group digits with commas.
  const isGrouped = SPACE_GROUPED_CURRENCIES.includes(currency) && !(currency === 'EUR' && /\d\.\d/.test(line));
  return isGrouped ? line.replace(POSSIBLE_GROUPING_SPACE, "'") : line;
}

function parseAmount(token: string, currency: string): Amount | null {
  const threeDecimalMatch = THREE_DECIMAL_CURRENCIES.includes(currency) ? THREE_DECIMAL_AMOUNT.exec(token) : null;
  const { whole, fraction = '' } = (threeDecimalMatch ?? AMOUNT.exec(token))?.groups ?? {};
  if (whole === undefined) {
    return null;
  }

  const digits = whole.replace(/\D/g, '');
  const thousandths = Number(fraction.padEnd(3, '0'));
  const cents = Number(digits) * 100 + Math.round(thousandths / 10);
  return cents <= MAX_CENTS ? { cents, isFormatted: fraction.length >= 2 || digits !== whole } : null;
}

export function formatCents(cents: number): string {
  return `${Math.trunc(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}
