import { connectDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { features } from './features/index.ts';
import { buildApp } from './http/app.ts';
import { exhaustedJobsSchedule } from './jobs/exhaustedJobs.ts';
import { runSchedules } from './jobs/schedules.ts';
import { runWorkers } from './jobs/workers.ts';
import type { Services } from './services.ts';

interface ServerOptions {
  role: 'all' | 'api' | 'worker';
  host: string;
  port: number;
}

interface Stoppable {
  /** Resolves once the requests and jobs in progress have finished. */
  stop(): Promise<void>;
}

const IDLE_CHECK_INTERVAL_MS = 100;
/** Each further connection lengthens a busy turn of the event loop, and Node accepts one HTTP connection a turn. */
const WORKER_POOL_SIZE = 6;

export async function startApi(
  services: Services,
  address: Pick<ServerOptions, 'host' | 'port'>,
): Promise<Stoppable & { url: string }> {
  const app = await buildApp(services);
  const url = await app.listen({ host: address.host, port: address.port });
  return {
    url,
    async stop() {
      // `close` ends only the connections that are idle now. A busy one would stay open for the keep-alive timeout.
      const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await app.close().finally(() => clearInterval(timer));
    },
  };
}

/** The workers have their own database connections, so a request never waits for one behind a backlog of jobs. */
export function startWorkers(sharedServices: Services): Stoppable {
  const database = connectDatabase(sharedServices.settings.databaseUrl, sharedServices.logger, WORKER_POOL_SIZE);
  const services = { ...sharedServices, database };
  const controller = new AbortController();
  const completion = Promise.all([
    runWorkers(
      services,
      features.flatMap((feature) => feature.jobHandlers ?? []),
      controller.signal,
    ),
    runSchedules(
      services,
      [exhaustedJobsSchedule, ...features.flatMap((feature) => feature.schedules ?? [])],
      controller.signal,
    ),
  ]);
  return {
    async stop() {
      controller.abort();
      await completion;
      await database.destroy();
    },
  };
}

export async function closeServices(services: Services): Promise<void> {
  await Promise.all([services.ai.close(), services.extractor.close(), services.database.destroy()]);
}

export async function startServer(services: Services, options: ServerOptions): Promise<Stoppable> {
  await migrateDatabase(services);
  const api = options.role === 'worker' ? undefined : await startApi(services, options);
  const workers = options.role === 'api' ? undefined : startWorkers(services);
  return {
    async stop() {
      await Promise.all([api?.stop(), workers?.stop()]);
      await closeServices(services);
    },
  };
}
