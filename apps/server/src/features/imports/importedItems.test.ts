import { downloadFile } from '../../../test/downloadFile.ts';
import { createFakePageFetcher } from '../../../test/fakePageFetcher.ts';
import { createImportClient } from '../../../test/importClient.ts';
import { buildBookmarks, buildZip, wrapBookmarks } from '../../../test/importFiles.ts';
import { buildArticleHtml, createImage } from '../../../test/sampleFiles.ts';
import { startTestServer } from '../../../test/testServer.ts';

const pageFetcher = createFakePageFetcher({
  'https://kitchen.example/pasta': { body: buildArticleHtml() },
  'https://gone.example/': { statusCode: 404, body: '<title>Not found</title>' },
});
const server = await startTestServer({ pageFetcher });
const { uploadFile, getImport, importFile } = createImportClient(server);
afterAll(server.stop);

let user;
beforeEach(async () => {
  user = await server.createUser();
});

function buildChat(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => `3/14/25, 9:06 PM - Alex: Note ${index}`).join('\n');
}

function getTagNames(item) {
  return item.tags.map((tag) => tag.name).sort();
}

describe('with the job queue', () => {
  it('counts links that are already saved as skipped', async () => {
    await server.saveLink(user, 'https://example.com/3');
    await server.saveLink(user, 'http://www.example.com/7?utm_source=mail');
    const { id } = await uploadFile(user, buildBookmarks(10));

    await server.runJobs();

    expect(await getImport(user, id)).toMatchObject({
      status: 'done',
      total: 10,
      imported: 8,
      skipped: 2,
      overLimit: 0,
    });
  });

  it('processes every item of a batch that waits as one job', async () => {
    await uploadFile(user, buildChat(21));

    await server.runJobs();

    expect((await server.listItems(user)).map((item) => item.status)).toEqual(Array(21).fill('ready'));
  });

  describe('a batch whose owner has another running import', () => {
    let otherImportId;

    function setOtherImportStatus(status) {
      return server.services.database
        .updateTable('importJobs')
        .set({ status })
        .where('id', '=', otherImportId)
        .execute();
    }

    async function findImportedNote() {
      return (await server.listItems(user)).find((item) => item.type === 'text');
    }

    beforeEach(async () => {
      otherImportId = (await uploadFile(user, buildBookmarks(1))).id;
      await server.runJobs();
      await setOtherImportStatus('running');
      await uploadFile(user, buildChat(21));
      await server.runJobs();
    });

    it('is not processed', async () => {
      expect(await findImportedNote()).toMatchObject({ status: 'received' });
    });

    it('is processed after that import ends', async () => {
      await setOtherImportStatus('done');

      await server.runDelayedJobs();

      expect(await findImportedNote()).toMatchObject({ status: 'ready' });
    });
  });

  it.each([
    ['keeps the imported title of a dead link', 'https://gone.example/', 'Old recipe', 'Old recipe'],
    ['keeps the imported title of a renamed bookmark', 'https://kitchen.example/pasta', 'For Friday', 'For Friday'],
    [
      "gives an untitled link its page's title",
      'https://kitchen.example/pasta',
      'https://kitchen.example/pasta',
      'Lemon pasta',
    ],
  ])('%s', async (_description, url, importedTitle, expectedTitle) => {
    await uploadFile(user, wrapBookmarks(`<DT><A HREF="${url}">${importedTitle}</A>`));

    await server.runJobs();

    expect(await server.listItems(user)).toMatchObject([{ title: expectedTitle }]);
  });

  it("stores a chat's photo with its caption", async () => {
    const jpeg = await createImage(40, 30).jpeg().toBuffer();
    const transcript = '3/14/25, 9:06 PM - Alex: IMG-1.jpg (file attached)\nLunch';
    await uploadFile(user, await buildZip({ 'Chat.txt': transcript, 'IMG-1.jpg': jpeg }));

    await server.runJobs();

    const [item] = await server.listItems(user);
    expect(item).toMatchObject({ type: 'photo', note: 'Lunch', status: 'ready' });
    expect(await downloadFile(item.mediaUrl)).toEqual(jpeg);
  });
});

describe('items', () => {
  it('are searchable before their pages are fetched', async () => {
    await importFile(user, wrapBookmarks('<DT><A HREF="https://example.com">Night trains</A>'));

    const { results } = await server.callApi(user, 'GET', '/api/v1/search?q=trains');

    expect(results).toMatchObject([{ item: { title: 'Night trains', source: 'import', status: 'received' } }]);
  });

  it('keep their date, note and highlights', async () => {
    const link = '<DT><A HREF="https://example.com" ADD_DATE="1700000000">A</A>';

    await importFile(user, wrapBookmarks(`${link}<DD>Mine<DD><blockquote>Theirs</blockquote>`));

    expect(await server.listItems(user)).toMatchObject([
      { createdAt: '2023-11-14T22:13:20.000Z', note: 'Mine\n\n“Theirs”' },
    ]);
  });

  it('keep a new highlight through an offline edit of the note', async () => {
    const { id } = await server.saveLink(user, 'https://example.com', { note: 'Mine' });
    await importFile(user, wrapBookmarks('<DT><A HREF="https://example.com">A</A><DD><blockquote>Theirs</blockquote>'));

    const editedItem = await server.editItem(user, id, { note: 'Edited', baseNote: 'Mine' });

    expect(editedItem.note).toBe('Edited\n\n“Theirs”');
  });

  it("have the user's own directories as tags", async () => {
    await importFile(
      user,
      wrapBookmarks(`<DT><H3 PERSONAL_TOOLBAR_FOLDER="true">Bar</H3><DL><p><DT><H3>Travel</H3><DL><p>
        <DT><A HREF="https://example.com" TAGS="trains">A</A></DL><p></DL><p>`),
    );

    expect((await server.listItems(user)).map(getTagNames)).toEqual([['Travel', 'trains']]);
  });

  it('have a long title and a long tag shortened', async () => {
    await importFile(
      user,
      wrapBookmarks(`<DT><A HREF="https://example.com" TAGS="${'t'.repeat(41)}">${'a'.repeat(501)}</A>`),
    );

    expect(await server.listItems(user)).toMatchObject([
      { title: `${'a'.repeat(499)}…`, tags: [{ name: `${'t'.repeat(39)}…` }] },
    ]);
  });

  it('gain the note and tags of a duplicate', async () => {
    const { id } = await server.saveLink(user, 'https://example.com', { note: 'First', tags: ['a'] });

    await importFile(user, wrapBookmarks('<DT><A HREF="https://example.com" TAGS="b">A</A><DD>Second'));

    const item = await server.getItem(user, id);
    expect([item.note, getTagNames(item)]).toEqual(['First\n\nSecond', ['a', 'b']]);
  });

  it("keep the user's edits when the file is imported again", async () => {
    const html = wrapBookmarks('<DT><A HREF="https://example.com" TAGS="old">A</A><DD>Old note');
    await importFile(user, html);
    const [{ id }] = await server.listItems(user);
    await server.editItem(user, id, { note: 'New note', removedTags: ['old'] });
    server.clock.advanceTime(60_000);

    await importFile(user, html);

    expect(await server.getItem(user, id)).toMatchObject({ note: 'New note', tags: [] });
  });

  it('are created only for the new messages of a later chat export', async () => {
    const transcript = '3/14/25, 9:06 PM - Alex: Buy stamps\n';
    await importFile(user, transcript);

    const job = await importFile(user, `${transcript}3/15/25, 9:06 PM - Alex: Buy stamps`);

    expect(job).toMatchObject({ source: 'whatsapp', imported: 1, skipped: 1 });
  });
});
