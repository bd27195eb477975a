import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { tagNameSchema } from './itemModel.ts';
import { emptyResponse, idParamsSchema, idSchema } from './primitives.ts';
import { tagShareSchema } from './sharing.ts';

const tagSchema = z.object({
  id: idSchema,
  name: z.string(),
  auto: z.boolean(),
  /** Items outside Trash. */
  itemCount: z.int(),
  /** The part of `itemCount` that shares hide until the owner approves it. It is 0 without a share. */
  pendingItemCount: z.int(),
  shares: z.array(tagShareSchema),
  hasAutomation: z.boolean(),
});
export type Tag = z.infer<typeof tagSchema>;

/** The number of items that a new share of `tag` shows. */
export function countShareableItems(tag: Pick<Tag, 'itemCount' | 'pendingItemCount'>): number {
  return tag.itemCount - tag.pendingItemCount;
}

const tagMergeSchema = z.object({
  targetTagId: idSchema,
  /** The preview's `exposedItemCount`. The request fails with `conflict` if the current count is higher. */
  confirmedItemCount: z.int().min(0).default(0),
});
export type TagMerge = z.infer<typeof tagMergeSchema>;

export const listTagsEndpoint = {
  method: 'GET',
  url: '/api/v1/tags',
  schema: { summary: 'List tags, most used first', response: { 200: z.object({ tags: z.array(tagSchema) }) } },
} as const satisfies Endpoint;

export const renameTagEndpoint = {
  method: 'PATCH',
  url: '/api/v1/tags/:id',
  schema: {
    summary: 'Rename a tag. The name of another tag, in any letter case, is a conflict',
    params: idParamsSchema,
    body: z.object({ name: tagNameSchema }),
    response: emptyResponse,
  },
} as const satisfies Endpoint;

export const previewTagMergeEndpoint = {
  method: 'GET',
  url: '/api/v1/tags/:id/merge',
  schema: {
    summary: 'Count the items that a merge would show to new viewers',
    params: idParamsSchema,
    querystring: tagMergeSchema.pick({ targetTagId: true }),
    response: { 200: z.object({ exposedItemCount: z.int() }) },
  },
} as const satisfies Endpoint;

export const mergeTagEndpoint = {
  method: 'POST',
  url: '/api/v1/tags/:id/merge',
  schema: {
    summary: 'Move the items, shares and automations of a tag to another tag, and delete it',
    params: idParamsSchema,
    body: tagMergeSchema,
    response: emptyResponse,
  },
} as const satisfies Endpoint;

export const deleteTagEndpoint = {
  method: 'DELETE',
  url: '/api/v1/tags/:id',
  schema: {
    summary: 'Delete a tag and its shares. Its items and receipt tables stay',
    params: idParamsSchema,
    response: emptyResponse,
  },
} as const satisfies Endpoint;
