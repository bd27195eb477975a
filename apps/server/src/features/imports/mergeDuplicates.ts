import { getTagKey, MAX_NOTE_LENGTH } from '@save-search/contract';
import { appendNote } from '@save-search/text';
import { isAnyOf, type Transaction } from '../../database/database.ts';
import { indexItems } from '../indexing/indexItems.ts';
import type { ItemDraft } from '../items/itemDrafts.ts';
import { addItemTags, type TagAddition } from '../items/itemTags.ts';

/** The additions date from 1970, so they lose to every removal by the user. */
function toTagAdditions({ id, tagNames = [] }: ItemDraft): TagAddition[] {
  return tagNames.map((name) => ({ itemId: id, name, origin: 'import', addedAt: new Date(0) }));
}

/** Leaves out the names of tags that the user has renamed or merged since an earlier import. */
async function omitFormerNames(
  transaction: Transaction,
  ownerId: string,
  additions: TagAddition[],
): Promise<TagAddition[]> {
  const tags = await transaction
    .selectFrom('tags')
    .select(['nameKey', 'formerNameKeys'])
    .where('ownerId', '=', ownerId)
    .execute();
  const currentKeys = new Set(tags.map((tag) => tag.nameKey));
  const formerKeys = new Set(tags.flatMap((tag) => tag.formerNameKeys).filter((key) => !currentKeys.has(key)));
  return additions.filter(({ name }) => !formerKeys.has(getTagKey(name)));
}

/** A note that the user has edited stays as it is, so importing a file again does not restore deleted text. */
async function appendNotes(transaction: Transaction, drafts: ItemDraft[], now: Date): Promise<void> {
  const itemIds = drafts.filter((draft) => draft.note).map((draft) => draft.id);
  const items = await transaction
    .selectFrom('items')
    .select(['id', 'note'])
    .where(isAnyOf('id', itemIds))
    .where('noteEditedAt', 'is', null)
    .execute();

  for (const item of items) {
    const paragraphs = drafts.filter((draft) => draft.id === item.id).flatMap(({ note = '' }) => note.split('\n\n'));
    const note = paragraphs.reduce(appendNote, item.note);
    if (note !== item.note && note.length <= MAX_NOTE_LENGTH) {
      await transaction.updateTable('items').set({ note, updatedAt: now }).where('id', '=', item.id).execute();
    }
  }
}

/** Adds the notes and tags of `duplicates` to the existing items, whose IDs they have. The user is locked. */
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
  const additions = await omitFormerNames(transaction, ownerId, drafts.flatMap(toTagAdditions));
  await addItemTags(transaction, ownerId, additions);
  await indexItems(transaction, [...new Set(drafts.map((draft) => draft.id))]);
}
