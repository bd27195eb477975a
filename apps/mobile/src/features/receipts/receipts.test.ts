import { DateTime } from 'luxon';
import { parseCellTexts, toCellTexts } from './editor/cellTexts';
import { fitText } from './editor/fitText';
import { listChartMonths, selectInitialMonth, toMonthKey } from './table/months';

describe('cell texts', () => {
  it.each(['18.40', ' 18,40 ', '١٨٫٤٠', '१८.४०'])('reads the amount "%s"', (amount) => {
    expect(parseCellTexts({ amount }).cells).toEqual({ amount: '18.40' });
  });

  it.each(['0', '-3', '1,234', '1.234,50', '1e3', 'ten'])('refuses the amount "%s"', (amount) => {
    expect(parseCellTexts({ amount, currency: 'EUR' })).toEqual({ cells: null, invalidNames: ['amount'] });
  });

  it('clears a cell whose field is blank', () => {
    expect(parseCellTexts({ merchant: ' ', amount: '' }).cells).toEqual({ merchant: null, amount: null });
  });

  it('requires a currency', () => {
    expect(parseCellTexts({ currency: '' }).invalidNames).toEqual(['currency']);
  });

  it("shows an amount with the locale's decimal separator and no grouping", () => {
    expect(toCellTexts({ date: null, merchant: null, amount: '1234.50', currency: 'EUR' }, 'de').amount).toBe(
      '1234,50',
    );
  });
});

describe('months', () => {
  it.each(['2026-09', '2027-02'])('charts the last six months while %s is selected', (month) => {
    expect(listChartMonths(month, '2027-02')).toEqual([
      '2026-09',
      '2026-10',
      '2026-11',
      '2026-12',
      '2027-01',
      '2027-02',
    ]);
  });

  it.each(['2026-08', '2001-01', '2027-03'])('moves the chart to include %s', (month) => {
    expect(listChartMonths(month, '2027-02')).toContain(month);
  });

  it('does not open on a future month', () => {
    const months = ['2062-06', '2026-12'].map((month) => ({ month, rowCount: 1, totals: [] }));

    expect(selectInitialMonth(months, '2027-02')).toBe('2026-12');
  });

  it('writes a key with ASCII digits in Arabic', () => {
    expect(toMonthKey(DateTime.fromISO('2026-06-14', { locale: 'ar-EG' }))).toBe('2026-06');
  });
});

describe('receipt preview', () => {
  const frame = { width: 116, height: 232 };

  it('centers the whole image if it has no text', () => {
    expect(fitText(frame, 1, [])).toEqual({ width: 116, height: 116, x: 0, y: 58 });
  });

  it('magnifies the image until its text fills the width, with a margin', () => {
    const wordBox = { text: 'TOTAL', left: 0.25, top: 0.25, width: 0.5, height: 0.5 };

    expect(fitText(frame, 1, [wordBox])).toMatchObject({ width: expect.closeTo(200), x: expect.closeTo(-42) });
  });
});
