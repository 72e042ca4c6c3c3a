import { round } from 'es-toolkit';
import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';
import memoizeOne from 'memoize-one';
import type { Coordinates } from './coordinates';

const SEA_LEVEL_KM = 0;

export interface VariationInput extends Coordinates {
  /** A calendar date, YYYY-MM-DD. */
  date: string;
}

/** The model is the slowest part of evaluateFlight, and most edits leave its arguments unchanged. */
const evaluateModel = memoizeOne((latitudeDeg: number, longitudeDeg: number, date: string) => {
  const utcMidnight = new Date(`${date}T00:00:00Z`);
  const year = utcMidnight.getUTCFullYear();
  const isModelValid = year >= MODEL_EPOCH && year < MODEL_VALID_UNTIL;
  if (!isModelValid) {
    return null;
  }
  // Adding 0 turns -0 into 0, which is what a stored record reads back as.
  return round(magvar(latitudeDeg, longitudeDeg, SEA_LEVEL_KM, utcMidnight), 1) + 0;
});

/**
 * Returns the WMM2025 variation at sea level, east positive, rounded to 0.1°, or null when date is
 * outside the model's validity (2025 to 2029).
 */
export function getMagneticVariationDeg({
  latitudeDeg,
  longitudeDeg,
  date,
}: VariationInput): number | null {
  return evaluateModel(latitudeDeg, longitudeDeg, date);
}
