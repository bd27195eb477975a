import { randomUUID } from 'node:crypto';
import { FREE_ITEM_LIMIT, MAX_NOTE_LENGTH, MAX_PAGE_BYTES } from '@save-search/contract';
import { createFakePageFetcher } from '../../../test/fakePageFetcher.ts';
import { buildReadyNoteColumns, type TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { buildLinkContent } from '../items/itemDrafts.ts';
import { applyPageCapture } from './pageCaptures.ts';

const PAGE_URL = 'https://news.example/story';
const PAYWALLED_URL = 'https://news.example/paywalled';
const REFUSED_URL = 'https://news.example/refused';
const TOKEN_PATH = '/api/v1/desktop/token';

function buildArticleHtml(paragraphCount: number, lastSentence: string) {
  const paragraph =
    '<p>The keepers climbed the lighthouse every evening, trimmed the wick, and wound the clockwork.</p>';
  return `<title>The last keepers</title><article>${paragraph.repeat(paragraphCount)}<p>${lastSentence}</p></article>`;
}
const TEASER_HTML = buildArticleHtml(8, 'The story continues for members.');
const FULL_HTML = buildArticleHtml(30, 'The lamp went dark in October.');

const pages = { [PAYWALLED_URL]: { body: TEASER_HTML }, [REFUSED_URL]: { statusCode: 403, body: '' } };
const server = await startTestServer({ pageFetcher: createFakePageFetcher(pages) });
afterAll(server.stop);

async function createDesktopUser(columns = {}) {
  const user = await server.createUser(columns);
  const { token } = await server.callApi(user, 'GET', TOKEN_PATH);
  return { ...user, token };
}

function savePage(token: string, body: object, query = '') {
  return server.sendRequest({ sessionToken: token }, 'POST', `/api/v1/desktop/items${query}`, body);
}

describe('the desktop token', () => {
  it('is the same at every read', async () => {
    const user = await createDesktopUser();

    expect(await server.callApi(user, 'GET', TOKEN_PATH)).toEqual({
      token: user.token,
      pageUrl: `${server.url}/desktop`,
    });
  });

  it('matches in any letter case and spacing', async () => {
    const user = await createDesktopUser();

    const response = await savePage(user.token.toLowerCase().replaceAll('-', ' '), { url: PAGE_URL });

    expect(response.status).toBe(200);
  });

  it('is revoked by its replacement', async () => {
    const user = await createDesktopUser();

    await server.callApi(user, 'POST', TOKEN_PATH);

    expect((await savePage(user.token, { url: PAGE_URL })).status).toBe(401);
  });

  it('is replaced by a token that can save', async () => {
    const user = await createDesktopUser();

    const { token: newToken } = await server.callApi(user, 'POST', TOKEN_PATH);

    expect((await savePage(newToken, { url: PAGE_URL })).status).toBe(200);
  });

  it.each(['/api/v1/items', '/api/v1/account', TOKEN_PATH])('cannot read %s', async (path) => {
    const { token } = await createDesktopUser();

    expect((await server.sendRequest({ sessionToken: token }, 'GET', path)).status).toBe(401);
  });
});

describe('a desktop save', () => {
  it('keeps the title, selection, note, tags and source', async () => {
    const user = await createDesktopUser();
    const save = { url: PAGE_URL, title: 'A story', selection: ' A quote ', note: 'For Ana', tags: ['coast'] };

    await savePage(user.token, save, '?source=bookmarklet');

    expect(await server.listItems(user)).toMatchObject([
      { url: PAGE_URL, title: 'A story', note: 'A quote\n\nFor Ana', tags: [{ name: 'coast' }], source: 'bookmarklet' },
    ]);
  });

  it('reads the article from the captured HTML', async () => {
    const user = await createDesktopUser();

    await savePage(user.token, { url: PAYWALLED_URL, html: FULL_HTML });
    await server.runJobs();

    const [item] = await server.listItems(user);
    expect(item.articleText).toContain('The lamp went dark');
  });

  it('reports when a duplicate was first saved', async () => {
    const user = await createDesktopUser();
    const item = await server.saveLink(user, PAGE_URL);

    const { body } = await savePage(user.token, { url: PAGE_URL });

    expect(body).toEqual({ isDuplicate: true, createdAt: item.createdAt });
  });

  it('is refused at the limit of the free plan', async () => {
    const user = await createDesktopUser();
    await server.fillLibrary(user, FREE_ITEM_LIMIT);

    const { body } = await savePage(user.token, { url: PAGE_URL });

    expect(body.error.code).toBe('item_limit_reached');
  });

  it.each([
    ['invalid_request', { url: 'chrome://settings' }],
    ['note_too_long', { url: PAGE_URL, selection: 'a'.repeat(MAX_NOTE_LENGTH), note: 'b' }],
    ['file_too_large', { url: PAGE_URL, html: 'a'.repeat(MAX_PAGE_BYTES + 1) }],
  ])('is refused with %s', async (code, save) => {
    const user = await createDesktopUser();

    expect((await savePage(user.token, save)).body.error.code).toBe(code);
  });
});

describe('a link that is saved again with its HTML', () => {
  afterEach(() => server.runDelayedJobs());

  async function saveAgain(user: TestUser & { token: string }, url: string, html: string) {
    await server.runJobs();
    await savePage(user.token, { url, html });
    await server.runJobs();
    const [item] = await server.listItems(user);
    return item;
  }

  it.each([PAYWALLED_URL, REFUSED_URL])('gains the article of %s', async (url) => {
    const user = await createDesktopUser();
    await server.saveLink(user, url);

    const item = await saveAgain(user, url, FULL_HTML);

    expect(item).toMatchObject({
      status: 'ready',
      processingError: null,
      articleText: expect.stringContaining('The lamp went dark'),
    });
  });

  it('gains the permanent copy on the premium plan', async () => {
    const user = await createDesktopUser({ plan: 'premium' });
    await server.saveLink(user, PAYWALLED_URL);

    const item = await saveAgain(user, PAYWALLED_URL, FULL_HTML);

    const archive = await server.services.mediaStore.readFile(`${user.id}/${item.id}/archive.md`);
    expect(archive.toString()).toContain('The lamp went dark');
  });

  async function captureBeforeProcessing(user: TestUser & { token: string }) {
    await savePage(user.token, { url: PAYWALLED_URL, html: FULL_HTML });
    const capture = await server.services.database.selectFrom('pageCaptures').select('id').executeTakeFirstOrThrow();
    await applyPageCapture(server.services, { ownerId: user.id, captureId: capture.id }, 1);
  }

  it('waits for the queued fetch of the first save', async () => {
    const user = await createDesktopUser();
    const { id } = await server.saveLink(user, PAYWALLED_URL);

    await captureBeforeProcessing(user);

    expect(await server.getItem(user, id)).toMatchObject({ status: 'received', articleText: null });
  });

  it('gains the article after it has waited for the first save', async () => {
    const user = await createDesktopUser();
    const { id } = await server.saveLink(user, PAYWALLED_URL);
    await captureBeforeProcessing(user);

    await server.runDelayedJobs(2);

    expect((await server.getItem(user, id)).articleText).toContain('The lamp went dark');
  });

  it("keeps the text that came from a site's API", async () => {
    const user = await createDesktopUser();
    const url = 'https://www.youtube.com/watch?v=1';
    const { id } = await server.saveLink(user, url);
    await server.runJobs();
    await server.updateItem(id, { articleText: 'Knife skills' });

    expect(await saveAgain(user, url, `<meta name="description" content="Enjoy the videos you love">`)).toMatchObject({
      articleText: 'Knife skills',
    });
  });

  it('does not wait for the backlog of an import', async () => {
    const user = await createDesktopUser();
    const link = { ...buildLinkContent(PAYWALLED_URL), id: randomUUID(), source: 'import', status: 'received' };
    // The row has no job, like an item of a batch that is not expanded yet.
    const row = { ...buildReadyNoteColumns(user, server.clock.getNow()), ...link };
    await server.services.database.insertInto('items').values(row).execute();

    await savePage(user.token, { url: PAYWALLED_URL, html: FULL_HTML });
    await server.runDelayedJobs(2);

    expect((await server.getItem(user, link.id)).articleText).toContain('The lamp went dark');
  });

  it('keeps a longer article', async () => {
    const user = await createDesktopUser();
    await savePage(user.token, { url: PAGE_URL, html: FULL_HTML });

    const item = await saveAgain(user, PAGE_URL, TEASER_HTML);

    expect(item.articleText).toContain('The lamp went dark');
  });

  it('does not keep the HTML', async () => {
    const user = await createDesktopUser();
    await server.saveLink(user, PAYWALLED_URL);

    await saveAgain(user, PAYWALLED_URL, FULL_HTML);

    expect(await server.services.database.selectFrom('pageCaptures').select('id').execute()).toEqual([]);
  });
});
