import { getTranslator } from '@save-search/locales';
import { renderTemplate } from './renderTemplate.ts';

it("inserts the parameters into the text of the template's language", () => {
  const { text } = renderTemplate({
    kind: 'template',
    name: 'reminder_due',
    languageCode: 'pt_BR',
    parameters: ['Ligar'],
  });

  expect(text).toBe(getTranslator('pt')('templates.bodies.reminder_due', { replace: { text: 'Ligar' } }));
});

it('shows a quick-reply button as a row', () => {
  const { rows } = renderTemplate({
    kind: 'template',
    name: 'daily_digest',
    languageCode: 'en',
    parameters: ['5', 'https://save.example/library'],
    buttonSelectionId: 'stop',
  });

  expect(rows).toEqual([{ selectionId: 'stop', title: 'Stop digests', description: '' }]);
});
