import { getTranslator } from '@save-search/locales';
import { createDateFormatter } from '../../ui/format/dateFormatter';
import { createDateRange, formatDateRange, getPresetRange } from './dateRanges';

const formatter = createDateFormatter('en', 'America/New_York');

it("starts a preset at midnight in the user's time zone", () => {
  const range = getPresetRange('last7Days', formatter.toDateTime('2025-03-12T02:00:00Z'));

  expect(range).toEqual({ dateFrom: '2025-03-05T05:00:00.000Z' });
});

it.each([
  ['2024-01-01', '2024-12-31', '2024'],
  ['2024-03-01', '2024-03-31', 'March 2024'],
  ['2024-03-10', '2024-03-10', 'March 10, 2024'],
  ['2024-03-02', '2024-03-31', 'Mar 2, 2024 – Mar 31, 2024'],
])('labels the range from %s to %s as "%s"', (firstDay, lastDay, expectedLabel) => {
  const range = createDateRange(formatter.toDateTime(firstDay), formatter.toDateTime(lastDay));

  expect(formatDateRange(range, getTranslator('en'), formatter)).toBe(expectedLabel);
});
