import type { ErrorResponse } from '@save-search/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isLostConnectionError } from '../database/connectionErrors.ts';
import { ApiError } from './apiError.ts';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('file_too_large', `The body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500 && error.code?.startsWith('FST_')) {
    return new ApiError('invalid_request', error.message);
  }
  // The phone keeps its queued changes pending on this code.
  if (isLostConnectionError(error)) {
    return new ApiError('service_unavailable', `Request ${request.id} could not reach a service`);
  }
  return new ApiError('internal_error', `Request ${request.id} failed`);
}

/** Returns the error that the client is told, and logs one that is the server's fault. */
export function reportError(error: FastifyError, request: FastifyRequest): ApiError {
  const apiError = toApiError(error, request);
  if (apiError.statusCode >= 500) {
    request.log.error({ error, route: request.routeOptions.url }, 'Request failed');
  }
  return apiError;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { code, message, statusCode, retryAfterSeconds } = reportError(error, request);
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  return reply
    .status(statusCode)
    .type('application/json')
    .send({ error: { code, message, retryAfterSeconds } } satisfies ErrorResponse);
}
