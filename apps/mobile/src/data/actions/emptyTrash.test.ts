import { FREE_ITEM_LIMIT } from '@save-search/contract';
import { openSignedInPhone } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { emptyTrash } from './emptyTrash';

const server = setUpTestServer();

let user;
let phone;
beforeEach(async () => {
  ({ user, phone } = await openSignedInPhone(server));
});

/** The note is in Trash on the server, and its restore is in the outbox. */
async function queueRestore(note) {
  const item = await phone.receiveNote(note);
  await phone.deleteItems([item]);
  await phone.syncAll();
  await phone.restoreItems([item]);
  return item;
}

it('applies the queued deletions and restores before it empties Trash', async () => {
  const deletedItem = await phone.receiveNote('Deleted');
  await queueRestore('Kept');
  await phone.deleteItems([deletedItem]);

  await emptyTrash(phone);

  expect(phone.listItems()).toMatchObject([{ title: 'Kept', deletedAt: null }]);
});

it('keeps an item whose restore the server rejects', async () => {
  const item = await queueRestore('Kept');
  await server.fillLibrary(user, FREE_ITEM_LIMIT);

  await expect(emptyTrash(phone)).rejects.toMatchObject({ code: 'item_limit_reached' });

  expect(await server.getItem(user, item.id)).toMatchObject({ title: 'Kept' });
});

it('purges a file that was deleted before its upload ended', async () => {
  const itemId = await phone.saveFile(phone.device.controls.createPickedFile());
  await phone.deleteItems([phone.getItem(itemId)]);

  await Promise.all([phone.sync.syncUploads(), emptyTrash(phone)]);

  await expect(server.getItem(user, itemId)).rejects.toThrow('404');
});

it('keeps an item whose restore was rejected earlier', async () => {
  const item = await queueRestore('Kept');
  await server.fillLibrary(user, FREE_ITEM_LIMIT);
  await phone.sync.syncItems();

  await expect(emptyTrash(phone)).rejects.toMatchObject({ code: 'item_limit_reached' });

  expect(await server.getItem(user, item.id)).toMatchObject({ title: 'Kept' });
});
