import { z } from 'zod';
import { ARM_RANGE_M, MAX_NAME_LENGTH, WEIGHT_RANGE_KG, type Range } from './ranges';

export function createRangeSchema({ min, max }: Range) {
  return z.number().min(min).max(max);
}

export const idSchema = z.string().min(1);
export const weightSchema = createRangeSchema(WEIGHT_RANGE_KG);
export const armSchema = createRangeSchema(ARM_RANGE_M);
export const timestampSchema = z.iso.datetime();
/** YYYY-MM-DD, without a time zone. */
export const calendarDateSchema = z.iso.date();
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;
