import { v7 as createTimeOrderedId } from 'uuid';
import type { z } from 'zod';
import type { StorageService } from '../services/storageService';
import { filterKeys, getRecordKey } from './keys';
import { readRecords } from './readRecords';

/**
 * The app normally has one record of each of these types. Their keys still carry an id, so that a
 * new record can replace an unreadable one without overwriting it.
 */
type SingletonType = 'settings' | 'workingCopy';

interface SingletonQuery<T> {
  allKeys: string[];
  recordType: SingletonType;
  schema: z.ZodType<T>;
}

export function createSingletonKey(recordType: SingletonType): string {
  return getRecordKey(recordType, createTimeOrderedId());
}

/** Reads every record of recordType, oldest first. */
export function readSingletonRecords<T>(
  storage: StorageService,
  { allKeys, recordType, schema }: SingletonQuery<T>,
) {
  return readRecords(storage, filterKeys(allKeys, recordType).sort(), schema);
}
