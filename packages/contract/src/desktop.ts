import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { tagNamesSchema, webUrlSchema } from './items.ts';
import { emptyResponse, timestampSchema } from './primitives.ts';

const DESKTOP_TOKEN_SECURITY = [{ desktopToken: [] }];

const desktopTokenSchema = z.object({ token: z.string(), pageUrl: z.string() });
export type DesktopToken = z.infer<typeof desktopTokenSchema>;

const desktopSaveSchema = z.object({
  url: webUrlSchema,
  title: z.string().optional(),
  /** `selection` and `note` are added to the item's note. */
  selection: z.string().optional(),
  note: z.string().optional(),
  /** The page as the browser shows it, up to `MAX_PAGE_BYTES`. Without it, the server fetches `url`. */
  html: z.string().optional(),
  tags: tagNamesSchema.optional(),
});
export type DesktopSave = z.infer<typeof desktopSaveSchema>;

const desktopSaveResultSchema = z.object({ isDuplicate: z.boolean(), createdAt: timestampSchema });
export type DesktopSaveResult = z.infer<typeof desktopSaveResultSchema>;

export const getDesktopTokenEndpoint = {
  method: 'GET',
  url: '/api/v1/desktop/token',
  schema: { summary: 'Read the token of the extension and the bookmarklet', response: { 200: desktopTokenSchema } },
} as const satisfies Endpoint;

export const regenerateDesktopTokenEndpoint = {
  method: 'POST',
  url: '/api/v1/desktop/token',
  schema: { summary: 'Replace the desktop token, which revokes the old one', response: { 200: desktopTokenSchema } },
} as const satisfies Endpoint;

export const verifyDesktopTokenEndpoint = {
  method: 'GET',
  url: '/api/v1/desktop/connection',
  config: { isPublic: true },
  schema: { summary: 'Verify a desktop token', security: DESKTOP_TOKEN_SECURITY, response: emptyResponse },
} as const satisfies Endpoint;

export const saveFromDesktopEndpoint = {
  method: 'POST',
  url: '/api/v1/desktop/items',
  config: { isPublic: true },
  schema: {
    summary: 'Save a page',
    security: DESKTOP_TOKEN_SECURITY,
    querystring: z.object({ source: z.enum(['extension', 'bookmarklet']).default('extension') }),
    body: desktopSaveSchema,
    response: { 200: desktopSaveResultSchema },
  },
} as const satisfies Endpoint;
