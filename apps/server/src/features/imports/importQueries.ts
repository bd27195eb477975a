import {
  SKIP_REASONS,
  type ImportDetail,
  type ImportJob,
  type SkippedRecordPage,
  type SkippedRecordQuery,
} from '@save-search/contract';
import type { NotNull } from 'kysely';
import { runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { ImportJobRow } from '../../database/tables/imports.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';

const LISTED_IMPORT_COUNT = 50;
const SKIPPED_PAGE_SIZE = 100;

export function serializeImport({ ownerId, createdAt, ...fields }: ImportJobRow): ImportJob {
  return { ...fields, createdAt: createdAt.toISOString() };
}

function readImportRow(transaction: Transaction, importId: string): Promise<ImportJobRow> {
  return transaction
    .selectFrom('importJobs')
    .selectAll()
    .where('id', '=', importId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Import ${importId} does not exist`));
}

export async function listImports({ database }: Services, user: User): Promise<{ imports: ImportJob[] }> {
  const rows = await runAsUser(database, user.id, (transaction) =>
    transaction
      .selectFrom('importJobs')
      .selectAll()
      .where('ownerId', '=', user.id)
      .orderBy('createdAt', 'desc')
      .limit(LISTED_IMPORT_COUNT)
      .execute(),
  );
  return { imports: rows.map(serializeImport) };
}

export function getImport({ database }: Services, user: User, importId: string): Promise<ImportDetail> {
  return runAsUser(database, user.id, async (transaction) => {
    const job = await readImportRow(transaction, importId);
    const groups = await transaction
      .selectFrom('importRecords')
      .select(({ fn }) => ['skipReason', fn.countAll().as('recordCount')])
      .where('importId', '=', importId)
      .where('skipReason', 'is not', null)
      .groupBy('skipReason')
      .execute();
    const skipCounts = SKIP_REASONS.flatMap((reason) => {
      const group = groups.find(({ skipReason }) => skipReason === reason);
      return group ? { reason, recordCount: Number(group.recordCount) } : [];
    });
    return { ...serializeImport(job), skipCounts };
  });
}

export async function listSkippedRecords(
  { database }: Services,
  user: User,
  importId: string,
  { reason, cursor }: SkippedRecordQuery,
): Promise<SkippedRecordPage> {
  const rows = await runAsUser(database, user.id, async (transaction) => {
    await readImportRow(transaction, importId);
    return transaction
      .selectFrom('importRecords')
      .select(['recordIndex', 'skipReason as reason', 'title', 'url', 'createdAt'])
      .where('importId', '=', importId)
      .where('skipReason', 'in', reason ? [reason] : SKIP_REASONS)
      .$narrowType<{ reason: NotNull }>()
      .where('recordIndex', '>=', cursor)
      .orderBy('recordIndex')
      .limit(SKIPPED_PAGE_SIZE + 1)
      .execute();
  });
  return {
    records: rows.slice(0, SKIPPED_PAGE_SIZE).map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    nextCursor: rows[SKIPPED_PAGE_SIZE]?.recordIndex ?? null,
  };
}
