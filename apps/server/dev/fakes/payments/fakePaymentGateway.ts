import { randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { InvalidWebhookError, type PaymentGateway } from '../../../src/adapters/payments/paymentGateway.ts';
import type { Clock } from '../../../src/clock.ts';
import type { Database } from '../../../src/database/database.ts';
import { PAYMENT_WEBHOOK_PATH } from '../../../src/features/billing/webhook.ts';
import { registerFontRoutes } from '../../../src/http/pages/fonts.ts';
import { LOOPBACK_HOST } from '../../ports.ts';
import { createFakeLedger, FAKE_PRICES, type FakeLedger } from './fakeLedger.ts';
import { registerPaymentPages } from './paymentPages.tsx';

const eventSchema = z.object({ customerId: z.string() });

export interface FakePaymentGateway extends PaymentGateway {
  /** Reads the subscriptions of an earlier run, so that their portal works after a restart. */
  restoreSubscriptions(database: Database): Promise<void>;
  stop(): Promise<void>;
}

async function startPageServer(
  ledger: FakeLedger,
  webhookSignature: string,
  lanHost?: string,
): Promise<{ origin: string; stop(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  registerFontRoutes(app);
  registerPaymentPages(app, ledger, async ({ customerId, returnUrl }) => {
    const response = await fetch(new URL(PAYMENT_WEBHOOK_PATH, returnUrl), {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'stripe-signature': webhookSignature },
      body: JSON.stringify({ customerId }),
    });
    if (!response.ok) {
      throw new Error(`POST ${PAYMENT_WEBHOOK_PATH} returned ${response.status}`);
    }
  });
  const { port } = new URL(await app.listen({ host: lanHost ? '0.0.0.0' : LOOPBACK_HOST, port: 0 }));
  return { origin: `http://${lanHost ?? LOOPBACK_HOST}:${port}`, stop: () => app.close() };
}

async function restoreSubscriptions(ledger: FakeLedger, database: Database): Promise<void> {
  const rows = await database
    .selectFrom('subscriptions')
    .innerJoin('billingCustomers', 'billingCustomers.ownerId', 'subscriptions.ownerId')
    .select(['customerId', 'id', 'status', 'billingPeriod', 'periodEndsAt', 'endsAt', 'createdAt'])
    .orderBy('createdAt')
    .execute();
  for (const { customerId, ...subscription } of rows) {
    ledger.subscriptionsByCustomerId.set(customerId, subscription);
  }
}

/** Serves its pages on a free port of loopback, or of every interface if `lanHost` is set. */
export async function startFakePaymentGateway(clock: Clock, lanHost?: string): Promise<FakePaymentGateway> {
  const ledger = createFakeLedger(clock);
  const webhookSignature = randomUUID();
  const { origin, stop } = await startPageServer(ledger, webhookSignature, lanHost);

  return {
    listPrices: async () => Object.values(FAKE_PRICES),
    createCustomer: async (user) => `cus_${user.id}`,
    async createCheckoutSession(request) {
      const id = randomUUID();
      ledger.checkoutsById.set(id, request);
      return `${origin}/checkout/${id}`;
    },
    async expireCheckoutSessions(customerId) {
      for (const [id, checkout] of ledger.checkoutsById) {
        if (checkout.customerId === customerId) {
          ledger.checkoutsById.delete(id);
        }
      }
    },
    async createPortalSession(request) {
      const id = randomUUID();
      ledger.portalsById.set(id, request);
      return `${origin}/portal/${id}`;
    },
    parseWebhookEvent(rawBody, signature) {
      if (signature !== webhookSignature) {
        throw new InvalidWebhookError('Stripe-Signature does not match');
      }
      return eventSchema.parse(JSON.parse(rawBody.toString()));
    },
    async listSubscriptions(customerId) {
      const subscription = ledger.subscriptionsByCustomerId.get(customerId);
      return subscription ? [subscription] : [];
    },
    async cancelSubscription(subscriptionId) {
      const subscription = [...ledger.subscriptionsByCustomerId.values()].find(({ id }) => id === subscriptionId);
      if (subscription) {
        ledger.changeSubscription(subscription, 'end');
      }
    },
    restoreSubscriptions: (database) => restoreSubscriptions(ledger, database),
    stop,
  };
}
