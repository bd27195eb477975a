import { sql } from 'kysely';
import type { z } from 'zod';
import { toJson, type Database } from '../database/database.ts';
import type { Services } from '../services.ts';

/** Each queue has its own workers in every worker process, so a backlog in one never delays another. */
export const QUEUE_CONCURRENCY = {
  inbound: 6,
  download: 4,
  outbound: 24,
  processing: 8,
  media: 3,
  imports: 2,
  background: 3,
};
type QueueName = keyof typeof QUEUE_CONCURRENCY;

/** Declared apart from its handler, so that a feature can enqueue a job that another feature handles. */
export interface JobType<Payload> {
  name: string;
  queue: QueueName;
  /** Payloads hold internal IDs and no user content. */
  payloadSchema: z.ZodType<Payload>;
}

export interface JobRequest<Payload> {
  payload: Payload;
  /** A lower number runs first. The default is 0. */
  priority?: number;
  delayMs?: number;
}

export interface JobHandler {
  name: string;
  queue: QueueName;
  runJob(services: Services, payload: unknown, attempt: number): Promise<void>;
}

/**
 * `handleJob` must be idempotent: it runs again after a crash, and e^attempt seconds after it throws, up to 25
 * times. `attempt` starts at 1.
 */
export function createJobHandler<Payload>(
  { name, queue, payloadSchema }: JobType<Payload>,
  handleJob: (services: Services, payload: Payload, attempt: number) => Promise<void>,
): JobHandler {
  return {
    name,
    queue,
    runJob: (services, payload, attempt) => handleJob(services, payloadSchema.parse(payload), attempt),
  };
}

/** Pass the transaction that causes the jobs, so that they commit or roll back with it. */
export async function enqueueJobs<Payload>(
  database: Database,
  jobType: JobType<Payload>,
  requests: JobRequest<Payload>[],
): Promise<void> {
  if (requests.length === 0) {
    return;
  }
  const specs = requests.map(({ payload, priority, delayMs }) => ({
    identifier: jobType.name,
    payload,
    priority,
    // The queue compares `run_at` with PostgreSQL's time, so the injected clock does not apply.
    run_at: delayMs ? new Date(Date.now() + delayMs) : undefined,
  }));
  await sql`SELECT enqueue_jobs(${toJson(specs)})`.execute(database);
}
