import type { Locale } from '@save-search/contract';
import { ar } from './ar/index.ts';
import { de } from './de/index.ts';
import { en } from './en/index.ts';
import { es } from './es/index.ts';
import { fr } from './fr/index.ts';
import { hi } from './hi/index.ts';
import { id } from './id/index.ts';
import { it } from './it/index.ts';
import { nl } from './nl/index.ts';
import { pt } from './pt/index.ts';

export interface Catalog {
  [key: string]: string | Catalog;
}

/** Metro's inline requires evaluate an import at its first use, so the phone evaluates only the catalogs it shows. */
const CATALOG_LOADERS: Record<Locale, () => Catalog> = {
  en: () => en,
  es: () => es,
  pt: () => pt,
  fr: () => fr,
  de: () => de,
  it: () => it,
  nl: () => nl,
  id: () => id,
  hi: () => hi,
  ar: () => ar,
};

export function loadCatalog(locale: Locale): Catalog {
  return CATALOG_LOADERS[locale]();
}
