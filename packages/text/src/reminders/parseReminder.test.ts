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
    expect(parseAt(message, { locale })).toEqual({ status });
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
