import { getTagKey, type ItemSummary, type ItemTag } from '@save-search/contract';
import { appendNote, deriveTitle, hasOwnTitle } from '@save-search/text';
import type { LibraryItem } from '../libraryItem';
import type { Change, OutboxEntry, TimestampedEdit } from './change';

function applyTagChanges(tags: ItemTag[], { addedTags = [], removedTags = [] }: TimestampedEdit): ItemTag[] {
  const tagsByKey = new Map(tags.map((tag) => [getTagKey(tag.name), tag]));
  for (const name of removedTags) {
    tagsByKey.delete(getTagKey(name));
  }
  for (const name of addedTags) {
    tagsByKey.set(getTagKey(name), { name: tagsByKey.get(getTagKey(name))?.name ?? name, source: 'user' });
  }
  return [...tagsByKey.values()];
}

/** As on the server, a text item's title follows its `note` until the user chooses one. */
function predictTitle(item: ItemSummary, edit: TimestampedEdit, note: string): string {
  const chosenTitle = edit.title ?? (hasOwnTitle(item) ? item.title : '');
  return item.type === 'text' && chosenTitle === '' ? deriveTitle(note) : chosenTitle;
}

function applyEdit(item: ItemSummary, edit: TimestampedEdit): ItemSummary {
  const isDeleted = edit.isDeleted ?? item.deletedAt !== null;
  const note = appendNote(edit.note ?? item.note, edit.appendedNote ?? '');
  return {
    ...item,
    title: predictTitle(item, edit, note),
    note,
    tags: applyTagChanges(item.tags, edit),
    deletedAt: isDeleted ? (item.deletedAt ?? edit.updatedAt) : null,
    updatedAt: edit.updatedAt > item.updatedAt ? edit.updatedAt : item.updatedAt,
  };
}

function applyChange(item: ItemSummary, change: Change): ItemSummary {
  if (change.kind === 'edit') {
    return applyEdit(item, change.edit);
  }
  if (change.kind === 'retry' && item.status === 'failed') {
    return { ...item, status: 'received', processingError: null };
  }
  return item;
}

/** Predicts the state of `item` after its `entries` are sent. A rejected entry only sets `syncStatus`. */
export function applyChanges(item: ItemSummary, entries: OutboxEntry[]): LibraryItem {
  const pendingChanges = entries.filter((entry) => entry.errorCode === null).map((entry) => entry.change);
  return {
    ...pendingChanges.reduce(applyChange, item),
    syncStatus: pendingChanges.length === entries.length ? 'pending' : 'rejected',
  };
}
