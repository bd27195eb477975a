import { BILLING_PERIODS, type BillingPeriod, type Locale } from '@save-search/contract';
import Stripe from 'stripe';
import { z } from 'zod';
import { InvalidWebhookError, PaymentGatewayError, type PaymentGateway } from './paymentGateway.ts';
import { toPrice, toSubscription } from './stripeObjects.ts';

const TIMEOUT_MS = 5000;
/** Stripe's maximum. Lists are newest first. */
const PAGE_SIZE = 100;

const customerEventSchema = z.object({ data: z.object({ object: z.object({ customer: z.string() }) }) });

interface StripeOptions {
  secretKey: string;
  webhookSecret: string;
  priceIds: Record<BillingPeriod, string>;
  clientOptions?: Stripe.StripeConfig;
}

/** Stripe's pages have no Arabic or Hindi. `auto` follows the browser. */
function toStripeLocale(locale: Locale): Exclude<Locale, 'ar' | 'hi'> | 'auto' {
  return locale === 'ar' || locale === 'hi' ? 'auto' : locale;
}

function rethrowAsGatewayError(error: unknown): never {
  throw new PaymentGatewayError('The Stripe request failed', { cause: error });
}

/** Stripe refuses to expire a session that was paid or expired since it was listed. */
function ignoreClosedSession(error: unknown): void {
  const isSessionClosed = error instanceof Stripe.errors.StripeInvalidRequestError && error.statusCode === 400;
  if (!isSessionClosed) {
    rethrowAsGatewayError(error);
  }
}

export function createStripeGateway(options: StripeOptions): PaymentGateway {
  const stripe = new Stripe(options.secretKey, { timeout: TIMEOUT_MS, telemetry: false, ...options.clientOptions });

  return {
    listPrices: () =>
      Promise.all(
        BILLING_PERIODS.map(async (billingPeriod) => {
          const price = await stripe.prices.retrieve(options.priceIds[billingPeriod]).catch(rethrowAsGatewayError);
          return toPrice(price, billingPeriod);
        }),
      ),
    async createCustomer({ id, email }) {
      const customer = await stripe.customers.create({ email, metadata: { userId: id } }).catch(rethrowAsGatewayError);
      return customer.id;
    },
    async createCheckoutSession({ customerId, billingPeriod, locale, returnUrl }) {
      const session = await stripe.checkout.sessions
        .create({
          mode: 'subscription',
          customer: customerId,
          line_items: [{ price: options.priceIds[billingPeriod], quantity: 1 }],
          locale: toStripeLocale(locale),
          origin_context: 'mobile_app',
          // A bank debit can take longer than the grace period. Cards include Apple Pay and Google Pay.
          allowed_payment_method_types: ['card'],
          success_url: returnUrl,
          cancel_url: returnUrl,
        })
        .catch(rethrowAsGatewayError);
      if (!session.url) {
        throw new PaymentGatewayError(`Checkout session ${session.id} has no URL`);
      }
      return session.url;
    },
    async expireCheckoutSessions(customerId) {
      const sessions = await stripe.checkout.sessions
        .list({ customer: customerId, status: 'open', limit: PAGE_SIZE })
        .catch(rethrowAsGatewayError);
      for (const session of sessions.data) {
        await stripe.checkout.sessions.expire(session.id).catch(ignoreClosedSession);
      }
    },
    async createPortalSession({ customerId, locale, returnUrl }) {
      const session = await stripe.billingPortal.sessions
        .create({ customer: customerId, locale: toStripeLocale(locale), return_url: returnUrl })
        .catch(rethrowAsGatewayError);
      return session.url;
    },
    parseWebhookEvent(rawBody, signature) {
      try {
        const event = stripe.webhooks.constructEvent(rawBody, signature, options.webhookSecret);
        return { customerId: customerEventSchema.safeParse(event).data?.data.object.customer ?? null };
      } catch (error) {
        throw new InvalidWebhookError('Stripe-Signature is expired or does not match the body', { cause: error });
      }
    },
    async listSubscriptions(customerId) {
      const subscriptions = await stripe.subscriptions
        .list({ customer: customerId, status: 'all', expand: ['data.latest_invoice'], limit: PAGE_SIZE })
        .catch(rethrowAsGatewayError);
      return subscriptions.data.map(toSubscription);
    },
    async cancelSubscription(subscriptionId) {
      await stripe.subscriptions.cancel(subscriptionId).catch(rethrowAsGatewayError);
    },
  };
}
