import type { Archive } from '@save-search/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { pinItem, saveReadingPosition } from '../actions/readerActions';
import { NOT_LIVE, URL_RENEWAL_INTERVAL_MS } from '../api/queryClient';
import { loadArchive } from '../cache/archives';
import { useDataLayer } from '../DataProvider';
import type { LibraryItemWithText } from '../libraryItem';
import { useItem } from './useItem';

export interface ReaderContent {
  item: LibraryItemWithText;
  /** Null if the item has no permanent copy, or if it is neither on disk nor reachable. Show `articleText` then. */
  archive: Archive | null;
  /** The last saved position when the reader opened, or 0. */
  initialPosition: number;
}

interface ReaderResult {
  /** Null while loading, and on an error. */
  content: ReaderContent | null;
  error: Error | null;
  refetch: () => void;
  /** Writes to the database, so call it when scrolling ends. The reader chooses the unit of `position`. */
  savePosition: (position: number) => void;
}

/** Also pins the item, which keeps it and its archive available offline. */
export function useReaderContent(requestedId: string): ReaderResult {
  const data = useDataLayer();
  const { api, cache, device } = data;
  const { item, isTextPending, error, refetch } = useItem(requestedId);
  const itemId = item?.id ?? requestedId;

  const archiveQuery = useQuery({
    queryKey: ['archive', itemId],
    queryFn: item?.hasArchive ? (): Promise<Archive> => loadArchive(api, device.files, item) : skipToken,
    enabled: !isTextPending,
    gcTime: 0,
    // At the first reading the images have signed URLs, which would expire during a long article.
    refetchInterval: URL_RENEWAL_INTERVAL_MS,
    meta: NOT_LIVE,
  });
  const archive = archiveQuery.data ?? null;
  const isPending = isTextPending || (archiveQuery.isLoading && !archiveQuery.isFetched);

  useEffect(() => {
    if (item) {
      pinItem(data, item).catch(device.monitoring.reportError);
    }
  }, [data, device, item]);

  const initialPosition = useMemo(
    () => cache.getState().itemRecords.get(itemId)?.getColumn('reading_position') ?? 0,
    [cache, itemId],
  );
  const savePosition = useCallback(
    (position: number) => {
      saveReadingPosition(cache, itemId, position).catch(device.monitoring.reportError);
    },
    [cache, device, itemId],
  );

  return { content: item && !isPending ? { item, archive, initialPosition } : null, error, refetch, savePosition };
}
