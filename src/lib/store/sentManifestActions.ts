import { isEqual, omit, orderBy } from 'es-toolkit';
import { checkFlight } from '../flight/flightStatus';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { sentManifestSchema, type SentManifest } from '../records/sentManifest';
import { readRecords } from '../storage/readRecords';
import { filterSentManifestKeys, getSentManifestKey } from '../storage/sentManifestKeys';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from './appStore';
import { replaceStoredFlight } from './replaceStoredFlight';

/** The saved records from which a manifest was created. */
interface ManifestSource {
  helicopter: Helicopter;
  flight: Flight;
}

/** Returns a flight's sent manifests, newest first. Rejects if the key list cannot be read. */
export async function readSentManifests(
  store: AppStore,
  flightId: string,
): Promise<{ sentManifests: SentManifest[]; unreadableCount: number }> {
  const keys = filterSentManifestKeys(await store.storage.getAllKeys(), flightId);
  const { records, unreadableRecords } = await readRecords(store.storage, keys, sentManifestSchema);
  return {
    sentManifests: orderBy([...records.values()], ['sentAt'], ['desc']),
    unreadableCount: unreadableRecords.length,
  };
}

/** Returns null when the record at key is missing or unreadable. */
export async function readSentManifest(store: AppStore, key: string): Promise<SentManifest | null> {
  const { records } = await readRecords(store.storage, [key], sentManifestSchema);
  return records.get(key) ?? null;
}

/** The check runs again, because a flight that was sent before may now fail on its helicopter. */
function getFlightAfterSend({ helicopter, flight }: ManifestSource): Flight {
  const checkedFlight = checkFlight(helicopter, flight);
  return {
    ...checkedFlight,
    status: checkedFlight.status === 'checked' ? 'sent' : 'draft',
    updatedAt: new Date().toISOString(),
  };
}

/**
 * Stores sentManifest and, in the same write, marks the active flight as sent if it passes the
 * check. The flight is left as it is if other values were saved while the composer was open.
 */
export function recordSend(
  store: AppStore,
  sentManifest: SentManifest,
  source: ManifestSource,
): Promise<void> {
  return store.runExclusive(async ({ savedFlight }) => {
    const isUnchanged =
      savedFlight !== null &&
      isEqual(omit(savedFlight, ['updatedAt']), omit(source.flight, ['updatedAt']));
    const manifestRecords = { [getSentManifestKey(sentManifest)]: sentManifest };
    if (isUnchanged) {
      await replaceStoredFlight(store, getFlightAfterSend(source), manifestRecords);
    } else {
      await writeRecords(store.storage, manifestRecords);
    }
  });
}

/** Stores a repeated send of an earlier manifest, which says nothing about the flight as it is now. */
export function recordResend(store: AppStore, sentManifest: SentManifest): Promise<void> {
  return store.runExclusive(() =>
    writeRecords(store.storage, { [getSentManifestKey(sentManifest)]: sentManifest }),
  );
}
