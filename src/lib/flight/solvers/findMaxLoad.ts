import { DISPLAY_UNITS, type DisplayUnit } from '../../units/displayUnits';
import type { FlightEvaluation } from '../evaluateFlight';
import { findLoadRanges } from './findLoadRanges';
import {
  isOgeRequired,
  type LoadBound,
  type LoadLimitName,
  type LoadQuery,
  type LoadTarget,
} from './loadBounds';

export type MaxLoad =
  /** min is set when a smaller load leaves the envelope: adding weight can bring the CG back in. */
  | { kind: 'found'; max: LoadBound; min: LoadBound | null }
  | { kind: 'noLoad'; limit: LoadLimitName }
  | { kind: 'outOfChart' };

/**
 * Finds the most that target can take with everything else unchanged, as a figure that unit shows
 * exactly. The IGE limit always applies; the OGE limit if the flight selects it or has a hook load.
 */
export function findMaxLoad(
  evaluation: FlightEvaluation,
  target: LoadTarget,
  unit: DisplayUnit = DISPLAY_UNITS[evaluation.helicopter.units].weight,
): MaxLoad {
  const stepKg = unit.factor / 10 ** unit.decimalCount;
  const { hoverLimitType } = evaluation.flight;
  const query: LoadQuery = { evaluation, target, stepKg, hoverLimitType };
  const { igeMaxKg, ogeMaxKg } = evaluation.performance.results;
  if (igeMaxKg.kind === 'outOfChart' || (isOgeRequired(query) && ogeMaxKg.kind === 'outOfChart')) {
    return { kind: 'outOfChart' };
  }
  const ranges = findLoadRanges(query);
  if (ranges.kind === 'noLoad') {
    return ranges;
  }
  const { min, max } = ranges.heaviest;
  const smallestLoadKg = target.kind === 'hook' ? stepKg : 0;
  // The required fuel is not offered as a minimum, because it includes no reserve.
  const hasMinimum = min.loadKg > smallestLoadKg && min.limit !== 'requiredFuel';
  return { kind: 'found', max, min: hasMinimum ? min : null };
}
