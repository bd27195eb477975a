import { idSchema } from '@save-search/contract';
import { z } from 'zod';
import { ApiError } from './apiError.ts';

const SEPARATOR = '_';

/** A cursor is a row's position in a list that is ordered by one column and then by ID. */
export function formatCursor(sortKey: string, id: string): string {
  return sortKey + SEPARATOR + id;
}

/** Throws `invalid_request` unless `cursor` comes from `formatCursor`. */
export function parseCursor(cursor: string, sortKeySchema: z.ZodType<string>): [sortKey: string, id: string] {
  const { data: position } = z.tuple([sortKeySchema, idSchema]).safeParse(cursor.split(SEPARATOR));
  if (!position) {
    throw new ApiError('invalid_request', `cursor "${cursor}" is not the nextCursor of a page`);
  }
  return position;
}

/** `selectedRows` has up to `limit + 1` rows. The extra one only shows that another page follows. */
export function buildPage<Row>(
  selectedRows: Row[],
  limit: number,
  formatRowCursor: (row: Row) => string,
): { rows: Row[]; nextCursor: string | null } {
  const rows = selectedRows.slice(0, limit);
  const lastRow = rows.at(-1);
  const hasNextPage = lastRow !== undefined && selectedRows.length > limit;
  return { rows, nextCursor: hasNextPage ? formatRowCursor(lastRow) : null };
}
