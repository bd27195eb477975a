import { readConfig } from './config.ts';
import { connectDatabase } from './database/database.ts';
import { runFeatureJobs } from './jobs/runFeatureJobs.ts';
import { createLogger } from './logger.ts';
import { logThreadErrors } from './processLifecycle.ts';
import { createProductionServices } from './productionServices.ts';
import { closeServices } from './services.ts';

/** PostgreSQL's processes do not share this thread's low priority, so more of them would delay requests. */
const CONNECTION_COUNT = 6;

const config = readConfig(process.env);
const logger = createLogger('info');
logThreadErrors(logger);
const database = connectDatabase(config.DATABASE_URL, logger, CONNECTION_COUNT);
const services = await createProductionServices(config, { database, logger });
const shutdown = new AbortController();

/** Resolves after `stopJobs`, once the jobs in progress have finished. */
export async function runJobs(): Promise<void> {
  await runFeatureJobs(services, shutdown.signal);
  await closeServices(services);
}

export function stopJobs(): void {
  shutdown.abort();
}

export const { embedText } = services.ai;
