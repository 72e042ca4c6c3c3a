import type { Units } from '../records/fieldSchemas';
import type { Flight } from '../records/flight';
import { formatWeight } from '../units/format';
import { isAbove } from '../units/rounding';
import { describeUnsolvedLeg, type LegEvaluation } from './evaluateLeg';
import { createCaution, createViolation, type Finding } from './finding';

export function checkLeg(leg: LegEvaluation | null, flight: Flight, units: Units): Finding[] {
  if (!leg) {
    return [];
  }
  if (leg.kind !== 'solved') {
    return [createViolation('unsolvedLeg', describeUnsolvedLeg(leg, units))];
  }
  const { fuelKg } = leg.results;
  const describeExcess = (limitKg: number, limitName: string) =>
    `The leg needs ${formatWeight(fuelKg - limitKg, units, 'up')} more than the ${limitName}`;

  if (isAbove(fuelKg, flight.fuelTakeoffKg)) {
    return [
      createViolation(
        'legFuelAboveFuelOnBoard',
        describeExcess(flight.fuelTakeoffKg, 'fuel on board'),
      ),
    ];
  }
  if (isAbove(fuelKg, flight.fuelBurnKg)) {
    return [createCaution('legFuelAboveBurn', describeExcess(flight.fuelBurnKg, 'planned burn'))];
  }
  return [];
}
