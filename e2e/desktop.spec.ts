import { readdir } from 'node:fs/promises';
import { FREE_ITEM_LIMIT } from '@save-search/contract';
import { downloadFile, pressButton } from './support/controls.ts';
import { ARTICLE_TITLE, runBookmarklet, test } from './support/desktopFixtures.ts';
import { EXTENSION_DIRECTORY } from './support/extensionDriver.ts';
import { expect } from './support/fixtures.ts';

const SELECTION = 'The lamp went dark in October.';
const USER_TAG = { name: 'coast', source: 'user' };

test("the extension's set-up refuses an insecure address", async ({ extension, user }) => {
  await extension.submitSetup('http://save.example', user.token);

  await expect(extension.setupPage.getByRole('alert')).toContainText('Enter a secure address');
});

test("the extension's set-up refuses an unknown token", async ({ extension, server }) => {
  await extension.submitSetup(server.url, 'AAAA-AAAA-AAAA-AAAA');

  await expect(extension.setupPage.getByRole('alert')).toContainText("That token doesn't work");
});

test.describe('the connected extension', () => {
  test.beforeEach(({ extension, user }) => extension.connectServer(user.pageUrl, user.token));

  test('saves the page with its selection and HTML in one click', async ({ extension, server, user, articleUrl }) => {
    const tab = await extension.openTab(articleUrl);
    await tab.getByText(SELECTION).selectText();

    const popup = await extension.clickToolbarButton(tab);

    await expect(popup.getByRole('heading')).toHaveText('Saved');
    await expect
      .poll(() => server.listItems(user))
      .toMatchObject([
        {
          source: 'extension',
          title: ARTICLE_TITLE,
          note: SELECTION,
          articleText: expect.stringContaining('clockwork'),
        },
      ]);
  });

  test('adds a note and tags to a page that is already saved', async ({ extension, server, user, articleUrl }) => {
    const item = await server.saveLink(user, articleUrl);
    const popup = await extension.clickToolbarButton(await extension.openTab(articleUrl));
    await expect(popup.getByRole('heading')).toHaveText('Already saved');

    await popup.getByLabel('Note').fill('For Ana');
    await popup.getByLabel('Tags').fill('coast, history');
    await pressButton(popup, 'Add note and tags');

    await expect(popup.getByText('Added to this save.')).toBeVisible();
    expect(await server.getItem(user, item.id)).toMatchObject({
      note: 'For Ana',
      tags: expect.arrayContaining([USER_TAG]),
    });
  });

  test('saves a typed note when the popup closes', async ({ extension, server, user, articleUrl }) => {
    const popup = await extension.clickToolbarButton(await extension.openTab(articleUrl));

    await popup.getByLabel('Note').fill('For Ana');
    await popup.close();

    await expect.poll(() => server.listItems(user)).toMatchObject([{ note: 'For Ana' }]);
  });

  test('restores typed text that could not be saved', async ({ extension, articleUrl }) => {
    const tab = await extension.openTab(articleUrl);
    const popup = await extension.clickToolbarButton(tab);
    await popup.getByLabel('Note').fill('For Ana');
    await popup.getByLabel('Tags').fill('a'.repeat(41));
    await popup.close();

    const reopenedPopup = await extension.clickToolbarButton(tab);

    await expect(reopenedPopup.getByLabel('Note')).toHaveValue('For Ana');
  });

  test('saves a link from the context menu', async ({ extension, server, user, articleUrl }) => {
    await extension.openTab(articleUrl);

    const popup = await extension.clickLinkMenuItem(`${articleUrl}/part-two`);

    await expect(popup.getByRole('heading')).toHaveText('Saved');
    expect(await server.listItems(user)).toMatchObject([{ url: `${articleUrl}/part-two`, articleText: null }]);
  });

  test('explains the limit of the free plan', async ({ extension, server, user, articleUrl }) => {
    await server.fillLibrary(user, FREE_ITEM_LIMIT);

    const popup = await extension.clickToolbarButton(await extension.openTab(articleUrl));

    await expect(popup.getByRole('alert')).toContainText('The free plan holds 500 saves');
  });
});

test('the desktop page offers the built extension', async ({ page, user }) => {
  await page.goto(user.pageUrl);

  const { content: archive } = await downloadFile(page.getByRole('link', { name: 'Download for Chrome' }));

  const missingNames = (await readdir(EXTENSION_DIRECTORY)).filter((name) => !archive.includes(name));
  expect(missingNames).toEqual([]);
});

test.describe('the bookmarklet', () => {
  let bookmarkletUrl: string;

  test.beforeEach(async ({ page, user, articleUrl }) => {
    await page.goto(`${user.pageUrl}#token=${user.token}`);
    await pressButton(page, 'Connect');
    await expect(page.getByText('This browser is connected.')).toBeVisible();
    bookmarkletUrl = await page.getByRole('link', { name: 'Save to Save Search' }).getAttribute('href');
    await page.goto(articleUrl);
  });

  test('saves a page whose CSP blocks requests', async ({ page, server, user, articleUrl }) => {
    await expect(page.evaluate((url) => fetch(`${url}/health`), server.url)).rejects.toThrow('Failed to fetch');
    await page.getByText(SELECTION).selectText();

    const saveWindow = await runBookmarklet(page, bookmarkletUrl);
    await saveWindow.getByLabel('Tags').fill('coast');
    await Promise.all([saveWindow.waitForEvent('close'), pressButton(saveWindow, 'Save')]);

    expect(await server.listItems(user)).toMatchObject([
      {
        source: 'bookmarklet',
        url: articleUrl,
        title: ARTICLE_TITLE,
        note: SELECTION,
        tags: expect.arrayContaining([USER_TAG]),
      },
    ]);
  });

  test('asks for a regenerated token and keeps the note', async ({ page, server, user }) => {
    const { token: newToken } = await server.callApi(user, 'POST', '/api/v1/desktop/token');
    const saveWindow = await runBookmarklet(page, bookmarkletUrl);
    await saveWindow.getByLabel('Note').fill('For Ana');
    await pressButton(saveWindow, 'Save');
    await expect(saveWindow.getByRole('alert')).toContainText('Your token has changed');

    await saveWindow.getByLabel('Token').fill(newToken);
    await pressButton(saveWindow, 'Connect');
    await pressButton(saveWindow, 'Save');

    await expect.poll(() => server.listItems(user)).toMatchObject([{ note: 'For Ana' }]);
  });

  test("shows an error for a proxy's error page", async ({ page, context }) => {
    await context.route('**/desktop/items?*', (route) => route.fulfill({ status: 413, body: '<h1>Too large</h1>' }));
    const saveWindow = await runBookmarklet(page, bookmarkletUrl);

    await pressButton(saveWindow, 'Save');

    await expect(saveWindow.getByRole('alert')).toBeVisible();
  });
});
