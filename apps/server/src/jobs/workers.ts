import { runTaskList, type Task, type TaskList, type WorkerPool } from 'graphile-worker';
import type pg from 'pg';
import { createPool } from '../database/database.ts';
import type { Services } from '../services.ts';
import { waitUnlessAborted } from './delay.ts';
import { QUEUE_CONCURRENCY, type JobHandler } from './jobs.ts';
import { createQueueLogger } from './queueLogger.ts';

const RECOVERY_INTERVAL_MS = 5000;
const RESTART_DELAY_MS = 1000;
/** One connection listens for each queue and one holds the liveness locks. The others fetch and complete jobs. */
const CONNECTION_COUNT = Object.keys(QUEUE_CONCURRENCY).length + 1 + 4;
/**
 * With batching, a failure to record a job's outcome stops the pool, and `runWorkers` restarts it. Without batching,
 * that failure is an unhandled rejection, which ends the process.
 */
const OUTCOME_BATCHING = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

export function createTaskList(services: Services, handlers: JobHandler[]): TaskList {
  function createTask(handler: JobHandler): Task {
    return async (payload, { job }) => {
      try {
        await handler.runJob(services, payload, job.attempts);
      } catch (error) {
        services.logger.warn({ error, job: { id: job.id, name: handler.name, attempt: job.attempts } }, 'Job failed');
        // The queue stores the thrown message, and the original one can quote user content.
        throw new Error(`Job ${job.id} failed on attempt ${job.attempts}`, { cause: error });
      }
    };
  }
  return Object.fromEntries(handlers.map((handler) => [handler.name, createTask(handler)]));
}

function startWorkerPools(services: Services, handlers: JobHandler[], connections: pg.Pool): WorkerPool[] {
  const logger = createQueueLogger(services.logger);
  return Object.entries(QUEUE_CONCURRENCY).map(([queue, concurrency]) => {
    const taskList = createTaskList(
      services,
      handlers.filter((handler) => handler.queue === queue),
    );
    // A local queue fetches jobs in advance. Media jobs take seconds each, so they would delay a more urgent one.
    // It has no `refetchDelay`, during which a new job's notification is dropped and the job waits for the next poll.
    const localQueue = queue === 'media' ? undefined : { size: concurrency };
    const preset = { worker: { ...OUTCOME_BATCHING, localQueue } };
    return runTaskList({ concurrency, logger, noHandleSignals: true, preset }, taskList, connections);
  });
}

/** A worker pool whose liveness lock is free belongs to a process that has died. */
async function unlockAbandonedJobs(connection: pg.PoolClient, livePoolIds: string[]): Promise<void> {
  await connection.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
     FROM (SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by <> ALL($1)) AS pools
     WHERE pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
     HAVING count(*) > 0`,
    [livePoolIds],
  );
}

/** The outage that stopped the workers also failed their jobs, whose backoff can outlast it by minutes. */
async function skipJobBackoffs(connection: pg.PoolClient): Promise<void> {
  await connection.query(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     FROM graphile_worker.jobs WHERE attempts > 0 AND run_at > now()`,
  );
}

/** Holds the pools' liveness locks until `signal` aborts or a pool exits. Throws if `lockConnection` closes. */
async function superviseWorkerPools(
  pools: WorkerPool[],
  lockConnection: pg.PoolClient,
  signal: AbortSignal,
): Promise<void> {
  const poolIds = pools.map((pool) => pool.id);
  let hasPoolExited = false;
  const recordExit = (): void => {
    hasPoolExited = true;
  };
  Promise.race(pools.map((pool) => pool.promise)).then(recordExit, recordExit);

  await lockConnection.query('SELECT pg_advisory_lock(hashtextextended(id, 0)) FROM unnest($1::text[]) AS id', [
    poolIds,
  ]);
  await skipJobBackoffs(lockConnection);
  while (!signal.aborted && !hasPoolExited) {
    await unlockAbandonedJobs(lockConnection, poolIds);
    await waitUnlessAborted(RECOVERY_INTERVAL_MS, signal);
  }
}

/** Resolves once the jobs in progress have finished. */
async function stopWorkerPools(pools: WorkerPool[], lockConnection: pg.PoolClient): Promise<void> {
  await Promise.allSettled(pools.map((pool) => pool.gracefulShutdown()));
  // Closing the connection releases its locks.
  lockConnection.release(true);
}

/** Runs jobs until `signal` aborts, and restarts the workers after a database failure. */
export async function runWorkers(services: Services, handlers: JobHandler[], signal: AbortSignal): Promise<void> {
  const connections = createPool(services.settings.databaseUrl, CONNECTION_COUNT, services.logger);
  const shutdowns: Promise<void>[] = [];
  while (!signal.aborted) {
    try {
      const lockConnection = await connections.connect();
      const pools = startWorkerPools(services, handlers, connections);
      // The restart does not await the shutdown, because one long job would stop every queue.
      await superviseWorkerPools(pools, lockConnection, signal).finally(() =>
        shutdowns.push(stopWorkerPools(pools, lockConnection)),
      );
    } catch (error) {
      services.logger.error({ error }, 'Workers stopped and will restart');
    }
    await waitUnlessAborted(RESTART_DELAY_MS, signal);
  }
  await Promise.all(shutdowns);
  await connections.end();
}
