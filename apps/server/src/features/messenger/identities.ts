import type { InboundMessage, MessengerIdentity } from '../../adapters/messenger/messengerGateway.ts';
import { isAnyOf, runAsUser, type Database, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';

type LinkedUser = Pick<User, 'id' | 'messengerUserId' | 'messengerPhone'>;

export interface ResolvedMessage extends InboundMessage {
  /** Null for an unlinked sender. */
  ownerId: string | null;
}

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
function findLinkedUser(users: LinkedUser[], { userId, phone }: MessengerIdentity): LinkedUser | undefined {
  const userIdMatch = users.find((user) => userId && user.messengerUserId === userId);
  if (userIdMatch) {
    return userIdMatch;
  }
  const phoneMatch = users.find((user) => phone && user.messengerPhone === phone);
  const hasOtherUserId = Boolean(userId && phoneMatch?.messengerUserId);
  return hasOtherUserId ? undefined : phoneMatch;
}

async function storeNewKeys(transaction: Transaction, user: LinkedUser, sender: MessengerIdentity): Promise<void> {
  const userId = sender.userId ?? user.messengerUserId;
  const phone = sender.phone ?? user.messengerPhone;
  if (userId !== user.messengerUserId || phone !== user.messengerPhone) {
    await assignIdentity(transaction, user.id, { userId, phone });
  }
}

/** Finds the account that each message's sender is linked to, and stores any key of the sender that is new to it. */
export async function resolveOwners(transaction: Transaction, messages: InboundMessage[]): Promise<ResolvedMessage[]> {
  const userIds = messages.flatMap(({ sender }) => sender.userId ?? []);
  const phones = messages.flatMap(({ sender }) => sender.phone ?? []);
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'messengerUserId', 'messengerPhone'])
    .where((builder) => builder.or([isAnyOf('messengerUserId', userIds), isAnyOf('messengerPhone', phones)]))
    .where('deletionRequestedAt', 'is', null)
    .execute();

  const resolvedMessages: ResolvedMessage[] = [];
  for (const message of messages) {
    const user = findLinkedUser(users, message.sender);
    if (user) {
      await storeNewKeys(transaction, user, message.sender);
    }
    resolvedMessages.push({ ...message, ownerId: user?.id ?? null });
  }
  return resolvedMessages;
}
