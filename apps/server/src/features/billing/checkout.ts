import {
  CHECKOUT_RETURN_PATH,
  isOpenSubscription,
  UPGRADE_PATH,
  type BillingPeriod,
  type Subscription,
} from '@save-search/contract';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { findCustomerId, findOrCreateCustomerId, getPaymentGateway } from './customers.ts';
import { findCurrentSubscription } from './subscriptions.ts';
import { lockCustomer, synchronizeLockedPlan, synchronizePlan } from './synchronizePlan.ts';

/** The user can return from the gateway's page before its webhook arrives. */
export async function refreshSubscription(services: Services, user: User): Promise<Subscription | null> {
  const { database } = services;
  const customerId = await runAsUser(database, user.id, (transaction) => findCustomerId(transaction, user.id));
  if (customerId) {
    await synchronizePlan(services, customerId);
  }
  return findCurrentSubscription(database, user.id);
}

/** Leaves one payable page, also after concurrent calls. Throws `conflict` if the user would pay twice. */
export async function createCheckoutUrl(services: Services, user: User, billingPeriod: BillingPeriod): Promise<string> {
  const gateway = getPaymentGateway(services);
  const customerId = await findOrCreateCustomerId(services, user);
  const returnUrl = services.settings.publicUrl + CHECKOUT_RETURN_PATH;
  const checkoutUrl = await services.database.transaction().execute(async (transaction) => {
    await lockCustomer(transaction, customerId);
    await gateway.expireCheckoutSessions(customerId);
    const subscriptions = await synchronizeLockedPlan(services, transaction, { customerId, ownerId: user.id });
    return subscriptions.some(isOpenSubscription)
      ? null
      : gateway.createCheckoutSession({ customerId, billingPeriod, locale: user.locale, returnUrl });
  });
  // An error inside the transaction would roll back the synchronized plan.
  if (checkoutUrl === null) {
    throw new ApiError('conflict', 'The user already has an open subscription');
  }
  return checkoutUrl;
}

export async function createPortalUrl(services: Services, user: User): Promise<string> {
  const { database, settings } = services;
  const customerId = await runAsUser(database, user.id, (transaction) => findCustomerId(transaction, user.id));
  if (!customerId) {
    throw new ApiError('not_found', 'The user has never started a checkout');
  }
  const returnUrl = settings.publicUrl + UPGRADE_PATH;
  return getPaymentGateway(services).createPortalSession({ customerId, locale: user.locale, returnUrl });
}
