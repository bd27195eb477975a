import type { ParsedQuery } from '@save-search/contract';
import { DateTime } from 'luxon';
import type { ParseContext } from '../parseContext.ts';
import { findRuleValue, getGrammar, type CompiledGrammar, type Rule } from './compileGrammar.ts';
import type { PeriodKind, RangeKind } from './grammars/queryGrammar.ts';
import { resolvePeriod, type Period } from './periods.ts';

type DateRange = Pick<ParsedQuery, 'dateFrom' | 'dateTo'>;

/** A phrase that a grammar knows. `value` is undefined if it is no usable filter: "June 2099". */
export interface PhraseMatch<Value> {
  value: Value | undefined;
}

const ABBREVIATION_LENGTH = 3;

function parseDigits(digits: string | undefined): number | undefined {
  return digits === undefined ? undefined : Number(digits);
}

/** A day that does not exist is unusable, and so is a future period, in which nothing can have been saved. */
function parsePeriod(
  phrase: string,
  rules: Rule<PeriodKind>[],
  grammar: CompiledGrammar,
  context: ParseContext,
): PhraseMatch<Period> | undefined {
  const rule = rules.find(({ pattern }) => pattern.test(phrase));
  if (!rule) {
    return undefined;
  }
  const groups = rule.pattern.exec(phrase)?.groups ?? {};
  const fields = {
    unit: findRuleValue(grammar.units, groups.unit),
    count: findRuleValue(grammar.counts, groups.count) ?? parseDigits(groups.count),
    weekday: findRuleValue(grammar.weekdays, groups.weekday),
    day: parseDigits(groups.day),
    month: findRuleValue(grammar.months, groups.month),
    year: parseDigits(groups.year),
  };
  const now = DateTime.fromJSDate(context.now, { zone: context.timezone });
  const period = resolvePeriod(rule.value, fields, now);
  const isExistingDay = fields.day === undefined || fields.day === period.start.day;
  return { value: isExistingDay && period.start <= now ? period : undefined };
}

function toDateRange(kind: RangeKind, { value: period }: PhraseMatch<Period>): PhraseMatch<DateRange> {
  if (!period) {
    return { value: undefined };
  }
  const start = period.start.toJSDate().toISOString();
  const end = period.end.toJSDate().toISOString();
  const ranges: Record<RangeKind, DateRange> = {
    during: { dateFrom: start, dateTo: end },
    since: { dateFrom: start },
    after: { dateFrom: end },
    before: { dateTo: start },
  };
  return { value: ranges[kind] };
}

/** Parses a phrase that can only be a date: "last week", "June 2025", "in May" or "since Friday". */
export function parseDateRange(
  phrase: string,
  grammar: CompiledGrammar,
  context: ParseContext,
): PhraseMatch<DateRange> | undefined {
  const wholePeriod = parsePeriod(phrase, grammar.periods, grammar, context);
  if (wholePeriod) {
    return toDateRange('during', wholePeriod);
  }
  const rule = grammar.ranges.find(({ pattern }) => pattern.test(phrase));
  if (!rule) {
    return undefined;
  }
  const periodPhrase = rule.pattern.exec(phrase)?.groups?.period ?? '';
  const periodRules = [...grammar.periods, ...grammar.bareDates, grammar.bareWeekday];
  const period = parsePeriod(periodPhrase, periodRules, grammar, context);
  return period && toDateRange(rule.value, period);
}

/** Parses a month or year that could also be a keyword: "may" or "2025". */
export function parseBareDate(
  phrase: string,
  grammar: CompiledGrammar,
  context: ParseContext,
): PhraseMatch<DateRange> | undefined {
  // An English abbreviation can be a word of the user's language: "fotos del mar".
  if (grammar !== getGrammar(context.locale) && phrase.length <= ABBREVIATION_LENGTH) {
    return undefined;
  }
  const period = parsePeriod(phrase, grammar.bareDates, grammar, context);
  return period && toDateRange('during', period);
}
