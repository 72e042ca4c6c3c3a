import { roundToDecimals } from '../../units/rounding';
import { getLandingFuelKg } from '../../weightBalance/loadProfile';
import { addWeight } from '../../weightBalance/moments';
import {
  findWorstMomentExcess,
  getLoading,
  listCheckedStates,
  type Loading,
  type MomentExcess,
} from './checkedStates';
import {
  getLowerBound,
  getUpperBound,
  type LoadBound,
  type LoadLimitName,
  type LoadQuery,
} from './loadBounds';

/** Every load from min to max is inside the limits. */
interface LoadRange {
  min: LoadBound;
  max: LoadBound;
}

/** The two ranges differ only where the lateral limits for a heavy landing leave a gap. */
type LoadRanges =
  | { kind: 'found'; lightest: LoadRange; heaviest: LoadRange }
  | { kind: 'noLoad'; limit: LoadLimitName };

/** Inclusive. The load at an index is index × stepKg. */
interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

function getLoadingAtIndex({ evaluation, target, stepKg }: LoadQuery, index: number): Loading {
  const { zeroFuelSum, fuelLoad, hookLoad } = getLoading(evaluation);
  const weightKg = index * stepKg;
  switch (target.kind) {
    case 'fuel':
      return {
        zeroFuelSum,
        fuelLoad: { fuelTakeoffKg: weightKg, fuelBurnKg: fuelLoad.fuelBurnKg },
        hookLoad,
      };
    case 'hook':
      return {
        zeroFuelSum,
        fuelLoad,
        hookLoad: { weightKg, armLongM: target.hook.armLongM, armLatM: 0 },
      };
    case 'station':
      return {
        zeroFuelSum: addWeight(zeroFuelSum, weightKg - target.station.weightKg, target.station),
        fuelLoad,
        hookLoad,
      };
  }
}

function findExcessAtIndex(query: LoadQuery, index: number): MomentExcess | null {
  return findWorstMomentExcess(
    listCheckedStates(query.evaluation.helicopter, getLoadingAtIndex(query, index)),
  );
}

/** Returns the first index that matches, or lastIndex + 1. Every later index must match too. */
function findFirstIndex(
  { firstIndex, lastIndex }: IndexRange,
  isMatch: (index: number) => boolean,
): number {
  let lowIndex = firstIndex;
  let highIndex = lastIndex + 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isMatch(middleIndex)) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** Splits range where the landing or zero-fuel weight passes the weight of a heavy landing. */
function splitByLateralLimits(query: LoadQuery, range: IndexRange): IndexRange[] {
  const { heavyLandingLimits } = query.evaluation.weightBalance.internal.envelope;
  if (!heavyLandingLimits) {
    return [range];
  }
  const { zeroFuelSum, fuelLoad } = getLoadingAtIndex(query, range.lastIndex);
  const firstHeavyIndices = [getLandingFuelKg(fuelLoad), 0]
    .map(fuelKg => zeroFuelSum.weightKg + fuelKg - heavyLandingLimits.aboveWeightKg)
    .map(excessKg => range.lastIndex + 1 - roundToDecimals(excessKg / query.stepKg, 0, 'up'))
    .filter(index => index > range.firstIndex && index <= range.lastIndex);
  return [range.firstIndex, ...firstHeavyIndices]
    .map((firstIndex, segmentIndex) => ({
      firstIndex,
      lastIndex: (firstHeavyIndices[segmentIndex] ?? range.lastIndex + 1) - 1,
    }))
    .filter(({ firstIndex, lastIndex }) => firstIndex <= lastIndex);
}

/**
 * Returns the first index of segment at which the CG is inside, or else the one where it is closest.
 *
 * Under one set of lateral limits the excess moment is a convex function of the load: it falls, is
 * zero over one interval at most, and rises. Bisection therefore finds where it stops falling.
 */
function findLeastExcessIndex(query: LoadQuery, { firstIndex, lastIndex }: IndexRange): number {
  if (!findExcessAtIndex(query, firstIndex)) {
    return firstIndex;
  }
  const hasStoppedFalling = (index: number) => {
    const excess = findExcessAtIndex(query, index);
    return !excess || excess.momentKgM <= (findExcessAtIndex(query, index + 1)?.momentKgM ?? 0);
  };
  return findFirstIndex({ firstIndex, lastIndex: lastIndex - 1 }, hasStoppedFalling);
}

/** Finds the loads of the query's target that are inside every limit that depends on that load. */
export function findLoadRanges(query: LoadQuery): LoadRanges {
  const { stepKg } = query;
  const lowerBound = getLowerBound(query);
  const upperBound = getUpperBound(query);
  const firstIndex = roundToDecimals(lowerBound.loadKg / stepKg, 0, 'up');
  const lastIndex = roundToDecimals(upperBound.loadKg / stepKg, 0, 'down');
  if (firstIndex > lastIndex) {
    return { kind: 'noLoad', limit: lastIndex > 0 ? lowerBound.limit : upperBound.limit };
  }

  const getLimitAtIndex = (index: number): LoadLimitName => {
    if (index < firstIndex) {
      return lowerBound.limit;
    }
    const excess = index <= lastIndex ? findExcessAtIndex(query, index) : null;
    return excess?.limit ?? upperBound.limit;
  };

  const ranges: LoadRange[] = [];
  let closestIndex = firstIndex;
  let previousEndIndex: number | null = null;
  for (const segment of splitByLateralLimits(query, { firstIndex, lastIndex })) {
    closestIndex = findLeastExcessIndex(query, segment);
    if (findExcessAtIndex(query, closestIndex)) {
      continue;
    }
    const endIndex = findFirstIndex(
      { firstIndex: closestIndex, lastIndex: segment.lastIndex },
      index => findExcessAtIndex(query, index) !== null,
    );
    const adjacentRange = closestIndex === previousEndIndex ? ranges.pop() : undefined;
    ranges.push({
      min: adjacentRange?.min ?? {
        loadKg: closestIndex * stepKg,
        limit: getLimitAtIndex(closestIndex - 1),
      },
      max: { loadKg: (endIndex - 1) * stepKg, limit: getLimitAtIndex(endIndex) },
    });
    previousEndIndex = endIndex;
  }

  const lightest = ranges[0];
  const heaviest = ranges[ranges.length - 1];
  return lightest && heaviest
    ? { kind: 'found', lightest, heaviest }
    : { kind: 'noLoad', limit: getLimitAtIndex(closestIndex) };
}
