import type { OutOfChart } from '../performance/outOfChart';
import type { ChartValue } from '../performance/readChart';
import type { Flight } from '../records/flight';
import { MINUTES_PER_HOUR } from '../units/displayUnits';
import type { FuelConsumptionResult } from './evaluateFuel';
import { getHoverStatus, type HoverResult } from './evaluateHover';
import type { LimitStatus } from './limitStatus';

/** value is the take-off weight less the fuel burned up to the hover point, in kg. */
export interface CorrectedWeight extends ChartValue {
  /** The OGE limit minus value. */
  marginKg: number;
  status: LimitStatus;
}

export type CorrectedWeightResult = CorrectedWeight | OutOfChart;

/** Returns at most the planned burn. No fuel is credited when the consumption is out of chart. */
export function getFuelToHoverKg(flight: Flight, fuelConsumption: FuelConsumptionResult): number {
  if (fuelConsumption.kind === 'outOfChart') {
    return 0;
  }
  const fuelKg = (flight.timeToHoverMin / MINUTES_PER_HOUR) * fuelConsumption.value;
  return Math.min(fuelKg, flight.fuelBurnKg, flight.fuelTakeoffKg);
}

export function evaluateCorrectedWeight(
  weightKg: number,
  ogeLimit: HoverResult,
): CorrectedWeightResult {
  if (ogeLimit.kind === 'outOfChart') {
    return ogeLimit;
  }
  return {
    kind: 'value',
    value: weightKg,
    marginKg: ogeLimit.value - weightKg,
    status: getHoverStatus(weightKg, ogeLimit),
  };
}
