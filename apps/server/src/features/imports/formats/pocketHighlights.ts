import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { parseJson } from '../../../parseJson.ts';
import { readText, type ImportFile } from './importFile.ts';
import type { ImportRecord } from './importRecord.ts';

/** Matches "pocket/annotations/part_000000.json". */
const ANNOTATIONS_PATH = /(^|\/)annotations\/[^/]+\.json$/i;
/** For all annotation files together, because they are held in memory. */
const MAX_ANNOTATION_BYTES = 32 * 1024 * 1024;

const annotationsSchema = z.array(
  z.object({ url: z.string(), highlights: z.array(z.object({ quote: z.string().nullish() })) }),
);

/** Joins the highlights of a Pocket ZIP file to its links. A malformed or oversized annotation file is an invalid record. */
export async function* addPocketHighlights(
  records: AsyncIterable<ImportRecord>,
  files: ImportFile[],
): AsyncGenerator<ImportRecord> {
  const quotesByUrl = new Map<string, string[]>();
  let byteCount = 0;
  for (const file of files.filter(({ path }) => ANNOTATIONS_PATH.test(path))) {
    byteCount += file.sizeBytes;
    const isWithinLimit = byteCount <= MAX_ANNOTATION_BYTES;
    const annotations = isWithinLimit ? parseJson(annotationsSchema, await text(readText(file))) : undefined;
    if (!annotations) {
      yield { kind: 'invalid', reason: 'malformed_record', title: file.path };
      continue;
    }
    for (const { url, highlights } of annotations) {
      const quotes = highlights.flatMap(({ quote }) => quote || []);
      quotesByUrl.set(url, [...(quotesByUrl.get(url) ?? []), ...quotes]);
    }
  }

  for await (const record of records) {
    yield record.kind === 'link' ? { ...record, highlights: quotesByUrl.get(record.url) ?? record.highlights } : record;
  }
}
