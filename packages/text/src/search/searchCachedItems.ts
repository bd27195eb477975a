import type { Item, ParsedQuery, SearchCriteria } from '@save-search/contract';
import type { ParseContext } from '../parseContext.ts';
import { createMatchDescriber, type MatchDescription } from './describeMatch.ts';
import { findWordsByPrefix, hasWordStart, prepareItemWords, type ItemWords } from './itemWords.ts';
import type { Keyword } from './keywords.ts';
import { matchesFilters } from './matchesFilters.ts';
import { parseQuery } from './parseQuery.ts';
import { planSearch, type SearchPlan } from './planSearch.ts';
import { computeLengthFactor, listScoreRules, type ScoreRule, type WordSetName } from './scoring.ts';
import { correctKeyword, matchesTerm, resolveKeyword, type SearchTerm } from './searchTerms.ts';
import { countWords } from './tokenizer.ts';

export interface CachedSearch<CachedItem> {
  /** Every match, best first. */
  items: CachedItem[];
  parsedQuery: ParsedQuery;
  /** Gives the rest of a `SearchResult`. It reads the item's full text, so call it for visible rows only. */
  describeMatch: (item: CachedItem) => MatchDescription;
}

/** A typo is corrected to a word with the same first two letters or, in titles and tags, the same first letter. */
function listCorrectionCandidates(itemWords: ItemWords, { word }: Keyword): string[] {
  const headingWords = [...itemWords.title, ...itemWords.tags].filter((other) => other.startsWith(word.charAt(0)));
  return [...new Set([...headingWords, ...findWordsByPrefix(itemWords, [word.slice(0, 2)])])];
}

function resolveTerm(keyword: Keyword, library: ItemWords[]): SearchTerm | null {
  const prefixes = [...new Set([...keyword.spellings, ...keyword.roots])];
  return (
    resolveKeyword(keyword, countWords(library.flatMap((itemWords) => findWordsByPrefix(itemWords, prefixes)))) ??
    correctKeyword(keyword, countWords(library.flatMap((itemWords) => listCorrectionCandidates(itemWords, keyword))))
  );
}

/** The prepared text has each word once, so the rules for repeated words never hold. */
const RULE_TESTS: Record<WordSetName, (itemWords: ItemWords, rule: ScoreRule) => boolean> = {
  all: (itemWords, { words, prefix }) =>
    (prefix !== null && hasWordStart(itemWords, prefix)) || words.some((word) => hasWordStart(itemWords, `${word} `)),
  title: ({ title }, rule) => title.some((word) => matchesTerm(word, rule)),
  tags: ({ tags }, rule) => tags.some((word) => matchesTerm(word, rule)),
  repeated: () => false,
  frequent: () => false,
};

function scoreItem(itemWords: ItemWords, rules: ScoreRule[]): { score: number; matchCount: number } {
  const lengthFactor = computeLengthFactor(itemWords.wordCount);
  const heldRules = rules.filter((rule) => RULE_TESTS[rule.wordSet](itemWords, rule));
  return {
    score: heldRules.reduce((sum, rule) => sum + rule.fixedScore + rule.lengthScaledScore * lengthFactor, 0),
    matchCount: heldRules.reduce((sum, rule) => sum + rule.matchCount, 0),
  };
}

function rankItems<CachedItem extends Item>(items: CachedItem[], plan: SearchPlan, terms: SearchTerm[]): CachedItem[] {
  const rules = listScoreRules(terms, items.length);
  const matches = items
    .filter((item) => matchesFilters(item, plan.filters))
    .map((item) => ({ item, ...scoreItem(prepareItemWords(item), rules) }))
    .filter(({ matchCount }) => matchCount >= plan.minMatchCount)
    .sort((first, second) => second.score - first.score);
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
    const terms = plan.keywords.flatMap((keyword) => resolveTerm(keyword, items.map(prepareItemWords)) ?? []);
    const matches = rankItems(items, plan, terms);
    if (matches.length > 0) {
      return { items: matches, parsedQuery: plan.parsedQuery, describeMatch: createMatchDescriber(terms) };
    }
  }
  return { items: [], parsedQuery, describeMatch: createMatchDescriber([]) };
}
