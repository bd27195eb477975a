import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type { TransferRequest, TransferResponse } from '../files';
import { startIdleTimer } from '../idleTimer';

/** Enforces `timeoutMs` itself, because on Android the library sets no read timeout for a download. */
async function waitForTransfer(
  task: StatefulPromise<FetchBlobResponse>,
  progressMethod: 'progress' | 'uploadProgress',
  { timeoutMs, onProgress }: TransferRequest,
): Promise<FetchBlobResponse> {
  const idleTimer = startIdleTimer(timeoutMs, () => void task.cancel());
  try {
    return await task[progressMethod]((transferredBytes, totalBytes) => {
      idleTimer.restart();
      if (totalBytes > 0) {
        onProgress?.(transferredBytes / totalBytes);
      }
    });
  } finally {
    idleTimer.stop();
  }
}

/** Writes the response body to `absolutePath` whatever the HTTP status, and returns that status. */
export async function downloadToFile(request: TransferRequest, absolutePath: string): Promise<number> {
  const client = BlobUtil.config({ path: absolutePath, timeout: request.timeoutMs });
  const response = await waitForTransfer(client.fetch('GET', request.url, request.headers), 'progress', request);
  return response.info().status;
}

export async function uploadFromFile(
  request: TransferRequest & { method: 'POST' | 'PUT' },
  absolutePath: string,
): Promise<TransferResponse> {
  const client = BlobUtil.config({ timeout: request.timeoutMs });
  const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' };
  const task = client.fetch(request.method, request.url, headers, BlobUtil.wrap(absolutePath));
  const response = await waitForTransfer(task, 'uploadProgress', request);
  return { status: response.info().status, body: await response.text() };
}
