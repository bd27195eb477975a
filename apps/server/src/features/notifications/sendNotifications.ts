import { randomUUID } from 'node:crypto';
import type { PushData } from '@save-search/contract';
import { getTranslator } from '@save-search/locales';
import { shortenText } from '@save-search/text';
import type { Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { enqueueOutboundMessages, type OutboundDraft } from './outboundMessages.ts';
import { renderNotice, type Notice } from './renderNotice.ts';
import { getTemplateLanguageCode } from './templateDefinitions.ts';

/** APNs and FCM accept 4,096 bytes. */
const MAX_PUSH_BODY_LENGTH = 500;

interface NotificationRequest {
  user: Pick<User, 'id' | 'locale'>;
  notice: Notice;
  /** The reminder that a reply to the notice refers to. */
  reminderId?: string;
}

function buildDraft(id: string, { user, notice, reminderId }: NotificationRequest, publicUrl: string): OutboundDraft {
  const { paragraphs, template, push } = renderNotice(getTranslator(user.locale), notice, publicUrl);
  const itemId = notice.kind === 'reminder' ? notice.itemId : null;
  return {
    id,
    ownerId: user.id,
    itemId,
    reminderId,
    content: { kind: 'text', text: paragraphs.filter(Boolean).join('\n\n') },
    fallbackContent: { kind: 'template', ...template, languageCode: getTemplateLanguageCode(user.locale) },
    pushMessage: {
      title: push.title,
      body: shortenText(push.body, MAX_PUSH_BODY_LENGTH),
      data: { kind: notice.kind, ...(itemId && { itemId }) } satisfies PushData,
    },
  };
}

/**
 * Delivers each notice after `transaction` commits: by WhatsApp, or by push if that fails. Returns the ID of each
 * request's row in `notifications`, whose `status` is the outcome on WhatsApp.
 */
export async function sendNotifications(
  { settings, clock }: Pick<Services, 'settings' | 'clock'>,
  transaction: Transaction,
  requests: NotificationRequest[],
): Promise<string[]> {
  if (requests.length === 0) {
    return [];
  }
  const now = clock.getNow();
  const notifications = requests.map((request) => ({ ...request, id: randomUUID() }));
  const rows = notifications.map(({ id, user, notice }) => ({
    id,
    ownerId: user.id,
    kind: notice.kind,
    createdAt: now,
  }));
  const drafts = notifications.map(({ id, ...request }) => buildDraft(id, request, settings.publicUrl));
  await transaction.insertInto('notifications').values(rows).execute();
  await enqueueOutboundMessages(transaction, drafts, now);
  return notifications.map(({ id }) => id);
}
