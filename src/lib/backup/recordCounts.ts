import { compact } from 'es-toolkit';
import type { StorageService } from '../services/storageService';
import { filterKeys } from '../storage/keys';
import { formatCount } from '../units/format';

export interface RecordCounts {
  helicopterCount: number;
  flightCount: number;
  sentManifestCount: number;
}

/** Counts unreadable records too. Rejects if the key list cannot be read. */
export async function countStoredRecords(storage: StorageService): Promise<RecordCounts> {
  const keys = await storage.getAllKeys();
  return {
    helicopterCount: filterKeys(keys, 'helicopter').length,
    flightCount: filterKeys(keys, 'flight').length,
    sentManifestCount: filterKeys(keys, 'manifest').length,
  };
}

/** Returns "1 helicopter, 48 flights", without the counts that are 0. */
export function formatRecordCounts(counts: RecordCounts): string {
  const texts = compact([
    counts.helicopterCount > 0 && formatCount(counts.helicopterCount, 'helicopter'),
    counts.flightCount > 0 && formatCount(counts.flightCount, 'flight'),
    counts.sentManifestCount > 0 && formatCount(counts.sentManifestCount, 'sent manifest'),
  ]);
  return texts.join(', ') || 'No helicopters or flights';
}
