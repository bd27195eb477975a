import { randomUUID } from 'node:crypto';
import { fastify, type FastifyReply } from 'fastify';
import type { z } from 'zod';
import { FAKE_WEBHOOK_OPTIONS } from '../dev/fakes/webhookRequests.ts';
import { sendRequestSchema } from './graphApiSchema.ts';

const ACCESS_TOKEN = 'fake-access-token';
const API_VERSION = 'v26.0';
const INVALID_PARAMETER_CODE = 100;
const INVALID_TOKEN_CODE = 190;

/** A Cloud API error code, a closed connection, no response at all, or a proxy's HTML error page. */
type Fault = number | 'reset' | 'hang' | 'bad_gateway';

function sendError(reply: FastifyReply, code: number, details = '') {
  const error = { message: `(#${code})`, type: 'OAuthException', code, error_data: { details }, fbtrace_id: 'stub' };
  return reply.status(code === INVALID_TOKEN_CODE ? 401 : 400).send({ error });
}

function applyFault(reply: FastifyReply, fault: Fault) {
  switch (fault) {
    case 'reset':
      return reply.hijack().raw.destroy();
    case 'hang':
      return reply.hijack();
    case 'bad_gateway':
      return reply.status(502).type('text/html').send('<h1>Bad Gateway</h1>');
    default:
      return sendError(reply, fault);
  }
}

/**
 * Starts the Cloud API's endpoints on loopback. A server that is configured with `environment` calls them, and
 * accepts the webhooks that `postWebhook` signs.
 */
export async function startGraphApiStub() {
  const { phoneNumberId, appSecret, verifyToken } = FAKE_WEBHOOK_OPTIONS;
  const sentMessages: { id: string; receivedAtMs: number; body: z.infer<typeof sendRequestSchema> }[] = [];
  const mediaById = new Map<string, { content: Buffer; metadata: object }>();
  const faults: Fault[] = [];

  /** Returns the media ID. `metadata` overrides fields of the lookup response. */
  function addMedia(content: Buffer, metadata = {}) {
    const mediaId = randomUUID();
    mediaById.set(mediaId, { content, metadata });
    return mediaId;
  }

  const app = fastify({ forceCloseConnections: true, bodyLimit: 100_000_000 });
  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.addHook('onRequest', async (request, reply) => {
    const fault = request.headers.authorization === `Bearer ${ACCESS_TOKEN}` ? faults.shift() : INVALID_TOKEN_CODE;
    if (fault !== undefined) {
      await applyFault(reply, fault);
    }
  });

  app.get<{ Params: { id: string } }>(`/${API_VERSION}/:id`, async ({ params: { id } }, reply) => {
    const media = mediaById.get(id);
    if (!media) {
      return sendError(reply, INVALID_PARAMETER_CODE);
    }
    const url = `${app.listeningOrigin}/attachments/${id}`;
    return { messaging_product: 'whatsapp', id, url, file_size: media.content.length, ...media.metadata };
  });

  app.get<{ Params: { id: string } }>('/attachments/:id', async ({ params }) => mediaById.get(params.id)?.content);

  app.post<{ Body: Buffer }>(`/${API_VERSION}/${phoneNumberId}/media`, async (request, reply) => {
    const headers = { 'content-type': request.headers['content-type'] ?? '' };
    const form = await new Response(new Uint8Array(request.body), { headers }).formData();
    const file = form.get('file');
    if (form.get('messaging_product') !== 'whatsapp' || !file || typeof file === 'string') {
      return sendError(reply, INVALID_PARAMETER_CODE);
    }
    return { id: addMedia(Buffer.from(await file.arrayBuffer()), { mime_type: file.type }) };
  });

  app.post(`/${API_VERSION}/${phoneNumberId}/messages`, async (request, reply) => {
    const { data: body, error } = sendRequestSchema.safeParse(request.body);
    if (error) {
      return sendError(reply, INVALID_PARAMETER_CODE, error.message);
    }
    const id = `wamid.${randomUUID()}`;
    sentMessages.push({ id, receivedAtMs: Date.now(), body });
    return { messaging_product: 'whatsapp', contacts: [{ input: body.to ?? body.recipient }], messages: [{ id }] };
  });

  const apiUrl = `${await app.listen({ host: '127.0.0.1', port: 0 })}/${API_VERSION}`;
  return {
    gatewayOptions: { ...FAKE_WEBHOOK_OPTIONS, apiUrl, accessToken: ACCESS_TOKEN },
    environment: {
      WHATSAPP_API_URL: apiUrl,
      WHATSAPP_PHONE_NUMBER: '15550009000',
      WHATSAPP_PHONE_NUMBER_ID: phoneNumberId,
      WHATSAPP_ACCESS_TOKEN: ACCESS_TOKEN,
      WHATSAPP_APP_SECRET: appSecret,
      WHATSAPP_VERIFY_TOKEN: verifyToken,
    },
    sentMessages,
    addMedia,
    getMedia: (mediaId: string) => mediaById.get(mediaId),
    /** Applies one fault to each of the next requests. */
    failNextRequests: (...nextFaults: Fault[]) => faults.push(...nextFaults),
    clearFaults: () => faults.splice(0),
    stop: () => app.close(),
  };
}
