import type { SearchResult } from '@save-search/contract';
import { createMatchDescriber, type SearchTerm } from '@save-search/text';
import type { Transaction } from '../../database/database.ts';
import type { SigningServices } from '../../http/signedUrls.ts';
import { selectSearchableItems } from '../indexing/searchableItems.ts';
import { serializeItemSummary } from '../items/serializeItem.ts';

/** Returns the items of `itemIds` in that order, each with its snippet and highlights for `terms`. */
export async function readResults(
  services: SigningServices,
  transaction: Transaction,
  itemIds: string[],
  terms: SearchTerm[],
): Promise<SearchResult[]> {
  const describeMatch = createMatchDescriber(terms);
  const rows = await selectSearchableItems(transaction, itemIds).execute();
  return rows
    .sort((first, second) => itemIds.indexOf(first.id) - itemIds.indexOf(second.id))
    .map((row) => {
      const { ocrText, transcript, articleText, documentText, ...summaryRow } = row;
      return { item: serializeItemSummary(services, summaryRow), ...describeMatch(row) };
    });
}
