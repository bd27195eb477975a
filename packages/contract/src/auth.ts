import { z } from 'zod';
import { accountSchema, localeSchema } from './accounts.ts';
import type { Endpoint } from './endpoint.ts';
import { SIGN_IN_CODE_LENGTH } from './limits.ts';
import { emailSchema, emptyResponse } from './primitives.ts';

const magicLinkRequestSchema = z.object({ email: emailSchema, locale: localeSchema.default('en') });
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

const deviceSettingsSchema = z.object({
  locale: localeSchema.default('en'),
  /** As the device reports it. The server replaces one that is not an IANA name. */
  timezone: z.string().default('UTC'),
});

const sessionRequestSchema = z.union([
  deviceSettingsSchema.extend({ token: z.string().min(1) }),
  deviceSettingsSchema.extend({ email: emailSchema, code: z.string().length(SIGN_IN_CODE_LENGTH) }),
]);
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

const sessionSchema = z.object({ sessionToken: z.string(), user: accountSchema, isNewUser: z.boolean() });
export type Session = z.infer<typeof sessionSchema>;

export const requestMagicLinkEndpoint = {
  method: 'POST',
  url: '/api/v1/auth/magic-links',
  config: { isPublic: true },
  schema: { summary: 'Email a sign-in link and code', body: magicLinkRequestSchema, response: emptyResponse },
} as const satisfies Endpoint;

export const createSessionEndpoint = {
  method: 'POST',
  url: '/api/v1/auth/sessions',
  config: { isPublic: true },
  schema: { summary: 'Redeem a sign-in token or code', body: sessionRequestSchema, response: { 200: sessionSchema } },
} as const satisfies Endpoint;

export const revokeSessionEndpoint = {
  method: 'DELETE',
  url: '/api/v1/auth/sessions/current',
  schema: { summary: 'Revoke the session of this request', response: emptyResponse },
} as const satisfies Endpoint;
