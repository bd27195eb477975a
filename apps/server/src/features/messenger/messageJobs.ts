import { z } from 'zod';
import type { InboundContent } from '../../adapters/messenger/messengerGateway.ts';
import { SECOND_MS } from '../../clock.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { enqueueJobs, type JobRequest, type JobType } from '../../jobs/jobs.ts';

/** The messages of one album arrive within this time of each other. */
export const ALBUM_INTERVAL_MS = 3 * SECOND_MS;
export const LOWEST_PRIORITY = 20;
const MAX_POSTPONEMENT_MS = 30 * SECOND_MS;

const payloadSchema = z.object({ sequenceNumber: z.string() });
export type MessageJobPayload = z.infer<typeof payloadSchema>;
type MessageJobType = JobType<MessageJobPayload>;

export const handleMessageJob: MessageJobType = { name: 'handle_message', queue: 'inbound', payloadSchema };
export const handleMediaMessageJob: MessageJobType = { name: 'handle_media_message', queue: 'download', payloadSchema };

export interface PendingMessage {
  sequenceNumber: string;
  content: InboundContent;
  /** The owner's other pending messages, up to `LOWEST_PRIORITY`. */
  backlogCount: number;
}

/** The priority is the sender's backlog, so one sender's album runs after another sender's single photo. */
function buildJobRequest({ sequenceNumber, backlogCount, content }: PendingMessage): JobRequest<MessageJobPayload> {
  const delayMs = content.kind === 'unsupported' && content.mayBelongToAlbum ? ALBUM_INTERVAL_MS : 0;
  return { payload: { sequenceNumber }, priority: backlogCount, delayMs };
}

export async function enqueueMessages(transaction: Transaction, messages: PendingMessage[]): Promise<void> {
  const mediaMessages = messages.filter(({ content }) => content.kind === 'media');
  const otherMessages = messages.filter(({ content }) => content.kind !== 'media');
  await enqueueJobs(transaction, handleMediaMessageJob, mediaMessages.map(buildJobRequest));
  await enqueueJobs(transaction, handleMessageJob, otherMessages.map(buildJobRequest));
}

/** Queues another attempt. The delay is the message's age, so it doubles until it reaches `MAX_POSTPONEMENT_MS`. */
export async function postponeDownload(database: Database, payload: MessageJobPayload, ageMs: number): Promise<void> {
  const delayMs = Math.min(Math.max(ageMs, SECOND_MS), MAX_POSTPONEMENT_MS);
  await enqueueJobs(database, handleMediaMessageJob, [{ payload, priority: LOWEST_PRIORITY, delayMs }]);
}
