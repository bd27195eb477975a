import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { MAX_IMPORT_BYTES, type ImportJob, type NewImport } from '@save-search/contract';
import { DAY_MS } from '../../clock.ts';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import { enqueueJobs } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { serializeImport } from './importQueries.ts';
import { importStepJob } from './runImport.ts';
import { getUploadKey } from './storageKeys.ts';

function assertUploadSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new ApiError('file_too_large', `The file exceeds the limit of ${MAX_IMPORT_BYTES} bytes`);
  }
}

/** A chunked request declares no length, so its bytes are counted. */
async function* readLimitedBody(request: IncomingMessage): AsyncGenerator<Buffer> {
  let sizeBytes = 0;
  try {
    // Destroying the request would close the connection before the error response.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      sizeBytes += chunk.length;
      assertUploadSize(sizeBytes);
      yield chunk;
    }
  } finally {
    // The rest of a refused body is discarded, because some clients read the response only after sending all of it.
    request.resume();
  }
}

/** Streams the body of `request` to the media store, and queues the import. */
export async function createImport(
  { database, mediaStore, clock }: Services,
  user: User,
  newImport: NewImport,
  request: IncomingMessage,
): Promise<ImportJob> {
  assertUploadSize(Number(request.headers['content-length'] ?? 0));
  const payload = { id: randomUUID(), ownerId: user.id };
  // If the process dies before the row below commits, this step finds no import and deletes the file.
  await enqueueJobs(database, importStepJob, [{ payload, delayMs: DAY_MS }]);
  await mediaStore.writeFile(getUploadKey(payload), Readable.from(readLimitedBody(request)));

  return runAsUser(database, user.id, async (transaction) => {
    const job = await transaction
      .insertInto('importJobs')
      .values({ ...payload, ...newImport, createdAt: clock.getNow() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await enqueueJobs(transaction, importStepJob, [{ payload }]);
    return serializeImport(job);
  });
}
