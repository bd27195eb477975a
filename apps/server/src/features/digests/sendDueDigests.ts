import type { TitledItem } from '@save-search/locales';
import { sql } from 'kysely';
import { addMilliseconds } from '../../clock.ts';
import type { Transaction } from '../../database/database.ts';
import { processBatches } from '../../jobs/processBatches.ts';
import { getLocalDate, getStartOfLocalDay } from '../../localDates.ts';
import type { Services } from '../../services.ts';
import { MAX_DIGEST_ITEMS } from '../notifications/renderNotice.ts';
import { sendNotifications } from '../notifications/sendNotifications.ts';
import {
  advanceSchedule,
  lockSchedules,
  refreshStaleSchedules,
  saveSchedules,
  type DigestSchedule,
} from './digestSchedules.ts';

interface Digest extends Pick<DigestSchedule, 'ownerId' | 'locale'> {
  itemCount: number;
  items: TitledItem[];
}

/** Returns the saves of the 24 hours before each `dueAt`, newest first. A user without any has no digest. */
async function listDigests(transaction: Transaction, schedules: DigestSchedule[]): Promise<Digest[]> {
  const ownerIds = schedules.map((schedule) => schedule.ownerId);
  const dueTimes = schedules.map((schedule) => schedule.dueAt);
  const { rows } = await sql<Digest>`
    SELECT users.id AS owner_id, users.locale, max(recent.item_count)::integer AS item_count,
      json_agg(json_build_object('type', recent.type, 'title', recent.title) ORDER BY recent.created_at DESC) AS items
    FROM unnest(${ownerIds}::uuid[], ${dueTimes}::timestamptz[]) AS due (owner_id, due_at)
    JOIN users ON users.id = due.owner_id
    CROSS JOIN LATERAL (
      SELECT type, title, created_at, count(*) OVER () AS item_count
      FROM items
      WHERE owner_id = due.owner_id AND deleted_at IS NULL AND source <> 'import'
        AND created_at > due.due_at - interval '24 hours' AND created_at <= due.due_at
      ORDER BY created_at DESC
      LIMIT ${MAX_DIGEST_ITEMS}
    ) AS recent
    GROUP BY users.id
  `.execute(transaction);
  return rows;
}

/** Moves each of `schedules` past `now`, and records today's date for the recipients of `sentDigests`. */
function buildNextSchedules(schedules: DigestSchedule[], sentDigests: Digest[], now: Date): DigestSchedule[] {
  const recipientIds = new Set(sentDigests.map((digest) => digest.ownerId));
  return schedules.map((schedule) => {
    const isSent = recipientIds.has(schedule.ownerId);
    const lastSentDate = isSent ? getLocalDate(now, schedule.timezone) : schedule.lastSentDate;
    return advanceSchedule({ ...schedule, lastSentDate }, addMilliseconds(now, 1));
  });
}

async function sendDigestBatch(services: Services, transaction: Transaction): Promise<number> {
  const now = services.clock.getNow();
  const lockedSchedules = await lockSchedules(transaction, sql`due_at <= ${now}`);
  if (lockedSchedules.length === 0) {
    return 0;
  }
  // Downtime past local midnight drops the earlier dates' digests, which would be second digests today.
  const schedules = lockedSchedules.map((schedule) =>
    advanceSchedule(schedule, getStartOfLocalDay(now, schedule.timezone)),
  );
  const dueSchedules = schedules.filter(({ dueAt }) => dueAt !== null && dueAt <= now);

  const digests = await listDigests(transaction, dueSchedules);
  await sendNotifications(
    services,
    transaction,
    digests.map(({ ownerId, locale, itemCount, items }) => ({
      user: { id: ownerId, locale },
      notice: { kind: 'digest', itemCount, items },
    })),
  );

  await saveSchedules(transaction, buildNextSchedules(schedules, digests, now));
  return schedules.length;
}

export async function sendDueDigests(services: Services): Promise<void> {
  await refreshStaleSchedules(services);
  await processBatches(services.database, (transaction) => sendDigestBatch(services, transaction));
}
