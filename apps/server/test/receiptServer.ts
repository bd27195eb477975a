import { randomUUID } from 'node:crypto';
import type { Automation, ReceiptMonth, ReceiptRow } from '@save-search/contract';
import { createFakeAiService } from './fakeAiService.ts';
import { createImage } from './sampleFiles.ts';
import { createLinkedUser } from './testChat.ts';
import type { TestUser } from './testClient.ts';
import { startTestServer, type TestServer } from './testServer.ts';

/** Six days after the default date of `buildReceiptLines`. */
export const RECEIPT_SAVE_TIME = '2026-06-20T12:00:00Z';

export function buildReceiptLines({ merchant = 'Harbour Bakery', date = '2026-06-14', total = '18.40 EUR' } = {}) {
  return [merchant, '14 Quay Street', `Date ${date}`, `Bread ${total}`, `TOTAL ${total}`, `Card ${total}`];
}

function createTableClient(server: TestServer) {
  function createAutomation(user: TestUser, triggerTagName = 'receipt'): Promise<Automation> {
    return server.callApi(user, 'POST', '/api/v1/automations', { kind: 'receipt', triggerTagName });
  }

  async function listAutomations(user: TestUser): Promise<Automation[]> {
    return (await server.callApi(user, 'GET', '/api/v1/automations')).automations;
  }

  /** Runs the schedules first, which update the table. */
  async function readTable(user: TestUser, automation: Automation, resource: string) {
    await server.runSchedules();
    return server.callApi(user, 'GET', `/api/v1/automations/${automation.id}/${resource}`);
  }

  async function listRows(user: TestUser, automation: Automation, query = ''): Promise<ReceiptRow[]> {
    return (await readTable(user, automation, `rows?${query}`)).rows;
  }

  async function listRowItemIds(user: TestUser, automation: Automation) {
    return (await listRows(user, automation)).map((row) => row.itemId);
  }

  async function listMonths(user: TestUser, automation: Automation): Promise<ReceiptMonth[]> {
    return (await readTable(user, automation, 'months')).months;
  }

  function editRow(user: TestUser, row: ReceiptRow, cells: object) {
    return server.sendRequest(user, 'PATCH', `/api/v1/receipt-rows/${row.id}`, cells);
  }

  return { createAutomation, listAutomations, readTable, listRows, listRowItemIds, listMonths, editRow };
}

/** Starts a test server with a client for receipt tables, on which a test sets the result of OCR. */
export async function startReceiptServer() {
  const server = await startTestServer({ ai: { ...createFakeAiService(), recognizeText } });
  const tableClient = createTableClient(server);
  let photoText: string | null = '';

  /** Sets the clock to `RECEIPT_SAVE_TIME`, and returns a new premium user. */
  function startScenario() {
    server.clock.setTime(RECEIPT_SAVE_TIME);
    return createLinkedUser(server, { plan: 'premium', timezone: 'Europe/Lisbon' });
  }

  /** Sets the result of OCR for every photo. Null makes OCR fail. */
  function setPhotoText(text: string | null) {
    photoText = text;
  }

  async function recognizeText() {
    if (photoText === null) {
      throw new Error('OCR is unavailable');
    }
    return { text: photoText, alternateTexts: [], wordBoxes: [] };
  }

  /** Saves a photo with unique content, without processing it. */
  async function savePhoto(user: TestUser, tagNames = ['receipt']) {
    const image = Buffer.concat([await createImage(8, 8).jpeg().toBuffer(), Buffer.from(randomUUID())]);
    const item = await server.saveFile(user, image, 'receipt.jpg', 'image/jpeg');
    return server.editItem(user, item.id, { addedTags: tagNames });
  }

  async function saveReceipt(user: TestUser, fields = {}, tagNames = ['receipt']) {
    setPhotoText(buildReceiptLines(fields).join('\n'));
    const item = await savePhoto(user, tagNames);
    await server.runJobs();
    return item;
  }

  async function createTableWithRow(user: TestUser, fields = {}) {
    const automation = await tableClient.createAutomation(user);
    const item = await saveReceipt(user, fields);
    const [row] = await tableClient.listRows(user, automation);
    if (!row) {
      throw new Error(`Automation ${automation.id} has no row for item ${item.id}`);
    }
    return { automation, item, row };
  }

  return { ...server, ...tableClient, startScenario, setPhotoText, savePhoto, saveReceipt, createTableWithRow };
}
