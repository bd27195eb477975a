import type { ImportSource } from '@save-search/contract';
import type { Directory } from './importRecord.ts';

export type LinkSource = Exclude<ImportSource, 'whatsapp'>;

/** The directories that browsers create without marking them by an attribute. */
const BROWSER_NAMES_BY_LOCALE = {
  en: ['favorites', 'favourites', 'bookmarks menu', 'other bookmarks', 'mobile bookmarks', 'other favorites'],
  es: ['favoritos', 'menú de marcadores', 'otros marcadores', 'marcadores del móvil'],
  pt: ['menu de favoritos', 'outros favoritos', 'outros marcadores'],
  fr: ['favoris', 'menu signets', 'autres favoris', 'favoris sur mobile'],
  de: ['favoriten', 'lesezeichenmenü', 'weitere lesezeichen', 'mobile lesezeichen'],
  it: ['preferiti', 'menu segnalibri', 'altri preferiti'],
  nl: ['favorieten', 'bladwijzermenu', 'andere bladwijzers'],
  id: ['favorit', 'menu penanda', 'bookmark lain'],
  hi: ['पसंदीदा', 'अन्य बुकमार्क'],
  ar: ['المفضلة', 'الإشارات الأخرى'],
};

const BUILT_IN_NAMES: Record<LinkSource, string[]> = {
  pocket: ['unread', 'read archive'],
  instapaper: ['unread', 'archive', 'starred'],
  raindrop: ['unsorted'],
  bookmarks: ['unlabeled', 'imported', ...Object.values(BROWSER_NAMES_BY_LOCALE).flat()],
};

export function buildDirectory(source: LinkSource, name: string): Directory {
  return { name: name.trim(), isBuiltIn: BUILT_IN_NAMES[source].includes(name.trim().normalize().toLowerCase()) };
}
