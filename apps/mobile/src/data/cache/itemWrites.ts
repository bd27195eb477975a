import type { Model } from '@nozbe/watermelondb';
import type { Item, ItemSummary } from '@save-search/contract';
import { TEMPORARY_DIRECTORY } from '../../device/files';
import { toItemSummary } from '../libraryItem';
import { getItemDirectory, ITEMS_DIRECTORY, UPLOADS_DIRECTORY } from '../storage/filePaths';
import { ItemRecord } from '../storage/records';
import type { ItemCache } from './itemCache';
import type { CacheSnapshot } from './snapshot';
import { prepareTextReplacement, queryTextChunks } from './textChunks';

export function prepareSummaryUpsert(cache: ItemCache, item: ItemSummary): Model {
  const columns = { summary_json: JSON.stringify(toItemSummary(item)) };
  return (
    cache.getState().itemRecords.get(item.id)?.prepareColumnUpdate(columns) ??
    cache.database.get(ItemRecord.table).prepareCreateFromDirtyRaw({ id: item.id, ...columns })
  );
}

/** Only the sync cycle overwrites a cached item. Its requests run in sequence, so no response is outdated. */
export async function prepareItemUpserts(cache: ItemCache, items: Item[]): Promise<Model[]> {
  const textRecords = await prepareTextReplacement(cache.database, items);
  return [...textRecords, ...items.map((item) => prepareSummaryUpsert(cache, item))];
}

/** Does nothing if the item is not cached. */
export function updateItemRecord(
  cache: ItemCache,
  itemId: string,
  columns: Parameters<ItemRecord['prepareColumnUpdate']>[0],
): Promise<void> {
  return cache.writeBatch(({ itemRecords }) => {
    const record = itemRecords.get(itemId);
    return record ? [record.prepareColumnUpdate(columns)] : [];
  });
}

/** Removes the selected items with their text and files, but not their outbox entries. */
export async function removeItems(
  cache: ItemCache,
  selectRecords: (snapshot: CacheSnapshot) => ItemRecord[],
): Promise<void> {
  let itemIds: string[] = [];
  await cache.writeBatch(async (snapshot) => {
    const records = selectRecords(snapshot);
    itemIds = records.map((record) => record.id);
    const chunks = itemIds.length === 0 ? [] : await queryTextChunks(cache.database, itemIds).fetch();
    return [...records, ...chunks].map((record) => record.prepareDestroyPermanently());
  });
  await Promise.all(itemIds.map((itemId) => cache.files.deletePath(getItemDirectory(itemId))));
}

export async function clearCache(cache: ItemCache): Promise<void> {
  await cache.writeBatch(({ outbox }) => outbox.map((entry) => entry.record.prepareDestroyPermanently()));
  await removeItems(cache, ({ itemRecords }) => [...itemRecords.values()]);
  for (const directory of [ITEMS_DIRECTORY, UPLOADS_DIRECTORY, TEMPORARY_DIRECTORY]) {
    await cache.files.deletePath(directory);
  }
}
