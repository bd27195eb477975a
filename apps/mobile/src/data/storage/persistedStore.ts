import type { Database } from '@nozbe/watermelondb';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A small object that is read synchronously and saved in WatermelonDB's key-value storage. */
export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  loadState(): Promise<void>;
  /** Subscribers see `changes` at once. The promise resolves when they are on disk. */
  saveState(changes: Partial<State>): Promise<void>;
}

export function createPersistedStore<State extends object>(
  database: Database,
  key: string,
  initialState: State,
): PersistedStore<State> {
  const { setState, ...store } = createStore(() => initialState);
  return {
    ...store,
    async loadState() {
      setState((await database.localStorage.get<State>(key)) ?? initialState);
    },
    saveState(changes) {
      setState(changes);
      return database.localStorage.set(key, store.getState());
    },
  };
}
