import { idSchema, timestampSchema, type Item, type ItemListQuery, type ItemPage } from '@save-search/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { buildFilterCondition, readItem, selectItems } from './itemQueries.ts';
import { serializeItem } from './serializeItem.ts';

const cursorSchema = z.tuple([timestampSchema, idSchema]);

export function formatItemCursor(item: Pick<Item, 'createdAt' | 'id'>): string {
  return `${item.createdAt}_${item.id}`;
}

/** A condition that holds for the items after `cursor` in descending order of `createdAt` and `id`. */
export function buildCursorCondition(cursor: string | undefined): Expression<SqlBool> {
  if (!cursor) {
    return sql.lit(true);
  }
  const { data: position } = cursorSchema.safeParse(cursor.split('_'));
  if (!position) {
    throw new ApiError('invalid_request', `cursor "${cursor}" is not the nextCursor of a page`);
  }
  const [createdAt, id] = position;
  return sql`(items.created_at, items.id) < (${new Date(createdAt)}, ${id})`;
}

export async function listItems(services: Services, user: User, query: ItemListQuery): Promise<ItemPage> {
  const rows = await runAsUser(services.database, user.id, (transaction) =>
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
  const items = rows.slice(0, query.limit).map((row) => serializeItem(services, row));
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > query.limit ? formatItemCursor(lastItem) : null };
}

export function getItem(services: Services, user: User, itemId: string): Promise<Item> {
  return runAsUser(services.database, user.id, (transaction) => readItem(services, transaction, itemId));
}
