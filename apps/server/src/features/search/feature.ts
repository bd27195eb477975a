import { searchEndpoint, searchRelatedEndpoint } from '@save-search/contract';
import type { Feature } from '../../feature.ts';
import { findRelatedItems } from './findRelatedItems.ts';
import { searchItems } from './searchItems.ts';

export const searchFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...searchEndpoint, handler: ({ user, query }) => searchItems(services, user, query) });
    app.route({
      ...searchRelatedEndpoint,
      handler: async ({ user, query }) => ({ items: await findRelatedItems(services, user, query) }),
    });
  },
};
