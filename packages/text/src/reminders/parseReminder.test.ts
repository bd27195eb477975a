import { LOCALES } from '@save-search/contract';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { isReminderCommand, parseReminder } from './index.ts';

/** Parses `text` on Wednesday 6 January 2027 at 10:00 by default, and formats `dueAt` as a local time. */
function parseAt(text, { locale = 'en', timezone = 'Europe/Berlin', localNow = '2027-01-06T10:00' } = {}) {
  const reminder = parseReminder(text, {
    locale,
    timezone,
    now: DateTime.fromISO(localNow, { zone: timezone }).toJSDate(),
  });
  if (reminder.status !== 'parsed') {
    return reminder;
  }
  return {
    ...reminder,
    localDueAt: DateTime.fromJSDate(reminder.dueAt, { zone: timezone }).toFormat('yyyy-MM-dd HH:mm'),
  };
}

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
    ['tomorrow at 5 a.m.', '2027-01-07 05:00'],
    ['tomorrow morning at 6', '2027-01-07 06:00'],
    ['tomorrow evening', '2027-01-07 19:00'],
    ['the day after tomorrow at noon', '2027-01-08 12:00'],
    ['tonight', '2027-01-06 22:00'],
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
    ['Jan 2', '2028-01-02 09:00'],
    ['2027-05-04', '2027-05-04 09:00'],
  ])('resolves "%s" to %s', (phrase, localDueAt) => {
    expect(parseAt(`remind me ${phrase}`)).toMatchObject({ localDueAt, text: '' });
  });

  it.each([
    ['America/Chicago', '2027-03-04 09:00'],
    ['Europe/London', '2027-04-03 09:00'],
  ])('reads 3/4 in %s as %s', (timezone, localDueAt) => {
    expect(parseAt('on 3/4', { timezone })).toMatchObject({ localDueAt });
  });

  it('skips a month that lacks the day', () => {
    expect(parseAt('on the 31st', { localNow: '2027-02-10T10:00' })).toMatchObject({ localDueAt: '2027-03-31 09:00' });
  });
});

describe('reminder text', () => {
  it.each([
    ['Remind me to call Anna tomorrow.', '2027-01-07 09:00', 'call Anna.'],
    ['remind me on Friday: pay rent 🏠', '2027-01-08 09:00', 'pay rent 🏠'],
    ['remind me tomorrow to call Anna at 5pm', '2027-01-07 17:00', 'call Anna'],
    ['remind me to read this on Friday', '2027-01-08 09:00', 'read this'],
    ['turn the heating on tomorrow', '2027-01-07 09:00', 'turn the heating on'],
    ['look at a house tomorrow', '2027-01-07 09:00', 'look at a house'],
    ['pay 12.50 tomorrow', '2027-01-07 09:00', 'pay 12.50'],
    ['tomorrow at 6 after work buy milk and eggs', '2027-01-07 18:00', 'after work buy milk and eggs'],
    ['tomorrow pay the rent before Friday', '2027-01-07 09:00', 'pay the rent before Friday'],
    ['call May tomorrow', '2027-01-07 09:00', 'call May'],
    ['book a table for 4 tomorrow', '2027-01-07 09:00', 'book a table for 4'],
    ['tomorrow meet Ana at 1600 Main Street', '2027-01-07 09:00', 'meet Ana at 1600 Main Street'],
    ['buy 1/2 kg of rice at 5', '2027-01-06 17:00', 'buy 1/2 kg of rice'],
    ['buy sun cream Saturday', '2027-01-09 09:00', 'buy sun cream'],
    ['remind me at 5pm to book a table for Friday', '2027-01-06 17:00', 'book a table for Friday'],
    ["remind me to prepare Monday's meeting on Friday", '2027-01-08 09:00', "prepare Monday's meeting"],
    ['remind me tomorrow about the 5pm call', '2027-01-07 09:00', 'the 5pm call'],
    ['send the weekly report tomorrow', '2027-01-07 09:00', 'send the weekly report'],
    ['tomorrow buy 2 night lights', '2027-01-07 09:00', 'buy 2 night lights'],
    ['remind me on March 3 a cake is due', '2027-03-03 09:00', 'a cake is due'],
    ['read https://example.com/2020/01/02 tonight', '2027-01-06 22:00', 'read https://example.com/2020/01/02'],
  ])('splits "%s"', (message, localDueAt, text) => {
    expect(parseAt(message)).toMatchObject({ localDueAt, text });
  });
});

describe('locales', () => {
  it.each([
    ['es', 'Recuérdame pasado mañana llamar a mamá', '2027-01-08 09:00', 'llamar a mamá'],
    ['es', 'recuerdame el sábado por la mañana que hay mercado', '2027-01-09 09:00', 'hay mercado'],
    ['es', 'mañana a las ocho y media de la tarde', '2027-01-07 20:30', ''],
    ['es', 'pagar el 3 de marzo', '2027-03-03 09:00', 'pagar'],
    ['es', 'el 3 de marzo de 2028', '2028-03-03 09:00', ''],
    ['es', 'el viernes de la semana que viene', '2027-01-15 09:00', ''],
    ['es', 'el año que viene el 3 de marzo', '2028-03-03 09:00', ''],
    ['es', 'en 2 días y 3 horas', '2027-01-08 13:00', ''],
    ['es', 'en media hora', '2027-01-06 10:30', ''],
    ['pt', 'me lembre de ligar daqui a 2 horas', '2027-01-06 12:00', 'ligar'],
    ['pt', 'amanhã às 18h30', '2027-01-07 18:30', ''],
    ['pt', 'na próxima segunda-feira às 6h', '2027-01-11 06:00', ''],
    ['pt', 'daqui a 2 dias e 3 horas', '2027-01-08 13:00', ''],
    ['pt', 'dia 3 de março', '2027-03-03 09:00', ''],
    ['fr', 'Rappelle-moi d’appeler mon père après-demain', '2027-01-08 09:00', 'appeler mon père'],
    ['fr', 'lundi prochain à 8h du soir', '2027-01-11 20:00', ''],
    ['fr', 'dans une demi-heure', '2027-01-06 10:30', ''],
    ['fr', 'dans 2 jours et 3 heures', '2027-01-08 13:00', ''],
    ['fr', 'le 1er mars à 5h', '2027-03-01 05:00', ''],
    ['de', 'Erinnere mich morgen früh um halb sieben an den Müll', '2027-01-07 06:30', 'den Müll'],
    ['de', 'um 5 am Montag', '2027-01-11 17:00', ''],
    ['de', 'morgen eine Uhr kaufen', '2027-01-07 09:00', 'eine Uhr kaufen'],
    ['de', 'morgen 1730 Uhr', '2027-01-07 17:30', ''],
    ['de', 'in 2 Tagen und 3 Stunden', '2027-01-08 13:00', ''],
    ['de', 'Freitagabend', '2027-01-08 19:00', ''],
    ['de', 'nächste Woche Freitag um 10 Uhr', '2027-01-15 10:00', ''],
    ['de', 'am 3.4. um 18.30 Uhr', '2027-04-03 18:30', ''],
    ['de', 'am 3. März', '2027-03-03 09:00', ''],
    ['it', 'Ricordami di comprare il pane domani alle 18', '2027-01-07 18:00', 'comprare il pane'],
    ['it', "tra un'ora", '2027-01-06 11:00', ''],
    ['it', 'lunedì prossimo alle otto di sera', '2027-01-11 20:00', ''],
    ['nl', 'Herinner me overmorgen aan de tandarts', '2027-01-08 09:00', 'de tandarts'],
    ['nl', 'morgenavond om half zeven', '2027-01-07 18:30', ''],
    ['nl', 'herinner me morgen om een taart te kopen', '2027-01-07 09:00', 'een taart te kopen'],
    ['nl', 'over 2 dagen en 3 uur', '2027-01-08 13:00', ''],
    ['nl', 'over een half uur', '2027-01-06 10:30', ''],
    ['id', 'Ingatkan saya besok jam 5 sore untuk bayar listrik', '2027-01-07 17:00', 'bayar listrik'],
    ['id', '2 jam lagi', '2027-01-06 12:00', ''],
    ['id', 'hari Minggu', '2027-01-10 09:00', ''],
    ['id', 'minggu depan', '2027-01-13 09:00', ''],
    ['hi', 'मुझे कल शाम ६ बजे दवा लेना याद दिलाना', '2027-01-07 18:00', 'दवा लेना'],
    ['hi', 'दो घंटे बाद', '2027-01-06 12:00', ''],
    ['hi', 'शनिवार को सुबह साढ़े सात बजे', '2027-01-09 07:30', ''],
    ['ar', 'ذكّرني غداً الساعة ٥ مساءً أن أتصل بأمي', '2027-01-07 17:00', 'أتصل بأمي'],
    ['ar', 'بعد ساعتين', '2027-01-06 12:00', ''],
    ['ar', 'يوم السبت القادم', '2027-01-09 09:00', ''],
  ])('parses the %s text "%s"', (locale, message, localDueAt, text) => {
    expect(parseAt(message, { locale })).toMatchObject({ localDueAt, text });
  });

  it.each(LOCALES)('parses English for a user of %s', (locale) => {
    expect(parseAt('remind me tomorrow at 5 am to leave', { locale })).toMatchObject({
      localDueAt: '2027-01-07 05:00',
      text: 'leave',
    });
  });
});

describe('refusals', () => {
  it.each([
    ['en', '', 'noTime'],
    ['en', 'remind me to buy 2 night lights and a sat nav', 'noTime'],
    ['en', 'remind me that it may rain', 'noTime'],
    ['en', 'February 30', 'noTime'],
    ['en', 'February 30 at 5pm', 'noTime'],
    ['en', 'tomorrow at 25:00', 'noTime'],
    ['en', 'tomorrow at 930 to call Anna', 'noTime'],
    ['en', 'in March at 5pm', 'noTime'],
    ['en', 'next year in March to renew the passport', 'noTime'],
    ['en', 'Friday next month', 'noTime'],
    ['en', 'the first Monday of March', 'noTime'],
    ['en', 'at the end of next month', 'noTime'],
    ['en', 'an hour before 5pm', 'noTime'],
    ['en', 'in 1 month and 3 hours', 'noTime'],
    ['en', 'Thursday after lunch', 'noTime'],
    ['en', 'call Anna after work tomorrow', 'noTime'],
    ['en', 'tomorrow before 5', 'noTime'],
    ['en', 'tomorrow before 5 to call Anna', 'noTime'],
    ['en', 'tomorrow before 5pm', 'noTime'],
    ['es', 'mañana antes de las 5', 'noTime'],
    ['pt', 'amanhã depois do almoço', 'noTime'],
    ['fr', 'demain avant 17h', 'noTime'],
    ['de', 'Donnerstag nach dem Mittagessen', 'noTime'],
    ['it', 'domani prima delle 5', 'noTime'],
    ['nl', 'morgen na de lunch', 'noTime'],
    ['id', 'besok sebelum jam 5', 'noTime'],
    ['hi', 'कल लंच के बाद', 'noTime'],
    ['ar', 'غدا بعد الغداء', 'noTime'],
    ['en', 'March 3 last year', 'inPast'],
    ['en', 'yesterday', 'inPast'],
    ['en', 'today at 8am', 'inPast'],
    ['en', 'last Friday', 'inPast'],
    ['en', '2 hours ago', 'inPast'],
    ['en', 'March 3 2020', 'inPast'],
    ['en', 'every Monday at 9', 'recurring'],
    ['en', 'every 2 weeks', 'recurring'],
    ['en', 'remind me daily to stretch', 'recurring'],
    ['es', 'todos los lunes', 'recurring'],
    ['pt', 'toda segunda', 'recurring'],
    ['fr', 'tous les jours à 8h', 'recurring'],
    ['de', 'jeden Morgen', 'recurring'],
    ['it', 'ogni sera', 'recurring'],
    ['nl', 'elke maandag', 'recurring'],
    ['id', 'setiap Senin', 'recurring'],
    ['hi', 'हर सोमवार', 'recurring'],
    ['ar', 'كل يوم', 'recurring'],
  ])('refuses the %s text "%s" as %s', (locale, message, status) => {
    expect(parseAt(message, { locale })).toEqual({ status });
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

describe('properties', () => {
  const options = { seed: 6, numRuns: 200 };
  const contexts = fc.record({
    locale: fc.constantFrom(...LOCALES),
    timezone: fc.constantFrom(
      'America/Santiago',
      'Europe/London',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
    now: fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true }),
  });

  it('resolves a weekday to 09:00 on its next occurrence after today', () => {
    const property = fc.property(contexts, fc.integer({ min: 1, max: 7 }), (context, days) => {
      const expectedDay = DateTime.fromJSDate(context.now, { zone: context.timezone, locale: 'en' })
        .set({ hour: 9 })
        .plus({ days });

      expect(parseReminder(expectedDay.weekdayLong, context).dueAt).toEqual(expectedDay.startOf('hour').toJSDate());
    });
    fc.assert(property, options);
  });

  it('adds a duration to the current instant', () => {
    const property = fc.property(contexts, fc.integer({ min: 1, max: 5000 }), (context, minutes) => {
      expect(parseReminder(`in ${minutes} minutes`, context).dueAt - context.now).toBe(minutes * 60_000);
    });
    fc.assert(property, options);
  });

  it('returns a future time or a refusal for any mix of words', () => {
    const words = fc.constantFrom(
      ...'at in on the next last today night monday may 31st hours years ago pm 0 5 12 99999999999 3/4 mañana halb'.split(
        ' ',
      ),
    );
    const property = fc.property(
      contexts,
      fc.array(fc.oneof(words, words, fc.string({ unit: 'binary' }))),
      (context, parts) => {
        const reminder = parseReminder(parts.join(' '), context);

        expect(reminder.status !== 'parsed' || reminder.dueAt > context.now).toBe(true);
      },
    );
    fc.assert(property, options);
  });
});

describe('isReminderCommand', () => {
  it.each([
    ['en', 'Remind me tomorrow', true],
    ['en', 'These songs remind me of Rome', false],
    ['en', 'Remind Melissa', false],
    ['en', 'recuérdame mañana', false],
    ['es', 'RECUERDAME mañana', true],
    ['es', 'remind me tomorrow', true],
    ['hi', 'मुझे कल याद दिलाना', true],
  ])('for a user of %s, "%s" gives %s', (locale, message, expected) => {
    expect(isReminderCommand(message, locale)).toBe(expected);
  });
});
