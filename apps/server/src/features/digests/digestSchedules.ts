import { sql, type Expression, type SqlBool } from 'kysely';
import { addMilliseconds, MINUTE_MS } from '../../clock.ts';
import type { Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { BATCH_SIZE, processBatches } from '../../jobs/processBatches.ts';
import type { Services } from '../../services.ts';
import { getNextDigestTime, type DigestSettings } from './digestTimes.ts';

/** A digest that the user sets to the current minute still goes out today. */
const SETTINGS_CHANGE_TOLERANCE_MS = 2 * MINUTE_MS;

export interface DigestSchedule extends DigestSettings, Pick<User, 'locale'> {
  ownerId: string;
  dueAt: Date | null;
  /** False also for a deleted account. */
  isEnabled: boolean;
}

/** Claims a batch of the schedules that match `condition`. */
export function lockSchedules(transaction: Transaction, condition: Expression<SqlBool>): Promise<DigestSchedule[]> {
  return (
    transaction
      .selectFrom('digestSchedules')
      .innerJoin('users', 'users.id', 'digestSchedules.ownerId')
      .select(['ownerId', 'dueAt', 'lastSentDate', 'digestTime', 'timezone', 'locale'])
      .select(sql<boolean>`digest_enabled AND deletion_requested_at IS NULL`.as('isEnabled'))
      .where(condition)
      .limit(BATCH_SIZE)
      // The lock covers `users` too, so a concurrent change of settings is either read here or applied afterwards.
      .forNoKeyUpdate()
      .skipLocked()
      .execute()
  );
}

export async function saveSchedules(transaction: Transaction, schedules: DigestSchedule[]): Promise<void> {
  if (schedules.length === 0) {
    return;
  }
  await transaction
    .insertInto('digestSchedules')
    .values(schedules.map(({ ownerId, dueAt, lastSentDate }) => ({ ownerId, dueAt, lastSentDate })))
    .onConflict((conflict) =>
      conflict.column('ownerId').doUpdateSet(({ ref }) => ({
        isStale: false,
        dueAt: ref('excluded.dueAt'),
        lastSentDate: ref('excluded.lastSentDate'),
      })),
    )
    .execute();
}

export function advanceSchedule(schedule: DigestSchedule, earliestTime: Date): DigestSchedule {
  return { ...schedule, dueAt: schedule.isEnabled ? getNextDigestTime(schedule, earliestTime) : null };
}

/** Computes `dueAt` for the users whose settings have changed. */
export function refreshStaleSchedules({ database, clock }: Services): Promise<void> {
  return processBatches(database, async (transaction) => {
    const earliestTime = addMilliseconds(clock.getNow(), -SETTINGS_CHANGE_TOLERANCE_MS);
    const staleSchedules = await lockSchedules(transaction, sql`is_stale`);
    const schedules = staleSchedules.map((schedule) => advanceSchedule(schedule, earliestTime));
    await saveSchedules(transaction, schedules);
    return schedules.length;
  });
}
