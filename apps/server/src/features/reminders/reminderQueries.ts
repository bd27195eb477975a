import { MAX_LISTED_PAST_REMINDERS, type Reminder, type ReminderStatus } from '@save-search/contract';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/apiError.ts';

export type ReminderView = Omit<Reminder, 'dueAt'> & { dueAt: Date };
type JoinedTable = 'items' | 'notifications';
type ReminderQuery = SelectQueryBuilder<
  Omit<Tables, JoinedTable> & { [Table in JoinedTable]: Nullable<Tables[Table]> },
  'reminders' | JoinedTable,
  ReminderView
>;

const currentText = sql<string>`
  CASE WHEN reminders.is_text_from_item AND items.title <> '' THEN items.title ELSE reminders.text END`;
const deliveryStatus = sql<ReminderStatus>`
  CASE WHEN notifications.status = 'failed' THEN 'failed' ELSE reminders.status END`;

/** Selects reminders as their owner sees them: with the item's current title and the outcome of the delivery. */
export function selectReminders(database: Database): ReminderQuery {
  return database
    .selectFrom('reminders')
    .leftJoin('items', (join) => join.onRef('items.id', '=', 'reminders.itemId').on('items.deletedAt', 'is', null))
    .leftJoin('notifications', 'notifications.id', 'reminders.notificationId')
    .select([
      'reminders.id',
      'items.id as itemId',
      'items.type as itemType',
      currentText.as('text'),
      'reminders.dueAt',
      deliveryStatus.as('status'),
    ]);
}

function serializeReminder(reminder: ReminderView): Reminder {
  return { ...reminder, dueAt: reminder.dueAt.toISOString() };
}

export async function readReminder(database: Database, ownerId: string, id: string): Promise<Reminder> {
  const reminder = await selectReminders(database)
    .where('reminders.ownerId', '=', ownerId)
    .where('reminders.id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Reminder ${id} does not exist`));
  return serializeReminder(reminder);
}

export async function listReminders(database: Database, ownerId: string): Promise<Reminder[]> {
  const query = selectReminders(database).where('reminders.ownerId', '=', ownerId);
  const upcoming = await query.where('reminders.status', '=', 'scheduled').orderBy('dueAt').orderBy('id').execute();
  const past = await query
    .where('reminders.status', '<>', 'scheduled')
    .orderBy('dueAt', 'desc')
    .orderBy('id')
    .limit(MAX_LISTED_PAST_REMINDERS)
    .execute();
  return [...upcoming, ...past].map(serializeReminder);
}
