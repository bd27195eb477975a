import type { BillingPeriod, Price } from '@save-search/contract';
import type Stripe from 'stripe';
import { SECOND_MS } from '../../clock.ts';
import { PaymentGatewayError, type GatewaySubscription } from './paymentGateway.ts';

/** Stripe's minor units differ from ISO 4217 for some currencies, such as ISK, so `Intl` cannot supply them. */
const ZERO_DECIMAL_CURRENCIES = 'bif clp djf gnf jpy kmf krw mga pyg rwf vnd vuv xaf xof xpf'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'bhd jod kwd omr tnd'.split(' ');

const STRIPE_INTERVALS = { monthly: 'month', yearly: 'year' };

function countFractionDigits(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Throws unless `price` charges a fixed amount once in each `billingPeriod`. */
export function toPrice(price: Stripe.Price, billingPeriod: BillingPeriod): Price {
  const { id, currency, recurring, unit_amount: unitAmount } = price;
  if (
    unitAmount === null ||
    recurring?.interval !== STRIPE_INTERVALS[billingPeriod] ||
    recurring.interval_count !== 1
  ) {
    throw new PaymentGatewayError(`Price ${id} is not a fixed ${billingPeriod} price`);
  }
  const fractionDigitCount = countFractionDigits(currency);
  const amount = (unitAmount / 10 ** fractionDigitCount).toFixed(fractionDigitCount);
  return { billingPeriod, amount, currency: currency.toUpperCase() };
}

function getStatus({ status, latest_invoice: invoice }: Stripe.Subscription): GatewaySubscription['status'] {
  switch (status) {
    case 'active':
    case 'trialing':
      // A subscription is active before its renewal, or a delayed payment method, is paid.
      return typeof invoice === 'object' && invoice?.status === 'paid' ? 'paid' : 'pending';
    case 'incomplete':
      return 'declined';
    case 'past_due':
      return 'overdue';
    case 'canceled':
    case 'incomplete_expired':
      return 'ended';
    default:
      return 'suspended';
  }
}

function toDate(unixSeconds: number): Date {
  return new Date(unixSeconds * SECOND_MS);
}

/** `subscription.latest_invoice` must be expanded. */
export function toSubscription(subscription: Stripe.Subscription): GatewaySubscription {
  const [item] = subscription.items.data;
  if (!item) {
    throw new PaymentGatewayError(`Subscription ${subscription.id} has no items`);
  }
  const cancellationTime = subscription.cancel_at_period_end ? item.current_period_end : subscription.cancel_at;
  const endTime = subscription.ended_at ?? cancellationTime;
  return {
    id: subscription.id,
    status: getStatus(subscription),
    billingPeriod: item.price.recurring?.interval === STRIPE_INTERVALS.yearly ? 'yearly' : 'monthly',
    periodEndsAt: toDate(item.current_period_end),
    endsAt: endTime === null ? null : toDate(endTime),
    createdAt: toDate(subscription.created),
  };
}
