import { DateTime } from 'luxon';
import type { User } from '../../src/database/tables/accounts.ts';
import type { Services } from '../../src/services.ts';
import { DEMO_REMINDERS } from './data/reminders.ts';
import { getDemoItemId } from './demoDrafts.ts';

/** `user` must have the demo library. A second call adds nothing. */
export async function seedDemoReminders({ database, clock }: Services, user: User): Promise<void> {
  const today = DateTime.fromJSDate(clock.getNow(), { zone: user.timezone }).startOf('day');
  await database
    .insertInto('reminders')
    .values(
      DEMO_REMINDERS.map(({ text, itemName, dayOffset, time }) => ({
        id: getDemoItemId(user, `reminder/${text}`),
        ownerId: user.id,
        itemId: itemName && getDemoItemId(user, itemName),
        text,
        dueAt: today.plus({ days: dayOffset }).set(time).toJSDate(),
        status: dayOffset < 0 ? 'sent' : 'scheduled',
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
