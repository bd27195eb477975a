import { createDateFormatter } from './dateFormatter';
import { formatPhoneNumber } from './formatPhoneNumber';
import { createNumberFormatter } from './numberFormatter';

describe('dates', () => {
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

  it('follows the locale', () => {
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
});

describe('numbers', () => {
  const formatter = createNumberFormatter('en');

  it.each([
    [0, '0:00'],
    [59.9, '0:59'],
    [3723, '1:02:03'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatter.formatDuration(seconds)).toBe(expected);
  });

  it.each([
    [12, '1 KB'],
    [430_080, '420 KB'],
    [8_808_038, '8.4 MB'],
    [2_147_483_648, '2 GB'],
  ])('formats %d bytes as %s', (byteCount, expected) => {
    expect(formatter.formatFileSize(byteCount)).toBe(expected);
  });

  it('keeps every digit of the largest amount', () => {
    expect(formatter.formatMoney('9999999999.99', 'EUR')).toBe('€9,999,999,999.99');
  });

  it("uses the region's digit grouping", () => {
    expect(createNumberFormatter('en-IN').formatMoney('1234567.5', 'INR')).toBe('₹12,34,567.50');
  });

  it('groups a phone number inside a directional isolate', () => {
    expect(formatPhoneNumber('351912345678')).toBe('\u2068+351\u00a0912\u00a0345\u00a0678\u2069');
  });
});
