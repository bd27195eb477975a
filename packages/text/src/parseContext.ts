import type { Locale } from '@save-search/contract';

/** The language, time zone and time against which a parser resolves a user's words. */
export interface ParseContext {
  locale: Locale;
  timezone: string;
  now: Date;
}
