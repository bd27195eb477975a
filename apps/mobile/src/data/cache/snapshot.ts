import { Q, type Database } from '@nozbe/watermelondb';
import type { Files } from '../../device/files';
import type { LibraryItem } from '../libraryItem';
import { applyChanges } from '../outbox/applyChanges';
import { isSaveChange, toOutboxEntry, type OutboxEntry } from '../outbox/change';
import { buildUnsentItem } from '../outbox/unsentItem';
import { getThumbnailPath } from '../storage/filePaths';
import { ItemRecord, OutboxRecord } from '../storage/records';
import { compareNewestFirst } from './itemOrder';

/** The cached items, without their text, and the outbox. An unchanged item keeps its object identity. */
export interface CacheSnapshot {
  /** Newest first, with those in Trash and those that the server has not received. */
  items: LibraryItem[];
  itemsById: Map<string, LibraryItem>;
  itemRecords: Map<string, ItemRecord>;
  /** Oldest first. */
  outbox: OutboxEntry[];
}

export const EMPTY_SNAPSHOT: CacheSnapshot = { items: [], itemsById: new Map(), itemRecords: new Map(), outbox: [] };

const parsedRecords = new WeakMap<ItemRecord, { json: string; hasThumbnail: boolean; item: LibraryItem }>();

function parseItemRecord(record: ItemRecord, files: Files): LibraryItem {
  const json = record.getColumn('summary_json');
  const hasThumbnail = record.getColumn('has_thumbnail');
  const parsed = parsedRecords.get(record);
  if (parsed?.json === json && parsed.hasThumbnail === hasThumbnail) {
    return parsed.item;
  }

  const summary = record.parseSummary();
  const thumbnailUrl = hasThumbnail ? files.getUri(getThumbnailPath(record.id)) : summary.thumbnailUrl;
  const item: LibraryItem = { ...summary, thumbnailUrl, syncStatus: 'synced' };
  parsedRecords.set(record, { json, hasThumbnail, item });
  return item;
}

export async function readSnapshot(database: Database, files: Files): Promise<CacheSnapshot> {
  const [itemRecords, outboxRecords] = await Promise.all([
    database.get<ItemRecord>(ItemRecord.table).query().fetch(),
    database.get<OutboxRecord>(OutboxRecord.table).query(Q.sortBy('sequence_number')).fetch(),
  ]);
  const outbox = outboxRecords.map(toOutboxEntry);
  const itemsById = new Map(itemRecords.map((record) => [record.id, parseItemRecord(record, files)]));

  const entriesByItemId = new Map<string, OutboxEntry[]>();
  for (const entry of outbox) {
    entriesByItemId.set(entry.itemId, [...(entriesByItemId.get(entry.itemId) ?? []), entry]);
  }
  for (const [itemId, entries] of entriesByItemId) {
    const saveChange = entries.map((entry) => entry.change).find(isSaveChange);
    const item = itemsById.get(itemId) ?? (saveChange && buildUnsentItem(saveChange, files));
    if (item) {
      itemsById.set(itemId, applyChanges(item, entries));
    }
  }

  return {
    items: [...itemsById.values()].sort(compareNewestFirst),
    itemsById,
    itemRecords: new Map(itemRecords.map((record) => [record.id, record])),
    outbox,
  };
}
