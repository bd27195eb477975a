import { sql } from 'kysely';
import { SECOND_MS } from '../../clock.ts';
import type { Database } from '../../database/database.ts';
import type { OutboundMessageRow } from '../../database/tables/notifications.ts';
import { hashText } from '../../hashText.ts';
import type { Services } from '../../services.ts';

/** A token bucket that holds `capacity` tokens and gains one every `intervalMs`. */
interface SendLimit {
  name: string;
  intervalMs: number;
  capacity: number;
}

const MESSAGES_PER_SECOND = 80;
const THROUGHPUT_LIMIT: SendLimit = { name: 'throughput', intervalMs: SECOND_MS / MESSAGES_PER_SECOND, capacity: 1 };
const RECIPIENT_LIMIT: SendLimit = { name: 'recipient', intervalMs: 6 * SECOND_MS, capacity: 45 };
/** Stricter than `RECIPIENT_LIMIT`, so that the reactions to a large album leave tokens for answers and reminders. */
const REACTION_LIMIT: SendLimit = { name: 'reaction', intervalMs: 8 * SECOND_MS, capacity: 40 };

/** All processes share this time. The limits apply in real time, so the injected clock does not. */
const databaseTime = sql<Date>`statement_timestamp()`;

/** Takes a token, in advance if the bucket is empty, and returns the milliseconds until that token is usable. */
async function reserveToken(database: Database, limit: SendLimit, subject: string): Promise<number> {
  const subjectHash = hashText(subject);
  const interval = sql`make_interval(secs => ${limit.intervalMs / SECOND_MS})`;
  const { refillSeconds } = await database
    .insertInto('sendBuckets')
    .values({ name: limit.name, subjectHash, refilledAt: sql`${databaseTime} + ${interval}` })
    .onConflict((conflict) =>
      conflict
        .columns(['name', 'subjectHash'])
        .doUpdateSet({ refilledAt: sql`greatest(send_buckets.refilled_at, ${databaseTime}) + ${interval}` }),
    )
    .returning(sql<number>`date_part('epoch', refilled_at - ${databaseTime})`.as('refillSeconds'))
    .executeTakeFirstOrThrow();
  return Math.max(0, Math.round(refillSeconds * SECOND_MS - limit.capacity * limit.intervalMs));
}

/** Reserves tokens from index `passedLimitCount` on. Returns null if `message` can go to its recipient now. */
export async function reserveRecipientTokens(
  database: Database,
  message: OutboundMessageRow,
  passedLimitCount: number,
): Promise<{ delayMs: number; passedLimitCount: number } | null> {
  const limits = message.content.kind === 'reaction' ? [REACTION_LIMIT, RECIPIENT_LIMIT] : [RECIPIENT_LIMIT];
  const subject = message.ownerId ?? JSON.stringify(message.unlinkedRecipient);
  for (const limit of limits.slice(passedLimitCount)) {
    const delayMs = await reserveToken(database, limit, subject);
    if (delayMs > 0) {
      return { delayMs, passedLimitCount: limits.indexOf(limit) + 1 };
    }
  }
  return null;
}

/** Returns the milliseconds until the next message can be sent. Each worker holds at most one token, which bounds it. */
export function reserveThroughputToken(database: Database): Promise<number> {
  return reserveToken(database, THROUGHPUT_LIMIT, '');
}

export async function deleteFullBuckets({ database }: Services): Promise<void> {
  await database.deleteFrom('sendBuckets').where('refilledAt', '<=', databaseTime).execute();
}
