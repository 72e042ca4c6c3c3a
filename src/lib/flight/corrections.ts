import { sumBy } from 'es-toolkit';
import { getActivePenalties } from '../aircraft/penalties';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';

/** A signed amount that is added to a chart value, in that value's unit. */
export interface Correction {
  label: string;
  amount: number;
}

export function sumCorrections(corrections: Correction[]): number {
  return sumBy(corrections, correction => correction.amount);
}

/** Includes the helicopter's hover reserve. */
export function getHoverCorrections(helicopter: Helicopter, flight: Flight): Correction[] {
  return getActivePenalties(helicopter, flight)
    .map(({ label, hoverWeightKg }) => ({ label, amount: -hoverWeightKg }))
    .concat({ label: 'Hover reserve', amount: -helicopter.hoverReserveKg })
    .filter(correction => correction.amount !== 0);
}

export function getClimbCorrections(helicopter: Helicopter, flight: Flight): Correction[] {
  return getActivePenalties(helicopter, flight).map(({ label, climbFpm }) => ({
    label,
    amount: -climbFpm,
  }));
}

export function getFuelCorrections(
  helicopter: Helicopter,
  flight: Flight,
  chartKgPerH: number,
): Correction[] {
  return getActivePenalties(helicopter, flight).map(({ label, fuelPercent }) => ({
    label,
    amount: (chartKgPerH * fuelPercent[flight.cruiseMode]) / 100,
  }));
}
