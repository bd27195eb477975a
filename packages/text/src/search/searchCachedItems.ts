import type { Item, ParsedQuery, SearchCriteria } from '@save-search/contract';
import type { ParseContext } from '../parseContext.ts';
import { createMatchDescriber, type MatchDescription } from './describeMatch.ts';
import { findWordsByPrefix, hasWord, hasWordStart, prepareItemWords, type ItemWords } from './itemWords.ts';
import type { Keyword } from './keywords.ts';
import { matchesFilters } from './matchesFilters.ts';
import { parseQuery } from './parseQuery.ts';
import { planSearch, type SearchPlan } from './planSearch.ts';
import { computeLengthFactor, listScoreRules, type ScoreRule } from './scoring.ts';
import { correctKeyword, getMaxTypoCount, resolveKeyword, type SearchTerm } from './searchTerms.ts';
import { countWordOccurrences } from './tokenizer.ts';

export interface CachedSearch<CachedItem> {
  /** Every match, best first. */
  items: CachedItem[];
  parsedQuery: ParsedQuery;
  /** Gives the rest of a `SearchResult`. It reads the item's full text, so call it for visible rows only. */
  describeMatch: (item: CachedItem) => MatchDescription;
}

/** A typo is corrected to a word with the same first two letters or, in titles and tags, the same first letter. */
function listCorrectionCandidates(library: ItemWords[], { word }: Keyword): string[] {
  const firstLetter = word.charAt(0);
  const firstTwoLetters = word.slice(0, 2);
  const differsInSecondLetter = (other: string): boolean =>
    other.startsWith(firstLetter) && !other.startsWith(firstTwoLetters);
  return library.flatMap((itemWords) =>
    findWordsByPrefix(itemWords, firstTwoLetters).concat(itemWords.titleAndTags.filter(differsInSecondLetter)),
  );
}

/** Lists a word once for each item that has it. */
function listMatchCandidates(library: ItemWords[], { spellings, roots }: Keyword): string[] {
  const rootedWords = roots.flatMap((root) => library.flatMap((itemWords) => findWordsByPrefix(itemWords, root)));
  const otherSpellings = [...new Set(spellings)]
    .filter((spelling) => !roots.some((root) => spelling.startsWith(root)))
    .flatMap((spelling) => library.filter((itemWords) => hasWord(itemWords, spelling)).map(() => spelling));
  return rootedWords.concat(otherSpellings);
}

function resolveTerm(keyword: Keyword, library: ItemWords[]): SearchTerm | null {
  const term = resolveKeyword(keyword, countWordOccurrences(listMatchCandidates(library, keyword)));
  if (term || getMaxTypoCount(keyword.word) === 0) {
    return term;
  }
  return correctKeyword(keyword, countWordOccurrences(listCorrectionCandidates(library, keyword)));
}

function holdsInWords(itemWords: string[], { words, prefix }: ScoreRule): boolean {
  const hasWholeWord = words.some((word) => itemWords.includes(word));
  return prefix === null ? hasWholeWord : !hasWholeWord && itemWords.some((word) => word.startsWith(prefix));
}

function holdsInAllWords(itemWords: ItemWords, { words, prefix }: ScoreRule): boolean {
  const isInItem = (word: string): boolean => hasWord(itemWords, word);
  return prefix === null ? words.some(isInItem) : hasWordStart(itemWords, prefix) && !words.some(isInItem);
}

/**
 * Returns a function that gives an item's score, or null if it matches fewer than `minMatchCount` terms. The prepared
 * text has each word once, so the rules for repeated words never hold.
 */
function createScorer(rules: ScoreRule[], minMatchCount: number): (itemWords: ItemWords) => number | null {
  const matchRules = rules.filter((rule) => rule.wordSet === 'all');
  const titleRules = rules.filter((rule) => rule.wordSet === 'title');
  const tagRules = rules.filter((rule) => rule.wordSet === 'tags');
  return (itemWords) => {
    const heldMatchRules = matchRules.filter((rule) => holdsInAllWords(itemWords, rule));
    if (heldMatchRules.length < minMatchCount) {
      return null;
    }
    const lengthFactor = computeLengthFactor(itemWords.wordCount);
    return heldMatchRules
      .concat(titleRules.filter((rule) => holdsInWords(itemWords.title, rule)))
      .concat(tagRules.filter((rule) => holdsInWords(itemWords.tags, rule)))
      .reduce((sum, rule) => sum + rule.fixedScore + rule.lengthScaledScore * lengthFactor, 0);
  };
}

function rankItems<CachedItem extends Item>(items: CachedItem[], plan: SearchPlan, terms: SearchTerm[]): CachedItem[] {
  const computeScore = createScorer(listScoreRules(terms, items.length), plan.minMatchCount);
  const matches: { item: CachedItem; score: number }[] = [];
  for (const item of items) {
    const score = computeScore(prepareItemWords(item));
    if (score !== null && matchesFilters(item, plan.filters)) {
      matches.push({ item, score });
    }
  }
  matches.sort((first, second) => second.score - first.score);
  const minScore = (matches[0]?.score ?? 0) * plan.minRelativeScore;
  return matches.filter(({ score }) => score >= minScore).map(({ item }) => item);
}

/** Searches `items`, which are outside Trash and newest first, as the server does, but without embeddings. */
export function searchCachedItems<CachedItem extends Item>(
  items: CachedItem[],
  criteria: SearchCriteria,
  context: ParseContext,
): CachedSearch<CachedItem> {
  const { plans, parsedQuery } = planSearch(criteria, parseQuery(criteria.q, context), context.locale);
  for (const plan of plans) {
    const library = items.map(prepareItemWords);
    const terms = plan.keywords.flatMap((keyword) => resolveTerm(keyword, library) ?? []);
    const matches = rankItems(items, plan, terms);
    if (matches.length > 0) {
      return { items: matches, parsedQuery: plan.parsedQuery, describeMatch: createMatchDescriber(terms) };
    }
  }
  return { items: [], parsedQuery, describeMatch: createMatchDescriber([]) };
}
