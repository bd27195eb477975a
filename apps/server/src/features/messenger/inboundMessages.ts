import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../clock.ts';
import { toJson, type Database, type Transaction } from '../../database/database.ts';
import type { InboundMessageRow } from '../../database/tables/messenger.ts';
import { enqueueJobs, type JobRequest, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import type { ResolvedMessage } from './identities.ts';

/** WhatsApp repeats a webhook for up to 7 days. */
const RETENTION_MS = 10 * DAY_MS;
/** The messages of one album arrive within this time of each other. */
export const ALBUM_INTERVAL_MS = 3 * SECOND_MS;
const LOWEST_PRIORITY = 20;
const MAX_POSTPONEMENT_MS = 30 * SECOND_MS;

const payloadSchema = z.object({ sequenceNumber: z.string() });
export type MessageJobPayload = z.infer<typeof payloadSchema>;
type MessageJobType = JobType<MessageJobPayload>;

export const handleMessageJob: MessageJobType = { name: 'handle_message', queue: 'inbound', payloadSchema };
export const handleMediaMessageJob: MessageJobType = { name: 'handle_media_message', queue: 'download', payloadSchema };

export interface InsertedMessage extends ResolvedMessage {
  sequenceNumber: string;
  /** The owner's other pending messages, up to `LOWEST_PRIORITY`. */
  backlogCount: number;
}

const ownerBacklogCount = sql<number>`(
  SELECT count(*)::integer FROM (
    SELECT FROM inbound_messages AS other
    WHERE other.owner_id = inbound_messages.owner_id AND other.status = 'pending' LIMIT ${LOWEST_PRIORITY}
  ) AS backlog
)`;

/** Returns the messages that were not inserted before. */
export async function insertMessages(
  transaction: Transaction,
  messages: ResolvedMessage[],
  now: Date,
): Promise<InsertedMessage[]> {
  const rows = await transaction
    .insertInto('inboundMessages')
    .values(
      messages.map(({ sender, content, ...columns }) => ({
        ...columns,
        kind: content.kind,
        status: columns.ownerId ? 'pending' : 'done',
        content: columns.ownerId ? toJson(content) : null,
        receivedAt: now,
      })),
    )
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(['id', 'sequenceNumber', ownerBacklogCount.as('backlogCount')])
    .execute();
  return rows.flatMap((row) => {
    const message = messages.find(({ id }) => id === row.id);
    return message ? { ...message, ...row } : [];
  });
}

/** The priority is the sender's backlog, so one sender's album runs after another sender's single photo. */
function buildJobRequest({ sequenceNumber, backlogCount, content }: InsertedMessage): JobRequest<MessageJobPayload> {
  const delayMs = content.kind === 'unsupported' && content.mayBelongToAlbum ? ALBUM_INTERVAL_MS : 0;
  return { payload: { sequenceNumber }, priority: backlogCount, delayMs };
}

export async function enqueueMessages(transaction: Transaction, messages: InsertedMessage[]): Promise<void> {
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

/** Holds for the messages that the same user sent before `message`. Webhooks can arrive out of order. */
export function isSentBefore({ ownerId, sentAt, sequenceNumber }: InboundMessageRow): Expression<SqlBool> {
  return sql<SqlBool>`owner_id = ${ownerId} AND (sent_at, sequence_number) < (${sentAt}, ${sequenceNumber})`;
}

/** Returns true, and blocks `message`, if an earlier one is not done. The caller holds `lockUser`. */
export async function blockIfOutOfOrder(transaction: Transaction, message: InboundMessageRow): Promise<boolean> {
  const earlierMessage = await transaction
    .selectFrom('inboundMessages')
    .select('id')
    .where(isSentBefore(message))
    .where('status', '<>', 'done')
    .limit(1)
    .executeTakeFirst();
  if (earlierMessage) {
    await transaction.updateTable('inboundMessages').set({ status: 'blocked' }).where('id', '=', message.id).execute();
  }
  return earlierMessage !== undefined;
}

/** Deletes the message's content, and gives its owner's blocked messages another attempt. */
export async function completeMessage(
  transaction: Transaction,
  { id, ownerId, isReadOnly }: { id: string; ownerId: string; isReadOnly?: boolean },
): Promise<void> {
  const update = transaction.updateTable('inboundMessages');
  await update.set({ status: 'done', content: null, ownerId, isReadOnly }).where('id', '=', id).execute();
  const payloads = await update
    .set({ status: 'pending' })
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'blocked')
    .returning('sequenceNumber')
    .execute();
  const requests = payloads.map((payload) => ({ payload }));
  await enqueueJobs(transaction, handleMessageJob, requests);
}

export async function deleteExpiredInboundMessages({ database, clock }: Services): Promise<void> {
  await database
    .deleteFrom('inboundMessages')
    .where('receivedAt', '<=', addMilliseconds(clock.getNow(), -RETENTION_MS))
    .where('status', '=', 'done')
    .execute();
}
