import type { ItemFilters, ItemKey } from '@save-search/contract';
import { matchesFilters } from '@save-search/text';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { NOT_LIVE, URL_RENEWAL_INTERVAL_MS } from '../api/queryClient';
import { compareLastDeletedFirst, compareNewestFirst, isInWindow } from '../cache/itemOrder';
import type { CacheSnapshot } from '../cache/snapshot';
import { fetchOlderPage, OLDER_PAGES_KEY, type ListSelection, type OlderPage } from '../cache/uncachedItems';
import { useDataLayer } from '../DataProvider';
import type { LibraryItem } from '../libraryItem';
import { useIsOffline } from './useIsOffline';

/** With fewer cached matches than this, older items are read without waiting for a scroll. */
const MIN_INITIAL_ITEM_COUNT = 30;
const TRASH_SELECTION: ListSelection = { collection: 'trash' };

export interface ItemList {
  items: LibraryItem[];
  /** There is nothing to show yet, and items may still arrive. */
  isPending: boolean;
  /** Why the list can be incomplete: the first sync or a page of older items failed. `loadMore` retries. */
  error: Error | null;
  isLoadingMore: boolean;
  /** For `onEndReached`. Does nothing at the end of the library. */
  loadMore: () => void;
}

function matchesSelection(item: LibraryItem, selection: ListSelection): boolean {
  return (item.deletedAt !== null) === (selection.collection === 'trash') && matchesFilters(item, selection);
}

interface CacheWindow {
  /** Null if the window holds the whole library, and before the first pull. */
  windowStart: ItemKey | null;
  isWindowComplete: boolean;
  /** Why the window is incomplete. */
  syncError: Error | null;
}

function useCacheWindow({ itemsById }: CacheSnapshot): CacheWindow {
  const { activity, syncState } = useDataLayer();
  const windowStart = useStore(syncState, ({ cursor }) => cursor?.windowStart ?? null);
  const isWindowComplete = useStore(
    syncState,
    ({ cursor, downloadQueue }) => cursor !== null && downloadQueue.every(({ id }) => itemsById.has(id)),
  );
  const syncError = useStore(activity, (state) => (isWindowComplete ? null : state.syncError));
  return { windowStart, isWindowComplete, syncError };
}

function useOlderPages(
  selection: ListSelection,
  { isNeeded }: { isNeeded: boolean },
): UseInfiniteQueryResult<InfiniteData<OlderPage>> {
  const { api, syncState } = useDataLayer();
  return useInfiniteQuery({
    queryKey: [OLDER_PAGES_KEY, selection],
    queryFn: async ({ pageParam }: { pageParam: string | null }): Promise<OlderPage> => {
      const windowStart = syncState.getState().cursor?.windowStart;
      return windowStart ? fetchOlderPage(api, selection, windowStart, pageParam) : { items: [], nextCursor: null };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: (query) => isNeeded || query.state.status !== 'pending',
    gcTime: 0,
    staleTime: Infinity,
    refetchInterval: URL_RENEWAL_INTERVAL_MS,
    meta: NOT_LIVE,
  });
}

/** An old pinned item appears when the pages reach it, so that no page is inserted above a visible row. */
function omitUnreachedItems(
  cachedItems: LibraryItem[],
  olderItems: LibraryItem[],
  windowStart: ItemKey | null,
): LibraryItem[] {
  const listEnd = olderItems.at(-1) ?? windowStart;
  return cachedItems.filter((item) => isInWindow(item, windowStart) || isInWindow(item, listEnd));
}

function useSelectedItems(selection: ListSelection): ItemList {
  const { cache, sync } = useDataLayer();
  const snapshot = useStore(cache);
  const isOffline = useIsOffline();
  const { windowStart, isWindowComplete, syncError } = useCacheWindow(snapshot);

  const cachedItems = useMemo(
    () => snapshot.items.filter((item) => matchesSelection(item, selection)),
    [snapshot, selection],
  );
  const olderPages = useOlderPages(selection, {
    isNeeded: windowStart !== null && isWindowComplete && cachedItems.length < MIN_INITIAL_ITEM_COUNT,
  });
  const pages = olderPages.data?.pages;
  const hasMore = windowStart !== null && (!pages || olderPages.hasNextPage);
  const canLoadMore = hasMore && !isOffline && !olderPages.isError;

  const items = useMemo(() => {
    const olderItems = (pages ?? []).flatMap((page) => page.items);
    const uncachedItems = olderItems.filter(
      (item) => !snapshot.itemsById.has(item.id) && matchesSelection(item, selection),
    );
    if (selection.collection === 'trash') {
      return [...cachedItems, ...uncachedItems].sort(compareLastDeletedFirst);
    }
    const listedItems = canLoadMore ? omitUnreachedItems(cachedItems, olderItems, windowStart) : cachedItems;
    return [...listedItems, ...uncachedItems].sort(compareNewestFirst);
  }, [cachedItems, canLoadMore, pages, selection, snapshot, windowStart]);

  function loadMore(): void {
    if (syncError) {
      sync.requestSync();
    } else if (olderPages.isRefetchError) {
      void olderPages.refetch();
    } else if (hasMore && isWindowComplete && !olderPages.isFetching) {
      void olderPages.fetchNextPage();
    }
  }

  const isLoading = (!isWindowComplete && !syncError) || olderPages.isLoading || olderPages.isFetchingNextPage;
  return {
    items,
    isPending: isLoading && items.length === 0,
    error: syncError ?? olderPages.error,
    isLoadingMore: isLoading && items.length > 0,
    loadMore,
  };
}

/** The library, newest first. Cached items are live and available at once; older ones come from the server. */
export function useLibraryItems({ tag, type, source, dateFrom, dateTo }: ItemFilters = {}): ItemList {
  const selection = useMemo<ListSelection>(
    () => ({ collection: 'library', tag, type, source, dateFrom, dateTo }),
    [tag, type, source, dateFrom, dateTo],
  );
  return useSelectedItems(selection);
}

/** The items in Trash, last deleted first. */
export function useTrashItems(): ItemList {
  return useSelectedItems(TRASH_SELECTION);
}
