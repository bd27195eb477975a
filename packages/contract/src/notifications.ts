import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { emptyResponse, idSchema } from './primitives.ts';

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

/** The custom keys of a push. `itemId` is the item of a reminder. */
export const pushDataSchema = z.object({
  kind: z.enum(['reminder', 'digest', 'monthly_summary', 'lapse']),
  itemId: idSchema.optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;
export type NoticeKind = PushData['kind'];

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
