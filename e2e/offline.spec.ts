import { ARTICLE_PARAGRAPH, buildArticleHtml } from '../apps/server/test/sampleFiles.ts';
import { pressButton, pressRow } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { openSearch } from './support/library.ts';
import { saveArticle } from './support/saveArticle.ts';

test('acceptance 9: Library, search and the reader work in airplane mode', async ({ context, page, phone, server }) => {
  const user = await server.createUser();
  await server.saveNote(user, 'Buy stamps');
  await saveArticle(server, user, buildArticleHtml());
  await phone.signIn(user);
  await expect(page.getByRole('button', { name: 'Lemon pasta' })).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByText("You're offline. Your saves are still here.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy stamps' })).toBeVisible();

  await openSearch(page);
  await page.getByRole('searchbox').fill('pasta');
  await expect(page.getByText('1 result')).toBeVisible();

  await pressRow(page, 'Lemon pasta');
  await pressButton(page, 'Read');
  await expect(page.getByRole('heading', { name: 'Lemon pasta' })).toBeVisible();
  await expect(page.getByText(ARTICLE_PARAGRAPH, { exact: true }).first()).toBeVisible();
  await expect(page.getByText("You're offline. This copy is on your phone.")).toBeVisible();
});

test('a note typed offline reaches the server when the connection returns', async ({
  context,
  page,
  phone,
  server,
}) => {
  const user = await server.createUser();
  const item = await server.saveNote(user, 'Buy stamps');
  await phone.signIn(user);
  await pressRow(page, 'Buy stamps');
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Note' }).fill('Buy stamps and envelopes');
  await pressButton(page, 'Back');
  await expect(page.getByText('1 change will sync later')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(async () => (await server.getItem(user, item.id)).note).toBe('Buy stamps and envelopes');
});

test('a saved copy that was read once opens offline', async ({ context, page, phone, server }) => {
  const user = await server.createUser({ plan: 'premium' });
  await saveArticle(server, user, buildArticleHtml({ body: `<h2>To serve</h2><p>${ARTICLE_PARAGRAPH}</p>` }));
  await phone.signIn(user);
  await pressRow(page, 'Lemon pasta');
  await pressButton(page, 'Read');
  await expect(page.getByRole('heading', { name: 'To serve' })).toBeVisible();
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await pressButton(page, 'Read');

  await expect(page.getByRole('heading', { name: 'To serve' })).toBeVisible();
});
