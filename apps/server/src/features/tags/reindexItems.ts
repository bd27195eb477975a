import { idSchema } from '@save-search/contract';
import { z } from 'zod';
import { runAsUser, type Transaction } from '../../database/database.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { lockUser } from '../accounts/users.ts';
import { indexItems } from '../indexing/indexItems.ts';

const BATCH_SIZE = 200;

const payloadSchema = z.object({ ownerId: idSchema, itemIds: z.array(idSchema) });
type ReindexPayload = z.infer<typeof payloadSchema>;

export const reindexItemsJob: JobType<ReindexPayload> = { name: 'reindex_items', queue: 'background', payloadSchema };

/** Indexes one batch and queues a job for the rest, so that a large tag does not block its owner's saves. */
export async function reindexItems(transaction: Transaction, ownerId: string, itemIds: string[]): Promise<void> {
  await indexItems(transaction, itemIds.slice(0, BATCH_SIZE));

  const remainingIds = itemIds.slice(BATCH_SIZE);
  if (remainingIds.length > 0) {
    await enqueueJobs(transaction, reindexItemsJob, [{ payload: { ownerId, itemIds: remainingIds } }]);
  }
}

export function reindexBatch({ database }: Services, { ownerId, itemIds }: ReindexPayload): Promise<void> {
  return runAsUser(database, ownerId, async (transaction) => {
    await lockUser(transaction, ownerId);
    await reindexItems(transaction, ownerId, itemIds);
  });
}
