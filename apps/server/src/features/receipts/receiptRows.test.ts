import { randomUUID } from 'node:crypto';
import type { ReceiptRow } from '@save-search/contract';
import { buildReceiptLines, startReceiptServer } from '../../../test/receiptServer.ts';
import type { TestUser } from '../../../test/testClient.ts';

const PROCESSING_ATTEMPT_COUNT = 4;

const server = await startReceiptServer();
afterAll(server.stop);

let user: TestUser;
beforeEach(async () => {
  user = await server.startScenario();
});

async function saveFailedPhoto() {
  server.setPhotoText(null);
  const item = await server.savePhoto(user);
  await server.runDelayedJobs(PROCESSING_ATTEMPT_COUNT);
  expect((await server.getItem(user, item.id)).status).toBe('failed');
  return item;
}

describe.each([
  ['loses the tag', { removedTags: ['receipt'] }, { addedTags: ['receipt'] }],
  ['is in Trash', { isDeleted: true }, { isDeleted: false }],
])('an item that %s', (_description, removal, restoration) => {
  it('is left out of the totals', async () => {
    const { automation, item } = await server.createTableWithRow(user);

    await server.editItem(user, item.id, removal);

    expect(await server.listMonths(user, automation)).toEqual([]);
  });

  it('has its edited cells when it returns', async () => {
    const { automation, item, row } = await server.createTableWithRow(user);
    await server.editRow(user, row, { amount: '20' });
    await server.editItem(user, item.id, removal);
    await server.runSchedules();

    await server.editItem(user, item.id, restoration);

    expect(await server.listRows(user, automation)).toMatchObject([{ id: row.id, amount: '20.00', edited: true }]);
  });
});

describe('editing', () => {
  it.each([
    [
      { amount: '7.50', merchant: null },
      { date: '2026-06-14', currency: 'EUR' },
    ],
    [
      { date: '2026-06-01', currency: 'GBP' },
      { amount: '18.40', merchant: 'Harbour Bakery' },
    ],
  ])('keeps the edit %j and fills the other cells when a retry reads the text', async (editedCells, extractedCells) => {
    const automation = await server.createAutomation(user);
    const item = await saveFailedPhoto();
    await server.editRow(user, (await server.listRows(user, automation))[0], editedCells);

    server.setPhotoText(buildReceiptLines().join('\n'));
    await server.callApi(user, 'POST', `/api/v1/items/${item.id}/retry`);
    await server.runJobs();

    expect(await server.listRows(user, automation)).toMatchObject([{ ...editedCells, ...extractedCells }]);
  });

  it.each([
    {},
    { amount: '0.00' },
    { amount: '-5' },
    { amount: '1.234' },
    { amount: '12345678901' },
    { amount: 18.4 },
    { date: '2026-02-30' },
    { date: '0000-01-01' },
    { currency: 'EURO' },
    { currency: 'ABC' },
    { currency: null },
  ])('refuses the edit %j and keeps the row', async (cells) => {
    const { automation, row } = await server.createTableWithRow(user);

    const response = await server.editRow(user, row, cells);

    expect(response.status).toBe(400);
    expect(await server.listRows(user, automation)).toEqual([row]);
  });
});

describe('flags', () => {
  function setConfidence(row: ReceiptRow, confidence: number) {
    return server.services.database.updateTable('receiptRows').set({ confidence }).where('id', '=', row.id).execute();
  }

  it.each([
    [0.59, 1],
    [0.6, 0],
  ])('at confidence %d flags %d rows', async (confidence, expectedCount) => {
    const { automation, row } = await server.createTableWithRow(user);

    await setConfidence(row, confidence);

    expect(await server.listRows(user, automation, 'filter=flagged')).toHaveLength(expectedCount);
    expect(await server.listAutomations(user)).toMatchObject([{ rowCount: 1, flaggedRowCount: expectedCount }]);
  });

  it('clears the flag of low confidence when the user confirms a cell', async () => {
    const { row } = await server.createTableWithRow(user);
    await setConfidence(row, 0.3);

    expect((await server.editRow(user, row, { amount: '18.40' })).body.isFlagged).toBe(false);
  });

  it.each(['date', 'amount'])('flags an edited row without its %s', async (cellName) => {
    const { row } = await server.createTableWithRow(user);

    expect((await server.editRow(user, row, { [cellName]: null })).body.isFlagged).toBe(true);
  });

  describe('a photo without text', () => {
    let automation;
    beforeEach(async () => {
      server.clock.setTime('2026-06-30T23:30:00Z');
      automation = await server.createAutomation(user);
      server.setPhotoText('');
      await server.savePhoto(user);
      await server.runJobs();
    });

    it('has a flagged row without a date or an amount', async () => {
      expect(await server.listRows(user, automation)).toMatchObject([
        { date: null, amount: null, currency: 'EUR', isFlagged: true },
      ]);
    });

    it('counts in the local month of its save', async () => {
      expect(await server.listMonths(user, automation)).toEqual([{ month: '2026-07', rowCount: 1, totals: [] }]);
    });
  });
});

describe('reading a table', () => {
  it('sums exact decimals by month and currency', async () => {
    await server.saveReceipt(user, { total: '10.10 GBP' });
    await server.saveReceipt(user, { total: '20.20 GBP' });
    await server.saveReceipt(user, { total: '24.00 EUR' });
    await server.saveReceipt(user, { total: '5.00 EUR', date: '2026-05-31' });

    expect(await server.listMonths(user, await server.createAutomation(user))).toEqual([
      {
        month: '2026-06',
        rowCount: 3,
        totals: [
          { currency: 'GBP', amount: '30.30' },
          { currency: 'EUR', amount: '24.00' },
        ],
      },
      { month: '2026-05', rowCount: 1, totals: [{ currency: 'EUR', amount: '5.00' }] },
    ]);
  });

  it('pages through the rows of a month whose dates are equal', async () => {
    const items = [await server.saveReceipt(user), await server.saveReceipt(user), await server.saveReceipt(user)];
    await server.saveReceipt(user, { date: '2026-05-31' });
    const automation = await server.createAutomation(user);

    const firstPage = await server.readTable(user, automation, 'rows?month=2026-06&limit=2');
    const lastPage = await server.readTable(
      user,
      automation,
      `rows?month=2026-06&limit=2&cursor=${firstPage.nextCursor}`,
    );

    const itemIds = [...firstPage.rows, ...lastPage.rows].map((row) => row.itemId);
    expect(itemIds.sort()).toEqual(items.map((item) => item.id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each(['next', `0000-01-01_${randomUUID()}`])('refuses an invalid cursor (%#)', async (cursor) => {
    const { id } = await server.createAutomation(user);

    expect((await server.sendRequest(user, 'GET', `/api/v1/automations/${id}/rows?cursor=${cursor}`)).status).toBe(400);
  });
});
