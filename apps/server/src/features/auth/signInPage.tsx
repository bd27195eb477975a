import { getTranslator } from '@save-search/locales';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MessageLayout, messageStylesheet } from '../../http/pages/MessageLayout.tsx';
import { getRequestLocale, sendPage } from '../../http/pages/sendPage.tsx';

/** The token is in the URL's fragment, which only the browser sees. */
const FORWARD_TOKEN_SCRIPT = "document.querySelector('.button').href += location.hash;";

/** The page that a sign-in link opens in a browser. It hands the token to the app and never redeems it. */
export function sendSignInPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const locale = getRequestLocale(request);
  const t = getTranslator(locale);
  return sendPage(reply, {
    locale,
    title: t('auth.page.title'),
    stylesheet: messageStylesheet,
    script: FORWARD_TOKEN_SCRIPT,
    body: (
      <MessageLayout title={t('auth.page.title')} message={t('auth.page.body')}>
        <a class="button" href="savesearch://sign-in">
          {t('web.openApp')}
        </a>
        <p class="caption">{t('auth.page.hint')}</p>
      </MessageLayout>
    ),
  });
}
