import send from '@fastify/send';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { MediaStore } from '../adapters/storage/mediaStore.ts';
import { ApiError } from './apiError.ts';

export interface MediaFile {
  key: string;
  mimeType: string;
  fileName?: string | null;
}

/** Types that a browser displays without running anything, such as `image/png` and `audio/mp4`. */
const INLINE_MIME_TYPE = /^(image\/(jpeg|png|webp|gif|avif)|(audio|video)\/[a-z0-9-]+)$/;

/** Serves range requests. Any other type than a raster image, audio or video is a download, so HTML and SVG never run. */
export async function sendMediaFile(
  reply: FastifyReply,
  mediaStore: MediaStore,
  file: MediaFile,
): Promise<FastifyReply> {
  const result = await send(reply.request.raw, file.key, {
    root: mediaStore.getPath(''),
    contentType: false,
    cacheControl: false,
  });
  if (result.statusCode === 404) {
    throw new ApiError('not_found', 'The file does not exist');
  }

  const isInline = INLINE_MIME_TYPE.test(file.mimeType);
  return reply
    .status(result.statusCode)
    .headers(result.headers)
    .type(isInline || file.mimeType === 'application/pdf' ? file.mimeType : 'application/octet-stream')
    .header(
      'content-disposition',
      contentDisposition(file.fileName ?? undefined, { type: isInline ? 'inline' : 'attachment' }),
    )
    .header('content-security-policy', "default-src 'none'; media-src 'self'; sandbox")
    .send(result.stream);
}
