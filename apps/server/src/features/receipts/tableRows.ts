import type { ReceiptRow } from '@save-search/contract';
import { sql, type AliasedRawBuilder } from 'kysely';

export const MIN_UNFLAGGED_CONFIDENCE = 0.6;

interface TableRow extends ReceiptRow {
  automationId: string;
  /** `date`, or without one the local date on which the item was saved. */
  effectiveDate: string;
}

export const ROW_COLUMNS = [
  'id',
  'tableId',
  'itemId',
  'date',
  'month',
  'merchant',
  'amount',
  'currency',
  'confidence',
  'edited',
  'isFlagged',
] as const;

/**
 * A subquery of the rows that the user's tables show. The row of an item that is in Trash or has lost the trigger tag
 * is stored but left out, so its edited cells return with the item.
 */
export function selectTableRows(ownerId: string): AliasedRawBuilder<TableRow, 'tableRows'> {
  return sql<TableRow>`(
    SELECT receipt_rows.id, automations.id AS automation_id, table_id, item_id, merchant, amount, currency, confidence,
      to_char(date, 'YYYY-MM-DD') AS date,
      to_char(effective_date, 'YYYY-MM-DD') AS effective_date,
      to_char(effective_date, 'YYYY-MM') AS month,
      edited_cells <> '{}' AS edited,
      date IS NULL OR amount IS NULL OR (confidence < ${MIN_UNFLAGGED_CONFIDENCE} AND edited_cells = '{}') AS is_flagged
    FROM automations
    JOIN receipt_rows USING (table_id)
    JOIN items ON items.id = item_id
    CROSS JOIN coalesce(date, saved_date) AS effective_date
    WHERE automations.owner_id = ${ownerId} AND items.deleted_at IS NULL
      AND (is_retained OR EXISTS (SELECT FROM item_tags WHERE item_id = items.id AND tag_id = trigger_tag_id))
  )`.as('tableRows');
}
