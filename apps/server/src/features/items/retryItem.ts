import type { Item } from '@save-search/contract';
import { runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { ItemRow } from '../../database/tables/items.ts';
import type { Services } from '../../services.ts';
import { lockUser } from '../accounts/users.ts';
import { enqueueProcessing } from './itemJobs.ts';
import { readItem } from './itemQueries.ts';

/** Sets the item to `received` and queues its missing steps, if it still has `status`. */
export async function restartProcessing(
  transaction: Transaction,
  { id, ownerId, status }: Pick<ItemRow, 'id' | 'ownerId' | 'status'>,
  now: Date,
): Promise<void> {
  await lockUser(transaction, ownerId);
  const item = await transaction
    .updateTable('items')
    .set({ status: 'received', processingError: null, updatedAt: now })
    .where('id', '=', id)
    .where('status', '=', status)
    .returning(['id', 'ownerId', 'type'])
    .executeTakeFirst();
  if (item) {
    await enqueueProcessing(transaction, item);
  }
}

/** Queues a failed item again. An item in any other state is returned unchanged. */
export function retryItem(services: Services, user: User, itemId: string): Promise<Item> {
  return runAsUser(services.database, user.id, async (transaction) => {
    await restartProcessing(transaction, { id: itemId, ownerId: user.id, status: 'failed' }, services.clock.getNow());
    return readItem(services, transaction, itemId);
  });
}
