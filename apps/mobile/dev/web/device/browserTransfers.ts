import type { TransferRequest } from '../../../src/device/files';
import { startIdleTimer } from '../../../src/device/idleTimer';

interface BlobResponse {
  status: number;
  content: Blob;
}

/** Uses `XMLHttpRequest`, because `fetch` does not report upload progress. */
export function sendRequest(request: TransferRequest, method: string, body?: Blob): Promise<BlobResponse> {
  return new Promise((resolve, reject) => {
    const httpRequest = new XMLHttpRequest();
    const idleTimer = startIdleTimer(request.timeoutMs, () => httpRequest.abort());
    const progressTarget: XMLHttpRequestEventTarget = body ? httpRequest.upload : httpRequest;

    progressTarget.addEventListener('progress', (event) => {
      idleTimer.restart();
      if (event.total > 0) {
        request.onProgress?.(event.loaded / event.total);
      }
    });
    httpRequest.onprogress = (event) => request.onBytesReceived?.(event.loaded);
    httpRequest.onload = () => resolve({ status: httpRequest.status, content: httpRequest.response });
    httpRequest.onerror = () => reject(new Error(`${method} request failed`));
    httpRequest.onabort = () => reject(new Error(`${method} request made no progress in ${request.timeoutMs} ms`));
    httpRequest.onloadend = idleTimer.stop;

    httpRequest.open(method, request.url);
    httpRequest.responseType = 'blob';
    Object.entries(request.headers ?? {}).forEach(([name, value]) => httpRequest.setRequestHeader(name, value));
    httpRequest.send(body);
  });
}
