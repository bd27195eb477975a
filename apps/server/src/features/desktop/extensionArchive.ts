import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, relative } from 'node:path';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZipFile } from 'yazl';
import { sendDownload } from '../../http/sendDownload.ts';

const ARCHIVE_FILE_NAME = 'save-search-extension.zip';
export const EXTENSION_ARCHIVE_PATH = `/desktop/${ARCHIVE_FILE_NAME}`;

/** Sends the output of the extension's `build` script as a ZIP file. */
export async function sendExtensionArchive(_request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  const packagePath = createRequire(import.meta.url).resolve('@save-search/extension/package.json');
  const outputDirectory = join(dirname(packagePath), 'dist');
  const entries = await readdir(outputDirectory, { recursive: true, withFileTypes: true });

  const archive = new ZipFile();
  for (const file of entries.filter((entry) => entry.isFile())) {
    const path = join(file.parentPath, file.name);
    archive.addBuffer(await readFile(path), relative(outputDirectory, path));
  }
  archive.end();
  return sendDownload(reply, {
    fileName: ARCHIVE_FILE_NAME,
    mimeType: 'application/zip',
    content: archive.outputStream,
  });
}
