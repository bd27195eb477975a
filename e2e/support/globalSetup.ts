import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

/** Builds the extension and the phone app's browser preview, and serves the preview on loopback until the tests end. */
export default async function setUpClients() {
  execFileSync('npm', ['run', 'build'], { cwd: new URL('../../apps/extension', import.meta.url) });

  const configFile = fileURLToPath(new URL('../../apps/mobile/vite.config.mts', import.meta.url));
  await build({ configFile, logLevel: 'warn' });
  // Without this header, Vite compresses the whole bundle again for each test.
  const headers = { 'Content-Encoding': 'identity' };
  const previewServer = await preview({ configFile, preview: { host: '127.0.0.1', port: 0, headers } });
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];
  return () => previewServer.close();
}
