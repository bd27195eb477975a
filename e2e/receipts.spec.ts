import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';
import { RECEIPTS } from '../apps/server/dev/demo/data/receipts.ts';
import { drawReceipt } from '../apps/server/dev/demo/drawing/drawReceipt.ts';
import { buildMediaMessage } from '../apps/server/dev/fakes/webhookMessages.ts';
import { buildTextPdf } from '../apps/server/test/sampleFiles.ts';
import { createLinkedUser } from '../apps/server/test/testChat.ts';
import { expect, test } from './support/fixtures.ts';

const PROCESSING_TIMEOUT = { timeout: 60_000 };

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('check 5: a receipt photo becomes a row, and the month total is the sum of its rows', async ({
  page,
  phone,
  server,
}) => {
  server.clock.setTime('2026-06-28T12:00:00Z');
  const user = await createLinkedUser(server, { plan: 'premium', timezone: 'Europe/Lisbon' });
  await phone.signIn(user);
  await phone.openDrawerScreen('Automations');
  await getButton(page, 'Start a receipts table').click();
  await getButton(page, 'Turn on').click();
  await expect(page.getByText('No receipts yet')).toBeVisible();

  for (const [date, receipt] of Object.entries({ '2026-06-14': RECEIPTS.florist, '2026-06-21': RECEIPTS.market })) {
    const mediaId = server.messenger.addMedia((await drawReceipt(receipt, DateTime.fromISO(date))).jpeg);
    await server.deliverMessage(
      buildMediaMessage({ from: user.messengerPhone, type: 'image', mediaId, mimeType: 'image/jpeg' }),
    );
  }

  await expect(getButton(page, /14 Jun Casa Verde 37\.75 EUR/i)).toBeVisible(PROCESSING_TIMEOUT);
  await expect(getButton(page, /21 Jun Mercado Sul 32\.15 EUR/i)).toBeVisible(PROCESSING_TIMEOUT);
  await expect(page.getByText('June 2026 · 2 receipts')).toBeVisible();
  await expect(page.getByRole('heading', { name: '€69.90' })).toBeVisible();
});

test.describe('a table with a receipt that has no date', () => {
  test.beforeEach(async ({ page, phone, server }) => {
    server.clock.setTime('2026-06-28T12:00:00Z');
    const user = await server.createUser({ plan: 'premium' });
    const pdf = buildTextPdf(['Harbour Bakery', '14 Quay Street', 'Bread 18.40 EUR', 'TOTAL 18.40 EUR']);
    const item = await server.saveFile(user, pdf, 'bakery.pdf', 'application/pdf');
    await server.editItem(user, item.id, { addedTags: ['receipt'] });
    await server.callApi(user, 'POST', '/api/v1/automations', { kind: 'receipt', triggerTagName: 'receipt' });
    await phone.signIn(user);
    await phone.openDrawerScreen('Automations');
    await getButton(page, /Receipts table/).click();
    await expect(page.getByText('1 receipt needs a check')).toBeVisible(PROCESSING_TIMEOUT);
  });

  test('a correction reaches the total and the export', async ({ page }) => {
    await getButton(page, /No date Harbour Bakery Check/).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('1,234');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Enter an amount above zero, like 18.40.')).toBeVisible();

    await page.getByRole('textbox', { name: 'Amount' }).fill('20,5');
    await getButton(page, 'View the receipt').click();
    await getButton(page, 'Close').click();
    await getButton(page, 'Date: Add date').click();
    await page.getByRole('dialog', { name: 'Date' }).getByRole('button', { name: 'Done' }).click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, '1 Jun Harbour Bakery 20.50 EUR')).toBeVisible();
    await expect(page.getByRole('heading', { name: '€20.50' })).toBeVisible();

    const download = page.waitForEvent('download');
    await getButton(page, 'Export table').click();
    await getButton(page, 'CSV file').click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain('2026-06-01,Harbour Bakery,20.50,EUR');
  });

  test('a failed save keeps what was typed', async ({ page, context }) => {
    await getButton(page, /No date Harbour Bakery/).click();
    await page.getByRole('textbox', { name: 'Merchant' }).fill('Quay Bakery');
    await context.setOffline(true);

    await getButton(page, 'Save').click();

    await expect(page.getByRole('dialog').getByText('This needs a connection.')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Merchant' })).toHaveValue('Quay Bakery');
  });

  test('deleting the automation returns to the empty list', async ({ page }) => {
    await getButton(page, 'Delete automation').click();
    await getButton(page, 'Delete').click();

    await expect(getButton(page, 'Start a receipts table')).toBeVisible();
  });
});
