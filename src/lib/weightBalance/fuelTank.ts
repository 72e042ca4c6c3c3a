import { FUEL_TANK } from '../aircraft/stations';
import type { Helicopter } from '../records/helicopter';
import { isAbove } from '../units/rounding';

/** Lets the rounded figures for a full tank pass: 427 kg, 142.7 US gal and 941 lb. */
const ROUNDING_ALLOWANCE_L = 1;

export function getTankCapacityKg({ fuelDensityKgPerL }: Helicopter): number {
  return FUEL_TANK.capacityL * fuelDensityKgPerL;
}

/** Returns the fuel that does not fit in the tank, or 0. */
export function getTankExcessKg(helicopter: Helicopter, fuelKg: number): number {
  const excessKg = fuelKg - getTankCapacityKg(helicopter);
  return isAbove(excessKg, ROUNDING_ALLOWANCE_L * helicopter.fuelDensityKgPerL) ? excessKg : 0;
}
