import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import type { App } from '../types.ts';

const FONTS = [
  { family: 'Inter Variable', name: 'inter' },
  { family: 'Source Serif 4 Variable', name: 'source-serif-4' },
];

export const fontStylesheet = FONTS.map(
  ({ family, name }) =>
    `@font-face { font-family: '${family}'; font-weight: 200 900; font-display: swap; src: url(/fonts/${name}.woff2); }`,
).join('\n');

export function registerFontRoutes(app: App): void {
  const require = createRequire(import.meta.url);
  for (const { name } of FONTS) {
    const fontPath = require.resolve(`@fontsource-variable/${name}/files/${name}-latin-wght-normal.woff2`);
    app.get(`/fonts/${name}.woff2`, { config: { isPublic: true }, schema: { hide: true } }, (_request, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(createReadStream(fontPath)),
    );
  }
}
