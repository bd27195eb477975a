import { LoggableError } from '../../loggableError.ts';
import type { FailureKind, MessengerFailure } from './messengerGateway.ts';

const SERVER_ERROR_CODES = [1, 2, 131000, 131016, 131057, 133004];
const RATE_LIMIT_CODES = [4, 80007, 130429, 131056];
const WINDOW_CLOSED_CODE = 131047;
const UNDELIVERABLE_CODES = [130472, 130497, 131026, 131049, 131050];
const CREDENTIAL_CODES = [0, 3, 10, 190, 131005];
const ACCOUNT_CODES = [368, 131030, 131031, 131042, 131045, 131048, 131064, 133010];
const TEMPLATE_CODES = [132001, 132007, 132015, 132016];

function isPermissionCode(code: number): boolean {
  return code >= 200 && code <= 299;
}

/** Classifies the error code of a response or of a status webhook. HTTP statuses say less: throttling is a 400. */
export function classifyErrorCode(code: number | null): FailureKind {
  if (code === null || [...SERVER_ERROR_CODES, ...RATE_LIMIT_CODES].includes(code)) {
    return 'transient';
  }
  if (code === WINDOW_CLOSED_CODE) {
    return 'window_closed';
  }
  if (UNDELIVERABLE_CODES.includes(code)) {
    return 'undeliverable';
  }
  if (isPermissionCode(code) || [...CREDENTIAL_CODES, ...ACCOUNT_CODES, ...TEMPLATE_CODES].includes(code)) {
    return 'configuration';
  }
  return 'invalid_request';
}

export class MessengerError extends LoggableError {
  readonly code: number | null;

  constructor(code: number | null, httpStatus: number) {
    super(`The Cloud API returned HTTP status ${httpStatus} with error code ${code}`);
    this.code = code;
  }
}

/** Classifies any exception of a gateway method. A timeout or network error is transient. */
export function classifyError(error: unknown): MessengerFailure {
  const code = error instanceof MessengerError ? error.code : null;
  return { kind: classifyErrorCode(code), code };
}

/** The Cloud API is down, throttled or misconfigured. The request is not the cause. */
export class MessengerOutageError extends LoggableError {
  constructor(cause: unknown) {
    super('The Cloud API is unavailable', { cause });
  }
}

export class InvalidSignatureError extends Error {
  constructor() {
    super('X-Hub-Signature-256 does not match the body');
  }
}

export class MediaTooLargeError extends Error {
  constructor(sizeBytes: number, maxBytes: number) {
    super(`sizeBytes ${sizeBytes} exceeds maxBytes ${maxBytes}`);
  }
}
