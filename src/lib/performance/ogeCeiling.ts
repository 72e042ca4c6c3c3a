import { PERFORMANCE_TABLES } from '../aircraft/performanceTables';
import type { AirIntake } from '../records/helicopter';
import { isAbove, roundToStep } from '../units/rounding';
import { findRowInput, interpolateTable } from './interpolateTable';
import { getOgeChartWeight } from './ogeChartWeight';
import { getMaxChartAltitudeFt, type ChartReading } from './readChart';

const CEILING_STEP_FT = 10;

interface CeilingQuery {
  airIntake: AirIntake;
  oatC: number;
  /** The chart weight required: the actual weight plus any corrections and reserve. */
  weightKg: number;
}

export type CeilingReading = ChartReading | { kind: 'noHover' };

/**
 * Returns the highest pressure altitude, rounded down to 10 ft, at which the OGE chart weight at
 * oatC is at least weightKg. It is a lowerBound when the chart ends first.
 */
export function findOgeCeiling({ airIntake, oatC, weightKg }: CeilingQuery): CeilingReading {
  const seaLevelReading = getOgeChartWeight({ airIntake, oatC, pressureAltitudeFt: 0 });
  if (seaLevelReading.kind === 'outOfChart') {
    return seaLevelReading;
  }
  if (isAbove(weightKg, seaLevelReading.value)) {
    return { kind: 'noHover' };
  }
  const table = PERFORMANCE_TABLES[airIntake].oge;
  const chartEndFt = roundToStep(getMaxChartAltitudeFt(table, oatC), CEILING_STEP_FT, 'down');
  const chartEndLookup = interpolateTable(table, chartEndFt, oatC);
  if (!isAbove(weightKg, chartEndLookup.value)) {
    return { kind: 'lowerBound', value: chartEndFt };
  }
  return {
    kind: 'value',
    value: roundToStep(findRowInput(chartEndLookup, weightKg), CEILING_STEP_FT, 'down'),
  };
}
