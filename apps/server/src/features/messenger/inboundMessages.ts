import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { InboundContent, InboundMessage } from '../../adapters/messenger/messengerGateway.ts';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../clock.ts';
import { toJson, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { InboundMessageRow } from '../../database/tables/messenger.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';

/** WhatsApp repeats a webhook for up to 7 days. */
const RETENTION_MS = 10 * DAY_MS;
/** The messages of one album arrive within this time of each other. */
export const ALBUM_INTERVAL_MS = 3 * SECOND_MS;
const LOWEST_PRIORITY = 20;

const payloadSchema = z.object({ sequenceNumber: z.string() });
export type MessageJobPayload = z.infer<typeof payloadSchema>;
type MessageJobType = JobType<MessageJobPayload>;

export const handleMessageJob: MessageJobType = { name: 'handle_message', queue: 'inbound', payloadSchema };
export const handleMediaMessageJob: MessageJobType = { name: 'handle_media_message', queue: 'download', payloadSchema };

interface InsertedMessage {
  sequenceNumber: string;
  /** The owner's other pending messages, up to `LOWEST_PRIORITY`. */
  backlogCount: number;
}

/** Returns undefined if the message was inserted before. */
export function insertMessage(
  transaction: Transaction,
  { sender, content, ...columns }: InboundMessage,
  owner: User | undefined,
  now: Date,
): Promise<InsertedMessage | undefined> {
  const backlogCount = sql<number>`(
    SELECT count(*)::integer FROM (
      SELECT FROM inbound_messages AS other
      WHERE other.owner_id = inbound_messages.owner_id AND other.status = 'pending' LIMIT ${LOWEST_PRIORITY}
    ) AS backlog
  )`;
  return transaction
    .insertInto('inboundMessages')
    .values({
      ...columns,
      kind: content.kind,
      ownerId: owner?.id,
      status: owner ? 'pending' : 'done',
      content: owner && toJson(content),
      receivedAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(['sequenceNumber', backlogCount.as('backlogCount')])
    .executeTakeFirst();
}

/** The priority is the sender's backlog, so one sender's album runs after another sender's single photo. */
export function enqueueMessage(
  transaction: Transaction,
  { sequenceNumber, backlogCount }: InsertedMessage,
  content: InboundContent,
): Promise<void> {
  const delayMs = content.kind === 'unsupported' && content.mayBelongToAlbum ? ALBUM_INTERVAL_MS : 0;
  return enqueueJobs(transaction, content.kind === 'media' ? handleMediaMessageJob : handleMessageJob, [
    { payload: { sequenceNumber }, priority: backlogCount, delayMs },
  ]);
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
