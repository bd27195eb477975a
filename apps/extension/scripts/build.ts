import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { LOCALES, type Locale } from '@save-search/contract';
import { baseStylesheet, saveFormStylesheet } from '@save-search/design';
import { build } from 'esbuild';
import { buildMessages } from '../src/messageCatalog.ts';

const FONT_NAMES = ['inter', 'source-serif-4'];

/** Chrome has no locale for Portuguese without a region. */
function getChromeLocales(locale: Locale): string[] {
  return locale === 'pt' ? ['pt_BR', 'pt_PT'] : [locale];
}

async function writeMessages(locale: Locale): Promise<void> {
  const entries = Object.entries(buildMessages(locale)).map(([name, message]) => [name, { message }]);
  for (const chromeLocale of getChromeLocales(locale)) {
    await mkdir(`dist/_locales/${chromeLocale}`, { recursive: true });
    await writeFile(`dist/_locales/${chromeLocale}/messages.json`, JSON.stringify(Object.fromEntries(entries)));
  }
}

async function copyFont(name: string): Promise<void> {
  const { resolve } = createRequire(import.meta.url);
  await cp(resolve(`@fontsource-variable/${name}/files/${name}-latin-wght-normal.woff2`), `dist/fonts/${name}.woff2`);
  await cp(resolve(`@fontsource-variable/${name}/LICENSE`), `dist/fonts/${name}-OFL.txt`);
}

await rm('dist', { recursive: true, force: true });
await cp('static', 'dist', { recursive: true });
await Promise.all([...LOCALES.map(writeMessages), ...FONT_NAMES.map(copyFont)]);
await writeFile('dist/styles.css', baseStylesheet + saveFormStylesheet + (await readFile('src/styles.css', 'utf8')));
await build({
  entryPoints: { background: 'src/background/main.ts', popup: 'src/popup/main.tsx', options: 'src/options/main.tsx' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  target: 'chrome127',
  minify: true,
});
