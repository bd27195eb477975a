import { ARTICLE_PARAGRAPH, buildArticleHtml } from '../apps/server/test/sampleFiles.ts';
import { expect, test } from './support/fixtures.ts';
import { saveArticle } from './support/saveArticle.ts';

/** 450 paragraphs of 46 words: more than 20,000 words. */
const LONG_BODY = Array.from(
  { length: 450 },
  (_, index) => `<p>Step ${index}: ${ARTICLE_PARAGRAPH} ${ARTICLE_PARAGRAPH}</p>`,
).join('');

test.beforeEach(async ({ page, phone, server }) => {
  const user = await server.createUser({ plan: 'premium' });
  await saveArticle(server, user, buildArticleHtml({ body: LONG_BODY }));
  await phone.signIn(user);
  await page.getByRole('button', { name: 'Lemon pasta' }).click();
  await page.getByRole('button', { name: 'Read', exact: true }).click();
  await page.getByRole('heading', { name: 'Lemon pasta' }).hover();
  await page.mouse.wheel(0, 30_000);
  await expect(page.getByRole('progressbar', { name: 'Reading progress' })).not.toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByText(/^Step \d{3}:/).first()).toBeVisible();
});

test('a long article mounts only the paragraphs near the viewport', async ({ page }) => {
  expect(await page.getByText(/^Step \d+:/).count()).toBeLessThan(25);
});

test('an article opens again at the paragraph where it was closed', async ({ page }) => {
  const firstVisibleText = await page.getByText(/^Step \d+:/).evaluateAll((paragraphs) => {
    const isInUpperHalf = ({ top }) => top > 120 && top < 450;
    return paragraphs.find((paragraph) => isInUpperHalf(paragraph.getBoundingClientRect())).textContent;
  });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Read', exact: true }).click();

  await expect(page.getByText(firstVisibleText)).toBeInViewport();
});
