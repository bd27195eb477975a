import type { ReceiptRow } from '@save-search/contract';
import type { Database } from '../../database/database.ts';
import type { Services } from '../../services.ts';
import { selectTableRows, ROW_COLUMNS } from '../receipts/tableRows.ts';
import { selectReminders, type ReminderView } from '../reminders/reminderQueries.ts';
import { EXPORTED_ITEM_FIELDS, readItemPages } from './exportedItems.ts';
import { readPages } from './readPages.ts';

/** Increases when a field is removed or changes its meaning. */
const FORMAT_VERSION = 1;
const REMINDER_FIELDS = ['id', 'itemId', 'text', 'dueAt', 'status'] as const;
/** Sorts before every ID. */
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

function readReceiptPages(database: Database, ownerId: string): AsyncGenerator<ReceiptRow[]> {
  return readPages<ReceiptRow>(database, ownerId, (transaction, lastRow) =>
    transaction
      .selectFrom(selectTableRows(ownerId))
      .select(ROW_COLUMNS)
      .where('id', '>', lastRow?.id ?? NIL_UUID)
      .orderBy('id'),
  );
}

function readReminderPages(database: Database, ownerId: string): AsyncGenerator<ReminderView[]> {
  return readPages<ReminderView>(database, ownerId, (transaction, lastRow) =>
    selectReminders(transaction)
      .where('reminders.ownerId', '=', ownerId)
      .where('reminders.id', '>', lastRow?.id ?? NIL_UUID)
      .orderBy('reminders.id'),
  );
}

/** Writes `fields` of each row as one line of a JSON array. */
async function* generateArray<Row>(
  pages: AsyncIterable<Row[]>,
  fields: readonly (keyof Row & string)[],
): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const rows of pages) {
    yield separator + rows.map((row) => JSON.stringify(row, [...fields])).join(',\n');
    separator = ',\n';
  }
  yield '\n]';
}

export async function* generateJson({ database, clock }: Services, ownerId: string): AsyncGenerator<string> {
  yield `{"formatVersion":${FORMAT_VERSION},"exportedAt":${JSON.stringify(clock.getNow())},"items":`;
  yield* generateArray(readItemPages(database, ownerId), EXPORTED_ITEM_FIELDS);
  yield ',"receiptRows":';
  yield* generateArray(readReceiptPages(database, ownerId), ROW_COLUMNS);
  yield ',"reminders":';
  yield* generateArray(readReminderPages(database, ownerId), REMINDER_FIELDS);
  yield '}\n';
}
