import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { fastify, LogController, type FastifyBaseLogger, type FastifyReply, type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { authenticateRequest } from '../features/auth/sessions.ts';
import { features } from '../features/index.ts';
import type { Services } from '../services.ts';
import { toStorableJson } from '../storableText.ts';
import { ApiError } from './apiError.ts';
import { compileSerializer } from './compileSerializer.ts';
import { handleError } from './errorHandler.ts';
import { registerOpenApi } from './openApi.ts';
import { registerFontRoutes } from './pages/fonts.ts';
import { sendNotFoundPage } from './pages/errorPages.tsx';
import type { App } from './types.ts';

const MAX_WEBSOCKET_MESSAGE_BYTES = 4096;

async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  // The route pattern is logged because the URL holds queries, tokens and signatures.
  const http = { method: request.method, route: request.routeOptions.url, status_code: reply.statusCode };
  request.log.info({ http, durationMs: Math.round(reply.elapsedTime) }, 'Request completed');
}

/** Schemas then validate the text that is stored, so a name that is only a NUL character counts as empty. */
async function normalizeRequestText(request: FastifyRequest): Promise<void> {
  request.query = toStorableJson(request.query);
  if (request.mediaType === 'application/json' && !Buffer.isBuffer(request.body)) {
    request.body = toStorableJson(request.body);
  }
}

/** Scripts often send `Content-Type: application/json` with every request, and Fastify refuses empty JSON. */
async function ignoreEmptyJsonBody({ headers, mediaType }: FastifyRequest): Promise<void> {
  const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
  if (mediaType === 'application/json' && !hasBody) {
    delete headers['content-type'];
  }
}

/** A handler that returns nothing answers 204. */
async function setNoContentStatus(request: FastifyRequest, reply: FastifyReply, payload: unknown): Promise<unknown> {
  if (payload === undefined && reply.statusCode === 200 && request.url.startsWith('/api/')) {
    reply.status(204);
  }
  return payload;
}

function handleNotFound(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (request.url.startsWith('/api/')) {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
  }
  return sendNotFoundPage(request, reply);
}

async function registerPlugins(app: App): Promise<void> {
  // No cookie carries authority, so any origin may call the API: the extension does.
  await app.register(cors, { origin: '*', methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await app.register(websocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  await registerOpenApi(app);
}

export async function buildApp(services: Services): Promise<App> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.settings.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  await registerPlugins(app);

  app.decorateRequest('user');
  app.decorateRequest('sessionId');
  app.addHook('onRequest', async (request) => {
    if (!request.is404 && request.method !== 'OPTIONS' && !request.routeOptions.config.isPublic) {
      await authenticateRequest(services, request);
    }
  });
  app.addHook('onRequest', ignoreEmptyJsonBody);
  app.addHook('preValidation', normalizeRequestText);
  app.addHook('onSend', setNoContentStatus);
  app.addHook('onResponse', logRequest);

  app.get('/health', { config: { isPublic: true } }, async () => {
    await sql`SELECT 1`.execute(services.database);
    return { status: 'ready' };
  });
  registerFontRoutes(app);
  for (const feature of features) {
    // A feature's hooks and body parsers apply to its own routes only.
    void app.register(async (scope: App) => feature.registerRoutes?.(scope, services));
  }
  return app;
}
