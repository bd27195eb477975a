import { getTagKey, MAX_AI_TAGS_PER_ITEM } from '@save-search/contract';
import type { Embedding } from '../../adapters/ai/aiService.ts';
import type { Database, Transaction } from '../../database/database.ts';
import type { ItemRow } from '../../database/tables/items.ts';
import type { Services } from '../../services.ts';
import { findActiveUser, lockUser } from '../accounts/users.ts';
import { encodeEmbedding } from '../indexing/embeddings.ts';
import { indexItems } from '../indexing/indexItems.ts';
import type { ItemJobPayload } from '../items/itemJobs.ts';
import { addItemTags, type TagAddition } from '../items/itemTags.ts';
import { getTaggingInput } from './getTaggingInput.ts';
import { loadExistingTags } from './loadExistingTags.ts';

type TaggingServices = Pick<Services, 'database' | 'ai' | 'clock'>;

async function replaceEmbedding(transaction: Transaction, item: ItemRow, embedding: Embedding | null): Promise<void> {
  await transaction.deleteFrom('itemEmbeddings').where('itemId', '=', item.id).execute();
  if (embedding) {
    await transaction
      .insertInto('itemEmbeddings')
      .values({ itemId: item.id, ownerId: item.ownerId, embedding: encodeEmbedding(embedding) })
      .execute();
  }
}

/** Detaches the AI tags of an earlier run that are not in `names`, except those that the user accepted for a share. */
async function replaceAiTags(transaction: Transaction, item: ItemRow, names: string[], now: Date): Promise<void> {
  const nameKeys = names.map(getTagKey);
  const aiTags = await transaction
    .selectFrom('itemTags')
    .innerJoin('tags', 'tags.id', 'itemTags.tagId')
    .select(['tagId', 'nameKey', 'isApproved'])
    .where('itemId', '=', item.id)
    .where('source', '=', 'ai')
    .execute();
  const detachedTagIds = aiTags
    .filter((tag) => !tag.isApproved && !nameKeys.includes(tag.nameKey))
    .map(({ tagId }) => tagId);
  if (detachedTagIds.length > 0) {
    await transaction
      .deleteFrom('itemTags')
      .where('itemId', '=', item.id)
      .where('tagId', 'in', detachedTagIds)
      .execute();
  }

  const keptTagCount = aiTags.length - detachedTagIds.length;
  const additions = names
    .filter((name) => !aiTags.some(({ nameKey }) => nameKey === getTagKey(name)))
    .slice(0, MAX_AI_TAGS_PER_ITEM - keptTagCount)
    .map((name): TagAddition => ({ itemId: item.id, name, origin: 'ai', addedAt: now }));
  await addItemTags(transaction, item.ownerId, additions);
}

function findItem(database: Database, itemId: string): Promise<ItemRow | undefined> {
  return database.selectFrom('items').selectAll().where('id', '=', itemId).executeTakeFirst();
}

function embedItem({ ai }: TaggingServices, item: ItemRow): Promise<Embedding | null> {
  const { title, text } = getTaggingInput(item);
  return ai.embedText(`${title}\n${text}`);
}

/** Returns false, and does not call `storeOutput`, if `item` was edited or purged while the model ran. */
function storeIfUnchanged(
  database: Database,
  item: ItemRow,
  storeOutput: (transaction: Transaction) => Promise<void>,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, item.ownerId);
    const currentItem = await transaction
      .selectFrom('items')
      .select(['title', 'note'])
      .where('id', '=', item.id)
      .executeTakeFirst();
    const isUnchanged = currentItem?.title === item.title && currentItem.note === item.note;
    if (isUnchanged) {
      await storeOutput(transaction);
    }
    return isUnchanged;
  });
}

/** Stores the embedding and the AI tags of an item's current content. Does nothing for a purged item or account. */
export async function tagItem(
  services: TaggingServices,
  { itemId, isReceipt }: { itemId: string; isReceipt: boolean },
): Promise<void> {
  const { database, ai, clock } = services;
  const item = await findItem(database, itemId);
  const user = item && (await findActiveUser(database, item.ownerId));
  if (!item || !user) {
    return;
  }

  const [embedding, existingTags] = await Promise.all([
    embedItem(services, item),
    loadExistingTags(database, { ownerId: user.id, itemId }),
  ]);
  const names = await ai.suggestTags({
    ...getTaggingInput(item),
    isReceipt,
    embedding,
    locale: user.locale,
    existingTags,
  });

  const isStored = await storeIfUnchanged(database, item, async (transaction) => {
    await replaceEmbedding(transaction, item, embedding);
    await replaceAiTags(transaction, item, names, clock.getNow());
    await indexItems(transaction, [itemId]);
  });
  if (!isStored) {
    // The output describes the text before the edit.
    await tagItem(services, { itemId, isReceipt });
  }
}

/** A text item's note is its content, so it is tagged again. Any other item keeps its tags and gets a new embedding. */
export async function analyzeEditedItem(services: TaggingServices, { itemId }: ItemJobPayload): Promise<void> {
  const item = await findItem(services.database, itemId);
  if (item?.type === 'text') {
    await tagItem(services, { itemId, isReceipt: false });
  } else if (item) {
    const embedding = await embedItem(services, item);
    await storeIfUnchanged(services.database, item, (transaction) => replaceEmbedding(transaction, item, embedding));
  }
}
