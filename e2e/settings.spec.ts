import { createMagicLink } from '../apps/server/src/features/auth/magicLinks.ts';
import { createLinkedUser } from '../apps/server/test/testChat.ts';
import { downloadFile, getButton, pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

let user: Awaited<ReturnType<typeof createLinkedUser>>;

test.beforeEach(async ({ phone, server }) => {
  user = await createLinkedUser(server);
  await phone.signIn(user);
  await phone.openDrawerScreen('Settings');
});

test('acceptance 11: the JSON export has every item outside Trash, with its tags', async ({ page, server }) => {
  await server.saveNote(user, 'Lemon pasta', { tags: ['dinner'] });
  await server.saveNote(user, 'Ferry at nine', { tags: ['lisbon'] });
  const deletedItem = await server.saveNote(user, 'Old list');
  await server.editItem(user, deletedItem.id, { isDeleted: true });

  await pressButton(page, /Export everything/);
  const { content } = await downloadFile(getButton(page, /^JSON/));

  const { items } = JSON.parse(content);
  expect(Object.fromEntries(items.map((item) => [item.note, item.tags]))).toEqual({
    'Lemon pasta': expect.arrayContaining(['dinner']),
    'Ferry at nine': expect.arrayContaining(['lisbon']),
  });
});

test('acceptance 12: a deletion signs out, refuses sign-in and unlinks WhatsApp', async ({ page, phone, server }) => {
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await pressButton(page, 'Delete my account');
  await expect(page.getByLabel('Email address')).toBeVisible();

  await phone.openLink((await createMagicLink(server.services, user.email)).url);
  await expect(page.getByText('This account was deleted')).toBeVisible();

  await server.deliverText(user, 'Buy stamps');
  await expect.poll(() => server.listSentTexts(user)).toEqual(['Link this number in the app first.']);
});

test('turning the digest on reaches the account', async ({ page, server }) => {
  await page.getByRole('switch', { name: 'Daily digest' }).click();

  await expect.poll(() => server.callApi(user, 'GET', '/api/v1/account')).toMatchObject({ digestEnabled: true });
});

test('a time zone that is found by its country reaches the account', async ({ page, server }) => {
  await pressButton(page, /Time zone/);
  await page.getByRole('searchbox').fill('japan');
  await page.getByRole('radio', { name: 'Tokyo' }).click();

  await expect.poll(() => server.callApi(user, 'GET', '/api/v1/account')).toMatchObject({ timezone: 'Asia/Tokyo' });
});

test('the language reaches the account', async ({ page, server }) => {
  await pressButton(page, /Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect.poll(() => server.callApi(user, 'GET', '/api/v1/account')).toMatchObject({ locale: 'de' });
});

test('turning the digest on explains a denied notification permission', async ({ page }) => {
  await page.evaluate(() => window.deviceControls.setPermission('notifications', 'denied'));

  await page.getByRole('switch', { name: 'Daily digest' }).click();

  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('a setting that fails to save returns to its value', async ({ page, context }) => {
  await context.setOffline(true);

  await page.getByRole('switch', { name: 'Daily digest' }).click();

  await expect(page.getByText('This needs a connection')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Daily digest' })).not.toBeChecked();
});

test('WhatsApp can be unlinked and offered for linking again', async ({ page }) => {
  await pressButton(page, /Number/);
  await pressButton(page, 'Unlink WhatsApp');
  await pressButton(page, 'Unlink');
  await pressButton(page, /Link your WhatsApp/);

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('signing out warns about an unsynced change', async ({ page, context, phone, server }) => {
  await phone.openItem((await server.saveNote(user, 'Buy stamps')).id);
  await expect(getButton(page, 'Delete')).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, 'Delete');

  await pressButton(page, 'Sign out');
  await expect(page.getByText("1 change hasn't synced yet")).toBeVisible();
  await pressButton(page, 'Sign out anyway');

  await expect(page.getByLabel('Email address')).toBeVisible();
});
