import type { ScoreRule, SearchTerm, WordSetName } from '@save-search/text';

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

/** The tokenizer's words have no quote or backslash to escape. */
function formatOperand(ownerId: string, wordSet: WordSetName, word: string): string {
  return `'${getLexemePrefix(ownerId, wordSet)}${word}'`;
}

/** Returns the `tsquery` of the entries for which a rule holds. */
export function formatRuleQuery(ownerId: string, { wordSet, words, prefix }: ScoreRule): string {
  const operands = words.map((word) => formatOperand(ownerId, wordSet, word));
  return prefix === null
    ? operands.join(' | ')
    : [`${formatOperand(ownerId, wordSet, prefix)}:*`, ...operands].join(' & !');
}

/** Returns the `tsquery` of the entries that match a term. */
export function formatTermQuery(ownerId: string, { words, prefix }: SearchTerm): string {
  const operands = words.map((word) => formatOperand(ownerId, 'all', word));
  return (prefix === null ? operands : [`${formatOperand(ownerId, 'all', prefix)}:*`, ...operands]).join(' | ');
}
