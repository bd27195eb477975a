import { LOCALES } from '@save-search/contract';
import { getTranslator } from '@save-search/locales';
import { TAXONOMIES } from '@save-search/locales/taxonomy';
import { isReminderCommand, parseQuery, parseReminder } from '@save-search/text';
import { MINUTE_MS } from '../src/clock.ts';
import { createLinkedUser } from './testChat.ts';
import { startTestServer } from './testServer.ts';

/** A Wednesday. */
const NOW = new Date('2027-01-06T10:00:00Z');
const FRIDAY_AT_FIVE = '2027-01-08T17:00';
const SATURDAY = '2027-01-09T09:00';
const NEXT_MONDAY = '2027-01-11T09:00';
const IN_TWO_HOURS = '2027-01-06T12:00';
/** Matches “Saturday”, „Samstag“ and «sábado», and captures the word. */
const QUOTATION = /[“„«](.+?)[”“»]/g;

const server = await startTestServer();
afterAll(server.stop);

describe.each(LOCALES)('in %s', (locale) => {
  const t = getTranslator(locale);
  const context = { locale, timezone: 'UTC', now: NOW };
  const parseDueTime = (text) => parseReminder(text, context).dueAt?.toISOString().slice(0, 16);
  const listQuotations = (key) => Array.from(t(key).matchAll(QUOTATION), ([, text]) => text.trim());

  it.each([
    ['photo', { tag: TAXONOMIES[locale].formNames.receipt, dateFrom: '2026-12-01T00:00:00.000Z' }],
    ['voice', { type: 'voice', dateFrom: expect.stringMatching(/^2027-01-0[2-4]/) }],
    ['link', { type: 'link', dateFrom: '2027-01-05T00:00:00.000Z' }],
  ])('parses the whole %s search example into filters', (name, expectedFilters) => {
    expect(parseQuery(t(`search.examples.${name}`), context)).toMatchObject({ text: '', ...expectedFilters });
  });

  it("suggests the taxonomy's recipe tag in the tag field", () => {
    expect(t('desktop.save.tagsPlaceholder')).toContain(TAXONOMIES[locale].topics.recipe.name);
  });

  it.each([
    ['suggestions.tonight', /^2027-01-06T(19|2\d):00/],
    ['suggestions.tomorrow', /^2027-01-07T09:00/],
    ['suggestions.nextWeek', /^2027-01-13T09:00/],
    ['textAndTimeExample', FRIDAY_AT_FIVE],
  ])("parses the reminder form's %s", (key, expected) => {
    expect(parseDueTime(t(`reminders.form.${key}`))).toMatch(expected);
  });

  it.each([
    ['reminders.empty.upcoming.message', [FRIDAY_AT_FIVE]],
    ['reminders.premium.message', [SATURDAY, IN_TWO_HOURS]],
    ['reminders.preview.noTime.message', [IN_TWO_HOURS, FRIDAY_AT_FIVE]],
    ['reminders.preview.recurring.message', [NEXT_MONDAY]],
    ['reminders.chat.noTime', [FRIDAY_AT_FIVE]],
    ['reminders.chat.recurring', [NEXT_MONDAY]],
  ])('parses the phrases that %s quotes', (key, expectedDueTimes) => {
    expect(listQuotations(key).map(parseDueTime)).toEqual(expectedDueTimes);
  });

  it('parses the reminder command of the help message', () => {
    const lines = t('chat.help', t('chat.commands', { returnObjects: true })).split('\n');
    const commands = lines.map((line) => line.split(' – ')[0]).filter((text) => isReminderCommand(text, locale));

    expect(commands.map(parseDueTime)).toEqual([FRIDAY_AT_FIVE]);
  });

  it.each([
    ['find', 'chat.search.usage'],
    ['undo', 'chat.undo.nothing'],
    ['help', 'chat.help'],
    ['stop', 'chat.digestStopped'],
  ])('answers the translated /%s with %s', async (commandName, replyKey) => {
    const user = await createLinkedUser(server, { locale });
    const commands = t('chat.commands', { returnObjects: true });

    await server.deliverText(user, `/${commands[commandName]}`);
    // An undo command waits for earlier webhooks.
    server.clock.advanceTime(MINUTE_MS);
    await server.runDelayedJobs();

    expect(server.listSentTexts(user)).toEqual([t(replyKey, commands)]);
  });
});
