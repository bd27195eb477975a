import type { Logger } from 'pino';
import type { AiService } from './adapters/ai/aiService.ts';
import type { EmailSender } from './adapters/email/emailSender.ts';
import type { ContentExtractor } from './adapters/extraction/contentExtractor.ts';
import type { MessengerGateway } from './adapters/messenger/messengerGateway.ts';
import type { PaymentGateway } from './adapters/payments/paymentGateway.ts';
import type { PushSender } from './adapters/push/pushSender.ts';
import type { MediaStore } from './adapters/storage/mediaStore.ts';
import type { PageFetcher } from './adapters/web/pageFetcher.ts';
import type { Clock } from './clock.ts';
import type { Database } from './database/database.ts';

export interface Settings {
  databaseUrl: string;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  sessionSecret: string;
  /** The capture contact's number, digits only. */
  contactPhone: string;
  trustedProxies?: string[];
  iosAppId?: string;
  androidPackageName?: string;
  androidCertificateFingerprints?: string[];
}

/** Everything that an entry point constructs. */
export interface Services {
  settings: Settings;
  database: Database;
  clock: Clock;
  logger: Logger;
  ai: AiService;
  email: EmailSender;
  extractor: ContentExtractor;
  mediaStore: MediaStore;
  messenger: MessengerGateway;
  /** Null if the server takes no payments. */
  payments: PaymentGateway | null;
  push: PushSender;
  pageFetcher: PageFetcher;
}

export async function closeServices({ ai, extractor, push, database }: Services): Promise<void> {
  await Promise.all([ai.close(), extractor.close(), push.close?.(), database.destroy()]);
}
