import { createEmitter } from '../../device/emitter';
import type { Unsubscribe } from '../../device/unsubscribe';
import { invalidateLiveQueries } from '../api/queryClient';
import { OLDER_PAGES_KEY } from '../cache/uncachedItems';
import { downloadNextBatch, pullChanges } from './pullChanges';
import { pushChanges, pushUploads } from './pushChanges';
import { createSerialTask } from './serialTask';
import type { SyncContext } from './syncContext';
import { downloadThumbnails } from './thumbnails';

/** Three independent tasks, so that a large upload or many thumbnails never delay an edit or a new card. */
export interface SyncEngine {
  /** One sync cycle: pushes the outbox, pulls, and downloads one batch of items. */
  syncItems(): Promise<void>;
  syncUploads(): Promise<void>;
  syncThumbnails(): Promise<void>;
  /** Announces that there is work to do. `startAutomaticSync` subscribes and runs the tasks. */
  requestSync(): void;
  /** Like `requestSync`, and the next successful cycle invalidates the queries even if no item has changed. */
  requestRefresh(): void;
  subscribeToRequests(listener: () => void): Unsubscribe;
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { activity, queryClient, syncState } = context;
  const requests = createEmitter<undefined>();
  const requestSync = (): void => requests.emit(undefined);
  const refusedThumbnailIds = new Set<string>();
  const refreshQueries = createSerialTask(() => invalidateLiveQueries(queryClient));
  const refreshOlderPages = createSerialTask(() => queryClient.invalidateQueries({ queryKey: [OLDER_PAGES_KEY] }));
  /** The cursor version that the queries reflect. */
  let queryVersion: number | null = null;

  async function runCycle(): Promise<void> {
    await pushChanges(context);
    const { cursor, hasUncachedChanges } = await pullChanges(context);
    if (cursor.version !== queryVersion) {
      queryVersion = cursor.version;
      void refreshQueries();
    }
    if (hasUncachedChanges) {
      void refreshOlderPages();
    }

    await downloadNextBatch(context);
    if (syncState.getState().downloadQueue.length > 0) {
      requestSync();
    }
  }

  return {
    syncItems: createSerialTask(async () => {
      try {
        await runCycle();
        activity.setState({ syncError: null });
      } catch (error) {
        activity.setState({ syncError: error instanceof Error ? error : new Error(String(error)) });
        throw error;
      }
    }),
    syncUploads: createSerialTask(async () => {
      // The note and tags of a file are queued behind its upload.
      if ((await pushUploads(context)) > 0) {
        requestSync();
      }
    }),
    syncThumbnails: createSerialTask(() => downloadThumbnails(context, refusedThumbnailIds)),
    requestSync,
    requestRefresh() {
      queryVersion = null;
      requestSync();
    },
    subscribeToRequests: requests.subscribe,
  };
}
