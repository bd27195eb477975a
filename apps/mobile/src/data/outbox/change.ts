import type { ErrorCode, ItemEdit, NewItem, NewUpload } from '@save-search/contract';
import type { OutboxRecord } from '../storage/records';

/** The part of an edit that the user chooses. */
export type ItemChanges = Omit<ItemEdit, 'editId' | 'updatedAt'>;
export type TimestampedEdit = ItemChanges & { editId: string; updatedAt: string };

export type SaveChange =
  | { kind: 'create'; newItem: NewItem & { createdAt: string } }
  | { kind: 'upload'; upload: NewUpload & { createdAt: string } };

/** One request that the outbox sends. The server applies a repeated request once. */
export type Change = SaveChange | { kind: 'edit'; edit: TimestampedEdit } | { kind: 'retry' };

export interface OutboxEntry {
  id: string;
  itemId: string;
  change: Change;
  /** Null while the change is pending, and the server's reason once it is rejected. */
  errorCode: ErrorCode | null;
  record: OutboxRecord;
}

export function isSaveChange(change: Change): change is SaveChange {
  return change.kind === 'create' || change.kind === 'upload';
}

/**
 * Converts the `changes` of a duplicate save for the existing item. The user made them without seeing that item, so
 * they must not replace its note or delete it: the note is appended instead, and a deletion is dropped. A typed title
 * cannot be appended, so it applies as the latest edit.
 */
export function toExistingItemChanges<Changes extends ItemChanges>(changes: Changes): Changes {
  return { ...changes, note: undefined, isDeleted: undefined, appendedNote: changes.note ?? changes.appendedNote };
}

export function toOutboxEntry(record: OutboxRecord): OutboxEntry {
  return {
    id: record.id,
    itemId: record.getColumn('item_id'),
    change: JSON.parse(record.getColumn('change_json')),
    errorCode: record.getColumn('error_code'),
    record,
  };
}

function listUserTexts(change: Change): (string | undefined)[] {
  switch (change.kind) {
    case 'create':
      return [change.newItem.type === 'link' ? change.newItem.url : undefined, change.newItem.note];
    case 'upload':
      return [change.upload.fileName];
    case 'edit':
      return [change.edit.title, change.edit.note, change.edit.appendedNote, ...(change.edit.addedTags ?? [])];
    case 'retry':
      return [];
  }
}

/** What the user typed or chose for `change`, one value a line. */
export function getUserText(change: Change): string {
  return listUserTexts(change).filter(Boolean).join('\n');
}
