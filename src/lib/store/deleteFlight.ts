import { chunk } from 'es-toolkit';
import { EMPTY_WORKING_COPY } from '../records/workingCopy';
import { MAX_KEYS_PER_CALL } from '../services/storageService';
import { filterKeys, getRecordKey } from '../storage/keys';
import { filterSentManifestKeys } from '../storage/sentManifestKeys';
import type { AppStore } from './appStore';

/**
 * Deletes a flight with its sent manifests and unsaved edits. It writes no settings: a launch ignores
 * an activeFlightId without a record, so a failure cannot leave the flight closed but still stored.
 */
export function deleteFlight(store: AppStore, flightId: string): Promise<void> {
  return store.runExclusive(async ({ settings, savedFlight }) => {
    const allKeys = await store.storage.getAllKeys();
    const flightKey = getRecordKey('flight', flightId);
    // The flight goes last, so that no manifest outlives it.
    const keys = [...filterSentManifestKeys(allKeys, flightId), flightKey];
    for (const batchKeys of chunk(keys, MAX_KEYS_PER_CALL)) {
      await store.storage.removeMany(batchKeys);
    }
    store.setState({
      flightCount: filterKeys(allKeys, 'flight').filter(key => key !== flightKey).length,
      ...(savedFlight?.id === flightId && {
        settings: { ...settings, activeFlightId: null },
        savedFlight: null,
        workingCopy: EMPTY_WORKING_COPY,
      }),
    });
  });
}
