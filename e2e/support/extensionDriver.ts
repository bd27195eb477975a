import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium, expect, type BrowserContext, type Page } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from './chromium.ts';
import { pressButton } from './controls.ts';

export const EXTENSION_DIRECTORY = fileURLToPath(new URL('../../apps/extension/dist', import.meta.url));

/** Chromium loads an extension only into a profile on disk. */
export function launchWithExtension(profileDirectory: string) {
  return chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromium(),
    viewport: { width: 1100, height: 760 },
    args: [
      ...CHROMIUM_ARGUMENTS,
      `--disable-extensions-except=${EXTENSION_DIRECTORY}`,
      `--load-extension=${EXTENSION_DIRECTORY}`,
      '--enable-unsafe-extension-debugging',
      '--remote-debugging-port=0',
    ],
  });
}

export async function createExtensionDriver(context: BrowserContext, profileDirectory: string) {
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
  const [debuggingPort] = (await readFile(join(profileDirectory, 'DevToolsActivePort'), 'utf8')).split('\n');
  const session = await context.browser().newBrowserCDPSession();

  // The extension opens its set-up page when it is installed.
  const findSetupPage = () => context.pages().find((page) => page.url().endsWith('/options.html'));
  await expect.poll(findSetupPage).toBeDefined();
  const setupPage = findSetupPage();

  async function submitSetup(address: string, token: string) {
    await setupPage.getByLabel('Server address').fill(address);
    await setupPage.getByLabel('Token').fill(token);
    await pressButton(setupPage, 'Connect');
  }

  async function connectServer(address: string, token: string) {
    await submitSetup(address, token);
    await expect(setupPage.getByText("You're connected")).toBeVisible();
  }

  async function openTab(url: string) {
    const page = await context.newPage();
    await page.goto(url);
    return page;
  }

  /** Playwright does not report a popup that opens, but a new connection lists it among its pages. */
  async function waitForPopup() {
    const isPopupUrl = (url: string) => url.includes('/popup.html');
    await expect
      .poll(async () => (await session.send('Target.getTargets')).targetInfos.some(({ url }) => isPopupUrl(url)))
      .toBe(true);
    const connection = await chromium.connectOverCDP(`http://127.0.0.1:${debuggingPort}`);
    return connection
      .contexts()[0]
      .pages()
      .find((page) => isPopupUrl(page.url()));
  }

  /** Returns the popup. */
  async function clickToolbarButton(page: Page) {
    await page.bringToFront();
    const { targetInfos } = await session.send('Target.getTargets', { filter: [{ type: 'tab' }] });
    const { targetId } = targetInfos.find((target) => target.url === page.url());
    await session.send('Extensions.triggerAction', { id: new URL(worker.url()).host, targetId });
    return waitForPopup();
  }

  /** Returns the popup. Headless Chromium has no context menu, so this dispatches the menu's event. */
  async function clickLinkMenuItem(linkUrl: string) {
    await worker.evaluate(async (url) => {
      const [tab] = await chrome.tabs.query({ active: true, lastFocusedWindow: true });
      chrome.contextMenus.onClicked.dispatch({ menuItemId: 'link', linkUrl: url }, tab);
    }, linkUrl);
    return waitForPopup();
  }

  return { setupPage, submitSetup, connectServer, openTab, clickToolbarButton, clickLinkMenuItem };
}
