import { chunk } from 'es-toolkit';
import { pendingSendSchema } from '../records/pendingSend';
import { sentManifestSchema } from '../records/sentManifest';
import { EMPTY_WORKING_COPY } from '../records/workingCopy';
import { MAX_KEYS_PER_CALL } from '../services/storageService';
import { filterKeys, getRecordKey } from '../storage/keys';
import { readRecords } from '../storage/readRecords';
import { filterPendingSendKeys, filterSentManifestKeys } from '../storage/sentManifestKeys';
import type { AppStore } from './appStore';

/**
 * Deletes a flight with its sent manifests and unsaved edits. It writes no settings: a launch ignores
 * an activeFlightId without a record, so a failure cannot leave the flight closed but still stored.
 */
export function deleteFlight(store: AppStore, flightId: string): Promise<void> {
  return store.runExclusive(async ({ settings, savedFlight }) => {
    const allKeys = await store.storage.getAllKeys();
    const flightKey = getRecordKey('flight', flightId);
    // They are read first, because an unreadable record is never deleted.
    const manifests = await readRecords(
      store.storage,
      filterSentManifestKeys(allKeys, flightId),
      sentManifestSchema,
    );
    const pendingSends = await readRecords(
      store.storage,
      filterPendingSendKeys(allKeys, flightId),
      pendingSendSchema,
    );
    // The flight goes last, so that no manifest outlives it.
    const keys = [...manifests.records.keys(), ...pendingSends.records.keys(), flightKey];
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
