import { chunk, difference, identity, noop } from 'es-toolkit';
import { z } from 'zod';
import { flightSchema } from '../records/flight';
import { helicopterSchema } from '../records/helicopter';
import { pendingSendSchema } from '../records/pendingSend';
import { sentManifestSchema } from '../records/sentManifest';
import { settingsSchema } from '../records/settings';
import { workingCopySchema } from '../records/workingCopy';
import { MAX_KEYS_PER_CALL } from '../services/storageService';
import { filterKeys, type RecordType } from '../storage/keys';
import { readRecords, type UnreadableRecord } from '../storage/readRecords';
import type { AppStore } from '../store/appStore';
import { createListEntry, type FileContent } from './formatDataFiles';
import type { RecordCounts } from './recordCounts';

export interface Backup {
  content: FileContent;
  counts: RecordCounts;
  /** The number of records that are missing from content, because storage did not return them. */
  missingCount: number;
}

/** Reads everything in storage, and the unsaved edits. Rejects if the key list cannot be read. */
export function readBackup(store: AppStore): Promise<Backup> {
  return store.runExclusive(async ({ settings, workingCopy }) => {
    const unreadableRecords: UnreadableRecord[] = [];
    let remainingKeys = (await store.storage.getAllKeys()).sort();

    function takeKeys(recordType: RecordType): string[] {
      const keys = filterKeys(remainingKeys, recordType);
      remainingKeys = difference(remainingKeys, keys);
      return keys;
    }

    /** Converts each batch before it reads the next, which limits the objects held in memory. */
    async function readAndConvert<T, Result>(
      keys: string[],
      schema: z.ZodType<T>,
      convertRecord: (record: T) => Result,
    ): Promise<Result[]> {
      const results: Result[] = [];
      for (const batchKeys of chunk(keys, MAX_KEYS_PER_CALL)) {
        const batch = await readRecords(store.storage, batchKeys, schema);
        results.push(...Array.from(batch.records.values(), convertRecord));
        unreadableRecords.push(...batch.unreadableRecords);
      }
      return results;
    }

    const helicopters = await readAndConvert(takeKeys('helicopter'), helicopterSchema, identity);
    const flights = await readAndConvert(takeKeys('flight'), flightSchema, flight =>
      createListEntry('flights', flight),
    );
    const sentManifests = await readAndConvert(takeKeys('manifest'), sentManifestSchema, manifest =>
      createListEntry('sentManifests', manifest),
    );
    // These reads only collect raw text: of the unreadable records of other types.
    await readAndConvert(takeKeys('settings'), settingsSchema, noop);
    await readAndConvert(takeKeys('workingCopy'), workingCopySchema, noop);
    await readAndConvert(takeKeys('pendingSend'), pendingSendSchema, noop);
    await readAndConvert(remainingKeys, z.never(), noop);

    const rawEntries = unreadableRecords.map(({ key, rawText }) =>
      createListEntry('unreadableRecords', { key, rawText }),
    );
    return {
      content: {
        settings,
        workingCopy,
        helicopters,
        entries: flights.concat(sentManifests, rawEntries),
      },
      counts: {
        helicopterCount: helicopters.length,
        flightCount: flights.length,
        sentManifestCount: sentManifests.length,
      },
      missingCount: unreadableRecords.filter(({ cause }) => cause === 'readFailed').length,
    };
  });
}
