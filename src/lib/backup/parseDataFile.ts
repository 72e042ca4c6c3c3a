import { attempt, unionBy } from 'es-toolkit';
import type { z } from 'zod';
import { flightSchema } from '../records/flight';
import { helicopterSchema } from '../records/helicopter';
import { sentManifestSchema } from '../records/sentManifest';
import { compileSchema } from '../storage/compileSchema';
import { decodeRecord, SCHEMA_VERSION } from '../storage/recordCodec';
import { dataFileSchema, FILE_FORMAT, fileHeaderSchema, type DataFile } from './dataFile';

export type FileRefusal =
  | { kind: 'empty' | 'wrongFormat' | 'invalidJson' | 'newerVersion' }
  | { kind: 'invalidValue'; issues: z.core.$ZodIssue[] };

type ParseResult = { kind: 'file'; file: DataFile } | FileRefusal;

/** Moves the raw records that this version can read, unlike the one that exported them, to their lists. */
function recoverRecords(file: DataFile): DataFile {
  const recoveredKeys = new Set<string>();

  function extendList<T extends { id: string }>(records: T[], schema: z.ZodType<T>): T[] {
    const recoveredRecords: T[] = [];
    for (const { key, rawText } of file.unreadableRecords) {
      const result = decodeRecord(rawText ?? '', schema);
      if (result.kind === 'record') {
        recoveredKeys.add(key);
        recoveredRecords.push(result.record);
      }
    }
    return unionBy(records, recoveredRecords, record => record.id);
  }

  return {
    ...file,
    helicopters: extendList(file.helicopters, helicopterSchema),
    flights: extendList(file.flights, flightSchema),
    sentManifests: extendList(file.sentManifests, sentManifestSchema),
    unreadableRecords: file.unreadableRecords.filter(({ key }) => !recoveredKeys.has(key)),
  };
}

/** Validates the whole of fileText. One invalid value refuses the file. */
export function parseDataFile(fileText: string): ParseResult {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    return { kind: 'empty' };
  }
  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError) {
    return { kind: text.includes(`"${FILE_FORMAT}"`) ? 'invalidJson' : 'wrongFormat' };
  }
  const header = fileHeaderSchema.safeParse(json);
  if (!header.success) {
    return { kind: 'wrongFormat' };
  }
  if (header.data.schemaVersion > SCHEMA_VERSION) {
    return { kind: 'newerVersion' };
  }
  const result = compileSchema(dataFileSchema).safeParse(json);
  return result.success
    ? { kind: 'file', file: recoverRecords(result.data) }
    : { kind: 'invalidValue', issues: result.error.issues };
}
