import type { GatewaySubscription } from '../../adapters/payments/paymentGateway.ts';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import { announceChange } from '../../database/announceChange.ts';
import type { Transaction } from '../../database/database.ts';
import type { SubscriptionRow } from '../../database/tables/billing.ts';
import type { Services } from '../../services.ts';
import { advanceVersion, findCustomer, getPaymentGateway, retryOnVersionConflict } from './customers.ts';
import { listStoredSubscriptions } from './subscriptions.ts';

/** A renewal is paid after its period ends, and a lapse in between would cancel the user's reminders. */
const GRACE_PERIOD_MS = 3 * DAY_MS;

/** Only a payment extends the expiry. A cancellation or a suspension shortens it. */
function computeExpiry(subscription: GatewaySubscription, storedExpiry: Date | null, now: Date): Date | null {
  const { status, periodEndsAt, endsAt } = subscription;
  const paidExpiry = status === 'paid' ? addMilliseconds(periodEndsAt, GRACE_PERIOD_MS) : storedExpiry;
  const endTime = status === 'suspended' ? now : endsAt;
  if (paidExpiry === null || endTime === null) {
    return paidExpiry;
  }
  return endTime < paidExpiry ? endTime : paidExpiry;
}

/** Returns 0 if no subscription was ever paid. */
function getLatestExpiryMs(subscriptions: SubscriptionRow[]): number {
  return Math.max(0, ...subscriptions.map(({ expiresAt }) => expiresAt?.getTime() ?? 0));
}

async function applySubscriptions(
  transaction: Transaction,
  ownerId: string,
  subscriptions: GatewaySubscription[],
  now: Date,
): Promise<void> {
  const previousRows = await listStoredSubscriptions(transaction, ownerId);
  for (const subscription of subscriptions) {
    const storedExpiry = previousRows.find(({ id }) => id === subscription.id)?.expiresAt ?? null;
    const row = { ...subscription, ownerId, expiresAt: computeExpiry(subscription, storedExpiry, now) };
    await transaction
      .insertInto('subscriptions')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
  }

  // Without a change of expiry the plan stays as it is, which keeps a plan that an operator granted.
  const planExpiresAt = new Date(getLatestExpiryMs(await listStoredSubscriptions(transaction, ownerId)));
  if (planExpiresAt.getTime() !== getLatestExpiryMs(previousRows)) {
    // `endLapsedPlans` sets an expired plan to `free`.
    const columns = planExpiresAt > now ? { plan: 'premium' as const, planExpiresAt } : { planExpiresAt };
    await transaction.updateTable('users').set(columns).where('id', '=', ownerId).execute();
  }
}

/**
 * Derives the plan from the gateway's current records, never from an event's content, so events can repeat and arrive
 * in any order. It ignores an unknown customer, such as that of a purged account.
 */
export function synchronizePlan(services: Services, customerId: string): Promise<void> {
  const { database, clock } = services;
  return retryOnVersionConflict(async () => {
    const customer = await findCustomer(database, { customerId });
    if (!customer) {
      return;
    }
    const subscriptions = await getPaymentGateway(services).listSubscriptions(customerId);
    await database.transaction().execute(async (transaction) => {
      // A concurrent request may have stored a newer response.
      await advanceVersion(transaction, customer);
      await applySubscriptions(transaction, customer.ownerId, subscriptions, clock.getNow());
      await announceChange(transaction, customer.ownerId);
    });
  });
}
