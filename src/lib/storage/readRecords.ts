import { chunk } from 'es-toolkit';
import type { z } from 'zod';
import { MAX_KEYS_PER_CALL, type StorageService } from '../services/storageService';
import { compileSchema } from './compileSchema';
import { decodeRecord } from './recordCodec';

/** Below this, compiling the schema takes longer than it saves. */
const MIN_COMPILED_KEY_COUNT = 100;

/** A stored record that is skipped. Nothing but a reset may overwrite or delete it. */
export interface UnreadableRecord {
  key: string;
  cause: 'corrupt' | 'newerVersion' | 'readFailed';
  /** Null when the read itself failed. */
  rawText: string | null;
}

export interface ReadResult<T> {
  /** By storage key, in the order of the requested keys. */
  records: Map<string, T>;
  unreadableRecords: UnreadableRecord[];
}

/** Omits each key whose read fails. One bad row fails its whole batch, so the batch is then split. */
async function readTexts(
  storage: StorageService,
  keys: string[],
): Promise<Record<string, string | null>> {
  try {
    return await storage.getMany(keys);
  } catch {
    if (keys.length === 1) {
      return {};
    }
    const middleIndex = Math.floor(keys.length / 2);
    return {
      ...(await readTexts(storage, keys.slice(0, middleIndex))),
      ...(await readTexts(storage, keys.slice(middleIndex))),
    };
  }
}

/** Reads and validates the records at keys. It skips missing keys and never rejects. */
export async function readRecords<T>(
  storage: StorageService,
  keys: string[],
  schema: z.ZodType<T>,
): Promise<ReadResult<T>> {
  const recordSchema = keys.length >= MIN_COMPILED_KEY_COUNT ? compileSchema(schema) : schema;
  const records = new Map<string, T>();
  const unreadableRecords: UnreadableRecord[] = [];
  for (const batchKeys of chunk(keys, MAX_KEYS_PER_CALL)) {
    const texts = await readTexts(storage, batchKeys);
    for (const key of batchKeys) {
      const rawText = texts[key];
      if (rawText === undefined) {
        unreadableRecords.push({ key, cause: 'readFailed', rawText: null });
      } else if (rawText !== null) {
        const result = decodeRecord(rawText, recordSchema);
        if (result.kind === 'record') {
          records.set(key, result.record);
        } else {
          unreadableRecords.push({ key, cause: result.kind, rawText });
        }
      }
    }
  }
  return { records, unreadableRecords };
}
