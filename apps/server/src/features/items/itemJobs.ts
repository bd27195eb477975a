import { idSchema } from '@save-search/contract';
import { z } from 'zod';
import type { Database, Transaction } from '../../database/database.ts';
import type { ItemRow } from '../../database/tables/items.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';

const payloadSchema = z.object({ ownerId: idSchema, itemId: idSchema });
export type ItemJobPayload = z.infer<typeof payloadSchema>;
type ItemJobType = JobType<ItemJobPayload>;

export const processTextJob: ItemJobType = { name: 'process_text', queue: 'processing', payloadSchema };
export const processMediaJob: ItemJobType = { name: 'process_media', queue: 'media', payloadSchema };
export const processImportedJob: ItemJobType = { name: 'process_imported', queue: 'background', payloadSchema };
export const analyzeEditedItemJob: ItemJobType = { name: 'analyze_edited_item', queue: 'background', payloadSchema };
export const deleteItemFilesJob: ItemJobType = { name: 'delete_item_files', queue: 'background', payloadSchema };

const batchSchema = z.object({ ownerId: idSchema, itemIds: z.array(idSchema) });
export type ItemBatch = z.infer<typeof batchSchema>;

export const expandImportedBatchJob: JobType<ItemBatch> = {
  name: 'expand_imported_batch',
  queue: 'background',
  payloadSchema: batchSchema,
};

// A job with a lower priority value runs first.
const IMPORTED_ITEM_PRIORITY = 1000;
/** For an imported link that its host's rate limit has deferred. */
export const DEFERRED_ITEM_PRIORITY = IMPORTED_ITEM_PRIORITY + 1;
export const BATCH_PRIORITY = DEFERRED_ITEM_PRIORITY + 1;

const MAX_EXPANDED_BATCH_SIZE = 20;

/** Counts the user's saves that wait for processing, up to `IMPORTED_ITEM_PRIORITY`. */
async function countBacklog(transaction: Transaction, ownerId: string): Promise<number> {
  const backlog = transaction
    .selectFrom('items')
    .select('ownerId')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'received')
    .where('source', '<>', 'import')
    .limit(IMPORTED_ITEM_PRIORITY);
  const { itemCount } = await transaction
    .selectFrom(backlog.as('backlog'))
    .select(({ fn }) => fn.countAll().as('itemCount'))
    .executeTakeFirstOrThrow();
  return Number(itemCount);
}

/** The priority is the owner's backlog, so one user's 200-photo album runs after another user's single photo. */
export async function enqueueProcessing(
  transaction: Transaction,
  item: Pick<ItemRow, 'id' | 'ownerId' | 'type'>,
): Promise<void> {
  const isMedia = item.type === 'photo' || item.type === 'voice' || item.type === 'document';
  await enqueueJobs(transaction, isMedia ? processMediaJob : processTextJob, [
    { payload: { ownerId: item.ownerId, itemId: item.id }, priority: await countBacklog(transaction, item.ownerId) },
  ]);
}

export async function enqueueImportedItems(database: Database, { ownerId, itemIds }: ItemBatch): Promise<void> {
  const requests = itemIds.map((itemId) => ({ payload: { ownerId, itemId }, priority: IMPORTED_ITEM_PRIORITY }));
  await enqueueJobs(database, processImportedJob, requests);
}

/**
 * Every idle worker scans the due jobs of all queues, so 100,000 of them would slow every save. A large batch therefore
 * waits as one job, which becomes one job for each item when the earlier items are done.
 */
export async function enqueueImportedBatch(transaction: Transaction, batch: ItemBatch): Promise<void> {
  if (batch.itemIds.length <= MAX_EXPANDED_BATCH_SIZE) {
    return enqueueImportedItems(transaction, batch);
  }
  await enqueueJobs(transaction, expandImportedBatchJob, [{ payload: batch, priority: BATCH_PRIORITY }]);
}
