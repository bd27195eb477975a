import { getTagKey, TEXT_FIELDS, type Item, type ItemFilters } from '@save-search/contract';
import { expressionBuilder, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import { itemTagList } from '../../database/itemColumns.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { SigningServices } from '../../http/signedUrls.ts';
import { serializeItem, SUMMARY_COLUMNS, type ItemSummaryRow, type ItemWithTextRow } from './serializeItem.ts';

export class ItemNotFoundError extends ApiError {
  constructor(itemId: string) {
    super('not_found', `Item ${itemId} does not exist`);
  }
}

/** Selects the rows that `serializeItemSummary` takes. */
export function selectItemSummaries(database: Database): SelectQueryBuilder<Tables, 'items', ItemSummaryRow> {
  return database.selectFrom('items').select(SUMMARY_COLUMNS).select(itemTagList.as('tags'));
}

/** Selects the rows that `serializeItem` takes. */
export function selectItems(database: Database): SelectQueryBuilder<Tables, 'items', ItemWithTextRow> {
  return selectItemSummaries(database).select(TEXT_FIELDS);
}

/** A condition on `items` that holds for the rows that pass every filter. */
export function buildFilterCondition({ tag, type, source, dateFrom, dateTo }: ItemFilters): Expression<SqlBool> {
  const builder = expressionBuilder<Tables, 'items'>();
  const conditions: Expression<SqlBool>[] = [];
  if (type) {
    conditions.push(builder('items.type', '=', type));
  }
  if (source) {
    conditions.push(builder('items.source', '=', source));
  }
  if (dateFrom) {
    conditions.push(builder('items.createdAt', '>=', new Date(dateFrom)));
  }
  if (dateTo) {
    conditions.push(builder('items.createdAt', '<', new Date(dateTo)));
  }
  if (tag) {
    const taggedItemIds = builder
      .selectFrom('itemTags')
      .innerJoin('tags', 'tags.id', 'itemTags.tagId')
      .select('itemTags.itemId')
      .where('tags.nameKey', '=', getTagKey(tag));
    conditions.push(builder('items.id', 'in', taggedItemIds));
  }
  return builder.and(conditions);
}

/** `transaction` comes from `runAsUser`, which limits the query to that user's items. */
export async function readItem(services: SigningServices, transaction: Transaction, itemId: string): Promise<Item> {
  const row = await selectItems(transaction)
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow(() => new ItemNotFoundError(itemId));
  return serializeItem(services, row);
}
