import { sql, type Expression, type SqlBool } from 'kysely';
import { SECOND_MS } from '../../clock.ts';
import type { InboundMessageRow } from '../../database/tables/messenger.ts';
import { enqueueJobs } from '../../jobs/jobs.ts';
import { handleMessageJob } from './messageJobs.ts';
import type { PlanContext } from './messagePlan.ts';

/** Webhooks arrive in any order, so a message waits this long for that of an earlier one. */
const EARLIER_WEBHOOK_TIMEOUT_MS = 3 * SECOND_MS;

/** Holds for the messages that the same user sent before `message`. */
export function isSentBefore({ ownerId, sentAt, sequenceNumber }: InboundMessageRow): Expression<SqlBool> {
  return sql<SqlBool>`owner_id = ${ownerId} AND (sent_at, sequence_number) < (${sentAt}, ${sequenceNumber})`;
}

/** Returns true if the quoted message has arrived, or is about an item or a reminder. */
async function quotesKnownMessage({ transaction, message }: PlanContext): Promise<boolean> {
  const { rows } = await sql`
    SELECT FROM inbound_messages WHERE id = ${message.quotedMessageId}
    UNION ALL SELECT FROM message_items WHERE message_id = ${message.quotedMessageId}
    UNION ALL SELECT FROM message_reminders WHERE message_id = ${message.quotedMessageId}
  `.execute(transaction);
  return rows.length > 0;
}

async function hasUnfinishedEarlierMessage({ transaction, message }: PlanContext): Promise<boolean> {
  const earlierMessage = await transaction
    .selectFrom('inboundMessages')
    .select('id')
    .where(isSentBefore(message))
    .where('status', '<>', 'done')
    .limit(1)
    .executeTakeFirst();
  return earlierMessage !== undefined;
}

/** Returns true if the message will be handled later, because an earlier one can still arrive or is not done. */
export async function deferIfOutOfOrder(context: PlanContext): Promise<boolean> {
  const { transaction, message, now } = context;
  const { id, sequenceNumber, receivedAt } = message;

  const delayMs = receivedAt.getTime() + EARLIER_WEBHOOK_TIMEOUT_MS - now.getTime();
  if (delayMs > 0 && !(await quotesKnownMessage(context))) {
    await enqueueJobs(transaction, handleMessageJob, [{ payload: { sequenceNumber }, delayMs }]);
    return true;
  }
  if (await hasUnfinishedEarlierMessage(context)) {
    // `completeMessage` queues it again.
    await transaction.updateTable('inboundMessages').set({ status: 'blocked' }).where('id', '=', id).execute();
    return true;
  }
  return false;
}
