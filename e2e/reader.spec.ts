import type { Page } from '@playwright/test';
import { ARTICLE_PARAGRAPH, buildArticleHtml } from '../apps/server/test/sampleFiles.ts';
import { pressButton, pressRow } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { saveArticle } from './support/saveArticle.ts';

/** At 46 words each, more than 20,000 words. */
const PARAGRAPH_COUNT = 450;
const LONG_BODY = Array.from(
  { length: PARAGRAPH_COUNT },
  (_, index) => `<p>Step ${index}: ${ARTICLE_PARAGRAPH} ${ARTICLE_PARAGRAPH}</p>`,
).join('');

function findTopParagraphText(page: Page) {
  return page.getByText(/^Step \d+:/).evaluateAll((paragraphs) => {
    const isNearTop = ({ top }) => top > 120 && top < 400;
    return paragraphs.find((paragraph) => isNearTop(paragraph.getBoundingClientRect()))?.textContent;
  });
}

test.beforeEach(async ({ page, phone, server }) => {
  const user = await server.createUser({ plan: 'premium' });
  await saveArticle(server, user, buildArticleHtml({ body: LONG_BODY }));
  await phone.signIn(user);
  await pressRow(page, 'Lemon pasta');
  await pressButton(page, 'Read');
  await page.getByRole('heading', { name: 'Lemon pasta' }).hover();
  await page.mouse.wheel(0, 30_000);
  await expect.poll(() => findTopParagraphText(page)).toEqual(expect.stringMatching(/^Step \d{3}:/));
});

test('a long article mounts only the paragraphs near the viewport', async ({ page }) => {
  expect(await page.getByText(/^Step \d+:/).count()).toBeLessThan(25);
});

test('an article opens again at the paragraph where it was closed', async ({ page }) => {
  const paragraphText = await findTopParagraphText(page);

  await pressButton(page, 'Back');
  await pressButton(page, 'Read');

  await expect(page.getByText(paragraphText)).toBeInViewport();
});

test('the progress bar of a reopened article shows the share already read', async ({ page }) => {
  const [paragraphIndex] = (await findTopParagraphText(page)).match(/\d+/);

  await pressButton(page, 'Back');
  await pressButton(page, 'Read');

  const progressBar = page.getByRole('progressbar', { name: 'Reading progress' });
  await expect
    .poll(async () => Number(await progressBar.getAttribute('aria-valuenow')) / 100)
    .toBeCloseTo(Number(paragraphIndex) / PARAGRAPH_COUNT, 1);
});

test('a larger text size keeps the same paragraph in view', async ({ page }) => {
  const paragraph = page.getByText(await findTopParagraphText(page));
  await pressButton(page, 'Text size and theme');
  const slider = page.getByRole('slider', { name: 'Text size' });

  await slider.click({ position: { x: (await slider.boundingBox()).width - 2, y: 20 } });

  await expect(paragraph).toHaveCSS('font-size', '26px');
  await expect(paragraph).toBeInViewport();
});
