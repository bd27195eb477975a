import { MAX_INDEXED_TEXT_LENGTH } from '@save-search/contract';
import { sql } from 'kysely';
import { TEXT_COLUMNS } from '../../database/itemColumns.ts';

/** Selects the start of each extracted text, up to the length that is indexed. */
export const indexedTextColumns = TEXT_COLUMNS.map((column) =>
  sql<string | null>`substr(${sql.ref(column)}, 1, ${MAX_INDEXED_TEXT_LENGTH})`.as(column),
);
