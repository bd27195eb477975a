// Operators' scripts depend on these paths and field names, so they are literals and not imports from the contract.
import { randomUUID } from 'node:crypto';
import { buildBookmarks } from '../../test/importFiles.ts';
import { startTestServer } from '../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);

let user;
beforeEach(async () => {
  user = await server.createUser({ plan: 'premium' });
  await server.saveNote(user, 'Buy stamps', { tags: ['errands'] });
});

describe('the stable routes', () => {
  const id = expect.any(String);

  it.each([
    ['/health', { status: 'ready' }],
    ['/api/v1/items?cursor=', { items: [{ id, type: 'text', note: 'Buy stamps' }], nextCursor: null }],
    ['/api/v1/search?q=errands', { results: [{ item: { id }, snippet: {} }], parsedQuery: {} }],
    ['/api/v1/tags', { tags: [{ id, name: 'errands', itemCount: 1 }] }],
    ['/api/v1/export?format=json', { items: [{ tags: ['errands'] }], receiptRows: [], reminders: [] }],
  ])('answer GET %s', async (path, expectedBody) => {
    expect(await server.callApi(user, 'GET', path)).toMatchObject(expectedBody);
  });

  it('create a session from the emailed token', async () => {
    await server.callApi(null, 'POST', '/api/v1/auth/magic-links', { email: user.email });
    const [, token] = server.emails.at(-1).text.match(/\/sign-in#token=(\S+)/);

    const session = await server.callApi(null, 'POST', '/api/v1/auth/sessions', {
      token,
      locale: 'en',
      timezone: 'UTC',
    });

    expect(session).toMatchObject({ sessionToken: expect.any(String), user: { id: user.id } });
  });

  it("save a link with the client's ID", async () => {
    const link = { id: randomUUID(), type: 'link', url: 'https://news.example/story' };

    expect(await server.callApi(user, 'POST', '/api/v1/items', link)).toMatchObject(link);
  });

  it('report the counts of an import', async () => {
    const upload = await server.callApi(
      user,
      'POST',
      '/api/v1/imports?source=bookmarks',
      Buffer.from(buildBookmarks(1)),
    );
    await server.runJobs();

    const job = await server.callApi(user, 'GET', `/api/v1/imports/${upload.id}`);

    expect(job).toMatchObject({ id: upload.id, status: 'done', total: 1, imported: 1, skipped: 0 });
  });

  it.each([
    ['POST', '/api/v1/messenger/link-codes', 200],
    ['DELETE', '/api/v1/account', 204],
  ])('accept %s %s with a JSON content type and no body', async (method, path, expectedStatus) => {
    const headers = { authorization: `Bearer ${user.sessionToken}`, 'content-type': 'application/json' };

    expect((await fetch(server.url + path, { method, headers })).status).toBe(expectedStatus);
  });
});

describe('the OpenAPI document', () => {
  async function readOperation(method: string, path: string) {
    const { paths, security } = await server.callApi(null, 'GET', '/api/v1/openapi.json');
    return { security, ...paths[path][method] };
  }

  it.each([
    ['get', '/health', []],
    ['post', '/api/v1/auth/sessions', []],
    ['get', '/api/v1/items', [{ sessionToken: [] }]],
    ['post', '/api/v1/desktop/items', [{ desktopToken: [] }]],
  ])('gives %s %s the security requirements %j', async (method, path, expectedRequirements) => {
    expect((await readOperation(method, path)).security).toEqual(expectedRequirements);
  });

  it('describes the error response of a route', async () => {
    const { responses } = await readOperation('get', '/api/v1/tags');

    expect(responses.default.content['application/json'].schema.required).toEqual(['error']);
  });

  it('gives a 204 response no content', async () => {
    expect((await readOperation('delete', '/api/v1/account')).responses[204]).not.toHaveProperty('content');
  });
});
