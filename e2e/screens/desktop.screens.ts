import { FREE_ITEM_LIMIT } from '@save-search/contract';
import { startLoopbackServer } from '../../apps/server/test/loopbackServer.ts';
import { pressButton } from '../support/controls.ts';
import { ARTICLE_TITLE, test } from '../support/desktopFixtures.ts';
import { expect } from '../support/fixtures.ts';
import { captureScreen } from './support/captureScreen.ts';

test('extension', async ({ extension, server, user, articleUrl }) => {
  async function capturePopup(url: string, heading: string, screenName: string) {
    const tab = await extension.openTab(url);
    const popup = await extension.clickToolbarButton(tab);
    await expect(popup.getByRole('heading')).toHaveText(heading);
    await captureScreen(popup, screenName);
    await popup.close();
    await tab.close();
  }

  await extension.submitSetup(server.url, 'K7QM-2XPD');
  await expect(extension.setupPage.getByRole('alert')).toBeVisible();
  await captureScreen(extension.setupPage, 'extension-setup');
  await capturePopup(articleUrl, 'Connect your library', 'extension-not-connected');
  await extension.connectServer(server.url, user.token);
  await captureScreen(extension.setupPage, 'extension-connected');

  await capturePopup(articleUrl, 'Saved', 'extension-saved');
  await capturePopup(articleUrl, 'Already saved', 'extension-already-saved');
  await capturePopup('chrome://version/', 'Not saved', 'extension-unsupported-page');
  await server.fillLibrary(user, FREE_ITEM_LIMIT);
  await capturePopup(`${articleUrl}/part-two`, 'Your library is full', 'extension-limit-reached');
  await server.callApi(user, 'POST', '/api/v1/desktop/token');
  await capturePopup(articleUrl, 'Not saved', 'extension-token-changed');
});

test('extension with a server that stops answering', async ({ extension, articleUrl }) => {
  const corsHeaders = {
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization, content-type',
  };
  const stalledServer = await startLoopbackServer((request, response) => {
    if (request.method !== 'POST') {
      response.writeHead(204, corsHeaders).end();
    }
  });
  await extension.connectServer(stalledServer.url, 'K7QM');

  const popup = await extension.clickToolbarButton(await extension.openTab(articleUrl));
  await expect(popup.getByRole('heading')).toHaveText('Saving…');
  await captureScreen(popup, 'extension-saving');

  await stalledServer.stop();
  await expect(popup.getByRole('heading')).toHaveText('Not saved');
  await captureScreen(popup, 'extension-offline');
});

test('desktop page and bookmarklet', async ({ page, server, user }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto(user.pageUrl);
  await captureScreen(page, 'desktop-page');

  await page.setViewportSize({ width: 400, height: 500 });
  const fields = { url: 'https://coast.example/keepers', title: ARTICLE_TITLE, selection: 'The lamp went dark.' };
  await page.goto(`${server.url}/save#${new URLSearchParams(fields)}`);
  await captureScreen(page, 'bookmarklet-token');

  await page.getByLabel('Token').fill(user.token);
  await pressButton(page, 'Connect');
  await expect(page.getByLabel('Note')).toBeVisible();
  await captureScreen(page, 'bookmarklet');

  await pressButton(page, 'Save');
  await expect(page.getByRole('heading')).toHaveText('Saved');
  await captureScreen(page, 'bookmarklet-saved');
});
