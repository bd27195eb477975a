import { computeLengthFactor } from '@save-search/text';
import { sql } from 'kysely';
import { isAnyOf, type Transaction } from '../../database/database.ts';
import { itemTagList } from '../../database/itemColumns.ts';
import { indexedTextColumns } from './indexedColumns.ts';
import { listCountedWords } from './lexemes.ts';
import { listLexemes } from './listLexemes.ts';
import { updateTermCounts } from './termCounts.ts';

interface EntryWords {
  ownerId: string;
  words: string[];
}

/** Bounds the text in memory and the parameters of one statement. */
const BATCH_SIZE = 250;

async function deleteEntries(transaction: Transaction, itemIds: string[]): Promise<EntryWords[]> {
  const entries = await transaction
    .deleteFrom('searchEntries')
    .where(isAnyOf('itemId', itemIds))
    .returning(['ownerId', sql<string[]>`to_json(tsvector_to_array(search_vector))`.as('lexemes')])
    .execute();
  return entries.map(({ ownerId, lexemes }) => ({ ownerId, words: listCountedWords(ownerId, lexemes) }));
}

async function insertEntries(transaction: Transaction, itemIds: string[]): Promise<EntryWords[]> {
  const items = await transaction
    .selectFrom('items')
    .select(['id', 'ownerId', 'createdAt', 'deletedAt', 'title', 'note', 'ocrAlternateTexts', 'destinationUrl'])
    .select(['url', 'siteName', 'fileName', 'placeName', 'placeAddress', itemTagList.as('tags')])
    .select(indexedTextColumns)
    .where(isAnyOf('id', itemIds))
    .execute();
  // As a condition of the query, this would let the planner scan the partial index of all items outside Trash.
  const activeItems = items.filter((item) => item.deletedAt === null);
  const entries = activeItems.map((item) => {
    const lexemes = listLexemes(item);
    return { item, ownerId: item.ownerId, lexemes, words: listCountedWords(item.ownerId, lexemes) };
  });
  const rows = entries.map(({ item, lexemes, words }) => ({
    itemId: item.id,
    ownerId: item.ownerId,
    createdAt: item.createdAt,
    lengthFactor: computeLengthFactor(words.length),
    searchVector: sql<string>`array_to_tsvector(string_to_array(${lexemes.join(' ')}, ' '))`,
  }));
  if (rows.length > 0) {
    await transaction.insertInto('searchEntries').values(rows).execute();
  }
  return entries;
}

function listOwnerWords(entries: EntryWords[], ownerId: string): string[] {
  return entries.filter((entry) => entry.ownerId === ownerId).flatMap((entry) => entry.words);
}

async function indexBatch(transaction: Transaction, itemIds: string[]): Promise<void> {
  const oldEntries = await deleteEntries(transaction, itemIds);
  const newEntries = await insertEntries(transaction, itemIds);
  for (const ownerId of new Set([...oldEntries, ...newEntries].map((entry) => entry.ownerId))) {
    await updateTermCounts(transaction, ownerId, {
      addedWords: listOwnerWords(newEntries, ownerId),
      removedWords: listOwnerWords(oldEntries, ownerId),
    });
  }
}

/** Makes the search index match the current rows of `itemIds`. The caller has called `lockUser`. */
export async function indexItems(transaction: Transaction, itemIds: string[]): Promise<void> {
  for (let start = 0; start < itemIds.length; start += BATCH_SIZE) {
    await indexBatch(transaction, itemIds.slice(start, start + BATCH_SIZE));
  }
}
