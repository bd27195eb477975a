import { act, waitFor } from '@testing-library/react-native';
import { getTitles } from '../../../test/items';
import { renderDataHook } from '../../../test/renderDataHook';
import { signInNewUser } from '../../../test/signedInDevice';
import { openPhone, syncWithCacheSize } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { useItem } from './useItem';
import { useItemActions } from './useItemActions';
import { useLibraryItems, useTrashItems } from './useItemList';
import { useReaderContent } from './useReaderContent';
import { useSearchableItems } from './useSearchableItems';
import { useTagCounts } from './useTagCounts';

const server = setUpTestServer();

let user;
let device;
let oldItem;
beforeEach(async () => {
  ({ user, device } = await signInNewUser(server));
  oldItem = await server.saveLink(user, 'https://news.example/old', {
    createdAt: '2020-01-01T00:00:00Z',
    tags: ['history'],
  });
  await server.fillLibrary(user, 130);
  await syncWithCacheSize(device, 60);
});

async function loadItems(result, itemCount) {
  await waitFor(() => {
    result.current.loadMore();
    expect(result.current.items).toHaveLength(itemCount);
  });
}

it('lists only the cached items before the first page loads', async () => {
  const { result } = await renderDataHook(device, () => useLibraryItems());

  expect(result.current.items).toHaveLength(60);
});

it("pages through the library in the server's order", async () => {
  const { result } = await renderDataHook(device, () => useLibraryItems());

  await loadItems(result, 131);

  expect(getTitles(result.current.items)).toEqual(getTitles(await server.listItems(user, { limit: '200' })));
});

it('keeps a row in the list when a new save evicts it', async () => {
  const { result } = await renderDataHook(device, () => useLibraryItems());
  await loadItems(result, 131);

  await server.saveNote(user, 'Newest');

  await waitFor(() => expect(result.current.items[0].title).toBe('Newest'));
  await waitFor(() => expect(result.current.items).toHaveLength(132));
});

it('finds an old match of a filter without scrolling', async () => {
  const { result } = await renderDataHook(device, () => useLibraryItems({ tag: 'History' }));

  await waitFor(() => expect(getTitles(result.current.items)).toEqual(['news.example/old']));
});

it('counts the tags of uncached items', async () => {
  const { result } = await renderDataHook(device, useTagCounts);

  await waitFor(() => expect(result.current).toEqual([{ name: 'history', itemCount: 1 }]));
});

it('lists an uncached item in Trash', async () => {
  await server.editItem(user, oldItem.id, { isDeleted: true });

  const { result } = await renderDataHook(device, useTrashItems);

  await waitFor(() => expect(getTitles(result.current.items)).toEqual(['news.example/old']));
});

it('shows the edit of an uncached item without interruption while it syncs', async () => {
  const renderedTitles = [];
  const { result } = await renderDataHook(device, () => {
    const { item } = useItem(oldItem.id);
    renderedTitles.push(item?.title);
    return { item, ...useItemActions(), cachedCount: useSearchableItems()?.length };
  });
  await waitFor(() => expect(result.current.item).not.toBeNull());

  await act(() => result.current.editItems([result.current.item], { title: 'Edited' }));
  await waitFor(() => expect(result.current.cachedCount).toBe(60));

  expect(new Set(renderedTitles.slice(renderedTitles.indexOf('Edited')))).toEqual(new Set(['Edited']));
});

describe('an opened article, after a restart without a network', () => {
  let firstLaunch;
  beforeEach(async () => {
    await server.updateItem(oldItem.id, { articleText: 'Once upon a time' });
    firstLaunch = await renderDataHook(device, () => ({
      ...useReaderContent(oldItem.id),
      cached: useSearchableItems(),
    }));
    await waitFor(() => expect(firstLaunch.result.current.cached).toHaveLength(61));
  });

  async function readAfterRestart() {
    firstLaunch.unmount();
    device.controls.setNetworkStatus('offline');
    const { result } = await renderDataHook(device, () => useReaderContent(oldItem.id).content);
    await waitFor(() => expect(result.current).not.toBeNull());
    return result.current;
  }

  it('has its text', async () => {
    expect((await readAfterRestart()).item.articleText).toBe('Once upon a time');
  });

  it('has its reading position', async () => {
    await act(async () => firstLaunch.result.current.savePosition(0.4));
    await waitFor(async () => {
      const { itemRecords } = (await openPhone(device)).cache.getState();
      expect(itemRecords.get(oldItem.id).getColumn('reading_position')).toBe(0.4);
    });

    expect((await readAfterRestart()).initialPosition).toBe(0.4);
  });
});
