import type { NewTeamItems } from '@save-search/contract';
import { isAnyOf, runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { ItemNotFoundError } from '../items/itemQueries.ts';
import { getSharedTag } from './sharedTags.ts';

/** `transaction` comes from `runAsUser`, so another user's item does not exist. */
async function assertItemsExist(transaction: Transaction, itemIds: string[]): Promise<void> {
  const items = await transaction
    .selectFrom('items')
    .select('id')
    .where(isAnyOf('id', itemIds))
    .where('deletedAt', 'is', null)
    .execute();
  const missingId = itemIds.find((itemId) => !items.some((item) => item.id === itemId));
  if (missingId) {
    throw new ItemNotFoundError(missingId);
  }
}

export async function addTeamItems(
  { database }: Services,
  user: User,
  tagId: string,
  { teamId, itemIds }: NewTeamItems,
): Promise<void> {
  const { teams, ownerEmail } = await getSharedTag(database, user.id, tagId);
  if (ownerEmail === user.email) {
    throw new ApiError('forbidden', `The user owns tag ${tagId}, and adds an item to it by tagging the item`);
  }
  if (!teams.some((team) => team.id === teamId)) {
    throw new ApiError('forbidden', `Tag ${tagId} is not shared with the user through team ${teamId}`);
  }

  await runAsUser(database, user.id, async (transaction) => {
    await assertItemsExist(transaction, itemIds);
    await transaction
      .insertInto('teamItems')
      .values(itemIds.map((itemId) => ({ tagId, teamId, itemId, ownerId: user.id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** Row-level security limits this to the owner of the item and the owner of the tag. */
export async function removeTeamItem({ database }: Services, user: User, tagId: string, itemId: string): Promise<void> {
  await runAsUser(database, user.id, (transaction) =>
    transaction
      .deleteFrom('teamItems')
      .where('tagId', '=', tagId)
      .where('itemId', '=', itemId)
      .returning('itemId')
      .executeTakeFirstOrThrow(() => new ItemNotFoundError(itemId)),
  );
}
