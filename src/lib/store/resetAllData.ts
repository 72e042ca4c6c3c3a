import { createInitialState } from './appState';
import type { AppStore } from './appStore';

/**
 * Erases storage, unreadable records included, and returns to the state of a fresh install. A pending
 * write of the working copy runs afterwards, and so finds it empty.
 */
export function resetAllData(store: AppStore): Promise<void> {
  return store.runExclusive(async () => {
    await store.storage.clear();
    store.setState({ ...createInitialState(), launchStatus: 'ready' });
  });
}
