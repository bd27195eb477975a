import { emptyTrashEndpoint } from '@save-search/contract';
import { ApiError } from '../api/errors';
import { discardEntry } from '../cache/outboxWrites';
import type { DataLayer } from '../dataLayer';
import { isSaveChange, type OutboxEntry } from '../outbox/change';

function isPendingRestore({ change, errorCode }: OutboxEntry): boolean {
  return errorCode === null && change.kind === 'edit' && change.edit.isDeleted === false;
}

/** Needs the network. Queued changes are sent first, so that the server deletes the items that the user saw in Trash. */
export async function emptyTrash({ api, cache, sync }: DataLayer): Promise<void> {
  await sync.syncItems();
  const { outbox, itemRecords, itemsById } = cache.getState();
  if (outbox.some((entry) => isPendingRestore(entry) && itemRecords.has(entry.itemId))) {
    throw new ApiError('conflict', 'The server has not applied a queued restore');
  }

  await api.callEndpoint(emptyTrashEndpoint, {});
  for (const entry of outbox) {
    if (isSaveChange(entry.change) && itemsById.get(entry.itemId)?.deletedAt) {
      await discardEntry(cache, entry);
    }
  }
  await sync.syncItems();
}
