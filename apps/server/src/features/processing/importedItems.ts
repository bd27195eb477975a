import { idSchema } from '@save-search/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { addMilliseconds } from '../../clock.ts';
import type { Database } from '../../database/database.ts';
import { consumeRateLimit, type RateLimit } from '../../database/rateLimits.ts';
import { hashText } from '../../hashText.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { DEFERRED_ITEM_PRIORITY } from '../items/itemJobs.ts';
import { processItem } from './processItem.ts';

const HOST_RATE_LIMIT: RateLimit = { name: 'imported_link_host', maxCount: 2, windowMs: 1000 };
/** Slightly slower than the rate limit, so a deferred fetch is rarely deferred again. */
const DEFERRED_FETCH_INTERVAL_MS = 600;

const payloadSchema = z.object({ ownerId: idSchema, itemId: idSchema, previousAttemptCount: z.int().optional() });
type Payload = z.infer<typeof payloadSchema>;

export const processDeferredJob: JobType<Payload> = { name: 'process_deferred', queue: 'background', payloadSchema };

async function findUnfetchedHost(database: Database, itemId: string): Promise<string | undefined> {
  const link = await database
    .selectFrom('items')
    .select('url')
    .where('id', '=', itemId)
    .where('type', '=', 'link')
    .where('status', 'in', ['received', 'processing'])
    .executeTakeFirst();
  return link?.url ? new URL(link.url).hostname : undefined;
}

/** Reserves the time after the host's last deferred fetch, and returns the delay until then in milliseconds. */
async function reserveFetchTime(database: Database, host: string, now: Date): Promise<number> {
  const nextTime = sql`host_schedules.reserved_until + ${DEFERRED_FETCH_INTERVAL_MS} * interval '1 millisecond'`;
  const { reservedUntil } = await database
    .insertInto('hostSchedules')
    .values({
      hostHash: hashText(host),
      reservedUntil: addMilliseconds(now, HOST_RATE_LIMIT.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('hostHash').doUpdateSet({ reservedUntil: sql`greatest(excluded.reserved_until, ${nextTime})` }),
    )
    .returning('reservedUntil')
    .executeTakeFirstOrThrow();
  return reservedUntil.getTime() - now.getTime();
}

/** A link over its host's rate limit is queued for later, so that the worker is free for other hosts. */
export async function processImportedItem(services: Services, payload: Payload, attempt: number): Promise<void> {
  const { database, clock } = services;
  const totalAttemptCount = (payload.previousAttemptCount ?? 0) + attempt;
  const host = await findUnfetchedHost(database, payload.itemId);
  if (!host || (await consumeRateLimit(database, HOST_RATE_LIMIT, host, clock.getNow()))) {
    await processItem(services, payload, totalAttemptCount);
    return;
  }
  await enqueueJobs(database, processDeferredJob, [
    {
      payload: { ...payload, previousAttemptCount: totalAttemptCount - 1 },
      priority: DEFERRED_ITEM_PRIORITY,
      delayMs: await reserveFetchTime(database, host, clock.getNow()),
    },
  ]);
}

export async function deleteExpiredHostSchedules({ database, clock }: Services): Promise<void> {
  await database.deleteFrom('hostSchedules').where('reservedUntil', '<', clock.getNow()).execute();
}
