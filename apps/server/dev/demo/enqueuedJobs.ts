import { sql } from 'kysely';
import type { Transaction } from '../../src/database/database.ts';

/** More than the backlog of a demo user, which is the priority of that user's next save. */
const PRIORITY_OFFSET = 100;

/** `now()` is the start time of the transaction, so this selects the jobs that the transaction enqueued. */
const FROM_ENQUEUED_JOBS = sql`FROM graphile_worker.jobs WHERE created_at = now()`;

export async function removeEnqueuedJobs(transaction: Transaction): Promise<void> {
  await sql`SELECT graphile_worker.complete_jobs(array_agg(id)) ${FROM_ENQUEUED_JOBS}`.execute(transaction);
}

/** Lets a message from the console's chat run before the seed's jobs, and runs those in the order of their items. */
export async function deprioritizeEnqueuedJobs(transaction: Transaction): Promise<void> {
  await sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY[id], priority => (job_index + ${PRIORITY_OFFSET})::int)
    FROM (SELECT id, row_number() OVER (ORDER BY id) AS job_index ${FROM_ENQUEUED_JOBS}) AS enqueued_jobs
  `.execute(transaction);
}
