import { idSchema } from '@save-search/contract';
import { z } from 'zod';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { ImportJobRow } from '../../database/tables/imports.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { findActiveUser } from '../accounts/users.ts';
import { ImportFileError } from './formats/importFileError.ts';
import { readPendingBatch } from './pendingRecords.ts';
import { saveBatch } from './saveBatch.ts';
import { getImportDirectoryKey } from './storageKeys.ts';

/** With the queue's backoff, the attempts at one step span about four minutes. */
const MAX_ATTEMPT_COUNT = 5;
const BATCHES_PER_STEP = 4;

const payloadSchema = z.object({ id: idSchema, ownerId: idSchema });
type Payload = z.infer<typeof payloadSchema>;

export const importStepJob: JobType<Payload> = { name: 'run_import_step', queue: 'imports', payloadSchema };

/** The files are deleted first, so an import that has ended has none. */
async function finishImport(
  services: Services,
  job: ImportJobRow,
  outcome: Pick<ImportJobRow, 'status' | 'errorCode'>,
): Promise<void> {
  await services.mediaStore.deleteFiles(getImportDirectoryKey(job));
  await runAsUser(services.database, job.ownerId, async (transaction) => {
    await transaction.updateTable('importJobs').set(outcome).where('id', '=', job.id).execute();
    // Skipped records are kept once they are counted, which they are not while the status is `uploaded`.
    await transaction
      .deleteFrom('importRecords')
      .where('importId', '=', job.id)
      .$if(job.status === 'running', (query) => query.where('content', 'is not', null))
      .execute();
  });
}

async function advanceImport(services: Services, user: User, job: ImportJobRow): Promise<void> {
  if (job.status === 'uploaded') {
    // The parsers are loaded by the first import.
    const { stageRecords } = await import('./stageRecords.ts');
    await stageRecords(services, user, job);
  } else {
    for (let batchIndex = 0; batchIndex < BATCHES_PER_STEP; batchIndex += 1) {
      const records = await readPendingBatch(services, job);
      if (records.length === 0) {
        return finishImport(services, job, { status: 'done', errorCode: null });
      }
      await saveBatch(services, user, job.id, records);
    }
  }
  await enqueueJobs(services.database, importStepJob, [{ payload: { id: job.id, ownerId: job.ownerId } }]);
}

/**
 * Parses the file or saves a few batches, and then queues the next step. Concurrent imports are interleaved, and a
 * shutdown waits for one step. `attempt` starts at 1.
 */
export async function runImportStep(services: Services, payload: Payload, attempt: number): Promise<void> {
  const user = await findActiveUser(services.database, payload.ownerId);
  const job = await services.database
    .selectFrom('importJobs')
    .selectAll()
    .where('id', '=', payload.id)
    .where('status', 'in', ['uploaded', 'running'])
    .executeTakeFirst();
  if (!user || !job) {
    return services.mediaStore.deleteFiles(getImportDirectoryKey(payload));
  }
  if (attempt > MAX_ATTEMPT_COUNT) {
    return finishImport(services, job, { status: 'failed', errorCode: 'import_failed' });
  }

  try {
    await advanceImport(services, user, job);
  } catch (error) {
    if (!(error instanceof ImportFileError)) {
      throw error;
    }
    await finishImport(services, job, { status: 'failed', errorCode: error.code });
  }
}
