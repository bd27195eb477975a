import { CURRENCY_CODES, CURRENCY_SIGNS } from './data/currencies.ts';
import { compilePhrases, type Reading } from './receiptText.ts';
import { tallyVotes } from './votes.ts';

const SIGN_PATTERNS = [...CURRENCY_CODES.map((code) => ({ signs: code, currencies: [code] })), ...CURRENCY_SIGNS].map(
  ({ signs, currencies }) => ({ pattern: compileSignPattern(signs), currencies }),
);

/** Takes the most frequent sign or code. `regionCurrency` applies without one, and resolves a shared sign such as `$`. */
export function findCurrency(readings: Reading[], regionCurrency: string): string {
  const lines = readings.flat();
  const votes = SIGN_PATTERNS.map(({ pattern, currencies }) => ({
    value: currencies,
    weight: lines.filter(({ normalized }) => pattern.test(normalized)).length,
  }));
  // A sign that most readings lack is a misread digit.
  const [candidates = [], ...otherSigns] = tallyVotes(votes)
    .filter(({ weight }) => weight >= readings.length / 2)
    .map(({ value }) => value);

  // One `USD` beside the total says which dollar the `$` of the other lines is.
  const unambiguousCurrencies = otherSigns.filter((currencies) => currencies.length === 1).flat();
  const preferredCurrency = [...unambiguousCurrencies, regionCurrency].find((currency) =>
    candidates.includes(currency),
  );
  return preferredCurrency ?? candidates[0] ?? regionCurrency;
}

/** Matches a sign beside a price or in parentheses: `$4.50`, `Rs. 450`, `12,50 €`, `Amount (RM)`. */
function compileSignPattern(signs: string): RegExp {
  const sign = compilePhrases([signs]).source;
  const price = String.raw`(?:\d+[.,] ?\d|\d+\D*$)`;
  return new RegExp(String.raw`${sign}[ .:]{0,3}${price}|\d ?${sign}(?!\d)|\(${sign}\)`, 'u');
}
