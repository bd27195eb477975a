import { errorResponseSchema, type ErrorCode } from '@save-search/contract';
import type { HttpResponse } from '../../device/files';
import { ApiError, OfflineError } from './errors';

/** By the status with which a reverse proxy refuses a request. */
const PROXY_ERROR_CODES: Record<number, ErrorCode> = { 413: 'file_too_large', 429: 'rate_limited' };

/** Returns undefined if `text` is not JSON, such as the error page of a proxy. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns null for a 2xx response. */
export function getResponseError({ status, body }: HttpResponse): ApiError | OfflineError | null {
  if (status >= 200 && status < 300) {
    return null;
  }
  const errorResponse = errorResponseSchema.safeParse(parseJson(body));
  if (errorResponse.success) {
    const { error } = errorResponse.data;
    return new ApiError(error.code, error.message, error.retryAfterSeconds);
  }

  const message = `Received status ${status} without an API error body`;
  if (status >= 500 || status === 408) {
    return new OfflineError(message);
  }
  return new ApiError(PROXY_ERROR_CODES[status] ?? 'internal_error', message);
}
