import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

it('pages through items with the same creation time', async () => {
  await server.fillLibrary(user, 3);

  const firstPage = await server.callApi(user, 'GET', '/api/v1/items?limit=2');
  const lastPage = await server.callApi(user, 'GET', `/api/v1/items?limit=2&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items].map((item) => item.title).sort()).toEqual([
    'Note 0',
    'Note 1',
    'Note 2',
  ]);
  expect(lastPage.nextCursor).toBeNull();
});

it.each([
  [{}, ['news.example/july', 'June']],
  [{ tag: 'HOME' }, ['June']],
  [{ type: 'link' }, ['news.example/july']],
  [{ source: 'import' }, []],
  [{ dateFrom: '2025-07-01T00:00:00Z' }, ['news.example/july']],
  [{ dateTo: '2025-07-01T00:00:00Z' }, ['June']],
])('filters by %j', async (filters, expectedTitles) => {
  await server.saveNote(user, 'June', { createdAt: '2025-06-15T00:00:00Z', tags: ['home'] });
  await server.saveLink(user, 'https://news.example/july', { createdAt: '2025-07-01T00:00:00Z' });

  expect((await server.listItems(user, filters)).map((item) => item.title)).toEqual(expectedTitles);
});
