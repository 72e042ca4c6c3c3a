import { isEqual } from 'es-toolkit';
import type { z } from 'zod';
import { flightSchema, type Flight } from '../records/flight';
import { helicopterSchema, type Helicopter } from '../records/helicopter';
import { sentManifestSchema, type SentManifest } from '../records/sentManifest';
import type { StorageService } from '../services/storageService';
import { getRecordKey } from '../storage/keys';
import { readRecords } from '../storage/readRecords';
import { getSentManifestKey } from '../storage/sentManifestKeys';
import type { AppStore } from '../store/appStore';
import type { DataFile } from './dataFile';
import { removeCheck } from './importedChecks';

/** How a record in the file relates to the stored record with the same key. */
export type Relation =
  | 'notStored'
  | 'identical'
  | 'fileIsNewer'
  /** Also when the two differ and have the same updatedAt. */
  | 'storedIsNewer'
  | 'storedIsUnreadable'
  | 'storedHasUnsavedEdits';

export interface ComparedRecord<T> {
  key: string;
  record: T;
  storedRecord: T | undefined;
  relation: Relation;
}

export interface FileComparison {
  helicopters: ComparedRecord<Helicopter>[];
  flights: ComparedRecord<Flight>[];
  sentManifests: ComparedRecord<SentManifest>[];
}

interface ComparisonRules<T> {
  schema: z.ZodType<T>;
  getKey: (record: T) => string;
  getRelation: (record: T, storedRecord: T) => Relation;
}

function compareTimestamps<T extends { updatedAt: string }>(record: T, storedRecord: T): Relation {
  const isFileNewer = Date.parse(record.updatedAt) > Date.parse(storedRecord.updatedAt);
  return isFileNewer ? 'fileIsNewer' : 'storedIsNewer';
}

async function compareRecords<T>(
  storage: StorageService,
  records: T[],
  { schema, getKey, getRelation }: ComparisonRules<T>,
): Promise<ComparedRecord<T>[]> {
  const stored = await readRecords(storage, records.map(getKey), schema);
  const unreadableKeys = new Set(stored.unreadableRecords.map(({ key }) => key));
  return records.map(record => {
    const key = getKey(record);
    const storedRecord = stored.records.get(key);
    if (storedRecord) {
      return { key, record, storedRecord, relation: getRelation(record, storedRecord) };
    }
    const relation = unreadableKeys.has(key) ? 'storedIsUnreadable' : 'notStored';
    return { key, record, storedRecord, relation };
  });
}

/** Compares each record of file with storage. It writes nothing and never rejects. */
export async function compareDataFile(store: AppStore, file: DataFile): Promise<FileComparison> {
  const editedFlightId = store.getState().workingCopy.flight?.id;
  return {
    helicopters: await compareRecords(store.storage, file.helicopters, {
      schema: helicopterSchema,
      getKey: ({ id }) => getRecordKey('helicopter', id),
      getRelation: (helicopter, storedHelicopter) =>
        isEqual(helicopter, storedHelicopter)
          ? 'identical'
          : compareTimestamps(helicopter, storedHelicopter),
    }),
    flights: await compareRecords(store.storage, file.flights, {
      schema: flightSchema,
      getKey: ({ id }) => getRecordKey('flight', id),
      getRelation(flight, storedFlight) {
        // An earlier import of the same file may have removed the flight's check.
        if (isEqual(flight, storedFlight) || isEqual(removeCheck(flight), storedFlight)) {
          return 'identical';
        }
        return flight.id === editedFlightId
          ? 'storedHasUnsavedEdits'
          : compareTimestamps(flight, storedFlight);
      },
    }),
    sentManifests: await compareRecords(store.storage, file.sentManifests, {
      schema: sentManifestSchema,
      getKey: getSentManifestKey,
      // A sent manifest never changes, so the stored one always stays.
      getRelation: () => 'identical',
    }),
  };
}

export function shouldWriteRecord(relation: Relation, shouldReplaceNewer: boolean): boolean {
  return (
    relation === 'notStored' ||
    relation === 'fileIsNewer' ||
    (relation === 'storedIsNewer' && shouldReplaceNewer)
  );
}
