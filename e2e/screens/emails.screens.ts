import { waitForEmail } from '../support/emails.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './support/captureScreen.ts';

test('sign-in email and its page', async ({ page, server }) => {
  await server.callApi(null, 'POST', '/api/v1/auth/magic-links', { email: 'ines@post.example' });
  const email = await waitForEmail(server, 'ines@post.example');
  await page.setContent(email.html);
  await captureScreen(page, 'email-sign-in');

  await page.getByRole('link', { name: 'Sign in' }).click();
  await expect(page.getByRole('link', { name: 'Open the app' })).toBeVisible();
  await captureScreen(page, 'sign-in-page');
});

test('invitation email and its page', async ({ page, server }) => {
  const owner = await server.createUser({ email: 'ana@post.example' });
  await server.saveNote(owner, 'Hire a photo booth', { tags: ['wedding'] });
  await server.shareTag(owner, 'wedding', { mode: 'people', email: 'tom@post.example' });
  await page.setContent((await waitForEmail(server, 'tom@post.example')).html);
  await captureScreen(page, 'email-invitation');

  await page.getByRole('link', { name: 'See the cards' }).click();
  await expect(page.getByRole('link', { name: 'Open the app' })).toBeVisible();
  await captureScreen(page, 'open-app-page');
});
