import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { idSchema } from './primitives.ts';

const tagSchema = z.object({ id: idSchema, name: z.string(), auto: z.boolean(), itemCount: z.int() });
export type Tag = z.infer<typeof tagSchema>;

export const listTagsEndpoint = {
  method: 'GET',
  url: '/api/v1/tags',
  schema: { summary: 'List tags, most used first', response: { 200: z.object({ tags: z.array(tagSchema) }) } },
} as const satisfies Endpoint;
