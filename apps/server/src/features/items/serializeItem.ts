import type { Item, ItemSummary, ItemTag, TEXT_FIELDS } from '@save-search/contract';
import type { ItemRow } from '../../database/tables/items.ts';
import type { SigningServices } from '../../http/signedUrls.ts';
import { createMediaUrl, PLAYBACK_MIME_TYPE, THUMBNAIL_MIME_TYPE } from './mediaUrls.ts';

export const SUMMARY_COLUMNS = [
  'id',
  'type',
  'source',
  'status',
  'processingError',
  'title',
  'note',
  'url',
  'siteName',
  'readingMinutes',
  'fileName',
  'mimeType',
  'sizeBytes',
  'pageCount',
  'durationSeconds',
  'waveform',
  'aspectRatio',
  'lat',
  'lng',
  'placeName',
  'placeAddress',
  'mediaKey',
  'thumbnailKey',
  'playbackKey',
  'archiveKey',
  'publicSlug',
  'createdAt',
  'updatedAt',
  'deletedAt',
] as const;

export type ItemSummaryRow = Pick<ItemRow, (typeof SUMMARY_COLUMNS)[number]> & { tags: ItemTag[] };
export type ItemWithTextRow = ItemSummaryRow & Pick<ItemRow, (typeof TEXT_FIELDS)[number]>;

/** Lists each field, because a rest pattern takes many times as long on a row of this width. */
export function serializeItemSummary(services: SigningServices, row: ItemSummaryRow): ItemSummary {
  const { mediaKey, thumbnailKey, playbackKey } = row;
  const mimeType = row.mimeType ?? 'application/octet-stream';
  return {
    id: row.id,
    type: row.type,
    source: row.source,
    status: row.status,
    processingError: row.processingError,
    title: row.title,
    note: row.note,
    tags: row.tags,
    url: row.url,
    siteName: row.siteName,
    readingMinutes: row.readingMinutes,
    fileName: row.fileName,
    mimeType: row.mimeType,
    sizeBytes: row.sizeBytes,
    pageCount: row.pageCount,
    durationSeconds: row.durationSeconds,
    waveform: row.waveform,
    aspectRatio: row.aspectRatio,
    lat: row.lat,
    lng: row.lng,
    placeName: row.placeName,
    placeAddress: row.placeAddress,
    publicSlug: row.publicSlug,
    hasArchive: row.archiveKey !== null,
    mediaUrl: mediaKey && createMediaUrl(services, { key: mediaKey, mimeType, fileName: row.fileName }),
    thumbnailUrl: thumbnailKey && createMediaUrl(services, { key: thumbnailKey, mimeType: THUMBNAIL_MIME_TYPE }),
    playbackUrl: playbackKey && createMediaUrl(services, { key: playbackKey, mimeType: PLAYBACK_MIME_TYPE }),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
  };
}

export function serializeItem(services: SigningServices, row: ItemWithTextRow): Item {
  const { ocrText, transcript, articleText, documentText } = row;
  return { ...serializeItemSummary(services, row), ocrText, transcript, articleText, documentText };
}
