import { getItemEndpoint } from '@save-search/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { hasErrorCode } from '../api/errors';
import { queryTextChunks } from '../cache/textChunks';
import { useDataLayer } from '../DataProvider';
import { EMPTY_ITEM_TEXT, type LibraryItemWithText } from '../libraryItem';
import { useEndpointQuery } from './useEndpoint';
import { useStoredTexts } from './useStoredTexts';

export interface ItemResult {
  /** Null while an uncached item loads, and on an error. */
  item: LibraryItemWithText | null;
  /** A cached item is available on the first render. Its text fields are null until they are read from disk. */
  isTextPending: boolean;
  /** Set only if there is no item to show. */
  error: Error | null;
  refetch: () => void;
}

/** One of the user's own items, live, from the cache or else from the server. */
export function useItem(requestedId: string): ItemResult {
  const { activity, cache } = useDataLayer();
  const id = useStore(activity, ({ remappedIds }) => remappedIds[requestedId] ?? requestedId);
  const cachedItem = useStore(cache, ({ itemsById }) => itemsById.get(id));
  const storedTexts = useStoredTexts(useMemo(() => queryTextChunks(cache.database, [id]), [cache, id]));
  const query = useEndpointQuery(getItemEndpoint, { params: { id } }, { enabled: !cachedItem, gcTime: 0 });
  const serverItem = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  const item = useMemo((): LibraryItemWithText | null => {
    if (cachedItem) {
      // An edit caches an item without its text, which `serverItem` then still provides.
      return { ...(storedTexts?.get(id) ?? serverItem ?? EMPTY_ITEM_TEXT), ...cachedItem };
    }
    return serverItem ? { ...serverItem, syncStatus: 'synced' } : null;
  }, [cachedItem, id, serverItem, storedTexts]);

  return {
    item,
    isTextPending: cachedItem !== undefined && storedTexts === null,
    error: item ? null : query.error,
    refetch: () => void query.refetch(),
  };
}
