import { parseAt } from '../../test/parseAt.ts';
import { isReminderCommand } from './reminderText.ts';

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
    ['look after the cat tomorrow', '2027-01-07 09:00', 'look after the cat'],
    ['tomorrow to ask when it opens', '2027-01-07 09:00', 'ask when it opens'],
    ['Friday review what we did this morning', '2027-01-08 09:00', 'review what we did this morning'],
    ['tomorrow plan quiz night', '2027-01-07 09:00', 'plan quiz night'],
    ['remind me Jan 15 to renew', '2027-01-15 09:00', 'renew'],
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
  ])('splits "%s" into the due time %s and the text "%s"', (message, localDueAt, text) => {
    expect(parseAt(message)).toMatchObject({ localDueAt, text });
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
  ])('in the locale %s, classifies "%s" as %s', (locale, message, expected) => {
    expect(isReminderCommand(message, locale)).toBe(expected);
  });
});
