import type { Locale } from '@save-search/contract';
import { getTranslator } from '@save-search/locales';

/** The keys of `examples` are a body's placeholders, in the order of the parameters that `renderNotice` sends. */
const TEMPLATES = [
  { name: 'reminder_due', examples: { text: 'Call Anna' } },
  { name: 'item_reminder_due', examples: { text: 'Call Anna', url: 'https://save.example/items/1' } },
  { name: 'daily_digest', examples: { savedCount: '5', url: 'https://save.example/library' } },
  { name: 'monthly_summary', examples: { month: 'June 2026', receiptCount: '12', amounts: '€120.50' } },
  { name: 'premium_ended', examples: { reminderCount: '2' } },
] as const;

type TemplateComponent =
  | { type: 'BODY'; text: string; example: { body_text: string[][] } }
  | { type: 'BUTTONS'; buttons: { type: 'QUICK_REPLY'; text: string }[] };

/** The request body of the Graph API's `POST /<business account ID>/message_templates`. */
interface TemplateDefinition {
  name: string;
  language: string;
  category: 'UTILITY';
  components: TemplateComponent[];
}

/** WhatsApp has no language code for Portuguese without a country. */
export function getTemplateLanguageCode(locale: Locale): string {
  return locale === 'pt' ? 'pt_BR' : locale;
}

export function buildTemplateDefinitions(locale: Locale): TemplateDefinition[] {
  const t = getTranslator(locale);
  return TEMPLATES.map(({ name, examples }) => {
    const variables = Object.keys(examples).map((placeholder, index) => [placeholder, `{{${index + 1}}}`] as const);
    const text = t(`templates.bodies.${name}`, { replace: Object.fromEntries(variables) });
    const components: TemplateComponent[] = [{ type: 'BODY', text, example: { body_text: [Object.values(examples)] } }];
    if (name === 'daily_digest') {
      components.push({ type: 'BUTTONS', buttons: [{ type: 'QUICK_REPLY', text: t('templates.stopDigestButton') }] });
    }
    return { name, language: getTemplateLanguageCode(locale), category: 'UTILITY', components };
  });
}
