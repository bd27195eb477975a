import { CHECKOUT_RETURN_PATH } from '@save-search/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sendAppLinkPage } from '../../http/pages/appLinkPage.tsx';

/** Anyone can open this page, so it neither grants a plan nor reports an outcome. */
export function sendCheckoutReturnPage(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendAppLinkPage(reply, (t) => ({
    title: t('billing.returnPage.title'),
    message: t('billing.returnPage.message'),
    appPath: CHECKOUT_RETURN_PATH,
  }));
}
