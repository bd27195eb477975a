import {
  createItemEndpoint,
  editItemEndpoint,
  emptyTrashEndpoint,
  getItemEndpoint,
  listItemsEndpoint,
  retryItemEndpoint,
} from '@save-search/contract';
import { HOUR_MS } from '../../clock.ts';
import type { Feature } from '../../feature.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { createItem } from './createItem.ts';
import { editItem } from './editItem.ts';
import { deleteItemFilesJob } from './itemJobs.ts';
import { getItem, listItems } from './listItems.ts';
import { registerMediaRoute } from './mediaUrls.ts';
import { retryItem } from './retryItem.ts';
import { deleteItemFiles, purgeExpiredTrash, purgeTrash } from './trash.ts';
import { registerUploadRoutes } from './uploads.ts';

export const itemsFeature: Feature = {
  registerRoutes(app, services) {
    const { database, clock } = services;
    app.route({ ...listItemsEndpoint, handler: ({ user, query }) => listItems(services, user, query) });
    app.route({ ...createItemEndpoint, handler: ({ user, body }) => createItem(services, user, body) });
    app.route({ ...getItemEndpoint, handler: ({ user, params }) => getItem(services, user, params.id) });
    app.route({ ...editItemEndpoint, handler: ({ user, params, body }) => editItem(services, user, params.id, body) });
    app.route({ ...retryItemEndpoint, handler: ({ user, params }) => retryItem(services, user, params.id) });
    app.route({ ...emptyTrashEndpoint, handler: ({ user }) => purgeTrash(database, user.id, clock.getNow()) });
    registerMediaRoute(app, services);
    registerUploadRoutes(app, services);
  },
  jobHandlers: [createJobHandler(deleteItemFilesJob, deleteItemFiles)],
  schedules: [{ name: 'purge_expired_trash', intervalMs: HOUR_MS, runSchedule: purgeExpiredTrash }],
};
