import { MAX_MEDIA_BYTES, MAX_TITLE_LENGTH, type ItemSource, type ItemType } from '@save-search/contract';
import { deriveTitle, deriveUrlTitle, shortenText } from '@save-search/text';
import type { NewItemRow } from '../../database/tables/items.ts';
import { ApiError } from '../../http/apiError.ts';
import { getFileKey, getUrlKey } from './deduplicationKey.ts';
import { detectMimeType, type ReceivedFile } from './mimeTypes.ts';

type ContentColumn =
  | 'type'
  | 'title'
  | 'isTitleProvisional'
  | 'note'
  | 'deduplicationKey'
  | 'url'
  | 'fileName'
  | 'mimeType'
  | 'sizeBytes'
  | 'lat'
  | 'lng'
  | 'placeName'
  | 'placeAddress';

/** The columns that do not depend on an item's source. The `build…Content` functions create it. */
export interface ItemContent extends Pick<NewItemRow, ContentColumn> {
  /** A file's bytes, or the HTML that a browser captured for a link. */
  pendingFile?: Buffer;
}

/** An item that is about to be saved. */
export interface ItemDraft extends ItemContent {
  /** Saving the same ID again changes nothing. */
  id: string;
  source: ItemSource;
  createdAt: Date;
  tagNames?: string[];
}

interface ReceivedLocation {
  lat: number;
  lng: number;
  placeName?: string | null;
  placeAddress?: string | null;
}

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
const COORDINATE_DIGITS = 4;

export function buildTextContent(note: string): ItemContent {
  return { type: 'text', title: deriveTitle(note), note };
}

/** `url` is a valid http or https URL. `title` shows until the page gives one. */
export function buildLinkContent(url: string, title = ''): ItemContent {
  return {
    type: 'link',
    title: shortenText(title, MAX_TITLE_LENGTH) || deriveUrlTitle(url),
    url,
    deduplicationKey: getUrlKey(url),
  };
}

export function buildLocationContent({ lat, lng, placeName, placeAddress }: ReceivedLocation): ItemContent {
  const coordinates = `${lat.toFixed(COORDINATE_DIGITS)}, ${lng.toFixed(COORDINATE_DIGITS)}`;
  const title = shortenText(placeName || placeAddress || coordinates, MAX_TITLE_LENGTH);
  return { type: 'location', title, lat, lng, placeName, placeAddress };
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_MEDIA_BYTES) {
    throw new ApiError('file_too_large', `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_MEDIA_BYTES}`);
  }
}

/** A video, and an image that cannot be displayed, such as HEIC, is a document. */
function getFileItemType(mimeType: string): ItemType {
  if (PHOTO_MIME_TYPES.includes(mimeType)) {
    return 'photo';
  }
  return mimeType.startsWith('audio/') ? 'voice' : 'document';
}

export async function buildFileContent(file: ReceivedFile): Promise<ItemContent> {
  const { content, fileName } = file;
  assertFileSize(content.length);
  const mimeType = await detectMimeType(file);
  const type = getFileItemType(mimeType);
  return {
    type,
    title: type === 'document' ? shortenText(fileName ?? '', MAX_TITLE_LENGTH) : '',
    fileName,
    mimeType,
    sizeBytes: content.length,
    deduplicationKey: getFileKey(content),
    pendingFile: content,
  };
}
