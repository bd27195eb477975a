import { createLocalAiService } from './adapters/ai/localAiService.ts';
import { createWhisperTranscriber } from './adapters/ai/whisperTranscriber.ts';
import { createSmtpEmailSender } from './adapters/email/smtpEmailSender.ts';
import { isFfmpegInstalled } from './adapters/extraction/ffmpeg.ts';
import { createLocalContentExtractor } from './adapters/extraction/localContentExtractor.ts';
import { createCloudApiGateway } from './adapters/messenger/cloudApiGateway.ts';
import { loadPaymentGateway } from './adapters/payments/loadPaymentGateway.ts';
import { createPlatformPushSender } from './adapters/push/platformPushSender.ts';
import { createDiskMediaStore } from './adapters/storage/diskMediaStore.ts';
import { createHttpPageFetcher } from './adapters/web/httpPageFetcher.ts';
import { systemClock } from './clock.ts';
import { ConfigError, readConfig, type Config } from './config.ts';
import { connectDatabase } from './database/database.ts';
import { createLogger } from './logger.ts';
import { runProcess } from './processLifecycle.ts';
import { startServer } from './server.ts';
import type { Services } from './services.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = createLogger('info');

async function createServices(config: Config): Promise<Services> {
  return {
    settings: {
      databaseUrl: config.DATABASE_URL,
      publicUrl: config.PUBLIC_URL,
      sessionSecret: config.SESSION_SECRET,
      contactPhone: config.WHATSAPP_PHONE_NUMBER,
      trustedProxies: config.TRUSTED_PROXIES,
      iosAppId: config.IOS_APP_ID,
      androidPackageName: config.ANDROID_PACKAGE_NAME,
      androidCertificateFingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    database: connectDatabase(config.DATABASE_URL, logger),
    clock: systemClock,
    logger,
    ai: createLocalAiService(createWhisperTranscriber(config.TRANSCRIPTION_URL)),
    email: createSmtpEmailSender({ smtpUrl: config.SMTP_URL, from: config.EMAIL_FROM }),
    extractor: createLocalContentExtractor(),
    mediaStore: createDiskMediaStore(config.MEDIA_DIRECTORY),
    messenger: createCloudApiGateway({
      apiUrl: config.WHATSAPP_API_URL,
      phoneNumberId: config.WHATSAPP_PHONE_NUMBER_ID,
      accessToken: config.WHATSAPP_ACCESS_TOKEN,
      appSecret: config.WHATSAPP_APP_SECRET,
      verifyToken: config.WHATSAPP_VERIFY_TOKEN,
    }),
    payments: await loadPaymentGateway(config),
    push: createPlatformPushSender(config),
    pageFetcher: createHttpPageFetcher({ allowedAddresses: config.LINK_FETCH_ALLOWED_ADDRESSES }),
  };
}

/** The problems are written as plain text, because a person reads them while setting the server up. */
function loadConfig(): Config {
  try {
    const config = readConfig(process.env);
    if (!isFfmpegInstalled()) {
      throw new ConfigError('ffmpeg and ffprobe must be on PATH. Install the ffmpeg package.');
    }
    return config;
  } catch (error) {
    if (!(error instanceof ConfigError)) {
      throw error;
    }
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

await runProcess({
  logger,
  shutdownTimeoutMs: SHUTDOWN_TIMEOUT_MS,
  async startServer() {
    const config = loadConfig();
    return startServer(await createServices(config), { role: config.SERVER_ROLE, host: '0.0.0.0', port: config.PORT });
  },
});
