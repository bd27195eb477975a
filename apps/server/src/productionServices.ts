import { createLocalAiService } from './adapters/ai/localAiService.ts';
import { createWhisperTranscriber } from './adapters/ai/whisperTranscriber.ts';
import { createSmtpEmailSender } from './adapters/email/smtpEmailSender.ts';
import { createLocalContentExtractor } from './adapters/extraction/localContentExtractor.ts';
import { createCloudApiGateway } from './adapters/messenger/cloudApiGateway.ts';
import { loadPaymentGateway } from './adapters/payments/loadPaymentGateway.ts';
import { createPlatformPushSender } from './adapters/push/platformPushSender.ts';
import { createDiskMediaStore } from './adapters/storage/diskMediaStore.ts';
import { createHttpPageFetcher } from './adapters/web/httpPageFetcher.ts';
import { systemClock } from './clock.ts';
import type { Config } from './config.ts';
import type { Services } from './services.ts';

/** Constructs the adapters for one thread. Models and parsers are loaded by their first use. */
export async function createProductionServices(
  config: Config,
  { database, logger }: Pick<Services, 'database' | 'logger'>,
): Promise<Services> {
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
    database,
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
