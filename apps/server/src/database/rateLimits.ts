import { sql } from 'kysely';
import { addMilliseconds } from '../clock.ts';
import { hashText } from '../hashText.ts';
import type { Database } from './database.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one use by `subject` in a fixed window that all processes share. Returns whether it is within the limit. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<boolean> {
  const subjectHash = hashText(subject);
  const isExpired = sql`rate_limits.expires_at <= ${now}`;
  const { useCount } = await database
    .insertInto('rateLimits')
    .values({ name: limit.name, subjectHash, useCount: 1, expiresAt: addMilliseconds(now, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.columns(['name', 'subjectHash']).doUpdateSet({
        useCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.use_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
      }),
    )
    .returning('useCount')
    .executeTakeFirstOrThrow();
  return useCount <= limit.maxCount;
}

/** Returns the time at which the window of `subject` ends. */
export async function findRateLimitExpiry(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<Date | undefined> {
  const row = await database
    .selectFrom('rateLimits')
    .select('expiresAt')
    .where('name', '=', limit.name)
    .where('subjectHash', '=', hashText(subject))
    .executeTakeFirst();
  return row?.expiresAt;
}

/** Reverts one call of `consumeRateLimit`, for a use whose outcome does not count. */
export async function refundRateLimit(database: Database, limit: RateLimit, subject: string): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({ useCount: sql`use_count - 1` })
    .where('name', '=', limit.name)
    .where('subjectHash', '=', hashText(subject))
    .execute();
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute();
}
