import type { ErrorCode } from '@save-search/contract';

/** The server refused the request. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A timeout, an unreachable server or a gateway error. The server may have applied the request. */
export class OfflineError extends Error {
  override readonly name = 'OfflineError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** False for an error that points to a defect, which is reported to monitoring. */
export function isRequestError(error: unknown): boolean {
  return error instanceof ApiError || error instanceof OfflineError;
}

const TRANSIENT_ERROR_CODES: ErrorCode[] = ['unauthorized', 'rate_limited', 'service_unavailable'];

/** Whether the server refused this one request. A transient error would fail any request, so sync retries it. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !TRANSIENT_ERROR_CODES.includes(error.code);
}
