import { compact } from 'es-toolkit';
import type { Units } from '../records/fieldSchemas';
import type { Helicopter } from '../records/helicopter';
import type { Range } from '../records/ranges';
import { formatArm, formatWeight } from '../units/format';
import { isAbove, isBelow } from '../units/rounding';
import { createCaution, type Finding } from './finding';

// These ranges are the app's, not the flight manual's. They catch typing and unit errors.
const USUAL_EMPTY_WEIGHT_KG: Range = { min: 1100, max: 1800 };
const USUAL_EMPTY_ARM_M: Range = { min: 3.3, max: 3.7 };

function isOutside(value: number, { min, max }: Range): boolean {
  return isBelow(value, min) || isAbove(value, max);
}

/** Returns null for a usual empty weight. */
export function describeUnusualEmptyWeight(weightKg: number, units: Units): string | null {
  return isOutside(weightKg, USUAL_EMPTY_WEIGHT_KG)
    ? `Empty weight ${formatWeight(weightKg, units)} is unusual: check the figure and its unit`
    : null;
}

/** Returns null for a usual empty arm. */
export function describeUnusualEmptyArm(armLongM: number, units: Units): string | null {
  return isOutside(armLongM, USUAL_EMPTY_ARM_M)
    ? `Empty arm ${formatArm(armLongM, units)} is unusual: check the figure and its unit`
    : null;
}

export function checkWeighing({
  basicEmptyWeightKg,
  basicEmptyArmLongM,
  units,
}: Helicopter): Finding[] {
  return compact([
    describeUnusualEmptyWeight(basicEmptyWeightKg, units),
    describeUnusualEmptyArm(basicEmptyArmLongM, units),
  ]).map(message => createCaution('implausibleWeighing', message));
}
