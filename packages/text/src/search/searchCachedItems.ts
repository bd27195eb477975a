import type { Item, ParsedQuery, SearchCriteria } from '@save-search/contract';
import type { ParseContext } from '../parseContext.ts';
import { createMatchDescriber, type MatchDescription } from './describeMatch.ts';
import { findWordsByPrefix, hasWord, hasWordStart, prepareItemWords, type ItemWords } from './itemWords.ts';
import type { Keyword } from './keywords.ts';
import { matchesFilters } from './matchesFilters.ts';
import { parseQuery } from './parseQuery.ts';
import { planSearch, type SearchPlan } from './planSearch.ts';
import { computeLengthFactor, listScoreRules, type ScoreRule, type WordSetName } from './scoring.ts';
import { correctKeyword, getMaxTypoCount, resolveKeyword, type SearchTerm } from './searchTerms.ts';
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

function listMatchCandidates(itemWords: ItemWords, { spellings, roots }: Keyword): string[] {
  const words = findWordsByPrefix(itemWords, roots);
  return words.concat(spellings.filter((spelling) => !words.includes(spelling) && hasWord(itemWords, spelling)));
}

function resolveTerm(keyword: Keyword, library: ItemWords[]): SearchTerm | null {
  const term = resolveKeyword(keyword, countWords(library.flatMap((words) => listMatchCandidates(words, keyword))));
  if (term || getMaxTypoCount(keyword.word) === 0) {
    return term;
  }
  return correctKeyword(keyword, countWords(library.flatMap((words) => listCorrectionCandidates(words, keyword))));
}

function holdsInWords(itemWords: string[], { words, prefix }: ScoreRule): boolean {
  const hasWholeWord = words.some((word) => itemWords.includes(word));
  return prefix === null ? hasWholeWord : !hasWholeWord && itemWords.some((word) => word.startsWith(prefix));
}

function holdsInAllWords(itemWords: ItemWords, { words, prefix }: ScoreRule): boolean {
  const hasWholeWord = words.some((word) => hasWord(itemWords, word));
  return prefix === null ? hasWholeWord : !hasWholeWord && hasWordStart(itemWords, prefix);
}

/** The prepared text has each word once, so the rules for repeated words never hold. */
const RULE_TESTS: Record<WordSetName, (itemWords: ItemWords, rule: ScoreRule) => boolean> = {
  all: holdsInAllWords,
  title: ({ title }, rule) => holdsInWords(title, rule),
  tags: ({ tags }, rule) => holdsInWords(tags, rule),
  repeated: () => false,
  frequent: () => false,
};

function selectHeldRules(item: Item, rules: ScoreRule[]): ScoreRule[] {
  const itemWords = prepareItemWords(item);
  return rules.filter((rule) => RULE_TESTS[rule.wordSet](itemWords, rule));
}

function scoreItem(item: Item, rules: ScoreRule[]): number {
  const lengthFactor = computeLengthFactor(prepareItemWords(item).wordCount);
  return selectHeldRules(item, rules).reduce(
    (sum, rule) => sum + rule.fixedScore + rule.lengthScaledScore * lengthFactor,
    0,
  );
}

function rankItems<CachedItem extends Item>(items: CachedItem[], plan: SearchPlan, terms: SearchTerm[]): CachedItem[] {
  const rules = listScoreRules(terms, items.length);
  const matchRules = rules.filter((rule) => rule.wordSet === 'all');
  const matches = items
    .filter(
      (item) => matchesFilters(item, plan.filters) && selectHeldRules(item, matchRules).length >= plan.minMatchCount,
    )
    .map((item) => ({ item, score: scoreItem(item, rules) }))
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
