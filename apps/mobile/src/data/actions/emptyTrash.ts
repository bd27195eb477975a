import { emptyTrashEndpoint } from '@save-search/contract';
import { ApiError } from '../api/errors';
import { discardEntry } from '../cache/outboxWrites';
import type { CacheSnapshot } from '../cache/snapshot';
import type { DataLayer } from '../dataLayer';
import { isSaveChange, type OutboxEntry } from '../outbox/change';

/** Lists the restores, pending or rejected, of items that are still in the server's Trash. */
export function listUnappliedRestores({ outbox, itemRecords }: CacheSnapshot): OutboxEntry[] {
  const restores = outbox.filter(({ change }) => change.kind === 'edit' && change.edit.isDeleted === false);
  return restores.filter(({ itemId }) => itemRecords.get(itemId)?.parseSummary().deletedAt);
}

/** Lists the unsent saves that the user has moved to Trash. */
function listDeletedSaves({ outbox, itemsById }: CacheSnapshot): OutboxEntry[] {
  return outbox.filter((entry) => isSaveChange(entry.change) && itemsById.get(entry.itemId)?.deletedAt);
}

/** Sends the outbox. Throws if the server's Trash still holds an item that the user has restored. */
async function syncTrash({ cache, sync }: DataLayer): Promise<void> {
  // An upload can be running, and its item's deletion is sent only after it.
  if (listDeletedSaves(cache.getState()).some((entry) => entry.change.kind === 'upload')) {
    await sync.syncUploads();
  }
  await sync.syncItems();

  const [unappliedRestore] = listUnappliedRestores(cache.getState());
  if (unappliedRestore) {
    const { errorCode, itemId } = unappliedRestore;
    throw new ApiError(errorCode ?? 'conflict', `The server has not restored item ${itemId}`);
  }
}

/** Permanently deletes the items that the user sees in Trash. Needs the network. */
export async function emptyTrash(data: DataLayer): Promise<void> {
  const { api, cache, sync } = data;
  await syncTrash(data);
  const deletedSaves = listDeletedSaves(cache.getState());

  await api.callEndpoint(emptyTrashEndpoint, {});
  for (const entry of deletedSaves) {
    await discardEntry(cache, entry);
  }
  await sync.syncItems();
}
