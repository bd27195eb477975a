import {
  createSessionEndpoint,
  getItemPath,
  LIBRARY_PATH,
  requestMagicLinkEndpoint,
  revokeSessionEndpoint,
  SIGN_IN_PATH,
  UPGRADE_PATH,
} from '@save-search/contract';
import { HOUR_MS } from '../../clock.ts';
import { deleteExpiredRateLimits } from '../../database/rateLimits.ts';
import type { Feature } from '../../feature.ts';
import { sendOpenAppPage } from '../../http/pages/openAppPage.ts';
import { pageRoute } from '../../http/pages/pageRoute.ts';
import type { Services } from '../../services.ts';
import { registerAppLinkRoutes } from './appLinks.ts';
import { sendMagicLink } from './magicLinks.ts';
import { revokeSession } from './sessions.ts';
import { signIn } from './signIn.ts';
import { sendSignInPage } from './signInPage.ts';

async function deleteExpiredLinksAndRateLimits({ database, clock }: Services): Promise<void> {
  await database.deleteFrom('magicLinks').where('expiresAt', '<=', clock.getNow()).execute();
  await deleteExpiredRateLimits(database, clock.getNow());
}

export const authFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...requestMagicLinkEndpoint, handler: ({ body, ip }) => sendMagicLink(services, body, ip) });
    app.route({ ...createSessionEndpoint, handler: ({ body }) => signIn(services, body) });
    app.route({ ...revokeSessionEndpoint, handler: ({ user, sessionId }) => revokeSession(services, user, sessionId) });

    app.route({ ...pageRoute, url: SIGN_IN_PATH, handler: sendSignInPage });
    app.route({ ...pageRoute, url: UPGRADE_PATH, handler: sendOpenAppPage });
    app.route({ ...pageRoute, url: LIBRARY_PATH, handler: sendOpenAppPage });
    app.route({ ...pageRoute, url: getItemPath(':id'), handler: sendOpenAppPage });
    registerAppLinkRoutes(app, services.settings);
  },
  schedules: [
    { name: 'delete_expired_credentials', intervalMs: HOUR_MS, runSchedule: deleteExpiredLinksAndRateLimits },
  ],
};
