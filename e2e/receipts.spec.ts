import { DateTime } from 'luxon';
import { RECEIPTS } from '../apps/server/dev/demo/data/receipts.ts';
import { drawReceipt } from '../apps/server/dev/demo/drawing/drawReceipt.ts';
import { buildTextPdf } from '../apps/server/test/sampleFiles.ts';
import { createLinkedUser } from '../apps/server/test/testChat.ts';
import { downloadFile, getButton, pressButton } from './support/controls.ts';
import { expect, PROCESSING_TIMEOUT, test } from './support/fixtures.ts';

test('acceptance 5: a receipt photo becomes a row, and the month total is the sum of its rows', async ({
  page,
  phone,
  server,
}) => {
  await phone.setTime(new Date('2026-06-28T12:00:00Z'));
  const user = await createLinkedUser(server, { plan: 'premium', timezone: 'Europe/Lisbon' });
  await phone.signIn(user);
  await phone.openDrawerScreen('Automations');
  await pressButton(page, 'Start a receipts table');
  await pressButton(page, 'Turn on');
  await expect(page.getByText('No receipts yet')).toBeVisible();

  for (const [date, receipt] of Object.entries({ '2026-06-14': RECEIPTS.florist, '2026-06-21': RECEIPTS.market })) {
    const { jpeg } = await drawReceipt(receipt, DateTime.fromISO(date));
    await server.deliverMedia(user, jpeg, { type: 'image', mimeType: 'image/jpeg' });
  }

  await expect(getButton(page, /14 Jun Casa Verde 37\.75 EUR/i)).toBeVisible(PROCESSING_TIMEOUT);
  await expect(getButton(page, /21 Jun Mercado Sul 32\.15 EUR/i)).toBeVisible(PROCESSING_TIMEOUT);
  await expect(page.getByText('June 2026 · 2 receipts')).toBeVisible();
  await expect(page.getByRole('heading', { name: '€69.90' })).toBeVisible();
});

test.describe('a table with a receipt that has no date', () => {
  test.beforeEach(async ({ page, phone, server }) => {
    await phone.setTime(new Date('2026-06-28T12:00:00Z'));
    const user = await server.createUser({ plan: 'premium' });
    const pdf = buildTextPdf(['Harbour Bakery', '14 Quay Street', 'Bread 18.40 EUR', 'TOTAL 18.40 EUR']);
    const item = await server.saveFile(user, pdf, 'bakery.pdf', 'application/pdf');
    await server.editItem(user, item.id, { addedTags: ['receipt'] });
    await server.callApi(user, 'POST', '/api/v1/automations', { kind: 'receipt', triggerTagName: 'receipt' });
    await phone.signIn(user);
    await phone.openDrawerScreen('Automations');
    await pressButton(page, /Receipts table/);
    await expect(page.getByText('1 receipt needs a check')).toBeVisible(PROCESSING_TIMEOUT);
  });

  test('an ambiguous amount is refused', async ({ page }) => {
    await pressButton(page, /No date Harbour Bakery Check/);
    await page.getByRole('textbox', { name: 'Amount' }).fill('1,234');

    await pressButton(page, 'Save');

    await expect(page.getByText('Enter an amount above zero, like 18.40.')).toBeVisible();
  });

  test('a corrected amount reaches the total', async ({ page }) => {
    await pressButton(page, /No date Harbour Bakery Check/);
    await page.getByRole('textbox', { name: 'Amount' }).fill('20,5');

    await pressButton(page, 'Save');

    await expect(page.getByRole('heading', { name: '€20.50' })).toBeVisible();
  });

  test('an added date reaches the row', async ({ page }) => {
    await pressButton(page, /No date Harbour Bakery Check/);
    await pressButton(page, 'Date: Add date');
    await page.getByRole('dialog', { name: 'Date' }).getByRole('button', { name: 'Done' }).click();

    await pressButton(page, 'Save');

    await expect(getButton(page, '1 Jun Harbour Bakery 18.40 EUR')).toBeVisible();
  });

  test('viewing the receipt keeps what was typed', async ({ page }) => {
    await pressButton(page, /No date Harbour Bakery Check/);
    await page.getByRole('textbox', { name: 'Amount' }).fill('20,5');

    await pressButton(page, 'View the receipt');
    await pressButton(page, 'Close');

    await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('20,5');
  });

  test('the CSV export has the row', async ({ page }) => {
    await pressButton(page, 'Export table');

    const { content } = await downloadFile(getButton(page, 'CSV file'));

    expect(content).toContain('Harbour Bakery,18.40,EUR');
  });

  test('a failed save keeps what was typed', async ({ page, context }) => {
    await pressButton(page, /No date Harbour Bakery/);
    await page.getByRole('textbox', { name: 'Merchant' }).fill('Quay Bakery');
    await context.setOffline(true);

    await pressButton(page, 'Save');

    await expect(page.getByRole('dialog').getByText('This needs a connection.')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Merchant' })).toHaveValue('Quay Bakery');
  });

  test('deleting the automation returns to the empty list', async ({ page }) => {
    await pressButton(page, 'Delete automation');
    await pressButton(page, 'Delete');

    await expect(getButton(page, 'Start a receipts table')).toBeVisible();
  });
});
