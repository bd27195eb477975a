import {
  RECEIPT_CELL_NAMES,
  receiptDateSchema,
  type ReceiptCells,
  type ReceiptRow,
  type ReceiptRowPage,
  type ReceiptRowQuery,
} from '@save-search/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import { buildPage, formatCursor, parseCursor } from '../../http/cursors.ts';
import type { Services } from '../../services.ts';
import { assertPremium } from '../accounts/plans.ts';
import { assertAutomationOwner } from './automationQueries.ts';
import { selectTableRows, ROW_COLUMNS } from './tableRows.ts';

function buildCursorCondition(cursor: string | undefined): Expression<SqlBool> {
  if (!cursor) {
    return sql.lit(true);
  }
  const [effectiveDate, id] = parseCursor(cursor, receiptDateSchema);
  return sql`(effective_date, id) < (${effectiveDate}, ${id})`;
}

export async function listReceiptRows(
  { database }: Services,
  user: User,
  automationId: string,
  { month, filter, cursor, limit }: ReceiptRowQuery,
): Promise<ReceiptRowPage> {
  const isFlagged = filter === 'flagged' ? true : undefined;
  const selectedRows = await runAsUser(database, user.id, async (transaction) => {
    await assertAutomationOwner(transaction, user, automationId);
    return transaction
      .selectFrom(selectTableRows(user.id))
      .selectAll()
      .where(({ and }) => and({ automationId, month, isFlagged }))
      .where(buildCursorCondition(cursor))
      .orderBy('effectiveDate', 'desc')
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute();
  });
  return buildPage(selectedRows, limit, (row) => formatCursor(row.effectiveDate, row.id));
}

export function editReceiptRow(
  { database, clock }: Services,
  user: User,
  rowId: string,
  cells: Partial<ReceiptCells>,
): Promise<ReceiptRow> {
  assertPremium(user, clock.getNow());
  // Hermes has no `Intl.supportedValuesOf`, so the contract checks only the form of the code.
  if (cells.currency && !Intl.supportedValuesOf('currency').includes(cells.currency)) {
    throw new ApiError('invalid_request', `currency "${cells.currency}" is not an ISO 4217 code`);
  }

  const cellNames = RECEIPT_CELL_NAMES.filter((name) => cells[name] !== undefined);
  return runAsUser(database, user.id, async (transaction) => {
    await transaction
      .updateTable('receiptRows')
      .set({ ...cells, editedCells: sql`ARRAY(SELECT DISTINCT unnest(edited_cells || ${cellNames}::text[]))` })
      .where('id', '=', rowId)
      .execute();
    return transaction
      .selectFrom(selectTableRows(user.id))
      .select(ROW_COLUMNS)
      .where('id', '=', rowId)
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `Receipt row ${rowId} does not exist`));
  });
}
