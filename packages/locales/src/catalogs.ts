import type { Locale } from '@save-search/contract';
import { ar } from './ar/index.ts';
import { de } from './de/index.ts';
import { en } from './en/index.ts';

export interface Catalog {
  [key: string]: string | Catalog;
}

/** Metro's inline requires evaluate an import at its first use, so the phone evaluates only the catalogs it shows. */
const CATALOG_LOADERS: Record<Locale, () => Catalog> = {
  en: () => en,
  es: () => en,
  pt: () => en,
  fr: () => en,
  de: () => de,
  it: () => en,
  nl: () => en,
  id: () => en,
  hi: () => en,
  ar: () => ar,
};

export function loadCatalog(locale: Locale): Catalog {
  return CATALOG_LOADERS[locale]();
}
