import { listTagsEndpoint } from '@save-search/contract';
import type { Feature } from '../../feature.ts';
import { listTags } from './listTags.ts';

export const tagsFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...listTagsEndpoint, handler: async ({ user }) => ({ tags: await listTags(services, user) }) });
  },
};
