import { basename } from 'node:path/posix';
import { unescape } from 'node:querystring';
import { deriveUrlTitle } from '@save-search/text';
import { fileTypeFromBuffer } from 'file-type';
import type { FetchedPage } from '../../../adapters/web/pageFetcher.ts';
import { buildFileContent } from '../../items/itemDrafts.ts';
import { ORIGINAL_FILE_NAME, writeItemFile } from '../itemFiles.ts';
import type { StepContext, StepResult } from '../step.ts';

const FILE_EXTENSIONS = ['pdf', 'docx', 'jpg', 'png', 'webp', 'gif', 'avif'];
/** Matches ".pdf" in "paper.pdf", and nothing in the ID "2401.04088". */
const FILE_NAME_EXTENSION = /\.[a-z]{2,4}$/i;

/**
 * Turns a link to a PDF or an image into a document or photo, which keeps its URL and deduplication key. Returns
 * undefined for any other content. The file's signature decides, because servers often declare a wrong type.
 */
export async function storeLinkedFile(context: StepContext, page: FetchedPage): Promise<StepResult | undefined> {
  const extension = (await fileTypeFromBuffer(page.body))?.ext ?? '';
  if (!FILE_EXTENSIONS.includes(extension)) {
    return undefined;
  }
  const { pathname, hostname } = new URL(page.url);
  const fileName = `${basename(unescape(pathname)).replace(FILE_NAME_EXTENSION, '') || hostname}.${extension}`;
  const { type, mimeType, sizeBytes } = await buildFileContent({ content: page.body, fileName });
  const mediaKey = await writeItemFile(context, ORIGINAL_FILE_NAME, page.body);

  const { item } = context;
  const title = item.url && item.derivedTitle === deriveUrlTitle(item.url) ? fileName : item.derivedTitle;
  return { type, title, fileName, mimeType, sizeBytes, mediaKey };
}
