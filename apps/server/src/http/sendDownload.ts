import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

interface Download {
  fileName: string;
  mimeType: string;
  content: Uint8Array | NodeJS.ReadableStream;
}

/** Sends a generated file as an attachment that is never cached. */
export function sendDownload(reply: FastifyReply, { fileName, mimeType, content }: Download): FastifyReply {
  return reply
    .type(mimeType)
    .header('content-disposition', contentDisposition(fileName))
    .header('cache-control', 'no-store')
    .send(content);
}
