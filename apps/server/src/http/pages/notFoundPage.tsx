import { getTranslator } from '@save-search/locales';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MessageLayout, messageStylesheet } from './MessageLayout.tsx';
import { getRequestLocale, sendPage } from './sendPage.tsx';

export function sendNotFoundPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const locale = getRequestLocale(request);
  const t = getTranslator(locale);
  return sendPage(reply.status(404), {
    locale,
    title: t('web.notFound.title'),
    stylesheet: messageStylesheet,
    body: <MessageLayout title={t('web.notFound.title')} message={t('web.notFound.body')} />,
  });
}
