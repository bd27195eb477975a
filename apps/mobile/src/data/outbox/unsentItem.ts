import type { ItemSummary } from '@save-search/contract';
import { deriveTitle, deriveUrlTitle } from '@save-search/text';
import type { Files } from '../../device/files';
import { getUploadPath } from '../storage/filePaths';
import type { SaveChange } from './change';

const DEFAULT_FIELDS = {
  source: 'app',
  status: 'received',
  processingError: null,
  note: '',
  tags: [],
  url: null,
  siteName: null,
  readingMinutes: null,
  hasArchive: false,
  fileName: null,
  mimeType: null,
  sizeBytes: null,
  pageCount: null,
  durationSeconds: null,
  waveform: null,
  aspectRatio: null,
  lat: null,
  lng: null,
  placeName: null,
  placeAddress: null,
  mediaUrl: null,
  thumbnailUrl: null,
  playbackUrl: null,
  publicSlug: null,
  deletedAt: null,
} satisfies Partial<ItemSummary>;

/** The item that the library shows until the server has received `change`. */
export function buildUnsentItem(change: SaveChange, files: Files): ItemSummary {
  if (change.kind === 'create') {
    const { newItem } = change;
    return {
      ...DEFAULT_FIELDS,
      ...newItem,
      title: newItem.type === 'link' ? deriveUrlTitle(newItem.url) : deriveTitle(newItem.note),
      tags: (newItem.tags ?? []).map((name) => ({ name, source: 'user' })),
      updatedAt: newItem.createdAt,
    };
  }

  const { upload } = change;
  const isPhoto = upload.mimeType.startsWith('image/');
  const fileUri = files.getUri(getUploadPath(upload.id));
  return {
    ...DEFAULT_FIELDS,
    ...upload,
    type: isPhoto ? 'photo' : 'document',
    title: isPhoto ? '' : upload.fileName,
    mediaUrl: fileUri,
    thumbnailUrl: isPhoto ? fileUri : null,
    updatedAt: upload.createdAt,
  };
}
