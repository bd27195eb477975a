import { parse } from 'node:path';
import type { TaggingRequest } from '../../adapters/ai/aiService.ts';
import type { ItemRow } from '../../database/tables/items.ts';

type ItemDescription = Pick<TaggingRequest, 'type' | 'url' | 'mimeType' | 'aspectRatio' | 'title' | 'text'>;

/** The title of a link whose page gave none: "example.com/post/1". */
const URL_TITLE_PATTERN = /^\S+\.\S+$/;
/** "tax_return-2026" */
const FILE_NAME_SEPARATOR_PATTERN = /[-_.]+/g;

/** Omits a generated title that repeats the item's text or only names its type, such as "Photo". */
function getInformativeTitle({ type, title, isTitleProvisional, fileName, mimeType }: ItemRow): string {
  if (type === 'link') {
    return URL_TITLE_PATTERN.test(title) ? '' : title;
  }
  if (!isTitleProvisional) {
    return title;
  }
  const isNamedFile = type === 'document' && fileName !== null && !mimeType?.startsWith('video/');
  return isNamedFile ? parse(fileName).name.replace(FILE_NAME_SEPARATOR_PATTERN, ' ') : '';
}

/** `text` has the words that say what `item` is about, the user's own first. */
export function describeItem(item: ItemRow): ItemDescription {
  const texts = [item.note, item.placeName, item.transcript, item.articleText, item.documentText, item.ocrText];
  const { type, mimeType, aspectRatio } = item;
  const url = item.destinationUrl ?? item.url;
  return { type, url, mimeType, aspectRatio, title: getInformativeTitle(item), text: texts.filter(Boolean).join('\n') };
}
