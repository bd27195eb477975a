import {
  idSchema,
  RECEIPT_CELL_NAMES,
  receiptCellsSchema,
  type ReceiptCells,
  type ReceiptRow,
  type ReceiptRowPage,
  type ReceiptRowQuery,
} from '@save-search/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { assertPremium } from '../accounts/plans.ts';
import { assertAutomationOwner } from './automationQueries.ts';
import { queryTableRows, ROW_COLUMNS } from './tableRows.ts';

const cursorSchema = z.tuple([receiptCellsSchema.shape.date.unwrap(), idSchema]);

function buildCursorCondition(cursor: string | undefined): Expression<SqlBool> {
  if (!cursor) {
    return sql.lit(true);
  }
  const { data: position } = cursorSchema.safeParse(cursor.split('_'));
  if (!position) {
    throw new ApiError('invalid_request', `cursor "${cursor}" is not the nextCursor of a page`);
  }
  const [effectiveDate, id] = position;
  return sql`(effective_date, id) < (${effectiveDate}, ${id})`;
}

export async function listReceiptRows(
  { database }: Services,
  user: User,
  automationId: string,
  { month, filter, cursor, limit }: ReceiptRowQuery,
): Promise<ReceiptRowPage> {
  const isFlagged = filter === 'flagged' ? true : undefined;
  const matchingRows = await runAsUser(database, user.id, async (transaction) => {
    await assertAutomationOwner(transaction, user, automationId);
    return transaction
      .selectFrom(queryTableRows(user.id))
      .selectAll()
      .where(({ and }) => and({ automationId, month, isFlagged }))
      .where(buildCursorCondition(cursor))
      .orderBy('effectiveDate', 'desc')
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute();
  });
  const rows = matchingRows.slice(0, limit);
  const lastRow = rows.at(-1);
  return { rows, nextCursor: lastRow && matchingRows.length > limit ? `${lastRow.effectiveDate}_${lastRow.id}` : null };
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
      .selectFrom(queryTableRows(user.id))
      .select(ROW_COLUMNS)
      .where('id', '=', rowId)
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `Receipt row ${rowId} does not exist`));
  });
}
