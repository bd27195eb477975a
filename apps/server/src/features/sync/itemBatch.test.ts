import { randomUUID } from 'node:crypto';
import type { Item } from '@save-search/contract';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);

let user: TestUser;
let item: Item;
beforeEach(async () => {
  user = await server.createUser();
  item = await server.saveNote(user, 'Buy stamps', { tags: ['work'] });
});

async function readBatch(ids: string[]) {
  return (await server.callApi(user, 'POST', '/api/v1/sync/items', { ids })).items;
}

it('omits a missing item from a batch', async () => {
  expect(await readBatch([item.id, randomUUID()])).toEqual([item]);
});

it("omits another user's item from a batch", async () => {
  const foreignItem = await server.saveNote(await server.createUser(), 'Private');

  expect(await readBatch([item.id, foreignItem.id])).toEqual([item]);
});
