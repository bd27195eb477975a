import { z } from 'zod';
import { MAX_TAG_NAME_LENGTH } from './limits.ts';
import { idSchema, timestampSchema } from './primitives.ts';

export const ITEM_TYPES = ['link', 'photo', 'voice', 'document', 'location', 'text'] as const;
export const itemTypeSchema = z.enum(ITEM_TYPES);
export type ItemType = z.infer<typeof itemTypeSchema>;

export const ITEM_SOURCES = ['messenger', 'extension', 'bookmarklet', 'import', 'app'] as const;
export const itemSourceSchema = z.enum(ITEM_SOURCES);
export type ItemSource = z.infer<typeof itemSourceSchema>;

const itemStatusSchema = z.enum(['received', 'processing', 'ready', 'failed']);
export type ItemStatus = z.infer<typeof itemStatusSchema>;

const processingErrorCodeSchema = z.enum([
  'page_unavailable',
  'page_too_large',
  'file_encrypted',
  'file_corrupt',
  'unsupported_encoding',
  'image_too_large',
  'transcription_failed',
  'storage_failed',
  'processing_failed',
]);
export type ProcessingErrorCode = z.infer<typeof processingErrorCodeSchema>;

export const tagNameSchema = z.string().trim().min(1).max(MAX_TAG_NAME_LENGTH);

/** Two tag names with the same key are one tag. */
export function getTagKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

const itemTagSchema = z.object({ name: z.string(), source: z.enum(['ai', 'user']) });
export type ItemTag = z.infer<typeof itemTagSchema>;

/** What a card shows: an item without its extracted text. */
export const itemSummarySchema = z.object({
  id: idSchema,
  type: itemTypeSchema,
  source: itemSourceSchema,
  status: itemStatusSchema,
  processingError: processingErrorCodeSchema.nullable(),
  /** Empty while nothing in the item gives a title; clients then show the name of its type. */
  title: z.string(),
  note: z.string(),
  tags: z.array(itemTagSchema),
  url: z.string().nullable(),
  siteName: z.string().nullable(),
  readingMinutes: z.int().nullable(),
  hasArchive: z.boolean(),
  fileName: z.string().nullable(),
  mimeType: z.string().nullable(),
  sizeBytes: z.int().nullable(),
  pageCount: z.int().nullable(),
  durationSeconds: z.number().nullable(),
  /** Amplitudes from 0 to 100, evenly spaced over the recording. */
  waveform: z.array(z.int()).nullable(),
  /** Width divided by height, of the thumbnail and of an upright photo. */
  aspectRatio: z.number().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  placeName: z.string().nullable(),
  placeAddress: z.string().nullable(),
  /** The three media URLs are signed and short-lived. `playbackUrl` is a recording's AAC copy. */
  mediaUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  playbackUrl: z.string().nullable(),
  publicSlug: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type ItemSummary = z.infer<typeof itemSummarySchema>;

export const itemSchema = itemSummarySchema.extend({
  ocrText: z.string().nullable(),
  transcript: z.string().nullable(),
  articleText: z.string().nullable(),
  documentText: z.string().nullable(),
});
export type Item = z.infer<typeof itemSchema>;

/** The fields that hold an item's extracted text. */
export const TEXT_FIELDS = ['ocrText', 'transcript', 'articleText', 'documentText'] as const;

export function isVideo({ mimeType }: Pick<ItemSummary, 'mimeType'>): boolean {
  return mimeType?.startsWith('video/') ?? false;
}
