import { parse } from 'node:path';
import { isVideo } from '@save-search/contract';
import { deriveUrlTitle } from '@save-search/text';
import type { TaggingRequest } from '../../adapters/ai/aiService.ts';
import type { ItemRow } from '../../database/tables/items.ts';

type TaggingInput = Pick<TaggingRequest, 'type' | 'url' | 'mimeType' | 'aspectRatio' | 'title' | 'text'>;

/** "tax_return-2026" */
const FILE_NAME_SEPARATOR_PATTERN = /[-_.]+/g;

/** Omits a derived title that only repeats the item's text or URL. */
function getInformativeTitle(item: ItemRow): string {
  const { title, url, fileName } = item;
  const isPageTitle = url !== null && title !== deriveUrlTitle(url) && title !== fileName;
  if (isPageTitle || !item.isTitleProvisional) {
    return title;
  }
  const isNamedFile = item.type === 'document' && fileName !== null && !isVideo(item);
  return isNamedFile ? parse(fileName).name.replace(FILE_NAME_SEPARATOR_PATTERN, ' ') : '';
}

/** `text` has the words that say what `item` is about, the user's own first. */
export function getTaggingInput(item: ItemRow): TaggingInput {
  const texts = [item.note, item.placeName, item.transcript, item.articleText, item.documentText, item.ocrText];
  const { type, mimeType, aspectRatio } = item;
  const url = item.destinationUrl ?? item.url;
  return { type, url, mimeType, aspectRatio, title: getInformativeTitle(item), text: texts.filter(Boolean).join('\n') };
}
