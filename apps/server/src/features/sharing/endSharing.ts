import type { Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';

/**
 * Ends the public links, shares, owned teams and memberships of `user`, and the invitations to their address.
 * `transaction` runs as the tables' owner, because other users own those invitations. The caller has called `lockUser`.
 */
export async function endSharing(transaction: Transaction, user: Pick<User, 'id' | 'email'>): Promise<void> {
  await transaction
    .updateTable('items')
    .set({ publicSlug: null })
    .where('ownerId', '=', user.id)
    .where('publicSlug', 'is not', null)
    .execute();
  await transaction
    .deleteFrom('tagShares')
    .where((builder) => builder('ownerId', '=', user.id).or('email', '=', user.email))
    .execute();
  await transaction.deleteFrom('teams').where('ownerId', '=', user.id).execute();
  await transaction.deleteFrom('teamMembers').where('userId', '=', user.id).execute();
}
