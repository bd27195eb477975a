import { deleteAccountEndpoint } from '@save-search/contract';
import { HOUR_MS } from '../../clock.ts';
import type { Feature } from '../../feature.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { deleteAccount } from './deleteAccount.ts';
import { enqueueDuePurges, purgeAccount, purgeAccountJob } from './purgeAccounts.ts';

export const accountDeletionFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...deleteAccountEndpoint, handler: ({ user }) => deleteAccount(services, user) });
  },
  jobHandlers: [createJobHandler(purgeAccountJob, purgeAccount)],
  schedules: [{ name: 'enqueue_due_purges', intervalMs: HOUR_MS, runSchedule: enqueueDuePurges }],
};
