import type { Locale, TimezoneOption } from '@save-search/contract';
import { getTimezone } from 'countries-and-timezones';
import { IANAZone } from 'luxon';

/** `Intl` lists a renamed zone under its former name, such as Asia/Calcutta for Asia/Kolkata. */
function listTimezoneNames(): string[] {
  const supportedNames = Intl.supportedValuesOf('timeZone');
  const currentNames = supportedNames.map((name) => {
    const targetName = getTimezone(name)?.aliasOf;
    return targetName && !supportedNames.includes(targetName) ? targetName : name;
  });
  return [...new Set(['UTC', ...currentNames])];
}

/** The phone cannot list them itself: Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`. */
export function listTimezones(locale: Locale, now: Date): TimezoneOption[] {
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  const timezones = listTimezoneNames().map((name) => {
    const countryCode = getTimezone(name)?.countries[0];
    return {
      name,
      countryName: (countryCode && countryNames.of(countryCode)) ?? null,
      offsetMinutes: IANAZone.create(name).offset(now.getTime()),
    };
  });
  return timezones.toSorted((first, second) => first.offsetMinutes - second.offsetMinutes);
}
