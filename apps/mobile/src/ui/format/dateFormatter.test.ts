import { createDateFormatter } from './dateFormatter';

const formatter = createDateFormatter('en', 'America/Los_Angeles');

// Monday 9 March, 00:30 in Los Angeles. The previous day had 23 hours.
beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-09T07:30:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2026-03-09T07:00:00Z', 'Today'],
  ['2026-03-09T06:59:00Z', 'Yesterday'],
  ['2026-03-08T07:59:00Z', 'Saturday'],
  ['2026-03-10T07:00:00Z', 'Tomorrow'],
  ['2026-03-02T20:00:00Z', 'March 2'],
  ['2025-12-31T20:00:00Z', 'December 31, 2025'],
])('names the local day of %s "%s"', (timestamp, expected) => {
  expect(formatter.formatRelativeDay(timestamp)).toBe(expected);
});

it('does not shift a date that has no time', () => {
  expect(formatter.formatShortDate('2026-06-14')).toBe('Jun 14');
});

it('formats a date in a time zone that the phone does not know', () => {
  expect(createDateFormatter('en', 'America/Future_City').formatDate('2026-06-14')).toBe('June 14, 2026');
});

it('formats a date in the language of the locale', () => {
  expect(createDateFormatter('de', 'UTC').formatDate('2026-06-14')).toBe('14. Juni 2026');
});

it("uses the region's date order", () => {
  expect(createDateFormatter('en-GB', 'UTC').formatShortDate('2025-06-16')).toBe('16 Jun 2025');
});

it("uses the region's hour cycle", () => {
  expect(createDateFormatter('en-GB', 'UTC').formatTime('19:02')).toBe('19:02');
});

it('uses the Gregorian calendar in a region that defaults to another', () => {
  expect(createDateFormatter('th-TH', 'UTC').formatMonth('2026-06-14')).toContain('2026');
});
