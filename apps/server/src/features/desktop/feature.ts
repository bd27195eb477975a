import {
  DESKTOP_PAGE_PATH,
  getDesktopTokenEndpoint,
  MAX_PAGE_BYTES,
  regenerateDesktopTokenEndpoint,
  saveFromDesktopEndpoint,
  verifyDesktopTokenEndpoint,
} from '@save-search/contract';
import type { FastifyRequest } from 'fastify';
import type { Feature } from '../../feature.ts';
import { pageRoute } from '../../http/pages/pageRoute.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { getBearerToken } from '../auth/sessions.ts';
import { getDesktopToken, regenerateDesktopToken, verifyDesktopToken } from './desktopTokens.ts';
import { EXTENSION_ARCHIVE_PATH, sendExtensionArchive } from './extensionArchive.ts';
import { applyPageCapture, applyPageCaptureJob } from './pageCaptures.ts';
import { SAVE_PAGE_PATH } from './pages/bookmarklet.ts';
import { sendDesktopPage } from './pages/desktopPage.tsx';
import { sendSavePage } from './pages/savePage.tsx';
import { saveFromDesktop } from './saveFromDesktop.ts';

/** JSON escapes the quotes and line breaks of `html`. */
const MAX_BODY_BYTES = 2 * MAX_PAGE_BYTES;

export const desktopFeature: Feature = {
  registerRoutes(app, services) {
    async function authenticateDesktop(request: FastifyRequest): Promise<void> {
      request.user = await verifyDesktopToken(services, getBearerToken(request));
    }

    app.route({ ...getDesktopTokenEndpoint, handler: ({ user }) => getDesktopToken(services, user) });
    app.route({ ...regenerateDesktopTokenEndpoint, handler: ({ user }) => regenerateDesktopToken(services, user) });
    app.route({ ...verifyDesktopTokenEndpoint, handler: authenticateDesktop });
    app.route({
      ...saveFromDesktopEndpoint,
      bodyLimit: MAX_BODY_BYTES,
      onRequest: authenticateDesktop,
      handler: ({ user, body, query }) => saveFromDesktop(services, user, body, query.source),
    });

    app.route({
      ...pageRoute,
      url: DESKTOP_PAGE_PATH,
      handler: (request, reply) => sendDesktopPage(services.settings, request, reply),
    });
    app.route({ ...pageRoute, url: SAVE_PAGE_PATH, handler: sendSavePage });
    app.route({ ...pageRoute, url: EXTENSION_ARCHIVE_PATH, handler: sendExtensionArchive });
  },
  jobHandlers: [createJobHandler(applyPageCaptureJob, applyPageCapture)],
};
