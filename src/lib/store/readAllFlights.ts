import { unionBy } from 'es-toolkit';
import { flightSchema, type Flight } from '../records/flight';
import { filterKeys } from '../storage/keys';
import { readRecords } from '../storage/readRecords';
import type { AppStore } from './appStore';

/** Reads every stored flight and reports the unreadable ones. Rejects if the key list cannot be read. */
export async function readAllFlights(store: AppStore): Promise<Flight[]> {
  const keys = filterKeys(await store.storage.getAllKeys(), 'flight');
  const { records, unreadableRecords } = await readRecords(store.storage, keys, flightSchema);
  store.setState(state => ({
    unreadableRecords: unionBy(unreadableRecords, state.unreadableRecords, record => record.key),
  }));
  return [...records.values()];
}
