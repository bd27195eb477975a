import type { Page } from '@playwright/test';
import { createLinkedUser } from '../../apps/server/test/testChat.ts';
import { dismissSheet, pressButton, pressRow } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './support/captureScreen.ts';
import { SMALL_VIEWPORT } from './support/phoneSizes.ts';

async function captureSheet(page: Page, buttonName: string | RegExp, screenName: string) {
  await pressRow(page, buttonName);
  await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
  await captureScreen(page, screenName);
}

test('settings', async ({ page, phone, server }) => {
  const columns = { email: 'demo@example.com', messengerPhone: '15550003333', timezone: 'Europe/Lisbon' };
  const user = await createLinkedUser(server, { ...columns, plan: 'premium', digestEnabled: true });
  await server.fillLibrary(user, 312);
  await phone.signIn(user);
  await phone.openDrawerScreen('Settings');
  await expect(page.getByText('KB')).toBeVisible();
  await captureScreen(page, 'settings');

  for (const rowName of ['Number', 'Digest time', 'Language', 'Appearance', 'Offline storage', 'Sign out']) {
    await captureSheet(page, rowName, `settings-${rowName.toLowerCase().replace(' ', '-')}`);
    await dismissSheet(page);
  }
});

test('export and deletion', async ({ page, phone, server }) => {
  const user = await server.createUser({ email: 'marta@example.com', plan: 'premium' });
  await server.fillLibrary(user, 48);
  await phone.signIn(user);
  await phone.openDrawerScreen('Settings');

  await captureSheet(page, 'Delete account', 'settings-deletion-summary');
  await captureSheet(page, 'Continue', 'settings-deletion-confirmation');
  await dismissSheet(page);

  await captureSheet(page, 'Export everything', 'settings-export');
  await page.route('**/export?*', () => undefined);
  await captureSheet(page, /^ZIP/, 'settings-export-progress');
});

test('time zone and desktop saving', async ({ page, phone, server }) => {
  await phone.signIn(await server.createUser({ timezone: 'America/New_York' }));
  await phone.openDrawerScreen('Settings');

  await pressRow(page, 'Time zone');
  await expect(page.getByRole('radio', { name: 'Lisbon' })).toBeVisible();
  await captureScreen(page, 'timezone');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'timezone-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Save from your computer');
  await expect(page.getByRole('button', { name: 'Copy token' })).toBeVisible();
  await captureScreen(page, 'desktop-saving');
  await captureSheet(page, 'Get a new token', 'desktop-saving-new-token');
});

test('settings at 320 px', async ({ page, context, phone, server }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.signIn(await server.createUser({ email: 'alexandra.fernandes@example.com', digestEnabled: true }));
  await phone.openDrawerScreen('Settings');

  await context.setOffline(true);
  await expect(page.getByText('Most settings need a connection')).toBeVisible();
  await captureScreen(page, 'settings-free-offline-320');
  await pressButton(page, 'Save from your computer');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'desktop-saving-offline-320');

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Copy token' })).toBeVisible();
  await captureScreen(page, 'desktop-saving-320');
});
