import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { posix } from 'node:path';
import { addAbortSignal, PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { runAsUser } from '../../database/database.ts';
import type { Services } from '../../services.ts';
import { getItemFileKey, ORIGINAL_FILE_NAME } from '../processing/itemFiles.ts';
import { findArchiveImageNames } from '../processing/links/archives.ts';
import { generateCsv } from './csvExport.ts';
import { readItemPages } from './exportedItems.ts';
import { generateJson } from './jsonExport.ts';

interface ZipEntry {
  path: string;
  content: Readable;
  isCompressible?: boolean;
}

interface ItemReference {
  id: string;
  ownerId: string;
}

/** Returns undefined if the file is missing, as it is when its item is purged during the export. */
function findStoredPath({ mediaStore, logger }: Services, item: ItemReference, fileName: string): string | undefined {
  const key = getItemFileKey(item, fileName);
  if (mediaStore.hasFile(key)) {
    return mediaStore.getPath(key);
  }
  logger.warn({ itemId: item.id }, 'The export omits a missing file');
  return undefined;
}

/** A file is in the database until processing moves it to the media store, so the database is read first. */
async function* readOriginalEntry(services: Services, item: ItemReference, path: string): AsyncGenerator<ZipEntry> {
  const pendingFile = await runAsUser(services.database, item.ownerId, (transaction) =>
    transaction.selectFrom('pendingFiles').select('content').where('itemId', '=', item.id).executeTakeFirst(),
  );
  if (pendingFile) {
    yield { path, content: Readable.from(pendingFile.content) };
    return;
  }
  const storedPath = findStoredPath(services, item, ORIGINAL_FILE_NAME);
  if (storedPath) {
    yield { path, content: createReadStream(storedPath) };
  }
}

async function* readArchiveEntries(services: Services, item: ItemReference, path: string): AsyncGenerator<ZipEntry> {
  const markdownPath = findStoredPath(services, item, posix.basename(path));
  if (!markdownPath) {
    return;
  }
  const markdown = await readFile(markdownPath);
  yield { path, content: Readable.from(markdown), isCompressible: true };
  for (const imageName of findArchiveImageNames(markdown.toString())) {
    const imagePath = findStoredPath(services, item, imageName);
    if (imagePath) {
      yield { path: posix.join(posix.dirname(path), imageName), content: createReadStream(imagePath) };
    }
  }
}

async function* readEntries(services: Services, ownerId: string): AsyncGenerator<ZipEntry> {
  yield { path: 'library.json', content: Readable.from(generateJson(services, ownerId)), isCompressible: true };
  yield { path: 'items.csv', content: Readable.from(generateCsv(services, ownerId)), isCompressible: true };
  for await (const items of readItemPages(services.database, ownerId)) {
    for (const { id, filePath, archivePath } of items) {
      if (filePath) {
        yield* readOriginalEntry(services, { id, ownerId }, filePath);
      }
      if (archivePath) {
        yield* readArchiveEntries(services, { id, ownerId }, archivePath);
      }
    }
  }
}

/** Waits until the client has read each entry, so one file is open at a time. */
async function addEntries(zip: ZipFile, entries: AsyncIterable<ZipEntry>, signal: AbortSignal): Promise<void> {
  for await (const { path, content, isCompressible = false } of entries) {
    zip.addReadStream(content, path, { compress: isCompressible });
    await finished(addAbortSignal(signal, content));
  }
  zip.end();
}

export async function* generateZip(services: Services, ownerId: string): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const controller = new AbortController();
  addEntries(zip, readEntries(services, ownerId), controller.signal).catch((error) => output.destroy(error));
  try {
    yield* output;
  } finally {
    controller.abort();
  }
}
