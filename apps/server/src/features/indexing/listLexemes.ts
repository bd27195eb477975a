import {
  countWordOccurrences,
  formatUrls,
  joinBodyText,
  joinTagNames,
  listSearchableWords,
  type SearchableItem,
  type WordSetName,
} from '@save-search/text';
import type { ItemRow } from '../../database/tables/items.ts';
import { getLexemePrefix } from './lexemes.ts';

type IndexedItem = SearchableItem & Pick<ItemRow, 'ownerId' | 'ocrAlternateTexts' | 'destinationUrl'>;

const MIN_REPEATED_COUNT = 2;
const MIN_FREQUENT_COUNT = 4;
/** PostgreSQL limits the lexemes of a `tsvector` to 1 MiB. */
const MAX_VECTOR_BYTES = 1_000_000;

function limitToVectorSize(lexemes: string[]): string[] {
  let byteCount = 0;
  return lexemes.filter((lexeme) => {
    byteCount += Buffer.byteLength(lexeme);
    return byteCount <= MAX_VECTOR_BYTES;
  });
}

/** Returns the distinct lexemes of an item's search entry. */
export function listLexemes(item: IndexedItem): string[] {
  function toLexemes(wordSet: WordSetName, words: string[]): string[] {
    const prefix = getLexemePrefix(item.ownerId, wordSet);
    return [...new Set(words)].map((word) => prefix + word);
  }

  const titleWords = listSearchableWords(item.title);
  const alternateWords = listSearchableWords(
    [...item.ocrAlternateTexts, formatUrls(item.destinationUrl ?? '')].join(' '),
  );
  const bodyCounts = [...countWordOccurrences(listSearchableWords(joinBodyText(item)))];
  const selectBodyWords = (minCount: number): string[] =>
    bodyCounts.filter(([, count]) => count >= minCount).map(([word]) => word);

  return limitToVectorSize([
    ...toLexemes('title', titleWords),
    ...toLexemes('tags', listSearchableWords(joinTagNames(item))),
    ...toLexemes('all', [...titleWords, ...selectBodyWords(1), ...alternateWords]),
    ...toLexemes('repeated', selectBodyWords(MIN_REPEATED_COUNT)),
    ...toLexemes('frequent', selectBodyWords(MIN_FREQUENT_COUNT)),
  ]);
}
