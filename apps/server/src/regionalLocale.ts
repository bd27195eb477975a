import { getCountryForTimezone } from 'countries-and-timezones';
import type { User } from './database/tables/accounts.ts';

/** The account's locale has no region, so its time zone's country supplies one: English in London gives `en-GB`. */
export function getRegionalLocale({ locale, timezone }: Pick<User, 'locale' | 'timezone'>): string {
  const region = getCountryForTimezone(timezone)?.id;
  if (!region) {
    return locale;
  }
  const regionalLocale = new Intl.DateTimeFormat(`${locale}-${region}`).resolvedOptions().locale;
  // `Intl` gives US formats to a country without an English variant, but most put the day first and count 24 hours.
  return regionalLocale === 'en' ? 'en-GB' : regionalLocale;
}
