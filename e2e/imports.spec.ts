import { buildBookmarks } from '../apps/server/test/importFiles.ts';
import type { TestUser } from '../apps/server/test/testClient.ts';
import { chooseImportFile } from './support/chooseImportFile.ts';
import { pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const TEN_BOOKMARKS = { sourceName: 'Browser bookmarks', name: 'bookmarks.html', content: buildBookmarks(10) };

let user: TestUser;

test.beforeEach(async ({ server, phone }) => {
  user = await server.createUser();
  await phone.signIn(user);
  await phone.openDrawerScreen('Import');
});

test('acceptance 10: imports 8 of 10 bookmarks and skips the 2 that are already saved', async ({ page, server }) => {
  await server.saveLink(user, 'https://example.com/3');
  await server.saveLink(user, 'https://example.com/7');

  await chooseImportFile(page, TEN_BOOKMARKS);

  const card = page.getByRole('button', { name: 'Import finished' });
  await expect(card).toHaveAccessibleName(/8 Imported 2 Skipped 10 In the file/);
  expect(await server.listItems(user, { source: 'import' })).toHaveLength(8);
  await card.click();
  await expect(page.getByRole('button', { name: 'Already saved · 2' })).toBeVisible();
  await expect(page.getByText('https://example.com/7')).toBeVisible();
});

test('offers Upgrade for the records over the free limit', async ({ page, server }) => {
  await server.fillLibrary(user, 497);

  await chooseImportFile(page, TEN_BOOKMARKS);

  const offer = page.getByRole('group', { name: "7 saves didn't fit" });
  await expect(offer.getByRole('button', { name: 'Upgrade' })).toBeVisible();
});

test('says why a file cannot be imported', async ({ page }) => {
  await chooseImportFile(page, { sourceName: 'Pocket', name: 'diary.txt', content: 'Dear diary' });

  await expect(page.getByText("This isn't an export from Pocket")).toBeVisible();
});

test('retries a failed upload without asking for the file again', async ({ page }) => {
  await page.route('**/api/v1/imports?*', (route) => route.abort(), { times: 1 });
  await chooseImportFile(page, TEN_BOOKMARKS);

  await pressButton(page, 'Retry');

  await expect(page.getByRole('button', { name: 'Import finished' })).toHaveAccessibleName(/10 Imported/);
});
