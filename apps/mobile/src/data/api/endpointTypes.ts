import type { Endpoint } from '@save-search/contract';
import type { z } from 'zod';

type RequestPart<E extends Endpoint, SchemaKey extends string, Key extends string> =
  E['schema'] extends Record<SchemaKey, infer Schema extends z.ZodType> ? Record<Key, z.input<Schema>> : unknown;

export interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** The `params`, `query` and `body` that endpoint `E` declares. */
export type EndpointRequest<E extends Endpoint> = RequestParts &
  RequestPart<E, 'params', 'params'> &
  RequestPart<E, 'querystring', 'query'> &
  RequestPart<E, 'body', 'body'>;

export type EndpointResponse<E extends Endpoint> = E['schema']['response'] extends { 200: infer Schema }
  ? z.output<Schema>
  : undefined;
