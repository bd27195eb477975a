import type { ParseContext } from '@save-search/text';
import { getAllTimezones, getCountryForTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { REGION_WORDS_BY_CURRENCY, US_STATE_CODES } from './data/currencies.ts';
import { compilePhrases, type ReceiptLine } from './receiptText.ts';
import { tallyVotes } from './votes.ts';

/** A state and ZIP code: `Austin, TX 78701`. */
const US_ADDRESS = new RegExp(String.raw`\p{L}[,. ]+(?:${US_STATE_CODES.join('|')})[,.]? \d{5}(?![\d.,])`, 'u');
/** `75014 Paris`, `Jakarta 12190`. */
const CITY_AND_POSTAL_CODE = /\d{4} ([a-z ]+)(?:[,.]|$)|(?:^|, )([a-z ]+?)[ -]+\d{4,6}$/;

const CURRENCY_BY_COUNTRY = new Map<string | undefined, string>(Object.entries(countryToCurrency));

/** Time zones are named after large cities: `Asia/Kuala_Lumpur` gives `kuala lumpur`. */
const TIMEZONE_BY_CITY = new Map(
  Object.keys(getAllTimezones({ deprecated: true })).map((timezone) => [
    timezone
      .slice(timezone.lastIndexOf('/') + 1)
      .replaceAll('_', ' ')
      .toLowerCase(),
    timezone,
  ]),
);

const REGION_PATTERNS = Object.entries(REGION_WORDS_BY_CURRENCY).map(([currency, words]) => ({
  pattern: compilePhrases([words]),
  currency,
}));

/** Returns the currency of the user's time zone or, for a zone without a country such as UTC, of their language. */
export function getHomeCurrency({ timezone, locale }: ParseContext): string {
  return getTimezoneCurrency(timezone) ?? CURRENCY_BY_COUNTRY.get(new Intl.Locale(locale).maximize().region) ?? 'USD';
}

/** Returns the currency of the region that the receipt's address, tax names or legal forms point to. */
export function findRegionCurrency(lines: ReceiptLine[]): string | undefined {
  const currencies = lines.flatMap((line) => findLineCurrency(line) ?? []);
  return tallyVotes(currencies.map((value) => ({ value, weight: 1 })))[0]?.value;
}

function findLineCurrency({ original, normalized }: ReceiptLine): string | undefined {
  if (US_ADDRESS.test(original)) {
    return 'USD';
  }
  const [, cityAfterCode, cityBeforeCode] = CITY_AND_POSTAL_CODE.exec(normalized) ?? [];
  const timezone = TIMEZONE_BY_CITY.get(cityAfterCode ?? cityBeforeCode ?? '');
  if (timezone) {
    return getTimezoneCurrency(timezone);
  }
  return REGION_PATTERNS.find(({ pattern }) => pattern.test(normalized))?.currency;
}

function getTimezoneCurrency(timezone: string): string | undefined {
  return CURRENCY_BY_COUNTRY.get(getCountryForTimezone(timezone)?.id);
}
