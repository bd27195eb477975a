import type { Account, AccountChanges } from '@save-search/contract';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { hasPremium } from './plans.ts';
import { countActiveItems } from './quota.ts';
import { isMessengerLinked } from './users.ts';

export async function getAccount({ database, clock, settings }: Services, user: User): Promise<Account> {
  return {
    id: user.id,
    email: user.email,
    isMessengerLinked: isMessengerLinked(user),
    messengerPhone: user.messengerPhone,
    contactPhone: settings.contactPhone,
    locale: user.locale,
    timezone: user.timezone,
    digestEnabled: user.digestEnabled,
    digestTime: user.digestTime,
    plan: hasPremium(user, clock.getNow()) ? 'premium' : 'free',
    planExpiresAt: user.planExpiresAt?.toISOString() ?? null,
    itemCount: await runAsUser(database, user.id, (transaction) => countActiveItems(transaction, user.id)),
    createdAt: user.createdAt.toISOString(),
  };
}

export async function updateAccount(services: Services, user: User, changes: AccountChanges): Promise<Account> {
  const updatedUser = await runAsUser(services.database, user.id, (transaction) =>
    transaction.updateTable('users').set(changes).where('id', '=', user.id).returningAll().executeTakeFirstOrThrow(),
  );
  return getAccount(services, updatedUser);
}
