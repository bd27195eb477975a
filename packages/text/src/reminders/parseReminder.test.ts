import { LOCALES } from '@save-search/contract';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { parseAt } from '../../test/parseAt.ts';
import { parseReminder } from './parseReminder.ts';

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
    ['en', 'today', 'noTime'],
    ['en', 'Thursday after yoga', 'noTime'],
    ['en', 'tomorrow when I get home', 'noTime'],
    ['en', 'tomorrow to call Anna after lunch', 'noTime'],
    ['en', 'tomorrow book the flight in the evening', 'noTime'],
    ['en', 'late Friday', 'noTime'],
    ['en', 'tomorrow between 2 and 3', 'noTime'],
    ['en', 'the Friday after next', 'noTime'],
    ['en', 'on Monday and Thursday at 5pm to stretch', 'noTime'],
    ['es', 'el jueves después de yoga', 'noTime'],
    ['pt', 'quinta depois da ioga', 'noTime'],
    ['fr', 'jeudi après le yoga', 'noTime'],
    ['fr', 'le premier mars à 9h', 'noTime'],
    ['de', 'Donnerstag nach dem Yoga', 'noTime'],
    ['de', 'Ende nächster Woche', 'noTime'],
    ['it', 'giovedì dopo yoga', 'noTime'],
    ['nl', 'donderdag na yoga', 'noTime'],
    ['nl', 'morgen om tien voor zes', 'noTime'],
    ['id', 'kamis setelah yoga', 'noTime'],
    ['hi', 'गुरुवार योग के बाद', 'noTime'],
    ['ar', 'الخميس بعد اليوغا', 'noTime'],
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
    expect(parseAt(message, { locale }).status).toBe(status);
  });
});

describe('a day whose date is unknown', () => {
  it.each([
    ['en', 'remind me Christmas at 5pm'],
    ['en', 'remind me Christmas morning'],
    ['en', 'remind me on my birthday at 9'],
    ['en', "remind me at 9 on Founders' Day to call Anna"],
    ['en', 'remind me next term at 9'],
    ['en', 'remind me New Year’s Eve at 11pm'],
    ['en', "remind me to call Anna on her mum's birthday at 9"],
    ['en', 'remind me to call Anna at 9 on Christmas Eve'],
    ['en', 'remind me at 9 to pay the rent on payday'],
    ['en', 'remind me the day before my flight at 5pm'],
    ['en', 'remind me in March to call Anna at 5pm'],
    ['en', 'remind me to call Anna Christmas day at 5pm'],
    ['en', "remind me to call Anna on Founders' Day at 5pm"],
    ['en', 'remind me to pay the rent on the twenty-first at 9'],
    ['en', 'remind me Firday at 5pm'],
    ['en', 'remind me to call Anna on Thrusday at 5pm'],
    ['en', 'remind me Good Friday at 9'],
    ['en', 'remind me Easter Monday'],
    ['en', 'remind me 2 days after Christmas'],
    ['en', 'remind me the Friday before my birthday at 5pm'],
    ['es', 'recuérdame llamar a Ana en Navidad a las 5'],
    ['es', 'el día de la boda a las 9'],
    ['pt', 'no meu aniversário às 9'],
    ['fr', 'rappelle-moi à Noël à 17h'],
    ['de', 'erinnere mich an meinem Geburtstag um 9'],
    ['it', 'a Natale alle 17'],
    ['nl', 'met Kerst om 17 uur'],
    ['id', 'saat Lebaran jam 9'],
    ['hi', 'मुझे दिवाली पर शाम 5 बजे याद दिलाना'],
    ['ar', 'ذكرني في العيد الساعة 5'],
    ['de', 'remind me Christmas at 5pm'],
    ['es', 'remind me Christmas 5pm'],
  ])('is refused in the %s text "%s"', (locale, message) => {
    expect(parseAt(message, { locale })).toEqual({ status: 'noTime' });
  });

  it.each([
    ['en', 'remind me to call mum at 5pm', 'call mum'],
    ['en', 'remind me dentist at 5pm', 'dentist'],
    ['en', 'remind me of this link at 5pm', 'this link'],
    ['en', 'call Anna at 5pm on Zoom', 'call Anna on Zoom'],
    ['en', 'work on my essay at 5pm', 'work on my essay'],
    ['en', 'plan the week at 5pm', 'plan the week'],
    ['en', 'turn on the Christmas lights at 5pm', 'turn on the Christmas lights'],
    ['en', 'buy gifts for Christmas at 5pm', 'buy gifts for Christmas'],
    ['en', 'wish Anna a happy birthday at 5pm', 'wish Anna a happy birthday'],
    ['en', "remind me at 5pm about Anna's birthday", "Anna's birthday"],
    ['en', 'remind me at 5pm to say happy birthday', 'say happy birthday'],
    ['es', 'recuérdame hoy a las 5 el cumpleaños de Ana', 'el cumpleaños de Ana'],
    ['es', 'comprar regalos de Navidad a las 5', 'comprar regalos de Navidad'],
    ['pt', 'ligar o ar no quarto às 17h', 'ligar o ar no quarto'],
    ['fr', 'acheter le sapin de Noël à 17h', 'acheter le sapin de Noël'],
    ['de', 'erinnere mich heute um 17 Uhr an den Hochzeitstag', 'den Hochzeitstag'],
    ['de', 'Anna um 17 Uhr am Bahnhof abholen', 'Anna am Bahnhof abholen'],
    ['nl', 'herinner me om 17 uur op te ruimen', 'op te ruimen'],
    ['hi', 'माँ को शाम 5 बजे फ़ोन करना', 'माँ को फ़ोन करना'],
  ])('is not detected in the subject of the %s text "%s"', (locale, message, text) => {
    expect(parseAt(message, { locale })).toMatchObject({ localDueAt: '2027-01-06 17:00', text });
  });

  it('is part of the text if a date is stated too', () => {
    expect(parseAt('March 3 at 9 call Anna on her birthday')).toMatchObject({
      localDueAt: '2027-03-03 09:00',
      text: 'call Anna on her birthday',
    });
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
