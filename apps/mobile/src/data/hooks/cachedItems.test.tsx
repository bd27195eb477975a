import { act, waitFor } from '@testing-library/react-native';
import { renderDataHook } from '../../../test/renderDataHook';
import { signInNewUser } from '../../../test/signedInDevice';
import { syncWithCacheSize } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { useLibraryItems } from './useItemList';
import { useDownloadMedia } from './useItemMedia';
import { useSearchableItems } from './useSearchableItems';
import { useTagCounts } from './useTagCounts';

const server = setUpTestServer();

let user;
let device;
beforeEach(async () => {
  ({ user, device } = await signInNewUser(server));
});

it("downloads an item's file after its cached URL has expired", async () => {
  const item = await server.saveFile(user, Buffer.from('Lease'), 'lease.txt');
  const mediaKey = `${user.id}/${item.id}/original`;
  await server.writeMediaFile(mediaKey, 'Lease');
  await server.updateItem(item.id, { mediaKey });
  await syncWithCacheSize(device, 500);
  await server.advanceTime(3_600_000);
  const { result } = await renderDataHook(device, useDownloadMedia);

  act(() => result.current.mutate({ itemId: item.id, fileName: 'lease.txt' }));

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(await device.files.readText(result.current.data)).toBe('Lease');
});

it.each([
  ['the library', useLibraryItems, { items: [{ title: 'Sourdough' }], error: null }],
  ['the searchable text', useSearchableItems, [{ articleText: 'Feed the starter' }]],
  ['the tags', useTagCounts, [{ name: 'recipes', itemCount: 1 }]],
])('has %s after a restart without a network', async (_subject, useCachedData, expected) => {
  const link = await server.saveLink(user, 'https://news.example/bread', { tags: ['recipes'] });
  await server.updateItem(link.id, { title: 'Sourdough', articleText: 'Feed the starter' });
  await syncWithCacheSize(device, 500);
  device.controls.setNetworkStatus('offline');

  const { result } = await renderDataHook(device, () => useCachedData());

  await waitFor(() => expect(result.current).toMatchObject(expected));
});
