import type { z } from 'zod';

/** One JSON route. The server spreads it into a Fastify route, and the phone passes it to its API client. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  /** A route requires a session token unless `isPublic` is set. */
  config?: { isPublic: true };
  schema: {
    summary: string;
    /** For the OpenAPI document, if the route takes another token than the session's. */
    security?: Record<string, string[]>[];
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType } | { 204: z.ZodType };
  };
}
