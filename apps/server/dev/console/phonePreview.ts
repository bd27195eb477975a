import { fileURLToPath } from 'node:url';
import { createServer, type ViteDevServer } from 'vite';
import type { App } from '../../src/http/types.ts';

const CONFIG_FILE = fileURLToPath(new URL('../../../mobile/vite.config.mts', import.meta.url));

/** Transforms the app and bundles its dependencies now, so that the first page load neither waits nor reloads. */
async function warmUpPreview(vite: ViteDevServer): Promise<void> {
  const { client } = vite.environments;
  await client.warmupRequest('/main.tsx');
  await client.waitForRequestsIdle();
  await Promise.all(client.depsOptimizer?.metadata.depInfoList.map((dependency) => dependency.processing) ?? []);
}

/** Serves the phone app's browser preview at `/preview/`, on the console's origin. */
export async function registerPhonePreview(app: App): Promise<void> {
  const vite = await createServer({
    configFile: CONFIG_FILE,
    logLevel: 'error',
    clearScreen: false,
    server: { middlewareMode: true, ws: { server: app.server }, forwardConsole: false },
  });
  app.get('/preview/*', (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });
  app.addHook('preClose', () => vite.close());
  await warmUpPreview(vite);
}
