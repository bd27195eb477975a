import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { emptyResponse, timestampSchema } from './primitives.ts';

export const LINK_CODE_LIFETIME_MS = 10 * 60_000;

const linkCodeSchema = z.object({
  linkCode: z.string(),
  expiresAt: timestampSchema,
  /** Opens the capture contact's chat with the code in the composer. */
  messengerUrl: z.string(),
});
export type LinkCode = z.infer<typeof linkCodeSchema>;

export const createLinkCodeEndpoint = {
  method: 'POST',
  url: '/api/v1/messenger/link-codes',
  schema: { summary: 'Create a code that links the WhatsApp account that sends it', response: { 200: linkCodeSchema } },
} as const satisfies Endpoint;

export const unlinkMessengerEndpoint = {
  method: 'DELETE',
  url: '/api/v1/messenger/link',
  schema: { summary: 'Unlink the WhatsApp account', response: emptyResponse },
} as const satisfies Endpoint;
