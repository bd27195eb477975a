import { addThumbnail } from '../../../test/addThumbnail';
import { openPhone, openSignedInPhone } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { pinItem } from '../actions/readerActions';
import { joinTextChunks, queryTextChunks } from '../cache/textChunks';

const HOUR_MS = 3_600_000;

const server = setUpTestServer();

let user;
let device;
let phone;
beforeEach(async () => {
  ({ user, device, phone } = await openSignedInPhone(server));
});

describe('eviction', () => {
  let oldItem;
  beforeEach(async () => {
    await phone.preferences.saveState({ cacheSize: 1 });
    oldItem = await server.saveNote(user, 'Old', { createdAt: '2020-01-01T00:00:00Z' });
    await addThumbnail(server, user, oldItem);
    await phone.syncAll();
  });

  it('removes the oldest item with its files', async () => {
    await phone.receiveNote('New');

    expect(phone.listTitles()).toEqual(['New']);
    expect(await device.files.listDescendants('items')).toEqual([]);
  });

  it('keeps a pinned item and its later changes', async () => {
    await pinItem(phone, oldItem);
    await phone.receiveNote('New');

    await server.editItem(user, oldItem.id, { title: 'Renamed' });
    await phone.syncAll();

    expect(phone.listTitles()).toEqual(['New', 'Renamed']);
  });

  it('keeps an item with an unsynced edit', async () => {
    await phone.editItems([oldItem], { title: 'Too long'.repeat(100) });

    await phone.receiveNote('New');

    expect(phone.listItems()).toMatchObject([{ title: 'New' }, { title: 'Old', syncStatus: 'rejected' }]);
  });

  it('caches an evicted item again when the cache grows', async () => {
    await phone.receiveNote('New');

    await phone.preferences.saveState({ cacheSize: 2 });
    await phone.syncAll();

    expect(phone.listTitles()).toEqual(['New', 'Old']);
  });
});

describe('a download that a restart interrupts', () => {
  let restartedPhone;
  beforeEach(async () => {
    await server.fillLibrary(user, 70);
    await phone.sync.syncItems();
    restartedPhone = await openPhone(device);
  });

  it('keeps its first batch of 50 items', () => {
    expect(restartedPhone.listItems()).toHaveLength(50);
  });

  it('resumes at the next sync', async () => {
    await restartedPhone.sync.syncItems();

    expect(restartedPhone.listItems()).toHaveLength(70);
  });
});

describe('downloads', () => {
  it('removes an item that a restored database lacks', async () => {
    const item = await phone.receiveNote('Saved after the backup');
    await server.runSql('DELETE FROM items WHERE id = $1', [item.id]);
    await server.runSql('DELETE FROM item_changes WHERE item_id = $1', [item.id]);

    await phone.syncAll();

    expect(phone.listItems()).toEqual([]);
  });

  it("stores a text above Android's row limit in smaller rows, without splitting a character", async () => {
    const articleText = `a${'😀'.repeat(600_000)}`;
    const item = await server.saveLink(user, 'https://news.example/long');
    await server.updateItem(item.id, { articleText });
    await phone.syncAll();

    const chunks = await queryTextChunks((await openPhone(device)).cache.database, [item.id]).fetch();

    expect(Math.max(...chunks.map((chunk) => Buffer.byteLength(chunk.getColumn('text'))))).toBeLessThan(1_000_000);
    expect(joinTextChunks(chunks).get(item.id).articleText === articleText).toBe(true);
  });

  it('stores a thumbnail whose cached URL has expired', async () => {
    const item = await server.saveNote(user, 'Buy stamps');
    await addThumbnail(server, user, item);
    await phone.sync.syncItems();
    await server.advanceTime(HOUR_MS);

    await phone.sync.syncThumbnails();

    const path = `items/${item.id}/thumbnail.image`;
    expect(phone.getItem(item.id).thumbnailUrl).toBe(device.files.getUri(path));
    expect(await device.files.readText(path)).toBe('pixels');
  });
});
