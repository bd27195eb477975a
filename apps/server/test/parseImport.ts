import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readUpload } from '../src/features/imports/formats/readUpload.ts';

/** Returns the detected source and the records of an import file with `content`. */
export async function parseImport(content: string | Buffer, settings = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'save-search-import-'));
  const path = join(directory, 'upload');
  try {
    await writeFile(path, content);
    return await readUpload(path, { locale: 'en', timezone: 'UTC', ...settings }, async (upload) => {
      const records = [];
      for await (const record of upload.records) {
        records.push(record);
      }
      return { source: upload.source, records };
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}

export async function parseRecords(content: string | Buffer, settings = {}) {
  return (await parseImport(content, settings)).records;
}
