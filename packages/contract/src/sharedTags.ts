import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { itemSummarySchema } from './itemModel.ts';
import { emptyResponse, idParamsSchema, idSchema } from './primitives.ts';
import { itemSelectionSchema } from './sharing.ts';

const sharedTagSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerEmail: z.string(),
  itemCount: z.int(),
  /** The viewer's teams with which the tag is shared. It is empty for a person who was only invited by email. */
  teams: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type SharedTag = z.infer<typeof sharedTagSchema>;

const sharedContentSchema = itemSummarySchema
  .pick({
    id: true,
    type: true,
    title: true,
    url: true,
    readingMinutes: true,
    fileName: true,
    mimeType: true,
    sizeBytes: true,
    pageCount: true,
    durationSeconds: true,
    waveform: true,
    aspectRatio: true,
    lat: true,
    lng: true,
    placeAddress: true,
    mediaUrl: true,
    thumbnailUrl: true,
    createdAt: true,
  })
  .extend({
    /** A text item's text, a photo's text, a transcript, or an excerpt of an article or document. */
    text: z.string(),
  });
/** Everything that any share reveals about an item. */
export type SharedContent = z.infer<typeof sharedContentSchema>;

const sharedItemSchema = sharedContentSchema.extend({ ownerEmail: z.string() });
export type SharedItem = z.infer<typeof sharedItemSchema>;

const sharedItemPageSchema = z.object({ items: z.array(sharedItemSchema), nextCursor: z.string().nullable() });
export type SharedItemPage = z.infer<typeof sharedItemPageSchema>;

const sharedItemParamsSchema = idParamsSchema.extend({ itemId: idSchema });

const newTeamItemsSchema = itemSelectionSchema.extend({ teamId: idSchema });
export type NewTeamItems = z.infer<typeof newTeamItemsSchema>;

export const listSharedTagsEndpoint = {
  method: 'GET',
  url: '/api/v1/shared-tags',
  schema: {
    summary: "List the tags that are shared with the user's address or teams",
    response: { 200: z.object({ sharedTags: z.array(sharedTagSchema) }) },
  },
} as const satisfies Endpoint;

export const leaveSharedTagEndpoint = {
  method: 'DELETE',
  url: '/api/v1/shared-tags/:id',
  schema: {
    summary: "End the share of a tag with the user's address",
    params: idParamsSchema,
    response: emptyResponse,
  },
} as const satisfies Endpoint;

export const listSharedItemsEndpoint = {
  method: 'GET',
  url: '/api/v1/shared-tags/:id/items',
  schema: {
    summary: 'List the items of a shared tag, newest first, with an excerpt of their text',
    params: idParamsSchema,
    querystring: z.object({ cursor: z.string().optional() }),
    response: { 200: sharedItemPageSchema },
  },
} as const satisfies Endpoint;

export const getSharedItemEndpoint = {
  method: 'GET',
  url: '/api/v1/shared-tags/:id/items/:itemId',
  schema: {
    summary: 'Read an item of a shared tag',
    params: sharedItemParamsSchema,
    response: { 200: sharedItemSchema },
  },
} as const satisfies Endpoint;

export const addTeamItemsEndpoint = {
  method: 'POST',
  url: '/api/v1/shared-tags/:id/items',
  schema: {
    summary: "Add the user's items to a team's tag. Only that team sees them",
    params: idParamsSchema,
    body: newTeamItemsSchema,
    response: emptyResponse,
  },
} as const satisfies Endpoint;

export const removeTeamItemEndpoint = {
  method: 'DELETE',
  url: '/api/v1/shared-tags/:id/items/:itemId',
  schema: {
    summary: "Remove an added item from a team's tag, as the owner of the item or of the tag",
    params: sharedItemParamsSchema,
    response: emptyResponse,
  },
} as const satisfies Endpoint;
