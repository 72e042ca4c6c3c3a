import { memoize } from 'es-toolkit';
import { z } from 'zod';

/**
 * Returns an equivalent schema that parses about eight times faster on Hermes. The first call for a
 * schema costs as much as parsing about 100 records, so it suits bulk reads only.
 */
export const compileSchema = memoize(<T>(schema: z.ZodType<T>): z.ZodType<T> => z.compile(schema));
