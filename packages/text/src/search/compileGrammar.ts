import { ITEM_TYPES, type ItemType, type Locale } from '@save-search/contract';
import { QUERY_GRAMMARS } from './grammars/index.ts';
import {
  PERIOD_KINDS,
  RANGE_KINDS,
  TIME_UNITS,
  type PeriodKind,
  type QueryGrammar,
  type RangeKind,
  type TimeUnit,
} from './grammars/queryGrammar.ts';
import { foldCharacters, splitWords } from './tokenizer.ts';

/** `pattern` matches a whole phrase of normalized words. */
export interface Rule<Value> {
  pattern: RegExp;
  value: Value;
}

export interface CompiledGrammar {
  types: Rule<ItemType>[];
  tagNames: Rule<string>[];
  units: Rule<TimeUnit>[];
  months: Rule<number>[];
  weekdays: Rule<number>[];
  counts: Rule<number>[];
  periods: Rule<PeriodKind>[];
  /** A month or a year by itself. */
  bareDates: Rule<PeriodKind>[];
  bareWeekday: Rule<PeriodKind>;
  ranges: Rule<RangeKind>[];
  questionWords: Set<string>;
  /** Includes `questionWords`. */
  stopWords: Set<string>;
}

/** Example: "{month}". */
const PLACEHOLDER = /\{([a-z]+)\}/g;
const LIST_SEPARATOR = /,\s+/;

const compiledGrammars = new Map<Locale, CompiledGrammar>();

function compileGrammar(grammar: QueryGrammar): CompiledGrammar {
  const months = grammar.months.split(LIST_SEPARATOR);
  const weekdays = grammar.weekdays.split(LIST_SEPARATOR);
  const counts = grammar.counts.split(LIST_SEPARATOR);
  const placeholders: Record<string, string> = {
    unit: Object.values(grammar.units).join('|'),
    count: ['[1-9][0-9]?', ...counts].join('|'),
    weekday: weekdays.join('|'),
    day: '[0-3]?[0-9]',
    month: months.join('|'),
    year: '20[0-9][0-9]',
    period: '.+',
  };

  function createRule<Value>(phrase: string, value: Value): Rule<Value> {
    const source = phrase.replace(PLACEHOLDER, (_match, name: string) => `(?<${name}>${placeholders[name]})`);
    return { pattern: new RegExp(`^(?:${foldCharacters(source)})$`), value };
  }

  return {
    types: ITEM_TYPES.map((type) => createRule(grammar.types[type], type)),
    tagNames: [createRule(grammar.receipts.phrase, grammar.receipts.tagName)],
    units: TIME_UNITS.map((unit) => createRule(grammar.units[unit], unit)),
    months: months.map((phrase, index) => createRule(phrase, index + 1)),
    weekdays: weekdays.map((phrase, index) => createRule(phrase, index + 1)),
    counts: counts.map((phrase, index) => createRule(phrase, index + 1)),
    periods: PERIOD_KINDS.flatMap((kind) => grammar.periods[kind].map((phrase) => createRule(phrase, kind))),
    bareDates: [createRule('{month}', 'calendarDate'), createRule('{year}', 'calendarDate')],
    bareWeekday: createRule('{weekday}', 'weekday'),
    ranges: RANGE_KINDS.map((kind) => createRule(grammar.ranges[kind], kind)),
    questionWords: new Set(splitWords(grammar.questionWords)),
    stopWords: new Set(splitWords(`${grammar.questionWords} ${grammar.stopWords}`)),
  };
}

export function getGrammar(locale: Locale): CompiledGrammar {
  const grammar = compiledGrammars.get(locale) ?? compileGrammar(QUERY_GRAMMARS[locale]);
  compiledGrammars.set(locale, grammar);
  return grammar;
}

/** Returns the grammar of `locale`, then the English one, which applies in every locale. */
export function getGrammars(locale: Locale): CompiledGrammar[] {
  return [...new Set<Locale>([locale, 'en'])].map(getGrammar);
}

export function findRuleValue<Value>(rules: Rule<Value>[], phrase = ''): Value | undefined {
  return rules.find((rule) => rule.pattern.test(phrase))?.value;
}

export function isStopWord(word: string, locale: Locale): boolean {
  return getGrammars(locale).some((grammar) => grammar.stopWords.has(word));
}
