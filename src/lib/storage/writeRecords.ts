import { mapValues } from 'es-toolkit';
import type { StorageService } from '../services/storageService';
import { encodeRecord } from './recordCodec';

/** Writes all of recordsByKey or none. It may hold at most MAX_KEYS_PER_CALL records. */
export function writeRecords(
  storage: StorageService,
  recordsByKey: Record<string, object>,
): Promise<void> {
  return storage.setMany(mapValues(recordsByKey, encodeRecord));
}
