import type { Endpoint } from '@save-search/contract';
import type { DeviceServices } from '../../device/deviceServices';
import type { HttpResponse, TransferRequest } from '../../device/files';
import { buildEndpointPath } from './endpointPath';
import type { EndpointRequest, EndpointResponse } from './endpointTypes';
import { ApiError, hasErrorCode, OfflineError } from './errors';
import { getResponseError } from './responses';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

type Headers = Record<string, string>;

/** `url` is an absolute signed URL, or a path on the server, which is then sent the session token. */
type FileTransfer = Pick<TransferRequest, 'url' | 'path' | 'onProgress' | 'onBytesReceived'>;

/** Each request rejects with an `ApiError` or an `OfflineError`. */
export interface ApiClient {
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    request: EndpointRequest<E>,
    options?: { timeoutMs?: number },
  ): Promise<EndpointResponse<E>>;
  downloadFile(transfer: FileTransfer): Promise<void>;
  /** Returns the parsed JSON response. */
  uploadFile(transfer: FileTransfer & { method: 'POST' | 'PUT' }): Promise<unknown>;
}

interface ApiClientOptions {
  device: Pick<DeviceServices, 'serverUrl' | 'files' | 'network'>;
  getSessionToken: () => string | null;
  onSessionRejected: () => Promise<void>;
  onReachabilityChange?: (isReachable: boolean) => void;
}

async function fetchText(url: string, init: RequestInit, timeoutMs: number): Promise<HttpResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, body: await response.text() };
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the body of a 2xx response. */
async function sendRequest(
  options: ApiClientOptions,
  url: string,
  send: (absoluteUrl: string, headers: Headers) => Promise<HttpResponse>,
): Promise<string> {
  const { device, getSessionToken } = options;
  const sessionToken = getSessionToken();
  const isServerPath = url.startsWith('/');
  const isAuthorized = isServerPath && sessionToken !== null;
  const headers: Headers = isAuthorized ? { Authorization: `Bearer ${sessionToken}` } : {};
  if (!(await device.network.isConnected())) {
    options.onReachabilityChange?.(false);
    throw new OfflineError('The device has no network connection');
  }

  const { body, error } = await send(isServerPath ? device.serverUrl + url : url, headers).then(
    (response) => ({ body: response.body, error: getResponseError(response) }),
    (cause: unknown) => ({ body: '', error: new OfflineError(`Received no response: ${String(cause)}`) }),
  );
  // A response can be delivered after the network is lost.
  options.onReachabilityChange?.(!(error instanceof OfflineError) && (await device.network.isConnected()));

  // A response to one user must not reach the cache of the next.
  if (sessionToken !== null && sessionToken !== getSessionToken()) {
    throw new ApiError('unauthorized', 'The session ended during the request');
  }
  if (isAuthorized && hasErrorCode(error, 'unauthorized')) {
    await options.onSessionRejected();
  }
  if (error) {
    throw error;
  }
  return body;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { files } = options.device;

  return {
    async callEndpoint(endpoint, request, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
      const body = request.body === undefined ? undefined : JSON.stringify(request.body);
      const bodyHeaders: Headers = body === undefined ? {} : { 'Content-Type': 'application/json' };
      const responseBody = await sendRequest(options, buildEndpointPath(endpoint.url, request), (url, headers) =>
        fetchText(url, { method: endpoint.method, headers: { ...headers, ...bodyHeaders }, body }, timeoutMs),
      );
      return responseBody === '' ? undefined : JSON.parse(responseBody);
    },

    async downloadFile(transfer) {
      await sendRequest(options, transfer.url, (url, headers) =>
        files.downloadFile({ ...transfer, url, headers, timeoutMs: TRANSFER_IDLE_TIMEOUT_MS }),
      );
    },

    async uploadFile(transfer) {
      const responseBody = await sendRequest(options, transfer.url, (url, headers) =>
        files.uploadFile({ ...transfer, url, headers, timeoutMs: TRANSFER_IDLE_TIMEOUT_MS }),
      );
      return JSON.parse(responseBody);
    },
  };
}
