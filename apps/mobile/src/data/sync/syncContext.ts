import type { ItemKey } from '@save-search/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../../device/deviceServices';
import type { ApiClient } from '../api/apiClient';
import type { ItemCache } from '../cache/itemCache';
import type { PersistedStore } from '../storage/persistedStore';
import type { Preferences } from '../storage/preferences';
import type { SessionStore } from '../storage/sessionStore';
import type { SyncState } from './syncState';

/** State that lasts until the app exits. */
export interface SyncActivity {
  isOffline: boolean;
  /** Why the last sync cycle failed, or null if it succeeded. */
  syncError: Error | null;
  /** The running upload. `fraction` runs from 0 to 1. */
  upload: { itemId: string; fraction: number } | null;
  /** The ID of the existing item, by the local ID of each save that was a duplicate of it. */
  remappedIds: Record<string, string>;
  /** The existing item of the latest such save. */
  lastDuplicate: ItemKey | null;
}

export const INITIAL_SYNC_ACTIVITY: SyncActivity = {
  isOffline: false,
  syncError: null,
  upload: null,
  remappedIds: {},
  lastDuplicate: null,
};

export interface SyncContext {
  activity: StoreApi<SyncActivity>;
  api: ApiClient;
  cache: ItemCache;
  device: DeviceServices;
  /** The phone's clock, in milliseconds since the epoch. */
  getTime: () => number;
  preferences: PersistedStore<Preferences>;
  queryClient: QueryClient;
  session: SessionStore;
  syncState: PersistedStore<SyncState>;
}
