import { parseAt } from '../../test/parseAt.ts';

describe('due time', () => {
  it.each([
    ['Saturday', '2027-01-09 09:00'],
    ['Wednesday', '2027-01-13 09:00'],
    ['Wednesday at 5pm', '2027-01-06 17:00'],
    ['Wednesday at 8', '2027-01-13 08:00'],
    ['next Wednesday at 5pm', '2027-01-13 17:00'],
    ['next Friday', '2027-01-08 09:00'],
    ['Friday next week', '2027-01-15 09:00'],
    ['next week on Friday', '2027-01-15 09:00'],
    ['tmw at 5pm', '2027-01-07 17:00'],
    ['sat 5pm', '2027-01-09 17:00'],
    ['this weekend', '2027-01-09 09:00'],
    ['tomorrow', '2027-01-07 09:00'],
    ['tomorrow at 3', '2027-01-07 15:00'],
    ['tomorrow at 05:30', '2027-01-07 05:30'],
    ['tomorrow at 1730', '2027-01-07 17:30'],
    ['at 0530 tomorrow', '2027-01-07 05:30'],
    ['March 3 at 2030', '2027-03-03 20:30'],
    ['tomorrow at 17h30', '2027-01-07 17:30'],
    ['tomorrow at five thirty', '2027-01-07 17:30'],
    ['tomorrow at ten past five', '2027-01-07 17:10'],
    ['tomorrow at twenty to six', '2027-01-07 17:40'],
    ['tomorrow at half 5', '2027-01-07 17:30'],
    ['tomorrow at about 5', '2027-01-07 17:00'],
    ['tomorrow at 5 a.m.', '2027-01-07 05:00'],
    ['tomorrow morning at 6', '2027-01-07 06:00'],
    ['tomorrow evening', '2027-01-07 19:00'],
    ['the day after tomorrow at noon', '2027-01-08 12:00'],
    ['tonight', '2027-01-06 22:00'],
    ['tonight at 5am', '2027-01-07 05:00'],
    ['tonight at 8', '2027-01-06 20:00'],
    ['tonight at 1am', '2027-01-07 01:00'],
    ['at midnight', '2027-01-07 00:00'],
    ['in the evening', '2027-01-06 19:00'],
    ['at 8', '2027-01-06 20:00'],
    ['at 8am', '2027-01-07 08:00'],
    ['at half past four', '2027-01-06 16:30'],
    ['at 9am EST', '2027-01-06 15:00'],
    ['in 20 min', '2027-01-06 10:20'],
    ['in forty-five minutes', '2027-01-06 10:45'],
    ['in an hour and a half', '2027-01-06 11:30'],
    ['in 1h15', '2027-01-06 11:15'],
    ['in 2 days and 3 hours', '2027-01-08 13:00'],
    ['in a week and two days', '2027-01-15 09:00'],
    ['in an hour and 10 minutes', '2027-01-06 11:10'],
    ['after 2 days', '2027-01-08 09:00'],
    ['in three days', '2027-01-09 09:00'],
    ['in 2 weeks at 6pm', '2027-01-20 18:00'],
    ['a week from now', '2027-01-13 09:00'],
    ['a week from tomorrow', '2027-01-14 09:00'],
    ['2 days before March 3', '2027-03-01 09:00'],
    ['next week', '2027-01-13 09:00'],
    ['next month', '2027-02-06 09:00'],
    ['at the end of the month', '2027-01-31 09:00'],
    ['on the 5th', '2027-02-05 09:00'],
    ['on the 3rd of March', '2027-03-03 09:00'],
    ['March 3rd at 2:15pm', '2027-03-03 14:15'],
    ['Friday, March 5', '2027-03-05 09:00'],
    ['Friday the 15th', '2027-01-15 09:00'],
    ['next year on March 3', '2028-03-03 09:00'],
    ['March 3rd of next year', '2028-03-03 09:00'],
    ['on the 20th of next month', '2027-02-20 09:00'],
    ['in 2 months on the 5th', '2027-03-05 09:00'],
    ['January 15', '2027-01-15 09:00'],
    ['March 21', '2027-03-21 09:00'],
    ['March 21 at 5pm', '2027-03-21 17:00'],
    ['3 March 10 am', '2027-03-03 10:00'],
    ['Jan 2', '2028-01-02 09:00'],
    ['2027-05-04', '2027-05-04 09:00'],
  ])('resolves "%s" to %s', (phrase, localDueAt) => {
    expect(parseAt(`remind me ${phrase}`)).toMatchObject({ localDueAt, text: '' });
  });

  it.each([
    ['America/Chicago', '2027-03-04 09:00'],
    ['America/Indiana/Knox', '2027-03-04 09:00'],
    ['America/Toronto', '2027-03-04 09:00'],
    ['Asia/Manila', '2027-03-04 09:00'],
    ['America/Sao_Paulo', '2027-04-03 09:00'],
    ['America/Mexico_City', '2027-04-03 09:00'],
    ['America/Jamaica', '2027-04-03 09:00'],
    ['America/Argentina/Buenos_Aires', '2027-04-03 09:00'],
    ['Europe/London', '2027-04-03 09:00'],
  ])('reads 3/4 in %s as %s', (timezone, localDueAt) => {
    expect(parseAt('on 3/4', { timezone })).toMatchObject({ localDueAt });
  });

  it('skips a month that lacks the day', () => {
    expect(parseAt('on the 31st', { localNow: '2027-02-10T10:00' })).toMatchObject({ localDueAt: '2027-03-31 09:00' });
  });
});

describe('DST', () => {
  const eveOfDst = { timezone: 'America/New_York', localNow: '2027-03-13T22:00' };

  it.each([
    ['keeps the wall time of a date', 'tomorrow at 9am', '2027-03-14T13:00:00.000Z'],
    ['keeps the length of a duration', 'in 6 hours', '2027-03-14T09:00:00.000Z'],
    ['moves a skipped time forward', 'tomorrow at 2:30am', '2027-03-14T07:30:00.000Z'],
  ])('%s', (_name, message, expectedInstant) => {
    expect(parseAt(message, eveOfDst).dueAt.toISOString()).toBe(expectedInstant);
  });
});

describe('in the evening', () => {
  it.each([
    ['en', 'at 10:30', '2027-01-06 22:30'],
    ['en', 'today at half past ten', '2027-01-06 22:30'],
    ['de', 'um halb elf', '2027-01-06 22:30'],
    ['en', 'at 09:30', '2027-01-07 09:30'],
    ['pt', 'às 10h30', '2027-01-07 10:30'],
  ])('resolves the %s text "%s" to %s', (locale, message, expected) => {
    expect(parseAt(message, { locale, localNow: '2027-01-06T20:00' })).toMatchObject({ localDueAt: expected });
  });
});

describe('an hour at the edge of a part of the day', () => {
  it.each([
    ['en', 'tomorrow morning at noon', '2027-01-07 12:00'],
    ['en', 'this morning at 12', '2027-01-06 12:00'],
    ['es', 'hoy a las 12 de la mañana', '2027-01-06 12:00'],
    ['de', 'morgen Vormittag um 12 Uhr', '2027-01-07 12:00'],
    ['it', 'domattina alle 12:30', '2027-01-07 12:30'],
    ['fr', 'demain matin à 12h', '2027-01-07 12:00'],
    ['nl', 'morgenochtend om 12 uur', '2027-01-07 12:00'],
    ['pt', 'amanhã de manhã às 12h', '2027-01-07 12:00'],
    ['en', 'tomorrow at 12:30 in the morning', '2027-01-07 00:30'],
    ['en', 'tomorrow morning at 12:30am', '2027-01-07 00:30'],
    ['es', 'mañana a las 12:30 de la madrugada', '2027-01-07 00:30'],
    ['fr', 'demain matin à 0h30', '2027-01-07 00:30'],
    ['ar', 'غدا الساعة 12:30 صباحا', '2027-01-07 00:30'],
    ['en', 'tonight at 5:30', '2027-01-06 17:30'],
    ['en', 'Friday night at 5:30', '2027-01-08 17:30'],
    ['en', 'tonight at 3', '2027-01-07 03:00'],
    ['de', 'heute Nacht um 5', '2027-01-07 05:00'],
  ])('resolves the %s text "%s" to %s', (locale, message, localDueAt) => {
    expect(parseAt(message, { locale })).toMatchObject({ localDueAt });
  });
});

it('resolves February 29 to the next leap year', () => {
  expect(parseAt('Feb 29', { localNow: '2028-03-01T10:00' })).toMatchObject({ localDueAt: '2032-02-29 09:00' });
});

it.each([
  ['tonight at 1am', '2027-01-06T00:20', '2027-01-06 01:00'],
  ['at 11pm PST', '2027-01-06T06:00', '2027-01-06 08:00'],
])('resolves "%s" at %s relative to the previous calendar day', (message, localNow, localDueAt) => {
  expect(parseAt(message, { localNow })).toMatchObject({ localDueAt });
});

it.each([
  ['at 5pm to move the Friday call', '2027-01-06 17:00', 'move the Friday call'],
  ['tomorrow to cancel the 5pm meeting', '2027-01-07 09:00', 'cancel the 5pm meeting'],
  ['tomorrow to call Jan at 5pm', '2027-01-07 17:00', 'call Jan'],
  ['tomorrow that the meeting is at 3', '2027-01-07 09:00', 'the meeting is at 3'],
  ['tomorrow that the flight is at 6am', '2027-01-07 06:00', 'the flight is at 6am'],
  ['to call April at 5pm', '2027-01-06 17:00', 'call April'],
])('leaves the date-like words of "%s" in the text', (message, localDueAt, text) => {
  expect(parseAt(`remind me ${message}`)).toMatchObject({ localDueAt, text });
});

it('takes the day after "set a reminder for" as the due day', () => {
  expect(parseAt('set a reminder for Thursday to buy a cake for the party on Saturday')).toMatchObject({
    localDueAt: '2027-01-07 09:00',
  });
});

it.each([
  ['en', 'tomorrow to pick up the kids 3pm sharp', '2027-01-07 15:00'],
  ['en', 'at 5pm to call mum by Friday if she is home', '2027-01-08 17:00'],
  ['en', 'today that I need to call the bank at 3pm', '2027-01-06 15:00'],
  ['pt', 'sexta que vem às 15h de pagar a conta', '2027-01-08 15:00'],
  ['it', 'venerdì che viene alle 15', '2027-01-08 15:00'],
])('joins the separate day and hour of the %s text "%s"', (locale, message, localDueAt) => {
  expect(parseAt(message, { locale })).toMatchObject({ localDueAt });
});
