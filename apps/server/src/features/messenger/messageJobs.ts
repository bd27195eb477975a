import { z } from 'zod';
import type { InboundMessage } from '../../adapters/messenger/messengerGateway.ts';
import { SECOND_MS } from '../../clock.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { enqueueJobs, type JobRequest, type JobType } from '../../jobs/jobs.ts';

/** The messages of one album arrive within this time of each other. */
export const ALBUM_INTERVAL_MS = 3 * SECOND_MS;
const QUOTED_MESSAGE_TIMEOUT_MS = 3 * SECOND_MS;
export const LOWEST_PRIORITY = 20;
const MAX_POSTPONEMENT_MS = 30 * SECOND_MS;

const payloadSchema = z.object({ sequenceNumber: z.string() });
export type MessageJobPayload = z.infer<typeof payloadSchema>;
type MessageJobType = JobType<MessageJobPayload>;

export const handleMessageJob: MessageJobType = { name: 'handle_message', queue: 'inbound', payloadSchema };
export const handleMediaMessageJob: MessageJobType = { name: 'handle_media_message', queue: 'download', payloadSchema };

export interface PendingMessage extends Pick<InboundMessage, 'content' | 'quotedMessageId'> {
  sequenceNumber: string;
  /** The owner's other pending messages, up to `LOWEST_PRIORITY`. */
  backlogCount: number;
}

/** Returns true for a message that has arrived or that is about an item. */
async function isKnownMessage(transaction: Transaction, messageId: string): Promise<boolean> {
  const row = await transaction
    .selectFrom('inboundMessages')
    .select('id')
    .where('id', '=', messageId)
    .unionAll(transaction.selectFrom('messageItems').select('messageId as id').where('messageId', '=', messageId))
    .executeTakeFirst();
  return row !== undefined;
}

/** Webhooks arrive in any order, so a message that refers to another gives that one time to arrive. */
async function getDelayMs(transaction: Transaction, { content, quotedMessageId }: PendingMessage): Promise<number> {
  if (content.kind === 'unsupported' && content.mayBelongToAlbum) {
    return ALBUM_INTERVAL_MS;
  }
  if (content.kind === 'text' && quotedMessageId && !(await isKnownMessage(transaction, quotedMessageId))) {
    return QUOTED_MESSAGE_TIMEOUT_MS;
  }
  return 0;
}

/** The priority is the sender's backlog, so one sender's album runs after another sender's single photo. */
export async function enqueueMessages(transaction: Transaction, messages: PendingMessage[]): Promise<void> {
  const mediaRequests: JobRequest<MessageJobPayload>[] = [];
  const otherRequests: JobRequest<MessageJobPayload>[] = [];
  for (const message of messages) {
    const { sequenceNumber, backlogCount, content } = message;
    const delayMs = await getDelayMs(transaction, message);
    const requests = content.kind === 'media' ? mediaRequests : otherRequests;
    requests.push({ payload: { sequenceNumber }, priority: backlogCount, delayMs });
  }
  await enqueueJobs(transaction, handleMediaMessageJob, mediaRequests);
  await enqueueJobs(transaction, handleMessageJob, otherRequests);
}

/** Queues another attempt. The delay is the message's age, so it doubles until it reaches `MAX_POSTPONEMENT_MS`. */
export async function postponeDownload(database: Database, payload: MessageJobPayload, ageMs: number): Promise<void> {
  const delayMs = Math.min(Math.max(ageMs, SECOND_MS), MAX_POSTPONEMENT_MS);
  await enqueueJobs(database, handleMediaMessageJob, [{ payload, priority: LOWEST_PRIORITY, delayMs }]);
}
