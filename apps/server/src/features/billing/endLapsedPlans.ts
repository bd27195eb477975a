import { isAnyOf, type Transaction } from '../../database/database.ts';
import { BATCH_SIZE, processBatches } from '../../jobs/processBatches.ts';
import type { Services } from '../../services.ts';
import { sendNotifications } from '../notifications/sendNotifications.ts';
import { cancelScheduledReminders } from '../reminders/reminders.ts';

async function endLapsedPlanBatch(services: Services, transaction: Transaction): Promise<number> {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'locale'])
    .where('plan', '=', 'premium')
    .where('planExpiresAt', '<=', services.clock.getNow())
    .where('deletionRequestedAt', 'is', null)
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (users.length === 0) {
    return 0;
  }

  const userIds = users.map((user) => user.id);
  await transaction.updateTable('users').set({ plan: 'free' }).where(isAnyOf('id', userIds)).execute();
  const reminderOwnerIds = await cancelScheduledReminders(transaction, userIds);
  await sendNotifications(
    services,
    transaction,
    users.map((user) => ({
      user,
      notice: { kind: 'lapse', cancelledReminderCount: reminderOwnerIds.filter((id) => id === user.id).length },
    })),
  );
  return users.length;
}

/** Sets each expired plan to `free`, cancels its reminders and sends one notice. */
export function endLapsedPlans(services: Services): Promise<void> {
  return processBatches(services.database, (transaction) => endLapsedPlanBatch(services, transaction));
}
