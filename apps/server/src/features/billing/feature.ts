import {
  CHECKOUT_RETURN_PATH,
  createCheckoutSessionEndpoint,
  createPortalSessionEndpoint,
  getSubscriptionEndpoint,
  listPricesEndpoint,
  refreshSubscriptionEndpoint,
} from '@save-search/contract';
import { InvalidWebhookError, PaymentGatewayError } from '../../adapters/payments/paymentGateway.ts';
import { SECOND_MS } from '../../clock.ts';
import type { Feature } from '../../feature.ts';
import { ApiError } from '../../http/apiError.ts';
import { pageRoute } from '../../http/pages/pageRoute.ts';
import type { App } from '../../http/types.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { cancelSubscriptions, cancelSubscriptionsJob } from './cancelSubscriptions.ts';
import { createCheckoutUrl, createPortalUrl, refreshSubscription } from './checkout.ts';
import { sendCheckoutReturnPage } from './checkoutReturnPage.ts';
import { endLapsedPlans } from './endLapsedPlans.ts';
import { findCurrentSubscription } from './subscriptions.ts';
import { registerWebhookRoute } from './webhook.ts';

/** Fastify passes the thrown error to the application's handler. */
function rethrowAsApiError(error: unknown): never {
  if (error instanceof PaymentGatewayError) {
    throw new ApiError('service_unavailable', 'The payment gateway request failed', { cause: error });
  }
  if (error instanceof InvalidWebhookError) {
    throw new ApiError('unauthorized', error.message, { cause: error });
  }
  throw error;
}

export const billingFeature: Feature = {
  registerRoutes(app, services) {
    app.setErrorHandler(rethrowAsApiError);
    app.route({
      ...listPricesEndpoint,
      handler: async () => ({ prices: (await services.payments?.listPrices()) ?? [] }),
    });
    app.route({
      ...getSubscriptionEndpoint,
      handler: async ({ user }) => ({ subscription: await findCurrentSubscription(services.database, user.id) }),
    });
    app.route({
      ...refreshSubscriptionEndpoint,
      handler: async ({ user }) => ({ subscription: await refreshSubscription(services, user) }),
    });
    app.route({
      ...createCheckoutSessionEndpoint,
      handler: async ({ user, body }) => ({ url: await createCheckoutUrl(services, user, body.billingPeriod) }),
    });
    app.route({
      ...createPortalSessionEndpoint,
      handler: async ({ user }) => ({ url: await createPortalUrl(services, user) }),
    });
    app.route({ ...pageRoute, url: CHECKOUT_RETURN_PATH, handler: sendCheckoutReturnPage });
    void app.register(async (scope: App) => registerWebhookRoute(scope, services));
  },
  jobHandlers: [createJobHandler(cancelSubscriptionsJob, cancelSubscriptions)],
  schedules: [{ name: 'end_lapsed_plans', intervalMs: 10 * SECOND_MS, runSchedule: endLapsedPlans }],
};
