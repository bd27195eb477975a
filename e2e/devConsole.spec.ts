import { test as base, expect } from '@playwright/test';
import { createTemporaryStorage } from '../apps/server/test/temporaryStorage.ts';
import { pressButton, pressRow } from './support/controls.ts';
import { startDevProcess } from './support/devProcess.ts';

const test = base.extend<{ consoleUrl: string }>({
  consoleUrl: [
    async ({}, use) => {
      const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage();
      try {
        const devProcess = await startDevProcess({ DATABASE_URL: databaseUrl, DATA_DIRECTORY: mediaDirectory });
        await use(devProcess.url);
        expect(await devProcess.stop()).toBe(0);
      } finally {
        await deleteStorage();
      }
    },
    { timeout: 150_000 },
  ],
});

test('a note from the dev chat appears in the open demo library', async ({ consoleUrl, page }) => {
  const phone = page.getByTitle('Phone preview').contentFrame();
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto(consoleUrl);
  await pressRow(page, 'free@example.com');
  await expect(phone.getByText('Weeknight shakshuka')).toBeVisible();

  await page.getByRole('textbox', { name: 'Message' }).fill('Buy stamps for the <b>postcards</b>');
  await pressButton(page, 'Send');

  await expect(page.getByRole('log')).toContainText(/Buy stamps for the <b>postcards<\/b>.*✅/);
  await expect(phone.getByText('Buy stamps for the <b>postcards</b>')).toBeInViewport();
});
