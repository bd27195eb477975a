import { MAX_INDEXED_TEXT_LENGTH, TEXT_FIELDS } from '@save-search/contract';
import { sql } from 'kysely';

/** Selects the start of each extracted text, up to the length that is indexed. */
export const indexedTextColumns = TEXT_FIELDS.map((column) =>
  sql<string | null>`substr(${sql.ref(column)}, 1, ${MAX_INDEXED_TEXT_LENGTH})`.as(column),
);
