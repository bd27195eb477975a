import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { TEMPORARY_DIRECTORY, type Files } from '../files';
import type { Monitoring } from '../monitoring';
import { downloadToFile, uploadFromFile } from './nativeTransfers';

const { fs } = BlobUtil;

export interface NativeFiles extends Files {
  /** Moves the file at the `file://` URI `sourceUri` to `path`, and returns its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
}

/** Android's file providers expose only the cache directory to other apps. */
function getAbsolutePath(path: string): string {
  const [rootDirectory] = path.split('/');
  return rootDirectory === TEMPORARY_DIRECTORY ? `${fs.dirs.CacheDir}/${path}` : `${fs.dirs.DocumentDir}/files/${path}`;
}

function hasPath(path: string): Promise<boolean> {
  return fs.exists(getAbsolutePath(path));
}

async function deletePath(path: string): Promise<void> {
  if (await hasPath(path)) {
    await fs.unlink(getAbsolutePath(path));
  }
}

async function createParentDirectory(absolutePath: string): Promise<void> {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // `mkdir` rejects if the directory exists, and a check beforehand would race with concurrent writes.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

async function getDirectorySize(path: string): Promise<number> {
  const entries = (await hasPath(path)) ? await fs.lstat(getAbsolutePath(path)) : [];
  let sizeBytes = 0;
  for (const { type, filename, size } of entries) {
    // `lstat` returns `size` as a string, although it is declared as a number.
    sizeBytes += type === 'directory' ? await getDirectorySize(`${path}/${filename}`) : Number(size);
  }
  return sizeBytes;
}

/**
 * Excludes the database together with the files, because a restored database would refer to missing thumbnails.
 * Android's manifest disables backups.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(fs.dirs.DocumentDir);
  }
}

export function createNativeFiles(monitoring: Monitoring): NativeFiles {
  const launchCleanup = deletePath(TEMPORARY_DIRECTORY).catch(monitoring.reportError);

  /** Returns the absolute form of `path`, with no file at it, because iOS refuses to move onto one. */
  async function prepareDestination(path: string): Promise<string> {
    await launchCleanup;
    await createParentDirectory(getAbsolutePath(path));
    await deletePath(path);
    return getAbsolutePath(path);
  }

  /** `work` writes a staging file and moves it to its destination, so a failure leaves no partial file. */
  async function runWithStagingFile<Result>(work: (stagingPath: string) => Promise<Result>): Promise<Result> {
    const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
    try {
      return await work(await prepareDestination(path));
    } finally {
      await deletePath(path);
    }
  }

  return {
    hasFile: hasPath,
    deletePath,
    getDirectorySize,
    getUri: (path) => `file://${encodeURI(getAbsolutePath(path))}`,
    readText: async (path) => ((await hasPath(path)) ? fs.readFile(getAbsolutePath(path), 'utf8') : null),
    writeText: (path, text) =>
      runWithStagingFile(async (stagingPath) => {
        await fs.writeFile(stagingPath, text, 'utf8');
        await fs.mv(stagingPath, await prepareDestination(path));
      }),
    copyFile: (sourcePath, destinationPath) =>
      runWithStagingFile(async (stagingPath) => {
        await fs.cp(getAbsolutePath(sourcePath), stagingPath);
        await fs.mv(stagingPath, await prepareDestination(destinationPath));
      }),
    async importFile(sourceUri, path) {
      await fs.mv(decodeURIComponent(new URL(sourceUri).pathname), await prepareDestination(path));
      const { size } = await fs.stat(getAbsolutePath(path));
      return size;
    },
    downloadFile: (request) =>
      runWithStagingFile(async (stagingPath) => {
        const status = await downloadToFile(request, stagingPath);
        if (status >= 300) {
          return { status, body: await fs.readFile(stagingPath, 'utf8') };
        }
        await fs.mv(stagingPath, await prepareDestination(request.path));
        return { status, body: '' };
      }),
    async uploadFile(request) {
      // For a missing file, the library would create an empty one and send it.
      if (!(await hasPath(request.path))) {
        throw new Error(`No file at path ${request.path}`);
      }
      return uploadFromFile(request, getAbsolutePath(request.path));
    },
  };
}
