import { createReadStream } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { baseStylesheet } from '@save-search/design';
import { build } from 'esbuild';
import { fontStylesheet, registerFontRoutes } from '../../src/http/pages/fonts.ts';
import type { App } from '../../src/http/types.ts';

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(`browser/${fileName}`, import.meta.url))],
    bundle: true,
    format: 'esm',
    loader: { '.svg': 'dataurl' },
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

export async function registerConsolePage(app: App): Promise<void> {
  const [script, stylesheet] = await Promise.all([bundleFile('main.tsx'), bundleFile('main.css')]);
  registerFontRoutes(app);
  app.get('/', (_request, reply) =>
    reply.type('text/html').send(createReadStream(new URL('browser/index.html', import.meta.url))),
  );
  app.get('/icon.svg', (_request, reply) =>
    reply.type('image/svg+xml').send(createReadStream(new URL('../../../mobile/assets/icon.svg', import.meta.url))),
  );
  app.get('/console.js', (_request, reply) => reply.type('text/javascript').send(script));
  app.get('/console.css', (_request, reply) =>
    reply.type('text/css').send(fontStylesheet + baseStylesheet + stylesheet),
  );
}
