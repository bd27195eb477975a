import { MAX_IMPORT_RECORD_COUNT } from '@save-search/contract';
import { shortenText, truncateText } from '@save-search/text';
import { sql } from 'kysely';
import { runAsUser, toJson } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { ImportJobRow, ImportRecordRow } from '../../database/tables/imports.ts';
import type { Services } from '../../services.ts';
import { ImportFileError } from './formats/importFileError.ts';
import type { ImportRecord } from './formats/importRecord.ts';
import { readUpload, type ParsedUpload } from './formats/readUpload.ts';
import { convertRecord } from './recordContent.ts';
import { getAttachmentKey, getUploadKey } from './storageKeys.ts';

type StagingResult = Pick<ImportJobRow, 'source' | 'total' | 'skipped'>;

const INSERT_BATCH_SIZE = 250;
const MAX_LABEL_LENGTH = 200;

function getRecordTitle(record: ImportRecord): string {
  if (record.kind === 'file') {
    return record.fileName;
  }
  return 'title' in record ? record.title : record.note;
}

/** A record without a date, or with one before 1970 or in the future, gets the time of the import. */
function getCreationTime({ createdAt }: ImportRecord, job: ImportJobRow): Date {
  return createdAt && createdAt.getTime() > 0 && createdAt < job.createdAt ? createdAt : job.createdAt;
}

/** Extracts the record's file, if it has one, and returns its row. */
async function stageRecord(
  { mediaStore }: Services,
  job: ImportJobRow,
  record: ImportRecord,
  recordIndex: number,
): Promise<ImportRecordRow> {
  const row = {
    importId: job.id,
    ownerId: job.ownerId,
    recordIndex,
    title: shortenText(getRecordTitle(record), MAX_LABEL_LENGTH),
    url: record.kind === 'link' ? truncateText(record.url, MAX_LABEL_LENGTH) : null,
    createdAt: getCreationTime(record, job),
  };
  const conversion = await convertRecord(record, job.source);
  if ('skipReason' in conversion) {
    return { ...row, content: null, skipReason: conversion.skipReason };
  }
  const { pendingFile, ...content } = conversion.content;
  if (pendingFile) {
    await mediaStore.writeFile(getAttachmentKey(job, content), pendingFile);
  }
  return { ...row, content, skipReason: null };
}

/** An attempt that crashed can have inserted some of `rows`. One JSON parameter is much faster than a `VALUES` list. */
async function insertRows({ database }: Services, job: ImportJobRow, rows: ImportRecordRow[]): Promise<void> {
  const statement = sql`
    INSERT INTO import_records (import_id, record_index, owner_id, title, url, created_at, content, skip_reason)
    SELECT * FROM jsonb_to_recordset(${toJson(rows)}) AS staged (
      "importId" uuid, "recordIndex" integer, "ownerId" uuid, title text, url text, "createdAt" timestamptz,
      content jsonb, "skipReason" text
    )
    ON CONFLICT DO NOTHING
  `;
  await runAsUser(database, job.ownerId, (transaction) => statement.execute(transaction));
}

async function stageUpload(services: Services, job: ImportJobRow, upload: ParsedUpload): Promise<StagingResult> {
  const result: StagingResult = { source: upload.source, total: 0, skipped: 0 };
  const detectedJob = { ...job, source: upload.source };
  const rows: ImportRecordRow[] = [];
  for await (const record of upload.records) {
    if (result.total === MAX_IMPORT_RECORD_COUNT) {
      throw new ImportFileError('too_many_records', `The file has more than ${MAX_IMPORT_RECORD_COUNT} records`);
    }
    const row = await stageRecord(services, detectedJob, record, result.total);
    rows.push(row);
    result.total += 1;
    result.skipped += row.skipReason ? 1 : 0;
    if (rows.length === INSERT_BATCH_SIZE) {
      await insertRows(services, job, rows.splice(0));
    }
  }
  await insertRows(services, job, rows);
  return result;
}

/**
 * Copies the file's records to `import_records`, and moves the job from `uploaded` to `running`. The database then
 * sorts them by date, and an unusable file fails before any item is saved.
 */
export async function stageRecords(services: Services, user: User, job: ImportJobRow): Promise<void> {
  const path = services.mediaStore.getPath(getUploadKey(job));
  const result = await readUpload(path, user, (upload) => stageUpload(services, job, upload));
  if (result.total === 0) {
    throw new ImportFileError('no_records', 'The file has no records');
  }
  // For an import that is missing from the statistics, each batch would scan all of its records.
  await sql`ANALYZE import_records (import_id, owner_id, skip_reason)`.execute(services.database);
  await runAsUser(services.database, user.id, (transaction) =>
    transaction
      .updateTable('importJobs')
      .set({ ...result, status: 'running' })
      .where('id', '=', job.id)
      .where('status', '=', 'uploaded')
      .execute(),
  );
}
