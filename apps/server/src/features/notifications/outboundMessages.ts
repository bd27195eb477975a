import { idSchema } from '@save-search/contract';
import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import { toJson, type Transaction } from '../../database/database.ts';
import type { OutboundMessageRow } from '../../database/tables/notifications.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';

const REPLY_RETENTION_MS = DAY_MS;
/** WhatsApp tries to deliver for 30 days, and can report a failure until then. */
const NOTICE_RETENTION_MS = 30 * DAY_MS;

const PRIORITIES = { reply: 0, notice: 1, reaction: 2 };

const sendPayloadSchema = z.object({
  outboundId: idSchema,
  attempt: z.int(),
  /** How many of the recipient's rate limits this attempt has already waited for. */
  passedLimitCount: z.int(),
});
export type SendPayload = z.infer<typeof sendPayloadSchema>;

export const sendMessageJob: JobType<SendPayload> = {
  name: 'send_message',
  queue: 'outbound',
  payloadSchema: sendPayloadSchema,
};

export type OutboundDraft = Pick<OutboundMessageRow, 'id' | 'content'> &
  Partial<Omit<OutboundMessageRow, 'status' | 'attempt' | 'expiresAt'>>;

/** A reply is sent before a batch of notices, and a reaction after it. Only a notice has a `pushMessage`. */
export function getSendPriority({ content, pushMessage }: OutboundDraft): number {
  if (content.kind === 'reaction') {
    return PRIORITIES.reaction;
  }
  return pushMessage ? PRIORITIES.notice : PRIORITIES.reply;
}

/** The messages are sent after `transaction` commits. `drafts` is not empty. */
export async function enqueueOutboundMessages(
  transaction: Transaction,
  drafts: OutboundDraft[],
  now: Date,
): Promise<void> {
  const rows = drafts.map(({ unlinkedRecipient, content, fallbackContent, pushMessage, ...columns }) => ({
    ...columns,
    unlinkedRecipient: unlinkedRecipient && toJson(unlinkedRecipient),
    content: toJson(content),
    fallbackContent: fallbackContent && toJson(fallbackContent),
    pushMessage: pushMessage && toJson(pushMessage),
    expiresAt: addMilliseconds(now, pushMessage ? NOTICE_RETENTION_MS : REPLY_RETENTION_MS),
  }));
  await transaction.insertInto('outboundMessages').values(rows).execute();

  const requests = drafts.map((draft) => ({
    payload: { outboundId: draft.id, attempt: 1, passedLimitCount: 0 },
    priority: getSendPriority(draft),
  }));
  await enqueueJobs(transaction, sendMessageJob, requests);
}

export async function deleteExpiredOutboundMessages({ database, clock }: Services): Promise<void> {
  await database.deleteFrom('outboundMessages').where('expiresAt', '<=', clock.getNow()).execute();
}
