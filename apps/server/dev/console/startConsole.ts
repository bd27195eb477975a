import { fastify, type FastifyReply, type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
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
export async function startConsole(
  services: DevServices,
  { port, apiUrl }: { port: number; apiUrl: string },
): Promise<DevConsole> {
  const app = fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.addHook('onRequest', refuseForeignHost);
  registerConsolePage(app);
  registerConsoleRoutes(app, services, apiUrl);
  await registerPhonePreview(app);

  await app.listen({ host: LOOPBACK_HOST, port });
  return { url: `http://localhost:${port}`, stop: () => app.close() };
}
