import type { SearchTerm } from './searchTerms.ts';

/** A set of an item's words. `all` includes the others; `repeated` and `frequent` have those that occur more often. */
export type WordSetName = 'all' | 'repeated' | 'frequent' | 'title' | 'tags';

/**
 * Without a `prefix`, a rule holds for an item that has one of `words` in `wordSet`. With one, it holds for an item that
 * has a completion of `prefix` there and none of `words`. An item's score is
 * `sum(fixedScore) + sum(lengthScaledScore) * computeLengthFactor(wordCount)` over the rules that hold for it.
 */
export interface ScoreRule extends Pick<SearchTerm, 'words' | 'prefix'> {
  wordSet: WordSetName;
  fixedScore: number;
  lengthScaledScore: number;
}

/** The first three add up to a step function that approximates the term frequency saturation of BM25. */
const WORD_SET_WEIGHTS = [
  { wordSet: 'all', fixed: 0, lengthScaled: 1, scoresCompletions: true },
  { wordSet: 'repeated', fixed: 0, lengthScaled: 0.35, scoresCompletions: false },
  { wordSet: 'frequent', fixed: 0, lengthScaled: 0.35, scoresCompletions: false },
  { wordSet: 'title', fixed: 1.2, lengthScaled: 0, scoresCompletions: true },
  { wordSet: 'tags', fixed: 0.8, lengthScaled: 0, scoresCompletions: true },
] as const;

/** The shares of a whole word's score that a completion and a corrected typo get. */
const COMPLETION_SHARE = 0.4;
const CORRECTION_SHARE = 0.6;

const TYPICAL_WORD_COUNT = 100;
const LENGTH_INFLUENCE = 0.3;

/** A match counts less in an item with many distinct words. */
export function computeLengthFactor(distinctWordCount: number): number {
  return 1 / (1 - LENGTH_INFLUENCE + LENGTH_INFLUENCE * Math.sqrt(distinctWordCount / TYPICAL_WORD_COUNT));
}

/** The inverse document frequency of BM25. */
function computeRarity(term: SearchTerm, libraryItemCount: number): number {
  const itemCount = Math.min(term.itemCount, libraryItemCount);
  return Math.log(1 + (libraryItemCount - itemCount + 0.5) / (itemCount + 0.5));
}

function listTermRules(term: SearchTerm, libraryItemCount: number): ScoreRule[] {
  const termWeight = computeRarity(term, libraryItemCount) * (term.isCorrection ? CORRECTION_SHARE : 1);
  return WORD_SET_WEIGHTS.flatMap(({ wordSet, fixed, lengthScaled, scoresCompletions }) => {
    const createRule = (prefix: string | null, share: number): ScoreRule => ({
      wordSet,
      words: term.words,
      prefix,
      fixedScore: fixed * termWeight * share,
      lengthScaledScore: lengthScaled * termWeight * share,
    });
    const hasCompletionRule = scoresCompletions && term.prefix !== null;
    return hasCompletionRule ? [createRule(null, 1), createRule(term.prefix, COMPLETION_SHARE)] : [createRule(null, 1)];
  });
}

/** For each term that an item matches, exactly one rule of the word set `all` holds. */
export function listScoreRules(terms: SearchTerm[], libraryItemCount: number): ScoreRule[] {
  return terms
    .flatMap((term) => listTermRules(term, libraryItemCount))
    .filter((rule) => rule.words.length > 0 || rule.prefix !== null);
}
