import { range } from 'es-toolkit';
import type { AirIntake } from '../records/helicopter';
import { OAT_RANGE_C, OAT_STEP_C } from '../records/ranges';
import type { Conditions } from './atmosphere';
import { findOgeCeiling } from './ogeCeiling';

export interface CeilingSample extends Conditions {
  /** The chart ends at this altitude, below the real ceiling. */
  isLowerBound: boolean;
}

const SLIDER_OATS_C = range(OAT_RANGE_C.min, OAT_RANGE_C.max + OAT_STEP_C, OAT_STEP_C);

/** Returns the OGE ceiling at every OAT of the slider at which weightKg can hover. */
export function sampleCeilingCurve(airIntake: AirIntake, weightKg: number): CeilingSample[] {
  return SLIDER_OATS_C.flatMap(oatC => {
    const ceiling = findOgeCeiling({ airIntake, oatC, weightKg });
    return ceiling.kind === 'outOfChart' || ceiling.kind === 'noHover'
      ? []
      : [{ oatC, pressureAltitudeFt: ceiling.value, isLowerBound: ceiling.kind === 'lowerBound' }];
  });
}

/** Returns the highest altitude of the hover charts at every OAT: the ceiling of a weight of 0. */
export function sampleChartBoundary(airIntake: AirIntake): Conditions[] {
  return sampleCeilingCurve(airIntake, 0);
}
