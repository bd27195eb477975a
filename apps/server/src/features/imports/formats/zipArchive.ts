import { MAX_ZIP_ENTRY_COUNT, MAX_ZIP_EXPANDED_GIGABYTES } from '@save-search/contract';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import type { ImportFile } from './importFile.ts';
import { ImportFileError } from './importFileError.ts';

const MAX_EXPANDED_BYTES = MAX_ZIP_EXPANDED_GIGABYTES * 1024 ** 3;

/** Matches a directory, "export/", and macOS metadata, "__MACOSX/._part.csv". */
const IGNORED_PATH = /\/$|(^|\/)(__MACOSX\/|\._)/;

function throwZipError(cause: unknown): never {
  if (cause instanceof ImportFileError) {
    throw cause;
  }
  // A failed system call is a fault of the disk, so the job is retried.
  if (typeof cause === 'object' && cause !== null && 'syscall' in cause) {
    throw cause;
  }
  throw new ImportFileError('file_corrupt', 'The ZIP file is truncated or corrupt', { cause });
}

/** macOS writes decomposed UTF-8 names, and omits the flag that declares UTF-8. */
function getEntryPath({ fileNameRaw }: Entry): string {
  return fileNameRaw.toString().replaceAll('\\', '/').normalize();
}

async function* readEntry(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  try {
    yield* await zip.openReadStreamPromise(entry);
  } catch (error) {
    throwZipError(error);
  }
}

/** The declared sizes are binding: reading an entry fails once it exceeds its own. */
async function listFiles(zip: ZipFile): Promise<ImportFile[]> {
  if (zip.entryCount > MAX_ZIP_ENTRY_COUNT) {
    throw new ImportFileError('zip_too_large', `entryCount ${zip.entryCount} exceeds ${MAX_ZIP_ENTRY_COUNT}`);
  }
  const files: ImportFile[] = [];
  let expandedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    expandedBytes += entry.uncompressedSize;
    if (expandedBytes > MAX_EXPANDED_BYTES) {
      throw new ImportFileError('zip_too_large', `expandedBytes ${expandedBytes} exceeds ${MAX_EXPANDED_BYTES}`);
    }
    if (entry.isEncrypted()) {
      throw new ImportFileError('zip_encrypted', 'The ZIP file has an encrypted entry');
    }
    files.push({
      path: getEntryPath(entry),
      sizeBytes: entry.uncompressedSize,
      readChunks: () => readEntry(zip, entry),
    });
  }
  return files.filter((file) => !IGNORED_PATH.test(file.path));
}

/** The files can be read until the promise of `readFiles` settles. */
export async function readZipArchive<Result>(
  path: string,
  readFiles: (files: ImportFile[]) => Promise<Result>,
): Promise<Result> {
  const zip = await openPromise(path, { autoClose: false }).catch(throwZipError);
  try {
    return await readFiles(await listFiles(zip).catch(throwZipError));
  } finally {
    zip.close();
  }
}
