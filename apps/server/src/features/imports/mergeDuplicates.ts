import { MAX_NOTE_LENGTH } from '@save-search/contract';
import { appendNote } from '@save-search/text';
import { isAnyOf, toJson, type Transaction } from '../../database/database.ts';
import { indexItems } from '../indexing/indexItems.ts';
import type { ItemDraft } from '../items/itemDrafts.ts';
import { addItemTags, type TagAddition } from '../items/itemTags.ts';

/** The additions date from 1970, so they lose to every removal by the user. */
function toTagAdditions({ id, tagNames = [] }: ItemDraft): TagAddition[] {
  return tagNames.map((name) => ({ itemId: id, name, origin: 'import', addedAt: new Date(0) }));
}

/** A later export repeats a note with more highlights, each of which is a paragraph. */
function appendNewParagraphs(note: string, addition: string): string {
  const knownParagraphs = new Set(note.split('\n\n').map((paragraph) => paragraph.trim()));
  const newParagraphs = addition.split('\n\n').filter((paragraph) => !knownParagraphs.has(paragraph.trim()));
  return appendNote(note, newParagraphs.join('\n\n'));
}

/** A note that the user has edited stays as it is, so importing a file again does not restore deleted text. */
async function appendNotes(transaction: Transaction, drafts: ItemDraft[], now: Date): Promise<void> {
  const itemIds = drafts.filter((draft) => draft.note).map((draft) => draft.id);
  const items = await transaction
    .selectFrom('items')
    .select(['id', 'note', 'noteAppends'])
    .where(isAnyOf('id', itemIds))
    .where('noteEditedAt', 'is', null)
    .execute();

  for (const item of items) {
    const additions = drafts.filter((draft) => draft.id === item.id).map((draft) => draft.note ?? '');
    const note = additions.reduce(appendNewParagraphs, item.note);
    if (note !== item.note && note.length <= MAX_NOTE_LENGTH) {
      const append = { text: note.slice(item.note.length).trim(), appendedAt: now.toISOString() };
      const noteAppends = toJson([...item.noteAppends, append]);
      await transaction
        .updateTable('items')
        .set({ note, noteAppends, updatedAt: now })
        .where('id', '=', item.id)
        .execute();
    }
  }
}

/**
 * Adds the notes and tags of `duplicates` to the existing items, whose IDs they have. The caller has called
 * `lockUser`.
 */
export async function mergeDuplicates(
  transaction: Transaction,
  ownerId: string,
  duplicates: ItemDraft[],
  now: Date,
): Promise<void> {
  const drafts = duplicates.filter((draft) => draft.note || draft.tagNames?.length);
  if (drafts.length === 0) {
    return;
  }
  await appendNotes(transaction, drafts, now);
  await addItemTags(transaction, ownerId, drafts.flatMap(toTagAdditions));
  await indexItems(transaction, [...new Set(drafts.map((draft) => draft.id))]);
}
