import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { jest } from '@jest/globals';
import { buildBookmarks, buildZip, wrapBookmarks } from '../../../test/importFiles.ts';
import { createFakePageFetcher } from '../../../test/fakePageFetcher.ts';
import { buildArticleHtml, createImage } from '../../../test/sampleFiles.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { runImportStep } from './runImport.ts';

const pageFetcher = createFakePageFetcher({
  'https://kitchen.example/pasta': { body: buildArticleHtml() },
  'https://gone.example/': { statusCode: 404, body: '<title>Not found</title>' },
});
const server = await startTestServer({ pageFetcher });
afterAll(server.stop);

let user;
beforeEach(async () => {
  user = await server.createUser();
});
afterEach(() => jest.restoreAllMocks());

function uploadFile(content) {
  return server.callApi(user, 'POST', '/api/v1/imports?source=bookmarks&fileName=export', Buffer.from(content));
}

function buildChat(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => `3/14/25, 9:06 PM - Alex: Note ${index}`).join('\n');
}

function getImport(id) {
  return server.callApi(user, 'GET', `/api/v1/imports/${id}`);
}

function runStep(id, attempt = 1) {
  return runImportStep(server.services, { id, ownerId: user.id }, attempt);
}

/** Runs the import's own steps and no other job, so its items stay unprocessed. */
async function completeImport(id) {
  let job;
  do {
    await runStep(id);
    job = await getImport(id);
  } while (job.status === 'running');
  return job;
}

async function importFile(content) {
  return completeImport((await uploadFile(content)).id);
}

function listImportDirectories() {
  return readdir(server.services.mediaStore.getPath(`${user.id}/imports`));
}

function getTagNames(item) {
  return item.tags.map((tag) => tag.name).sort();
}

describe('with the job queue', () => {
  it('counts links that are already saved as skipped', async () => {
    await server.saveLink(user, 'https://example.com/3');
    await server.saveLink(user, 'http://www.example.com/7?utm_source=mail');
    const { id } = await uploadFile(buildBookmarks(10));

    await server.runJobs();

    expect(await getImport(id)).toMatchObject({ status: 'done', total: 10, imported: 8, skipped: 2, overLimit: 0 });
  });

  it('processes every item of a batch that waits as one job', async () => {
    await uploadFile(buildChat(21));

    await server.runJobs();

    expect((await server.listItems(user)).map((item) => item.status)).toEqual(Array(21).fill('ready'));
  });

  it('postpones the processing of a batch until the imports of its owner end', async () => {
    const { id } = await uploadFile(buildBookmarks(1));
    await server.runJobs();
    const updateImport = server.services.database.updateTable('importJobs').where('id', '=', id);
    await updateImport.set({ status: 'running' }).execute();
    await uploadFile(buildChat(21));
    const findNote = async () => (await server.listItems(user)).find((item) => item.type === 'text');

    await server.runJobs();
    expect(await findNote()).toMatchObject({ status: 'received' });

    await updateImport.set({ status: 'done' }).execute();
    await server.runDelayedJobs();
    expect(await findNote()).toMatchObject({ status: 'ready' });
  });

  it.each([
    ['a dead link', 'https://gone.example/', 'Old recipe', 'Old recipe'],
    ['a renamed bookmark', 'https://kitchen.example/pasta', 'For Friday', 'For Friday'],
    ['an untitled link', 'https://kitchen.example/pasta', 'https://kitchen.example/pasta', 'Lemon pasta'],
  ])('titles %s', async (_description, url, importedTitle, expectedTitle) => {
    await uploadFile(wrapBookmarks(`<DT><A HREF="${url}">${importedTitle}</A>`));

    await server.runJobs();

    expect(await server.listItems(user)).toMatchObject([{ title: expectedTitle }]);
  });

  it("stores a chat's photo with its caption", async () => {
    const jpeg = await createImage(40, 30).jpeg().toBuffer();
    const transcript = '3/14/25, 9:06 PM - Alex: IMG-1.jpg (file attached)\nLunch';
    await uploadFile(await buildZip({ 'Chat.txt': transcript, 'IMG-1.jpg': jpeg }));

    await server.runJobs();

    const [item] = await server.listItems(user);
    expect(item).toMatchObject({ type: 'photo', note: 'Lunch', status: 'ready' });
    expect(Buffer.from(await (await fetch(item.mediaUrl)).arrayBuffer())).toEqual(jpeg);
  });
});

describe('items', () => {
  it('are searchable before their pages are fetched', async () => {
    await importFile(wrapBookmarks('<DT><A HREF="https://example.com">Night trains</A>'));

    const { results } = await server.callApi(user, 'GET', '/api/v1/search?q=trains');

    expect(results).toMatchObject([{ item: { title: 'Night trains', source: 'import', status: 'received' } }]);
  });

  it('keep their date, note and highlights', async () => {
    const link = '<DT><A HREF="https://example.com" ADD_DATE="1700000000">A</A>';

    await importFile(wrapBookmarks(`${link}<DD>Mine<DD><blockquote>Theirs</blockquote>`));

    expect(await server.listItems(user)).toMatchObject([
      { createdAt: '2023-11-14T22:13:20.000Z', note: 'Mine\n\n“Theirs”' },
    ]);
  });

  it("have the user's own directories as tags", async () => {
    await importFile(
      wrapBookmarks(`<DT><H3 PERSONAL_TOOLBAR_FOLDER="true">Bar</H3><DL><p><DT><H3>Travel</H3><DL><p>
        <DT><A HREF="https://example.com" TAGS="trains">A</A></DL><p></DL><p>`),
    );

    expect((await server.listItems(user)).map(getTagNames)).toEqual([['Travel', 'trains']]);
  });

  it('have a long title and a long tag shortened', async () => {
    await importFile(
      wrapBookmarks(`<DT><A HREF="https://example.com" TAGS="${'t'.repeat(41)}">${'a'.repeat(501)}</A>`),
    );

    expect(await server.listItems(user)).toMatchObject([
      { title: `${'a'.repeat(499)}…`, tags: [{ name: `${'t'.repeat(39)}…` }] },
    ]);
  });

  it('gain the note and tags of a duplicate', async () => {
    const { id } = await server.saveLink(user, 'https://example.com', { note: 'First', tags: ['a'] });

    await importFile(wrapBookmarks('<DT><A HREF="https://example.com" TAGS="b">A</A><DD>Second'));

    const item = await server.getItem(user, id);
    expect([item.note, getTagNames(item)]).toEqual(['First\n\nSecond', ['a', 'b']]);
  });

  it("keep the user's edits when the file is imported again", async () => {
    const html = wrapBookmarks('<DT><A HREF="https://example.com" TAGS="old">A</A><DD>Old note');
    await importFile(html);
    const [{ id }] = await server.listItems(user);
    await server.editItem(user, id, { note: 'New note', removedTags: ['old'] });
    server.clock.advanceTime(60_000);

    await importFile(html);

    expect(await server.getItem(user, id)).toMatchObject({ note: 'New note', tags: [] });
  });

  it('are created only for the new messages of a later chat export', async () => {
    const transcript = '3/14/25, 9:06 PM - Alex: Buy stamps\n';
    await importFile(transcript);

    const job = await importFile(`${transcript}3/15/25, 9:06 PM - Alex: Buy stamps`);

    expect(job).toMatchObject({ source: 'whatsapp', imported: 1, skipped: 1 });
  });
});

describe('skipped records', () => {
  it('are listed with their reasons', async () => {
    const link = '<DT><A HREF="https://example.com">Home</A>';
    const { id } = await importFile(wrapBookmarks(`<DT><A HREF="javascript:print()">Print</A>${link}${link}`));

    const { records } = await server.callApi(user, 'GET', `/api/v1/imports/${id}/skipped-records`);

    expect(records).toMatchObject([
      { reason: 'invalid_url', title: 'Print', url: 'javascript:print()' },
      { reason: 'duplicate', title: 'Home', url: 'https://example.com' },
    ]);
  });

  it('continue on the next page', async () => {
    const { id } = await importFile(wrapBookmarks('<DT><A HREF="place:recent">Recent</A>'.repeat(101)));
    const path = `/api/v1/imports/${id}/skipped-records?reason=invalid_url`;

    const { nextCursor } = await server.callApi(user, 'GET', path);

    expect(await server.callApi(user, 'GET', `${path}&cursor=${nextCursor}`)).toMatchObject({
      records: [{ recordIndex: 100 }],
      nextCursor: null,
    });
  });

  it('include an attachment over 25 MB', async () => {
    const transcript = '3/14/25, 9:06 PM - Alex: Film.mp4 (file attached)';

    const job = await importFile(
      await buildZip({ 'Chat.txt': transcript, 'Film.mp4': Buffer.alloc(25 * 2 ** 20 + 1) }),
    );

    expect(job.skipCounts).toEqual([{ reason: 'file_too_large', recordCount: 1 }]);
  });
});

describe('the free plan', () => {
  beforeEach(() => server.fillLibrary(user, 498));

  it('takes the newest records that fit', async () => {
    const job = await importFile(buildBookmarks(300));

    expect(job).toMatchObject({ status: 'done', imported: 2, skipped: 0, overLimit: 298 });
    expect(await server.listItems(user, { source: 'import' })).toMatchObject([
      { title: 'Page 299' },
      { title: 'Page 298' },
    ]);
  });

  it('adds the other records after an upgrade', async () => {
    await importFile(buildBookmarks(5));
    await server.updateUser(user, { plan: 'premium' });

    expect(await importFile(buildBookmarks(5))).toMatchObject({ imported: 3, skipped: 2, overLimit: 0 });
  });
});

describe('faults', () => {
  it('counts each record once when two workers run the same steps', async () => {
    const { id } = await uploadFile(buildBookmarks(260));

    await Promise.all([runStep(id), runStep(id)]);
    await Promise.all([runStep(id), runStep(id)]);

    expect(await completeImport(id)).toMatchObject({ total: 260, imported: 260, skipped: 0 });
    expect(await server.callApi(user, 'GET', '/api/v1/account')).toMatchObject({ itemCount: 260 });
  });

  it('continues after the media store refuses a write', async () => {
    const zip = await buildZip({ 'Chat.txt': '3/14/25, 9:06 PM - Alex: a.txt (file attached)', 'a.txt': 'Socks' });
    const { id } = await uploadFile(zip);
    jest.spyOn(server.services.mediaStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(runStep(id)).rejects.toThrow('ENOSPC');

    expect(await completeImport(id)).toMatchObject({ status: 'done', imported: 1 });
  });

  it('fails after five attempts at a step', async () => {
    const { id } = await uploadFile(buildBookmarks(1));

    await runStep(id, 6);

    expect(await getImport(id)).toMatchObject({ status: 'failed', errorCode: 'import_failed' });
  });

  it.each([
    ['unknown_format', 'Dear diary'],
    ['no_records', buildBookmarks(0)],
    ['too_many_records', `url,time_added\n${'x,1\n'.repeat(100_001)}`],
  ])('fails with %s', async (errorCode, content) => {
    expect(await importFile(content)).toMatchObject({ status: 'failed', errorCode, total: 0 });
  });

  it('refuses a declared length over 500 MB without reading the body', async () => {
    const headers = { authorization: `Bearer ${user.sessionToken}`, 'content-length': 500 * 2 ** 20 + 1 };
    const upload = request(`${server.url}/api/v1/imports?source=pocket`, { method: 'POST', headers });
    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(413);
  });
});

describe('the uploaded file', () => {
  it.each([
    ['succeeds', buildBookmarks(1)],
    ['fails', 'Dear diary'],
  ])('is deleted when the import %s', async (_outcome, content) => {
    await importFile(content);

    expect(await listImportDirectories()).toEqual([]);
  });

  it('is deleted when the account is deleted first', async () => {
    const { id } = await uploadFile(buildBookmarks(1));
    await server.updateUser(user, { deletionRequestedAt: server.clock.getNow() });

    await runStep(id);

    expect(await listImportDirectories()).toEqual([]);
  });
});
