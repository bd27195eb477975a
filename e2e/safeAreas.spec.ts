import type { Locator } from '@playwright/test';
import { pressButton, pressRow } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const VIEWPORT = { width: 320, height: 568 };
const HOME_BAR_HEIGHT = 34;
const HOME_BAR_TOP = VIEWPORT.height - HOME_BAR_HEIGHT;

test.use({ viewport: VIEWPORT });

/** Scrolls the scroll view around `content` to its end, and returns the bottom edge of `content`. */
function measureScrolledBottom(content: Locator) {
  return content.evaluate((element) => {
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      if (getComputedStyle(ancestor).overflowY === 'auto') {
        ancestor.scrollTop = ancestor.scrollHeight;
      }
    }
    return Math.floor(element.getBoundingClientRect().bottom);
  });
}

test.beforeEach(async ({ phone, server }) => {
  await phone.signIn(await server.createUser());
});

test('the end of the drawer clears the home bar', async ({ page }) => {
  await pressButton(page, 'Open menu');

  const lastButton = page.getByRole('navigation').getByRole('button').last();

  await expect.poll(() => measureScrolledBottom(lastButton)).toBeLessThanOrEqual(HOME_BAR_TOP);
});

test('the end of a tall sheet clears the home bar', async ({ page, phone }) => {
  await phone.openDrawerScreen('Settings');
  await pressRow(page, 'Language');

  const footnote = page.getByRole('dialog').getByText('Also used for WhatsApp replies');

  await expect.poll(() => measureScrolledBottom(footnote)).toBeLessThanOrEqual(HOME_BAR_TOP);
});
