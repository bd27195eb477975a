import {
  CHECKOUT_RETURN_PATH,
  isOpenSubscription,
  UPGRADE_PATH,
  type BillingPeriod,
  type Subscription,
} from '@save-search/contract';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import {
  advanceVersion,
  findOrCreateCustomer,
  findOwnCustomer,
  getPaymentGateway,
  retryOnVersionConflict,
} from './customers.ts';
import { findCurrentSubscription } from './subscriptions.ts';
import { synchronizePlan } from './synchronizePlan.ts';

/** The user can return from the gateway's page before its webhook arrives. */
export async function refreshSubscription(services: Services, user: User): Promise<Subscription | null> {
  const { database } = services;
  const customer = await findOwnCustomer(database, user);
  if (customer) {
    await synchronizePlan(services, customer.customerId);
  }
  return findCurrentSubscription(database, user.id);
}

async function replaceCheckoutSession(services: Services, user: User, billingPeriod: BillingPeriod): Promise<string> {
  const { database, settings } = services;
  const gateway = getPaymentGateway(services);
  const customer = await findOrCreateCustomer(services, user);
  const { customerId } = customer;

  await gateway.expireCheckoutSessions(customerId);
  const subscriptions = await gateway.listSubscriptions(customerId);
  if (subscriptions.some(isOpenSubscription)) {
    await synchronizePlan(services, customerId);
    throw new ApiError('conflict', 'The user already has an open subscription');
  }

  const returnUrl = settings.publicUrl + CHECKOUT_RETURN_PATH;
  const url = await gateway.createCheckoutSession({ customerId, billingPeriod, locale: user.locale, returnUrl });
  // A concurrent request may have returned a page that this one did not expire.
  await advanceVersion(database, customer);
  return url;
}

/** Leaves one payable page, also after concurrent calls. Throws `conflict` if the user would pay twice. */
export function createCheckoutUrl(services: Services, user: User, billingPeriod: BillingPeriod): Promise<string> {
  return retryOnVersionConflict(() => replaceCheckoutSession(services, user, billingPeriod));
}

export async function createPortalUrl(services: Services, user: User): Promise<string> {
  const { database, settings } = services;
  const customer = await findOwnCustomer(database, user);
  if (!customer) {
    throw new ApiError('not_found', 'The user has never started a checkout');
  }
  const { customerId } = customer;
  const returnUrl = settings.publicUrl + UPGRADE_PATH;
  return getPaymentGateway(services).createPortalSession({ customerId, locale: user.locale, returnUrl });
}
