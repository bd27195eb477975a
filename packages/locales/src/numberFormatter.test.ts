import { createNumberFormatter } from './numberFormatter.ts';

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
