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

/** The page is bundled for each request, so a reload shows an edit. */
export function registerConsolePage(app: App): void {
  registerFontRoutes(app);
  app.get('/', (_request, reply) =>
    reply.type('text/html').send(createReadStream(new URL('browser/index.html', import.meta.url))),
  );
  app.get('/icon.svg', (_request, reply) =>
    reply.type('image/svg+xml').send(createReadStream(new URL('../../../mobile/assets/icon.svg', import.meta.url))),
  );
  app.get('/console.js', async (_request, reply) => reply.type('text/javascript').send(await bundleFile('main.tsx')));
  app.get('/console.css', async (_request, reply) =>
    reply.type('text/css').send(fontStylesheet + baseStylesheet + (await bundleFile('main.css'))),
  );
}
