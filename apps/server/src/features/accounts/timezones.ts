import type { Locale, TimezoneOption } from '@save-search/contract';
import { getAllTimezones, getTimezone } from 'countries-and-timezones';
import { IANAZone } from 'luxon';

/** Matches "GMT+05:30" and "GMT+0530", and captures "+05" and "30". */
const UTC_OFFSET = /^(?:GMT|UTC)?([+-]\d\d):?(\d\d)$/;
const SUPPORTED_NAMES = Intl.supportedValuesOf('timeZone');

/** `Intl` and many phones know a renamed zone by its former name: "Asia/Calcutta" gives "Asia/Kolkata". */
function getCurrentName(name: string): string {
  const targetName = getTimezone(name)?.aliasOf;
  return targetName && SUPPORTED_NAMES.includes(name) && !SUPPORTED_NAMES.includes(targetName) ? targetName : name;
}

/** Returns a zone that has `offset` all year. Etc zones come first, because a country implies formats and a currency. */
function findFixedTimezone(offset: string): string | undefined {
  const names = Object.values(getAllTimezones())
    .filter(({ utcOffsetStr, dstOffsetStr }) => utcOffsetStr === offset && dstOffsetStr === offset)
    .map(({ name }) => name);
  return names.find((name) => name.startsWith('Etc/')) ?? names.at(-1);
}

/** Returns an IANA name for any `deviceTimezone`: "GMT+05:30" gives "Asia/Kolkata", and an unknown name "UTC". */
export function resolveDeviceTimezone(deviceTimezone: string): string {
  const [, hours, minutes] = UTC_OFFSET.exec(deviceTimezone) ?? [];
  const name = hours ? findFixedTimezone(`${hours}:${minutes}`) : deviceTimezone;
  return name && IANAZone.isValidZone(name) ? getCurrentName(name) : 'UTC';
}

function listTimezoneNames(): string[] {
  return [...new Set(['UTC', ...SUPPORTED_NAMES.map(getCurrentName)])];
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
