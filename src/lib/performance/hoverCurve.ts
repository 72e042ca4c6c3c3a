import { range } from 'es-toolkit';
import type { PerformanceTable } from '../aircraft/performanceTables';
import { PRESSURE_ALTITUDE_STEP_FT } from '../records/ranges';
import type { Conditions } from './atmosphere';
import { getRowAxisRange } from './interpolateTable';
import { readChart } from './readChart';

export interface HoverSample extends Conditions {
  weightKg: number;
}

/**
 * Reads table along path, which must run from heavier to lighter weights. Every sample is a chart
 * reading, so none is a support node. The curve starts where it leaves the end of the weight axis.
 */
export function sampleHoverPath(table: PerformanceTable, path: Conditions[]): HoverSample[] {
  const samples = path.flatMap(({ pressureAltitudeFt, oatC }) => {
    const reading = readChart(table, { pressureAltitudeFt, oatC });
    return reading.kind === 'outOfChart'
      ? []
      : [{ pressureAltitudeFt, oatC, weightKg: reading.value }];
  });
  const axisEndIndex = samples.map(sample => sample.weightKg === table.maxValue).lastIndexOf(true);
  return samples.slice(Math.max(0, axisEndIndex));
}

/** Returns the curve of oatC, with a sample at every altitude step of the slider. */
export function sampleHoverCurve(table: PerformanceTable, oatC: number): HoverSample[] {
  const { min, max } = getRowAxisRange(table);
  const altitudesFt = range(min, max + PRESSURE_ALTITUDE_STEP_FT, PRESSURE_ALTITUDE_STEP_FT);
  return sampleHoverPath(
    table,
    altitudesFt.map(pressureAltitudeFt => ({ pressureAltitudeFt, oatC })),
  );
}
