import { getDemoItemId } from '../../apps/server/dev/demo/demoDrafts.ts';
import { dismissSheet, pressButton, pressRow } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { chooseTagAction, createSharingUser } from '../support/sharing.ts';
import { captureScreen } from './support/captureScreen.ts';
import { SMALL_VIEWPORT } from './support/phoneSizes.ts';

let user;

test.beforeAll(async ({ server }) => {
  user = await createSharingUser(server, 'mail.example');
});

test('the list', async ({ page, phone }) => {
  await phone.signIn(user);
  await phone.openDrawerScreen('Tags');
  await expect(page.getByText('Shared with you')).toBeVisible();
  await captureScreen(page, 'tags');

  await pressButton(page, 'Review');
  await expect(page.getByText('Share these 2 cards')).toBeVisible();
  await captureScreen(page, 'tags-review');
  await dismissSheet(page);

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, 'tags-320');

  await page.getByRole('searchbox').fill('sailing');
  await captureScreen(page, 'tags-no-match-320');

  await page.getByRole('searchbox').fill('');
  await page.context().setOffline(true);
  await expect(page.getByText('sharing tags needs a connection')).toBeVisible();
  await captureScreen(page, 'tags-offline-320');
});

test('editing a tag', async ({ page, phone }) => {
  await phone.signIn(user);
  await phone.openDrawerScreen('Tags');
  await pressButton(page, 'Options for lisbon');
  await captureScreen(page, 'tag-options');

  await pressButton(page, 'Merge into another tag');
  await captureScreen(page, 'tag-merge');

  await pressRow(page.getByRole('dialog'), 'travel');
  await expect(page.getByText('become visible')).toBeVisible();
  await captureScreen(page, 'tag-merge-confirmation');
  await pressButton(page, 'Cancel');

  await chooseTagAction(page, 'travel', 'Delete tag');
  await captureScreen(page, 'tag-delete');
  await pressButton(page, 'Cancel');

  await chooseTagAction(page, 'travel', 'Rename');
  await page.getByLabel('Tag name').fill('Lisbon');
  await pressButton(page, 'Save');
  await captureScreen(page, 'tag-rename-conflict');
});

test('sharing a tag', async ({ page, phone }) => {
  await phone.signIn(user);
  await phone.openDrawerScreen('Tags');
  await chooseTagAction(page, 'home', 'Share');
  await page.getByRole('switch', { name: 'Public link' }).click();
  await captureScreen(page, 'tag-share-confirmation');

  await pressButton(page, 'Share tag');
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeVisible();
  await captureScreen(page, 'tag-share');

  await pressButton(page, /^Invite by email/);
  await page.getByLabel('Email address').fill('rui@mail.example');
  await captureScreen(page, 'tag-invite');
});

test('sharing a card', async ({ page, phone }) => {
  await phone.signIn(user);
  await phone.openItem(getDemoItemId(user, 'cafeReceipt'));
  await pressButton(page, 'Share');
  await captureScreen(page, 'share-sheet-private');

  await pressButton(page, 'Create link');
  await expect(page.getByText('Revoke link')).toBeVisible();
  await captureScreen(page, 'share-sheet');
});

test('no tags', async ({ page, phone, server }) => {
  await phone.signIn(await server.createUser());
  await phone.openDrawerScreen('Tags');
  await expect(page.getByText('No tags yet')).toBeVisible();
  await captureScreen(page, 'tags-empty');
});
