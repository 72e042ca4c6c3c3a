import { createOutOfChart, type OutOfChart } from '../performance/outOfChart';
import { traceRateOfClimb } from '../performance/rateOfClimb';
import type { ChartValue, TracedValue } from '../performance/readChart';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { isBelow } from '../units/rounding';
import { getClimbCorrections, sumCorrections, type Correction } from './corrections';
import { getMarginStatus, MARGIN_THRESHOLDS, type LimitStatus } from './limitStatus';

/** value is the rate of climb in ft/min. */
export interface Climb extends ChartValue {
  chartRate: TracedValue;
  corrections: Correction[];
  status: LimitStatus;
}

export type ClimbResult = Climb | OutOfChart;

export function evaluateClimb(
  helicopter: Helicopter,
  flight: Flight,
  takeoffWeightKg: number,
): ClimbResult {
  const { pressureAltitudeFt, oatC } = flight;
  const chartRate = traceRateOfClimb({
    airIntake: helicopter.airIntake,
    pressureAltitudeFt,
    oatC,
    weightKg: takeoffWeightKg,
  });
  if (chartRate.kind === 'outOfChart') {
    return chartRate;
  }
  const corrections = getClimbCorrections(helicopter, flight);
  const value = chartRate.value + sumCorrections(corrections);
  if (isBelow(value, 0)) {
    return createOutOfChart({ kind: 'negativeClimb' });
  }
  const status = getMarginStatus(value, MARGIN_THRESHOLDS.climbFpm);
  return { kind: chartRate.kind, value, chartRate, corrections, status };
}
