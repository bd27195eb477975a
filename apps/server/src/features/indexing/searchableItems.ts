import { MAX_INDEXED_TEXT_LENGTH } from '@save-search/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isAnyOf, type Transaction } from '../../database/database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { selectItemSummaries } from '../items/itemQueries.ts';
import { TEXT_COLUMNS, type ItemWithTextRow } from '../items/serializeItem.ts';

/** Selects those of `itemIds` that are outside Trash, without the extracted text that is too far in to be indexed. */
export function selectSearchableItems(
  transaction: Transaction,
  itemIds: string[],
): SelectQueryBuilder<Tables, 'items', ItemWithTextRow> {
  const textColumns = TEXT_COLUMNS.map((column) =>
    sql<string | null>`substr(${sql.ref(column)}, 1, ${MAX_INDEXED_TEXT_LENGTH})`.as(column),
  );
  return selectItemSummaries(transaction)
    .select(textColumns)
    .where(isAnyOf('id', itemIds))
    .where('deletedAt', 'is', null);
}
