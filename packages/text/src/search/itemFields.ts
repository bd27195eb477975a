import { MAX_INDEXED_TEXT_LENGTH, TEXT_FIELDS, type Item, type Snippet } from '@save-search/contract';
import { decodePercentEncoding } from '../decodePercentEncoding.ts';
import { truncateText } from '../shortenText.ts';

const CONTENT_FIELDS = ['note', ...TEXT_FIELDS] as const;

export type SearchableItem = Pick<
  Item,
  'title' | 'tags' | 'url' | 'siteName' | 'fileName' | 'placeName' | 'placeAddress' | (typeof CONTENT_FIELDS)[number]
>;

export type FieldText = Pick<Snippet, 'field' | 'text'>;

/** Example: "https://www.". */
const URL_PREFIX = /\bhttps?:\/\/(?:www\.)?|\bwww\./gi;

/** Writes the URLs in `text` as people read them: "https://www.example.com/caf%C3%A9" gives "example.com/café". */
export function formatUrls(text: string): string {
  return decodePercentEncoding(text.replace(URL_PREFIX, ''));
}

export function joinTagNames(item: Pick<SearchableItem, 'tags'>): string {
  return item.tags.map((tag) => tag.name).join(', ');
}

/** Lists the note and the extracted text, `MAX_INDEXED_TEXT_LENGTH` characters in all. */
export function listContentFields(item: SearchableItem): FieldText[] {
  let remainingLength = MAX_INDEXED_TEXT_LENGTH;
  return CONTENT_FIELDS.map((field) => {
    const text = truncateText(item[field] ?? '', remainingLength);
    remainingLength -= text.length;
    return { field, text };
  });
}

export function listMetadataFields(item: SearchableItem): FieldText[] {
  return [
    { field: 'place', text: [item.placeName, item.placeAddress].filter(Boolean).join(', ') },
    { field: 'tags', text: joinTagNames(item) },
    { field: 'fileName', text: item.fileName ?? '' },
    { field: 'url', text: formatUrls(item.url ?? '') },
  ];
}

/** Returns all searchable text of `item` other than its title. */
export function joinBodyText(item: SearchableItem): string {
  const fields = [...listMetadataFields(item), ...listContentFields(item)];
  return [item.siteName, ...fields.map(({ text }) => text)].join(' ');
}
