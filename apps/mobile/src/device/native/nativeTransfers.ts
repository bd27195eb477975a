import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type { TransferRequest, HttpResponse } from '../files';
import { startIdleTimer } from '../idleTimer';

const FILE_SIZE_POLL_INTERVAL_MS = 500;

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

/** The library reports 0 bytes for a response of unknown length, so the file is measured instead. */
async function reportFileSize(absolutePath: string, onBytesReceived: (byteCount: number) => void): Promise<void> {
  // The file does not exist until the response starts.
  const file = await BlobUtil.fs.stat(absolutePath).catch(() => null);
  if (file) {
    onBytesReceived(Number(file.size));
  }
}

/** Writes the response body to `absolutePath` whatever the HTTP status, and returns that status. */
export async function downloadToFile(request: TransferRequest, absolutePath: string): Promise<number> {
  const client = BlobUtil.config({ path: absolutePath, timeout: request.timeoutMs });
  const { onBytesReceived } = request;
  const sizeTimer =
    onBytesReceived && setInterval(() => reportFileSize(absolutePath, onBytesReceived), FILE_SIZE_POLL_INTERVAL_MS);
  try {
    const response = await waitForTransfer(client.fetch('GET', request.url, request.headers), 'progress', request);
    return response.info().status;
  } finally {
    clearInterval(sizeTimer);
  }
}

export async function uploadFromFile(
  request: TransferRequest & { method: 'POST' | 'PUT' },
  absolutePath: string,
): Promise<HttpResponse> {
  const client = BlobUtil.config({ timeout: request.timeoutMs });
  const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' };
  const task = client.fetch(request.method, request.url, headers, BlobUtil.wrap(absolutePath));
  const response = await waitForTransfer(task, 'uploadProgress', request);
  return { status: response.info().status, body: await response.text() };
}
