import { LOCALES, type Locale } from '@save-search/contract';
import { getTranslator } from '@save-search/locales';
import { renderNotice, type Notice } from './renderNotice.ts';
import { buildTemplateDefinitions } from './templateDefinitions.ts';

/** Matches "{{1}}", and captures "1". */
const VARIABLE = /\{\{(\w+)\}\}/g;
/** Matches "⏰ {{1}} is due" and "Total: {{3}}." */
const OUTER_VARIABLE = /^\P{L}*\{\{|\}\}\P{L}*$/u;

const MONTHLY_SUMMARY: Notice = { kind: 'monthly_summary', month: 'Juni 2026', receiptCount: 12, totals: '120,50 €' };
const NOTICES: Notice[] = [
  { kind: 'reminder', text: 'Call Anna', itemId: null },
  { kind: 'reminder', text: 'Call Anna', itemId: 'item-id' },
  { kind: 'digest', itemCount: 3, items: [] },
  MONTHLY_SUMMARY,
  { kind: 'lapse', cancelledReminderCount: 2 },
];

function renderTemplate(locale: Locale, notice: Notice) {
  const { name, parameters } = renderNotice(getTranslator(locale), notice, 'https://save.example').template;
  const [body] = buildTemplateDefinitions(locale).find((definition) => definition.name === name).components;
  return { text: body.text, parameters };
}

describe.each(LOCALES)('the %s templates', (locale) => {
  const templates = NOTICES.map((notice) => renderTemplate(locale, notice));

  it('have one variable for each parameter, in ascending order', () => {
    expect(templates.map(({ text }) => text.match(VARIABLE))).toEqual(
      templates.map(({ parameters }) => parameters.map((_, index) => `{{${index + 1}}}`)),
    );
  });

  it('neither start nor end with a variable, which WhatsApp rejects', () => {
    expect(templates.filter(({ text }) => OUTER_VARIABLE.test(text))).toEqual([]);
  });
});

it('gives each parameter of a notice to the variable that describes it', () => {
  const { text, parameters } = renderTemplate('de', MONTHLY_SUMMARY);

  const message = text.replace(VARIABLE, (_, position) => parameters[position - 1]);

  expect(message).toContain('für Juni 2026. Anzahl der Belege: 12. Gesamtbetrag: 120,50 €.');
});
