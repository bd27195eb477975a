import type { Item } from '@save-search/contract';
import type { TestUser } from '../apps/server/test/testClient.ts';
import { downloadFile, pressButton, pressRow } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

let user: TestUser;
let item: Item;

test.beforeEach(async ({ page, phone, server }) => {
  user = await server.createUser();
  item = await server.saveNote(user, 'Buy stamps', { tags: ['errands'] });
  await phone.signIn(user);
  await pressRow(page, 'Buy stamps');
});

test('a title typed just before going back shows in Library and reaches the server', async ({ page, server }) => {
  await page.getByRole('textbox', { name: 'Title' }).fill('Post office');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Post office' })).toBeVisible();
  await expect.poll(async () => (await server.getItem(user, item.id)).title).toBe('Post office');
});

test('a sync updates the other fields but not the one being typed in', async ({ page, server }) => {
  await page.getByRole('textbox', { name: 'Note' }).fill('Buy stamps and env');

  await server.editItem(user, item.id, { title: 'From the tablet', note: 'Buy ink' });

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('From the tablet');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Buy stamps and env');
});

test('typing in a focused note keeps a reply that arrived meanwhile', async ({ page, server }) => {
  const getServerNote = async () => (await server.getItem(user, item.id)).note;
  await page.getByRole('textbox', { name: 'Note' }).fill('Buy ink');
  await expect.poll(getServerNote).toBe('Buy ink');
  await server.editItem(user, item.id, { title: 'Replied', appendedNote: 'Paid by card' });
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Replied');

  await page.getByRole('textbox', { name: 'Note' }).fill('Buy black ink');

  await expect.poll(getServerNote).toBe('Buy black ink\n\nPaid by card');
});

test('the tag picker adds the typed tag on Done', async ({ page, server }) => {
  await pressButton(page, 'Add a tag');
  await page.getByLabel('Find or create a tag').fill('letters');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Tag letters' })).toBeVisible();
  await expect
    .poll(async () => (await server.getItem(user, item.id)).tags)
    .toContainEqual({ name: 'letters', source: 'user' });
});

test('the tag picker removes a tag', async ({ page, server }) => {
  await pressButton(page, 'Add a tag');
  await pressButton(page, 'Remove errands');
  await pressButton(page, 'Done');

  await expect
    .poll(async () => (await server.getItem(user, item.id)).tags.map(({ name }) => name))
    .not.toContain('errands');
});

test('Undo restores a deleted card', async ({ page }) => {
  await pressButton(page, 'Delete');
  await expect(page.getByText('Card deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy stamps' })).toHaveCount(0);

  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Buy stamps' })).toBeVisible();
});

test('Export shares the card as a text file', async ({ page }) => {
  const { fileName, content } = await downloadFile(page.getByRole('button', { name: 'Export' }));

  expect(fileName).toBe('Buy stamps.txt');
  expect(content).toMatch(/^Buy stamps\nSaved in the app · .+\nTags: .*errands.*\n\nBuy stamps\n$/);
});
