import {
  addTeamItemsEndpoint,
  approveItemsEndpoint,
  createTagShareEndpoint,
  deleteTagShareEndpoint,
  getSharedItemEndpoint,
  leaveSharedTagEndpoint,
  listPendingItemsEndpoint,
  listSharedItemsEndpoint,
  listSharedTagsEndpoint,
  removeTeamItemEndpoint,
  setPublicLinkEndpoint,
} from '@save-search/contract';
import type { Feature } from '../../feature.ts';
import type { App } from '../../http/types.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { sendInvitation, sendInvitationJob } from './invitations.ts';
import { registerPageRoutes } from './pages/pageRoutes.ts';
import { approveItems, listPendingItems } from './pendingItems.ts';
import { setPublicLink } from './publicLinks.ts';
import { getSharedItem, listSharedItems } from './sharedItems.ts';
import { registerSharedMediaRoutes } from './sharedMedia.ts';
import { getSharedTag, listSharedTags } from './sharedTags.ts';
import { createTagShare, deleteTagShare, leaveSharedTag } from './tagShares.ts';
import { addTeamItems, removeTeamItem } from './teamItems.ts';

function registerOwnerRoutes(app: App, services: Services): void {
  app.route({
    ...setPublicLinkEndpoint,
    handler: ({ user, params, body }) => setPublicLink(services, user, params.id, body),
  });
  app.route({
    ...createTagShareEndpoint,
    handler: ({ user, params, body }) => createTagShare(services, user, params.id, body),
  });
  app.route({ ...deleteTagShareEndpoint, handler: ({ user, params }) => deleteTagShare(services, user, params.id) });
  app.route({
    ...listPendingItemsEndpoint,
    handler: async ({ user, params }) => ({ items: await listPendingItems(services, user, params.id) }),
  });
  app.route({
    ...approveItemsEndpoint,
    handler: ({ user, params, body }) => approveItems(services, user, params.id, body.itemIds),
  });
}

function registerViewerRoutes(app: App, services: Services): void {
  app.route({
    ...listSharedTagsEndpoint,
    handler: async ({ user }) => ({ sharedTags: await listSharedTags(services.database, user.id) }),
  });
  app.route({ ...leaveSharedTagEndpoint, handler: ({ user, params }) => leaveSharedTag(services, user, params.id) });
  app.route({
    ...listSharedItemsEndpoint,
    async handler({ user, params, query }) {
      const tag = await getSharedTag(services.database, user.id, params.id);
      return listSharedItems(services, { kind: 'user', userId: user.id, tagId: tag.id }, query.cursor);
    },
  });
  app.route({
    ...getSharedItemEndpoint,
    handler: ({ user, params }) =>
      getSharedItem(services, { kind: 'user', userId: user.id, tagId: params.id }, params.itemId),
  });
  app.route({
    ...addTeamItemsEndpoint,
    handler: ({ user, params, body }) => addTeamItems(services, user, params.id, body),
  });
  app.route({
    ...removeTeamItemEndpoint,
    handler: ({ user, params }) => removeTeamItem(services, user, params.id, params.itemId),
  });
}

export const sharingFeature: Feature = {
  registerRoutes(app, services) {
    registerOwnerRoutes(app, services);
    registerViewerRoutes(app, services);
    registerPageRoutes(app, services);
    registerSharedMediaRoutes(app, services);
  },
  jobHandlers: [createJobHandler(sendInvitationJob, sendInvitation)],
};
