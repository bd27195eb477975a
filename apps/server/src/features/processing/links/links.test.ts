import { randomUUID } from 'node:crypto';
import { startLoopbackServer } from '../../../../test/loopbackServer.ts';
import { ARTICLE_PARAGRAPH, buildArticleHtml, buildTextPdf, createImage } from '../../../../test/sampleFiles.ts';
import { startTestServer } from '../../../../test/testServer.ts';
import { createHttpPageFetcher } from '../../../adapters/web/httpPageFetcher.ts';
import { runAsUser } from '../../../database/database.ts';
import { buildLinkContent } from '../../items/itemDrafts.ts';
import { saveItem } from '../../items/saveItem.ts';

const image = await createImage(300, 200).png().toBuffer();
let routes;
let requestedPaths;
let now = new Date();

const site = await startLoopbackServer(async (request, response) => {
  requestedPaths.push(request.url);
  const {
    status = 200,
    headers = { 'content-type': 'text/html' },
    body,
    onRequest,
  } = routes[request.url] ?? { status: 404 };
  await onRequest?.();
  response.writeHead(status, headers).end(body);
});
const server = await startTestServer({
  pageFetcher: createHttpPageFetcher({ allowedAddresses: ['127.0.0.1'] }),
  clock: { getNow: () => now },
});
afterAll(() => Promise.all([server.stop(), site.stop()]));

/** Makes one attempt at every queued job, in a new window of the per-host rate limit. */
async function runNextAttempts(attemptCount) {
  for (let attempt = 1; attempt <= attemptCount; attempt += 1) {
    now = new Date(now.getTime() + 1000);
    await server.runDelayedJobs();
  }
}

let user;
beforeEach(async () => {
  user = await server.createUser();
  routes = { '/pasta': { body: buildArticleHtml() }, '/lemon.png': { body: image } };
  requestedPaths = [];
});

async function saveLink(path, fields = {}) {
  const draft = { ...buildLinkContent(site.url + path), id: randomUUID(), source: 'app', createdAt: now, ...fields };
  await runAsUser(server.services.database, user.id, (transaction) => saveItem(transaction, user, draft, now));
  return draft.id;
}

async function processLink(path, fields) {
  const itemId = await saveLink(path, fields);
  await runNextAttempts(1);
  return server.getItem(user, itemId);
}

describe('articles', () => {
  const head = '<meta property="og:image" content="/lemon.png">';

  it('stores the title, site, image, reading time and text', async () => {
    routes['/pasta'].body = buildArticleHtml({ head });

    expect(await processLink('/pasta')).toMatchObject({
      status: 'ready',
      title: 'Lemon pasta',
      siteName: 'The Kitchen',
      thumbnailUrl: expect.any(String),
      aspectRatio: 1.5,
      readingMinutes: 1,
      articleText: Array(6).fill(ARTICLE_PARAGRAPH).join('\n\n'),
    });
  });

  it('is searchable by its text before its image arrives', async () => {
    let response;
    routes['/pasta'].body = buildArticleHtml({ head });
    routes['/lemon.png'].onRequest = async () => {
      response = await server.sendRequest(user, 'GET', '/api/v1/search?q=ladle');
    };

    await processLink('/pasta');

    expect(response.body.results).toHaveLength(1);
  });

  it('is ready although its image is missing', async () => {
    routes = { '/pasta': { body: buildArticleHtml({ head }) } };

    expect(await processLink('/pasta')).toMatchObject({ status: 'ready', thumbnailUrl: null });
  });

  it('follows a short link and keeps the saved URL', async () => {
    routes['/s'] = { status: 301, headers: { location: '/pasta' } };

    expect(await processLink('/s')).toMatchObject({ title: 'Lemon pasta', url: `${site.url}/s` });
  });

  it("gets the page's title when the user clears a title chosen before processing", async () => {
    const itemId = await saveLink('/pasta');
    await server.editItem(user, itemId, { title: 'Dinner' });
    await runNextAttempts(1);

    expect(await server.editItem(user, itemId, { title: '' })).toMatchObject({ title: 'Lemon pasta' });
  });

  it('reads captured HTML without a request', async () => {
    const item = await processLink('/paywalled', { pendingFile: Buffer.from(buildArticleHtml()) });

    expect(item.articleText).toContain(ARTICLE_PARAGRAPH);
    expect(requestedPaths).toEqual([]);
  });

  it('deletes captured HTML without an article although the fetch fails', async () => {
    routes['/intranet'] = { status: 403 };

    const item = await processLink('/intranet', { pendingFile: Buffer.from('<html><body></body></html>') });

    const pendingFiles = server.services.database.selectFrom('pendingFiles').select('itemId');
    expect(item.status).toBe('failed');
    expect(await pendingFiles.where('itemId', '=', item.id).execute()).toEqual([]);
  });

  it.each([
    ['a bot check', { body: `<title>Just a moment...</title><p>${'Checking your connection. '.repeat(9)}` }],
    ['a login form', { body: '<title>Members</title><form><input type="password"></form>' }],
    ['a redirect to a consent page', { status: 302, headers: { location: '/consent' } }],
  ])('stores neither title nor text of %s', async (_description, route) => {
    routes = { '/story': route, '/consent': { body: buildArticleHtml() } };

    expect(await processLink('/story')).toMatchObject({ status: 'ready', title: '127.0.0.1/story', articleText: null });
  });
});

describe('archives', () => {
  const requestArchive = (reader, itemId) => server.sendRequest(reader, 'GET', `/api/v1/items/${itemId}/archive`);

  it('stores none on the free plan', async () => {
    const { id } = await processLink('/pasta');

    expect((await requestArchive(user, id)).status).toBe(404);
  });

  describe('on premium', () => {
    let itemId;
    beforeEach(async () => {
      user = await server.createUser({ plan: 'premium' });
      const body =
        '<h2>Serving</h2><p>Eat it <em>hot</em>.</p><img alt="A lemon" data-src="/lemon.png"><img src="/gone.png">';
      routes['/pasta'].body = buildArticleHtml({ body });
      itemId = (await processLink('/pasta')).id;
    });

    it('stores markdown that refers only to stored images', async () => {
      const { markdown } = (await requestArchive(user, itemId)).body;

      expect(markdown.split(ARTICLE_PARAGRAPH).at(-1).trim()).toBe(
        '## Serving\n\nEat it _hot_.\n\n![A lemon](image-1.jpg)',
      );
    });

    it('serves the images after the site is gone', async () => {
      routes = {};

      const { imageUrls } = (await requestArchive(user, itemId)).body;

      expect((await server.sendRequest(null, 'GET', imageUrls['image-1.jpg'])).status).toBe(200);
    });

    it('hides the archive from another user', async () => {
      expect((await requestArchive(await server.createUser(), itemId)).status).toBe(404);
    });
  });
});

describe('links to files', () => {
  const text = 'Attention spans of carrier pigeons in urban settings';
  beforeEach(() => {
    routes['/My%20Paper.pdf'] = { headers: { 'content-type': 'application/octet-stream' }, body: buildTextPdf([text]) };
  });

  it('turns a PDF link into a document', async () => {
    expect(await processLink('/My%20Paper.pdf')).toMatchObject({
      type: 'document',
      status: 'ready',
      title: 'My Paper.pdf',
      documentText: text,
      mediaUrl: expect.any(String),
    });
  });

  it('turns an image link into a photo', async () => {
    expect(await processLink('/lemon.png')).toMatchObject({ type: 'photo', status: 'ready', aspectRatio: 1.5 });
  });

  it('still detects the link as a duplicate', async () => {
    const { id } = await processLink('/lemon.png');

    expect(await server.saveLink(user, `${site.url}/lemon.png`)).toMatchObject({ id });
  });

  it("downloads a PDF although the extension captured the browser's viewer", async () => {
    const pendingFile = Buffer.from('<html><body><embed type="application/pdf" src="about:blank"></body></html>');

    expect(await processLink('/My%20Paper.pdf', { pendingFile })).toMatchObject({ documentText: text });
  });
});

describe('unavailable pages', () => {
  it.each([
    ['page_unavailable', { status: 404 }],
    ['page_too_large', { body: Buffer.alloc(10 * 1024 * 1024 + 1) }],
  ])('fails on the first attempt with %s', async (processingError, route) => {
    routes['/pasta'] = route;

    expect(await processLink('/pasta')).toMatchObject({ status: 'failed', processingError });
  });

  it.each([429, 503])('retries after status %i', async (status) => {
    routes['/pasta'].status = status;
    const { id } = await processLink('/pasta');
    routes['/pasta'].status = 200;

    await runNextAttempts(1);

    expect(await server.getItem(user, id)).toMatchObject({ status: 'ready', title: 'Lemon pasta' });
  });
});

describe('imported links', () => {
  async function importLinks(linkCount, route) {
    for (let index = 0; index < linkCount; index += 1) {
      routes[`/${index}`] = route;
      await saveLink(`/${index}`, { source: 'import' });
    }
  }
  afterEach(() => runNextAttempts(2));

  it('keeps the imported title of a dead link', async () => {
    expect(await processLink('/gone', { source: 'import', title: 'Old recipe' })).toMatchObject({
      status: 'failed',
      title: 'Old recipe',
    });
  });

  it.each([
    [1, 2],
    [3, 5],
  ])('within %i seconds, requests only %i of five pages of one host', async (secondCount, requestCount) => {
    await importLinks(5, { status: 204 });

    await runNextAttempts(secondCount);

    expect(requestedPaths).toHaveLength(requestCount);
  });

  it('does not limit a new save from the same host', async () => {
    await importLinks(3, { status: 204 });
    await runNextAttempts(1);
    const itemId = await saveLink('/pasta');

    await server.runJobs();

    expect(await server.getItem(user, itemId)).toMatchObject({ status: 'ready' });
  });

  it('makes four attempts at each page, however often it is deferred', async () => {
    await importLinks(3, { status: 503 });

    await runNextAttempts(10);

    expect(requestedPaths).toHaveLength(12);
  });
});
