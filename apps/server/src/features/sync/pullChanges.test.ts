import type { SyncCursor } from '@save-search/contract';
import { sql } from 'kysely';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { waitUntil } from '../../../test/waitUntil.ts';

const server = await startTestServer();
const { database } = server.services;
afterAll(server.stop);

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser({ plan: 'premium' });
});

function pullChanges(cursor: SyncCursor | null = null, options = {}) {
  return server.callApi(user, 'POST', '/api/v1/sync/pull', { cursor, windowSize: 2, retainedIds: [], ...options });
}

function getIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}

/** Returns the notes newest first. */
function saveNotes(noteCount: number) {
  return Promise.all(
    Array.from({ length: noteCount }, (_, index) =>
      server.saveNote(user, `Note ${index}`, { createdAt: `${2020 - index}-01-01T00:00:00Z`, tags: ['work'] }),
    ),
  );
}

async function waitUntilSettledOrBlocked(write: Promise<unknown>) {
  let isSettled = false;
  void write.finally(() => (isSettled = true));
  await waitUntil('the write is settled or blocked', async () => {
    const { rows } = await sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    `.execute(database);
    return isSettled || rows.length > 0;
  });
}

describe('pull', () => {
  it('lists only the window, newest first, without a cursor', async () => {
    const [first, second] = await saveNotes(3);

    const response = await pullChanges();

    expect(getIds(response.changedItems)).toEqual([first.id, second.id]);
    expect(response).toMatchObject({ isReset: true, cursor: { windowStart: { id: second.id } } });
  });

  it('has no window start when the whole library fits', async () => {
    await saveNotes(2);

    expect((await pullChanges()).cursor.windowStart).toBeNull();
  });

  it('lists nothing when only another user has made changes', async () => {
    await saveNotes(3);
    const { cursor } = await pullChanges();

    const foreignItem = await server.saveNote(await server.createUser(), 'Private');

    expect(await pullChanges(cursor, { retainedIds: [foreignItem.id] })).toMatchObject({
      cursor,
      isReset: false,
      changedItems: [],
      purgedIds: [],
      hasUncachedChanges: false,
    });
  });

  it.each([
    ['renamed', () => database.updateTable('tags').set({ name: 'Job' }).where('ownerId', '=', user.id).execute()],
    ['deleted', () => database.deleteFrom('tags').where('ownerId', '=', user.id).execute()],
  ])('lists the items of a %s tag', async (_description, changeTag) => {
    const items = await saveNotes(2);
    const { cursor } = await pullChanges();

    await changeTag();

    expect(getIds((await pullChanges(cursor)).changedItems)).toEqual(getIds(items));
  });

  it('lists the item that enters the window after a deletion', async () => {
    const [first, , third] = await saveNotes(4);
    const { cursor } = await pullChanges();

    await server.editItem(user, first.id, { isDeleted: true });

    expect(getIds((await pullChanges(cursor)).changedItems)).toEqual([first.id, third.id]);
  });

  it('lists a changed item outside the window only if it is retained', async () => {
    const [, , retained, uncached] = await saveNotes(4);
    const { cursor } = await pullChanges();

    await server.editItem(user, retained.id, { title: 'Changed' });
    await server.editItem(user, uncached.id, { title: 'Changed' });

    const response = await pullChanges(cursor, { retainedIds: [retained.id] });
    expect(getIds(response.changedItems)).toEqual([retained.id]);
    expect(response.hasUncachedChanges).toBe(true);
  });

  it('lists only a window of a large import whose items share one timestamp', async () => {
    const { cursor } = await pullChanges();

    await server.fillLibrary(user, 3000);

    expect((await pullChanges(cursor, { windowSize: 500 })).changedItems).toHaveLength(500);
  });

  it('reports a purged item', async () => {
    const [item] = await saveNotes(1);
    const { cursor } = await pullChanges();

    await server.editItem(user, item.id, { isDeleted: true });
    await server.callApi(user, 'DELETE', '/api/v1/trash');

    expect(await pullChanges(cursor)).toMatchObject({ changedItems: [], purgedIds: [item.id] });
  });

  it('does not skip a change that commits after a later one has started', async () => {
    const [slowItem, fastItem] = await saveNotes(2);
    const { cursor } = await pullChanges();
    const renameItem = (executor, item) =>
      executor.updateTable('items').set({ title: 'Changed' }).where('id', '=', item.id).execute();
    const slowTransaction = await database.startTransaction().execute();
    await renameItem(slowTransaction, slowItem);
    const fastWrite = renameItem(database, fastItem);
    await waitUntilSettledOrBlocked(fastWrite);

    const firstPull = await pullChanges(cursor);
    await slowTransaction.commit().execute();
    await fastWrite;
    const secondPull = await pullChanges(firstPull.cursor);

    expect(getIds([...firstPull.changedItems, ...secondPull.changedItems])).toEqual([slowItem.id, fastItem.id]);
  });

  it.each([
    ['of another database', (cursor) => ({ ...cursor, generation: cursor.generation + 1 })],
    ['that is ahead of the database', (cursor) => ({ ...cursor, version: cursor.version + 1 })],
  ])('resets a cursor %s', async (_description, alterCursor) => {
    const items = await saveNotes(2);
    const { cursor } = await pullChanges();

    const response = await pullChanges(alterCursor(cursor));

    expect(response.isReset).toBe(true);
    expect(getIds(response.changedItems)).toEqual(getIds(items));
  });
});

it('leaves no change row of a deleted user', async () => {
  await saveNotes(2);

  await database.deleteFrom('users').where('id', '=', user.id).execute();

  expect(await database.selectFrom('itemChanges').selectAll().where('ownerId', '=', user.id).execute()).toEqual([]);
});
