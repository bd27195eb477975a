import { jest } from '@jest/globals';
import { parseHTML } from 'linkedom';
import { publishFile } from '../../../../test/publishFile.ts';
import { buildTextPdf, buildVideo, buildVoiceNote, createImage } from '../../../../test/sampleFiles.ts';
import { startTestServer } from '../../../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => jest.restoreAllMocks());

async function readPage(path: string) {
  return parseHTML(await server.callApi(null, 'GET', path)).document;
}

function getOpenGraphValue(document: Document, name: string) {
  return document.querySelector(`meta[property="og:${name}"]`).getAttribute('content');
}

async function readFilePage(content: Buffer, fileName: string, mimeType: string) {
  return readPage((await publishFile(server, content, fileName, mimeType)).pagePath);
}

describe('a public page', () => {
  it('has Open Graph tags with an image that loads', async () => {
    const owner = await server.createUser();
    const photo = await server.saveFile(owner, await createImage(40, 30).jpeg().toBuffer(), 'coast.jpg');
    await server.runJobs();
    await server.editItem(owner, photo.id, { title: 'The coast' });

    const document = await readPage(await server.publishItem(owner, photo.id));

    expect(getOpenGraphValue(document, 'title')).toBe('The coast');
    expect((await fetch(getOpenGraphValue(document, 'image'))).headers.get('content-type')).toBe('image/jpeg');
  });

  it("shows an article's excerpt and source link, and not its end", async () => {
    const owner = await server.createUser();
    const { id } = await server.saveLink(owner, 'https://news.example/story');
    await server.updateItem(id, { articleText: `Opening. ${'Middle. '.repeat(100)}Conclusion.` });

    const article = (await readPage(await server.publishItem(owner, id))).querySelector('article');

    expect(article.textContent).toContain('Opening.');
    expect(article.textContent).not.toContain('Conclusion.');
    expect(article.querySelector('a').href).toBe('https://news.example/story');
  });

  it('omits the user name and password of a source URL', async () => {
    const owner = await server.createUser();
    const { id } = await server.saveLink(owner, 'https://ana:secret@news.example/story');

    const page = await server.callApi(null, 'GET', await server.publishItem(owner, id));

    expect(page).toContain('href="https://news.example/story"');
    expect(page).not.toContain('secret');
  });

  it.each([
    ['Lentil soup #recipe #diet', 'Lentil soup'],
    ['Lentil soup #diet\n\nAdd lemon', 'Lentil soup\n\nAdd lemon'],
    ['Lentil soup #diet\nAdd lemon', 'Lentil soup\nAdd lemon'],
    ['#diet #recipe\n\nLentil soup', 'Lentil soup'],
    ['Lentil soup #diet, #recipe', 'Lentil soup'],
    [`${'a'.repeat(70)} #diet #recipes-to-try`, 'a'.repeat(70)],
    ['Lentil soup for table #42', 'Lentil soup for table #42'],
  ])('shows the note %j without its trailing tags', async (note, expectedText) => {
    const owner = await server.createUser();
    const { id } = await server.saveNote(owner, note, { tags: ['recipe', 'diet'] });

    const document = await readPage(await server.publishItem(owner, id));

    expect(document.querySelector('.note p').textContent).toBe(expectedText);
    expect(document.toString()).not.toContain('diet');
  });

  it("hides a note's trailing tags after one of them is removed from the item", async () => {
    const owner = await server.createUser();
    const { id } = await server.saveNote(owner, 'Lentil soup #diet #recipe', { tags: ['diet', 'recipe'] });
    await server.editItem(owner, id, { removedTags: ['recipe'] });

    const document = await readPage(await server.publishItem(owner, id));

    expect(document.toString()).not.toContain('diet');
  });

  it('plays a voice note as AAC', async () => {
    const document = await readFilePage(buildVoiceNote(1), 'memo.ogg', 'audio/ogg');

    const response = await fetch(document.querySelector('audio').getAttribute('src'));

    expect(response.headers.get('content-type')).toBe('audio/mp4');
  });

  it('plays a video', async () => {
    const document = await readFilePage(buildVideo({ hasAudio: false }), 'coast.mkv', '');

    const response = await fetch(document.querySelector('video').getAttribute('src'));

    expect(response.status).toBe(200);
  });

  it('offers a document as a download', async () => {
    const document = await readFilePage(buildTextPdf(['Rental agreement']), 'lease.pdf', 'application/pdf');

    const response = await fetch(document.querySelector('a[download]').getAttribute('href'));

    expect(response.headers.get('content-disposition')).toBe('attachment; filename="lease.pdf"');
  });

  it('withholds an image whose metadata cannot be removed', async () => {
    const truncatedJpeg = (await createImage(40, 30).jpeg().toBuffer()).subarray(0, 40);

    const document = await readFilePage(truncatedJpeg, 'coast.jpg', 'image/jpeg');

    expect(document.querySelector('article a')).toBeNull();
  });

  it('lists a large tag in pages', async () => {
    const owner = await server.createUser();
    await server.fillLibrary(owner, 50);
    await Promise.all((await server.listItems(owner)).map((item) => server.addAutomaticTag(owner, item.id, 'ideas')));
    const { slug } = await server.shareTag(owner, 'ideas', { mode: 'link' });

    const firstPage = await readPage(`/t/${slug}`);
    const secondPage = await readPage(firstPage.querySelector('a[rel=next]').getAttribute('href'));

    expect(firstPage.querySelectorAll('h2')).toHaveLength(48);
    expect(secondPage.querySelectorAll('h2')).toHaveLength(2);
  });

  describe("with markup in the user's text", () => {
    const markup = '"></title><script>a()</script>';
    let pathsByPage;
    beforeAll(async () => {
      const owner = await server.createUser();
      const note = await server.saveNote(owner, markup, { tags: [markup] });
      const link = await server.saveLink(owner, `https://news.example/?q=${markup}`, { tags: [markup] });
      await server.updateItem(link.id, { title: markup, articleText: markup });
      const { slug } = await server.shareTag(owner, markup, { mode: 'link' });
      const { inviteToken } = await server.createTeam(owner, [], markup);
      const notePath = await server.publishItem(owner, note.id);

      pathsByPage = {
        note: notePath,
        tag: `/t/${slug}`,
        article: `/t/${slug}/${link.id}`,
        invitation: `/join/${inviteToken}`,
      };
    });

    it.each(['note', 'tag', 'article', 'invitation'])('shows it as text on the %s page', async (pageName) => {
      const document = await readPage(pathsByPage[pageName]);

      expect(document.querySelector('script')).toBeNull();
      expect(document.querySelector('h1').textContent).toContain(markup);
    });
  });

  it.each(['/p/unknown', '/t/unknown', '/t/unknown/not-a-uuid', '/join/unknown', '/p/%00'])(
    'answers %s with the "not found" page',
    async (path) => {
      const response = await server.sendRequest(null, 'GET', path);

      expect(response).toMatchObject({ status: 404, body: expect.stringContaining('Page not found') });
    },
  );
});

it('shows a page for a server error', async () => {
  jest.spyOn(server.services.database, 'selectFrom').mockImplementationOnce(() => {
    throw new Error('Connection lost');
  });

  const response = await server.sendRequest(null, 'GET', '/t/abcdefghij');

  expect(response).toMatchObject({ status: 500, body: expect.stringContaining('Something went wrong on our side') });
});
