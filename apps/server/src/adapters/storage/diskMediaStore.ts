import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { MediaStore } from './mediaStore.ts';

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  const getPath = (key: string): string => resolve(mediaDirectory, key);
  return {
    getPath,
    async writeFile(key, content) {
      const path = getPath(key);
      const temporaryPath = `${path}.${randomUUID()}.tmp`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, path);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
    },
    readFile: (key) => readFile(getPath(key)),
    hasFile: (key) => existsSync(getPath(key)),
    deleteFiles: (key) => rm(getPath(key), { recursive: true, force: true }),
  };
}
