import { getTranslator } from '@save-search/locales';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MessageLayout, messageStylesheet } from './MessageLayout.tsx';
import { getRequestLocale, sendPage } from './sendPage.tsx';

const TEXT_KEYS = {
  notFound: { title: 'web.notFound.title', message: 'web.notFound.body' },
  failure: { title: 'common.states.errorTitle', message: 'common.errors.internal_error' },
} as const;

function sendErrorPage(request: FastifyRequest, reply: FastifyReply, kind: keyof typeof TEXT_KEYS): FastifyReply {
  const locale = getRequestLocale(request);
  const t = getTranslator(locale);
  const title = t(TEXT_KEYS[kind].title);
  const body = <MessageLayout title={title} message={t(TEXT_KEYS[kind].message)} />;
  return sendPage(reply, { locale, title, stylesheet: messageStylesheet, body });
}

export function sendNotFoundPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendErrorPage(request, reply.status(404), 'notFound');
}

export function sendFailurePage(request: FastifyRequest, reply: FastifyReply, statusCode: number): FastifyReply {
  return sendErrorPage(request, reply.status(statusCode), 'failure');
}
