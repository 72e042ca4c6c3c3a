import { clamp } from 'es-toolkit';
import {
  OAT_RANGE_C,
  OAT_STEP_C,
  PRESSURE_ALTITUDE_RANGE_FT,
  PRESSURE_ALTITUDE_STEP_FT,
  type Range,
} from '../records/ranges';
import { roundToStep, type Rounding } from '../units/rounding';
import type { Conditions } from './atmosphere';

export type ConditionName = keyof Conditions;

export const SLIDER_SCALES: Record<ConditionName, Range & { step: number }> = {
  pressureAltitudeFt: { ...PRESSURE_ALTITUDE_RANGE_FT, step: PRESSURE_ALTITUDE_STEP_FT },
  oatC: { ...OAT_RANGE_C, step: OAT_STEP_C },
};

/** Returns a value that the slider can hold. Higher and warmer (up) is the safe side. */
export function snapCondition(name: ConditionName, value: number, rounding: Rounding): number {
  const { min, max, step } = SLIDER_SCALES[name];
  return clamp(roundToStep(value, step, rounding), min, max);
}

export function snapConditions(
  { pressureAltitudeFt, oatC }: Conditions,
  rounding: Rounding,
): Conditions {
  return {
    pressureAltitudeFt: snapCondition('pressureAltitudeFt', pressureAltitudeFt, rounding),
    oatC: snapCondition('oatC', oatC, rounding),
  };
}
