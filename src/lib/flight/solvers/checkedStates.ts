import { getExternalEnvelope, getInternalEnvelope, type Envelope } from '../../aircraft/envelopes';
import type { Helicopter } from '../../records/helicopter';
import { FUEL_RESOLUTION_KG } from '../../weightBalance/findEnvelopeExit';
import { addFuel, getLandingFuelKg, type FuelLoad } from '../../weightBalance/loadProfile';
import { evaluateLoadState, type CgLimitName, type LoadState } from '../../weightBalance/loadState';
import { addWeight, type MomentSum, type PointMass } from '../../weightBalance/moments';
import type { FlightEvaluation } from '../evaluateFlight';

/** What the envelope checks depend on. The solvers vary it instead of evaluating whole flights. */
export interface Loading {
  /** Everything on board except the fuel and the hook load. */
  zeroFuelSum: MomentSum;
  fuelLoad: FuelLoad;
  hookLoad: PointMass | null;
}

export function getLoading({ flight, weightBalance }: FlightEvaluation): Loading {
  return {
    zeroFuelSum: weightBalance.internal.zeroFuel,
    fuelLoad: flight,
    hookLoad: weightBalance.hookItem,
  };
}

/** Until a burn is entered, the CG must stay inside down to zero fuel. */
function listLandingFuelsKg(zeroFuelKg: number, fuelLoad: FuelLoad, envelope: Envelope): number[] {
  const landingFuelKg = getLandingFuelKg(fuelLoad);
  if (fuelLoad.fuelBurnKg > 0) {
    return [landingFuelKg];
  }
  const heavyWeightKg = envelope.heavyLandingLimits?.aboveWeightKg ?? Infinity;
  const lowestHeavyFuelKg = heavyWeightKg - zeroFuelKg + FUEL_RESOLUTION_KG;
  return [landingFuelKg, lowestHeavyFuelKg, 0].filter(
    fuelKg => fuelKg >= 0 && fuelKg <= landingFuelKg,
  );
}

function listFuelStates(sum: MomentSum, fuelLoad: FuelLoad, envelope: Envelope): LoadState[] {
  return listLandingFuelsKg(sum.weightKg, fuelLoad, envelope)
    .map(fuelKg => evaluateLoadState(addFuel(sum, fuelKg), envelope, 'landing'))
    .concat(evaluateLoadState(addFuel(sum, fuelLoad.fuelTakeoffKg), envelope, 'takeoff'));
}

/** Returns every state in which a CG outside its limits is a violation. */
export function listCheckedStates(
  helicopter: Helicopter,
  { zeroFuelSum, fuelLoad, hookLoad }: Loading,
): LoadState[] {
  const internalEnvelope = getInternalEnvelope(helicopter, hookLoad !== null);
  const internalStates = listFuelStates(zeroFuelSum, fuelLoad, internalEnvelope);
  if (!hookLoad) {
    return internalStates;
  }
  const attachedSum = addWeight(zeroFuelSum, hookLoad.weightKg, hookLoad);
  return internalStates.concat(
    listFuelStates(attachedSum, fuelLoad, getExternalEnvelope(helicopter)),
  );
}

export interface MomentExcess {
  limit: CgLimitName;
  momentKgM: number;
}

/** Returns the largest moment by which one of states is beyond a CG limit, or null if none is. */
export function findWorstMomentExcess(states: LoadState[]): MomentExcess | null {
  let worstExcess: MomentExcess | null = null;
  for (const { weightKg, longitudinalExcess, lateralExcess } of states) {
    for (const excess of [longitudinalExcess, lateralExcess]) {
      if (excess && excess.excessM * weightKg > (worstExcess?.momentKgM ?? 0)) {
        worstExcess = { limit: excess.limit, momentKgM: excess.excessM * weightKg };
      }
    }
  }
  return worstExcess;
}
