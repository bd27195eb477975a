import { getDemoItemId } from '../../apps/server/dev/demo/demoDrafts.ts';
import { seedDemoLibrary } from '../../apps/server/dev/demo/seedDemoLibrary.ts';
import { createLinkedUser } from '../../apps/server/test/testChat.ts';
import { pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { addText, getCard, longPressCard, selectFilter, swipeCard } from '../support/library.ts';
import { captureScreen } from './support/captureScreen.ts';
import { PHONE_SIZES } from './support/phoneSizes.ts';
import { suspendRequests } from './support/suspendRequests.ts';

const VOICE_TITLE = 'Call the landlord on Monday';
const RECIPE_TITLE = 'Weeknight shakshuka';

for (const { suffix, viewport } of PHONE_SIZES) {
  test.describe(`at ${viewport.width} px`, () => {
    test.use({ viewport });

    let user;
    test.beforeEach(async ({ server }) => {
      user = await createLinkedUser(server, { timezone: 'Europe/Lisbon' });
    });

    test('list, grid and filters', async ({ page, phone, server }) => {
      await seedDemoLibrary(server.services, user);
      await phone.signIn(user);
      await expect(getCard(page, VOICE_TITLE)).toBeVisible();
      await captureScreen(page, `library-list${suffix}`);

      await pressButton(page, 'Show as grid');
      await captureScreen(page, `library-grid${suffix}`);

      await pressButton(page, 'Tag');
      await captureScreen(page, `library-tag-filter${suffix}`);
      await page.getByRole('radio', { name: 'lisbon' }).click();
      await captureScreen(page, `library-filtered${suffix}`);

      await pressButton(page, 'Type');
      await captureScreen(page, `library-type-filter${suffix}`);
      await page.getByRole('radio', { name: 'Voice note' }).click();

      await selectFilter(page, 'Date', 'Choose dates');
      await captureScreen(page, `library-date-range${suffix}`);
      await pressButton(page, 'Show saves');
      await captureScreen(page, `library-no-match${suffix}`);
    });

    test('swipe, multi-select and Trash', async ({ page, phone, server }) => {
      await seedDemoLibrary(server.services, user);
      await phone.signIn(user);

      await swipeCard(getCard(page, VOICE_TITLE));
      await captureScreen(page, `library-swipe${suffix}`);
      await pressButton(page, 'Delete');

      await longPressCard(getCard(page, RECIPE_TITLE));
      await getCard(page, 'Rental agreement').click();
      await captureScreen(page, `library-selection${suffix}`);

      await pressButton(page, 'Edit tags');
      await pressButton(page, 'Add home');
      await captureScreen(page, `library-tag-picker${suffix}`);
      await pressButton(page, 'Done');
      await pressButton(page, 'Delete');

      await phone.openDrawerScreen('Trash');
      await expect(page.getByRole('status')).toBeHidden();
      await captureScreen(page, `trash${suffix}`);
      await pressButton(page, 'Empty Trash');
      await captureScreen(page, `trash-confirmation${suffix}`);
      await pressButton(page, 'Delete for good');
      await expect(page.getByText('Trash is empty')).toBeVisible();
      await captureScreen(page, `trash-empty${suffix}`);
    });

    test('processing, failed and offline', async ({ context, page, phone, server }) => {
      await seedDemoLibrary(server.services, user);
      const updateItem = (key, columns) =>
        server.services.database.updateTable('items').set(columns).where('id', '=', getDemoItemId(user, key)).execute();
      await updateItem('cafeReceipt', { status: 'processing', title: '' });
      await updateItem('shakshuka', { status: 'failed', processingError: 'page_unavailable', thumbnailKey: null });
      await phone.signIn(user);
      await expect(getCard(page, VOICE_TITLE)).toBeVisible();
      await captureScreen(page, `library-statuses${suffix}`);

      await context.setOffline(true);
      await addText(page, 'Ask Marta about the ferry times #travel');
      await expect(page.getByText('Waiting to sync')).toBeVisible();
      await captureScreen(page, `library-offline${suffix}`);
    });

    test('a long processing error', async ({ page, phone, server }) => {
      await server.saveFile(user, Buffer.from('Crème brûlée for six', 'latin1'), 'Desserts.txt', 'text/plain');
      await phone.signIn(user);
      await expect(page.getByText('Save this file as UTF-8')).toBeVisible();
      await captureScreen(page, `library-long-error${suffix}`);

      await getCard(page, 'Desserts.txt').click();
      await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
      await captureScreen(page, `detail-long-error${suffix}`);
    });

    test('empty library and Add sheet', async ({ page, phone }) => {
      await phone.signIn(user);
      await expect(page.getByRole('button', { name: 'Open WhatsApp' })).toBeVisible();
      await captureScreen(page, `library-empty${suffix}`);

      await pressButton(page, 'Add to library');
      await captureScreen(page, `add-item${suffix}`);
      await page.getByRole('textbox').fill('For Sunday https://kitchen.example/lemon-tart #recipe #baking');
      page.once('filechooser', (chooser) =>
        chooser.setFiles({ name: 'scan.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) }),
      );
      await pressButton(page, 'File');
      await expect(page.getByRole('alert')).toBeVisible();
      await captureScreen(page, `add-item-link${suffix}`);

      await page.evaluate(`deviceControls.setPermission('camera', 'denied')`);
      await pressButton(page, 'Camera');
      await captureScreen(page, `add-item-permission${suffix}`);
    });

    test('full library and rejected change', async ({ context, page, phone, server }) => {
      await phone.signIn(user);
      await expect(page.getByRole('button', { name: 'Open WhatsApp' })).toBeVisible();
      await context.setOffline(true);
      await addText(page, 'Ferry times https://ferries.example/cacilhas');
      await server.fillLibrary(user, 500);
      await context.setOffline(false);

      await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
      await captureScreen(page, `library-rejected${suffix}`);
      await pressButton(page, 'Review');
      await captureScreen(page, `library-rejected-review${suffix}`);
      await pressButton(page, 'Discard');
      await captureScreen(page, `library-rejected-discard${suffix}`);
      await page.getByRole('button', { name: 'Discard' }).last().click();

      await pressButton(page, 'Add to library');
      await captureScreen(page, `add-item-limit${suffix}`);
    });

    test('duplicate save', async ({ page, phone, server }) => {
      await server.saveLink(user, 'https://ferries.example/cacilhas', { createdAt: '2026-06-14T12:00:00.000Z' });
      await phone.signIn(user);

      await addText(page, 'https://ferries.example/cacilhas');
      await expect(page.getByText('You first saved this on')).toBeVisible();
      await captureScreen(page, `library-duplicate${suffix}`);
    });

    test('loading and error', async ({ page, phone }) => {
      const failRequests = await suspendRequests(page, 'sync/');

      await phone.signIn(user);
      await captureScreen(page, `library-loading${suffix}`);

      failRequests();
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
      await captureScreen(page, `library-error${suffix}`);
    });
  });
}
