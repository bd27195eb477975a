import { getDemoItemId } from '../../apps/server/dev/demo/demoDrafts.ts';
import { seedDemoLibrary } from '../../apps/server/dev/demo/seedDemoLibrary.ts';
import { buildArticleHtml } from '../../apps/server/test/sampleFiles.ts';
import { pressButton, pressRow } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { saveArticle } from '../support/saveArticle.ts';
import { captureScreen } from './support/captureScreen.ts';
import { PHONE_SIZES } from './support/phoneSizes.ts';

for (const { suffix, viewport } of PHONE_SIZES) {
  test.describe(`at ${viewport.width} px`, () => {
    test.use({ viewport });

    test('saved copy', async ({ page, phone, server }) => {
      async function scrollTo(locator) {
        await expect(async () => {
          await page.mouse.wheel(0, 400);
          expect(await locator.count()).toBeGreaterThan(0);
        }).toPass({ intervals: [100] });
        await locator.first().evaluate((element) => element.scrollIntoView({ block: 'center' }));
      }

      const user = await server.createUser({ plan: 'premium' });
      await seedDemoLibrary(server.services, user);
      await phone.signIn(user);
      await phone.openItem(getDemoItemId(user, 'beaches'));
      const archiveRequest = new Promise((resolve) => page.route('**/archive', resolve, { times: 1 }));
      await pressButton(page, 'Read');
      await captureScreen(page, `reader-loading${suffix}`);

      await (await archiveRequest).continue();
      await page.getByRole('heading', { name: 'Five quiet beaches' }).hover();
      await captureScreen(page, `reader${suffix}`);

      await pressButton(page, 'Text size and theme');
      await captureScreen(page, `reader-appearance${suffix}`);

      await pressButton(page, 'Text size and theme');
      await page.getByRole('heading', { name: 'Five quiet beaches' }).hover();
      await scrollTo(page.getByRole('table'));
      await captureScreen(page, `reader-table${suffix}`);

      await scrollTo(page.getByRole('link'));
      await captureScreen(page, `reader-list${suffix}`);

      await pressButton(page, 'Text size and theme');
      await page.getByRole('tab', { name: 'Sepia' }).click();
      await page.getByRole('slider').click({ position: { x: 170, y: 20 } });
      await captureScreen(page, `reader-sepia${suffix}`);
    });

    test('plain text', async ({ context, page, phone, server }) => {
      const user = await server.createUser();
      await saveArticle(server, user, buildArticleHtml());
      await phone.signIn(user);
      await pressRow(page, 'Lemon pasta');
      await context.setOffline(true);
      await pressButton(page, 'Read');
      await captureScreen(page, `reader-plain-offline${suffix}`);
    });
  });
}
