import type { Item } from '@save-search/contract';
import type { ItemCache } from '../cache/itemCache';
import { prepareItemUpserts, updateItemRecord } from '../cache/itemWrites';
import type { CacheSnapshot } from '../cache/snapshot';
import type { SyncContext } from '../sync/syncContext';
import { enqueueDownloads } from '../sync/syncState';

/** False for a pinned item, and for a save that the server has not received. */
function canBePinned({ itemRecords, itemsById }: CacheSnapshot, itemId: string): boolean {
  const record = itemRecords.get(itemId);
  return record ? !record.getColumn('is_pinned') : !itemsById.has(itemId);
}

/** Keeps `item` in the cache after it leaves the window. */
export async function pinItem({ cache, syncState }: SyncContext, item: Item): Promise<void> {
  if (!canBePinned(cache.getState(), item.id)) {
    return;
  }
  await cache.writeBatch(({ itemsById }) => (itemsById.has(item.id) ? [] : prepareItemUpserts(cache, [item])));
  await updateItemRecord(cache, item.id, { is_pinned: true });
  // A pull that ran before the pin can have skipped a change of the item.
  await enqueueDownloads(syncState, [item]);
}

export function saveReadingPosition(cache: ItemCache, itemId: string, position: number): Promise<void> {
  return updateItemRecord(cache, itemId, { reading_position: position });
}
