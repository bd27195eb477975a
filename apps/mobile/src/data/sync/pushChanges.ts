import type { ErrorCode, Item } from '@save-search/contract';
import { isRefusal } from '../api/errors';
import { prepareItemUpserts } from '../cache/itemWrites';
import { discardEntry, prepareEntryRemap, updateEntry } from '../cache/outboxWrites';
import { getUserText, isSaveChange, type OutboxEntry } from '../outbox/change';
import { getUploadPath } from '../storage/filePaths';
import { sendChange } from './sendChange';
import type { SyncContext } from './syncContext';
import { enqueueDownloads } from './syncState';

const MAX_INTERNAL_ERROR_COUNT = 5;

/** Returns the oldest pending entry of each item. The entries after a rejected save wait for its retry. */
function listSendableEntries(outbox: OutboxEntry[]): OutboxEntry[] {
  const firstEntries = new Map<string, OutboxEntry>();
  for (const entry of outbox) {
    if (!firstEntries.has(entry.itemId) && (entry.errorCode === null || isSaveChange(entry.change))) {
      firstEntries.set(entry.itemId, entry);
    }
  }
  return [...firstEntries.values()].filter((entry) => entry.errorCode === null);
}

/** Replaces `sentEntry` by the server's `item`, in one transaction. */
async function recordSuccess(context: SyncContext, sentEntry: OutboxEntry, item: Item): Promise<void> {
  const { activity, cache, syncState } = context;
  const isUpload = sentEntry.change.kind === 'upload';
  const isDuplicate = item.id !== sentEntry.itemId;
  if (isDuplicate) {
    activity.setState(({ remappedIds }) => ({
      remappedIds: { ...remappedIds, [sentEntry.itemId]: item.id },
      lastDuplicate: { id: item.id, createdAt: item.createdAt },
    }));
  }

  await cache.writeBatch(async ({ itemRecords, outbox }) => {
    // An upload runs beside the sync cycle, so its response can be older than the cached item.
    const itemUpserts = isUpload && itemRecords.has(item.id) ? [] : await prepareItemUpserts(cache, [item]);
    const sentEntries = outbox.filter((entry) => entry.id === sentEntry.id);
    const laterEntries = outbox.filter((entry) => entry.itemId === sentEntry.itemId && entry.id !== sentEntry.id);
    return [
      ...itemUpserts,
      ...sentEntries.map((entry) => entry.record.prepareDestroyPermanently()),
      ...(isDuplicate ? prepareEntryRemap(laterEntries, item.id) : []),
    ];
  });

  if (isUpload) {
    await enqueueDownloads(syncState, [item]);
    await cache.files.deletePath(getUploadPath(sentEntry.itemId));
  }
}

async function recordFailure(
  { cache, syncState }: SyncContext,
  entry: OutboxEntry,
  errorCode: ErrorCode,
): Promise<void> {
  // An edit caches its item, even after the pull that reported its purge. The download removes it again.
  const cachedItem = cache.getState().itemsById.get(entry.itemId);
  if (errorCode === 'not_found' && cachedItem) {
    await enqueueDownloads(syncState, [cachedItem]);
  }
  // The item was purged, and the change holds nothing that the user could want back.
  if (errorCode === 'not_found' && getUserText(entry.change) === '') {
    return discardEntry(cache, entry);
  }
  const failureCount = entry.record.getColumn('failure_count') + 1;
  const isRejected = errorCode !== 'internal_error' || failureCount >= MAX_INTERNAL_ERROR_COUNT;
  return updateEntry(cache, entry.id, { failure_count: failureCount, error_code: isRejected ? errorCode : null });
}

/**
 * Sends the selected entries, in order for each item, and returns how many the server accepted. A failed entry delays
 * only the later entries of its item.
 */
async function pushEntries(context: SyncContext, isSelected: (entry: OutboxEntry) => boolean): Promise<number> {
  const attemptedIds = new Set<string>();
  const findNextEntry = (): OutboxEntry | undefined =>
    listSendableEntries(context.cache.getState().outbox).find(
      (entry) => isSelected(entry) && !attemptedIds.has(entry.id),
    );

  let sentCount = 0;
  for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
    attemptedIds.add(entry.id);
    try {
      await recordSuccess(context, entry, await sendChange(context, entry));
      sentCount += 1;
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await recordFailure(context, entry, error.code);
    }
  }
  return sentCount;
}

/** Sends the queued changes other than uploads. */
export async function pushChanges(context: SyncContext): Promise<void> {
  await pushEntries(context, (entry) => entry.change.kind !== 'upload');
}

/** Returns how many uploads the server accepted. */
export function pushUploads(context: SyncContext): Promise<number> {
  return pushEntries(context, (entry) => entry.change.kind === 'upload');
}

export function hasSendableEntries(outbox: OutboxEntry[]): boolean {
  return listSendableEntries(outbox).length > 0;
}
