import type { Readable } from 'node:stream';

/** A key is a relative path that starts with its owner's ID. An item's files are `userId/itemId/name`. */
export interface MediaStore {
  /** Readers see the previous content or the whole new content, also after a crash. */
  writeFile(key: string, content: Buffer | string | Readable): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  hasFile(key: string): boolean;
  /** Deletes the file or directory at `key`, if there is one. */
  deleteFiles(key: string): Promise<void>;
  /** The absolute path of `key`, for streaming and for programs that read files. */
  getPath(key: string): string;
}

export function getItemDirectoryKey(ownerId: string, itemId: string): string {
  return `${ownerId}/${itemId}`;
}
