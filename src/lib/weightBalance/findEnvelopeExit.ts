import { addFuel, type LoadProfile } from './loadProfile';
import { evaluateLoadState, getCgExcess, type CgLimitName } from './loadState';

export const FUEL_RESOLUTION_KG = 0.05;

export interface EnvelopeExit {
  limit: CgLimitName;
  /** The CG is inside from the landing fuel down to this level. */
  fuelKg: number;
}

/**
 * Finds where the CG leaves the envelope as fuel falls from the landing level to zero. Returns null
 * if it does not, or if it is already outside at take-off or landing.
 *
 * Under one set of lateral limits, the fuel levels that are inside form one interval, so it is
 * enough to test the lowest level of each set.
 */
export function findEnvelopeExit({
  envelope,
  takeoff,
  landing,
  zeroFuel,
}: LoadProfile): EnvelopeExit | null {
  if (getCgExcess(takeoff) || getCgExcess(landing)) {
    return null;
  }
  const getExcessAtFuel = (fuelKg: number) =>
    getCgExcess(evaluateLoadState(addFuel(zeroFuel, fuelKg), envelope, 'landing'));
  const landingFuelKg = landing.weightKg - zeroFuel.weightKg;

  const findExitAbove = (lowestFuelKg: number): EnvelopeExit | null => {
    const excess =
      lowestFuelKg >= 0 && lowestFuelKg < landingFuelKg && getExcessAtFuel(lowestFuelKg);
    if (!excess) {
      return null;
    }
    let { limit } = excess;
    let outsideFuelKg = lowestFuelKg;
    let insideFuelKg = landingFuelKg;
    while (insideFuelKg - outsideFuelKg > FUEL_RESOLUTION_KG) {
      const middleFuelKg = (outsideFuelKg + insideFuelKg) / 2;
      const middleExcess = getExcessAtFuel(middleFuelKg);
      if (middleExcess) {
        outsideFuelKg = middleFuelKg;
        limit = middleExcess.limit;
      } else {
        insideFuelKg = middleFuelKg;
      }
    }
    return { limit, fuelKg: insideFuelKg };
  };

  const { heavyLandingLimits } = envelope;
  const heavyLandingExit =
    heavyLandingLimits &&
    findExitAbove(heavyLandingLimits.aboveWeightKg - zeroFuel.weightKg + FUEL_RESOLUTION_KG);
  return heavyLandingExit ?? findExitAbove(0);
}
