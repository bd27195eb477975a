import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createLocalAiService } from '../src/adapters/ai/localAiService.ts';
import { createWhisperTranscriber } from '../src/adapters/ai/whisperTranscriber.ts';
import { createSmtpEmailSender } from '../src/adapters/email/smtpEmailSender.ts';
import { createLocalContentExtractor } from '../src/adapters/extraction/localContentExtractor.ts';
import { createDiskMediaStore } from '../src/adapters/storage/diskMediaStore.ts';
import { createHttpPageFetcher } from '../src/adapters/web/httpPageFetcher.ts';
import { systemClock } from '../src/clock.ts';
import { connectDatabase } from '../src/database/database.ts';
import { createLogger } from '../src/logger.ts';
import type { Services } from '../src/services.ts';
import { createDemoPageFetcher } from './demo/demoPageFetcher.tsx';
import { transcribeDemoAudio } from './demo/demoTranscriber.ts';
import type { DevConfig } from './devConfig.ts';
import { createFakeMessengerGateway, type FakeMessengerGateway } from './fakes/fakeMessengerGateway.ts';
import { createFakePushSender, type FakePushSender } from './fakes/fakePushSender.ts';
import { startFakePaymentGateway, type FakePaymentGateway } from './fakes/payments/fakePaymentGateway.ts';
import { startSmtpSink, type SmtpSink } from './smtpSink.ts';

/** The production services, with the fakes that the console reads and drives. */
export interface DevServices extends Services {
  messenger: FakeMessengerGateway;
  payments: FakePaymentGateway;
  push: FakePushSender;
  smtpSink: SmtpSink;
}

/** The secret is stored so that sessions survive a restart. */
async function loadSessionSecret(dataDirectory: string): Promise<string> {
  const secretPath = join(dataDirectory, 'session-secret');
  if (!existsSync(secretPath)) {
    await mkdir(dataDirectory, { recursive: true });
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}

export async function createDevServices(config: DevConfig): Promise<DevServices> {
  const logger = createLogger(config.LOG_LEVEL);
  const smtpSink = await startSmtpSink();
  const transcribeAudio = config.TRANSCRIPTION_URL
    ? createWhisperTranscriber(config.TRANSCRIPTION_URL)
    : transcribeDemoAudio;
  return {
    settings: {
      databaseUrl: config.DATABASE_URL,
      publicUrl: `http://${config.LAN_HOST ?? 'localhost'}:${config.PORT}`,
      sessionSecret: await loadSessionSecret(config.DATA_DIRECTORY),
      contactPhone: '15550009000',
    },
    database: connectDatabase(config.DATABASE_URL, logger),
    clock: systemClock,
    logger,
    ai: createLocalAiService(transcribeAudio),
    email: createSmtpEmailSender({ smtpUrl: smtpSink.url, from: 'Save Search <hello@save.example>' }),
    extractor: createLocalContentExtractor(),
    mediaStore: createDiskMediaStore(join(config.DATA_DIRECTORY, 'media')),
    messenger: createFakeMessengerGateway(systemClock),
    payments: await startFakePaymentGateway(systemClock, config.LAN_HOST),
    push: createFakePushSender(),
    pageFetcher: createDemoPageFetcher(createHttpPageFetcher({ allowedAddresses: [] })),
    smtpSink,
  };
}
