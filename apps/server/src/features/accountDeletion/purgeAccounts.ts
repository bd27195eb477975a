import { DELETED_ACCOUNT_RETENTION_DAYS, idSchema } from '@save-search/contract';
import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import type { Transaction } from '../../database/database.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { lockUser } from '../accounts/users.ts';
import { endSharing } from '../sharing/endSharing.ts';

const payloadSchema = z.object({ ownerId: idSchema });
type PurgePayload = z.infer<typeof payloadSchema>;

export const purgeAccountJob: JobType<PurgePayload> = { name: 'purge_account', queue: 'background', payloadSchema };

export async function enqueueDuePurges({ database, clock }: Services): Promise<void> {
  const cutoff = addMilliseconds(clock.getNow(), -DELETED_ACCOUNT_RETENTION_DAYS * DAY_MS);
  const users = await database.selectFrom('users').select('id').where('deletionRequestedAt', '<=', cutoff).execute();
  await enqueueJobs(
    database,
    purgeAccountJob,
    users.map((user) => ({ payload: { ownerId: user.id } })),
  );
}

async function deleteUserRows(transaction: Transaction, userId: string): Promise<void> {
  await lockUser(transaction, userId);
  const user = await transaction
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) {
    return;
  }
  // Invitations and sign-in links refer to the address, and can be newer than the deletion. Other rows cascade.
  await endSharing(transaction, user);
  await transaction.deleteFrom('magicLinks').where('email', '=', user.email).execute();
  await transaction.deleteFrom('users').where('id', '=', user.id).execute();
}

/** The rows go first, so that no job can store another file. After a crash, the job runs again for the files. */
export async function purgeAccount({ database, mediaStore }: Services, { ownerId }: PurgePayload): Promise<void> {
  await database.transaction().execute((transaction) => deleteUserRows(transaction, ownerId));
  await mediaStore.deleteFiles(ownerId);
}
