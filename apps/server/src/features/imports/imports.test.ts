import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { jest } from '@jest/globals';
import { createImportClient } from '../../../test/importClient.ts';
import { buildBookmarks, buildZip, wrapBookmarks } from '../../../test/importFiles.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
const { uploadFile, getImport, runStep, completeImport, importFile } = createImportClient(server);
afterAll(server.stop);

let user;
beforeEach(async () => {
  user = await server.createUser();
});
afterEach(() => jest.restoreAllMocks());

function listImportDirectories() {
  return readdir(server.services.mediaStore.getPath(`${user.id}/imports`));
}

describe('skipped records', () => {
  it('are listed with their reasons', async () => {
    const link = '<DT><A HREF="https://example.com">Home</A>';
    const { id } = await importFile(user, wrapBookmarks(`<DT><A HREF="javascript:print()">Print</A>${link}${link}`));

    const { records } = await server.callApi(user, 'GET', `/api/v1/imports/${id}/skipped-records`);

    expect(records).toMatchObject([
      { reason: 'invalid_url', title: 'Print', url: 'javascript:print()' },
      { reason: 'duplicate', title: 'Home', url: 'https://example.com' },
    ]);
  });

  it('continue on the next page', async () => {
    const { id } = await importFile(user, wrapBookmarks('<DT><A HREF="place:recent">Recent</A>'.repeat(101)));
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
      user,
      await buildZip({ 'Chat.txt': transcript, 'Film.mp4': Buffer.alloc(25 * 2 ** 20 + 1) }),
    );

    expect(job.skipCounts).toEqual([{ reason: 'file_too_large', recordCount: 1 }]);
  });
});

describe('the free plan', () => {
  beforeEach(() => server.fillLibrary(user, 498));

  it('takes the newest records that fit', async () => {
    const job = await importFile(user, buildBookmarks(300));

    expect(job).toMatchObject({ status: 'done', imported: 2, skipped: 0, overLimit: 298 });
    expect(await server.listItems(user, { source: 'import' })).toMatchObject([
      { title: 'Page 299' },
      { title: 'Page 298' },
    ]);
  });

  it('adds the other records after an upgrade', async () => {
    await importFile(user, buildBookmarks(5));
    await server.updateUser(user, { plan: 'premium' });

    expect(await importFile(user, buildBookmarks(5))).toMatchObject({ imported: 3, skipped: 2, overLimit: 0 });
  });
});

describe('faults', () => {
  it('counts each record once when two workers run the same steps', async () => {
    const { id } = await uploadFile(user, buildBookmarks(260));

    await Promise.all([runStep(user, id), runStep(user, id)]);
    await Promise.all([runStep(user, id), runStep(user, id)]);

    expect(await completeImport(user, id)).toMatchObject({ total: 260, imported: 260, skipped: 0 });
    expect(await server.getAccount(user)).toMatchObject({ itemCount: 260 });
  });

  it('continues after the media store refuses a write', async () => {
    const zip = await buildZip({ 'Chat.txt': '3/14/25, 9:06 PM - Alex: a.txt (file attached)', 'a.txt': 'Socks' });
    const { id } = await uploadFile(user, zip);
    jest.spyOn(server.services.mediaStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(runStep(user, id)).rejects.toThrow('ENOSPC');

    expect(await completeImport(user, id)).toMatchObject({ status: 'done', imported: 1 });
  });

  it('fails after five attempts at a step', async () => {
    const { id } = await uploadFile(user, buildBookmarks(1));

    await runStep(user, id, 6);

    expect(await getImport(user, id)).toMatchObject({ status: 'failed', errorCode: 'import_failed' });
  });

  it.each([
    ['unknown_format', 'Dear diary'],
    ['no_records', buildBookmarks(0)],
    ['too_many_records', `url,time_added\n${'x,1\n'.repeat(100_001)}`],
  ])('fails with %s', async (errorCode, content) => {
    expect(await importFile(user, content)).toMatchObject({ status: 'failed', errorCode, total: 0 });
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
    await importFile(user, content);

    expect(await listImportDirectories()).toEqual([]);
  });

  it('is deleted when the account is deleted first', async () => {
    const { id } = await uploadFile(user, buildBookmarks(1));
    await server.updateUser(user, { deletionRequestedAt: server.clock.getNow() });

    await runStep(user, id);

    expect(await listImportDirectories()).toEqual([]);
  });
});

describe('a later export', () => {
  const buildCsv = (highlights) =>
    `id,title,note,excerpt,url,folder,tags,created,highlights\n1,Dal,Mine,,https://a.example/,,cooking,,"${highlights}"`;
  beforeEach(() => importFile(user, buildCsv('Highlight:One')));

  it('adds only its new highlight to the note', async () => {
    await importFile(user, buildCsv('Highlight:One\nHighlight:Two'));

    expect(await server.listItems(user)).toMatchObject([{ note: 'Mine\n\n“One”\n\n“Two”' }]);
  });

  it.each([
    ['a.example', 1],
    ['new.example', 2],
  ])('gives a link to %s the current name of a renamed tag', async (host, itemCount) => {
    const { id } = await server.getTag(user, 'cooking');
    await server.callApi(user, 'PATCH', `/api/v1/tags/${id}`, { name: 'meals' });

    await importFile(user, buildCsv('Highlight:One').replace('a.example', host));

    expect(await server.listTags(user)).toMatchObject([{ name: 'meals', itemCount }]);
  });
});

it('leaves a note with trailing spaces unchanged when its chat is imported again', async () => {
  const note = 'Shopping list \n\nmilk \n\neggs';
  await importFile(user, `3/14/25, 9:06 PM - Alex: ${note}`);

  await importFile(user, `3/14/25, 9:06 PM - Alex: ${note}`);

  expect(await server.listItems(user)).toMatchObject([{ note }]);
});
