import type { FastifyReply, FastifyRequest } from 'fastify';
import { sendAppLinkPage } from './appLinkPage.tsx';

/** The page that a link to one of the app's screens opens in a browser. */
export function sendOpenAppPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendAppLinkPage(reply, (t) => ({
    title: t('web.continueInApp.title'),
    message: t('web.continueInApp.body'),
    appPath: request.url,
  }));
}
