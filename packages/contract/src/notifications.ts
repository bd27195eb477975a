import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { emptyResponse } from './primitives.ts';

const MAX_TOKEN_LENGTH = 1024;

const pushDeviceSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('apns'),
    token: z.hex().min(1).max(MAX_TOKEN_LENGTH),
    apnsEnvironment: z.enum(['sandbox', 'production']),
  }),
  z.object({ provider: z.literal('fcm'), token: z.string().min(1).max(MAX_TOKEN_LENGTH) }),
]);
export type PushDevice = z.infer<typeof pushDeviceSchema>;

/** A push carries it as `kind`, beside the `itemId` of a reminder's item. */
export type NoticeKind = 'reminder' | 'digest' | 'monthly_summary' | 'lapse';

export const registerPushDeviceEndpoint = {
  method: 'PUT',
  url: '/api/v1/push-device',
  schema: {
    summary: "Register the push token of this session's device. Signing out removes it",
    body: pushDeviceSchema,
    response: emptyResponse,
  },
} as const satisfies Endpoint;

export const unregisterPushDeviceEndpoint = {
  method: 'DELETE',
  url: '/api/v1/push-device',
  schema: { summary: "Remove the push token of this session's device", response: emptyResponse },
} as const satisfies Endpoint;
