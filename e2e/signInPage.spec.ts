import { createMagicLink } from '../apps/server/src/features/auth/magicLinks.ts';
import { expect, test } from './support/fixtures.ts';

test('a sign-in link in a browser passes its unused token to the app', async ({ page, server }) => {
  const { url } = await createMagicLink(server.services, 'scanner@example.com');
  const token = url.split('#token=')[1];

  await page.goto(url);

  await expect(page.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
    'href',
    `savesearch://sign-in#token=${token}`,
  );
  expect((await server.sendRequest(null, 'POST', '/api/v1/auth/sessions', { token })).status).toBe(200);
});
