import { z } from 'zod';
import { SECOND_MS } from '../../clock.ts';
import { LoggableError } from '../../loggableError.ts';
import { readLimitedStream } from '../readLimitedStream.ts';
import { buildContentPayload, buildEnvelope, buildFilePayload } from './messagePayloads.ts';
import { classifyError, MediaTooLargeError, MessengerError, MessengerOutageError } from './messengerErrors.ts';
import type { MessengerGateway, OutboundFile, OutboundMessage } from './messengerGateway.ts';
import { createWebhookReceiver, type WebhookOptions } from './webhookReceiver.ts';

interface CloudApiOptions extends WebhookOptions {
  /** Includes the version: `https://graph.facebook.com/v26.0`. */
  apiUrl: string;
  accessToken: string;
}

interface GraphRequest {
  url: URL;
  timeoutMs: number;
  /** Makes the request a POST. */
  body?: Blob | FormData;
}

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const TRANSFER_TIMEOUT_MS = 30 * SECOND_MS;
const MEDIA_DOMAINS = ['fbsbx.com', 'fbcdn.net', 'facebook.com', 'whatsapp.net', 'whatsapp.com'];

const errorResponseSchema = z.object({ error: z.object({ code: z.number() }) });
const mediaResponseSchema = z.object({ url: z.url(), file_size: z.coerce.number().default(0) });
const idResponseSchema = z.object({ id: z.string() });
const sendResponseSchema = z.object({ messages: z.tuple([idResponseSchema]) });

function buildApiUrl({ apiUrl }: CloudApiOptions, ...segments: string[]): URL {
  return new URL([apiUrl.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/'));
}

async function sendRequest(
  { accessToken }: CloudApiOptions,
  { url, timeoutMs, body }: GraphRequest,
): Promise<Response> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${accessToken}` },
    body,
    // A redirect could leave the allowed hosts.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    // The error page of a proxy is not JSON.
    const errorBody: unknown = await response.json().catch(() => null);
    throw new MessengerError(errorResponseSchema.safeParse(errorBody).data?.error.code ?? null, response.status);
  }
  return response;
}

/** A download carries the access token, so it goes only to Meta's hosts and to the origin of `apiUrl`. */
export function isAllowedMediaUrl(url: URL, apiUrl: string): boolean {
  const isMetaHost = MEDIA_DOMAINS.some((domain) => `.${url.hostname}`.endsWith(`.${domain}`));
  return (url.protocol === 'https:' && isMetaHost) || url.origin === new URL(apiUrl).origin;
}

async function lookUpMedia(options: CloudApiOptions, mediaId: string): Promise<z.infer<typeof mediaResponseSchema>> {
  try {
    const response = await sendRequest(options, { url: buildApiUrl(options, mediaId), timeoutMs: REQUEST_TIMEOUT_MS });
    return mediaResponseSchema.parse(await response.json());
  } catch (error) {
    const { kind } = classifyError(error);
    throw kind === 'transient' || kind === 'configuration' ? new MessengerOutageError(error) : error;
  }
}

async function fetchMedia(options: CloudApiOptions, mediaId: string, maxBytes: number): Promise<Buffer> {
  // A media URL lasts five minutes, so each attempt requests a new one.
  const media = await lookUpMedia(options, mediaId);
  if (media.file_size > maxBytes) {
    throw new MediaTooLargeError(media.file_size, maxBytes);
  }
  const url = new URL(media.url);
  if (!isAllowedMediaUrl(url, options.apiUrl)) {
    throw new LoggableError(`Media origin ${url.origin} is not in the allowlist`);
  }
  const { body } = await sendRequest(options, { url, timeoutMs: TRANSFER_TIMEOUT_MS });
  return readLimitedStream(body ?? [], maxBytes, (sizeBytes) => new MediaTooLargeError(sizeBytes, maxBytes));
}

async function uploadMedia(options: CloudApiOptions, file: OutboundFile): Promise<string> {
  const body = new FormData();
  body.set('messaging_product', 'whatsapp');
  body.set('type', file.mimeType);
  body.set('file', new Blob([Buffer.from(file.content)], { type: file.mimeType }), file.fileName);
  const url = buildApiUrl(options, options.phoneNumberId, 'media');
  const response = await sendRequest(options, { url, timeoutMs: TRANSFER_TIMEOUT_MS, body });
  return idResponseSchema.parse(await response.json()).id;
}

async function sendMessage(options: CloudApiOptions, message: OutboundMessage): Promise<string> {
  const { content } = message;
  const payload =
    content.kind === 'file'
      ? buildFilePayload(content, await uploadMedia(options, content))
      : buildContentPayload(content);
  const body = new Blob([JSON.stringify({ ...buildEnvelope(message), ...payload })], { type: 'application/json' });
  const url = buildApiUrl(options, options.phoneNumberId, 'messages');
  const response = await sendRequest(options, { url, timeoutMs: REQUEST_TIMEOUT_MS, body });
  return sendResponseSchema.parse(await response.json()).messages[0].id;
}

export function createCloudApiGateway(options: CloudApiOptions): MessengerGateway {
  return {
    ...createWebhookReceiver(options),
    fetchMedia: (mediaId, maxBytes) => fetchMedia(options, mediaId, maxBytes),
    sendMessage: (message) => sendMessage(options, message),
  };
}
