import type { Item } from '@save-search/contract';
import { isAnyOf, isItemOwnedBy, runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { selectItems } from '../items/itemQueries.ts';
import { serializeItem } from '../items/serializeItem.ts';

export async function getItemBatch(services: Services, user: User, itemIds: string[]): Promise<Item[]> {
  const rows = await runAsUser(services.database, user.id, (transaction) =>
    selectItems(transaction).where(isItemOwnedBy(user.id)).where(isAnyOf('id', itemIds)).execute(),
  );
  return rows.map((row) => serializeItem(services, row));
}
