import type { Item, ItemListQuery, ItemPage } from '@save-search/contract';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { buildPage } from '../../http/cursors.ts';
import type { Services } from '../../services.ts';
import { buildCursorCondition, formatItemCursor } from './itemCursors.ts';
import { buildFilterCondition, readItem, selectItems } from './itemQueries.ts';
import { serializeItem } from './serializeItem.ts';

export async function listItems(services: Services, user: User, query: ItemListQuery): Promise<ItemPage> {
  const selectedRows = await runAsUser(services.database, user.id, (transaction) =>
    selectItems(transaction)
      .where('ownerId', '=', user.id)
      .where('deletedAt', query.collection === 'trash' ? 'is not' : 'is', null)
      .where(buildFilterCondition(query))
      .where(buildCursorCondition(query.cursor))
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(query.limit + 1)
      .execute(),
  );
  const { rows, nextCursor } = buildPage(selectedRows, query.limit, formatItemCursor);
  return { items: rows.map((row) => serializeItem(services, row)), nextCursor };
}

export function getItem(services: Services, user: User, itemId: string): Promise<Item> {
  return runAsUser(services.database, user.id, (transaction) => readItem(services, transaction, itemId));
}
