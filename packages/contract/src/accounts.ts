import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { emptyResponse, hasProperties, idSchema, timestampSchema } from './primitives.ts';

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

const timezoneSchema = z.string().refine(isTimezone, 'Expected an IANA time zone, such as Europe/Lisbon');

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
  .refine(hasProperties, 'Expected at least one setting');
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

export const deleteAccountEndpoint = {
  method: 'DELETE',
  url: '/api/v1/account',
  schema: { summary: 'Close the account at once, and schedule the purge of its data', response: emptyResponse },
} as const satisfies Endpoint;

const timezoneOptionSchema = z.object({
  /** An IANA name, such as Europe/Lisbon. */
  name: z.string(),
  /** Null for UTC. */
  countryName: z.string().nullable(),
  /** The current offset from UTC. */
  offsetMinutes: z.int(),
});
export type TimezoneOption = z.infer<typeof timezoneOptionSchema>;

export const listTimezonesEndpoint = {
  method: 'GET',
  url: '/api/v1/timezones',
  schema: {
    summary: "List the time zones from west to east, with country names in the user's language",
    response: { 200: z.object({ timezones: z.array(timezoneOptionSchema) }) },
  },
} as const satisfies Endpoint;
