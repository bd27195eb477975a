import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { isNativeError } from 'node:util/types';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { toStorableText } from '../../../storableText.ts';
import { ImportFileError } from './importFileError.ts';

/** An uploaded file, or an entry of an uploaded ZIP file. It can be read repeatedly. */
export interface ImportFile {
  path: string;
  sizeBytes: number;
  readChunks(): AsyncIterable<Buffer>;
}

/** Bounds the text that a parser holds for one CSV row, chat line or HTML tag. No real export comes near it. */
export const MAX_TOKEN_LENGTH = 5_000_000;

const HEAD_BYTES = 16_384;
/** Text is UTF-8 unless it has a byte order mark. Only HTML can also declare a charset. */
const SNIFFER_OPTIONS = { plain: { transportLayerEncodingLabel: 'utf-8' }, html: { defaultEncoding: 'utf-8' } };
/** A CR at the end of a chunk is not a line break yet, because the next chunk can start with its LF. */
const LINE_BREAK = /\r\n|\n|\r(?!$)/;

export async function openDiskFile(path: string): Promise<ImportFile> {
  const { size } = await stat(path);
  return { path: basename(path), sizeBytes: size, readChunks: () => createReadStream(path) };
}

async function readHeadBytes(file: ImportFile): Promise<Buffer> {
  let head = Buffer.alloc(0);
  for await (const chunk of file.readChunks()) {
    head = Buffer.concat([head, chunk]);
    if (head.length >= HEAD_BYTES) {
      break;
    }
  }
  return head.subarray(0, HEAD_BYTES);
}

/** Returns the first text of `file`, for format detection. */
export async function readHead(file: ImportFile): Promise<string> {
  const headBytes = await readHeadBytes(file);
  return new TextDecoder(getEncoding(headBytes, SNIFFER_OPTIONS.plain)).decode(headBytes);
}

/** True for bytes that are invalid in an encoding, and for an encoding that Node lacks. */
function isEncodingError(error: unknown): boolean {
  return isNativeError(error) && 'code' in error && String(error.code).startsWith('ERR_ENCODING');
}

/** Throws `unsupported_encoding` for invalid bytes, which the sniffer's own decoder would silently replace. */
export async function* readText(file: ImportFile, format: 'plain' | 'html' = 'plain'): AsyncGenerator<string> {
  const encoding = getEncoding(await readHeadBytes(file), SNIFFER_OPTIONS[format]);
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for await (const chunk of file.readChunks()) {
      yield toStorableText(decoder.decode(chunk, { stream: true }));
    }
  } catch (cause) {
    if (isEncodingError(cause)) {
      throw new ImportFileError('unsupported_encoding', `The file cannot be decoded as ${encoding}`, { cause });
    }
    throw cause;
  }
}

export function assertTokenLength(length: number): void {
  if (length > MAX_TOKEN_LENGTH) {
    throw new ImportFileError('file_corrupt', `A token's length ${length} exceeds the limit of ${MAX_TOKEN_LENGTH}`);
  }
}

/** Unlike `readline`, it limits the length of a line. */
export async function* readLines(file: ImportFile): AsyncGenerator<string> {
  let partialLine = '';
  for await (const text of readText(file)) {
    const lines = (partialLine + text).split(LINE_BREAK);
    partialLine = lines.pop() ?? '';
    assertTokenLength(partialLine.length);
    yield* lines;
  }
  yield partialLine.trimEnd();
}
