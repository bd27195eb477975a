import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { BATCH_SIZE, processBatches } from '../../jobs/processBatches.ts';
import type { Services } from '../../services.ts';
import { buildPremiumCondition } from '../accounts/plans.ts';
import { sendNotifications } from '../notifications/sendNotifications.ts';
import { selectReminders } from './reminderQueries.ts';

/** The notices and the status change commit together, so a reminder is queued exactly once. */
async function sendReminderBatch(services: Services, transaction: Transaction): Promise<number> {
  const now = services.clock.getNow();
  const reminders = await selectReminders(transaction)
    .innerJoin('users', 'users.id', 'reminders.ownerId')
    .select(['reminders.ownerId', 'users.locale'])
    .where('reminders.status', '=', 'scheduled')
    .where('reminders.dueAt', '<=', now)
    // `endLapsedPlans` cancels the reminders of an expired plan.
    .where(buildPremiumCondition(now))
    .orderBy('reminders.dueAt')
    .limit(BATCH_SIZE)
    .forUpdate('reminders')
    .skipLocked()
    .execute();
  if (reminders.length === 0) {
    return 0;
  }

  const notificationIds = await sendNotifications(
    services,
    transaction,
    reminders.map(({ id, ownerId, locale, text, itemId }) => ({
      user: { id: ownerId, locale },
      notice: { kind: 'reminder', text, itemId },
      reminderId: id,
    })),
  );
  const reminderIds = reminders.map((reminder) => reminder.id);
  await sql`
    UPDATE reminders SET status = 'sent', notification_id = sent.notification_id
    FROM unnest(${reminderIds}::uuid[], ${notificationIds}::uuid[]) AS sent (id, notification_id)
    WHERE reminders.id = sent.id
  `.execute(transaction);
  return reminders.length;
}

export function sendDueReminders(services: Services): Promise<void> {
  return processBatches(services.database, (transaction) => sendReminderBatch(services, transaction));
}
