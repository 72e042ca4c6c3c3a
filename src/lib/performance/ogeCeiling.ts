import { PERFORMANCE_TABLES } from '../aircraft/performanceTables';
import type { AirIntake } from '../records/helicopter';
import { isAbove } from '../units/rounding';
import { getRowAxisRange } from './interpolateTable';
import { getOgeChartWeight } from './ogeChartWeight';
import type { ChartReading } from './readChart';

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
  const readStep = (stepIndex: number) =>
    getOgeChartWeight({ airIntake, oatC, pressureAltitudeFt: stepIndex * CEILING_STEP_FT });
  const canHover = (reading: ChartReading) =>
    reading.kind !== 'outOfChart' && !isAbove(weightKg, reading.value);

  const seaLevelReading = readStep(0);
  if (!canHover(seaLevelReading)) {
    return seaLevelReading.kind === 'outOfChart' ? seaLevelReading : { kind: 'noHover' };
  }

  // Invariant: canHover is true at lowerIndex and false at upperIndex.
  let lowerIndex = 0;
  let upperIndex = getRowAxisRange(PERFORMANCE_TABLES[airIntake].oge).max / CEILING_STEP_FT + 1;
  while (upperIndex - lowerIndex > 1) {
    const middleIndex = Math.floor((lowerIndex + upperIndex) / 2);
    if (canHover(readStep(middleIndex))) {
      lowerIndex = middleIndex;
    } else {
      upperIndex = middleIndex;
    }
  }
  const hasChartEnded = readStep(upperIndex).kind === 'outOfChart';
  return { kind: hasChartEnded ? 'lowerBound' : 'value', value: lowerIndex * CEILING_STEP_FT };
}
