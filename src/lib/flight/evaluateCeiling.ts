import { findOgeCeiling, type CeilingReading } from '../performance/ogeCeiling';
import { traceOgeChartWeight } from '../performance/ogeChartWeight';
import type { OutOfChart } from '../performance/outOfChart';
import type { ChartValue, TracedReading } from '../performance/readChart';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import type { HoverResult } from './evaluateHover';
import { getMarginStatus, MARGIN_THRESHOLDS, type LimitStatus } from './limitStatus';

/** value is the OGE ceiling as a pressure altitude in ft. */
export interface Ceiling extends ChartValue {
  /** The OGE chart, read at the ceiling. */
  chartWeight: TracedReading;
  /** value minus the flight's pressure altitude. */
  marginFt: number;
  status: LimitStatus;
}

export type CeilingResult = Ceiling | OutOfChart | Extract<CeilingReading, { kind: 'noHover' }>;

interface CeilingInputs {
  helicopter: Helicopter;
  flight: Flight;
  requiredChartWeightKg: number;
  ogeLimit: HoverResult;
}

export function evaluateCeiling({
  helicopter,
  flight,
  requiredChartWeightKg,
  ogeLimit,
}: CeilingInputs): CeilingResult {
  if (ogeLimit.kind === 'outOfChart') {
    return ogeLimit;
  }
  const reading = findOgeCeiling({
    airIntake: helicopter.airIntake,
    oatC: flight.oatC,
    weightKg: requiredChartWeightKg,
  });
  if (reading.kind === 'outOfChart' || reading.kind === 'noHover') {
    return reading;
  }
  const marginFt = reading.value - flight.pressureAltitudeFt;
  // A lowerBound marks the end of the chart, and the flight's altitude is inside the chart.
  const status =
    reading.kind === 'lowerBound'
      ? 'within'
      : getMarginStatus(marginFt, MARGIN_THRESHOLDS.ceilingFt);
  const chartWeight = traceOgeChartWeight({
    airIntake: helicopter.airIntake,
    oatC: flight.oatC,
    pressureAltitudeFt: reading.value,
  });
  return { kind: reading.kind, value: reading.value, chartWeight, marginFt, status };
}
