import { getTranslator } from '@save-search/locales';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MessageLayout, messageStylesheet } from '../../http/pages/MessageLayout.tsx';
import { getRequestLocale, sendPage } from '../../http/pages/sendPage.tsx';
import { CHECKOUT_RETURN_PATH } from './checkout.ts';

/** Anyone can open this page, so it neither grants a plan nor reports an outcome. */
export function sendCheckoutReturnPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const locale = getRequestLocale(request);
  const t = getTranslator(locale);
  return sendPage(reply, {
    locale,
    title: t('common.appName'),
    stylesheet: messageStylesheet,
    body: (
      <MessageLayout title={t('billing.returnPage.title')} message={t('billing.returnPage.message')}>
        <a class="button" href={`savesearch:/${CHECKOUT_RETURN_PATH}`}>
          {t('web.openApp')}
        </a>
      </MessageLayout>
    ),
  });
}
