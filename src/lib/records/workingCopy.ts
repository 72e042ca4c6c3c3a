import { z } from 'zod';
import { applyFlightDetails, flightSchema, type Flight } from './flight';

const invalidEntrySchema = z.object({ label: z.string(), text: z.string(), message: z.string() });

/**
 * The unsaved edits of the active flight. flight is null when there are none. Its updatedAt is that
 * of the saved flight that it was made from, so that it can never replace a later save.
 */
export const workingCopySchema = z.object({
  flight: flightSchema.nullable(),
  /** Field id to the text that is not a valid number. */
  invalidEntries: z.record(z.string(), invalidEntrySchema),
});

export type WorkingCopy = z.infer<typeof workingCopySchema>;
export type InvalidEntry = z.infer<typeof invalidEntrySchema>;
export type InvalidEntries = WorkingCopy['invalidEntries'];

export const EMPTY_WORKING_COPY: WorkingCopy = { flight: null, invalidEntries: {} };

/** Carries the edits over to a newer version of their saved flight. */
export function rebaseWorkingCopy(
  workingCopy: WorkingCopy,
  { name, date, updatedAt }: Flight,
): WorkingCopy {
  const { flight } = workingCopy;
  if (!flight) {
    return workingCopy;
  }
  return { ...workingCopy, flight: { ...applyFlightDetails(flight, { name, date }), updatedAt } };
}
