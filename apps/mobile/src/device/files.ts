/** Files in this directory are deleted at the next launch. Only they can be handed to other apps. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Characters that separate paths or that a file system refuses. Example: the `/` and `:` of `1/2: plan.pdf`. */
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}]/gu;
/** Examples: `..` and the empty name. */
const ONLY_DOTS = /^\.*$/;
/** A code point takes up to 4 of the 255 bytes that a file name can have. */
const MAX_FILE_NAME_CODE_POINTS = 63;
const PRESERVED_SUFFIX_CODE_POINTS = 10;

/** Removes the middle of a long name, which preserves its extension. */
function shortenFileName(fileName: string): string {
  const codePoints = [...fileName];
  if (codePoints.length <= MAX_FILE_NAME_CODE_POINTS) {
    return fileName;
  }
  const prefix = codePoints.slice(0, MAX_FILE_NAME_CODE_POINTS - PRESERVED_SUFFIX_CODE_POINTS);
  return [...prefix, ...codePoints.slice(-PRESERVED_SUFFIX_CODE_POINTS)].join('');
}

/** Returns a path in `TEMPORARY_DIRECTORY` that ends in a valid form of `fileName`. `id` keeps equal names apart. */
export function getTemporaryPath(id: string, fileName: string): string {
  const validName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '_').replace(ONLY_DOTS, '_');
  return `${TEMPORARY_DIRECTORY}/${id}/${shortenFileName(validName)}`;
}

export interface TransferRequest {
  url: string;
  path: string;
  headers?: Record<string, string>;
  /** The transfer rejects after this long without progress. */
  timeoutMs: number;
  /** `fraction` runs from 0 to 1. Not called for a download of unknown size. */
  onProgress?: (fraction: number) => void;
  /** The size of a download so far, also if its total size is unknown. */
  onBytesReceived?: (byteCount: number) => void;
}

export interface HttpResponse {
  status: number;
  /** The response text. Empty after a successful download. */
  body: string;
}

/**
 * The app's private files. A path is relative (`thumbnails/1.jpg`), so it stays valid when iOS moves the app's
 * container. A write creates missing directories and replaces an existing file.
 */
export interface Files {
  hasFile(path: string): Promise<boolean>;
  /** Returns null if there is no file at `path`. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Returns the bytes in `path` and its subdirectories, or 0 if it does not exist. */
  getDirectorySize(path: string): Promise<number>;
  /** Returns a URI for `Image`, `PdfPreview` or an audio player. It is valid until the app exits: do not store it. */
  getUri(path: string): string;
  /** Writes `path` only for a complete 2xx response. Rejects on a network error or timeout, not on an HTTP status. */
  downloadFile(request: TransferRequest): Promise<HttpResponse>;
  /** Sends `path` as an `application/octet-stream` body. Rejects as `downloadFile` does. */
  uploadFile(request: TransferRequest & { method: 'POST' | 'PUT' }): Promise<HttpResponse>;
}
