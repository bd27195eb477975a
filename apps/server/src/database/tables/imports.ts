import type { ImportErrorCode, ImportJob, ImportSource, SkipReason } from '@save-search/contract';
import type { Generated, Selectable } from 'kysely';
import type { ItemContent } from '../../features/items/itemDrafts.ts';

interface ImportJobTable {
  id: string;
  ownerId: string;
  source: ImportSource;
  fileName: string | null;
  status: Generated<ImportJob['status']>;
  errorCode: ImportErrorCode | null;
  total: Generated<number>;
  imported: Generated<number>;
  skipped: Generated<number>;
  overLimit: Generated<number>;
  createdAt: Date;
}
export type ImportJobRow = Selectable<ImportJobTable>;

/** An item that waits to be saved. The bytes of a file wait in the import's directory. */
export type StagedContent = Omit<ItemContent, 'pendingFile'> & { tagNames: string[] };

/** A pending record has `content`, and a skipped one has `skipReason`. An imported one is deleted. */
export interface ImportRecordRow {
  importId: string;
  recordIndex: number;
  ownerId: string;
  /** `title` and `url` identify the record in the list of skipped records. */
  title: string;
  url: string | null;
  createdAt: Date;
  content: StagedContent | null;
  skipReason: SkipReason | null;
}

export interface ImportsTables {
  importJobs: ImportJobTable;
  importRecords: ImportRecordRow;
}
