import { calculateLeg, type LegSolution } from '../e6b/calculateLeg';
import { getMagneticVariationDeg } from '../e6b/variation';
import { describeOutOfChart, type OutOfChart } from '../performance/outOfChart';
import type { Units } from '../records/fieldSchemas';
import type { Leg, LegDraft } from '../records/leg';
import type { FuelPlanResult } from './evaluateFuel';

/** outOfChart refers to the planning rate. */
export type LegEvaluation = LegSolution | OutOfChart | { kind: 'variationRequired' };
export type UnsolvedLeg = Exclude<LegEvaluation, { kind: 'solved' }>;

/** Returns the typed variation, else the model's at the departure on date, else null. */
export function getLegVariationDeg(leg: LegDraft, date: string): number | null {
  const { fromLat, fromLon } = leg;
  if (leg.isVariationManual) {
    return leg.variationDeg;
  }
  return fromLat === undefined || fromLon === undefined
    ? null
    : getMagneticVariationDeg({ latitudeDeg: fromLat, longitudeDeg: fromLon, date });
}

export function evaluateLeg(leg: Leg, date: string, fuelPlan: FuelPlanResult): LegEvaluation {
  if (fuelPlan.kind === 'outOfChart') {
    return fuelPlan;
  }
  const variationDeg = getLegVariationDeg(leg, date);
  if (variationDeg === null) {
    return { kind: 'variationRequired' };
  }
  return calculateLeg({ ...leg, variationDeg, fuelKgPerH: fuelPlan.planningRateKgPerH });
}

export function describeUnsolvedLeg(leg: UnsolvedLeg, units: Units): string {
  switch (leg.kind) {
    case 'windExceedsAirspeed':
      return 'Wind exceeds airspeed';
    case 'undefinedTrack':
      return 'No track: departure and destination are the same point or exactly opposite';
    case 'variationRequired':
      return 'Enter the variation: the magnetic model does not cover this date';
    case 'outOfChart':
      return `No fuel rate at the cruise altitude. ${describeOutOfChart(leg.reason, units)}`;
  }
}
