import { createStore, delMany, entries, set } from 'idb-keyval';
import { TEMPORARY_DIRECTORY, type Files } from '../../../src/device/files';
import { sendRequest } from './browserTransfers';

/** An empty resource, which fails to load as an image, a recording or a PDF. */
const MISSING_FILE_URI = 'data:,';

export interface BrowserFiles extends Files {
  writeBlob(path: string, blob: Blob): Promise<void>;
}

/** Stores files in IndexedDB, by path. Their handles are loaded at the start, because `getUri` is synchronous. */
export async function createBrowserFiles(): Promise<BrowserFiles> {
  const store = createStore('device-files', 'files');
  const blobs = new Map(await entries<string, Blob>(store));
  const objectUrls = new Map<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) {
      throw new Error(`No file at path ${path}`);
    }
    return blob;
  }

  function listDescendants(directory: string): string[] {
    return [...blobs.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    blobs.set(path, blob);
  }

  async function deletePath(path: string): Promise<void> {
    const filePaths = [path, ...listDescendants(path)];
    filePaths.forEach((filePath) => blobs.delete(filePath));
    await delMany(filePaths, store);
  }

  await deletePath(TEMPORARY_DIRECTORY);

  return {
    writeBlob,
    deletePath,
    hasFile: async (path) => blobs.has(path),
    readText: async (path) => blobs.get(path)?.text() ?? null,
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    copyFile: async (sourcePath, destinationPath) => writeBlob(destinationPath, getBlob(sourcePath)),
    async getDirectorySize(directory) {
      return listDescendants(directory).reduce((sizeBytes, path) => sizeBytes + getBlob(path).size, 0);
    },
    getUri(path) {
      const blob = blobs.get(path);
      if (!blob) {
        return MISSING_FILE_URI;
      }
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    async downloadFile(request) {
      const { status, content } = await sendRequest(request, 'GET');
      if (status >= 300) {
        return { status, body: await content.text() };
      }
      await writeBlob(request.path, content);
      return { status, body: '' };
    },
    async uploadFile(request) {
      const body = new Blob([getBlob(request.path)], { type: 'application/octet-stream' });
      const { status, content } = await sendRequest(request, request.method, body);
      return { status, body: await content.text() };
    },
  };
}
