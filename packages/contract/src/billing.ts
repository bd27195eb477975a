import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { timestampSchema } from './primitives.ts';

export const BILLING_PERIODS = ['yearly', 'monthly'] as const;
const billingPeriodSchema = z.enum(BILLING_PERIODS);
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

const priceSchema = z.object({
  billingPeriod: billingPeriodSchema,
  /** A decimal, such as `4.99`. */
  amount: z.string(),
  /** An ISO 4217 code. */
  currency: z.string(),
});
export type Price = z.infer<typeof priceSchema>;

const subscriptionSchema = z.object({
  /**
   * `pending`: a payment is in progress. `declined`: the first payment failed. `overdue`: a renewal failed and will be
   * retried. `suspended`: the gateway has stopped charging, and can resume.
   */
  status: z.enum(['paid', 'pending', 'declined', 'overdue', 'suspended', 'ended']),
  billingPeriod: billingPeriodSchema,
  /** The renewal time. Unlike the account's `planExpiresAt`, it excludes the grace period. */
  periodEndsAt: timestampSchema,
  /** The time at which a cancellation takes or took effect. */
  endsAt: timestampSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** An open subscription can still be charged, so its owner gets the portal and no second checkout. */
export function isOpenSubscription({ status }: Pick<Subscription, 'status'>): boolean {
  return status !== 'declined' && status !== 'ended';
}

const subscriptionResponse = { 200: z.object({ subscription: subscriptionSchema.nullable() }) };
const sessionResponse = { 200: z.object({ url: z.string() }) };

export const listPricesEndpoint = {
  method: 'GET',
  url: '/api/v1/billing/prices',
  schema: {
    summary: 'List the prices of the premium plan. The list is empty if the server takes no payments',
    response: { 200: z.object({ prices: z.array(priceSchema) }) },
  },
} as const satisfies Endpoint;

export const getSubscriptionEndpoint = {
  method: 'GET',
  url: '/api/v1/billing/subscription',
  schema: { summary: 'Read the open subscription, or else the latest one', response: subscriptionResponse },
} as const satisfies Endpoint;

export const refreshSubscriptionEndpoint = {
  method: 'POST',
  url: '/api/v1/billing/subscription/refresh',
  schema: { summary: "Update the plan from the payment gateway's records", response: subscriptionResponse },
} as const satisfies Endpoint;

export const createCheckoutSessionEndpoint = {
  method: 'POST',
  url: '/api/v1/billing/checkout-sessions',
  schema: {
    summary: "Create the URL of the payment gateway's checkout page",
    body: z.object({ billingPeriod: billingPeriodSchema }),
    response: sessionResponse,
  },
} as const satisfies Endpoint;

export const createPortalSessionEndpoint = {
  method: 'POST',
  url: '/api/v1/billing/portal-sessions',
  schema: { summary: 'Create the URL of the page that manages the subscription', response: sessionResponse },
} as const satisfies Endpoint;
