import type { TemplateContent } from '../consoleContract.ts';

/** Meta stores each template's text, and the server sends only its name and parameters. See docs/whatsapp.md. */
const TEMPLATES: Record<string, { body: string; buttonLabel?: string }> = {
  reminder_due: {
    body: '⏰ Here is the reminder that you set: {{1}}. You can manage your reminders in the Save Search app.',
  },
  item_reminder_due: { body: '⏰ Here is the reminder that you set: {{1}}. Open {{2}} to see what you saved.' },
  daily_digest: {
    body: 'Your daily digest is ready. Items that you saved in the last 24 hours: {{1}}. Open {{2}} to see them.',
    buttonLabel: 'Stop digests',
  },
  monthly_summary: {
    body: 'Here is your receipt summary for {{1}}. Number of receipts: {{2}}. Total amount: {{3}}. The full table is in the Save Search app.',
  },
  premium_ended: {
    body: 'Your Premium plan has ended, so reminders and automations are paused. Scheduled reminders that were cancelled: {{1}}. Everything you saved is still yours.',
  },
};

/** Matches "{{1}}", and captures "1". */
const PLACEHOLDER = /\{\{(\d+)\}\}/g;

export function renderTemplate({ name, parameters }: TemplateContent): { text: string; buttonLabel: string } {
  const { body, buttonLabel = '' } = TEMPLATES[name] ?? { body: `Unknown template ${name}` };
  return { text: body.replace(PLACEHOLDER, (_, position) => parameters[Number(position) - 1] ?? ''), buttonLabel };
}
