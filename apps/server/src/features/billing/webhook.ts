import { registerRawBodyParser } from '../../http/rawBody.ts';
import type { App } from '../../http/types.ts';
import type { Services } from '../../services.ts';
import { getPaymentGateway } from './customers.ts';
import { synchronizePlan } from './synchronizePlan.ts';

export const PAYMENT_WEBHOOK_PATH = '/webhooks/stripe';

/** After an error status the gateway repeats the event. */
async function receiveEvent(services: Services, rawBody: Buffer, signature: string): Promise<void> {
  const { customerId } = getPaymentGateway(services).parseWebhookEvent(rawBody, signature);
  if (customerId) {
    await synchronizePlan(services, customerId);
  }
}

/** `scope` must hold no other route with a JSON body. */
export function registerWebhookRoute(scope: App, services: Services): void {
  // The signature covers the bytes as received.
  const bodySchema = registerRawBodyParser(scope, 'application/json');
  scope.route({
    method: 'POST',
    url: PAYMENT_WEBHOOK_PATH,
    config: { isPublic: true },
    schema: { hide: true, body: bodySchema },
    handler: ({ body, headers }) => receiveEvent(services, body, String(headers['stripe-signature'] ?? '')),
  });
}
