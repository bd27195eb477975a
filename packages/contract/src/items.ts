import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { itemSchema, itemSourceSchema, itemTypeSchema, tagNameSchema } from './itemModel.ts';
import { MAX_NOTE_LENGTH, MAX_TAGS_PER_REQUEST, MAX_TITLE_LENGTH } from './limits.ts';
import { emptyResponse, idParamsSchema, idSchema, pageQuerySchema, timestampSchema } from './primitives.ts';

export const webUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http or https URL' });
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const tagNamesSchema = z.array(tagNameSchema).max(MAX_TAGS_PER_REQUEST);

/** `dateFrom` is inclusive and `dateTo` is exclusive. `tag` is a tag's name in any letter case. */
export const itemFiltersSchema = z
  .object({
    tag: tagNameSchema,
    type: itemTypeSchema,
    source: itemSourceSchema,
    dateFrom: timestampSchema,
    dateTo: timestampSchema,
  })
  .partial();
export type ItemFilters = z.infer<typeof itemFiltersSchema>;

const itemListQuerySchema = itemFiltersSchema.extend({
  collection: z.enum(['library', 'trash']).default('library'),
  ...pageQuerySchema.shape,
});
export type ItemListQuery = z.infer<typeof itemListQuerySchema>;

const itemPageSchema = z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
export type ItemPage = z.infer<typeof itemPageSchema>;

const newItemBaseSchema = z.object({
  id: idSchema,
  note: noteSchema.optional(),
  tags: tagNamesSchema.optional(),
  /** The time of a save that was made offline. */
  createdAt: timestampSchema.optional(),
});

const newItemSchema = z.discriminatedUnion('type', [
  newItemBaseSchema.extend({ type: z.literal('text'), note: noteSchema.trim().min(1) }),
  newItemBaseSchema.extend({ type: z.literal('link'), url: webUrlSchema }),
]);
export type NewItem = z.infer<typeof newItemSchema>;

const newUploadSchema = newItemBaseSchema.omit({ note: true, tags: true }).extend({
  fileName: z.string().min(1).max(255),
  mimeType: z.string().max(255),
  sizeBytes: z.int().min(1),
});
export type NewUpload = z.infer<typeof newUploadSchema>;

const itemEditSchema = z
  .object({
    /** A client UUID. The server applies an edit with a given ID once. */
    editId: idSchema,
    /** When the user made the edit. The latest edit of each field and of each tag wins. */
    updatedAt: timestampSchema,
    /** An empty title restores the one that is derived from the content. */
    title: z.string().trim().max(MAX_TITLE_LENGTH),
    note: noteSchema,
    /** The text that the user edited to get `note`. Appended paragraphs that `baseNote` lacks are kept. */
    baseNote: noteSchema,
    /** Text to add after the current note. */
    appendedNote: noteSchema,
    isDeleted: z.boolean(),
    addedTags: tagNamesSchema,
    removedTags: tagNamesSchema,
  })
  .partial();
export type ItemEdit = z.infer<typeof itemEditSchema>;

export const listItemsEndpoint = {
  method: 'GET',
  url: '/api/v1/items',
  schema: { summary: 'List items, newest first', querystring: itemListQuerySchema, response: { 200: itemPageSchema } },
} as const satisfies Endpoint;

export const createItemEndpoint = {
  method: 'POST',
  url: '/api/v1/items',
  schema: {
    summary: 'Save a note or link. A URL that is already saved returns the existing item, with its own ID',
    body: newItemSchema,
    response: { 200: itemSchema },
  },
} as const satisfies Endpoint;

export const createUploadEndpoint = {
  method: 'POST',
  url: '/api/v1/uploads',
  schema: {
    summary: 'Create a signed URL. A PUT of the file to it, as application/octet-stream, returns the item',
    body: newUploadSchema,
    response: { 200: z.object({ uploadUrl: z.string() }) },
  },
} as const satisfies Endpoint;

export const getItemEndpoint = {
  method: 'GET',
  url: '/api/v1/items/:id',
  schema: { summary: 'Read an item', params: idParamsSchema, response: { 200: itemSchema } },
} as const satisfies Endpoint;

export const editItemEndpoint = {
  method: 'PATCH',
  url: '/api/v1/items/:id',
  schema: {
    summary: 'Edit an item, move it to Trash or restore it',
    params: idParamsSchema,
    body: itemEditSchema,
    response: { 200: itemSchema },
  },
} as const satisfies Endpoint;

export const retryItemEndpoint = {
  method: 'POST',
  url: '/api/v1/items/:id/retry',
  schema: { summary: 'Process a failed item again', params: idParamsSchema, response: { 200: itemSchema } },
} as const satisfies Endpoint;

export const emptyTrashEndpoint = {
  method: 'DELETE',
  url: '/api/v1/trash',
  schema: { summary: 'Permanently delete the items in Trash', response: emptyResponse },
} as const satisfies Endpoint;
