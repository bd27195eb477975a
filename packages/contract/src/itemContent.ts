import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { idParamsSchema } from './primitives.ts';

/** A recognized word. Its coordinates are fractions of the upright photo's width and height. */
const wordBoxSchema = z.object({
  text: z.string(),
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
export type WordBox = z.infer<typeof wordBoxSchema>;

const archiveSchema = z.object({
  markdown: z.string(),
  /** A signed URL for each image name that `markdown` refers to. */
  imageUrls: z.record(z.string(), z.string()),
});
export type Archive = z.infer<typeof archiveSchema>;

export const getWordBoxesEndpoint = {
  method: 'GET',
  url: '/api/v1/items/:id/word-boxes',
  schema: {
    summary: 'Read the positions of the words in a photo',
    params: idParamsSchema,
    response: { 200: z.object({ wordBoxes: z.array(wordBoxSchema) }) },
  },
} as const satisfies Endpoint;

export const getArchiveEndpoint = {
  method: 'GET',
  url: '/api/v1/items/:id/archive',
  schema: {
    summary: 'Read the permanent copy of an article',
    params: idParamsSchema,
    response: { 200: archiveSchema },
  },
} as const satisfies Endpoint;
