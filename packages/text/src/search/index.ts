export { createMatchDescriber, type MatchDescription } from './describeMatch.ts';
export { findWordRanges } from './highlights.ts';
export { formatUrls, joinBodyText, joinTagNames, type SearchableItem } from './itemFields.ts';
export { prepareItemWords } from './itemWords.ts';
export type { Keyword } from './keywords.ts';
export { matchesFilters } from './matchesFilters.ts';
export { parseQuery } from './parseQuery.ts';
export { hasFilters, planSearch, type SearchPlan, type SearchStrategy } from './planSearch.ts';
export { computeLengthFactor, listScoreRules, type ScoreRule, type WordSetName } from './scoring.ts';
export { searchCachedItems, type CachedSearch } from './searchCachedItems.ts';
export {
  correctKeyword,
  findRarestTerm,
  getMaxTypoCount,
  listTypoFragments,
  resolveKeyword,
  type SearchTerm,
  type LibraryVocabulary,
} from './searchTerms.ts';
export { countWordOccurrences, listSearchableWords } from './tokenizer.ts';
