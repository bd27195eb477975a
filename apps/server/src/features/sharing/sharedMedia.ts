import { existsSync } from 'node:fs';
import { getPublicItemPath, getPublicTagPath, idSchema, type SharedItem } from '@save-search/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ItemRow } from '../../database/tables/items.ts';
import { ApiError } from '../../http/apiError.ts';
import { pageRoute } from '../../http/pages/pageRoute.ts';
import { sendMediaFile, type MediaFile } from '../../http/sendMediaFile.ts';
import { createSignedUrl, verifySignedUrl } from '../../http/signedUrls.ts';
import type { App } from '../../http/types.ts';
import type { Services } from '../../services.ts';
import { PLAYBACK_MIME_TYPE, THUMBNAIL_MIME_TYPE } from '../items/mediaUrls.ts';
import { deleteOrphanedFiles, getItemFileKey, ORIGINAL_FILE_NAME } from '../processing/itemFiles.ts';
import { buildVisibilityCondition, type Viewer } from './access.ts';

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
type MediaRow = Pick<ItemRow, (typeof MEDIA_COLUMNS)[number]>;

const mediaParamsSchema = z.object({ itemId: idSchema, variant: z.enum(['thumbnail', 'content']) });
type MediaParams = z.infer<typeof mediaParamsSchema>;

function findThumbnailFile({ thumbnailKey }: MediaRow): MediaFile | null {
  return thumbnailKey ? { key: thumbnailKey, mimeType: THUMBNAIL_MIME_TYPE } : null;
}

/** An original image holds EXIF data, so an image that cannot be decoded and encoded again is not served. */
function findContentFile(item: MediaRow): MediaFile | null {
  if (item.type === 'photo') {
    return item.thumbnailKey ? { key: getItemFileKey(item, 'shared.jpg'), mimeType: 'image/jpeg' } : null;
  }
  if (item.type === 'voice' && item.playbackKey) {
    return { key: item.playbackKey, mimeType: PLAYBACK_MIME_TYPE };
  }
  if (!item.mediaKey || item.type === 'link' || item.mimeType?.startsWith('image/')) {
    return null;
  }
  return { key: item.mediaKey, mimeType: item.mimeType ?? 'application/octet-stream', fileName: item.fileName };
}

function createMediaUrl(services: Services, viewer: Viewer, { itemId, variant }: MediaParams): string {
  const { publicUrl } = services.settings;
  switch (viewer.kind) {
    case 'itemLink':
      return `${publicUrl}${getPublicItemPath(viewer.slug)}/${itemId}/${variant}`;
    case 'tagLink':
      return `${publicUrl}${getPublicTagPath(viewer.slug)}/${itemId}/${variant}`;
    case 'user':
      // The signature only identifies the viewer. Their access is checked on each request.
      return createSignedUrl(services, `/shared-media/${itemId}/${variant}`, {
        userId: viewer.userId,
        tagId: viewer.tagId,
      });
  }
}

export function createSharedMediaUrls(
  services: Services,
  viewer: Viewer,
  item: MediaRow,
): Pick<SharedItem, 'thumbnailUrl' | 'mediaUrl'> {
  const itemId = item.id;
  return {
    thumbnailUrl: findThumbnailFile(item) && createMediaUrl(services, viewer, { itemId, variant: 'thumbnail' }),
    mediaUrl: findContentFile(item) && createMediaUrl(services, viewer, { itemId, variant: 'content' }),
  };
}

/** Stores a copy of the photo without metadata at `key`, the first time that a viewer asks for it. */
async function ensurePhotoCopy(services: Services, item: MediaRow, key: string): Promise<void> {
  const { extractor, mediaStore } = services;
  if (existsSync(mediaStore.getPath(key))) {
    return;
  }
  const original = await mediaStore.readFile(getItemFileKey(item, ORIGINAL_FILE_NAME));
  const { jpeg } = await extractor.resizeImage(original, MAX_PHOTO_WIDTH);
  await mediaStore.writeFile(key, jpeg);
  await deleteOrphanedFiles(services, { ownerId: item.ownerId, itemId: item.id });
}

async function sendSharedMedia(
  services: Services,
  reply: FastifyReply,
  viewer: Viewer,
  { itemId, variant }: MediaParams,
): Promise<FastifyReply> {
  const item = await services.database
    .selectFrom('items')
    .select(MEDIA_COLUMNS)
    .where(buildVisibilityCondition(viewer))
    .where('id', '=', itemId)
    .executeTakeFirst();
  const file = item && (variant === 'thumbnail' ? findThumbnailFile(item) : findContentFile(item));
  if (!file) {
    throw new ApiError('not_found', `The ${variant} of item ${itemId} is not shared with the viewer`);
  }
  if (item.type === 'photo' && variant === 'content') {
    await ensurePhotoCopy(services, item, file.key);
  }
  // A browser revalidates its copy on each use, so a revocation applies to that too.
  return sendMediaFile(
    reply.header('cache-control', 'private, no-cache').header('x-robots-tag', 'noindex'),
    services.mediaStore,
    file,
  );
}

export function registerSharedMediaRoutes(app: App, services: Services): void {
  const linkSchema = { hide: true, params: mediaParamsSchema.extend({ slug: z.string() }) };
  app.route({
    ...pageRoute,
    url: `${getPublicItemPath(':slug')}/:itemId/:variant`,
    schema: linkSchema,
    handler: ({ params }, reply) => sendSharedMedia(services, reply, { kind: 'itemLink', slug: params.slug }, params),
  });
  app.route({
    ...pageRoute,
    url: `${getPublicTagPath(':slug')}/:itemId/:variant`,
    schema: linkSchema,
    handler: ({ params }, reply) => sendSharedMedia(services, reply, { kind: 'tagLink', slug: params.slug }, params),
  });
  app.route({
    method: 'GET',
    url: '/shared-media/:itemId/:variant',
    config: { isPublic: true },
    schema: { hide: true, params: mediaParamsSchema, querystring: z.object({ userId: idSchema, tagId: idSchema }) },
    onRequest: async (request) => verifySignedUrl(services, request.url),
    handler: ({ params, query }, reply) => sendSharedMedia(services, reply, { kind: 'user', ...query }, params),
  });
}
