import { LOCALES } from '@save-search/contract';
import type { OutboundTemplate } from '../../src/adapters/messenger/messengerGateway.ts';
import { buildTemplateDefinitions } from '../../src/features/notifications/templateDefinitions.ts';
import type { TemplateContent } from './consoleContract.ts';

/** Meta stores these, and the server sends only a template's name, language and parameters. */
const DEFINITIONS = LOCALES.flatMap(buildTemplateDefinitions);
/** Matches "{{1}}", and captures "1". */
const PLACEHOLDER = /\{\{(\d+)\}\}/g;

/** Returns the message that WhatsApp would show. */
export function renderTemplate({
  name,
  languageCode,
  parameters,
  buttonSelectionId = '',
}: OutboundTemplate): TemplateContent {
  const definition = DEFINITIONS.find((candidate) => candidate.name === name && candidate.language === languageCode);
  const body = definition?.components.find((component) => component.type === 'BODY');
  const buttons = definition?.components.find((component) => component.type === 'BUTTONS')?.buttons ?? [];
  const text = body?.text.replace(PLACEHOLDER, (_, position) => parameters[Number(position) - 1] ?? '');
  return {
    kind: 'template',
    name,
    text: text ?? `No template ${name} is defined for the language ${languageCode}`,
    rows: buttons.map((button) => ({ selectionId: buttonSelectionId, title: button.text, description: '' })),
  };
}
