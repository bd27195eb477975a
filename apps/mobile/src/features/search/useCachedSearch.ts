import type { SearchCriteria } from '@save-search/contract';
import { prepareItemWords, searchCachedItems } from '@save-search/text';
import { useEffect, useMemo } from 'react';
import { useSearchableItems } from '../../data/hooks/useSearchableItems';
import type { LibraryItemWithText } from '../../data/libraryItem';
import { useFormatter, useLocale } from '../../ui';
import type { CachedResults } from './mergeResults';

/** Half of a frame at 60 Hz. */
const PREPARATION_SLICE_MS = 8;

/** Normalizes the text of `items` between frames, so that the first keystroke does not wait for all of it. */
function useWordPreparation(items: LibraryItemWithText[] | null): void {
  useEffect(() => {
    const remainingItems = [...(items ?? [])];
    const timer = setInterval(() => {
      const deadline = Date.now() + PREPARATION_SLICE_MS;
      while (Date.now() < deadline) {
        const item = remainingItems.shift();
        if (!item) {
          clearInterval(timer);
          return;
        }
        prepareItemWords(item);
      }
    }, 0);
    return () => clearInterval(timer);
  }, [items]);
}

/** Searches the cached items, unsynced changes included. Returns null until their text has been read from disk. */
export function useCachedSearch(criteria: SearchCriteria): CachedResults | null {
  const locale = useLocale();
  const { timezone } = useFormatter();
  const items = useSearchableItems();
  useWordPreparation(items);

  return useMemo(() => {
    if (!items) {
      return null;
    }
    const search = searchCachedItems(items, criteria, { locale, timezone, now: new Date() });
    const hits = search.items.map((item) => ({
      item,
      isSynced: item.syncStatus === 'synced',
      describeMatch: () => search.describeMatch(item),
    }));
    return { hits, parsedQuery: search.parsedQuery };
  }, [criteria, items, locale, timezone]);
}
