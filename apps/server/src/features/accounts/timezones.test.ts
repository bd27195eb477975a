import { listTimezones, resolveDeviceTimezone } from './timezones.ts';

const timezones = listTimezones('de', new Date('2026-07-01T12:00:00Z'));

it('gives a zone its localized country and its current offset', () => {
  expect(timezones).toContainEqual({ name: 'Europe/Amsterdam', countryName: 'Niederlande', offsetMinutes: 120 });
});

it('lists a renamed zone under its current name only', () => {
  const indianZones = timezones.filter((timezone) => timezone.countryName === 'Indien');

  expect(indianZones).toEqual([{ name: 'Asia/Kolkata', countryName: 'Indien', offsetMinutes: 330 }]);
});

it('lists UTC without a country', () => {
  expect(timezones).toContainEqual({ name: 'UTC', countryName: null, offsetMinutes: 0 });
});

it.each([
  ['Europe/Lisbon', 'Europe/Lisbon'],
  ['GMT+05:30', 'Asia/Kolkata'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['GMT+0545', 'Asia/Kathmandu'],
  ['GMT-03:00', 'Etc/GMT+3'],
  ['+08:00', 'Etc/GMT-8'],
  ['GMT+01:23', 'UTC'],
  ['Etc/Unknown', 'UTC'],
  ['', 'UTC'],
])('resolves the device time zone %j to %s', (deviceTimezone, expected) => {
  expect(resolveDeviceTimezone(deviceTimezone)).toBe(expected);
});
