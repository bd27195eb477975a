import { downloadFile } from '../../../test/downloadFile.ts';
import { readZipEntries } from '../../../test/readZipEntries.ts';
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
  return downloadFile(`${server.url}/api/v1/automations/${automation.id}/export?format=${format}`, user);
}

it('writes CSV with ISO dates, plain decimals and escaped formulas', async () => {
  const content = await exportFormulaRow('csv');

  expect(content.toString()).toBe("\uFEFFDate,Merchant,Amount,Currency,Status\r\n2026-06-14,'=1+1 Café,18.40,EUR,\r\n");
});

describe('XLSX', () => {
  let entries: Record<string, Buffer>;
  beforeEach(async () => {
    entries = await readZipEntries(await exportFormulaRow('xlsx'));
  });
  const readXml = (name: string) => entries[`xl/${name}.xml`].toString();

  it.each([
    ['the date 2026-06-14', /<c r="A2" s="\d+"><v>46187<\/v>/],
    ['the amount', /<c r="C2" s="\d+"><v>18.4<\/v>/],
  ])('has %s as a formatted number', (_description, expectedCell) => {
    expect(readXml('worksheets/sheet1')).toMatch(expectedCell);
  });

  it('has a formula as text', () => {
    expect(readXml('worksheets/sheet1')).toMatch(/<c r="B2" t="s"><v>/);
    expect(readXml('sharedStrings')).toContain('>=1+1 Café<');
  });

  it('has the totals on a second sheet', () => {
    expect(readXml('worksheets/sheet2')).toMatch(/<c r="B2" s="\d+"><v>18.4<\/v>/);
  });
});
