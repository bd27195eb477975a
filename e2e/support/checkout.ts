import type { Page } from '@playwright/test';
import { deliverUrl, pressButton } from './controls.ts';

export function openUpgrade(page: Page) {
  return deliverUrl(page, 'savesearch://upgrade');
}

/** Presses `buttonName` in the app, and returns the tab that shows the fake gateway's page. */
export async function openPaymentPage(page: Page, buttonName: string) {
  const newTab = page.context().waitForEvent('page');
  await pressButton(page, buttonName);
  return newTab;
}

/** Follows the link of the page to which the gateway redirects, as the phone's browser does. */
export async function returnToApp(page: Page, tab: Page) {
  const appUrl = await tab.getByRole('link', { name: 'Open the app' }).getAttribute('href');
  await tab.close();
  await deliverUrl(page, appUrl);
}

export async function completePaymentPage(page: Page, buttonName: string, actionName: string) {
  const tab = await openPaymentPage(page, buttonName);
  await tab.getByRole('link', { name: actionName, exact: true }).click();
  await returnToApp(page, tab);
}
