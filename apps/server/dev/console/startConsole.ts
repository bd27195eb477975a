import { resolve } from 'node:path';
import { fastify, type FastifyReply, type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { DevConfig } from '../devConfig.ts';
import type { DevServices } from '../devServices.ts';
import { LOOPBACK_HOST } from '../ports.ts';
import { registerConsolePage } from './consolePage.ts';
import { registerConsoleRoutes } from './consoleRoutes.ts';
import { registerPhonePreview } from './phonePreview.ts';

interface DevConsole {
  url: string;
  stop(): Promise<void>;
}

/** The console signs in as any user, so it refuses a site that points its own host name at loopback. */
async function refuseForeignHost(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (!['localhost', LOOPBACK_HOST].includes(request.hostname)) {
    await reply.status(403).send({ message: `The Host header must be localhost or ${LOOPBACK_HOST}` });
  }
}

/** Serves the console and the phone preview, on loopback only. */
export async function startConsole(services: DevServices, config: DevConfig): Promise<DevConsole> {
  const app = fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.addHook('onRequest', refuseForeignHost);
  await registerConsolePage(app);
  const getPreviewBuildTime = await registerPhonePreview(app, resolve(config.DATA_DIRECTORY, 'preview'));
  registerConsoleRoutes(app, services, { apiUrl: `http://${LOOPBACK_HOST}:${config.PORT}`, getPreviewBuildTime });

  await app.listen({ host: LOOPBACK_HOST, port: config.CONSOLE_PORT });
  return { url: `http://localhost:${config.CONSOLE_PORT}`, stop: () => app.close() };
}
