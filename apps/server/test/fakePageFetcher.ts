import type { FetchedPage, PageFetcher } from '../src/adapters/web/pageFetcher.ts';

export type FakePage = Partial<Omit<FetchedPage, 'body'>> & { body: string | Buffer };

/** Contacts no host. A URL that is not a key of `pages` has an empty response, so its link becomes ready unchanged. */
export function createFakePageFetcher(pages: Record<string, FakePage> = {}): PageFetcher {
  return {
    async fetchPage(url) {
      const page = pages[url] ?? { statusCode: 204, contentType: '', body: '' };
      return { url, statusCode: 200, contentType: 'text/html', ...page, body: Buffer.from(page.body) };
    },
  };
}
