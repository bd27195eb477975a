import { once } from 'node:events';
import { isFfmpegInstalled } from '../src/adapters/extraction/ffmpeg.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { startApi } from '../src/http/startApi.ts';
import { runFeatureJobs } from '../src/jobs/runFeatureJobs.ts';
import { closeServices } from '../src/services.ts';
import { startConsole } from './console/startConsole.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { seedDemoUsers } from './demo/seedDemoUsers.ts';
import { readDevConfig, type DevConfig } from './devConfig.ts';
import { createDevServices } from './devServices.ts';
import { assertPortAvailable, LOOPBACK_HOST } from './ports.ts';
import { PrerequisiteError } from './prerequisiteError.ts';

async function runDevServer(config: DevConfig): Promise<void> {
  const apiHost = config.LAN_HOST ? '0.0.0.0' : LOOPBACK_HOST;
  await assertPortAvailable(apiHost, config.PORT, 'PORT');
  await assertPortAvailable(LOOPBACK_HOST, config.CONSOLE_PORT, 'CONSOLE_PORT');
  await createDatabaseIfMissing(config.DATABASE_URL);
  if (!isFfmpegInstalled()) {
    console.warn(
      'ffmpeg and ffprobe are not on PATH, so voice notes and videos will fail. Install the ffmpeg package.',
    );
  }

  const services = await createDevServices(config);
  await migrateDatabase(services);
  await services.payments.restoreSubscriptions(services.database);
  await seedDemoUsers(services);
  const api = await startApi(services, { host: apiHost, port: config.PORT });
  const shutdown = new AbortController();
  const jobsCompletion = runFeatureJobs(services, shutdown.signal);
  const devConsole = await startConsole(services, config);
  console.log(`Save Search is running. Open ${devConsole.url}`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  shutdown.abort();
  await Promise.all([devConsole.stop(), api.stop(), jobsCompletion]);
  await Promise.all([closeServices(services), services.smtpSink.stop(), services.payments.stop()]);
}

try {
  await runDevServer(readDevConfig());
  process.exit(0);
} catch (error) {
  if (!(error instanceof PrerequisiteError)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
}
