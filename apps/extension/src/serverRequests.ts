import {
  errorResponseSchema,
  saveFromDesktopEndpoint,
  verifyDesktopTokenEndpoint,
  type DesktopSave,
  type Endpoint,
  type ErrorCode,
} from '@save-search/contract';
import type { Connection } from './storage.ts';
import type { FailureReason, SaveResult } from './workerMessages.ts';

/** Chrome stops a service worker whose request takes 30 seconds. */
const REQUEST_TIMEOUT_MS = 25_000;

const FAILURE_REASONS: Partial<Record<ErrorCode, FailureReason>> = {
  unauthorized: 'unauthorized',
  item_limit_reached: 'itemLimitReached',
  note_too_long: 'noteTooLong',
};

/** Returns undefined if the server does not answer. */
function sendRequest(connection: Connection, endpoint: Endpoint, body?: object): Promise<Response | undefined> {
  return fetch(connection.serverUrl + endpoint.url, {
    method: endpoint.method,
    headers: { authorization: `Bearer ${connection.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => undefined);
}

export async function verifyConnection(connection: Connection): Promise<'valid' | 'invalidToken' | 'serverNotFound'> {
  const response = await sendRequest(connection, verifyDesktopTokenEndpoint);
  if (response?.status === 204) {
    return 'valid';
  }
  return response?.status === 401 ? 'invalidToken' : 'serverNotFound';
}

export async function sendSave(connection: Connection, save: DesktopSave): Promise<SaveResult> {
  const response = await sendRequest(connection, saveFromDesktopEndpoint, save);
  // A proxy's error page is not JSON.
  const body: unknown = await response?.json().catch(() => undefined);

  const savedItem = saveFromDesktopEndpoint.schema.response[200].safeParse(body).data;
  if (savedItem) {
    return { status: 'saved', ...savedItem };
  }
  const errorCode = errorResponseSchema.safeParse(body).data?.error.code;
  return { status: 'failed', reason: errorCode ? (FAILURE_REASONS[errorCode] ?? 'serverError') : 'offline' };
}
