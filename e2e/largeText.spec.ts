import type { Locator } from '@playwright/test';
import { openUpgrade } from './support/checkout.ts';
import { expect, test } from './support/fixtures.ts';

/** The height of one line of a row's title at 200%. */
const LINE_HEIGHT = 42;

async function countLines(text: Locator) {
  return (await text.boundingBox()).height / LINE_HEIGHT;
}

test.beforeEach(async ({ page, phone, server }) => {
  await page.addInitScript(() => localStorage.setItem('device.fontScale', '2'));
  await phone.signIn(await server.createUser());
});

test("keeps a row's title whole beside a long value at 200% text", async ({ page, phone }) => {
  await phone.openDrawerScreen('Settings');

  expect(await countLines(page.getByText('Appearance'))).toBe(1);
});

test('shows a price before the checkout button at 200% text', async ({ page }) => {
  await openUpgrade(page);

  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeInViewport({ ratio: 1 });
});
