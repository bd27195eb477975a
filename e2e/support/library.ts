import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 800;

export function getCard(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function longPressCard(card: Locator) {
  return card.click({ delay: LONG_PRESS_DURATION_MS });
}

export async function swipeCard(card: Locator) {
  const { mouse } = card.page();
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 220, y + height / 2, { steps: 10 });
  await mouse.up();
}

export async function selectFilter(page: Page, filterName: string, optionName: string) {
  await page.getByRole('button', { name: filterName, exact: true }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

export async function addText(page: Page, text: string) {
  await page.getByRole('button', { name: 'Add to library' }).click();
  await page.getByRole('textbox', { name: 'Link or note' }).fill(text);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
}

export function openSearch(page: Page) {
  return page.getByRole('button', { name: 'Search or ask anything' }).click();
}
