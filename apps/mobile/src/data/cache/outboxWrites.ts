import type { Model } from '@nozbe/watermelondb';
import { isSaveChange, toExistingItemChanges, type Change, type OutboxEntry } from '../outbox/change';
import { getUploadPath } from '../storage/filePaths';
import { OutboxRecord } from '../storage/records';
import type { ItemCache } from './itemCache';

export type NewEntry = Pick<OutboxEntry, 'itemId' | 'change'>;

export function prepareEntryCreation(cache: ItemCache, entries: NewEntry[]): Model[] {
  const lastSequenceNumber = cache.getState().outbox.at(-1)?.record.getColumn('sequence_number') ?? 0;
  return entries.map(({ itemId, change }, index) =>
    cache.database.get(OutboxRecord.table).prepareCreateFromDirtyRaw({
      item_id: itemId,
      sequence_number: lastSequenceNumber + 1 + index,
      change_json: JSON.stringify(change),
    }),
  );
}

/** Moves the later `entries` of a duplicate save to the existing item. Of their notes, only the last is appended. */
export function prepareEntryRemap(entries: OutboxEntry[], existingItemId: string): Model[] {
  const lastNoteEntry = entries.filter(({ change }) => change.kind === 'edit' && change.edit.note !== undefined).at(-1);

  function remapChange(entry: OutboxEntry): Change {
    if (entry.change.kind !== 'edit') {
      return entry.change;
    }
    const { edit } = entry.change;
    const note = entry === lastNoteEntry ? edit.note : undefined;
    return { kind: 'edit', edit: toExistingItemChanges({ ...edit, note }) };
  }

  return entries.map((entry) =>
    entry.record.prepareColumnUpdate({ item_id: existingItemId, change_json: JSON.stringify(remapChange(entry)) }),
  );
}

/** Does nothing if the entry was discarded. */
export function updateEntry(
  cache: ItemCache,
  entryId: string,
  columns: Parameters<OutboxRecord['prepareColumnUpdate']>[0],
): Promise<void> {
  return cache.writeBatch(({ outbox }) =>
    outbox.filter((entry) => entry.id === entryId).map((entry) => entry.record.prepareColumnUpdate(columns)),
  );
}

/** Discarding a save also discards its file and the later changes of its item. */
export async function discardEntry(cache: ItemCache, { id, itemId, change }: OutboxEntry): Promise<void> {
  await cache.writeBatch(({ outbox }) =>
    outbox
      .filter((entry) => (isSaveChange(change) ? entry.itemId === itemId : entry.id === id))
      .map((entry) => entry.record.prepareDestroyPermanently()),
  );
  if (change.kind === 'upload') {
    await cache.files.deletePath(getUploadPath(itemId));
  }
}
