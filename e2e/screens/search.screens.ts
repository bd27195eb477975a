import { getDemoItemId } from '../../apps/server/dev/demo/demoDrafts.ts';
import { seedDemoLibrary } from '../../apps/server/dev/demo/seedDemoLibrary.ts';
import { pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { getCard, openSearch, selectFilter } from '../support/library.ts';
import { captureScreen } from './support/captureScreen.ts';
import { SMALL_VIEWPORT } from './support/phoneSizes.ts';
import { suspendRequests } from './support/suspendRequests.ts';

let user;
test.beforeEach(async ({ page, phone, server }) => {
  user = await server.createUser({ timezone: 'Europe/Lisbon' });
  await seedDemoLibrary(server.services, user);
  await phone.signIn(user);
  await expect(getCard(page, 'Call the landlord on Monday')).toBeVisible();
  await openSearch(page);
});

test('results and suggestions', async ({ page, server }) => {
  // The seeded items have no embeddings.
  const relatedItem = await server.getItem(user, getDemoItemId(user, 'brunch'));
  await page.route('**/search/related?*coffee*', (route) => route.fulfill({ json: { items: [relatedItem] } }));
  await page.getByRole('searchbox').fill('coffee photos from last June');
  await expect(page.getByRole('heading', { name: 'Related' })).toBeVisible();
  await captureScreen(page, 'search-results');
  await page.getByRole('searchbox').press('Enter');

  await page.getByRole('searchbox').fill('train');
  await page.getByRole('searchbox').press('Enter');
  await captureScreen(page, 'search-keywords');

  await pressButton(page, 'Clear search');
  await captureScreen(page, 'search-suggestions');

  await page.setViewportSize(SMALL_VIEWPORT);
  await page.getByRole('searchbox').fill('coffee photos from last June');
  await captureScreen(page, 'search-results-320');
});

test('no results and offline', async ({ context, page }) => {
  await page.getByRole('searchbox').fill('landlord');
  await selectFilter(page, 'Type', 'Place');
  await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await context.setOffline(true);
  await pressButton(page, 'Clear filters');
  await captureScreen(page, 'search-offline');
});

test('loading and error', async ({ page }) => {
  const failRequests = await suspendRequests(page, 'search');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'search-loading');

  failRequests();
  await page.getByRole('searchbox').fill('lisbon');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'search-error');
});
