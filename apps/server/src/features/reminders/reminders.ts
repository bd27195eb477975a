import type { NewReminder, Reminder, ReminderEdit } from '@save-search/contract';
import { getDisplayTitle, getTranslator } from '@save-search/locales';
import { isAnyOf, isItemOwnedBy, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import { assertPremium } from '../accounts/plans.ts';
import { ItemNotFoundError } from '../items/itemQueries.ts';
import { readReminder } from './reminderQueries.ts';

const UNSENT_COLUMNS = { status: 'scheduled', notificationId: null } as const;

function parseDueTime(dueAt: string, now: Date): Date {
  const dueTime = new Date(dueAt);
  if (dueTime <= now) {
    throw new ApiError('invalid_request', `dueAt ${dueAt} is not after the current time ${now.toISOString()}`);
  }
  return dueTime;
}

async function getItemTitle(transaction: Transaction, user: User, itemId: string): Promise<string> {
  const item = await transaction
    .selectFrom('items')
    .select(['type', 'title'])
    .where('id', '=', itemId)
    .where(isItemOwnedBy(user.id))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new ItemNotFoundError(itemId));
  return getDisplayTitle(item, getTranslator(user.locale));
}

/** A repeated `id` replaces the text and time, which the user can change before a retry. */
export async function createReminder(
  transaction: Transaction,
  user: User,
  { id, itemId, text: ownText, dueAt }: NewReminder,
  now: Date,
): Promise<Reminder> {
  assertPremium(user, now);
  const itemTitle = itemId && (await getItemTitle(transaction, user, itemId));
  const text = ownText ?? itemTitle;
  if (!text) {
    throw new ApiError('invalid_request', 'text is required without itemId');
  }
  const columns = { itemId, text, isTextFromItem: !ownText, dueAt: parseDueTime(dueAt, now) };
  await transaction
    .insertInto('reminders')
    .values({ id, ownerId: user.id, ...columns })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...columns, ...UNSENT_COLUMNS })
        .where('reminders.ownerId', '=', user.id),
    )
    .execute();
  return readReminder(transaction, user.id, id);
}

export async function editReminder(
  transaction: Transaction,
  user: User,
  { id, text, dueAt }: ReminderEdit & { id: string },
  now: Date,
): Promise<Reminder> {
  assertPremium(user, now);
  const textColumns = text && { text, isTextFromItem: false };
  await transaction
    .updateTable('reminders')
    .set({ ...textColumns, dueAt: parseDueTime(dueAt, now), ...UNSENT_COLUMNS })
    .where('id', '=', id)
    .where('ownerId', '=', user.id)
    .execute();
  return readReminder(transaction, user.id, id);
}

/** Throws `conflict` if the reminder is already sent. */
export async function cancelReminder(transaction: Transaction, user: User, id: string): Promise<void> {
  await transaction
    .updateTable('reminders')
    .set({ status: 'cancelled' })
    .where('id', '=', id)
    .where('ownerId', '=', user.id)
    .where('status', '=', 'scheduled')
    .execute();
  const { status } = await readReminder(transaction, user.id, id);
  if (status !== 'cancelled') {
    throw new ApiError('conflict', `Reminder ${id} cannot be cancelled in status ${status}`);
  }
}

/** Returns the owner ID of each reminder that it cancelled. */
export async function cancelScheduledReminders(transaction: Transaction, ownerIds: string[]): Promise<string[]> {
  const reminders = await transaction
    .updateTable('reminders')
    .set({ status: 'cancelled' })
    .where(isAnyOf('ownerId', ownerIds))
    .where('status', '=', 'scheduled')
    .returning('ownerId')
    .execute();
  return reminders.map((reminder) => reminder.ownerId);
}
