import { flightSchema } from '../records/flight';
import { helicopterSchema } from '../records/helicopter';
import { DEFAULT_SETTINGS, settingsSchema } from '../records/settings';
import { workingCopySchema } from '../records/workingCopy';
import type { StorageService } from '../services/storageService';
import { filterKeys, getRecordKey } from '../storage/keys';
import { readRecords } from '../storage/readRecords';
import { createSingletonKey, readSingletonRecords } from '../storage/singletonRecord';
import type { AppState } from './appState';
import type { AppStore } from './appStore';
import { matchWorkingCopy } from './matchWorkingCopy';
import { selectHelicopter } from './selectors';

/** Reads every helicopter but only the active flight. Rejects when the key list cannot be read. */
async function readStoredState(storage: StorageService): Promise<Partial<AppState>> {
  const allKeys = await storage.getAllKeys();
  const [settingsRead, workingCopyRead, helicoptersRead] = await Promise.all([
    readSingletonRecords(storage, { allKeys, recordType: 'settings', schema: settingsSchema }),
    readSingletonRecords(storage, {
      allKeys,
      recordType: 'workingCopy',
      schema: workingCopySchema,
    }),
    readRecords(storage, filterKeys(allKeys, 'helicopter'), helicopterSchema),
  ]);
  // The oldest settings are the original ones, which apply again as soon as they can be read.
  const [oldestSettings] = settingsRead.records;
  const [settingsKey, settings] = oldestSettings ?? [
    createSingletonKey('settings'),
    DEFAULT_SETTINGS,
  ];
  const helicopters = [...helicoptersRead.records.values()];

  const flightKeys = settings.activeFlightId
    ? [getRecordKey('flight', settings.activeFlightId)]
    : [];
  const flightRead = await readRecords(storage, flightKeys, flightSchema);
  const [flight] = flightRead.records.values();
  const activeHelicopter = selectHelicopter({ helicopters }, settings.activeHelicopterId);
  const savedFlight = flight && flight.helicopterId === activeHelicopter?.id ? flight : null;

  return {
    settings,
    settingsKey,
    helicopters,
    flightCount: filterKeys(allKeys, 'flight').length,
    savedFlight,
    ...matchWorkingCopy([...workingCopyRead.records], savedFlight),
    unreadableRecords: [settingsRead, workingCopyRead, helicoptersRead, flightRead].flatMap(
      read => read.unreadableRecords,
    ),
  };
}

export function launchApp(store: AppStore): Promise<void> {
  store.setState({ launchStatus: 'loading' });
  return store.runExclusive(async () => {
    try {
      store.setState({ ...(await readStoredState(store.storage)), launchStatus: 'ready' });
    } catch {
      store.setState({ launchStatus: 'failed' });
    }
  });
}

/** Continues after a failed launch. New records get new keys, so nothing stored is overwritten. */
export function continueWithoutStoredData(store: AppStore): void {
  store.setState({ launchStatus: 'ready' });
}
