import { randomUUID } from 'node:crypto';
import { buildBookmarks, buildZip, wrapBookmarks } from '../../apps/server/test/importFiles.ts';
import { chooseImportFile } from '../support/chooseImportFile.ts';
import { pressButton, pressRow } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureScreen } from './support/captureScreen.ts';
import { PHONE_SIZES } from './support/phoneSizes.ts';

const REPEATED_LINKS = `
  <DT><A HREF="https://kitchen.example/weeknight-shakshuka">Weeknight shakshuka</A>
  <DT><A HREF="https://travel.example/portugal/quiet-beaches-near-lisbon">Ten quiet beaches within an hour of Lisbon, and how to reach them by train</A>`;
const MIXED_BOOKMARKS =
  buildBookmarks(40) + wrapBookmarks(`${REPEATED_LINKS.repeat(2)}<DT><A HREF="javascript:print()">Print</A>`);
const BOOKMARKS_FILE = { sourceName: 'Browser bookmarks', name: 'bookmarks.html', content: MIXED_BOOKMARKS };

/** The row has no queued job, so it stays in its state. */
function insertImport(server, user, columns) {
  const row = { id: randomUUID(), ownerId: user.id, createdAt: server.clock.getNow(), ...columns };
  return server.services.database.insertInto('importJobs').values(row).execute();
}

for (const { suffix, viewport } of PHONE_SIZES) {
  test.describe(`at ${viewport.width} px`, () => {
    test.use({ viewport });
    let user;

    test.beforeEach(async ({ server, phone }) => {
      user = await server.createUser();
      await phone.signIn(user);
    });

    test('progress and instructions', async ({ page, phone, server }) => {
      await insertImport(server, user, {
        source: 'pocket',
        status: 'running',
        total: 1820,
        imported: 1204,
        skipped: 37,
      });
      await insertImport(server, user, {
        source: 'bookmarks',
        fileName: 'bookmarks.html',
        status: 'done',
        total: 10,
        imported: 8,
        skipped: 2,
      });
      await phone.openDrawerScreen('Import');
      await expect(page.getByText('68%')).toBeVisible();
      await captureScreen(page, `import-running${suffix}`);

      await pressRow(page, 'A WhatsApp chat');
      await expect(page.getByRole('button', { name: 'Choose file' })).toBeVisible();
      await captureScreen(page, `import-instructions${suffix}`);

      await page.evaluate(() => window.deviceControls.setPermission('files', 'denied'));
      await pressButton(page, 'Choose file');
      await expect(page.getByText('No access to your files')).toBeVisible();
      await captureScreen(page, `import-permission-denied${suffix}`);
    });

    test('result', async ({ page, phone, server }) => {
      await server.fillLibrary(user, 470);
      await phone.openDrawerScreen('Import');
      await chooseImportFile(page, BOOKMARKS_FILE);
      await expect(page.getByText("12 saves didn't fit")).toBeVisible();
      await captureScreen(page, `import-over-limit${suffix}`);

      await pressRow(page, 'Import finished');
      await expect(page.getByText('https://kitchen.example/weeknight-shakshuka')).toBeAttached();
      await captureScreen(page, `import-detail${suffix}`);
    });

    test('upload and errors', async ({ page, phone, context }) => {
      const truncatedZip = (await buildZip({ 'part_000000.csv': MIXED_BOOKMARKS })).subarray(0, 200);
      await phone.openDrawerScreen('Import');
      const heldRoute = new Promise((resolve) => page.route('**/api/v1/imports?*', resolve, { times: 1 }));
      await chooseImportFile(page, { sourceName: 'Pocket', name: 'pocket.zip', content: truncatedZip });
      await expect(page.getByText('Keep the app open')).toBeVisible();
      await captureScreen(page, `import-uploading${suffix}`);

      await (await heldRoute).abort();
      await context.setOffline(true);
      await expect(page.getByText("The upload didn't finish")).toBeVisible();
      await captureScreen(page, `import-offline${suffix}`);

      await context.setOffline(false);
      await pressButton(page, 'Retry');
      await expect(page.getByText('This file is damaged')).toBeVisible();
      await captureScreen(page, `import-failed${suffix}`);

      await page.getByText('This file is damaged').click();
      await expect(page.getByRole('button', { name: 'Try another file' })).toBeVisible();
      await captureScreen(page, `import-detail-failed${suffix}`);
    });
  });
}
