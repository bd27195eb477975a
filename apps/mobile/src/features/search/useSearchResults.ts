import type { SearchCriteria } from '@save-search/contract';
import { hasFilters } from '@save-search/text';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { useLocalItemResolver } from '../../data/hooks/useLocalItemResolver';
import type { LibraryItem } from '../../data/libraryItem';
import { mergeResults, type MergedResults } from './mergeResults';
import { useCachedSearch } from './useCachedSearch';
import { useServerSearch } from './useServerSearch';

export interface SearchResults extends MergedResults {
  /** The criteria that these results answer. */
  criteria: SearchCriteria;
  relatedItems: LibraryItem[];
}

export interface SearchState {
  /** False without a query and without filters. */
  isActive: boolean;
  /** Null until there is something to show. */
  results: SearchResults | null;
  /** The cache has no match and the server has not answered. `results` are then those of the previous criteria. */
  isWaiting: boolean;
  isLoadingMore: boolean;
  /** Why the server's results are missing while the phone is online. */
  error: Error | null;
  loadMore: () => void;
  retrySearch: () => void;
}

export function hasMatches({ hits, relatedItems }: SearchResults): boolean {
  return hits.length > 0 || relatedItems.length > 0;
}

export function useSearchResults(criteria: SearchCriteria): SearchState {
  const isOffline = useIsOffline();
  const resolveItem = useLocalItemResolver();
  const isActive = criteria.q.trim() !== '' || hasFilters(criteria);
  const cachedResults = useCachedSearch(criteria);
  const { pages, relatedItems, isPending, error, ...paging } = useServerSearch(criteria, {
    isEnabled: isActive && !isOffline,
  });

  const currentResults = useMemo((): SearchResults | null => {
    if (!isActive || !cachedResults) {
      return null;
    }
    const { hits, parsedQuery, totalCount } = mergeResults(cachedResults, pages ?? []);
    // The server still returns an item whose deletion is in the outbox.
    const activeHits = hits
      .map((hit) => ({ ...hit, item: resolveItem(hit.item) }))
      .filter(({ item }) => item.deletedAt === null);
    const hitIds = new Set(hits.map(({ item }) => item.id));
    return {
      criteria,
      parsedQuery,
      hits: activeHits,
      totalCount: totalCount - (hits.length - activeHits.length),
      relatedItems: (relatedItems ?? [])
        .map(resolveItem)
        .filter((item) => item.deletedAt === null && !hitIds.has(item.id)),
    };
  }, [cachedResults, criteria, isActive, pages, relatedItems, resolveItem]);

  // Keeping the previous results prevents "No results" from flashing before the server's matches.
  const isWaiting = isPending && !(currentResults && hasMatches(currentResults));
  const [settledResults, setSettledResults] = useState(currentResults);

  // `criteria` changes in a deferred render, which a keystroke can discard. `VirtualList` crashes on data from a
  // discarded render, so it receives the results only after their render has committed.
  useLayoutEffect(() => {
    if (!isWaiting) {
      setSettledResults(currentResults);
    }
  }, [currentResults, isWaiting]);

  return { ...paging, isActive, isWaiting, results: settledResults, error: isOffline ? null : error };
}
