import { createItemEndpoint, createUploadEndpoint, MAX_MEDIA_BYTES, type ItemSummary } from '@save-search/contract';
import type { PickedFile } from '../../device/filePickers';
import { ApiError } from '../api/errors';
import { prepareSummaryUpsert } from '../cache/itemWrites';
import { prepareEntryCreation } from '../cache/outboxWrites';
import type { DataLayer } from '../dataLayer';
import { toExistingItemChanges, type Change, type ItemChanges } from '../outbox/change';
import { getUploadPath } from '../storage/filePaths';

interface Annotations {
  note?: string;
  tags?: string[];
}

interface ChangeTarget {
  item: ItemSummary;
  /** Whether the user acted on a duplicate save of `item`. */
  isRemapped: boolean;
}

/**
 * Each action works offline, and resolves once its change is on disk and visible in the hooks.
 * A save resolves with the new item's ID, and rejects if its input breaks the contract.
 */
export interface ItemActions {
  saveLink(link: Annotations & { url: string }): Promise<string>;
  saveNote(note: Annotations & { note: string }): Promise<string>;
  saveFile(file: PickedFile, annotations?: Annotations): Promise<string>;
  editItems(items: ItemSummary[], changes: ItemChanges): Promise<void>;
  deleteItems(items: ItemSummary[]): Promise<void>;
  restoreItems(items: ItemSummary[]): Promise<void>;
  /** Processes failed items again. */
  retryItems(items: ItemSummary[]): Promise<void>;
}

function estimateServerTime({ getTime, syncState }: DataLayer): Date {
  return new Date(getTime() + syncState.getState().clockOffsetMs);
}

/** The edit is timestamped after `previousUpdatedAt`, so it wins over the state that the user saw, on any clock. */
function buildEdit(data: DataLayer, previousUpdatedAt: string, changes: ItemChanges): Change {
  const time = Math.max(estimateServerTime(data).getTime(), Date.parse(previousUpdatedAt) + 1);
  return {
    kind: 'edit',
    edit: { ...changes, editId: data.device.createUuid(), updatedAt: new Date(time).toISOString() },
  };
}

async function enqueueSave({ cache, sync }: DataLayer, itemId: string, changes: Change[]): Promise<string> {
  const entries = changes.map((change) => ({ itemId, change }));
  await cache.writeBatch(() => prepareEntryCreation(cache, entries));
  sync.requestSync();
  return itemId;
}

async function saveItem(data: DataLayer, fields: Annotations & { type: 'link' | 'text' }): Promise<string> {
  const createdAt = estimateServerTime(data).toISOString();
  const newItem = createItemEndpoint.schema.body.parse({ ...fields, id: data.device.createUuid() });
  return enqueueSave(data, newItem.id, [{ kind: 'create', newItem: { ...newItem, createdAt } }]);
}

async function saveFile(data: DataLayer, file: PickedFile, { note = '', tags = [] }: Annotations): Promise<string> {
  if (file.sizeBytes > MAX_MEDIA_BYTES) {
    throw new ApiError('file_too_large', `sizeBytes ${file.sizeBytes} exceeds the limit of ${MAX_MEDIA_BYTES}`);
  }
  const createdAt = estimateServerTime(data).toISOString();
  const upload = createUploadEndpoint.schema.body.parse({ ...file, id: data.device.createUuid() });
  const changes: Change[] = [{ kind: 'upload', upload: { ...upload, createdAt } }];
  if (note !== '' || tags.length > 0) {
    changes.push(buildEdit(data, createdAt, { appendedNote: note, addedTags: tags }));
  }

  await data.device.files.copyFile(file.path, getUploadPath(upload.id));
  return enqueueSave(data, upload.id, changes);
}

/** Queues one change for each of `items`, and caches those that came from a server query, in one transaction. */
async function enqueueChanges(
  { activity, cache, sync }: DataLayer,
  items: ItemSummary[],
  buildChange: (target: ChangeTarget) => Change,
): Promise<void> {
  await cache.writeBatch(({ itemsById }) => {
    const { remappedIds } = activity.getState();
    const targets = items.map((item): ChangeTarget => {
      const id = remappedIds[item.id] ?? item.id;
      return { item: itemsById.get(id) ?? { ...item, id }, isRemapped: id !== item.id };
    });
    const uncachedItems = targets.map(({ item }) => item).filter((item) => !itemsById.has(item.id));
    const entries = targets.map((target) => ({ itemId: target.item.id, change: buildChange(target) }));
    return [...uncachedItems.map((item) => prepareSummaryUpsert(cache, item)), ...prepareEntryCreation(cache, entries)];
  });
  sync.requestSync();
}

export function createItemActions(data: DataLayer): ItemActions {
  function editItems(items: ItemSummary[], changes: ItemChanges): Promise<void> {
    return enqueueChanges(data, items, ({ item, isRemapped }) =>
      buildEdit(data, item.updatedAt, isRemapped ? toExistingItemChanges(changes) : changes),
    );
  }

  return {
    saveLink: (link) => saveItem(data, { ...link, type: 'link' }),
    saveNote: (note) => saveItem(data, { ...note, type: 'text' }),
    saveFile: (file, annotations = {}) => saveFile(data, file, annotations),
    editItems,
    deleteItems: (items) => editItems(items, { isDeleted: true }),
    restoreItems: (items) => editItems(items, { isDeleted: false }),
    retryItems: (items) => enqueueChanges(data, items, () => ({ kind: 'retry' })),
  };
}
