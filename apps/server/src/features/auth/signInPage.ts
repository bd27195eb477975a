import { SIGN_IN_PATH } from '@save-search/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sendAppLinkPage } from '../../http/pages/appLinkPage.tsx';

/** The token is in the URL's fragment, which only the browser sees. */
const FORWARD_TOKEN_SCRIPT = "document.querySelector('.button').href += location.hash;";

/** The page that a sign-in link opens in a browser. It passes the token to the app and never redeems it. */
export function sendSignInPage(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendAppLinkPage(reply, (t) => ({
    title: t('auth.page.title'),
    message: t('auth.page.body'),
    appPath: SIGN_IN_PATH,
    hint: t('auth.page.hint'),
    script: FORWARD_TOKEN_SCRIPT,
  }));
}
