export type RecordType =
  'settings' | 'workingCopy' | 'helicopter' | 'flight' | 'manifest' | 'pendingSend';

export function getRecordKey(recordType: RecordType, id: string): string {
  return `${recordType}:${id}`;
}

/** Returns the keys of recordType, in their given order. */
export function filterKeys(keys: string[], recordType: RecordType): string[] {
  const prefix = getRecordKey(recordType, '');
  return keys.filter(key => key.startsWith(prefix));
}
