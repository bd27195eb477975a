import { MAX_NOTE_LENGTH, type ItemEdit } from '@save-search/contract';
import { appendNote, deriveTitle, hasParagraph } from '@save-search/text';
import type { ItemRow, ItemRowChanges } from '../../database/tables/items.ts';
import { ApiError } from '../../http/apiError.ts';

export const EDITED_COLUMNS = [
  'type',
  'note',
  'noteAppends',
  'derivedTitle',
  'isTitleProvisional',
  'titleEditedAt',
  'noteEditedAt',
  'deletionEditedAt',
  'deletedAt',
] as const;
type EditedItem = Pick<ItemRow, (typeof EDITED_COLUMNS)[number]>;

function isLatestEdit(editedAt: Date, previousEditedAt: Date | null): boolean {
  return previousEditedAt === null || editedAt >= previousEditedAt;
}

/**
 * Keeps the appended paragraphs that the user had not seen: those after `editedAt`, and those that `baseNote` lacks.
 * An edit without `baseNote` is based on the stored note.
 */
function applyNoteReplacement(item: EditedItem, { note, baseNote = item.note }: ItemEdit, editedAt: Date): EditedItem {
  if (note === undefined || !isLatestEdit(editedAt, item.noteEditedAt)) {
    return item;
  }
  const unseenAppends = item.noteAppends.filter(
    ({ text, appendedAt }) => new Date(appendedAt) > editedAt || !hasParagraph(baseNote, text),
  );
  const mergedNote = unseenAppends.map(({ text }) => text).reduce(appendNote, note);
  const noteAppends = item.noteAppends.filter(({ text }) => hasParagraph(mergedNote, text));
  return { ...item, note: mergedNote, noteAppends, noteEditedAt: editedAt };
}

function applyNoteAppend(item: EditedItem, { appendedNote = '' }: ItemEdit, editedAt: Date): EditedItem {
  const note = appendNote(item.note, appendedNote);
  if (note === item.note) {
    return item;
  }
  const append = { text: appendedNote.trim(), appendedAt: editedAt.toISOString() };
  return { ...item, note, noteAppends: [...item.noteAppends, append] };
}

function getNoteChanges(item: EditedItem, edit: ItemEdit, editedAt: Date): ItemRowChanges {
  const editedItem = applyNoteAppend(applyNoteReplacement(item, edit, editedAt), edit, editedAt);
  if (editedItem === item) {
    return {};
  }
  const { note, noteAppends, noteEditedAt } = editedItem;
  if (note.length > MAX_NOTE_LENGTH) {
    throw new ApiError('note_too_long', `The note's length ${note.length} exceeds the limit of ${MAX_NOTE_LENGTH}`);
  }
  const derivedTitle = item.type === 'text' ? deriveTitle(note) : undefined;
  return {
    note,
    noteAppends,
    noteEditedAt,
    derivedTitle,
    title: item.isTitleProvisional ? derivedTitle : undefined,
  };
}

function getTitleChanges(item: EditedItem, { title }: ItemEdit, editedAt: Date): ItemRowChanges {
  if (title === undefined || !isLatestEdit(editedAt, item.titleEditedAt)) {
    return {};
  }
  return { title: title || item.derivedTitle, titleEditedAt: editedAt, isTitleProvisional: title === '' };
}

function getDeletionChanges(item: EditedItem, { isDeleted }: ItemEdit, editedAt: Date, now: Date): ItemRowChanges {
  if (isDeleted === undefined || !isLatestEdit(editedAt, item.deletionEditedAt)) {
    return {};
  }
  if (isDeleted) {
    return { deletionEditedAt: editedAt, deletedAt: item.deletedAt ?? now, publicSlug: null };
  }
  return { deletionEditedAt: editedAt, deletedAt: null };
}

/** Returns the columns that `edit` changes. A field with an edit after `editedAt` keeps its value. */
export function mergeEdit(item: EditedItem, edit: ItemEdit, editedAt: Date, now: Date): ItemRowChanges {
  const noteChanges = getNoteChanges(item, edit, editedAt);
  const derivedTitle = noteChanges.derivedTitle ?? item.derivedTitle;
  return {
    ...noteChanges,
    ...getTitleChanges({ ...item, derivedTitle }, edit, editedAt),
    ...getDeletionChanges(item, edit, editedAt, now),
    updatedAt: now,
  };
}
