import { createMagicLink } from '../../apps/server/src/features/auth/magicLinks.ts';
import { deliverUrl, pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './support/captureScreen.ts';
import { REGULAR_VIEWPORT, SMALL_VIEWPORT } from './support/phoneSizes.ts';

const PHONES = [
  { suffix: '', viewport: REGULAR_VIEWPORT, name: 'ana', messengerPhone: '15550001111' },
  { suffix: '-320', viewport: SMALL_VIEWPORT, name: 'rui', messengerPhone: '15550002222' },
];

for (const { suffix, viewport, name, messengerPhone } of PHONES) {
  test.describe(`at ${viewport.width} px`, () => {
    test.use({ viewport });

    test('sign-in', async ({ page, phone }) => {
      await phone.openLink('savesearch://sign-in#token=expired');
      await expect(page.getByText('This link has expired')).toBeVisible();
      await captureScreen(page, `sign-in-link-expired${suffix}`);

      await pressButton(page, 'Get a new link');
      await captureScreen(page, `welcome${suffix}`);

      await page.getByLabel('Email address').fill(`${name}@`);
      await pressButton(page, 'Email me a sign-in link');
      await captureScreen(page, `welcome-invalid-email${suffix}`);

      await page.getByLabel('Email address').fill(`${name}@example.com`);
      await pressButton(page, 'Email me a sign-in link');
      await page.getByLabel('Sign-in code').fill('482');
      await captureScreen(page, `check-email${suffix}`);

      await page.getByLabel('Sign-in code').fill('000000');
      await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
      await captureScreen(page, `check-email-wrong-code${suffix}`);
    });

    test('linking WhatsApp', async ({ page, phone, server }) => {
      await page.route('**/link-codes', (route) => route.abort(), { times: 1 });
      await phone.openLink((await createMagicLink(server.services, `${name}.new@example.com`)).url);
      await expect(page.getByText('This needs a connection')).toBeVisible();
      await captureScreen(page, `link-messenger-offline${suffix}`);

      await pressButton(page, 'Retry');
      await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible();
      await page.clock.setSystemTime(Date.now() + 3_600_000);
      await expect(page.getByText('That code has expired.')).toBeVisible();
      await captureScreen(page, `link-messenger-expired${suffix}`);

      await pressButton(page, 'Get a new code');
      const linkCode = await page.getByRole('button', { name: 'Copy code' }).textContent();
      await captureScreen(page, `link-messenger${suffix}`);

      await server.deliverText({ messengerPhone }, linkCode);
      await expect(page.getByText("You're linked")).toBeVisible();
      await captureScreen(page, `linked${suffix}`);
    });

    test('drawer', async ({ page, phone, server }) => {
      const user = await server.createUser({ email: `${name}.silva@example.com` });
      await server.fillLibrary(user, 312);
      await phone.signIn(user);
      await pressButton(page, 'Open menu');
      await expect(page.getByText('312 of 500 saves')).toBeVisible();
      await captureScreen(page, `drawer${suffix}`);

      const premiumUser = await server.createUser({ email: `${name}.costa@example.com`, plan: 'premium' });
      const { url } = await createMagicLink(server.services, premiumUser.email);
      await deliverUrl(page, url);
      await expect(page.getByText('Already signed in')).toBeVisible();
      await captureScreen(page, `sign-in-link-switch-account${suffix}`);

      await pressButton(page, 'Switch account');
      await pressButton(page, 'Open menu');
      await expect(page.getByText('Unlimited saves')).toBeVisible();
      await captureScreen(page, `drawer-premium${suffix}`);
    });
  });
}
