import { isVideo } from '@save-search/contract';
import type { ItemRow } from '../../database/tables/items.ts';
import type { MediaFile } from '../../http/sendMediaFile.ts';
import type { Services } from '../../services.ts';
import { PLAYBACK_MIME_TYPE, THUMBNAIL_MIME_TYPE } from '../items/mediaUrls.ts';
import { deleteOrphanedFiles, getItemFileKey } from '../processing/itemFiles.ts';

const MAX_PHOTO_WIDTH = 2048;

export const MEDIA_COLUMNS = [
  'id',
  'ownerId',
  'type',
  'fileName',
  'mimeType',
  'mediaKey',
  'thumbnailKey',
  'playbackKey',
] as const;
export type MediaRow = Pick<ItemRow, (typeof MEDIA_COLUMNS)[number]>;

interface SharedFile extends MediaFile {
  /** Set for a copy that does not exist until a viewer requests it. */
  createCopy?: (services: Services) => Promise<Buffer>;
}

async function createPhotoCopy({ extractor, mediaStore }: Services, mediaKey: string): Promise<Buffer> {
  const { jpeg } = await extractor.resizeImage(await mediaStore.readFile(mediaKey), MAX_PHOTO_WIDTH);
  return jpeg;
}

export function findThumbnailFile({ thumbnailKey }: MediaRow): SharedFile | null {
  return thumbnailKey ? { key: thumbnailKey, mimeType: THUMBNAIL_MIME_TYPE } : null;
}

/**
 * An original image, recording or video can hold its GPS position, so a viewer gets a copy without metadata. Returns
 * null for one that processing has not decoded.
 */
export function findContentFile(item: MediaRow): SharedFile | null {
  const { type, mediaKey, playbackKey, fileName } = item;
  const mimeType = item.mimeType ?? 'application/octet-stream';
  if (!mediaKey || type === 'link') {
    return null;
  }
  if (type === 'voice') {
    return playbackKey ? { key: playbackKey, mimeType: PLAYBACK_MIME_TYPE } : null;
  }
  if (type === 'photo' && item.thumbnailKey) {
    return {
      key: getItemFileKey(item, 'shared.jpg'),
      mimeType: 'image/jpeg',
      createCopy: (services) => createPhotoCopy(services, mediaKey),
    };
  }
  if (isVideo(item) && item.thumbnailKey) {
    return {
      key: getItemFileKey(item, 'shared-video'),
      mimeType,
      fileName,
      createCopy: ({ extractor, mediaStore }) => extractor.removeVideoMetadata(mediaStore.getPath(mediaKey), mimeType),
    };
  }
  return isVideo(item) || mimeType.startsWith('image/') ? null : { key: mediaKey, mimeType, fileName };
}

/** The copies that this process is creating, by key. Concurrent viewers wait for the same one. */
const pendingCopies = new Map<string, Promise<void>>();

/** Stores `file` if it is a copy that does not exist yet. */
export async function ensureSharedFile(
  services: Services,
  item: MediaRow,
  { key, createCopy }: SharedFile,
): Promise<void> {
  const { mediaStore } = services;
  if (!createCopy || mediaStore.hasFile(key)) {
    return;
  }
  if (!pendingCopies.has(key)) {
    const completion = createCopy(services).then((content) => mediaStore.writeFile(key, content));
    pendingCopies.set(
      key,
      completion.finally(() => pendingCopies.delete(key)),
    );
  }
  await pendingCopies.get(key);
  await deleteOrphanedFiles(services, { ownerId: item.ownerId, itemId: item.id });
}
