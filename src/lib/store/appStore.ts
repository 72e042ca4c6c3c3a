import { Mutex } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageService } from '../services/storageService';
import { createInitialState, type AppState } from './appState';

/**
 * Actions are functions that take the store. An action that writes changes the state only after the
 * write has succeeded, and rejects if it fails.
 */
export interface AppStore extends StoreApi<AppState> {
  storage: StorageService;
  /** Runs task after every earlier task has settled, so that writes cannot complete out of order. */
  runExclusive<T>(task: (state: AppState) => Promise<T>): Promise<T>;
}

export function createAppStore(storage: StorageService): AppStore {
  const stateStore = createStore(createInitialState);
  const mutex = new Mutex();
  return {
    ...stateStore,
    storage,
    async runExclusive(task) {
      await mutex.acquire();
      try {
        return await task(stateStore.getState());
      } finally {
        mutex.release();
      }
    },
  };
}
