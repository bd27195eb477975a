import { createItemActions } from '../src/data/actions/itemActions';
import type { FakeDevice } from './fakeDevice';
import { openDataLayer, signInNewUser } from './signedInDevice';
import type { TestServer } from './testServer';

const MAX_SYNC_COUNT = 100;

/** The data layer of `device` with its actions. It syncs only when the test says so. */
export async function openPhone(device: FakeDevice, getTime?: () => number) {
  const data = await openDataLayer(device, getTime);

  async function syncUntilDownloaded() {
    for (let syncIndex = 0; syncIndex < MAX_SYNC_COUNT; syncIndex += 1) {
      await data.sync.syncItems();
      if (data.syncState.getState().downloadQueue.length === 0) {
        return;
      }
    }
    throw new Error(`downloadQueue is not empty after ${MAX_SYNC_COUNT} syncs`);
  }

  async function syncAll() {
    await data.sync.syncUploads();
    await syncUntilDownloaded();
    await data.sync.syncThumbnails();
  }

  return {
    ...data,
    ...createItemActions(data),
    device,
    syncAll,
    getItem: (itemId: string) => data.cache.getState().itemsById.get(itemId),
    listItems: () => data.cache.getState().items,
    listTitles: () => data.cache.getState().items.map((item) => item.title),
    listOutbox: () => data.cache.getState().outbox,
  };
}

export async function openSignedInPhone(server: TestServer) {
  const { user, device } = await signInNewUser(server);
  const phone = await openPhone(device);

  /** Saves a note on the server, and syncs it to the phone. */
  async function receiveNote(note: string) {
    const item = await server.saveNote(user, note);
    await phone.syncAll();
    return item;
  }

  return { user, device, phone: { ...phone, receiveNote } };
}

export async function syncWithCacheSize(device: FakeDevice, cacheSize: number) {
  const phone = await openPhone(device);
  await phone.preferences.saveState({ cacheSize });
  await phone.syncAll();
}

/** Runs `action` on a network that delivers requests but loses the responses after the first `deliveredCount`. */
export async function runWithLostResponses(action: () => Promise<unknown>, deliveredCount = 0) {
  const sendRequest = globalThis.fetch;
  let responseCount = 0;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (...request) => {
    const response = await sendRequest(...request);
    responseCount += 1;
    if (responseCount > deliveredCount) {
      throw new TypeError('Network request failed');
    }
    return response;
  });
  try {
    await action();
  } catch (error) {
    expect(error.name).toBe('OfflineError');
  } finally {
    fetchSpy.mockRestore();
  }
}
