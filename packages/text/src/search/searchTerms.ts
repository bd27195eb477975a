import computeEditDistance from 'damerau-levenshtein';
import type { Keyword } from './keywords.ts';
import { MIN_ROOT_LENGTH } from './wordForms.ts';

/** Words of a library, each with the number of items that contain it. */
export type LibraryVocabulary = Map<string, number>;

/** A keyword, resolved to the words of one library. */
export interface SearchTerm {
  /** The keyword's forms or, if `isCorrection` is set, the corrections of a typo. */
  words: string[];
  /** Words that start with this match too. */
  prefix: string | null;
  isCorrection: boolean;
  /** An estimate of the number of matching items. */
  itemCount: number;
}

const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MAX_CORRECTION_COUNT = 5;

function sumItemCounts(words: string[], vocabulary: LibraryVocabulary): number {
  return words.reduce((sum, word) => sum + (vocabulary.get(word) ?? 0), 0);
}

/**
 * Returns null if no word of the library matches `keyword`. `vocabulary` has at least the library's words that are
 * among the keyword's spellings or start with one of its roots.
 */
export function resolveKeyword(keyword: Keyword, vocabulary: LibraryVocabulary): SearchTerm | null {
  const candidates = [...vocabulary.keys()];
  const forms = candidates.filter((candidate) => keyword.isForm(candidate));
  const completions = candidates.filter(
    (candidate) => candidate.startsWith(keyword.word) && !forms.includes(candidate),
  );
  // `vocabulary` does not list the completions of a keyword without roots.
  const mayHaveCompletions = completions.length > 0 || keyword.roots.length === 0;
  const isPrefix = mayHaveCompletions && (keyword.isLast || forms.length === 0);
  if (forms.length === 0 && !isPrefix) {
    return null;
  }
  const itemCount = sumItemCounts(forms.length > 0 ? forms : completions, vocabulary);
  return { words: forms, prefix: isPrefix ? keyword.word : null, isCorrection: false, itemCount };
}

/** A word with a digit is an amount or a code, in which one character changes the meaning. */
export function getMaxTypoCount(word: string): number {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) {
    return 0;
  }
  return word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/**
 * Returns parts of `word`, one of which each of its corrections contains: "res", "ur" and "nt" for "resturant". There is
 * one more part than typos, and a letter is left out between parts, so that a transposition changes only one.
 */
export function listTypoFragments(word: string): string[] {
  const letters = [...word];
  const fragmentCount = getMaxTypoCount(word) + 1;
  const getStart = (index: number): number => Math.ceil((index * (letters.length + 1)) / fragmentCount);
  return Array.from({ length: fragmentCount }, (_, index) =>
    letters.slice(getStart(index), getStart(index + 1) - 1).join(''),
  );
}

/** Resolves a misspelled `keyword` to the nearest words of `vocabulary`. Returns null if none is near enough. */
export function correctKeyword({ word }: Keyword, vocabulary: LibraryVocabulary): SearchTerm | null {
  const maxTypoCount = getMaxTypoCount(word);
  const fragments = listTypoFragments(word);
  const corrections = [...vocabulary.keys()]
    .filter((candidate) => Math.abs(candidate.length - word.length) <= maxTypoCount)
    .filter((candidate) => fragments.some((fragment) => candidate.includes(fragment)))
    .map((candidate) => ({
      candidate,
      itemCount: vocabulary.get(candidate) ?? 0,
      typoCount: computeEditDistance(word, candidate).steps,
    }))
    .filter(({ typoCount }) => typoCount <= maxTypoCount)
    .sort((first, second) => first.typoCount - second.typoCount || second.itemCount - first.itemCount);
  const words = corrections.slice(0, MAX_CORRECTION_COUNT).map(({ candidate }) => candidate);
  if (words.length === 0) {
    return null;
  }
  return { words, prefix: null, isCorrection: true, itemCount: sumItemCounts(words, vocabulary) };
}

export function matchesTerm(word: string, { words, prefix }: Pick<SearchTerm, 'words' | 'prefix'>): boolean {
  return words.includes(word) || (prefix !== null && word.startsWith(prefix));
}

/** A very short prefix comes last, because its `itemCount` leaves out its many completions. */
export function findRarestTerm(terms: SearchTerm[]): SearchTerm | undefined {
  const estimateMatchCount = ({ prefix, itemCount }: SearchTerm): number =>
    prefix !== null && prefix.length < MIN_ROOT_LENGTH ? Number.MAX_SAFE_INTEGER : itemCount;
  return [...terms].sort((first, second) => estimateMatchCount(first) - estimateMatchCount(second))[0];
}
