import { createStore } from 'zustand/vanilla';
import type { DeviceServices } from '../device/deviceServices';
import { createApiClient } from './api/apiClient';
import { createQueryClient } from './api/queryClient';
import { createItemCache } from './cache/itemCache';
import { openDatabase } from './storage/database';
import { createPersistedStore } from './storage/persistedStore';
import { DEFAULT_PREFERENCES } from './storage/preferences';
import { createSessionStore } from './storage/sessionStore';
import { INITIAL_SYNC_ACTIVITY, type SyncContext } from './sync/syncContext';
import { createSyncEngine, type SyncEngine } from './sync/syncEngine';
import { INITIAL_SYNC_STATE } from './sync/syncState';

export interface DataLayer extends SyncContext {
  sync: SyncEngine;
}

interface DataLayerOptions {
  device: DeviceServices;
  getTime: () => number;
  /** Called if the database cannot be opened or migrated. */
  onSetUpError: (error: Error) => void;
}

export function createDataLayer({ device, getTime, onSetUpError }: DataLayerOptions): DataLayer {
  const database = openDatabase(device.createDatabaseAdapter, onSetUpError);
  const session = createSessionStore(database, device);
  const activity = createStore(() => INITIAL_SYNC_ACTIVITY);
  const context: SyncContext = {
    activity,
    api: createApiClient({
      device,
      getSessionToken: () => session.getState().sessionToken,
      onSessionRejected: () => session.saveSessionToken(null),
      onReachabilityChange: (isReachable) => activity.setState({ isOffline: !isReachable }),
    }),
    cache: createItemCache(database, device.files),
    device,
    getTime,
    preferences: createPersistedStore(database, 'preferences', DEFAULT_PREFERENCES),
    queryClient: createQueryClient(),
    session,
    syncState: createPersistedStore(database, 'syncState', INITIAL_SYNC_STATE),
  };
  return { ...context, sync: createSyncEngine(context) };
}

export async function loadStoredData({ cache, preferences, session, syncState }: DataLayer): Promise<void> {
  await Promise.all([cache, preferences, session, syncState].map((store) => store.loadState()));
}
