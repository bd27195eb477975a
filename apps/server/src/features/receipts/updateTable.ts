import { idSchema, MAX_MERCHANT_LENGTH, type ReceiptCells } from '@save-search/contract';
import { shortenText } from '@save-search/text';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { announceChange } from '../../database/announceChange.ts';
import { runAsUser, type Database, type Transaction } from '../../database/database.ts';
import type { NewReceiptRow } from '../../database/tables/receipts.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import { getLocalDate } from '../../localDates.ts';
import type { Services } from '../../services.ts';
import { hasPremium } from '../accounts/plans.ts';
import { findActiveUser } from '../accounts/users.ts';
import { extractItemReceipt } from '../processing/files/itemReceipt.ts';
import type { StepContext } from '../processing/step.ts';
import { isPhotoOrPdf } from './automationQueries.ts';

const payloadSchema = z.object({ ownerId: idSchema, tableId: idSchema });
type TablePayload = z.infer<typeof payloadSchema>;

export const updateTableJob: JobType<TablePayload> = {
  name: 'update_receipt_table',
  queue: 'background',
  payloadSchema,
};

/** Returns the tagged, processed items that have no row, or that completed a step after their row was extracted. */
async function listOutdatedItemIds(database: Database, tableId: string): Promise<string[]> {
  const items = await database
    .selectFrom('automations')
    .innerJoin('itemTags', 'itemTags.tagId', 'automations.triggerTagId')
    .innerJoin('items', 'items.id', 'itemTags.itemId')
    .leftJoin('receiptRows', (join) =>
      join.onRef('receiptRows.itemId', '=', 'items.id').on('receiptRows.tableId', '=', tableId),
    )
    .select('items.id')
    .where('automations.tableId', '=', tableId)
    .where('items.status', 'in', ['ready', 'failed'])
    .where(isPhotoOrPdf)
    .where('completedStepCount', 'is distinct from', sql<number>`cardinality(completed_steps)`)
    .orderBy('items.createdAt', 'desc')
    .execute();
  return items.map((item) => item.id);
}

function buildRow(context: StepContext, tableId: string): NewReceiptRow {
  const { user, item } = context;
  const { date, merchant, amount, currency, confidence } = extractItemReceipt(context);
  return {
    ownerId: user.id,
    tableId,
    itemId: item.id,
    savedDate: getLocalDate(item.createdAt, user.timezone),
    date,
    merchant: shortenText(merchant ?? '', MAX_MERCHANT_LENGTH) || null,
    amount,
    currency,
    confidence,
    completedStepCount: item.completedSteps.length,
  };
}

function keepIfEdited<Name extends keyof ReceiptCells>(name: Name): RawBuilder<ReceiptCells[Name]> {
  return sql`
    CASE WHEN ${name} = ANY(receipt_rows.edited_cells) THEN receipt_rows.${sql.id(name)} ELSE excluded.${sql.id(name)} END
  `;
}

async function upsertRow(transaction: Transaction, row: NewReceiptRow): Promise<void> {
  await transaction
    .insertInto('receiptRows')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['tableId', 'itemId'])
        .doUpdateSet({
          date: keepIfEdited('date'),
          merchant: keepIfEdited('merchant'),
          amount: keepIfEdited('amount'),
          currency: keepIfEdited('currency'),
          confidence: row.confidence,
          completedStepCount: row.completedStepCount,
        })
        .whereRef('receiptRows.completedStepCount', '<', 'excluded.completedStepCount'),
    )
    .execute();
  // Connected apps then read the table again.
  await announceChange(transaction, row.ownerId);
}

/** Extracts the missing and outdated rows of a table. This is the only function that creates rows. */
export async function updateTable(services: Services, payload: TablePayload): Promise<void> {
  const { database, clock } = services;
  const user = await findActiveUser(database, payload.ownerId);
  if (!user || !hasPremium(user, clock.getNow())) {
    return;
  }
  for (const itemId of await listOutdatedItemIds(database, payload.tableId)) {
    await runAsUser(database, user.id, async (transaction) => {
      const item = await transaction.selectFrom('items').selectAll().where('id', '=', itemId).executeTakeFirst();
      if (item) {
        await upsertRow(transaction, buildRow({ services, user, item }, payload.tableId));
      }
    });
  }
}

/** Skips an automation that an open transaction has locked, because its job would not see that transaction's items. */
export function enqueueTableUpdates({ database }: Services): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const staleIds = transaction
      .selectFrom('automations')
      .select('id')
      .where('isStale', '=', true)
      .forNoKeyUpdate()
      .skipLocked();
    const payloads = await transaction
      .updateTable('automations')
      .set({ isStale: false })
      .where('id', 'in', staleIds)
      .returning(['ownerId', 'tableId'])
      .execute();
    const requests = payloads.map((payload) => ({ payload }));
    await enqueueJobs(transaction, updateTableJob, requests);
  });
}
