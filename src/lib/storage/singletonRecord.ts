import { v7 as createTimeOrderedId } from 'uuid';
import type { z } from 'zod';
import type { StorageService } from '../services/storageService';
import { filterKeys, getRecordKey } from './keys';
import { readRecords, type UnreadableRecord } from './readRecords';

/**
 * The app has one record of each of these types. Their keys still carry an id, so that a new record
 * can replace an unreadable one without overwriting it.
 */
export type SingletonType = 'settings' | 'workingCopy';

interface SingletonRecord<T> {
  /** The key to write to. */
  key: string;
  record: T | null;
  unreadableRecords: UnreadableRecord[];
}

interface SingletonQuery<T> {
  allKeys: string[];
  recordType: SingletonType;
  schema: z.ZodType<T>;
}

export function createSingletonKey(recordType: SingletonType): string {
  return getRecordKey(recordType, createTimeOrderedId());
}

/** Returns the oldest readable record, so that the original is used again once it can be read. */
export async function readSingletonRecord<T>(
  storage: StorageService,
  { allKeys, recordType, schema }: SingletonQuery<T>,
): Promise<SingletonRecord<T>> {
  const keys = filterKeys(allKeys, recordType).sort();
  const { records, unreadableRecords } = await readRecords(storage, keys, schema);
  const [oldestEntry] = records;
  const [key, record] = oldestEntry ?? [createSingletonKey(recordType), null];
  return { key, record, unreadableRecords };
}
