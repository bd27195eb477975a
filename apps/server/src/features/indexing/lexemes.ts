import type { ScoreRule, WordSetName } from '@save-search/text';

/** Counted once for every indexed item, so its `itemCount` is the size of the library. No text produces it. */
export const LIBRARY_SIZE_WORD = '*';

const OWNER_PREFIX_LENGTH = 4;
const WORD_SET_CODES: Record<WordSetName, string> = { all: 'a', repeated: 'r', frequent: 'f', title: 't', tags: 'g' };

/**
 * A lexeme is this prefix and a word. The start of `ownerId` keeps other users' items out of the index ranges that a
 * search scans. It is no access check: users can share it.
 */
export function getLexemePrefix(ownerId: string, wordSet: WordSetName): string {
  return ownerId.slice(0, OWNER_PREFIX_LENGTH) + WORD_SET_CODES[wordSet];
}

/** Returns the words that an entry with `lexemes` counts for in `search_terms`. */
export function listCountedWords(ownerId: string, lexemes: string[]): string[] {
  const prefix = getLexemePrefix(ownerId, 'all');
  const words = lexemes.filter((lexeme) => lexeme.startsWith(prefix)).map((lexeme) => lexeme.slice(prefix.length));
  return [LIBRARY_SIZE_WORD, ...words];
}

/** Returns the `tsquery` of `rule`. The tokenizer's words have no quote or backslash to escape. */
export function formatTextQuery(ownerId: string, rule: ScoreRule): string {
  const lexemePrefix = getLexemePrefix(ownerId, rule.wordSet);
  const { prefix } = rule;
  const otherWords = rule.words.filter((word) => prefix === null || !word.startsWith(prefix));
  const operands = otherWords.map((word) => `'${lexemePrefix}${word}'`);
  return (prefix === null ? operands : [...operands, `'${lexemePrefix}${prefix}':*`]).join(' | ');
}
