import { compact } from 'es-toolkit';
import { getExternalEnvelope, getInternalEnvelope } from '../../aircraft/envelopes';
import type { CargoHook } from '../../aircraft/stations';
import type { HoverLimitType } from '../../records/flight';
import { isBelow, roundToStep } from '../../units/rounding';
import { getTankCapacityKg, getTankExcessKg } from '../../weightBalance/fuelTank';
import type { LoadedStation } from '../../weightBalance/loadedStations';
import type { CgLimitName, WeightExcess } from '../../weightBalance/loadState';
import type { FlightEvaluation } from '../evaluateFlight';
import type { HoverResult } from '../evaluateHover';

export type LoadTarget =
  | { kind: 'fuel' }
  | { kind: 'hook'; hook: CargoHook }
  | { kind: 'station'; station: LoadedStation };

/** Asks which loads target can take while everything else in evaluation stays unchanged. */
export interface LoadQuery {
  evaluation: FlightEvaluation;
  target: LoadTarget;
  /** Only multiples of it are considered, so that a result needs no rounding for display. */
  stepKg: number;
  hoverLimitType: HoverLimitType;
}

export type LoadLimitName =
  | CgLimitName
  | WeightExcess['limit']
  | 'stationLimit'
  | 'tankCapacity'
  | 'requiredFuel'
  | 'hookLimit'
  | 'hookWithDualSeat'
  | 'igeHover'
  | 'ogeHover';

/** The least or the greatest load that limit allows. */
export interface LoadBound {
  loadKg: number;
  limit: LoadLimitName;
}

export function isOgeRequired({ evaluation, target, hoverLimitType }: LoadQuery): boolean {
  return hoverLimitType === 'oge' || target.kind === 'hook' || evaluation.flight.hookLoadKg > 0;
}

/** A hover that is out of chart gives no bound; the caller decides what that means. */
function getChartLimitKg(hover: HoverResult): number {
  return hover.kind === 'outOfChart' ? Infinity : hover.chartLimitKg;
}

function listHookUpperBounds(
  { helicopter, weightBalance, performance }: FlightEvaluation,
  hook: CargoHook,
): LoadBound[] {
  const { igeMaxKg, ogeMaxKg } = performance.results;
  const internalKg = weightBalance.internal.takeoff.weightKg;
  const maxInternalKg = getInternalEnvelope(helicopter, true).maxWeightKg;
  return compact<LoadBound | false>([
    helicopter.frontSeatLayout === 'dual' && { loadKg: 0, limit: 'hookWithDualSeat' },
    isBelow(maxInternalKg, internalKg) && { loadKg: 0, limit: 'maxWeight' },
    isBelow(getChartLimitKg(igeMaxKg), internalKg) && { loadKg: 0, limit: 'igeHover' },
    { loadKg: hook.maxWeightKg, limit: 'hookLimit' },
    { loadKg: getExternalEnvelope(helicopter).maxWeightKg - internalKg, limit: 'maxWeight' },
    { loadKg: getChartLimitKg(ogeMaxKg) - internalKg, limit: 'ogeHover' },
  ]);
}

/** currentLoadKg is the target's share of the evaluated weight. */
function listInternalUpperBounds(query: LoadQuery, currentLoadKg: number): LoadBound[] {
  const { internal, attached, takeoffWeightKg } = query.evaluation.weightBalance;
  const { igeMaxKg, ogeMaxKg } = query.evaluation.performance.results;
  const otherInternalKg = internal.takeoff.weightKg - currentLoadKg;
  const otherTotalKg = takeoffWeightKg - currentLoadKg;
  return compact<LoadBound | false | null>([
    { loadKg: internal.envelope.maxWeightKg - otherInternalKg, limit: 'maxWeight' },
    attached && { loadKg: attached.envelope.maxWeightKg - otherTotalKg, limit: 'maxWeight' },
    isOgeRequired(query) && { loadKg: getChartLimitKg(ogeMaxKg) - otherTotalKg, limit: 'ogeHover' },
    { loadKg: getChartLimitKg(igeMaxKg) - otherInternalKg, limit: 'igeHover' },
  ]);
}

/** Returns the figure that stands for a full tank, such as 427 kg, 142.7 US gal or 941 lb. */
function getFullTankKg({ evaluation: { helicopter }, stepKg }: LoadQuery): number {
  const capacityKg = getTankCapacityKg(helicopter);
  const roundedKg = roundToStep(capacityKg, stepKg, 'up');
  return getTankExcessKg(helicopter, roundedKg) > 0 ? capacityKg : roundedKg;
}

function listUpperBounds(query: LoadQuery): LoadBound[] {
  const { evaluation, target } = query;
  switch (target.kind) {
    case 'hook':
      return listHookUpperBounds(evaluation, target.hook);
    case 'fuel':
      return [
        { loadKg: getFullTankKg(query), limit: 'tankCapacity' },
        ...listInternalUpperBounds(query, evaluation.flight.fuelTakeoffKg),
      ];
    case 'station':
      return [
        { loadKg: target.station.maxWeightKg ?? Infinity, limit: 'stationLimit' },
        ...listInternalUpperBounds(query, target.station.weightKg),
      ];
  }
}

/** Returns the greatest load that every limit other than the CG allows. It may be negative. */
export function getUpperBound(query: LoadQuery): LoadBound {
  return listUpperBounds(query).reduce((lowest, bound) =>
    isBelow(bound.loadKg, lowest.loadKg) ? bound : lowest,
  );
}

/** Returns the least load that every limit other than the CG allows. */
export function getLowerBound({ evaluation, target, stepKg }: LoadQuery): LoadBound {
  const { flight, leg, weightBalance } = evaluation;
  const { envelope, landing, zeroFuel } = weightBalance.internal;
  const missingKg = envelope.minWeightKg - landing.weightKg;
  switch (target.kind) {
    case 'hook':
      // A hook load does not add to the released weight, so none makes up for missingKg.
      return { loadKg: isBelow(0, missingKg) ? Infinity : stepKg, limit: 'minWeight' };
    case 'station':
      return { loadKg: Math.max(0, target.station.weightKg + missingKg), limit: 'minWeight' };
    case 'fuel': {
      const requiredFuelKg = Math.max(
        roundToStep(flight.fuelBurnKg, stepKg, 'down') + stepKg,
        leg?.kind === 'solved' ? leg.results.fuelKg : 0,
      );
      const minWeightFuelKg = envelope.minWeightKg - zeroFuel.weightKg + flight.fuelBurnKg;
      return minWeightFuelKg > requiredFuelKg
        ? { loadKg: minWeightFuelKg, limit: 'minWeight' }
        : { loadKg: requiredFuelKg, limit: 'requiredFuel' };
    }
  }
}
