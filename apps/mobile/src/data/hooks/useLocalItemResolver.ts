import type { ItemSummary } from '@save-search/contract';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useDataLayer } from '../DataProvider';
import { toSyncedItem, type LibraryItem } from '../libraryItem';

/** Returns a function that gives an item of a server response its unsynced changes and its local thumbnail. */
export function useLocalItemResolver(): (item: ItemSummary) => LibraryItem {
  const itemsById = useStore(useDataLayer().cache, (snapshot) => snapshot.itemsById);
  return useCallback((item) => itemsById.get(item.id) ?? toSyncedItem(item), [itemsById]);
}
