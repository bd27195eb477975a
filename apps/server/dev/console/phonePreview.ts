import { fileURLToPath } from 'node:url';
import send from '@fastify/send';
import { build, type Plugin } from 'vite';
import type { App } from '../../src/http/types.ts';

const CONFIG_FILE = fileURLToPath(new URL('../../../mobile/vite.config.mts', import.meta.url));

/** Resolves after the first build, and keeps rebuilding until the process exits. Vite prints the errors of a build. */
function watchPreview(outputDirectory: string, onBuild: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const reportBuilds: Plugin = {
      name: 'report-builds',
      writeBundle() {
        onBuild();
        resolve();
      },
    };
    build({
      configFile: CONFIG_FILE,
      logLevel: 'error',
      clearScreen: false,
      plugins: [reportBuilds],
      build: { outDir: outputDirectory, watch: { exclude: /node_modules/ } },
    }).catch(reject);
  });
}

/**
 * Serves the phone app's browser preview at `/preview/`, on the console's origin. It is one bundle, which loads much
 * faster than the hundreds of modules of Vite's development server. Returns a getter for the latest build's time.
 */
export async function registerPhonePreview(app: App, outputDirectory: string): Promise<() => number> {
  app.get<{ Params: { '*': string } }>('/preview/*', async (request, reply) => {
    const { statusCode, headers, stream } = await send(request.raw, `/${request.params['*']}`, {
      root: outputDirectory,
    });
    return reply.status(statusCode).headers(headers).send(stream);
  });

  let builtAt = 0;
  await watchPreview(outputDirectory, () => {
    builtAt = Date.now();
  });
  return () => builtAt;
}
