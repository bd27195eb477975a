import { randomUUID } from 'node:crypto';
import { getDemoItemId } from '../../apps/server/dev/demo/demoDrafts.ts';
import { seedDemoLibrary } from '../../apps/server/dev/demo/seedDemoLibrary.ts';
import { runAsUser } from '../../apps/server/src/database/database.ts';
import { buildEncryptedPdf, buildVideo } from '../../apps/server/test/sampleFiles.ts';
import { pressButton, pressRow } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { openSearch } from '../support/library.ts';
import { captureScreen } from './support/captureScreen.ts';
import { PHONE_SIZES } from './support/phoneSizes.ts';

const DEMO_ITEMS_BY_SCREEN = {
  link: 'beaches',
  'link-without-image': 'budget',
  photo: 'armchair',
  document: 'lease',
  location: 'viewpoint',
  text: 'packingList',
};

for (const { suffix, viewport } of PHONE_SIZES) {
  test.describe(`at ${viewport.width} px`, () => {
    test.use({ viewport });
    let user;

    test.beforeAll(async ({ server }) => {
      user = await server.createUser({ plan: 'premium' });
      await seedDemoLibrary(server.services, user);
    });

    test.beforeEach(({ phone }) => phone.signIn(user));

    test('item types', async ({ page, phone }) => {
      for (const [screenName, itemName] of Object.entries(DEMO_ITEMS_BY_SCREEN)) {
        await phone.openItem(getDemoItemId(user, itemName));
        await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
        await captureScreen(page, `detail-${screenName}${suffix}`);
        await pressButton(page, 'Back');
      }
    });

    test('voice note', async ({ page, phone }) => {
      await phone.openItem(getDemoItemId(user, 'landlord'));
      await page.getByRole('slider').click({ position: { x: 120, y: 30 } });
      await captureScreen(page, `detail-voice${suffix}`);

      await page.getByRole('textbox', { name: 'Note' }).fill('He is away until the 12th, so try his daughter first');
      await captureScreen(page, `detail-editing${suffix}`);

      await page.getByRole('textbox', { name: 'Note' }).blur();
      await pressButton(page, 'Export');
      await captureScreen(page, `detail-export${suffix}`);
    });

    test('photo found by a search', async ({ page }) => {
      await openSearch(page);
      await page.getByPlaceholder('Search or ask anything').fill('coffee');
      await pressRow(page, 'Café Aurora');
      await expect(page.getByTestId('photo-highlight')).toBeVisible();
      await captureScreen(page, `detail-photo-match${suffix}`);

      await pressButton(page, 'View full screen');
      await captureScreen(page, `photo-viewer${suffix}`);

      await page.getByRole('img', { name: 'Café Aurora' }).dblclick();
      await captureScreen(page, `photo-viewer-zoomed${suffix}`);
    });

    test('files', async ({ page, phone, server }) => {
      const video = await server.saveFile(user, buildVideo({ hasAudio: true }), 'Test pattern.mkv');
      const encryptedPdf = await server.saveFile(user, buildEncryptedPdf(), 'Bank statement.pdf');

      await phone.openItem(getDemoItemId(user, 'lease'));
      await pressButton(page, 'View full screen');
      await expect(page.locator('canvas').first()).toBeVisible();
      await captureScreen(page, `pdf-viewer${suffix}`);

      await phone.openItem(video.id);
      await expect(page.getByRole('heading', { name: 'Transcript' })).toBeVisible();
      await captureScreen(page, `detail-video${suffix}`);

      await phone.openItem(encryptedPdf.id);
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
      await captureScreen(page, `detail-failed${suffix}`);

      await pressButton(page, 'View full screen');
      await expect(page.getByText("We can't show this file")).toBeVisible();
      await captureScreen(page, `pdf-viewer-unreadable${suffix}`);
    });

    test('states', async ({ context, page, phone, server }) => {
      const processingId = getDemoItemId(user, 'kiosk');
      await runAsUser(server.services.database, user.id, (transaction) =>
        transaction.updateTable('items').set({ status: 'processing' }).where('id', '=', processingId).execute(),
      );
      await phone.openItem(processingId);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeAttached();
      await captureScreen(page, `detail-processing${suffix}`);

      const trashedItem = await server.editItem(user, getDemoItemId(user, 'sourdough'), { isDeleted: true });
      await phone.openItem(trashedItem.id);
      await expect(page.getByText('This card is in Trash.')).toBeVisible();
      await captureScreen(page, `detail-trashed${suffix}`);

      await phone.openItem(randomUUID());
      await expect(page.getByText('This card is gone')).toBeVisible();
      await captureScreen(page, `detail-not-found${suffix}`);

      const unansweredId = randomUUID();
      await page.route(`**/items/${unansweredId}`, () => undefined);
      await phone.openItem(unansweredId);
      await captureScreen(page, `detail-loading${suffix}`);

      await context.setOffline(true);
      await phone.openItem(getDemoItemId(user, 'chatScreenshot'));
      await captureScreen(page, `detail-offline${suffix}`);

      await phone.openItem(randomUUID());
      await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
      await captureScreen(page, `detail-offline-uncached${suffix}`);
    });
  });
}
