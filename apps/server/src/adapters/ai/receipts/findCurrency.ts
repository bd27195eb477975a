import { CURRENCY_CODES, CURRENCY_SIGNS } from './data/currencies.ts';
import { TRAILING_COUNT } from './findAmounts.ts';
import { compilePhrases, type Reading } from './receiptText.ts';
import { tallyVotes } from './votes.ts';

/** `00179 Roma (RM)` and the hotel room `Rm 204`, which are not ringgit. */
const PROVINCE_OR_ROOM = /\d{5} [\p{L} ]+\(RM\)|^Rm \d{3,4}$/u;

const SIGN_PATTERNS = [...CURRENCY_CODES.map((code) => ({ signs: code, currencies: [code] })), ...CURRENCY_SIGNS].map(
  ({ signs, currencies }) => ({ pattern: compileSignPattern(signs), currencies }),
);

/** Takes the most frequent sign or code. `regionCurrency` applies without one, and resolves a shared sign such as `$`. */
export function findCurrency(allReadings: Reading[], regionCurrency: string): string {
  const readings = allReadings.map((reading) => reading.filter(({ original }) => !PROVINCE_OR_ROOM.test(original)));
  const lines = readings.flat();
  const votes = SIGN_PATTERNS.filter(({ pattern }) => occursInMostReadings(pattern, readings)).map(
    ({ pattern, currencies }) => ({
      value: currencies,
      weight: lines.filter(({ normalized }) => pattern.test(normalized)).length,
    }),
  );
  const [candidates = [], ...otherSigns] = tallyVotes(votes).map(({ value }) => value);

  // One `USD` beside the total says which dollar the `$` of the other lines is.
  const unambiguousCurrencies = otherSigns.filter((currencies) => currencies.length === 1).flat();
  const preferredCurrency = [...unambiguousCurrencies, regionCurrency].find((currency) =>
    candidates.includes(currency),
  );
  return preferredCurrency ?? candidates[0] ?? regionCurrency;
}

/** A sign that most readings lack is a misread digit or a speck. */
function occursInMostReadings(pattern: RegExp, readings: Reading[]): boolean {
  const matchingReadings = readings.filter((reading) => reading.some(({ normalized }) => pattern.test(normalized)));
  return matchingReadings.length >= readings.length / 2;
}

/**
 * Matches a sign before a line's last price, after a number or in parentheses: `Rs. 450`, `12,50 €`, `Amount (RM)`.
 * Before an earlier price, as in `€9.00 18.00`, it is a misread `@`.
 */
function compileSignPattern(signs: string): RegExp {
  const sign = compilePhrases([signs]).source;
  const lastPrice = String.raw`\d[\d.,]*(?: \d\d)?\D*(?:${TRAILING_COUNT.source})?$`;
  return new RegExp(String.raw`${sign}[ .:]{0,3}${lastPrice}|\d ?${sign}(?!\d)|\(${sign}\)`, 'u');
}
