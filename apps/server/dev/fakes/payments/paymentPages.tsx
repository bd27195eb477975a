import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { PortalRequest } from '../../../src/adapters/payments/paymentGateway.ts';
import { MessageLayout, messageStylesheet } from '../../../src/http/pages/MessageLayout.tsx';
import { sendPage } from '../../../src/http/pages/sendPage.tsx';
import type { App } from '../../../src/http/types.ts';
import { FAKE_PRICES, SUBSCRIPTION_CHANGES, type FakeLedger, type SubscriptionChange } from './fakeLedger.ts';

const CHECKOUT_LABELS = { paid: 'Pay', declined: 'Fail the payment', cancelled: 'Cancel' };
const PORTAL_LABELS: Record<SubscriptionChange, string> = {
  resume: 'Keep the subscription',
  cancel: 'Cancel at the end of the period',
  failRenewal: 'Fail a renewal',
  end: 'End the subscription now',
};

const stylesheet = `${messageStylesheet} .message .neutral { margin-top: -4px; }`;

const params = z.object({ id: z.string() });
const checkoutQuerySchema = z.object({ action: z.enum(['paid', 'declined', 'cancelled']).optional() });
const portalQuerySchema = z.object({ action: z.enum(SUBSCRIPTION_CHANGES).optional() });

interface ActionPage {
  title: string;
  message: string;
  labelsByAction?: Record<string, string>;
}

function sendActionPage(reply: FastifyReply, { title, message, labelsByAction = {} }: ActionPage): FastifyReply {
  const body = (
    <MessageLayout title={title} message={message}>
      {Object.entries(labelsByAction).map(([action, label], index) => (
        <a key={action} class={index === 0 ? 'button' : 'button neutral'} href={`?action=${action}`}>
          {label}
        </a>
      ))}
    </MessageLayout>
  );
  return sendPage(reply, { locale: 'en', title, stylesheet, body });
}

function sendExpiredPage(reply: FastifyReply): FastifyReply {
  return sendActionPage(reply.status(404), { title: 'This page has expired', message: 'Open it again from the app.' });
}

/** Serves the fake checkout and portal. Each action posts a webhook and then redirects, as Stripe's pages do. */
export function registerPaymentPages(
  app: App,
  ledger: FakeLedger,
  postWebhook: (session: PortalRequest) => Promise<void>,
): void {
  app.get('/checkout/:id', { schema: { params, querystring: checkoutQuerySchema } }, async (request, reply) => {
    const { action } = request.query;
    const checkout = ledger.checkoutsById.get(request.params.id);
    if (!checkout) {
      return sendExpiredPage(reply);
    }
    if (!action) {
      const { billingPeriod, amount, currency } = FAKE_PRICES[checkout.billingPeriod];
      const message = `Save Search Premium, ${amount} ${currency} ${billingPeriod}. This page charges nothing.`;
      return sendActionPage(reply, { title: 'Test checkout', message, labelsByAction: CHECKOUT_LABELS });
    }
    if (action !== 'cancelled') {
      ledger.checkoutsById.delete(request.params.id);
      ledger.createSubscription(checkout, action);
      await postWebhook(checkout);
    }
    return reply.redirect(checkout.returnUrl);
  });

  app.get('/portal/:id', { schema: { params, querystring: portalQuerySchema } }, async (request, reply) => {
    const { action } = request.query;
    const portal = ledger.portalsById.get(request.params.id);
    const subscription = portal && ledger.subscriptionsByCustomerId.get(portal.customerId);
    if (!subscription) {
      return sendExpiredPage(reply);
    }
    if (!action) {
      const message = `Save Search Premium, ${subscription.billingPeriod}. This page charges nothing.`;
      return sendActionPage(reply, { title: 'Test subscription', message, labelsByAction: PORTAL_LABELS });
    }
    ledger.changeSubscription(subscription, action);
    await postWebhook(portal);
    return reply.redirect(portal.returnUrl);
  });
}
