import { sql } from 'kysely';
import { HOUR_MS } from '../clock.ts';
import type { Services } from '../services.ts';
import type { Schedule } from './schedules.ts';

/** The queue keeps a job after its last attempt, and a user's ID in its payload would outlive the account. */
async function deleteExhaustedJobs({ database, logger }: Services): Promise<void> {
  const { rows } = await sql`
    WITH exhausted AS MATERIALIZED (
      SELECT id, task_identifier FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL
    )
    SELECT id, task_identifier AS name, payload
    FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM exhausted)) JOIN exhausted USING (id)
  `.execute(database);
  for (const job of rows) {
    logger.error({ job }, 'Job deleted after its last attempt');
  }
}

export const exhaustedJobsSchedule: Schedule = {
  name: 'delete_exhausted_jobs',
  intervalMs: HOUR_MS,
  runSchedule: deleteExhaustedJobs,
};
