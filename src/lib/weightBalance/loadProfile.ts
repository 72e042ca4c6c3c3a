import type { Envelope } from '../aircraft/envelopes';
import { FUEL_TANK } from '../aircraft/stations';
import type { Flight } from '../records/flight';
import { evaluateLoadState, type LoadState } from './loadState';
import { addWeight, type MomentSum } from './moments';

export type FuelLoad = Pick<Flight, 'fuelTakeoffKg' | 'fuelBurnKg'>;

/** One loading at the three fuel levels of a flight. */
export interface LoadProfile {
  envelope: Envelope;
  takeoff: LoadState;
  landing: LoadState;
  zeroFuel: LoadState;
}

export function getLandingFuelKg({ fuelTakeoffKg, fuelBurnKg }: FuelLoad): number {
  return Math.max(0, fuelTakeoffKg - fuelBurnKg);
}

export function addFuel(zeroFuelSum: MomentSum, fuelKg: number): MomentSum {
  return addWeight(zeroFuelSum, fuelKg, FUEL_TANK);
}

export function evaluateLoadProfile(
  zeroFuelSum: MomentSum,
  fuelLoad: FuelLoad,
  envelope: Envelope,
): LoadProfile {
  return {
    envelope,
    takeoff: evaluateLoadState(addFuel(zeroFuelSum, fuelLoad.fuelTakeoffKg), envelope, 'takeoff'),
    landing: evaluateLoadState(
      addFuel(zeroFuelSum, getLandingFuelKg(fuelLoad)),
      envelope,
      'landing',
    ),
    zeroFuel: evaluateLoadState(zeroFuelSum, envelope, 'landing'),
  };
}
