import type { ItemType } from '@save-search/contract';

export const TIME_UNITS = ['day', 'week', 'month', 'year'] as const;
export type TimeUnit = (typeof TIME_UNITS)[number];

export const PERIOD_KINDS = [
  'today',
  'yesterday',
  'currentUnit',
  'previousUnit',
  'recentUnits',
  'unitsAgo',
  'currentWeekend',
  'previousWeekend',
  'currentWeekday',
  'weekday',
  'previousMonth',
  'monthOfPreviousYear',
  'calendarDate',
] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export const RANGE_KINDS = ['during', 'since', 'after', 'before'] as const;
export type RangeKind = (typeof RANGE_KINDS)[number];

/**
 * The search vocabulary of one language. Each phrase is a regular expression over lowercase words and single spaces.
 * Accents are ignored, and an apostrophe or a hyphen is written as a space.
 */
export interface QueryGrammar {
  types: Record<ItemType, string>;
  /** The plural that names all receipts, and the tag that the taxonomy gives each one. */
  receipts: { phrase: string; tagName: string };
  units: Record<TimeUnit, string>;
  /** Comma-separated phrases, from January. */
  months: string;
  /** Comma-separated phrases, from Monday. */
  weekdays: string;
  /** Comma-separated phrases, from one. */
  counts: string;
  /** Phrases with the placeholders `{unit}`, `{count}`, `{weekday}`, `{day}`, `{month}` and `{year}`. */
  periods: Record<PeriodKind, string[]>;
  /** Phrases with the placeholder `{period}`. */
  ranges: Record<RangeKind, string>;
  /** Space-separated words that make a query a question. They are not searched for. */
  questionWords: string;
  /** Space-separated words that are searched for only in a query without other words. */
  stopWords: string;
}
