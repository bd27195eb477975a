import type { GatewaySubscription } from '../../adapters/payments/paymentGateway.ts';

export interface SubscriptionRow extends GatewaySubscription {
  ownerId: string;
  /** The end of the premium plan that this subscription grants. Null until a payment succeeds. */
  expiresAt: Date | null;
}

export interface BillingTables {
  /** `customerId` is the payment gateway's ID for the user. */
  billingCustomers: { ownerId: string; customerId: string };
  subscriptions: SubscriptionRow;
}
