import type { MessengerIdentity } from '../../adapters/messenger/messengerGateway.ts';
import { runAsUser, type Database, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';

const NO_IDENTITY = { messengerUserId: null, messengerPhone: null };

/** An identity belongs to one account, so any other account that has one of its keys is unlinked. */
export async function assignIdentity(
  transaction: Transaction,
  ownerId: string,
  { userId, phone }: MessengerIdentity,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set(NO_IDENTITY)
    .where((builder) => builder('messengerUserId', '=', userId).or('messengerPhone', '=', phone))
    .where('id', '<>', ownerId)
    .execute();
  await transaction
    .updateTable('users')
    .set({ messengerUserId: userId, messengerPhone: phone })
    .where('id', '=', ownerId)
    .execute();
}

export async function unlinkIdentity(database: Database, user: User): Promise<void> {
  await runAsUser(database, user.id, (transaction) =>
    transaction.updateTable('users').set(NO_IDENTITY).where('id', '=', user.id).execute(),
  );
}

/** Carriers reassign numbers, so a number matches only if the two user IDs do not contradict each other. */
async function findLinkedUser(database: Database, { userId, phone }: MessengerIdentity): Promise<User | undefined> {
  const users = await database
    .selectFrom('users')
    .selectAll()
    .where((builder) => builder('messengerUserId', '=', userId).or('messengerPhone', '=', phone))
    .where('deletionRequestedAt', 'is', null)
    .execute();
  return (
    users.find((user) => user.messengerUserId === userId) ??
    users.find((user) => userId === null || user.messengerUserId === null)
  );
}

/** Returns the account that `sender` is linked to, and stores any key of `sender` that is new to it. */
export async function resolveSender(transaction: Transaction, sender: MessengerIdentity): Promise<User | undefined> {
  const user = await findLinkedUser(transaction, sender);
  if (!user) {
    return undefined;
  }
  const userId = sender.userId ?? user.messengerUserId;
  const phone = sender.phone ?? user.messengerPhone;
  if (userId !== user.messengerUserId || phone !== user.messengerPhone) {
    await assignIdentity(transaction, user.id, { userId, phone });
  }
  return user;
}
