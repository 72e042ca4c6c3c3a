import { noop } from 'es-toolkit';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { AppState } from './appState';
import type { AppStore } from './appStore';

export const StoreContext = createContext<AppStore | null>(null);

/** False inside a screen that another screen covers. */
export const ScreenVisibilityContext = createContext(true);

const subscribeToNothing = () => noop;

/** Returns the store, to pass to actions. It does not subscribe. */
export function useAppStore(): AppStore {
  const store = useContext(StoreContext);
  if (!store) {
    throw new Error('useAppStore was called outside StoreContext');
  }
  return store;
}

/**
 * Returns a part of the state; selector must return a stable reference. A hidden screen does not
 * subscribe, and reads the current state when it becomes visible.
 */
export function useAppState<T>(selector: (state: AppState) => T): T {
  const store = useAppStore();
  const isVisible = useContext(ScreenVisibilityContext);
  return useSyncExternalStore(isVisible ? store.subscribe : subscribeToNothing, () =>
    selector(store.getState()),
  );
}
