import { z, ZodError } from 'zod';
import { InvalidSignatureError } from '../../adapters/messenger/messengerErrors.ts';
import type { WebhookEvents } from '../../adapters/messenger/messengerGateway.ts';
import { ApiError } from '../../http/apiError.ts';
import type { App } from '../../http/types.ts';
import type { Services } from '../../services.ts';
import { recordDeliveryFailure } from '../notifications/sendOutcomes.ts';
import { receiveMessage } from './receiveMessage.ts';

const WEBHOOK_PATH = '/webhooks/whatsapp';
const MAX_BODY_BYTES = 3 * 1024 * 1024;

const handshakeSchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});

function parseEvents({ messenger }: Services, rawBody: Buffer, signature: string): WebhookEvents {
  try {
    return messenger.parseWebhookEvents(rawBody, signature);
  } catch (error) {
    if (error instanceof InvalidSignatureError) {
      throw new ApiError('unauthorized', error.message);
    }
    if (error instanceof SyntaxError || error instanceof ZodError) {
      throw new ApiError('invalid_request', 'The body is not a Cloud API webhook in JSON', { cause: error });
    }
    throw error;
  }
}

/** Each event commits on its own. After an exception WhatsApp repeats the body, and committed events are skipped. */
async function receiveEvents(services: Services, { messages, deliveryFailures }: WebhookEvents): Promise<void> {
  for (const message of messages) {
    await receiveMessage(services, message);
  }
  for (const failure of deliveryFailures) {
    await recordDeliveryFailure(services, failure);
  }
}

export function registerWebhookRoutes(app: App, services: Services): void {
  app.route({
    method: 'GET',
    url: WEBHOOK_PATH,
    config: { isPublic: true },
    schema: { hide: true, querystring: handshakeSchema },
    handler: async ({ query }) => {
      if (!services.messenger.isValidVerifyToken(query['hub.verify_token'])) {
        throw new ApiError('forbidden', 'hub.verify_token does not match WHATSAPP_VERIFY_TOKEN');
      }
      return query['hub.challenge'];
    },
  });

  // The signature covers the bytes as received.
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.route({
    method: 'POST',
    url: WEBHOOK_PATH,
    config: { isPublic: true },
    bodyLimit: MAX_BODY_BYTES,
    schema: { hide: true, body: z.custom<Buffer>(Buffer.isBuffer, 'Expected an application/json body') },
    handler: ({ body, headers }) =>
      receiveEvents(services, parseEvents(services, body, String(headers['x-hub-signature-256'] ?? ''))),
  });
}
