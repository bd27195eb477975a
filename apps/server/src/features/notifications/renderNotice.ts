import { getItemPath, LIBRARY_PATH, UPGRADE_PATH } from '@save-search/contract';
import { getDisplayTitle, type TitledItem, type Translator } from '@save-search/locales';
import { shortenText } from '@save-search/text';
import type { OutboundTemplate } from '../../adapters/messenger/messengerGateway.ts';

export const MAX_DIGEST_ITEMS = 10;
const MAX_DIGEST_TITLE_LENGTH = 100;
export const STOP_DIGEST_SELECTION_ID = 'digest:stop';

/** `text` is not empty: a reminder without its own words takes its item's title. */
interface ReminderNotice {
  kind: 'reminder';
  text: string;
  itemId: string | null;
}

/** The first `MAX_DIGEST_ITEMS` of `items` are listed, and the rest of `itemCount` is counted. */
interface DigestNotice {
  kind: 'digest';
  itemCount: number;
  items: TitledItem[];
}

/** `month` ("December 2026") and `totals` ("€120.50 and $18.40") are formatted in the user's locale. */
interface MonthlySummaryNotice {
  kind: 'monthly_summary';
  month: string;
  receiptCount: number;
  totals: string;
}

interface LapseNotice {
  kind: 'lapse';
  cancelledReminderCount: number;
}

export type Notice = ReminderNotice | DigestNotice | MonthlySummaryNotice | LapseNotice;

/** A notice in the form that each channel takes. */
interface RenderedNotice {
  /** The free-form message. Empty paragraphs are omitted. */
  paragraphs: string[];
  /** docs/whatsapp.md lists the text of each template. */
  template: Omit<OutboundTemplate, 'kind' | 'languageCode'>;
  push: { title: string; body: string };
}

function renderReminder(t: Translator, { text, itemId }: ReminderNotice, publicUrl: string): RenderedNotice {
  const itemUrl = itemId ? publicUrl + getItemPath(itemId) : '';
  return {
    paragraphs: [t('notifications.reminder.message', { text }), itemUrl],
    template: itemUrl
      ? { name: 'item_reminder_due', parameters: [text, itemUrl] }
      : { name: 'reminder_due', parameters: [text] },
    push: { title: t('notifications.reminder.title'), body: text },
  };
}

function renderDigest(t: Translator, { itemCount, items }: DigestNotice, publicUrl: string): RenderedNotice {
  const libraryUrl = publicUrl + LIBRARY_PATH;
  const title = t('notifications.digest.title');
  const summary = t('notifications.digest.summary', { count: itemCount });
  const lines = items
    .slice(0, MAX_DIGEST_ITEMS)
    .map((item) => `• ${shortenText(getDisplayTitle(item, t), MAX_DIGEST_TITLE_LENGTH)}`);
  if (itemCount > lines.length) {
    lines.push(t('notifications.digest.more', { count: itemCount - lines.length }));
  }
  const stopHint = t('notifications.digest.stopHint', { stop: t('chat.commands.stop') });
  return {
    paragraphs: [`*${title}*\n${summary}`, lines.join('\n'), libraryUrl, stopHint],
    template: {
      name: 'daily_digest',
      parameters: [String(itemCount), libraryUrl],
      buttonSelectionId: STOP_DIGEST_SELECTION_ID,
    },
    push: { title, body: summary },
  };
}

function renderMonthlySummary(t: Translator, { month, receiptCount, totals }: MonthlySummaryNotice): RenderedNotice {
  const title = t('notifications.monthlySummary.title', { month });
  const summary = t('notifications.monthlySummary.summary', { count: receiptCount, totals });
  return {
    paragraphs: [`*${title}*\n${summary}`],
    template: { name: 'monthly_summary', parameters: [month, String(receiptCount), totals] },
    push: { title, body: summary },
  };
}

function renderLapse(t: Translator, { cancelledReminderCount: count }: LapseNotice, publicUrl: string): RenderedNotice {
  const title = t('notifications.lapse.title');
  const summary = t('notifications.lapse.summary');
  const cancellation = count > 0 ? t('notifications.lapse.cancelled', { count }) : '';
  const renewal = t('notifications.lapse.renew', { url: publicUrl + UPGRADE_PATH });
  return {
    paragraphs: [`*${title}*\n${summary}`, cancellation, renewal],
    // A renewal prompt would make this a marketing template, which WhatsApp does not deliver to US numbers.
    template: { name: 'premium_ended', parameters: [String(count)] },
    push: { title, body: `${summary} ${cancellation}` },
  };
}

export function renderNotice(t: Translator, notice: Notice, publicUrl: string): RenderedNotice {
  switch (notice.kind) {
    case 'reminder':
      return renderReminder(t, notice, publicUrl);
    case 'digest':
      return renderDigest(t, notice, publicUrl);
    case 'monthly_summary':
      return renderMonthlySummary(t, notice);
    case 'lapse':
      return renderLapse(t, notice, publicUrl);
  }
}
