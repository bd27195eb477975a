import { randomUUID } from 'node:crypto';
import { deliverUrl, pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './support/captureScreen.ts';
import { suspendRequests } from './support/suspendRequests.ts';

const SCREENS = [
  { name: 'automations', path: 'automations', drawerLabel: 'Automations' },
  { name: 'reminders', path: 'reminders', drawerLabel: 'Reminders' },
  { name: 'team', path: 'teams', drawerLabel: 'Team' },
  { name: 'tags', path: 'tags', drawerLabel: 'Tags' },
  { name: 'import', path: 'imports', drawerLabel: 'Import' },
  { name: 'join-team', path: 'team-invites', link: 'savesearch://join/token' },
  { name: 'shared-tag', path: 'shared-tags', link: `savesearch://shared/${randomUUID()}` },
];

for (const { name, path, drawerLabel, link } of SCREENS) {
  test(`${name}: loading and error`, async ({ page, phone, server }) => {
    const failRequests = await suspendRequests(page, path);
    await phone.signIn(await server.createUser({ plan: 'premium' }));
    if (link) {
      await deliverUrl(page, link);
    } else {
      await phone.openDrawerScreen(drawerLabel);
    }
    await captureScreen(page, `${name}-loading`);

    failRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test('welcome: in progress and error', async ({ page, phone }) => {
  const failRequests = await suspendRequests(page, 'auth/magic-links');
  await phone.openApp();
  await page.getByLabel('Email address').fill('ana@example.com');
  await pressButton(page, 'Email me a sign-in link');
  await captureScreen(page, 'welcome-sending');

  failRequests();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'welcome-error');
});
