import type { Locale } from '@save-search/contract';
import { en } from './en.ts';
import type { Taxonomy } from './taxonomy.ts';

export * from './taxonomy.ts';

export const TAXONOMIES: Record<Locale, Taxonomy> = {
  en,
  es: en,
  pt: en,
  fr: en,
  de: en,
  it: en,
  nl: en,
  id: en,
  hi: en,
  ar: en,
};
