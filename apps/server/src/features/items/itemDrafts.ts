import { MAX_MEDIA_BYTES, MAX_TITLE_LENGTH, type ItemSource, type ItemType } from '@save-search/contract';
import { deriveTitle, deriveUrlTitle, shortenText } from '@save-search/text';
import { fileTypeFromBuffer } from 'file-type';
import type { NewItemRow } from '../../database/tables/items.ts';
import { ApiError } from '../../http/apiError.ts';
import { getFileKey, getUrlKey } from './deduplicationKey.ts';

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

interface ReceivedFile {
  content: Buffer;
  fileName?: string | null;
  /** The sender's claim, used for formats without a signature, such as plain text. */
  mimeType?: string;
}

interface ReceivedLocation {
  lat: number;
  lng: number;
  placeName?: string | null;
  placeAddress?: string | null;
}

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
/** Camera formats, which can hold a GPS position and whose signatures no text starts with: "image/heic". */
const CAMERA_MIME_TYPE = /^(image\/(jpeg|png|webp|avif|hei[cf]|tiff|x-(?!icon))|video\/(mp4|quicktime))/;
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

async function detectMimeType(content: Buffer, declaredType = ''): Promise<string> {
  const detectedType = (await fileTypeFromBuffer(content))?.mime ?? '';
  // Text can start with another format's signature: a UTF-16 byte order mark reads as MP3.
  if (declaredType.startsWith('text/') && !CAMERA_MIME_TYPE.test(detectedType)) {
    return declaredType;
  }
  return detectedType || declaredType || 'application/octet-stream';
}

export async function buildFileContent({
  content,
  fileName,
  mimeType: declaredType,
}: ReceivedFile): Promise<ItemContent> {
  assertFileSize(content.length);
  const mimeType = (await detectMimeType(content, declaredType)).replace(/;.*/, '').toLowerCase();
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
