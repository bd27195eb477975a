import type { ItemFilters, Locale, ParsedQuery, SearchCriteria } from '@save-search/contract';
import { getGrammars } from './compileGrammar.ts';
import { formatUrls } from './itemFields.ts';
import { listKeywords, type Keyword } from './keywords.ts';
import { splitWords } from './tokenizer.ts';

/** One interpretation of a query. */
export interface SearchPlan {
  parsedQuery: ParsedQuery;
  /** The request's filters together with those of `parsedQuery`. */
  filters: ItemFilters;
  /** Without keywords, the results are all items that pass `filters`, newest first. */
  keywords: Keyword[];
  /** How many of `keywords` a result must match. */
  minMatchCount: number;
  /** The lowest score of a result, as a share of the best result's score. */
  minRelativeScore: number;
}

export interface SearchStrategy {
  /** In order of preference. The first plan that has results answers the query. */
  plans: SearchPlan[];
  /** What the response reports if no plan has results. */
  parsedQuery: ParsedQuery;
  isQuestion: boolean;
}

const MIN_QUESTION_KEYWORD_COUNT = 2;
/** Without a question mark, fewer words are keywords: "doctor who episodes". */
const MIN_QUESTION_WORD_COUNT = 4;
const FINAL_QUESTION_MARK = /[?؟]\s*$/;
/** The shares of the keywords that a partial match needs. */
const QUESTION_MATCH_SHARE = 0.25;
const KEYWORD_MATCH_SHARE = 0.5;
/** A fallback has filter words among its keywords, and "photos" alone must not answer "boiler photos". */
const FALLBACK_MATCH_SHARE = 0.6;
const MIN_PARTIAL_RELATIVE_SCORE = 0.4;

function detectQuestion(query: string, locale: Locale): boolean {
  const words = splitWords(query);
  const hasQuestionWord = getGrammars(locale).some(({ questionWords }) =>
    words.some((word) => questionWords.has(word)),
  );
  return FINAL_QUESTION_MARK.test(query) || (hasQuestionWord && words.length >= MIN_QUESTION_WORD_COUNT);
}

export function hasFilters({ tag, type, source, dateFrom, dateTo }: ItemFilters): boolean {
  return [tag, type, source, dateFrom, dateTo].some(Boolean);
}

/** Leaves out the parsed filters that `criteria` ignores or replaces. */
function selectAppliedFilters(
  { text, type, tag, dateFrom, dateTo }: ParsedQuery,
  criteria: SearchCriteria,
): ParsedQuery {
  const ignoredFilters = [criteria.ignoredFilters ?? []].flat();
  return {
    text,
    type: criteria.type || ignoredFilters.includes('type') ? undefined : type,
    tag: criteria.tag || ignoredFilters.includes('tag') ? undefined : tag,
    ...(criteria.dateFrom || criteria.dateTo || ignoredFilters.includes('date') ? {} : { dateFrom, dateTo }),
  };
}

function createPlan(parsedQuery: ParsedQuery, criteria: SearchCriteria, locale: Locale): SearchPlan {
  const filters = {
    source: criteria.source,
    type: criteria.type ?? parsedQuery.type,
    tag: criteria.tag ?? parsedQuery.tag,
    dateFrom: criteria.dateFrom ?? parsedQuery.dateFrom,
    dateTo: criteria.dateTo ?? parsedQuery.dateTo,
  };
  const keywords = listKeywords(formatUrls(parsedQuery.text), locale);
  return { parsedQuery, filters, keywords, minMatchCount: keywords.length, minRelativeScore: 0 };
}

function allowPartialMatches(plan: SearchPlan, matchShare: number): SearchPlan {
  const minMatchCount = Math.ceil(plan.keywords.length * matchShare);
  return minMatchCount < plan.minMatchCount
    ? { ...plan, minMatchCount, minRelativeScore: MIN_PARTIAL_RELATIVE_SCORE }
    : plan;
}

/** Lists `parsedQuery`, then the same with its tag as a keyword, then all of `query` as keywords. */
function listInterpretations(parsedQuery: ParsedQuery, query: string): ParsedQuery[] {
  const { text, tag, ...otherFilters } = parsedQuery;
  const interpretations = [parsedQuery];
  if (tag && hasFilters(otherFilters)) {
    interpretations.push({ text: `${text} ${tag}`.trim(), ...otherFilters });
  }
  if (hasFilters(parsedQuery) || text === '') {
    interpretations.push({ text: query.trim() });
  }
  return interpretations;
}

/** Decides how the server and the phone search for `criteria`. `parserResult` is the parse of `criteria.q`. */
export function planSearch(criteria: SearchCriteria, parserResult: ParsedQuery, locale: Locale): SearchStrategy {
  const parsedQuery = selectAppliedFilters(parserResult, criteria);
  const strictPlans = listInterpretations(parsedQuery, criteria.q)
    .map((interpretation) => createPlan(interpretation, criteria, locale))
    .filter((plan) => plan.keywords.length > 0 || hasFilters(plan.filters));

  const keywordCount = strictPlans[0]?.keywords.length ?? 0;
  const isQuestion = keywordCount >= MIN_QUESTION_KEYWORD_COUNT && detectQuestion(criteria.q, locale);
  if (isQuestion) {
    const plans = strictPlans.map((plan) => allowPartialMatches(plan, QUESTION_MATCH_SHARE));
    return { plans, parsedQuery, isQuestion };
  }

  const partialPlans = strictPlans.map((plan) =>
    allowPartialMatches(plan, plan.parsedQuery === parsedQuery ? KEYWORD_MATCH_SHARE : FALLBACK_MATCH_SHARE),
  );
  return { plans: [...new Set([...strictPlans, ...partialPlans])], parsedQuery, isQuestion };
}
