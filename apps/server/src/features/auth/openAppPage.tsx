import { getTranslator } from '@save-search/locales';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MessageLayout, messageStylesheet } from '../../http/pages/MessageLayout.tsx';
import { getRequestLocale, sendPage } from '../../http/pages/sendPage.tsx';

/** The page that a link to one of the app's screens opens in a browser. */
export function sendOpenAppPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const locale = getRequestLocale(request);
  const t = getTranslator(locale);
  return sendPage(reply, {
    locale,
    title: t('common.appName'),
    stylesheet: messageStylesheet,
    body: (
      <MessageLayout title={t('web.continueInApp.title')} message={t('web.continueInApp.body')}>
        <a class="button" href={`savesearch:/${request.url}`}>
          {t('web.openApp')}
        </a>
      </MessageLayout>
    ),
  });
}
