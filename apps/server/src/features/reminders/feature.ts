import {
  cancelReminderEndpoint,
  createReminderEndpoint,
  editReminderEndpoint,
  listRemindersEndpoint,
} from '@save-search/contract';
import { SECOND_MS } from '../../clock.ts';
import { runAsUser } from '../../database/database.ts';
import type { Feature } from '../../feature.ts';
import { listReminders } from './reminderQueries.ts';
import { cancelReminder, createReminder, editReminder } from './reminders.ts';
import { sendDueReminders } from './sendDueReminders.ts';

export const remindersFeature: Feature = {
  registerRoutes(app, { database, clock }) {
    app.route({
      ...listRemindersEndpoint,
      handler: async ({ user }) => ({
        reminders: await runAsUser(database, user.id, (transaction) => listReminders(transaction, user.id)),
      }),
    });
    app.route({
      ...createReminderEndpoint,
      handler: ({ user, body }) =>
        runAsUser(database, user.id, (transaction) => createReminder(transaction, user, body, clock.getNow())),
    });
    app.route({
      ...editReminderEndpoint,
      handler: ({ user, params: { id }, body }) =>
        runAsUser(database, user.id, (transaction) => editReminder(transaction, user, { id, ...body }, clock.getNow())),
    });
    app.route({
      ...cancelReminderEndpoint,
      handler: ({ user, params }) =>
        runAsUser(database, user.id, (transaction) => cancelReminder(transaction, user, params.id)),
    });
  },
  schedules: [{ name: 'send_due_reminders', intervalMs: SECOND_MS, runSchedule: sendDueReminders }],
};
