import type { ImportSource } from '@save-search/contract';
import type { ChatSettings } from './chat/chatDates.ts';
import { isChatTranscript } from './chat/chatMessages.ts';
import { readChats } from './chat/readChats.ts';
import { openDiskFile, readHead, type ImportFile } from './importFile.ts';
import { ImportFileError } from './importFileError.ts';
import type { ImportRecord } from './importRecord.ts';
import { detectCsvLayout, readLinkCsv } from './linkCsv.ts';
import { detectHtmlSource, readLinkHtml } from './linkHtml.ts';
import { addPocketHighlights } from './pocketHighlights.ts';
import { readZipArchive } from './zipArchive.ts';

export interface ParsedUpload {
  source: ImportSource;
  /** In file order. The file is parsed as they are read. */
  records: AsyncIterable<ImportRecord>;
}

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
/** The entries that are inspected. A chat's thousands of media files are not. */
const TEXT_ENTRY_PATH = /\.(txt|csv|tsv|html?)$/i;
/** Excel, LibreOffice and Numbers documents are ZIP files with one of these entries. */
const SPREADSHEET_ENTRY_PATHS = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];

function parseLinkFile(file: ImportFile, head: string): ParsedUpload | undefined {
  const csvLayout = detectCsvLayout(head);
  if (csvLayout) {
    return { source: csvLayout.source, records: readLinkCsv(file, csvLayout) };
  }
  // A message can quote HTML.
  const source = isChatTranscript(head) ? undefined : detectHtmlSource(head);
  return source && { source, records: readLinkHtml(file, source) };
}

async function* concatenateRecords(parts: ParsedUpload[]): AsyncGenerator<ImportRecord> {
  for (const part of parts) {
    yield* part.records;
  }
}

/** `textFiles` can hold records, and `files` their attachments or highlights. */
async function parseFiles(textFiles: ImportFile[], files: ImportFile[], settings: ChatSettings): Promise<ParsedUpload> {
  const transcripts: ImportFile[] = [];
  const linkParts: ParsedUpload[] = [];
  for (const file of textFiles) {
    const head = await readHead(file);
    const linkPart = parseLinkFile(file, head);
    if (linkPart) {
      linkParts.push(linkPart);
    } else if (isChatTranscript(head)) {
      transcripts.push(file);
    }
  }

  // Beside a transcript, a file of links is one of the chat's attachments.
  if (transcripts.length > 0) {
    return { source: 'whatsapp', records: readChats(transcripts, files, settings) };
  }
  const [firstPart] = linkParts;
  if (!firstPart) {
    throw new ImportFileError('unknown_format', 'The content matches no import format');
  }
  return { source: firstPart.source, records: addPocketHighlights(concatenateRecords(linkParts), files) };
}

function parseZipEntries(files: ImportFile[], settings: ChatSettings): Promise<ParsedUpload> {
  if (files.some((file) => SPREADSHEET_ENTRY_PATHS.includes(file.path))) {
    throw new ImportFileError('spreadsheet_file', 'The file is a spreadsheet document');
  }
  const textFiles = files.filter((file) => TEXT_ENTRY_PATH.test(file.path));
  return parseFiles(textFiles, files, settings);
}

/**
 * Detects the format of the file at `path` from its content. The records can be read until the promise of
 * `readRecords` settles. Throws `ImportFileError`.
 */
export async function readUpload<Result>(
  path: string,
  settings: ChatSettings,
  readRecords: (upload: ParsedUpload) => Promise<Result>,
): Promise<Result> {
  const file = await openDiskFile(path);
  const head = await readHead(file);
  if (head.trim() === '') {
    throw new ImportFileError('no_records', 'The file is empty');
  }
  if (ZIP_SIGNATURES.some((signature) => head.startsWith(signature))) {
    return readZipArchive(path, async (files) => readRecords(await parseZipEntries(files, settings)));
  }
  return readRecords(await parseFiles([file], [], settings));
}
