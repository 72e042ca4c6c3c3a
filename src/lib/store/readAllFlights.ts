import { difference } from 'es-toolkit';
import type { Flight } from '../records/flight';
import { getRecordKey } from '../storage/keys';
import type { UnreadableRecord } from '../storage/readRecords';
import type { AppState } from './appState';
import type { AppStore } from './appStore';
import { createFlightCache } from './flightCache';

export function getUnreadableFlights(state: AppState): UnreadableRecord[] {
  return state.unreadableRecords.filter(({ key }) => key.startsWith(getRecordKey('flight', '')));
}

/**
 * Returns every stored flight and reports the unreadable ones. It reads only those that flightCache
 * lacks, which by default is all of them. Rejects if the key list cannot be read.
 */
export async function readAllFlights(
  store: AppStore,
  flightCache = createFlightCache(store.storage),
): Promise<Flight[]> {
  const { flights, unreadableRecords } = await flightCache.readFlights();
  store.setState(state => ({
    unreadableRecords: difference(state.unreadableRecords, getUnreadableFlights(state)).concat(
      unreadableRecords,
    ),
  }));
  return flights;
}
