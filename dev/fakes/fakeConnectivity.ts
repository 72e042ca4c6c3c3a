import type { Connectivity, ConnectivityService } from '../../src/lib/services/connectivityService';

export const CONNECTIVITY_BEHAVIORS = ['online', 'offline', 'unknown'] as const;

export interface FakeConnectivity extends ConnectivityService {
  /** Assigning it notifies the listeners. */
  behavior: Connectivity;
  listeners: Set<(connectivity: Connectivity) => void>;
}

export function createFakeConnectivity(
  options: { behavior?: Connectivity } = {},
): FakeConnectivity {
  const listeners: FakeConnectivity['listeners'] = new Set();
  let connectivity = options.behavior ?? 'online';

  return {
    listeners,

    get behavior() {
      return connectivity;
    },

    set behavior(value) {
      connectivity = value;
      listeners.forEach(listener => listener(value));
    },

    addListener(listener) {
      listeners.add(listener);
      listener(connectivity);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
