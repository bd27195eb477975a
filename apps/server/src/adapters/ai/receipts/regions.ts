import type { DateOrder, ParseContext } from '@save-search/text';
import { getAllTimezones, getCountryForTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import {
  EURO_WORD_CURRENCIES,
  MONTH_FIRST_COUNTRIES,
  REGION_WORDS_BY_CURRENCY,
  SHARED_EURO_WORDS,
  US_STATE_CODES,
} from './data/currencies.ts';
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

const SHARED_EURO_WORD = compilePhrases([SHARED_EURO_WORDS]);
const REGION_PATTERNS = Object.entries(REGION_WORDS_BY_CURRENCY).map(([currency, words]) => ({
  pattern: compilePhrases([words]),
  currency,
}));

function getHomeCurrency(context: ParseContext): string {
  return CURRENCY_BY_COUNTRY.get(getHomeCountry(context)) ?? 'USD';
}

/** A receipt in the user's currency is taken to be from their country, and another from that of its currency. */
export function getReceiptDateOrder(currency: string, context: ParseContext): DateOrder {
  const isDomestic = currency === getHomeCurrency(context);
  const isMonthFirst = MONTH_FIRST_COUNTRIES.some((country) =>
    isDomestic ? country === getHomeCountry(context) : CURRENCY_BY_COUNTRY.get(country) === currency,
  );
  return isMonthFirst ? 'monthFirst' : 'dayFirst';
}

/** Returns the country of the user's time zone or, for a zone without one such as UTC, of their language. */
function getHomeCountry({ timezone, locale }: ParseContext): string | undefined {
  return getCountryForTimezone(timezone)?.id ?? new Intl.Locale(locale).maximize().region;
}

/** Returns the currency of the region that the receipt's address, tax names or legal forms point to, or the user's. */
export function findRegionCurrency(lines: ReceiptLine[], context: ParseContext): string {
  const homeCurrency = getHomeCurrency(context);
  const currencies = lines.flatMap((line) => findLineCurrency(line, homeCurrency) ?? []);
  return tallyVotes(currencies.map((value) => ({ value, weight: 1 })))[0]?.value ?? homeCurrency;
}

function findLineCurrency({ original, normalized }: ReceiptLine, homeCurrency: string): string | undefined {
  if (US_ADDRESS.test(original)) {
    return 'USD';
  }
  const [, cityAfterCode, cityBeforeCode] = CITY_AND_POSTAL_CODE.exec(normalized) ?? [];
  const timezone = TIMEZONE_BY_CITY.get(cityAfterCode ?? cityBeforeCode ?? '');
  if (timezone) {
    return CURRENCY_BY_COUNTRY.get(getCountryForTimezone(timezone)?.id);
  }
  if (EURO_WORD_CURRENCIES.includes(homeCurrency) && SHARED_EURO_WORD.test(normalized)) {
    return undefined;
  }
  return REGION_PATTERNS.find(({ pattern }) => pattern.test(normalized))?.currency;
}
