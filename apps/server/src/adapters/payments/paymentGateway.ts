import type { BillingPeriod, Locale, Price, Subscription } from '@save-search/contract';
import { LoggableError } from '../../loggableError.ts';

export interface GatewaySubscription extends Pick<Subscription, 'status' | 'billingPeriod'> {
  id: string;
  periodEndsAt: Date;
  /** The time at which a cancellation takes or took effect. */
  endsAt: Date | null;
  createdAt: Date;
}

export interface PortalRequest {
  customerId: string;
  locale: Locale;
  /** The gateway's page redirects here when the user leaves it, whatever the outcome. */
  returnUrl: string;
}

export interface CheckoutRequest extends PortalRequest {
  billingPeriod: BillingPeriod;
}

/** The gateway is unreachable or refused the request. */
export class PaymentGatewayError extends LoggableError {}

export class InvalidWebhookError extends Error {}

export interface PaymentGateway {
  listPrices(): Promise<Price[]>;
  /** Returns the customer ID. */
  createCustomer(user: { id: string; email: string }): Promise<string>;
  /** Returns the URL of the checkout page. */
  createCheckoutSession(request: CheckoutRequest): Promise<string>;
  /** Makes the customer's unfinished checkout pages unusable. */
  expireCheckoutSessions(customerId: string): Promise<void>;
  /** Returns the URL of the page on which the customer changes or cancels a subscription. */
  createPortalSession(request: PortalRequest): Promise<string>;
  /** `customerId` is null for an event that concerns no customer. Throws `InvalidWebhookError`. */
  parseWebhookEvent(rawBody: Buffer, signature: string): { customerId: string | null };
  /** Includes ended subscriptions. */
  listSubscriptions(customerId: string): Promise<GatewaySubscription[]>;
  /** Takes effect immediately. */
  cancelSubscription(subscriptionId: string): Promise<void>;
}
