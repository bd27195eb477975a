import type { Files } from '../src/device/files';

/** Keeps files in `contents`, by path. Transfers use the global `fetch`. */
export function createFakeFiles(contents: Map<string, Buffer>) {
  function readFile(path: string) {
    const content = contents.get(path);
    if (!content) {
      throw new Error(`No file at path ${path}`);
    }
    return content;
  }

  function listDescendants(directory: string) {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  const files = {
    hasFile: async (path) => contents.has(path),
    readText: async (path) => contents.get(path)?.toString() ?? null,
    writeText: jest.fn(async (path, text) => {
      contents.set(path, Buffer.from(text));
    }),
    copyFile: jest.fn(async (sourcePath, destinationPath) => {
      contents.set(destinationPath, readFile(sourcePath));
    }),
    deletePath: async (path) => {
      [path, ...listDescendants(path)].forEach((filePath) => contents.delete(filePath));
    },
    getDirectorySize: async (directory) =>
      listDescendants(directory).reduce((sizeBytes, path) => sizeBytes + readFile(path).length, 0),
    getUri: (path) => `file:///${path}`,
    downloadFile: jest.fn(async ({ url, path, headers, onProgress }) => {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        return { status: response.status, body: await response.text() };
      }
      contents.set(path, Buffer.from(await response.arrayBuffer()));
      onProgress?.(1);
      return { status: response.status, body: '' };
    }),
    uploadFile: jest.fn(async ({ url, method, path, headers, onProgress }) => {
      const response = await fetch(url, {
        method,
        headers: { ...headers, 'Content-Type': 'application/octet-stream' },
        body: readFile(path),
      });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    }),
  } satisfies Files;

  return { ...files, contents, listDescendants };
}
