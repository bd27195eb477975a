import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { idSchema, timestampSchema } from './primitives.ts';

export const LOCALES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'nl', 'id', 'hi', 'ar'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

function isTimezone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timezoneSchema = z.string().refine(isTimezone, 'Expected an IANA time zone, such as Europe/Lisbon');

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  isMessengerLinked: z.boolean(),
  /** Digits only. It is null for a linked sender who hides their number. */
  messengerPhone: z.string().nullable(),
  /** The capture contact's number, digits only. */
  contactPhone: z.string(),
  locale: localeSchema,
  timezone: z.string(),
  digestEnabled: z.boolean(),
  digestTime: z.string(),
  /** The plan in effect: `free` once `planExpiresAt` has passed. */
  plan: z.enum(['free', 'premium']),
  planExpiresAt: timestampSchema.nullable(),
  /** Items outside Trash. */
  itemCount: z.int(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

const accountChangesSchema = z
  .object({
    locale: localeSchema,
    timezone: timezoneSchema,
    digestEnabled: z.boolean(),
    digestTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Expected at least one setting');
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const getAccountEndpoint = {
  method: 'GET',
  url: '/api/v1/account',
  schema: { summary: 'Read the signed-in account', response: { 200: accountSchema } },
} as const satisfies Endpoint;

export const updateAccountEndpoint = {
  method: 'PATCH',
  url: '/api/v1/account',
  schema: { summary: 'Change account settings', body: accountChangesSchema, response: { 200: accountSchema } },
} as const satisfies Endpoint;
