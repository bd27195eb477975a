import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

/** Builds the phone app's browser preview and serves it on loopback until the tests end. */
export default async function servePreview() {
  const configFile = fileURLToPath(new URL('../../apps/mobile/vite.config.mts', import.meta.url));
  await build({ configFile, logLevel: 'warn' });
  const previewServer = await preview({ configFile, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];
  return () => previewServer.close();
}
