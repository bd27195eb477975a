import { formatDate } from './formatDate.ts';

it.each([
  ['America/New_York', 'Mar 29, 2027, 11:00 AM'],
  ['Europe/London', '29 Mar 2027, 16:00'],
  ['America/Sao_Paulo', '29 Mar 2027, 12:00'],
  ['UTC', 'Mar 29, 2027, 3:00 PM'],
])('formats an English date in %s as "%s"', (timezone, expected) => {
  const date = new Date('2027-03-29T15:00:00Z');

  const text = formatDate(date, { locale: 'en', timezone }, { dateStyle: 'medium', timeStyle: 'short' });

  expect(text.normalize('NFKC')).toBe(expected);
});
