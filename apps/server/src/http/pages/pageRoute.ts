import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { handleError } from '../errorHandler.ts';
import { sendNotFoundPage } from './notFoundPage.tsx';

function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error.statusCode === 400 || error.statusCode === 404) {
    sendNotFoundPage(request, reply);
  } else {
    handleError(error, request, reply);
  }
}

/** The options of a public page's route. A malformed, unknown or revoked URL gets the same "not found" page. */
export const pageRoute = {
  method: 'GET',
  config: { isPublic: true },
  schema: { hide: true },
  errorHandler: handlePageError,
} as const;
