import type { Transaction } from '../../database/database.ts';
import type { NewItemRow } from '../../database/tables/items.ts';
import { ApiError } from '../../http/apiError.ts';
import { indexItems } from '../indexing/indexItems.ts';
import type { ItemDraft } from './itemDrafts.ts';
import { enqueueImportedBatch, enqueueProcessing } from './itemJobs.ts';
import { addItemTags, type TagAddition } from './itemTags.ts';

function toItemRow(draft: ItemDraft, ownerId: string, now: Date): NewItemRow {
  const { pendingFile, tagNames, ...columns } = draft;
  return { ...columns, derivedTitle: draft.title, ownerId, updatedAt: now };
}

function toTagAdditions({ id, source, tagNames = [], createdAt }: ItemDraft): TagAddition[] {
  const origin = source === 'import' ? 'import' : 'user';
  return tagNames.map((name) => ({ itemId: id, name, origin, addedAt: createdAt }));
}

/** Stores `drafts` with their files and tags, makes them searchable and queues their processing. */
export async function insertItems(
  transaction: Transaction,
  ownerId: string,
  drafts: ItemDraft[],
  now: Date,
): Promise<void> {
  if (drafts.length === 0) {
    return;
  }
  const items = await transaction
    .insertInto('items')
    .values(drafts.map((draft) => toItemRow(draft, ownerId, now)))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(['id', 'ownerId', 'type', 'source'])
    .execute();
  if (items.length < drafts.length) {
    throw new ApiError('conflict', 'The item ID is already in use');
  }

  // A file commits with its item, so a failing media store cannot lose it. Processing moves it there.
  for (const { id, pendingFile } of drafts) {
    if (pendingFile) {
      await transaction.insertInto('pendingFiles').values({ itemId: id, ownerId, content: pendingFile }).execute();
    }
  }
  await addItemTags(transaction, ownerId, drafts.flatMap(toTagAdditions));
  await indexItems(
    transaction,
    items.map((item) => item.id),
  );

  const importedIds = items.filter((item) => item.source === 'import').map((item) => item.id);
  await enqueueImportedBatch(transaction, { ownerId, itemIds: importedIds });
  for (const item of items.filter((item) => item.source !== 'import')) {
    await enqueueProcessing(transaction, item);
  }
}
