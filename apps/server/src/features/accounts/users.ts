import type { Database, Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';

export function isMessengerLinked(user: User): boolean {
  return user.messengerUserId !== null || user.messengerPhone !== null;
}

/** Returns undefined once the account is deleted, which ends the jobs that were queued for it. */
export function findActiveUser(database: Database, userId: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
}

/**
 * Every transaction that writes a user's items, tags or search index calls this first. It makes the quota and
 * duplicate checks atomic, and rules out deadlocks between those transactions, so they must be short.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}
