import { z } from 'zod';
import { sendMediaFile, type MediaFile } from '../../http/sendMediaFile.ts';
import { createSignedUrl, verifySignedUrl, type SigningServices } from '../../http/signedUrls.ts';
import type { App } from '../../http/types.ts';
import type { Services } from '../../services.ts';

export const THUMBNAIL_MIME_TYPE = 'image/jpeg';
export const PLAYBACK_MIME_TYPE = 'audio/mp4';

export function createMediaUrl(services: SigningServices, { key, mimeType, fileName }: MediaFile): string {
  return createSignedUrl(services, `/media/${key}`, fileName ? { mimeType, fileName } : { mimeType });
}

export function registerMediaRoute(app: App, services: Services): void {
  app.route({
    method: 'GET',
    url: '/media/*',
    config: { isPublic: true },
    schema: {
      hide: true,
      params: z.object({ '*': z.string() }),
      querystring: z.object({ mimeType: z.string(), fileName: z.string().optional() }),
    },
    onRequest: async (request) => verifySignedUrl(services, request.url),
    handler: ({ params, query }, reply) =>
      sendMediaFile(reply.header('cache-control', 'private, max-age=900'), services.mediaStore, {
        key: params['*'],
        ...query,
      }),
  });
}
