import { act, renderHook, waitFor } from '@testing-library/react-native';
import '../../../test/reactSetup';
import { createSignedInDevice } from '../../../test/signedInDevice';
import { openPhone } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { DeviceProvider } from '../../device/DeviceProvider';
import { DataProvider } from '../DataProvider';
import { useAccount, useOptionalAccount } from './useAccount';
import { useSearchableItems } from './useCachedItems';
import { useIsOffline } from './useIsOffline';
import { useItem } from './useItem';
import { useItemActions } from './useItemActions';
import { useLibraryItems, useTrashItems } from './useItemList';
import { useDownloadMedia } from './useItemMedia';
import { useReaderContent } from './useReaderContent';
import { usePendingChangeCount, useRejectedChanges } from './useSync';
import { useTagCounts } from './useTagCounts';

const server = setUpTestServer();

let user;
let device;
beforeEach(async () => {
  user = await server.createUser();
  device = await createSignedInDevice(server, user);
});

async function renderDataHook(useHook) {
  const wrapper = ({ children }) => (
    <DeviceProvider services={device}>
      <DataProvider>{children}</DataProvider>
    </DeviceProvider>
  );
  const view = renderHook(useHook, { wrapper });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  return view;
}

async function syncWithCacheSize(cacheSize) {
  const phone = await openPhone(device);
  await phone.preferences.saveState({ cacheSize });
  await phone.syncAll();
}

function getTitles(items) {
  return items.map((item) => item.title);
}

describe('live updates', () => {
  it('shows a save from another source in an open list', async () => {
    const { result } = await renderDataHook(() => useLibraryItems());
    await waitFor(() => expect(result.current.isPending).toBe(false));

    await server.saveNote(user, 'Buy stamps');

    await waitFor(() => expect(getTitles(result.current.items)).toEqual(['Buy stamps']));
  });

  it('follows a change of the account', async () => {
    const { result } = await renderDataHook(useAccount);

    await server.runSql(`UPDATE users SET plan = 'premium' WHERE id = $1`, [user.id]);

    await waitFor(() => expect(result.current.plan).toBe('premium'));
  });

  it('signs out when the session is revoked', async () => {
    const { result } = await renderDataHook(useOptionalAccount);

    await server.callApi(user, 'DELETE', '/api/v1/auth/sessions/current');

    await waitFor(() => expect(result.current).toBeNull());
  });

  it('sends a save when the network returns', async () => {
    device.controls.setNetworkStatus('offline');
    const { result } = await renderDataHook(() => ({ ...useItemActions(), pendingCount: usePendingChangeCount() }));
    await act(() => result.current.saveNote({ note: 'Buy stamps' }));
    expect(result.current.pendingCount).toBe(1);

    act(() => device.controls.setNetworkStatus('online'));

    await waitFor(() => expect(result.current.pendingCount).toBe(0));
    expect(getTitles(await server.listItems(user))).toEqual(['Buy stamps']);
  });

  it('sends a rejected save again when the user retries it', async () => {
    await server.fillLibrary(user, 500);
    await syncWithCacheSize(1);
    const { result } = await renderDataHook(() => ({ ...useItemActions(), rejected: useRejectedChanges() }));
    const itemId = await act(() => result.current.saveNote({ note: 'One too many' }));
    await waitFor(() =>
      expect(result.current.rejected).toMatchObject([{ errorCode: 'item_limit_reached', userText: 'One too many' }]),
    );
    await server.runSql(`UPDATE users SET plan = 'premium' WHERE id = $1`, [user.id]);

    await act(result.current.rejected[0].retryChange);

    await waitFor(async () => expect((await server.getItem(user, itemId)).note).toBe('One too many'));
  });
});

describe('items outside the cache', () => {
  let oldItem;
  beforeEach(async () => {
    oldItem = await server.saveLink(user, 'https://news.example/old', {
      createdAt: '2020-01-01T00:00:00Z',
      tags: ['history'],
    });
    await server.fillLibrary(user, 130);
    await syncWithCacheSize(60);
  });

  async function loadItems(result, itemCount) {
    await waitFor(() => {
      result.current.loadMore();
      expect(result.current.items).toHaveLength(itemCount);
    });
  }

  it("pages through the library in the server's order", async () => {
    const { result } = await renderDataHook(() => useLibraryItems());
    expect(result.current.items).toHaveLength(60);

    await loadItems(result, 131);

    expect(getTitles(result.current.items)).toEqual(getTitles(await server.listItems(user, { limit: '200' })));
  });

  it('keeps a row in the list when a new save evicts it', async () => {
    const { result } = await renderDataHook(() => useLibraryItems());
    await loadItems(result, 131);

    await server.saveNote(user, 'Newest');

    await waitFor(() => expect(result.current.items[0].title).toBe('Newest'));
    await waitFor(() => expect(result.current.items).toHaveLength(132));
  });

  it('finds an old match of a filter without scrolling', async () => {
    const { result } = await renderDataHook(() => useLibraryItems({ tag: 'History' }));

    await waitFor(() => expect(getTitles(result.current.items)).toEqual(['news.example/old']));
  });

  it('counts the tags of uncached items', async () => {
    const { result } = await renderDataHook(useTagCounts);

    await waitFor(() => expect(result.current).toEqual([{ name: 'history', itemCount: 1 }]));
  });

  it('lists an uncached item in Trash', async () => {
    await server.editItem(user, oldItem.id, { isDeleted: true });

    const { result } = await renderDataHook(useTrashItems);

    await waitFor(() => expect(getTitles(result.current.items)).toEqual(['news.example/old']));
  });

  it('shows the edit of an uncached item without interruption while it syncs', async () => {
    const renderedTitles = [];
    const { result } = await renderDataHook(() => {
      const { item } = useItem(oldItem.id);
      renderedTitles.push(item?.title);
      return { item, ...useItemActions(), cachedCount: useSearchableItems()?.length };
    });
    await waitFor(() => expect(result.current.item).not.toBeNull());

    await act(() => result.current.editItems([result.current.item], { title: 'Edited' }));
    await waitFor(() => expect(result.current.cachedCount).toBe(60));

    expect(new Set(renderedTitles.slice(renderedTitles.indexOf('Edited')))).toEqual(new Set(['Edited']));
  });

  it('keeps an opened article and its position after a restart without a network', async () => {
    await server.updateItem(oldItem.id, { articleText: 'Once upon a time' });
    const firstLaunch = await renderDataHook(() => ({ ...useReaderContent(oldItem.id), cached: useSearchableItems() }));
    await waitFor(() => expect(firstLaunch.result.current.cached).toHaveLength(61));
    await act(async () => firstLaunch.result.current.savePosition(0.4));
    await waitFor(async () => {
      const { itemRecords } = (await openPhone(device)).cache.getState();
      expect(itemRecords.get(oldItem.id).getColumn('reading_position')).toBe(0.4);
    });
    firstLaunch.unmount();
    device.controls.setNetworkStatus('offline');

    const { result } = await renderDataHook(() => useReaderContent(oldItem.id).content);

    expect(result.current).toMatchObject({ item: { articleText: 'Once upon a time' }, initialPosition: 0.4 });
  });
});

it("downloads an item's file after its cached URL has expired", async () => {
  const item = await server.saveFile(user, Buffer.from('Lease'), 'lease.txt');
  const mediaKey = `${user.id}/${item.id}/original`;
  await server.writeMediaFile(mediaKey, 'Lease');
  await server.updateItem(item.id, { mediaKey });
  await syncWithCacheSize(500);
  await server.advanceTime(3_600_000);
  const { result } = await renderDataHook(useDownloadMedia);

  act(() => result.current.mutate({ itemId: item.id, fileName: 'lease.txt' }));

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(await device.files.readText(result.current.data)).toBe('Lease');
});

it('has the library, its text and its tags after a restart without a network', async () => {
  const link = await server.saveLink(user, 'https://news.example/bread', { tags: ['recipes'] });
  await server.updateItem(link.id, { title: 'Sourdough', articleText: 'Feed the starter' });
  await syncWithCacheSize(500);
  device.controls.setNetworkStatus('offline');

  const { result } = await renderDataHook(() => ({
    library: useLibraryItems(),
    searchableItems: useSearchableItems(),
    tags: useTagCounts(),
    isOffline: useIsOffline(),
  }));

  await waitFor(() =>
    expect(result.current).toMatchObject({
      library: { items: [{ title: 'Sourdough' }], error: null },
      searchableItems: [{ articleText: 'Feed the starter' }],
      tags: [{ name: 'recipes', itemCount: 1 }],
      isOffline: true,
    }),
  );
});
