import { PERFORMANCE_TABLES } from '../aircraft/performanceTables';
import { isAbove, isBelow } from '../units/rounding';
import { getDensityRatio, type Conditions } from './atmosphere';
import { getRowAxisRange, interpolateTable } from './interpolateTable';
import { createOutOfChart } from './outOfChart';
import {
  clampLookup,
  getChartConditions,
  omitLookups,
  readChart,
  type ChartQuery,
  type ChartReading,
  type TracedReading,
} from './readChart';

interface ClimbQuery extends ChartQuery {
  /** The actual weight, not corrected for density. */
  weightKg: number;
}

/** Returns weight ÷ density ratio, which the flight manual's climb chart calls corrected weight. */
export function getDensityCorrectedWeightKg(weightKg: number, conditions: Conditions): number {
  return weightKg / getDensityRatio(getChartConditions(conditions));
}

/** lookups holds the two panels of the manual's chart: the climb index, then the rate. */
export function traceRateOfClimb(query: ClimbQuery): TracedReading {
  const tables = PERFORMANCE_TABLES[query.airIntake];
  const climbIndex = readChart(tables.climbIndex, query);
  if (climbIndex.kind === 'outOfChart') {
    return climbIndex;
  }
  const densityCorrectedWeightKg = getDensityCorrectedWeightKg(query.weightKg, query);
  const weightRangeKg = getRowAxisRange(tables.climbRate);
  if (isAbove(densityCorrectedWeightKg, weightRangeKg.max)) {
    return createOutOfChart({ kind: 'climbWeightTooHigh', maxWeightKg: weightRangeKg.max });
  }
  const chartWeightKg = Math.max(densityCorrectedWeightKg, weightRangeKg.min);
  const rate = clampLookup(interpolateTable(tables.climbRate, chartWeightKg, climbIndex.value));
  if (isBelow(rate.value, 0)) {
    return createOutOfChart({ kind: 'negativeClimb' });
  }
  return {
    kind: isBelow(densityCorrectedWeightKg, weightRangeKg.min) ? 'lowerBound' : rate.kind,
    value: rate.value,
    lookups: climbIndex.lookups.concat(rate.lookups),
  };
}

/** Returns ft/min at Vy and maximum continuous power, before corrections. */
export function getRateOfClimb(query: ClimbQuery): ChartReading {
  return omitLookups(traceRateOfClimb(query));
}
