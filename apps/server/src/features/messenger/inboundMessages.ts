import { sql } from 'kysely';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.ts';
import { toJson, type Transaction } from '../../database/database.ts';
import type { InboundMessageRow } from '../../database/tables/messenger.ts';
import { enqueueJobs } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import type { ResolvedMessage } from './identities.ts';
import { handleMessageJob, LOWEST_PRIORITY, type PendingMessage } from './messageJobs.ts';

/** WhatsApp repeats a webhook for up to 7 days. */
const RETENTION_MS = 10 * DAY_MS;

export type InsertedMessage = ResolvedMessage & PendingMessage;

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

/** `receivedAt` orders the messages of one second, and `sentAt` dates a message whose webhook was delayed. */
export function getMessageTime({ sentAt, receivedAt }: InboundMessageRow): Date {
  return receivedAt.getTime() - sentAt.getTime() > MINUTE_MS ? sentAt : receivedAt;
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
