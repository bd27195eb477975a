import { pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { getCard, openSearch, selectFilter } from './support/library.ts';

const DEFAULT_CACHE_SIZE = 500;

test.describe('in a cached library', () => {
  test.beforeEach(async ({ page, phone, server }) => {
    const user = await server.createUser();
    await server.saveNote(user, 'Shopping\nFresh pasta and basil');
    await server.saveLink(user, 'https://kitchen.example/pasta');
    await phone.signIn(user);
    await expect(getCard(page, 'Shopping')).toBeVisible();
    await openSearch(page);
  });

  test('offline search shows a snippet that names its field', async ({ context, page }) => {
    await context.setOffline(true);

    await page.getByRole('searchbox').fill('basi');

    await expect(getCard(page, 'Shopping')).toContainText(/In note .*Fresh pasta and basil/);
    await expect(page.getByText("You're offline. Searching this phone only.")).toBeVisible();
  });

  test('removing a parsed chip widens the search', async ({ page }) => {
    await page.getByRole('searchbox').fill('pasta links');
    await expect(page.getByRole('heading', { name: '1 result' })).toBeVisible();

    await pressButton(page, 'Remove type: link');

    await expect(page.getByRole('heading', { name: '2 results' })).toBeVisible();
  });

  test('"No results" offers to clear the filters', async ({ page }) => {
    await page.getByRole('searchbox').fill('pasta');
    await selectFilter(page, 'Type', 'Photo');
    await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();

    await pressButton(page, 'Clear filters');

    await expect(page.getByRole('heading', { name: '2 results' })).toBeVisible();
  });

  test('a submitted query becomes a recent search', async ({ page }) => {
    await page.getByRole('searchbox').fill('fresh basil');
    await page.getByRole('searchbox').press('Enter');
    await pressButton(page, 'Clear search');

    await pressButton(page, 'fresh basil');

    await expect(getCard(page, 'Shopping')).toBeVisible();
  });

  test('a late response to an earlier query is ignored', async ({ page }) => {
    const earlierQueryUrl = /\/search\?.*q=pasta/;
    const pendingRoutes = [];
    await page.route(earlierQueryUrl, (route) => pendingRoutes.push(route));
    await page.getByRole('searchbox').fill('pasta');
    await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
    await page.getByRole('searchbox').fill('basil');
    await expect(page.getByRole('heading', { name: '1 result' })).toBeVisible();

    const [response] = await Promise.all([page.waitForResponse(earlierQueryUrl), pendingRoutes[0].continue()]);
    await response.finished();
    await page.evaluate('new Promise((resolve) => requestIdleCallback(resolve))');

    await expect(page.getByRole('heading', { name: '1 result' })).toBeVisible();
  });
});

test('matches outside the cache arrive from the server, page by page', async ({ page, phone, server }) => {
  const user = await server.createUser({ plan: 'premium' });
  for (let day = 1; day <= 22; day++) {
    await server.saveNote(user, `Diary page ${day}`, { createdAt: new Date(Date.UTC(2020, 0, day)).toISOString() });
  }
  await server.fillLibrary(user, DEFAULT_CACHE_SIZE);
  await phone.signIn(user);
  await openSearch(page);

  await page.getByRole('searchbox').fill('notes from January 2020');
  await page.getByRole('heading', { name: '22 results' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getCard(page, 'Diary page 1').isVisible()).toBe(true);
  }).toPass();
});
