import { TRASH_RETENTION_DAYS } from '@save-search/contract';
import { getItemDirectoryKey } from '../../adapters/storage/mediaStore.ts';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import { runAsUser, type Database } from '../../database/database.ts';
import { enqueueJobs } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { lockUser } from '../accounts/users.ts';
import { deleteItemFilesJob, type ItemJobPayload } from './itemJobs.ts';

/** Permanently deletes the user's items that entered Trash no later than `cutoff`. */
export async function purgeTrash(database: Database, ownerId: string, cutoff: Date): Promise<void> {
  await runAsUser(database, ownerId, async (transaction) => {
    await lockUser(transaction, ownerId);
    const items = await transaction
      .deleteFrom('items')
      .where('ownerId', '=', ownerId)
      .where('deletedAt', '<=', cutoff)
      .returning('id')
      .execute();
    await enqueueJobs(
      transaction,
      deleteItemFilesJob,
      items.map((item) => ({ payload: { ownerId, itemId: item.id } })),
    );
  });
}

export async function purgeExpiredTrash({ database, clock }: Services): Promise<void> {
  const cutoff = addMilliseconds(clock.getNow(), -TRASH_RETENTION_DAYS * DAY_MS);
  const owners = await database
    .selectFrom('items')
    .select('ownerId')
    .distinct()
    .where('deletedAt', '<=', cutoff)
    .execute();
  for (const { ownerId } of owners) {
    await purgeTrash(database, ownerId, cutoff);
  }
}

export function deleteItemFiles({ mediaStore }: Services, { ownerId, itemId }: ItemJobPayload): Promise<void> {
  return mediaStore.deleteFiles(getItemDirectoryKey(ownerId, itemId));
}
