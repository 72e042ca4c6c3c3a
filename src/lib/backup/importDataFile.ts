import { chunk, unionBy } from 'es-toolkit';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { MAX_KEYS_PER_CALL } from '../services/storageService';
import { getRecordKey } from '../storage/keys';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from '../store/appStore';
import { readAllFlights } from '../store/readAllFlights';
import { selectHelicopter } from '../store/selectors';
import { compareDataFile, shouldWriteRecord, type ComparedRecord } from './compareDataFile';
import type { DataFile } from './dataFile';
import { hasUnprovenCheck, removeCheck } from './importedChecks';
import { restoreSettings } from './restoreSettings';

export interface ImportOptions {
  shouldReplaceNewer: boolean;
  shouldReplacePreferences: boolean;
}

export interface ImportResult {
  /** The number of the file's checked flights that were stored as drafts. */
  failedCheckCount: number;
}

type RecordWrite<T> = Omit<ComparedRecord<T>, 'relation'>;

/** Each batch is atomic. onWritten keeps the state equal to storage if a later batch fails. */
async function writeBatches<T extends object>(
  store: AppStore,
  writes: RecordWrite<T>[],
  onWritten?: (batch: RecordWrite<T>[]) => void,
): Promise<void> {
  for (const batch of chunk(writes, MAX_KEYS_PER_CALL)) {
    await writeRecords(
      store.storage,
      Object.fromEntries(batch.map(({ key, record }) => [key, record])),
    );
    onWritten?.(batch);
  }
}

function writeHelicopters(store: AppStore, writes: RecordWrite<Helicopter>[]): Promise<void> {
  return writeBatches(store, writes, batch => {
    const writtenHelicopters = batch.map(({ record }) => record);
    store.setState(({ helicopters }) => ({
      helicopters: unionBy(writtenHelicopters, helicopters, ({ id }) => id),
    }));
  });
}

function writeFlights(store: AppStore, writes: RecordWrite<Flight>[]): Promise<void> {
  return writeBatches(store, writes, batch => {
    const { flightCount, savedFlight } = store.getState();
    const flight = batch.find(({ record }) => record.id === savedFlight?.id)?.record ?? savedFlight;
    store.setState({
      flightCount: flightCount + batch.filter(({ storedRecord }) => !storedRecord).length,
      // As at launch, an active flight that now belongs to another helicopter is closed.
      savedFlight: flight?.helicopterId === savedFlight?.helicopterId ? flight : null,
    });
  });
}

/** An edited file can change a helicopter and keep the updatedAt that stored checks refer to. */
async function recheckStoredFlights(store: AppStore, helicopters: Helicopter[]): Promise<void> {
  if (helicopters.length === 0) {
    return;
  }
  const failingFlights = (await readAllFlights(store)).filter(flight => {
    const helicopter = selectHelicopter({ helicopters }, flight.helicopterId);
    return helicopter && hasUnprovenCheck(helicopter, flight);
  });
  await writeFlights(
    store,
    failingFlights.map(flight => ({
      key: getRecordKey('flight', flight.id),
      record: removeCheck(flight),
      storedRecord: flight,
    })),
  );
}

/**
 * Stores the records of file. The steps are ordered so that after a failure at any of them no flight
 * shows a check that it would not pass, and running the import again completes it.
 */
export function importDataFile(
  store: AppStore,
  file: DataFile,
  { shouldReplaceNewer, shouldReplacePreferences }: ImportOptions,
): Promise<ImportResult> {
  function selectWrites<T>(records: ComparedRecord<T>[]): RecordWrite<T>[] {
    return records.filter(({ relation }) => shouldWriteRecord(relation, shouldReplaceNewer));
  }

  return store.runExclusive(async () => {
    const comparison = await compareDataFile(store, file);
    const helicopterWrites = selectWrites(comparison.helicopters);
    await recheckStoredFlights(
      store,
      helicopterWrites.map(({ record }) => record),
    );
    await writeHelicopters(store, helicopterWrites);

    let failedCheckCount = 0;
    const flightWrites = selectWrites(comparison.flights).map(write => {
      const helicopter = selectHelicopter(store.getState(), write.record.helicopterId);
      if (!hasUnprovenCheck(helicopter, write.record)) {
        return write;
      }
      failedCheckCount += 1;
      return { ...write, record: removeCheck(write.record) };
    });
    await writeFlights(store, flightWrites);
    await writeBatches(store, selectWrites(comparison.sentManifests));
    await restoreSettings(store, file, shouldReplacePreferences);
    return { failedCheckCount };
  });
}
