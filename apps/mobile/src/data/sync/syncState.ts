import type { ItemKey, SyncCursor } from '@save-search/contract';
import type { PersistedStore } from '../storage/persistedStore';

export interface SyncState {
  /** Null before the first pull. */
  cursor: SyncCursor | null;
  /** The items that the cache lacks, or holds in an older state, as of `cursor`. */
  downloadQueue: ItemKey[];
  /** The server's time minus the phone's, at the last pull. */
  clockOffsetMs: number;
}

export const INITIAL_SYNC_STATE: SyncState = { cursor: null, downloadQueue: [], clockOffsetMs: 0 };

/** Puts `items` first, and lists no item twice. */
export function prependToQueue(queue: ItemKey[], items: ItemKey[]): ItemKey[] {
  const keysById = new Map([...items, ...queue].map(({ id, createdAt }) => [id, { id, createdAt }]));
  return [...keysById.values()];
}

export function enqueueDownloads(syncState: PersistedStore<SyncState>, items: ItemKey[]): Promise<void> {
  return syncState.saveState({ downloadQueue: prependToQueue(syncState.getState().downloadQueue, items) });
}
