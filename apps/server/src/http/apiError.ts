import type { ErrorCode } from '@save-search/contract';

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  note_too_long: 400,
  unauthorized: 401,
  invalid_sign_in: 401,
  forbidden: 403,
  account_deleted: 403,
  premium_required: 403,
  item_limit_reached: 403,
  not_found: 404,
  conflict: 409,
  file_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** A refusal. `message` is for developers; clients translate `code` for users. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions & { retryAfterSeconds?: number }) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_CODES[code];
    this.retryAfterSeconds = options?.retryAfterSeconds;
  }
}
