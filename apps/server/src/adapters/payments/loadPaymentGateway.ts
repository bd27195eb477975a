import type { Config } from '../../config.ts';
import type { PaymentGateway } from './paymentGateway.ts';

/** Returns null without the STRIPE_* variables, and then does not load Stripe's library. */
export async function loadPaymentGateway({
  STRIPE_SECRET_KEY: secretKey,
  STRIPE_WEBHOOK_SECRET: webhookSecret,
  STRIPE_MONTHLY_PRICE_ID: monthly,
  STRIPE_YEARLY_PRICE_ID: yearly,
}: Config): Promise<PaymentGateway | null> {
  if (!secretKey || !webhookSecret || !monthly || !yearly) {
    return null;
  }
  const { createStripeGateway } = await import('./stripeGateway.ts');
  return createStripeGateway({ secretKey, webhookSecret, priceIds: { monthly, yearly } });
}
