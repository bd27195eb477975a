import { z, ZodError } from 'zod';
import { InvalidSignatureError } from '../../adapters/messenger/messengerErrors.ts';
import type { InboundMessage, WebhookEvents } from '../../adapters/messenger/messengerGateway.ts';
import { ApiError } from '../../http/apiError.ts';
import { registerRawBodyParser } from '../../http/rawBody.ts';
import type { App } from '../../http/types.ts';
import type { Services } from '../../services.ts';
import { recordDeliveryFailure } from '../notifications/sendOutcomes.ts';
import { createBatcher } from './batcher.ts';
import { receiveMessages } from './receiveMessages.ts';

const WEBHOOK_PATH = '/webhooks/whatsapp';
const MAX_BODY_BYTES = 3 * 1024 * 1024;
const MAX_BATCH_SIZE = 100;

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

/** After an exception WhatsApp repeats the body, and the events that were committed are then skipped. */
function createEventReceiver(services: Services): (events: WebhookEvents) => Promise<void> {
  // The messages of concurrent requests share a transaction.
  const receiveMessage = createBatcher<InboundMessage>(MAX_BATCH_SIZE, (batch) => receiveMessages(services, batch));

  return async ({ messages, deliveryFailures }) => {
    for (const message of messages.filter(({ content }) => content.kind !== 'ignored')) {
      await receiveMessage(message);
    }
    for (const failure of deliveryFailures) {
      await recordDeliveryFailure(services, failure);
    }
  };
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

  const receiveEvents = createEventReceiver(services);
  // The signature covers the bytes as received.
  const bodySchema = registerRawBodyParser(app, 'application/json');
  app.route({
    method: 'POST',
    url: WEBHOOK_PATH,
    config: { isPublic: true },
    bodyLimit: MAX_BODY_BYTES,
    schema: { hide: true, body: bodySchema },
    handler: ({ body, headers }) =>
      receiveEvents(parseEvents(services, body, String(headers['x-hub-signature-256'] ?? ''))),
  });
}
