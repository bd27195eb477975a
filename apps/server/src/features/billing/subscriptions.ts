import { isOpenSubscription, type Subscription } from '@save-search/contract';
import { runAsUser, type Database } from '../../database/database.ts';
import type { SubscriptionRow } from '../../database/tables/billing.ts';

/** Newest first. */
export function listStoredSubscriptions(database: Database, ownerId: string): Promise<SubscriptionRow[]> {
  return database
    .selectFrom('subscriptions')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Returns the open subscription, or else the latest one. */
export async function findCurrentSubscription(database: Database, userId: string): Promise<Subscription | null> {
  const rows = await runAsUser(database, userId, (transaction) => listStoredSubscriptions(transaction, userId));
  const row = rows.find(isOpenSubscription) ?? rows[0];
  if (!row) {
    return null;
  }
  return {
    status: row.status,
    billingPeriod: row.billingPeriod,
    periodEndsAt: row.periodEndsAt.toISOString(),
    endsAt: row.endsAt?.toISOString() ?? null,
  };
}
