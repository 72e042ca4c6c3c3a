import { z } from 'zod';
import { flightSchema } from './flight';

const invalidEntrySchema = z.object({ label: z.string(), text: z.string(), message: z.string() });

/** The unsaved edits of the active flight. flight is null when there are none. */
export const workingCopySchema = z.object({
  flight: flightSchema.nullable(),
  /** Field id to the text that is not a valid number. */
  invalidEntries: z.record(z.string(), invalidEntrySchema),
});

export type WorkingCopy = z.infer<typeof workingCopySchema>;
export type InvalidEntry = z.infer<typeof invalidEntrySchema>;
export type InvalidEntries = WorkingCopy['invalidEntries'];

export const EMPTY_WORKING_COPY: WorkingCopy = { flight: null, invalidEntries: {} };
