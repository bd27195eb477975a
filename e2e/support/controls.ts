import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

/** Presses a card or list row, whose name has other text besides `text`. */
export function pressRow(scope: Page | Locator, text: string | RegExp) {
  return scope.getByRole('button', { name: text }).click();
}

export function dismissSheet(page: Page) {
  return page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
}

/** Passes `url` to the running app, as the operating system does for a tapped link. */
export function deliverUrl(page: Page, url: string) {
  return page.evaluate((deliveredUrl) => window.deviceControls.deliverUrl(deliveredUrl), url);
}

/** Clicks `control`, and returns the file that the browser downloads. The preview's share sheet is a download too. */
export async function downloadFile(control: Locator) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}
