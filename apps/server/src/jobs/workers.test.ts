import { EventEmitter, once } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import { pino } from 'pino';
import { z } from 'zod';
import { createTemporaryStorage } from '../../test/temporaryStorage.ts';
import { connectDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrateDatabase.ts';
import { exhaustedJobsSchedule } from './exhaustedJobs.ts';
import { createJobHandler, enqueueJobs } from './jobs.ts';
import { runWorkers } from './workers.ts';

const { databaseUrl, deleteStorage } = await createTemporaryStorage();
const logger = pino({ level: 'silent' });
const database = connectDatabase(databaseUrl, logger);
const services = { settings: { databaseUrl }, database, logger };
await migrateDatabase(services);
afterAll(async () => {
  await database.destroy();
  await deleteStorage();
});

const jobEvents = new EventEmitter();
// A blocking job's second attempt can start after the event.
let unblockEvent;
beforeEach(() => {
  unblockEvent = once(jobEvents, 'unblock');
});

const testJob = {
  name: 'test_job',
  queue: 'processing',
  payloadSchema: z.object({ name: z.string(), isBlocking: z.boolean().optional() }),
};
const handler = createJobHandler(testJob, async (_services, { name, isBlocking }, attempt) => {
  jobEvents.emit(name, attempt);
  if (isBlocking) {
    await unblockEvent;
  }
});

const stopFunctions = [];
afterEach(() => {
  jobEvents.emit('unblock');
  return Promise.all(stopFunctions.splice(0).map((stopWorkers) => stopWorkers()));
});

function startWorkers() {
  const controller = new AbortController();
  const completion = runWorkers(services, [handler], controller.signal);
  stopFunctions.push(() => {
    controller.abort();
    return completion;
  });
}

/** Resolves with the attempt number once a worker has started the job. */
async function startJob(payload) {
  const start = once(jobEvents, payload.name);
  await enqueueJobs(database, testJob, [{ payload }]);
  return (await start)[0];
}

/** Leaves a job as a process does that is killed during the first attempt. */
async function insertAbandonedJob(name) {
  await database.transaction().execute(async (transaction) => {
    await enqueueJobs(transaction, testJob, [{ payload: { name } }]);
    await sql`UPDATE graphile_worker._private_jobs SET attempts = 1, locked_at = now(), locked_by = 'pool-dead'
              WHERE payload ->> 'name' = ${name}`.execute(transaction);
  });
}

async function terminateConnections() {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
  await client.end();
}

it.each([
  [24, 1],
  [25, 0],
])('purges exhausted jobs: a job with %i failed attempts leaves %i rows', async (attemptCount, expectedRowCount) => {
  const name = `failed_${attemptCount}_times`;
  const fromJobs = sql`FROM graphile_worker.jobs WHERE task_identifier = ${name}`;
  await enqueueJobs(database, { ...testJob, name }, [{ payload: { name } }]);
  await sql`SELECT graphile_worker.reschedule_jobs(array_agg(id), attempts => ${attemptCount}) ${fromJobs}`.execute(
    database,
  );

  await exhaustedJobsSchedule.runSchedule(services);

  expect((await sql`SELECT id ${fromJobs}`.execute(database)).rows).toHaveLength(expectedRowCount);
});

it('runs a job that a dead worker pool had locked, as its second attempt', async () => {
  await insertAbandonedJob('abandoned');

  startWorkers();

  expect(await once(jobEvents, 'abandoned')).toEqual([2]);
});

it('skips the backoff of a failed job when the workers start', async () => {
  await enqueueJobs(database, testJob, [{ payload: { name: 'failed' }, delayMs: 3_600_000 }]);
  await sql`UPDATE graphile_worker._private_jobs SET attempts = 8 WHERE payload ->> 'name' = 'failed'`.execute(
    database,
  );

  startWorkers();

  expect(await once(jobEvents, 'failed')).toEqual([9]);
});

it('leaves the job of a live worker pool locked', async () => {
  startWorkers();
  await startJob({ name: 'running', isBlocking: true });
  await insertAbandonedJob('abandoned');

  startWorkers();
  await once(jobEvents, 'abandoned');

  const { rows } = await sql`SELECT attempts, locked_by IS NOT NULL AS is_locked FROM graphile_worker._private_jobs
                             WHERE payload ->> 'name' = 'running'`.execute(database);
  expect(rows).toEqual([{ attempts: 1, isLocked: true }]);
});

it('runs new jobs after every connection was terminated', async () => {
  startWorkers();
  await startJob({ name: 'before' });

  await terminateConnections();

  expect(await startJob({ name: 'after' })).toBe(1);
});

it('resumes after a termination although a long job is still in progress', async () => {
  startWorkers();
  await startJob({ name: 'long', isBlocking: true });

  await terminateConnections();
  await insertAbandonedJob('abandoned');

  expect(await once(jobEvents, 'abandoned')).toEqual([2]);
});

it('runs a job again if the connection closes while its completion is recorded', async () => {
  // A sequence is not rolled back, so only the first deletion closes its connection.
  await sql`
    CREATE SEQUENCE deletion_count;
    CREATE FUNCTION close_first_connection() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      IF nextval('deletion_count') = 1 THEN PERFORM pg_terminate_backend(pg_backend_pid()); END IF;
      RETURN OLD;
    END $$;
    CREATE TRIGGER close_connection BEFORE DELETE ON graphile_worker._private_jobs
    FOR EACH ROW WHEN (OLD.payload ->> 'name' = 'unrecorded') EXECUTE FUNCTION close_first_connection();
  `.execute(database);
  startWorkers();

  await startJob({ name: 'unrecorded' });

  expect(await once(jobEvents, 'unrecorded')).toEqual([2]);
});
