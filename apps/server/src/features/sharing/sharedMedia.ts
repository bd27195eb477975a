import { getPublicItemPath, getPublicTagPath, idSchema, type SharedItem } from '@save-search/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../http/apiError.ts';
import { pageRoute } from '../../http/pages/pageRoute.ts';
import { sendMediaFile } from '../../http/sendMediaFile.ts';
import { createSignedUrl, verifySignedUrl } from '../../http/signedUrls.ts';
import type { App } from '../../http/types.ts';
import type { Services } from '../../services.ts';
import { buildVisibilityCondition, type Viewer } from './access.ts';
import { ensureSharedFile, findContentFile, findThumbnailFile, MEDIA_COLUMNS, type MediaRow } from './sharedFiles.ts';

const mediaParamsSchema = z.object({ itemId: idSchema, variant: z.enum(['thumbnail', 'content']) });
type MediaParams = z.infer<typeof mediaParamsSchema>;

function createVariantUrl(services: Services, viewer: Viewer, { itemId, variant }: MediaParams): string {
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
    thumbnailUrl: findThumbnailFile(item) && createVariantUrl(services, viewer, { itemId, variant: 'thumbnail' }),
    mediaUrl: findContentFile(item) && createVariantUrl(services, viewer, { itemId, variant: 'content' }),
  };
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
  await ensureSharedFile(services, item, file);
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
