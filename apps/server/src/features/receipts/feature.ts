import {
  createAutomationEndpoint,
  deleteAutomationEndpoint,
  editReceiptRowEndpoint,
  listAutomationsEndpoint,
  listReceiptMonthsEndpoint,
  listReceiptRowsEndpoint,
  restoreTriggerEndpoint,
  updateAutomationEndpoint,
} from '@save-search/contract';
import { SECOND_MS } from '../../clock.ts';
import type { Feature } from '../../feature.ts';
import type { App } from '../../http/types.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { listAutomations } from './automationQueries.ts';
import { createAutomation, deleteAutomation, restoreTrigger, updateAutomation } from './automations.ts';
import { registerExportRoute } from './exportTable.ts';
import { sendDueSummaries } from './monthlySummaries.ts';
import { listReceiptMonths } from './monthTotals.ts';
import { editReceiptRow, listReceiptRows } from './receiptRows.ts';
import { enqueueTableUpdates, updateTable, updateTableJob } from './updateTable.ts';

function registerAutomationRoutes(app: App, services: Services): void {
  app.route({ ...listAutomationsEndpoint, handler: ({ user }) => listAutomations(services, user) });
  app.route({ ...createAutomationEndpoint, handler: ({ user, body }) => createAutomation(services, user, body) });
  app.route({
    ...updateAutomationEndpoint,
    handler: ({ user, params, body }) => updateAutomation(services, user, params.id, body),
  });
  app.route({
    ...restoreTriggerEndpoint,
    handler: ({ user, params, body }) => restoreTrigger(services, user, params.id, body),
  });
  app.route({
    ...deleteAutomationEndpoint,
    handler: ({ user, params }) => deleteAutomation(services, user, params.id),
  });
}

function registerTableRoutes(app: App, services: Services): void {
  app.route({
    ...listReceiptMonthsEndpoint,
    handler: async ({ user, params }) => ({ months: await listReceiptMonths(services, user, params.id) }),
  });
  app.route({
    ...listReceiptRowsEndpoint,
    handler: ({ user, params, query }) => listReceiptRows(services, user, params.id, query),
  });
  app.route({
    ...editReceiptRowEndpoint,
    handler: ({ user, params, body }) => editReceiptRow(services, user, params.id, body),
  });
}

export const receiptsFeature: Feature = {
  registerRoutes(app, services) {
    registerAutomationRoutes(app, services);
    registerTableRoutes(app, services);
    registerExportRoute(app, services);
  },
  jobHandlers: [createJobHandler(updateTableJob, updateTable)],
  schedules: [
    { name: 'enqueue_receipt_table_updates', intervalMs: 2 * SECOND_MS, runSchedule: enqueueTableUpdates },
    { name: 'send_due_summaries', intervalMs: 20 * SECOND_MS, runSchedule: sendDueSummaries },
  ],
};
