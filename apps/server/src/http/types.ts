import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { User } from '../database/tables/accounts.ts';

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route requires a session token unless this is set. */
    isPublic?: boolean;
  }

  /** Both properties are set on every route that is not public. */
  interface FastifyRequest {
    user: User;
    sessionId: string;
  }
}
