import { DateTime } from 'luxon';
import { listChartMonths, selectInitialMonth, toMonthKey } from './months';

it.each(['2026-09', '2027-02'])('charts the last six months while %s is selected', (month) => {
  expect(listChartMonths(month, '2027-02')).toEqual(['2026-09', '2026-10', '2026-11', '2026-12', '2027-01', '2027-02']);
});

it.each(['2026-08', '2001-01', '2027-03'])('moves the chart to include %s', (month) => {
  expect(listChartMonths(month, '2027-02')).toContain(month);
});

it('does not open on a future month', () => {
  const months = ['2062-06', '2026-12'].map((month) => ({ month, rowCount: 1, totals: [] }));

  expect(selectInitialMonth(months, '2027-02')).toBe('2026-12');
});

it('writes a month key with ASCII digits for an Arabic date', () => {
  expect(toMonthKey(DateTime.fromISO('2026-06-14', { locale: 'ar-EG' }))).toBe('2026-06');
});
