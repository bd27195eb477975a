import type { Page } from '@playwright/test';
import { startLoopbackServer } from '../../apps/server/test/loopbackServer.ts';
import type { TestUser } from '../../apps/server/test/testClient.ts';
import { createExtensionDriver, launchWithExtension } from './extensionDriver.ts';
import { test as base } from './fixtures.ts';

const STRICT_POLICY = "default-src 'none'; form-action 'none'";

export const ARTICLE_TITLE = 'The last lighthouse keepers of the Atlantic coast';
const ARTICLE_HTML = `<!doctype html><title>${ARTICLE_TITLE}</title><article>
  ${'<p>The keepers climbed the tower every evening, trimmed the wick, and wound the clockwork.</p>'.repeat(12)}
  <p>The lamp went dark in October.</p></article>`;

/** Runs the bookmarklet in `page` and returns its window. As with a real bookmark, the page's CSP applies. */
export async function runBookmarklet(page: Page, bookmarkletUrl: string) {
  const [saveWindow] = await Promise.all([
    page.context().waitForEvent('page'),
    page.evaluate(decodeURIComponent(bookmarkletUrl.replace('javascript:', ''))),
  ]);
  await saveWindow.waitForLoadState();
  return saveWindow;
}

interface DesktopFixtures {
  /** A page with a strict CSP. The test server cannot fetch it. */
  articleUrl: string;
  user: TestUser & { token: string; pageUrl: string };
  extension: Awaited<ReturnType<typeof createExtensionDriver>>;
}

export const test = base.extend<DesktopFixtures>({
  articleUrl: async ({}, use) => {
    const site = await startLoopbackServer((_request, response) => {
      response
        .writeHead(200, { 'content-type': 'text/html', 'content-security-policy': STRICT_POLICY })
        .end(ARTICLE_HTML);
    });
    await use(`${site.url}/keepers`);
    await site.stop();
  },

  user: async ({ server }, use) => {
    const user = await server.createUser();
    await use({ ...user, ...(await server.callApi(user, 'GET', '/api/v1/desktop/token')) });
  },

  extension: async ({}, use, testInfo) => {
    const profileDirectory = testInfo.outputPath('profile');
    const context = await launchWithExtension(profileDirectory);
    await use(await createExtensionDriver(context, profileDirectory));
    await context.close();
  },
});
