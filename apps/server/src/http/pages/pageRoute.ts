import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { reportError } from '../errorHandler.ts';
import { sendFailurePage, sendNotFoundPage } from './errorPages.tsx';

function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode } = reportError(error, request);
  if (statusCode === 400 || statusCode === 404) {
    sendNotFoundPage(request, reply);
  } else {
    sendFailurePage(request, reply, statusCode);
  }
}

/** The options of a public page's route. A malformed, unknown or revoked URL gets the same "not found" page. */
export const pageRoute = {
  method: 'GET',
  config: { isPublic: true },
  schema: { hide: true },
  errorHandler: handlePageError,
} as const;
