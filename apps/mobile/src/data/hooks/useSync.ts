import type { ErrorCode, ItemKey } from '@save-search/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { discardEntry, updateEntry } from '../cache/outboxWrites';
import { OLDER_PAGES_KEY } from '../cache/uncachedItems';
import { useDataLayer } from '../DataProvider';
import type { LibraryItem } from '../libraryItem';
import { getUserText, type Change } from '../outbox/change';

export interface RejectedChange {
  id: string;
  kind: Change['kind'];
  errorCode: ErrorCode;
  /** Null if the item no longer exists. */
  item: LibraryItem | null;
  /** What the user typed or chose. Empty for a change such as a deletion. */
  userText: string;
  retryChange: () => Promise<void>;
  discardChange: () => Promise<void>;
}

/** The changes that the server refused, oldest first. Each stays until the user retries or discards it. */
export function useRejectedChanges(): RejectedChange[] {
  const { cache, sync } = useDataLayer();
  const { outbox, itemsById } = useStore(cache);

  return useMemo(
    () =>
      outbox.flatMap((entry) => {
        if (entry.errorCode === null) {
          return [];
        }
        return {
          id: entry.id,
          kind: entry.change.kind,
          errorCode: entry.errorCode,
          item: itemsById.get(entry.itemId) ?? null,
          userText: getUserText(entry.change),
          retryChange: () =>
            updateEntry(cache, entry.id, { error_code: null, failure_count: 0 }).then(sync.requestSync),
          discardChange: () => discardEntry(cache, entry),
        };
      }),
    [cache, itemsById, outbox, sync],
  );
}

/** The changes that wait to be sent. */
export function usePendingChangeCount(): number {
  return useStore(useDataLayer().cache, ({ outbox }) => outbox.filter((entry) => entry.errorCode === null).length);
}

/** The pending and the rejected changes: all that a sign-out would delete. */
export function useUnsyncedChangeCount(): number {
  return useStore(useDataLayer().cache, ({ outbox }) => outbox.length);
}

/** Runs from 0 to 1 while the item's file is uploaded, and is null otherwise. */
export function useUploadProgress(itemId: string): number | null {
  return useStore(useDataLayer().activity, ({ upload }) => (upload?.itemId === itemId ? upload.fraction : null));
}

/** Calls `listener` with the existing item when the server finds that a save is a duplicate. */
export function useDuplicateListener(listener: (existingItem: ItemKey) => void): void {
  const { activity } = useDataLayer();
  const handleDuplicate = useEffectEvent(listener);
  useEffect(
    () =>
      activity.subscribe(({ lastDuplicate }, previousActivity) => {
        if (lastDuplicate && lastDuplicate !== previousActivity.lastDuplicate) {
          handleDuplicate(lastDuplicate);
        }
      }),
    [activity],
  );
}

/** For pull to refresh: syncs now and reads the mounted queries again. */
export function useRefreshLibrary(): UseMutationResult<void, Error, void> {
  const { queryClient, sync } = useDataLayer();
  return useMutation({
    mutationFn: async () => {
      sync.requestRefresh();
      await sync.syncItems();
      await queryClient.invalidateQueries({ queryKey: [OLDER_PAGES_KEY] });
    },
  });
}
