import { APP_VERSION } from '../../src/lib/appInfo';
import type { Flight } from '../../src/lib/records/flight';
import type { Helicopter } from '../../src/lib/records/helicopter';
import { DEFAULT_SETTINGS, type Settings } from '../../src/lib/records/settings';
import { getRecordKey } from '../../src/lib/storage/keys';
import { encodeRecord } from '../../src/lib/storage/recordCodec';

export interface StoredData {
  /** The first helicopter and the first flight are active. */
  helicopters?: Helicopter[];
  flights?: Flight[];
  settings?: Partial<Settings>;
  /** Further entries, as raw text by key. */
  rawEntries?: Record<string, string>;
}

/** Returns the storage of an installation whose disclaimer is accepted. */
export function buildStorageEntries({
  helicopters = [],
  flights = [],
  settings,
  rawEntries = {},
}: StoredData): Map<string, string> {
  const storedSettings: Settings = {
    ...DEFAULT_SETTINGS,
    disclaimerAcceptedVersion: APP_VERSION,
    activeHelicopterId: helicopters[0]?.id ?? null,
    activeFlightId: flights[0]?.id ?? null,
    ...settings,
  };
  const entries = new Map([[getRecordKey('settings', '0'), encodeRecord(storedSettings)]]);
  for (const helicopter of helicopters) {
    entries.set(getRecordKey('helicopter', helicopter.id), encodeRecord(helicopter));
  }
  for (const flight of flights) {
    entries.set(getRecordKey('flight', flight.id), encodeRecord(flight));
  }
  return new Map([...entries, ...Object.entries(rawEntries)]);
}
