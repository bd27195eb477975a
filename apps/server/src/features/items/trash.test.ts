import { existsSync } from 'node:fs';
import type { Item } from '@save-search/contract';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../clock.ts';

const server = await startTestServer();
afterAll(server.stop);

let user: TestUser;
let item: Item;
beforeEach(async () => {
  user = await server.createUser();
  item = await server.saveNote(user, 'Buy stamps');
  await server.editItem(user, item.id, { isDeleted: true });
});

describe('Trash', () => {
  it.each([
    [29, 1],
    [30, 0],
  ])('after %i days holds %i items', async (dayCount, expectedCount) => {
    server.clock.advanceTime(dayCount * DAY_MS);
    await server.runSchedules();

    expect(await server.listItems(user, { collection: 'trash' })).toHaveLength(expectedCount);
  });

  it('deletes the files of its items when it is emptied', async () => {
    const key = `${user.id}/${item.id}/original`;
    await server.services.mediaStore.writeFile(key, 'content');

    await server.callApi(user, 'DELETE', '/api/v1/trash');
    await server.runJobs();

    expect(existsSync(server.services.mediaStore.getPath(key))).toBe(false);
  });
});
