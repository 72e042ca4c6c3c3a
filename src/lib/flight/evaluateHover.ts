import { traceIgeChartWeight } from '../performance/igeChartWeight';
import { traceOgeChartWeight } from '../performance/ogeChartWeight';
import type { OutOfChart } from '../performance/outOfChart';
import type { ChartValue, TracedValue } from '../performance/readChart';
import type { Flight, HoverLimitType } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { isAbove, isBelow } from '../units/rounding';
import type { WeightBalance } from '../weightBalance/calculateWeightBalance';
import { getHoverCorrections, sumCorrections, type Correction } from './corrections';
import { getMarginStatus, MARGIN_THRESHOLDS, type LimitStatus } from './limitStatus';

/** value is the hover limit in kg: the lesser of chartLimitKg and maxGrossWeightKg. */
export interface HoverLimit extends ChartValue {
  chartWeight: TracedValue;
  corrections: Correction[];
  /** chartWeight with the corrections and the reserve applied. */
  chartLimitKg: number;
  maxGrossWeightKg: number;
  governingLimit: 'chart' | 'grossWeight';
  /** The take-off weight that is compared. A hook load counts for OGE only. */
  weightKg: number;
  marginKg: number;
  status: LimitStatus;
}

export type HoverResult = HoverLimit | OutOfChart;

/** Only the chart's own limit gives a caution: being close to the gross weight limit does not. */
export function getHoverStatus(
  weightKg: number,
  limits: Pick<HoverLimit, 'chartLimitKg' | 'maxGrossWeightKg'>,
): LimitStatus {
  return isAbove(weightKg, limits.maxGrossWeightKg)
    ? 'exceeded'
    : getMarginStatus(limits.chartLimitKg - weightKg, MARGIN_THRESHOLDS.hoverWeightKg);
}

function createHoverLimit({
  chartWeight,
  corrections,
  maxGrossWeightKg,
  weightKg,
}: Pick<HoverLimit, 'chartWeight' | 'corrections' | 'maxGrossWeightKg' | 'weightKg'>): HoverLimit {
  const chartLimitKg = chartWeight.value + sumCorrections(corrections);
  const isChartGoverning = isBelow(chartLimitKg, maxGrossWeightKg);
  const value = Math.min(chartLimitKg, maxGrossWeightKg);
  return {
    kind: isChartGoverning ? chartWeight.kind : 'value',
    value,
    chartWeight,
    corrections,
    chartLimitKg,
    maxGrossWeightKg,
    governingLimit: isChartGoverning ? 'chart' : 'grossWeight',
    weightKg,
    marginKg: value - weightKg,
    status: getHoverStatus(weightKg, { chartLimitKg, maxGrossWeightKg }),
  };
}

export type HoverWeights = Pick<HoverLimit, 'weightKg' | 'maxGrossWeightKg'>;

/** Returns the weights of each hover check. Unlike its result, they are defined out of chart too. */
export function getHoverWeights({
  internal,
  attached,
  takeoffWeightKg,
}: WeightBalance): Record<HoverLimitType, HoverWeights> {
  return {
    ige: { weightKg: internal.takeoff.weightKg, maxGrossWeightKg: internal.envelope.maxWeightKg },
    oge: {
      weightKg: takeoffWeightKg,
      maxGrossWeightKg: (attached ?? internal).envelope.maxWeightKg,
    },
  };
}

export function evaluateHover(
  helicopter: Helicopter,
  flight: Flight,
  weightBalance: WeightBalance,
): Record<HoverLimitType, HoverResult> {
  const weights = getHoverWeights(weightBalance);
  const { pressureAltitudeFt, oatC } = flight;
  const query = { airIntake: helicopter.airIntake, pressureAltitudeFt, oatC };
  const corrections = getHoverCorrections(helicopter, flight);
  const igeReading = traceIgeChartWeight(query);
  const ogeReading = traceOgeChartWeight(query);
  return {
    ige:
      igeReading.kind === 'outOfChart'
        ? igeReading
        : createHoverLimit({ chartWeight: igeReading, corrections, ...weights.ige }),
    oge:
      ogeReading.kind === 'outOfChart'
        ? ogeReading
        : createHoverLimit({ chartWeight: ogeReading, corrections, ...weights.oge }),
  };
}
