import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../device/deviceServices';
import { createApiClient, type ApiClient } from './api/apiClient';
import { createQueryClient } from './api/queryClient';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { openDatabase } from './storage/database';
import { createPersistedStore, type PersistedStore } from './storage/persistedStore';
import { DEFAULT_PREFERENCES, type Preferences } from './storage/preferences';

export interface DataLayer {
  api: ApiClient;
  connection: StoreApi<{ isOffline: boolean }>;
  preferences: PersistedStore<Preferences>;
  queryClient: QueryClient;
  session: SessionStore;
}

export function createDataLayer(device: DeviceServices, onSetUpError: (error: Error) => void): DataLayer {
  const database = openDatabase(device.createDatabaseAdapter, onSetUpError);
  const session = createSessionStore(database, device.secureStorage);
  const connection = createStore(() => ({ isOffline: false }));
  const api = createApiClient({
    serverUrl: device.serverUrl,
    files: device.files,
    getSessionToken: () => session.getState().sessionToken,
    onSessionRejected: () => session.saveSessionToken(null),
    onReachabilityChange: (isReachable) => connection.setState({ isOffline: !isReachable }),
  });
  const preferences = createPersistedStore(database, 'preferences', DEFAULT_PREFERENCES);
  return { api, connection, preferences, queryClient: createQueryClient(), session };
}

export async function loadStoredData(data: DataLayer): Promise<void> {
  await Promise.all([data.session.loadState(), data.preferences.loadState()]);
}
