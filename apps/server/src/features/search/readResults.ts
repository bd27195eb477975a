import { TEXT_FIELDS, type SearchResult } from '@save-search/contract';
import { createMatchDescriber, findRarestTerm, type SearchTerm } from '@save-search/text';
import { sql } from 'kysely';
import { isAnyOf, type Transaction } from '../../database/database.ts';
import type { SigningServices } from '../../http/signedUrls.ts';
import { indexedTextColumns } from '../indexing/indexedColumns.ts';
import { selectItemSummaries } from '../items/itemQueries.ts';
import { serializeItemSummary, type ItemWithTextRow } from '../items/serializeItem.ts';

interface ResultSelection {
  itemIds: string[];
  terms: SearchTerm[];
  isQuestion: boolean;
}

/** Reads items with only an excerpt of each extracted text, around the rarest of `terms`. */
function readExcerptRows(transaction: Transaction, { itemIds, terms }: ResultSelection): Promise<ItemWithTextRow[]> {
  const rarestTerm = findRarestTerm(terms);
  const wordStart = rarestTerm?.prefix ?? rarestTerm?.words[0] ?? null;
  return selectItemSummaries(transaction)
    .select(TEXT_FIELDS.map((column) => sql<string | null>`cut_excerpt(${sql.ref(column)}, ${wordStart})`.as(column)))
    .where(isAnyOf('id', itemIds))
    .execute();
}

/**
 * Returns the items of `itemIds` in that order, each with its snippet and highlights. Transferring whole articles takes
 * longer than the search, so it is done only for a question's best passage and where an excerpt shows no match.
 */
export async function readResults(
  services: SigningServices,
  transaction: Transaction,
  selection: ResultSelection,
): Promise<SearchResult[]> {
  const { itemIds, terms, isQuestion } = selection;
  const describeMatch = createMatchDescriber(terms);
  const toResult = (row: ItemWithTextRow): SearchResult => ({
    item: serializeItemSummary(services, row),
    ...describeMatch(row),
  });

  const excerptRows = isQuestion ? [] : await readExcerptRows(transaction, selection);
  const results = excerptRows
    .map(toResult)
    .filter(({ snippet, titleRanges }) => terms.length === 0 || snippet !== null || titleRanges.length > 0);

  const remainingIds = itemIds.filter((itemId) => !results.some(({ item }) => item.id === itemId));
  if (remainingIds.length > 0) {
    const fullRows = await selectItemSummaries(transaction)
      .select(indexedTextColumns)
      .where(isAnyOf('id', remainingIds))
      .execute();
    results.push(...fullRows.map(toResult));
  }
  return results.sort((first, second) => itemIds.indexOf(first.item.id) - itemIds.indexOf(second.item.id));
}
