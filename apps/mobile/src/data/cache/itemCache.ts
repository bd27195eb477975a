import type { Database, Model } from '@nozbe/watermelondb';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Files } from '../../device/files';
import { EMPTY_SNAPSHOT, readSnapshot, type CacheSnapshot } from './snapshot';

/** The item and outbox tables, and a snapshot of them that screens read synchronously. */
export interface ItemCache extends Omit<StoreApi<CacheSnapshot>, 'setState'> {
  database: Database;
  files: Files;
  loadState(): Promise<void>;
  /** Commits the prepared records in one transaction and publishes a new snapshot. Writes run one at a time. */
  writeBatch(prepareRecords: (snapshot: CacheSnapshot) => Model[] | Promise<Model[]>): Promise<void>;
}

export function createItemCache(database: Database, files: Files): ItemCache {
  const { setState, ...store } = createStore(() => EMPTY_SNAPSHOT);

  async function loadState(): Promise<void> {
    setState(await readSnapshot(database, files));
  }

  return {
    ...store,
    database,
    files,
    loadState,
    writeBatch: (prepareRecords) =>
      database.write(async () => {
        const preparation = prepareRecords(store.getState());
        // In development on Node, WatermelonDB throws unless a prepared update is batched before `process.nextTick`.
        const records = Array.isArray(preparation) ? preparation : await preparation;
        if (records.length > 0) {
          await database.batch(records);
          await loadState();
        }
      }),
  };
}
