import { createUploadEndpoint, itemSchema, MAX_MEDIA_BYTES, type Item, type NewUpload } from '@save-search/contract';
import { z } from 'zod';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import { registerRawBodyParser } from '../../http/rawBody.ts';
import { createSignedUrl, verifySignedUrl } from '../../http/signedUrls.ts';
import type { App } from '../../http/types.ts';
import type { Services } from '../../services.ts';
import { findActiveUser } from '../accounts/users.ts';
import { saveFromApp } from './createItem.ts';
import { assertFileSize, buildFileContent } from './itemDrafts.ts';

const UPLOAD_PATH = '/uploads';

const uploadQuerySchema = z.object({
  ownerId: z.string(),
  id: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  createdAt: z.string(),
});
type UploadQuery = z.infer<typeof uploadQuerySchema>;

function createUploadUrl(services: Services, user: User, { sizeBytes, createdAt, ...upload }: NewUpload): string {
  assertFileSize(sizeBytes);
  const query: UploadQuery = {
    ...upload,
    ownerId: user.id,
    createdAt: createdAt ?? services.clock.getNow().toISOString(),
  };
  return createSignedUrl(services, UPLOAD_PATH, query);
}

async function saveUpload(services: Services, upload: UploadQuery, content: Buffer): Promise<Item> {
  const user = await findActiveUser(services.database, upload.ownerId);
  if (!user) {
    throw new ApiError('account_deleted', 'The account that created this URL is deleted');
  }
  return saveFromApp(services, user, upload, await buildFileContent({ ...upload, content }));
}

export function registerUploadRoutes(app: App, services: Services): void {
  app.route({
    ...createUploadEndpoint,
    handler: async ({ user, body }) => ({ uploadUrl: createUploadUrl(services, user, body) }),
  });

  const bodySchema = registerRawBodyParser(app, 'application/octet-stream');
  app.route({
    method: 'PUT',
    url: UPLOAD_PATH,
    config: { isPublic: true },
    bodyLimit: MAX_MEDIA_BYTES,
    schema: {
      hide: true,
      querystring: uploadQuerySchema,
      body: bodySchema,
      response: { 200: itemSchema },
    },
    onRequest: async (request) => verifySignedUrl(services, request.url),
    handler: ({ query, body }) => saveUpload(services, query, body),
  });
}
