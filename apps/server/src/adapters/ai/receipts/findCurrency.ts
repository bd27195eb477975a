import type { ParseContext } from '@save-search/text';
import { getCountryForTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { CURRENCY_CODES, CURRENCY_SIGNS, REGION_WORDS_BY_CURRENCY } from './data/currencies.ts';
import { compilePhrases, type ReceiptLine } from './receiptText.ts';
import { tallyVotes } from './votes.ts';

const CURRENCY_BY_COUNTRY = new Map<string, string>(Object.entries(countryToCurrency));
/** A state and ZIP code: `Austin, TX 78701`. */
const US_ADDRESS = /\p{L}[,.]? [A-Z]{2}[,.]? \d{5}(?:-\d{4})?$/u;

const SIGN_PATTERNS = [...CURRENCY_SIGNS, ...CURRENCY_CODES.map((code) => ({ signs: code, currencies: [code] }))].map(
  ({ signs, currencies }) => ({ pattern: compilePhrases([signs]), currencies }),
);
const REGION_PATTERNS = Object.entries(REGION_WORDS_BY_CURRENCY).map(([currency, words]) => ({
  pattern: compilePhrases([words]),
  currency,
}));

/** Returns the currency of the user's time zone or, for a zone without a country such as UTC, of their language. */
export function getHomeCurrency({ timezone, locale }: ParseContext): string {
  const country = getCountryForTimezone(timezone)?.id ?? new Intl.Locale(locale).maximize().region;
  return CURRENCY_BY_COUNTRY.get(country ?? '') ?? 'USD';
}

/** Takes the most frequent currency sign, then the region that the receipt names, then `homeCurrency`. */
export function findCurrency(lines: ReceiptLine[], homeCurrency: string): string {
  const regionCurrency = findRegionCurrency(lines) ?? homeCurrency;
  const votes = SIGN_PATTERNS.map(({ pattern, currencies }) => ({
    value: currencies.includes(regionCurrency) ? regionCurrency : currencies[0],
    weight: countMatchingLines(lines, pattern),
  }));
  return tallyVotes(votes).find(({ weight }) => weight > 0)?.value ?? regionCurrency;
}

function findRegionCurrency(lines: ReceiptLine[]): string | undefined {
  const votes = REGION_PATTERNS.map(({ pattern, currency }) => ({
    value: currency,
    weight: countMatchingLines(lines, pattern),
  }));
  votes.push({ value: 'USD', weight: lines.filter(({ original }) => US_ADDRESS.test(original)).length });
  return tallyVotes(votes).find(({ weight }) => weight > 0)?.value;
}

function countMatchingLines(lines: ReceiptLine[], pattern: RegExp): number {
  return lines.filter(({ normalized }) => pattern.test(normalized)).length;
}
