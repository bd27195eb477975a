import { randomUUID } from 'node:crypto';
import type { Price } from '@save-search/contract';
import { DateTime } from 'luxon';
import type {
  CheckoutRequest,
  GatewaySubscription,
  PortalRequest,
} from '../../../src/adapters/payments/paymentGateway.ts';
import type { Clock } from '../../../src/clock.ts';

export const FAKE_PRICES = {
  yearly: { billingPeriod: 'yearly', amount: '39.99', currency: 'EUR' },
  monthly: { billingPeriod: 'monthly', amount: '4.99', currency: 'EUR' },
} satisfies Record<string, Price>;

const PERIOD_DURATIONS = { monthly: { months: 1 }, yearly: { years: 1 } };

/** The fake gateway's records. A customer has one subscription at most. */
export interface FakeLedger {
  checkoutsById: Map<string, CheckoutRequest>;
  portalsById: Map<string, PortalRequest>;
  subscriptionsByCustomerId: Map<string, GatewaySubscription>;
  createSubscription(checkout: CheckoutRequest, status: 'paid' | 'declined'): void;
  changeSubscription(subscription: GatewaySubscription, change: SubscriptionChange): void;
}

export const SUBSCRIPTION_CHANGES = ['cancel', 'resume', 'failRenewal', 'end'] as const;
export type SubscriptionChange = (typeof SUBSCRIPTION_CHANGES)[number];

export function createFakeLedger(clock: Clock): FakeLedger {
  const subscriptionsByCustomerId = new Map<string, GatewaySubscription>();

  return {
    checkoutsById: new Map(),
    portalsById: new Map(),
    subscriptionsByCustomerId,
    createSubscription({ customerId, billingPeriod }, status) {
      const createdAt = clock.getNow();
      const periodEndsAt = DateTime.fromJSDate(createdAt).toUTC().plus(PERIOD_DURATIONS[billingPeriod]).toJSDate();
      const id = `sub_${randomUUID()}`;
      subscriptionsByCustomerId.set(customerId, { id, status, billingPeriod, periodEndsAt, endsAt: null, createdAt });
    },
    changeSubscription(subscription, change) {
      const fieldsByChange: Record<SubscriptionChange, Partial<GatewaySubscription>> = {
        cancel: { endsAt: subscription.periodEndsAt },
        resume: { status: 'paid', endsAt: null },
        failRenewal: { status: 'overdue' },
        end: { status: 'ended', endsAt: clock.getNow() },
      };
      Object.assign(subscription, fieldsByChange[change]);
    },
  };
}
