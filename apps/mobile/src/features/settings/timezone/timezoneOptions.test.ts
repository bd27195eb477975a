import { searchTimezones } from './timezoneOptions';

const TIMEZONES = [
  { name: 'America/New_York', countryName: 'United States', offsetMinutes: -300 },
  { name: 'America/Sao_Paulo', countryName: 'Brazil', offsetMinutes: -180 },
  { name: 'UTC', countryName: null, offsetMinutes: 0 },
];

it.each([
  ['new yo', ['America/New_York']],
  ['São Paulo', ['America/Sao_Paulo']],
  ['braz', ['America/Sao_Paulo']],
  ['utc', ['UTC']],
  ['atlantis', []],
])('finds for "%s" the zones %j', (query, expectedNames) => {
  expect(searchTimezones(TIMEZONES, query, []).map(({ name }) => name)).toEqual(expectedNames);
});

it('lists the pinned zones first', () => {
  const names = searchTimezones(TIMEZONES, '', ['UTC']).map(({ name }) => name);

  expect(names).toEqual(['UTC', 'America/New_York', 'America/Sao_Paulo']);
});
