import { createHash } from 'node:crypto';
import { MAX_MEDIA_BYTES } from '@save-search/contract';
import type { NotNull } from 'kysely';
import { runAsUser } from '../../database/database.ts';
import type { ImportJobRow } from '../../database/tables/imports.ts';
import type { Services } from '../../services.ts';
import type { ItemDraft } from '../items/itemDrafts.ts';
import { getAttachmentKey } from './storageKeys.ts';

export interface PendingRecord {
  recordIndex: number;
  draft: ItemDraft;
}

/** A batch holds the user's lock, so these two limits bound the delay of that user's other saves. */
const MAX_BATCH_RECORD_COUNT = 250;
const MAX_BATCH_FILE_BYTES = MAX_MEDIA_BYTES;

/** Returns a version 8 UUID that is the same in every attempt, so a record never becomes two items. */
function deriveItemId(importId: string, recordIndex: number): string {
  const hash = createHash('sha256').update(`${importId}/${recordIndex}`).digest('hex');
  return `${hash.slice(0, 8)}-${hash.slice(8, 12)}-8${hash.slice(12, 15)}-8${hash.slice(15, 18)}-${hash.slice(18, 30)}`;
}

/** Returns the newest records that are neither imported nor skipped, with their files. */
export async function readPendingBatch(
  { database, mediaStore }: Services,
  job: ImportJobRow,
): Promise<PendingRecord[]> {
  const rows = await runAsUser(database, job.ownerId, (transaction) =>
    transaction
      .selectFrom('importRecords')
      .select(['recordIndex', 'createdAt', 'content'])
      .where('importId', '=', job.id)
      .where('content', 'is not', null)
      .$narrowType<{ content: NotNull }>()
      .orderBy('createdAt', 'desc')
      .orderBy('recordIndex')
      .limit(MAX_BATCH_RECORD_COUNT)
      .execute(),
  );

  const records: PendingRecord[] = [];
  let fileBytes = 0;
  for (const { recordIndex, createdAt, content } of rows) {
    fileBytes += content.sizeBytes ?? 0;
    if (fileBytes > MAX_BATCH_FILE_BYTES) {
      break;
    }
    const id = deriveItemId(job.id, recordIndex);
    const pendingFile = content.sizeBytes ? await mediaStore.readFile(getAttachmentKey(job, content)) : undefined;
    records.push({ recordIndex, draft: { ...content, id, source: 'import', createdAt, pendingFile } });
  }
  return records;
}
