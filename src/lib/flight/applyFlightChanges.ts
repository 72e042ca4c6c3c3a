import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { WEIGHT_RANGE_KG } from '../records/ranges';
import { MINUTES_PER_HOUR } from '../units/displayUnits';
import { isAbove } from '../units/rounding';
import { evaluateFuelPlan } from './evaluateFuel';

/** Applies changes. A burn that was entered as a time keeps that time when the planning rate changes. */
export function applyFlightChanges(
  helicopter: Helicopter,
  flight: Flight,
  changes: Partial<Flight>,
): Flight {
  if (changes.fuelBurnKg !== undefined) {
    return { ...flight, fuelBurnMin: null, ...changes };
  }
  const editedFlight = { ...flight, ...changes };
  const { fuelBurnMin } = editedFlight;
  if (fuelBurnMin === null) {
    return editedFlight;
  }
  const fuelPlan = evaluateFuelPlan(helicopter, editedFlight);
  if (fuelPlan.kind === 'outOfChart') {
    return editedFlight;
  }
  const fuelBurnKg = (fuelBurnMin * fuelPlan.planningRateKgPerH) / MINUTES_PER_HOUR;
  const hasChanged = isAbove(Math.abs(fuelBurnKg - flight.fuelBurnKg), 0);
  return hasChanged
    ? { ...editedFlight, fuelBurnKg: Math.min(fuelBurnKg, WEIGHT_RANGE_KG.max) }
    : editedFlight;
}
