import { randomUUID } from 'node:crypto';
import { fastify, type FastifyReply } from 'fastify';
import { z } from 'zod';
import { FAKE_WEBHOOK_OPTIONS } from '../dev/fakes/webhookRequests.ts';

const ACCESS_TOKEN = 'fake-access-token';
const API_VERSION = 'v26.0';

/** A Cloud API error code, a closed connection, no response at all, or a proxy's HTML error page. */
type Fault = number | 'reset' | 'hang' | 'bad_gateway';

const createTextSchema = (maxLength: number) => z.string().min(1).max(maxLength);
const mediaSchema = z.strictObject({ id: z.string(), caption: createTextSchema(1024).optional() });
const rowSchema = z.object({ id: createTextSchema(200), title: createTextSchema(24), description: z.string().max(72) });
const parameterSchema = z.object({
  type: z.literal('text'),
  text: createTextSchema(1024).refine((text) => !/[\n\t]| {5}/.test(text)),
});
const buttonSchema = z.object({
  type: z.literal('button'),
  sub_type: z.literal('quick_reply'),
  index: z.string(),
  parameters: z.tuple([z.object({ type: z.literal('payload'), payload: z.string() })]),
});

/** The documented shape and limits of `POST /{PHONE_NUMBER_ID}/messages`. */
const sendRequestSchema = z
  .strictObject({
    messaging_product: z.literal('whatsapp'),
    recipient_type: z.literal('individual'),
    type: z.string(),
    to: z.string().regex(/^\+\d+$/),
    recipient: z.string().regex(/^[A-Z]{2}\.\w+$/),
    context: z.object({ message_id: z.string() }),
    biz_opaque_callback_data: createTextSchema(512),
    text: z.object({ body: createTextSchema(4096), preview_url: z.boolean() }),
    reaction: z.object({ message_id: z.string(), emoji: z.string() }),
    image: mediaSchema,
    video: mediaSchema,
    audio: mediaSchema.omit({ caption: true }),
    document: mediaSchema.extend({ filename: z.string() }),
    location: z.looseObject({ latitude: z.number(), longitude: z.number() }),
    interactive: z.object({
      type: z.literal('list'),
      body: z.object({ text: createTextSchema(4096) }),
      action: z.object({
        button: createTextSchema(20),
        sections: z.tuple([z.object({ rows: z.array(rowSchema).min(1).max(10) })]),
      }),
    }),
    template: z.object({
      name: z.string().regex(/^[a-z0-9_]+$/),
      language: z.object({ code: z.string().refine((code) => code !== 'pt') }),
      components: z.array(
        z.union([z.object({ type: z.literal('body'), parameters: z.array(parameterSchema) }), buttonSchema]),
      ),
    }),
  })
  .partial()
  .required({ messaging_product: true, type: true })
  .refine((request) => request.type in request && (request.to ?? request.recipient));

function sendError(reply: FastifyReply, code: number, details = '') {
  const error = { message: `(#${code})`, type: 'OAuthException', code, error_data: { details }, fbtrace_id: 'stub' };
  return reply.status(code === 190 ? 401 : 400).send({ error });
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
    const fault = request.headers.authorization === `Bearer ${ACCESS_TOKEN}` ? faults.shift() : 190;
    if (fault !== undefined) {
      await applyFault(reply, fault);
    }
  });

  app.get<{ Params: { id: string } }>(`/${API_VERSION}/:id`, async ({ params: { id } }, reply) => {
    const media = mediaById.get(id);
    if (!media) {
      return sendError(reply, 100);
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
      return sendError(reply, 100);
    }
    return { id: addMedia(Buffer.from(await file.arrayBuffer()), { mime_type: file.type }) };
  });

  app.post(`/${API_VERSION}/${phoneNumberId}/messages`, async (request, reply) => {
    const { data: body, error } = sendRequestSchema.safeParse(request.body);
    if (error) {
      return sendError(reply, 100, error.message);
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
