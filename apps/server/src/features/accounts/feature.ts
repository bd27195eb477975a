import { getAccountEndpoint, listTimezonesEndpoint, updateAccountEndpoint } from '@save-search/contract';
import type { Feature } from '../../feature.ts';
import { getAccount, updateAccount } from './accounts.ts';
import { listTimezones } from './timezones.ts';

export const accountsFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...getAccountEndpoint, handler: ({ user }) => getAccount(services, user) });
    app.route({ ...updateAccountEndpoint, handler: ({ user, body }) => updateAccount(services, user, body) });
    app.route({
      ...listTimezonesEndpoint,
      handler: async ({ user }) => ({ timezones: listTimezones(user.locale, services.clock.getNow()) }),
    });
  },
};
