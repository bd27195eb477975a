import { readFile } from 'node:fs/promises';
import { getEncoding } from 'encoding-sniffer/sniffer';
import type { PdfContent, UnreadableFileCode } from './contentExtractor.ts';

/** An error loses its class and its `code` when it crosses threads, so a faulty file is a return value. */
export type DocumentResult<Value> = { value: Value } | { errorCode: UnreadableFileCode };

async function parseFile<Value>(
  path: string,
  parseContent: (content: Buffer) => Promise<Value>,
  errorCode: UnreadableFileCode = 'file_corrupt',
): Promise<DocumentResult<Value>> {
  const content = await readFile(path);
  try {
    return { value: await parseContent(content) };
  } catch (error) {
    const isEncrypted = error instanceof Error && error.name === 'PasswordException';
    return { errorCode: isEncrypted ? 'file_encrypted' : errorCode };
  }
}

export async function readPdf(path: string): Promise<DocumentResult<PdfContent>> {
  const { extractPdfContent } = await import('./pdf.ts');
  return parseFile(path, extractPdfContent);
}

export async function renderPdfPage(page: {
  path: string;
  pageNumber: number;
  size: number;
}): Promise<DocumentResult<ArrayBuffer>> {
  const { renderPage } = await import('./pdf.ts');
  return parseFile(page.path, (content) => renderPage(content, page.pageNumber, page.size));
}

export async function readDocx(path: string): Promise<DocumentResult<string>> {
  const { default: mammoth } = await import('mammoth');
  return parseFile(path, async (buffer) => (await mammoth.extractRawText({ buffer })).value);
}

/** Reads UTF-8, or the encoding of a byte order mark. Throws instead of replacing the characters of another. */
async function decodeText(content: Buffer): Promise<string> {
  const encoding = getEncoding(content, { transportLayerEncodingLabel: 'utf-8' });
  return new TextDecoder(encoding, { fatal: true }).decode(content);
}

export function readPlainText(path: string): Promise<DocumentResult<string>> {
  return parseFile(path, decodeText, 'unsupported_encoding');
}
