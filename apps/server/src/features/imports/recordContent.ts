import { buffer } from 'node:stream/consumers';
import {
  MAX_MEDIA_BYTES,
  MAX_NOTE_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TAGS_PER_REQUEST,
  webUrlSchema,
  type ImportSource,
  type SkipReason,
} from '@save-search/contract';
import { shortenText } from '@save-search/text';
import {
  buildFileContent,
  buildLinkContent,
  buildLocationContent,
  buildTextContent,
  type ItemContent,
} from '../items/itemDrafts.ts';
import { isTextFile } from '../items/mimeTypes.ts';
import type { ContentRecord, FileRecord, ImportRecord, LinkRecord } from './formats/importRecord.ts';

type Conversion = { content: ItemContent & { tagNames: string[] } } | { skipReason: SkipReason };

/** Pocket cuts titles at 75 characters. Trimming can leave a few less. */
const MIN_TRUNCATED_POCKET_TITLE_LENGTH = 70;
const MAX_URL_LENGTH = 100_000;

/** Each highlight is a paragraph in quotation marks, after the user's own text. */
function buildNote(record: ContentRecord): string {
  const quotes = record.kind === 'link' ? record.highlights.filter(Boolean).map((quote) => `“${quote}”`) : [];
  return [record.note, ...quotes].filter(Boolean).join('\n\n').replace(/\r\n?/g, '\n');
}

function listTagNames(record: ContentRecord): string[] {
  const directories = record.kind === 'link' ? record.directories.filter((directory) => !directory.isBuiltIn) : [];
  return [...record.tagNames, ...directories.map((directory) => directory.name)]
    .map((name) => shortenText(name, MAX_TAG_NAME_LENGTH))
    .filter(Boolean)
    .slice(0, MAX_TAGS_PER_REQUEST);
}

/** The page's title replaces only a missing or cut one: the user can have renamed a bookmark. */
function buildImportedLink({ url, title }: LinkRecord, source: ImportSource): ItemContent {
  if (title === '' || title === url) {
    return buildLinkContent(url);
  }
  const isTruncated = source === 'pocket' && title.length >= MIN_TRUNCATED_POCKET_TITLE_LENGTH;
  return { ...buildLinkContent(url, title), isTitleProvisional: isTruncated };
}

async function buildImportedFile({ file, fileName }: FileRecord): Promise<ItemContent> {
  // Text has no signature to detect its type by.
  const mimeType = isTextFile({ fileName }) ? 'text/plain' : undefined;
  return buildFileContent({ content: await buffer(file.readChunks()), fileName, mimeType });
}

async function buildContent(record: ContentRecord, source: ImportSource): Promise<ItemContent> {
  switch (record.kind) {
    case 'link':
      return buildImportedLink(record, source);
    case 'file':
      return buildImportedFile(record);
    case 'text':
      return { ...buildTextContent(record.note), deduplicationKey: record.messageKey };
    case 'location':
      return { ...buildLocationContent(record), deduplicationKey: record.messageKey };
  }
}

function isWebUrl(url: string): boolean {
  return url.length <= MAX_URL_LENGTH && webUrlSchema.safeParse(url).success;
}

function findSkipReason(record: ContentRecord, note: string): SkipReason | undefined {
  if (record.kind === 'link' && !isWebUrl(record.url)) {
    return 'invalid_url';
  }
  if (record.kind === 'file' && record.file.sizeBytes === 0) {
    return 'file_missing';
  }
  if (record.kind === 'file' && record.file.sizeBytes > MAX_MEDIA_BYTES) {
    return 'file_too_large';
  }
  return note.length > MAX_NOTE_LENGTH ? 'note_too_long' : undefined;
}

/** Returns the content of the record's item, or the reason why it cannot become one. */
export async function convertRecord(record: ImportRecord, source: ImportSource): Promise<Conversion> {
  if (record.kind === 'invalid') {
    return { skipReason: record.reason };
  }
  const note = buildNote(record);
  const skipReason = findSkipReason(record, note);
  if (skipReason) {
    return { skipReason };
  }
  return { content: { ...(await buildContent(record, source)), note, tagNames: listTagNames(record) } };
}
