import { parseCellTexts, toCellTexts } from './cellTexts';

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
  expect(toCellTexts({ date: null, merchant: null, amount: '1234.50', currency: 'EUR' }, 'de').amount).toBe('1234,50');
});
