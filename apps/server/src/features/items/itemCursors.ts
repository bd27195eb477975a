import { timestampSchema } from '@save-search/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { ItemRow } from '../../database/tables/items.ts';
import { formatCursor, parseCursor } from '../../http/cursors.ts';

export function formatItemCursor({ createdAt, id }: Pick<ItemRow, 'createdAt' | 'id'>): string {
  return formatCursor(createdAt.toISOString(), id);
}

/** A condition that holds for the items after `cursor` in descending order of `createdAt` and `id`. */
export function buildCursorCondition(cursor: string | undefined): Expression<SqlBool> {
  if (!cursor) {
    return sql.lit(true);
  }
  const [createdAt, id] = parseCursor(cursor, timestampSchema);
  return sql`(items.created_at, items.id) < (${new Date(createdAt)}, ${id})`;
}
