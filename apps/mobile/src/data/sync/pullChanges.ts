import {
  getItemBatchEndpoint,
  pullChangesEndpoint,
  SYNC_BATCH_SIZE,
  type ItemKey,
  type PullResponse,
} from '@save-search/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isInWindow } from '../cache/itemOrder';
import { prepareItemUpserts, removeItems } from '../cache/itemWrites';
import type { CacheSnapshot } from '../cache/snapshot';
import { moveToQueries, replaceInOlderPages } from '../cache/uncachedItems';
import type { SyncContext } from './syncContext';
import { prependToQueue } from './syncState';

/** A batch holds whole articles, which take long on a slow network. */
const BATCH_TIMEOUT_MS = 60_000;
const MAX_CLOCK_ROUND_TRIP_MS = 10_000;

/** A slow response, or one that arrives after the app was suspended, leaves the previous offset. */
function measureClockOffset({ getTime, syncState }: SyncContext, requestTime: number, serverTime: string): number {
  const isRecent = getTime() - requestTime < MAX_CLOCK_ROUND_TRIP_MS;
  return isRecent ? Date.parse(serverTime) - getTime() : syncState.getState().clockOffsetMs;
}

/** The items that are never evicted: pinned ones and those with an unsynced change. */
function getRetainedIds({ itemRecords, outbox }: CacheSnapshot): Set<string> {
  const pinnedRecords = [...itemRecords.values()].filter((record) => record.getColumn('is_pinned'));
  return new Set([...pinnedRecords.map((record) => record.id), ...outbox.map((entry) => entry.itemId)]);
}

async function evictItems({ cache, queryClient }: SyncContext, windowStart: ItemKey | null): Promise<void> {
  await removeItems(cache, (snapshot) => {
    const retainedIds = getRetainedIds(snapshot);
    const items = snapshot.items.filter((item) => !isInWindow(item, windowStart) && !retainedIds.has(item.id));
    const records = items.flatMap((item) => snapshot.itemRecords.get(item.id) ?? []);
    moveToQueries(
      queryClient,
      records.map((record) => record.parseSummary()),
    );
    return records;
  });
}

async function removePurgedItems({ cache, queryClient }: SyncContext, itemIds: string[]): Promise<void> {
  replaceInOlderPages(queryClient, itemIds, []);
  await removeItems(cache, ({ itemRecords }) => itemIds.flatMap((itemId) => itemRecords.get(itemId) ?? []));
}

/** Advances the cursor, queues the changed items for download, and removes purged and evicted items. */
export async function pullChanges(context: SyncContext): Promise<PullResponse> {
  const { api, cache, preferences, session, syncState } = context;
  const previousAccount = session.getState().account;
  const requestTime = context.getTime();
  const response = await api.callEndpoint(pullChangesEndpoint, {
    body: {
      cursor: syncState.getState().cursor,
      windowSize: preferences.getState().cacheSize,
      retainedIds: [...getRetainedIds(cache.getState())],
    },
  });
  const clockOffsetMs = measureClockOffset(context, requestTime, response.serverTime);

  // An account that was saved during the request can be newer than the response.
  if (session.getState().account === previousAccount) {
    await session.saveAccount(replaceEqualDeep(previousAccount, response.account));
  }
  await removePurgedItems(context, response.purgedIds);

  const { cursor } = response;
  const retainedIds = getRetainedIds(cache.getState());
  const outdatedItems = [...response.changedItems, ...(response.isReset ? cache.getState().items : [])];
  const downloadQueue = prependToQueue(syncState.getState().downloadQueue, outdatedItems).filter(
    (item) => isInWindow(item, cursor.windowStart) || retainedIds.has(item.id),
  );
  await syncState.saveState({ cursor, downloadQueue, clockOffsetMs });
  await evictItems(context, cursor.windowStart);
  return response;
}

/** Stores the first items of the download queue. */
export async function downloadNextBatch(context: SyncContext): Promise<void> {
  const { api, cache, syncState } = context;
  const { downloadQueue } = syncState.getState();
  const ids = downloadQueue.slice(0, SYNC_BATCH_SIZE).map((item) => item.id);
  if (ids.length === 0) {
    return;
  }

  const { items } = await api.callEndpoint(getItemBatchEndpoint, { body: { ids } }, { timeoutMs: BATCH_TIMEOUT_MS });
  await cache.writeBatch(() => prepareItemUpserts(cache, items));
  const missingIds = ids.filter((id) => !items.some((item) => item.id === id));
  await removePurgedItems(context, missingIds);
  await syncState.saveState({
    downloadQueue: syncState.getState().downloadQueue.filter(({ id }) => !ids.includes(id)),
  });
}
