import type { Locator, Page } from '@playwright/test';
import { pressButton } from './controls.ts';

const LONG_PRESS_DURATION_MS = 800;
const SWIPE_DISTANCE = 200;

export function getCard(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function longPressCard(card: Locator) {
  return card.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Drags `card` toward the start of the line, which reveals its actions. */
export async function swipeCard(card: Locator, { textDirection = 'ltr' } = {}) {
  const { mouse } = card.page();
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  const offset = textDirection === 'rtl' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  const startX = x + (width - offset) / 2;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX + offset, y + height / 2, { steps: 10 });
  await mouse.up();
}

export async function selectFilter(page: Page, filterName: string, optionName: string) {
  await pressButton(page, filterName);
  await page.getByRole('radio', { name: optionName }).click();
}

export async function addText(page: Page, text: string) {
  await pressButton(page, 'Add to library');
  await page.getByRole('textbox', { name: 'Link or note' }).fill(text);
  await pressButton(page.getByRole('dialog'), /^Save (link|note)$/);
}

export function openSearch(page: Page) {
  return pressButton(page, 'Search or ask anything');
}
