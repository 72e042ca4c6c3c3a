import { flightSchema, type Flight } from '../records/flight';
import type { StorageService } from '../services/storageService';
import { filterKeys } from '../storage/keys';
import { readRecords, type UnreadableRecord } from '../storage/readRecords';

interface StoredFlights {
  flights: Flight[];
  unreadableRecords: UnreadableRecord[];
}

/** Holds decoded flights, so that only the first list after a launch has to read them all. */
export interface FlightCache {
  /** The storage for the app to write through. A write evicts the flights that it touches. */
  storage: StorageService;
  /**
   * Reads the flights that are not cached. Rejects if the key list cannot be read. Call it inside
   * store.runExclusive, so that no write completes during the read.
   */
  readFlights(): Promise<StoredFlights>;
  /** Calls listener after each write that touches a flight. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function createFlightCache(storage: StorageService): FlightCache {
  const flightsByKey = new Map<string, Flight>();
  const listeners = new Set<() => void>();

  function evictFlights(keys: string[]): void {
    const flightKeys = filterKeys(keys, 'flight');
    if (flightKeys.length > 0) {
      flightKeys.forEach(key => flightsByKey.delete(key));
      listeners.forEach(listener => listener());
    }
  }

  return {
    storage: {
      getAllKeys: () => storage.getAllKeys(),
      getMany: keys => storage.getMany(keys),
      setMany: entries =>
        storage.setMany(entries).finally(() => evictFlights(Object.keys(entries))),
      removeMany: keys => storage.removeMany(keys).finally(() => evictFlights(keys)),
      clear: () => storage.clear().finally(() => evictFlights([...flightsByKey.keys()])),
    },

    async readFlights() {
      const keys = filterKeys(await storage.getAllKeys(), 'flight');
      const uncachedKeys = keys.filter(key => !flightsByKey.has(key));
      const { records, unreadableRecords } = await readRecords(storage, uncachedKeys, flightSchema);
      records.forEach((flight, key) => flightsByKey.set(key, flight));
      return { flights: [...flightsByKey.values()], unreadableRecords };
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
