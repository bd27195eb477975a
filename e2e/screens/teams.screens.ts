import { deliverUrl, dismissSheet, pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { getCard } from '../support/library.ts';
import { createSharingUser } from '../support/sharing.ts';
import { captureScreen } from './support/captureScreen.ts';
import { SMALL_VIEWPORT } from './support/phoneSizes.ts';

let user;

test.beforeAll(async ({ server }) => {
  user = await createSharingUser(server, 'studio.example');
});

test("the owner's team", async ({ page, phone }) => {
  await phone.signIn(user);
  await phone.openDrawerScreen('Team');
  await expect(page.getByText('2 shared tags')).toBeVisible();
  await captureScreen(page, 'team');

  await pressButton(page, 'Remove tom@studio.example');
  await captureScreen(page, 'team-remove-member');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^weekend/);
  await expect(page.getByText('Added by you')).toBeVisible();
  await captureScreen(page, 'shared-tag');

  await pressButton(page, 'Add your cards');
  await captureScreen(page, 'shared-tag-add');

  await page.getByRole('dialog').getByRole('button', { name: /^Add / }).last().scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await captureScreen(page, 'shared-tag-add-end');
  await pressButton(page, 'Done');

  await pressButton(page, /Added by you/);
  await expect(page.getByText('Remove from this tag')).toBeVisible();
  await captureScreen(page, 'shared-item-link');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, 'team-320');
});

test('joining', async ({ page, phone, server }) => {
  const [{ inviteToken }] = await server.listTeams(user);
  await phone.signIn(await server.createUser({ email: 'rui@studio.example' }));
  await phone.openDrawerScreen('Team');
  await expect(page.getByText('Save things together')).toBeVisible();
  await captureScreen(page, 'team-empty');

  await pressButton(page, 'Create a team');
  await captureScreen(page, 'team-create');
  await dismissSheet(page);

  await deliverUrl(page, 'savesearch://join/revoked');
  await expect(page.getByText('This invite no longer works')).toBeVisible();
  await captureScreen(page, 'join-team-revoked');

  await deliverUrl(page, `savesearch://join/${inviteToken}`);
  await expect(page.getByText('Join Studio')).toBeVisible();
  await captureScreen(page, 'join-team');

  await pressButton(page, 'Join team');
  await expect(page.getByText('Leave team')).toBeVisible();
  await captureScreen(page, 'team-member');
});

test("an invited person's view", async ({ page, phone, server }) => {
  const { id, tagId } = await server.shareTag(user, 'home', { mode: 'people', email: 'tom@studio.example' });
  await phone.signIn({ email: 'tom@studio.example' });
  await deliverUrl(page, `savesearch://shared/${tagId}`);

  const titles = {
    voice: 'Call the landlord on Monday',
    document: 'Rental agreement',
    photo: 'Reading corner for the small room',
  };
  for (const [type, title] of Object.entries(titles)) {
    await getCard(page, title).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `shared-item-${type}`);
    await pressButton(page, 'Back');
  }

  await getCard(page, titles.voice).click();
  await server.callApi(user, 'DELETE', `/api/v1/tag-shares/${id}`);
  await expect(page.getByRole('heading', { name: 'No longer shared' })).toBeVisible();
  await captureScreen(page, 'shared-item-revoked');
});

test('adding cards to a tag of two teams', async ({ page, phone, server }) => {
  const [owner, member] = [await server.createUser(), await server.createUser()];
  await server.saveNote(owner, 'Book the ferry', { tags: ['trip'] });
  await server.saveNote(member, 'Pack the sketchbook');
  for (const teamName of ['Family', 'Studio']) {
    const team = await server.createTeam(owner, [member], teamName);
    await server.shareTag(owner, 'trip', { mode: 'team', teamId: team.id });
  }
  await phone.signIn(member);
  await deliverUrl(page, `savesearch://shared/${(await server.getTag(owner, 'trip')).id}`);

  await pressButton(page, 'Add your cards');
  await captureScreen(page, 'shared-tag-team-choice');
});
