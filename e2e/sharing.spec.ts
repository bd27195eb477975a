import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TestUser } from '../apps/server/test/testClient.ts';
import { pressButton, pressRow } from './support/controls.ts';
import { createPhone, expect, test } from './support/fixtures.ts';
import { getCard } from './support/library.ts';
import { requestSignInEmail } from './support/emails.ts';
import { chooseTagAction } from './support/sharing.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copyLink(page: Page, buttonName: string) {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  // The clipboard outlives a test, and the app writes it asynchronously.
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await pressButton(page, buttonName);
  await expect.poll(readClipboard).not.toBe('');
  return readClipboard();
}

test('acceptance 7: a public link shows the card until it is revoked', async ({ browser, page, phone, server }) => {
  const user = await server.createUser();
  const item = await server.saveNote(user, 'Bring the good bread');
  await phone.signIn(user);
  await phone.openItem(item.id);
  const visitor = await browser.newPage({ javaScriptEnabled: false });

  await pressButton(page, 'Share');
  await page.getByRole('switch', { name: 'Public link' }).click();
  await visitor.goto(await copyLink(page, 'Copy link'));
  await expect(visitor.getByRole('article')).toContainText('Bring the good bread');

  await pressButton(page, 'Revoke link');
  await expect(page.getByText('Link revoked')).toBeVisible();
  await visitor.reload();
  await expect(visitor.getByRole('heading')).toHaveText('Page not found');
  await visitor.close();
});

test("acceptance 8: an invited account joins after sign-in and sees the team's tag", async ({
  browser,
  page,
  phone,
  server,
}) => {
  const owner = await server.createUser();
  await server.saveNote(owner, 'Interview three bakers', { tags: ['fieldwork'] });
  await phone.signIn(owner);
  await phone.openDrawerScreen('Team');
  await pressButton(page, 'Create a team');
  await page.getByLabel('Team name').fill('Studio');
  await pressButton(page, 'Create team');
  await pressButton(page, /^Share a tag/);
  await pressButton(page, /^fieldwork/);
  await expect(page.getByRole('heading', { name: 'Share 1 card?' })).toBeVisible();
  await pressButton(page, 'Share tag');

  const guestPage = await browser.newPage();
  await guestPage.goto(await copyLink(page, 'Copy invite link'));
  const appUrl = await guestPage.getByRole('link', { name: 'Join in the app' }).getAttribute('href');
  await createPhone(guestPage, server).openLink(appUrl);
  const guestEmail = `${randomUUID()}@example.com`;
  const emailText = await requestSignInEmail(guestPage, server, guestEmail);
  const [code] = emailText.match(/^\d{6}$/m);
  await guestPage.getByLabel('Sign-in code').fill(code);
  await pressButton(guestPage, "I'll do this later");
  await pressButton(guestPage, 'Join team');

  await expect(page.getByText(guestEmail)).toBeVisible();
  await pressButton(guestPage, /^fieldwork/);
  await expect(getCard(guestPage, 'Interview three bakers')).toBeVisible();
  await guestPage.close();
});

test.describe('a member of a team tag', () => {
  let owner: TestUser;
  let member: TestUser;
  let memberItemId: string;
  let teamTag: { tagId: string; teamId: string };

  test.beforeEach(async ({ phone, server }) => {
    owner = await server.createUser();
    member = await server.createUser();
    const { id: teamId } = await server.createTeam(owner, [member]);
    await server.saveNote(owner, 'Interview three bakers', { tags: ['fieldwork'] });
    memberItemId = (await server.saveNote(member, 'Ask about rye')).id;
    const { tagId } = await server.shareTag(owner, 'fieldwork', { mode: 'team', teamId });
    teamTag = { tagId, teamId };
    await phone.signIn(member);
    await phone.openDrawerScreen('Tags');
  });

  test('adds a card', async ({ page, server }) => {
    await pressButton(page, /^fieldwork Studio team/);

    await pressButton(page, 'Add your cards');
    await pressButton(page, 'Add Ask about rye');
    await pressButton(page, 'Done');

    await expect(getCard(page, 'Ask about rye')).toBeVisible();
    await expect.poll(() => server.listSharedItems(owner, teamTag.tagId)).toHaveLength(2);
  });

  test('removes their card', async ({ page, server }) => {
    await server.addTeamItem(member, teamTag, memberItemId);
    await pressButton(page, /^fieldwork Studio team/);
    await getCard(page, 'Ask about rye').click();

    await pressButton(page, 'Remove from this tag');
    await pressButton(page.getByRole('dialog'), 'Remove from this tag');

    await expect(getCard(page, 'Interview three bakers')).toBeVisible();
    await expect(getCard(page, 'Ask about rye')).toBeHidden();
  });
});

test.describe('Library', () => {
  test.beforeEach(async ({ phone, server }) => {
    const user = await server.createUser();
    await server.saveNote(user, 'Lentil soup', { tags: ['monday'] });
    await server.saveNote(user, 'Rye bread', { tags: ['tuesday'] });
    await phone.signIn(user);
    await phone.openDrawerScreen('Tags');
  });

  test('follows a renamed tag', async ({ page }) => {
    await chooseTagAction(page, 'monday', 'Rename');
    await page.getByLabel('Tag name').fill('#weekdays');
    await pressButton(page, 'Save');
    await pressButton(page, 'weekdays 1');

    await expect(getCard(page, 'Lentil soup')).toContainText('weekdays');
  });

  test('follows a merged tag', async ({ page }) => {
    await chooseTagAction(page, 'tuesday', 'Merge into another tag');
    await pressRow(page.getByRole('dialog'), 'monday');
    await pressButton(page, 'Merge tags');
    await pressButton(page, 'monday 2');

    await expect(getCard(page, 'Rye bread')).toContainText('monday');
  });
});
