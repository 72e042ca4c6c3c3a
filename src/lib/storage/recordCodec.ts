import { attempt } from 'es-toolkit';
import { z } from 'zod';

export const SCHEMA_VERSION = 1;

const versionSchema = z.object({ schemaVersion: z.int().positive() });

export type DecodeResult<T> = { kind: 'record'; record: T } | { kind: 'corrupt' | 'newerVersion' };

export function encodeRecord(record: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...record });
}

export function decodeRecord<T>(text: string, schema: z.ZodType<T>): DecodeResult<T> {
  const [, json] = attempt((): unknown => JSON.parse(text));
  const version = versionSchema.safeParse(json);
  if (!version.success) {
    return { kind: 'corrupt' };
  }
  if (version.data.schemaVersion > SCHEMA_VERSION) {
    return { kind: 'newerVersion' };
  }
  const result = schema.safeParse(json);
  return result.success ? { kind: 'record', record: result.data } : { kind: 'corrupt' };
}
