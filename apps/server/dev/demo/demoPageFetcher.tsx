import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { renderToString } from 'preact-render-to-string';
import type { FetchedPage, PageFetcher } from '../../src/adapters/web/pageFetcher.ts';
import { PAGES } from './data/pages.ts';
import type { DemoPage } from './demoTypes.ts';
import { drawIllustration } from './drawing/drawIllustration.ts';

const DEMO_PAGES: DemoPage[] = Object.values(PAGES);
const DEMO_HOSTS = new Set(DEMO_PAGES.map((page) => new URL(page.url).host));
const ILLUSTRATION_NAMES = readdirSync(new URL('data/illustrations', import.meta.url)).map((fileName) =>
  basename(fileName, '.svg'),
);

function getImagePath(illustration: string): string {
  return `/images/${illustration}.jpg`;
}

async function renderPage({ url, title, illustration }: DemoPage): Promise<Buffer> {
  const articleHtml = await readFile(new URL(`data/articles/${basename(url)}.html`, import.meta.url), 'utf8');
  const imageUrl = illustration && new URL(getImagePath(illustration), url).href;
  const html = renderToString(
    <html lang="en">
      <head>
        <title>{title}</title>
        {imageUrl && <meta property="og:image" content={imageUrl} />}
      </head>
      <body>
        <article dangerouslySetInnerHTML={{ __html: articleHtml }} />
      </body>
    </html>,
  );
  return Buffer.from(`<!doctype html>${html}`);
}

async function serveDemoUrl(url: string): Promise<FetchedPage> {
  const { origin, pathname } = new URL(url);
  const page = DEMO_PAGES.find((candidate) => candidate.url === origin + pathname);
  if (page) {
    return { url, statusCode: 200, contentType: 'text/html; charset=utf-8', body: await renderPage(page) };
  }
  const illustration = ILLUSTRATION_NAMES.find((name) => getImagePath(name) === pathname);
  if (illustration) {
    return { url, statusCode: 200, contentType: 'image/jpeg', body: await drawIllustration(illustration, 'landscape') };
  }
  return { url, statusCode: 404, contentType: '', body: Buffer.alloc(0) };
}

/** Serves the hosts of the demo pages, and passes every other URL to `fallbackFetcher`. */
export function createDemoPageFetcher(fallbackFetcher: PageFetcher): PageFetcher {
  return {
    fetchPage: (url, options) =>
      DEMO_HOSTS.has(URL.parse(url)?.host ?? '') ? serveDemoUrl(url) : fallbackFetcher.fetchPage(url, options),
  };
}
