import { text } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { startReceiptServer } from '../../../test/receiptServer.ts';
import type { TestUser } from '../../../test/testClient.ts';

const server = await startReceiptServer();
afterAll(server.stop);

let user: TestUser;
beforeEach(async () => {
  user = await server.startScenario();
});

async function exportFormulaRow(format: string) {
  const { automation, row } = await server.createTableWithRow(user);
  await server.editRow(user, row, { merchant: '=1+1 Café' });
  const response = await fetch(`${server.url}/api/v1/automations/${automation.id}/export?format=${format}`, {
    headers: { authorization: `Bearer ${user.sessionToken}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

async function readZipEntries(content: Buffer) {
  const zip = await fromBufferPromise(content);
  const entries: Record<string, string> = {};
  for await (const entry of zip.eachEntry()) {
    entries[entry.fileName] = await text(await zip.openReadStreamPromise(entry));
  }
  return entries;
}

it('writes CSV with ISO dates, plain decimals and escaped formulas', async () => {
  const content = await exportFormulaRow('csv');

  expect(content.toString()).toBe("\uFEFFDate,Merchant,Amount,Currency,Status\r\n2026-06-14,'=1+1 Café,18.40,EUR,\r\n");
});

it('writes XLSX with date and number cells, and a formula as text', async () => {
  const entries = await readZipEntries(await exportFormulaRow('xlsx'));

  const sheet = entries['xl/worksheets/sheet1.xml'];
  // 46187 is the serial number of 2026-06-14.
  expect(sheet).toMatch(/<c r="A2" s="\d+"><v>46187<\/v>/);
  expect(sheet).toMatch(/<c r="B2" t="s"><v>/);
  expect(sheet).toMatch(/<c r="C2" s="\d+"><v>18.4<\/v>/);
  expect(entries['xl/sharedStrings.xml']).toContain('>=1+1 Café<');
  expect(entries['xl/worksheets/sheet2.xml']).toMatch(/<c r="B2" s="\d+"><v>18.4<\/v>/);
});
