import type { Database } from '../../database/database.ts';
import { enqueueJobs } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { BATCH_PRIORITY, enqueueImportedItems, expandImportedBatchJob, type ItemBatch } from '../items/itemJobs.ts';

const BATCH_POSTPONEMENT_MS = 10_000;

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
export async function expandImportedBatch({ database }: Services, batch: ItemBatch): Promise<void> {
  if (await isImportRunning(database, batch.ownerId)) {
    const request = { payload: batch, priority: BATCH_PRIORITY, delayMs: BATCH_POSTPONEMENT_MS };
    return enqueueJobs(database, expandImportedBatchJob, [request]);
  }
  await enqueueImportedItems(database, batch);
}
