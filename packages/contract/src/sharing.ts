import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { itemSummarySchema } from './itemModel.ts';
import { emailSchema, emptyResponse, idParamsSchema, idSchema } from './primitives.ts';

export const PUBLIC_SLUG_LENGTH = 10;
export const MAX_ITEMS_PER_SHARE_REQUEST = 50;

export const itemSelectionSchema = z.object({ itemIds: z.array(idSchema).min(1).max(MAX_ITEMS_PER_SHARE_REQUEST) });

const linkAudienceSchema = z.object({ mode: z.literal('link') });
const personAudienceSchema = z.object({ mode: z.literal('people'), email: emailSchema });
const teamAudienceSchema = z.object({ mode: z.literal('team'), teamId: idSchema });

const audienceSchema = z.discriminatedUnion('mode', [linkAudienceSchema, personAudienceSchema, teamAudienceSchema]);
export type Audience = z.infer<typeof audienceSchema>;

/** One link, one person or one team. A tag can have any number of shares. */
export const tagShareSchema = z.discriminatedUnion('mode', [
  linkAudienceSchema.extend({ id: idSchema, slug: z.string() }),
  personAudienceSchema.extend({ id: idSchema }),
  teamAudienceSchema.extend({ id: idSchema }),
]);
export type TagShare = z.infer<typeof tagShareSchema>;

const newTagShareSchema = z.object({
  audience: audienceSchema,
  /** The result of `countShareableItems`. The request fails with `conflict` if the current count is higher. */
  confirmedItemCount: z.int().min(0),
});
export type NewTagShare = z.infer<typeof newTagShareSchema>;

export const setPublicLinkEndpoint = {
  method: 'PUT',
  url: '/api/v1/items/:id/public-link',
  schema: {
    summary: 'Create or revoke the public link of an item',
    params: idParamsSchema,
    body: z.object({ isEnabled: z.boolean() }),
    response: { 200: itemSummarySchema.pick({ publicSlug: true }) },
  },
} as const satisfies Endpoint;

export const createTagShareEndpoint = {
  method: 'POST',
  url: '/api/v1/tags/:id/shares',
  schema: {
    summary: 'Share a tag by link, with a person or with a team. An existing share with that audience is returned',
    params: idParamsSchema,
    body: newTagShareSchema,
    response: { 200: tagShareSchema },
  },
} as const satisfies Endpoint;

export const deleteTagShareEndpoint = {
  method: 'DELETE',
  url: '/api/v1/tag-shares/:id',
  schema: { summary: 'Revoke a share of a tag', params: idParamsSchema, response: emptyResponse },
} as const satisfies Endpoint;

export const listPendingItemsEndpoint = {
  method: 'GET',
  url: '/api/v1/tags/:id/pending-items',
  schema: {
    summary: `List the newest ${MAX_ITEMS_PER_SHARE_REQUEST} items that wait for approval in a shared tag`,
    params: idParamsSchema,
    response: { 200: z.object({ items: z.array(itemSummarySchema) }) },
  },
} as const satisfies Endpoint;

export const approveItemsEndpoint = {
  method: 'POST',
  url: '/api/v1/tags/:id/approvals',
  schema: {
    summary: 'Show pending items in the shares of a tag',
    params: idParamsSchema,
    body: itemSelectionSchema,
    response: emptyResponse,
  },
} as const satisfies Endpoint;
