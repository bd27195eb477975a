import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorResponseSchema } from '@save-search/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from './types.ts';

const BEARER_SCHEME = { type: 'http', scheme: 'bearer' } as const;

/** Adds the error response, and removes the session requirement from a public route. */
const describeRoute: SwaggerTransform = (input) => {
  const { schema = {}, route } = input;
  const security = schema.security ?? (route.config?.isPublic ? [] : undefined);
  // A download declares no response, and an error must not be its only one.
  const response = schema.response && { ...schema.response, default: errorResponseSchema };
  return jsonSchemaTransform({ ...input, schema: { ...schema, security, response } });
};

/** The document describes the routes that are registered after this call. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Save Search', version: '1' },
      components: { securitySchemes: { sessionToken: BEARER_SCHEME, desktopToken: BEARER_SCHEME } },
      security: [{ sessionToken: [] }],
    },
    transform: describeRoute,
  });
  app.get('/api/v1/openapi.json', { config: { isPublic: true } }, async () => app.swagger());
}
