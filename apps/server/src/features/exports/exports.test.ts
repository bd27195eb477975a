import { parse } from 'csv-parse/sync';
import { createScenario, PRIVATE_TEXT } from '../../../test/access/scenario.ts';
import { downloadFile } from '../../../test/downloadFile.ts';
import { createFakePageFetcher } from '../../../test/fakePageFetcher.ts';
import { readZipEntries } from '../../../test/readZipEntries.ts';
import { ARTICLE_PARAGRAPH, buildArticleHtml, createImage } from '../../../test/sampleFiles.ts';
import { startTestServer } from '../../../test/testServer.ts';

const jpeg = await createImage(400, 300).jpeg().toBuffer();
const pageFetcher = createFakePageFetcher({
  'https://kitchen.example/pasta': { body: buildArticleHtml({ body: '<img src="/lemon.jpg" alt="A lemon">' }) },
  'https://kitchen.example/lemon.jpg': { body: jpeg, contentType: 'image/jpeg' },
});
const server = await startTestServer({ pageFetcher });
afterAll(server.stop);

let user;
beforeEach(async () => {
  user = await server.createUser();
});

function exportJson() {
  return server.callApi(user, 'GET', '/api/v1/export?format=json');
}

async function exportCsvRows() {
  return parse(await server.callApi(user, 'GET', '/api/v1/export?format=csv'), { columns: true });
}

function downloadExport(format) {
  return downloadFile(`${server.url}/api/v1/export?format=${format}`, user);
}

async function exportZipEntries() {
  return readZipEntries(await downloadExport('zip'));
}

describe('JSON', () => {
  it('holds each item with its tag names', async () => {
    await server.saveNote(user, 'Buy stamps', { tags: ['errands', 'post'] });

    expect(await exportJson()).toMatchObject({
      formatVersion: 1,
      items: [{ type: 'text', title: 'Buy stamps', note: 'Buy stamps', tags: ['errands', 'post'], ocrText: null }],
    });
  });

  it('holds receipt rows and reminders', async () => {
    const { users, receiptRowId, reminderId } = await createScenario(server);
    user = users.owner;

    expect(await exportJson()).toMatchObject({
      receiptRows: [{ id: receiptRowId, merchant: PRIVATE_TEXT, currency: 'EUR' }],
      reminders: [{ id: reminderId, text: PRIVATE_TEXT, status: 'scheduled' }],
    });
  });

  it('omits items in Trash', async () => {
    const { id } = await server.saveNote(user, 'Buy stamps');
    await server.editItem(user, id, { isDeleted: true });

    expect((await exportJson()).items).toEqual([]);
  });

  it("omits other users' items", async () => {
    await server.saveNote(await server.createUser(), 'Private');

    expect((await exportJson()).items).toEqual([]);
  });

  it.each([400, 401])('holds each of %i items with equal dates once', async (itemCount) => {
    await server.fillLibrary(user, itemCount);

    const { items } = await exportJson();

    expect(items).toHaveLength(itemCount);
    expect(new Set(items.map((item) => item.id)).size).toBe(itemCount);
  });

  it('omits storage keys', async () => {
    await server.saveNote(user, 'Buy stamps');

    expect((await exportJson()).items[0]).not.toHaveProperty('mediaKey');
  });
});

describe('CSV', () => {
  it('has a byte order mark and a header for an empty library', async () => {
    expect((await downloadExport('csv')).toString()).toMatch(/^\uFEFFid,type,title,url,note,tags,.*\r\n$/);
  });

  it('preserves commas, quotes and line breaks', async () => {
    await server.saveNote(user, 'Milk, "oat"\nCrème', { tags: ['food', 'shop'] });

    expect(await exportCsvRows()).toMatchObject([{ note: 'Milk, "oat"\nCrème', tags: 'food, shop' }]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('writes the formula %s as text', async (formula) => {
    await server.saveNote(user, formula);

    expect(await exportCsvRows()).toMatchObject([{ title: `'${formula}`, note: `'${formula}` }]);
  });

  it('writes a negative coordinate as a number', async () => {
    const { id } = await server.saveNote(user, 'Jakarta');
    await server.updateItem(id, { lat: -6.2 });

    expect(await exportCsvRows()).toMatchObject([{ lat: '-6.2' }]);
  });
});

describe('ZIP', () => {
  it('holds a stored file at the path that its item names', async () => {
    await server.saveFile(user, jpeg, 'lemon.jpg');
    await server.runJobs();

    const entries = await exportZipEntries();

    expect(entries[JSON.parse(entries['library.json']).items[0].filePath]).toEqual(jpeg);
  });

  it('holds a file that is not processed yet', async () => {
    const { id } = await server.saveFile(user, jpeg, 'lemon.jpg');

    expect((await exportZipEntries())[`files/${id}/lemon.jpg`]).toEqual(jpeg);
  });

  it('replaces the path separators of a file name', async () => {
    const { id } = await server.saveFile(user, jpeg, '../1:2.jpg');

    expect(Object.keys(await exportZipEntries())).toEqual(['library.json', 'items.csv', `files/${id}/.._1_2.jpg`]);
  });

  it('holds an archive with its images', async () => {
    user = await server.createUser({ plan: 'premium' });
    const { id } = await server.saveLink(user, 'https://kitchen.example/pasta');
    await server.runJobs();

    const entries = await exportZipEntries();

    expect(entries[`archives/${id}/archive.md`].toString()).toContain(ARTICLE_PARAGRAPH);
    expect(Object.keys(entries)).toContainEqual(expect.stringMatching(`archives/${id}/image-\\d.jpg`));
  });

  it('completes when a stored file is missing', async () => {
    const { id } = await server.saveFile(user, jpeg, 'lemon.jpg');
    await server.runJobs();
    await server.services.mediaStore.deleteFiles(`${user.id}/${id}`);

    expect(Object.keys(await exportZipEntries())).toEqual(['library.json', 'items.csv']);
  });
});
