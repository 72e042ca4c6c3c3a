import { CHART_RANGE, type PerformanceTable } from '../aircraft/performanceTables';
import type { AirIntake } from '../records/helicopter';
import { isAbove, isBelow } from '../units/rounding';
import {
  getDensityAltitudeFt,
  getIsaAltitudeFt,
  getIsaTemperatureC,
  getPressureAltitudeAtDensityFt,
  type Conditions,
} from './atmosphere';
import { getRowAxisRange, interpolateTable, type TableLookup } from './interpolateTable';
import { createOutOfChart, type OutOfChart, type OutOfChartReason } from './outOfChart';

export interface ChartQuery extends Conditions {
  airIntake: AirIntake;
}

/** A lowerBound means that the chart ends there and the real figure is at least value. */
export interface ChartValue {
  kind: 'value' | 'lowerBound';
  value: number;
}

export type ChartReading = ChartValue | OutOfChart;

/** A chart value with the table lookups that produced it, for the worked calculation. */
export interface TracedValue extends ChartValue {
  lookups: TableLookup[];
}

export type TracedReading = TracedValue | OutOfChart;

export function omitLookups(reading: TracedReading): ChartReading {
  return reading.kind === 'outOfChart' ? reading : { kind: reading.kind, value: reading.value };
}

/** The charts start at 0 ft, so a lower pressure altitude is read there. */
export function getChartConditions({ pressureAltitudeFt, oatC }: Conditions): Conditions {
  return { pressureAltitudeFt: Math.max(0, pressureAltitudeFt), oatC };
}

function getMaxChartOatC(pressureAltitudeFt: number): number {
  return getIsaTemperatureC(Math.max(0, pressureAltitudeFt)) + CHART_RANGE.maxIsaDeviationC;
}

/** Returns the highest pressure altitude that is inside the chart at oatC. */
export function getMaxChartAltitudeFt(table: PerformanceTable, oatC: number): number {
  return Math.min(
    getRowAxisRange(table).max,
    getIsaAltitudeFt(oatC - CHART_RANGE.maxIsaDeviationC),
    getPressureAltitudeAtDensityFt(CHART_RANGE.maxDensityAltitudeFt, oatC),
  );
}

function findOutOfChartReason(
  table: PerformanceTable,
  conditions: Conditions,
): OutOfChartReason | null {
  const { pressureAltitudeFt, oatC } = conditions;
  const maxPressureAltitudeFt = getRowAxisRange(table).max;
  const maxOatC = getMaxChartOatC(pressureAltitudeFt);
  if (isBelow(oatC, CHART_RANGE.minOatC)) {
    return { kind: 'oatTooLow' };
  }
  if (isAbove(pressureAltitudeFt, maxPressureAltitudeFt)) {
    return { kind: 'pressureAltitudeTooHigh', maxPressureAltitudeFt };
  }
  if (isAbove(oatC, maxOatC)) {
    return { kind: 'oatTooHigh', pressureAltitudeFt, maxOatC };
  }
  if (isAbove(getDensityAltitudeFt(conditions), CHART_RANGE.maxDensityAltitudeFt)) {
    return { kind: 'densityAltitudeTooHigh' };
  }
  return null;
}

/** Clamps an interpolated value to the end of the chart's axis, where it becomes a lowerBound. */
export function clampLookup(lookup: TableLookup): TracedValue {
  const maxValue = lookup.table.maxValue ?? Infinity;
  return isBelow(lookup.value, maxValue)
    ? { kind: 'value', value: lookup.value, lookups: [lookup] }
    : { kind: 'lowerBound', value: maxValue, lookups: [lookup] };
}

/** Reads a table whose axes are pressure altitude and OAT. It never extrapolates. */
export function readChart(table: PerformanceTable, conditions: Conditions): TracedReading {
  const chartConditions = getChartConditions(conditions);
  const reason = findOutOfChartReason(table, chartConditions);
  if (reason) {
    return createOutOfChart(reason);
  }
  return clampLookup(
    interpolateTable(table, chartConditions.pressureAltitudeFt, chartConditions.oatC),
  );
}
