import { runTaskListOnce } from 'graphile-worker';
import pg from 'pg';
import { pino } from 'pino';
import { disableSynchronousCommit } from '../dev/databases.ts';
import { createFakeMessengerGateway } from '../dev/fakes/fakeMessengerGateway.ts';
import { createFakePushSender } from '../dev/fakes/fakePushSender.ts';
import { startFakePaymentGateway } from '../dev/fakes/payments/fakePaymentGateway.ts';
import { startSmtpSink } from '../dev/smtpSink.ts';
import { createSmtpEmailSender } from '../src/adapters/email/smtpEmailSender.ts';
import { createLocalContentExtractor } from '../src/adapters/extraction/localContentExtractor.ts';
import { createDiskMediaStore } from '../src/adapters/storage/diskMediaStore.ts';
import { connectDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { features } from '../src/features/index.ts';
import { startApi } from '../src/http/startApi.ts';
import { createQueueLogger } from '../src/jobs/queueLogger.ts';
import { createTaskList } from '../src/jobs/workers.ts';
import { closeServices, type Services } from '../src/services.ts';
import { createFakeAiService } from './fakeAiService.ts';
import { createFakePageFetcher } from './fakePageFetcher.ts';
import { createSharingClient } from './sharingClient.ts';
import { createTemporaryStorage } from './temporaryStorage.ts';
import { createTestChat } from './testChat.ts';
import { createTestClient } from './testClient.ts';
import { createTestClock } from './testClock.ts';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Nothing runs in the background: a test runs the jobs and schedules itself. */
async function connectJobRunner(services: Services) {
  const connection = new pg.Client(services.settings.databaseUrl);
  await connection.connect();
  const taskList = createTaskList(
    services,
    features.flatMap((feature) => feature.jobHandlers ?? []),
  );
  const options = { logger: createQueueLogger(services.logger), noHandleSignals: true };

  /** Runs the jobs that are due, and the jobs that they enqueue. */
  async function runJobs() {
    await runTaskListOnce(options, taskList, connection as pg.Client & pg.PoolClient).promise;
  }

  /** Skips the backoff or delay of every queued job, and so makes up to `attemptCount` more attempts at each. */
  async function runDelayedJobs(attemptCount = 1) {
    for (let attempt = 1; attempt <= attemptCount; attempt += 1) {
      await connection.query(
        'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs',
      );
      await runJobs();
    }
  }

  /** Runs every schedule once, and then the jobs that are due. */
  async function runSchedules() {
    for (const schedule of features.flatMap((feature) => feature.schedules ?? [])) {
      await schedule.runSchedule(services);
    }
    await runJobs();
  }

  return { runJobs, runDelayedJobs, runSchedules, disconnect: () => connection.end() };
}

async function startServerOnStorage(databaseUrl: string, mediaDirectory: string, overrides: Partial<Services>) {
  const smtpSink = await startSmtpSink();
  const clock = createTestClock();
  const messenger = createFakeMessengerGateway(clock);
  const payments = await startFakePaymentGateway(clock);
  const push = createFakePushSender();
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent', serializers: { error: pino.stdSerializers.err } });
  const services: Services = {
    settings: { databaseUrl, publicUrl: '', sessionSecret: 'test-secret', contactPhone: '15550009000' },
    database: connectDatabase(databaseUrl, logger),
    clock,
    logger,
    ai: createFakeAiService(),
    email: createSmtpEmailSender({ smtpUrl: smtpSink.url, from: 'Save Search <hello@save.example>' }),
    extractor: createLocalContentExtractor(),
    mediaStore: createDiskMediaStore(mediaDirectory),
    pageFetcher: createFakePageFetcher(),
    messenger,
    payments,
    push,
    ...overrides,
  };
  await migrateDatabase(services);
  const api = await startApi(services, { host: '127.0.0.1', port: 0 });
  services.settings.publicUrl = api.url;
  const { disconnect, ...jobRunner } = await connectJobRunner(services);

  return {
    url: api.url,
    services,
    clock,
    emails: smtpSink.emails,
    messenger,
    push,
    ...createTestClient(services),
    ...createSharingClient(services),
    ...createTestChat(messenger, api.url, jobRunner.runJobs),
    ...jobRunner,
    /** Sets the clock to `time`, then runs every schedule and the jobs that are due. */
    async runSchedulesAt(time: string) {
      clock.setTime(time);
      await jobRunner.runSchedules();
    },
    async stop() {
      await Promise.all([api.stop(), smtpSink.stop(), payments.stop(), disconnect()]);
      await closeServices(services);
    },
  };
}

/** Starts the API on loopback with its own database. `LOG_LEVEL=warn` shows why a job failed. */
export async function startTestServer(overrides: Partial<Services> = {}) {
  const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage(
    process.env.TEMPLATE_DATABASE_URL,
  );
  try {
    await disableSynchronousCommit(databaseUrl);
    const server = await startServerOnStorage(databaseUrl, mediaDirectory, overrides);
    return { ...server, stop: () => server.stop().finally(deleteStorage) };
  } catch (error) {
    await deleteStorage();
    throw error;
  }
}
