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
type ItemBatch = z.infer<typeof batchSchema>;

export const expandImportedBatchJob: JobType<ItemBatch> = {
  name: 'expand_imported_batch',
  queue: 'background',
  payloadSchema: batchSchema,
};

const LOWEST_PRIORITY = 1000;
/** After every job for a single item, also one that its host's rate limit has deferred. */
const BATCH_PRIORITY = 1002;
const MAX_EXPANDED_BATCH_SIZE = 20;
const BATCH_POSTPONEMENT_MS = 10_000;

/** Counts the user's saves that wait for processing, up to `LOWEST_PRIORITY`. */
async function countBacklog(transaction: Transaction, ownerId: string): Promise<number> {
  const backlog = transaction
    .selectFrom('items')
    .select('ownerId')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'received')
    .where('source', '<>', 'import')
    .limit(LOWEST_PRIORITY);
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
  const requests = itemIds.map((itemId) => ({ payload: { ownerId, itemId }, priority: LOWEST_PRIORITY }));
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

/** The import of a deleted account keeps its status until the purge. */
async function isImportRunning(database: Database, ownerId: string): Promise<boolean> {
  const runningImport = await database
    .selectFrom('importJobs')
    .innerJoin('users', 'users.id', 'importJobs.ownerId')
    .select('importJobs.id')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'running')
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  return runningImport !== undefined;
}

/** Postpones `batch` until its owner's imports end, because processing would compete with them for the user's lock. */
export async function expandImportedBatch(database: Database, batch: ItemBatch): Promise<void> {
  if (await isImportRunning(database, batch.ownerId)) {
    const request = { payload: batch, priority: BATCH_PRIORITY, delayMs: BATCH_POSTPONEMENT_MS };
    return enqueueJobs(database, expandImportedBatchJob, [request]);
  }
  await enqueueImportedItems(database, batch);
}
