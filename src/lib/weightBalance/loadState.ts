import type { Envelope, LateralLimits } from '../aircraft/envelopes';
import { isAbove, isBelow } from '../units/rounding';
import type { MomentSum } from './moments';

export type CgLimitName = 'forward' | 'aft' | 'left' | 'right';

export interface CgExcess {
  limit: CgLimitName;
  excessM: number;
}

export interface WeightExcess {
  limit: 'maxWeight' | 'minWeight';
  excessKg: number;
}

/** One weight and CG with the limits that apply to it. An excess is null inside its limits. */
export interface LoadState extends MomentSum {
  cgLongM: number;
  cgLatM: number;
  forwardLimitM: number;
  aftLimitM: number;
  lateralLimits: LateralLimits;
  weightExcess: WeightExcess | null;
  longitudinalExcess: CgExcess | null;
  lateralExcess: CgExcess | null;
}

/** Selects the lateral limits, which are narrower for a landing above 2,250 kg. */
export type FlightPhase = 'takeoff' | 'landing';

function getLateralLimits(envelope: Envelope, weightKg: number, phase: FlightPhase): LateralLimits {
  const { heavyLandingLimits } = envelope;
  const isHeavyLanding =
    phase === 'landing' &&
    heavyLandingLimits &&
    isAbove(weightKg, heavyLandingLimits.aboveWeightKg);
  return isHeavyLanding ? heavyLandingLimits : envelope.lateralLimits;
}

function findWeightExcess(weightKg: number, envelope: Envelope): WeightExcess | null {
  if (isAbove(weightKg, envelope.maxWeightKg)) {
    return { limit: 'maxWeight', excessKg: weightKg - envelope.maxWeightKg };
  }
  if (isBelow(weightKg, envelope.minWeightKg)) {
    return { limit: 'minWeight', excessKg: envelope.minWeightKg - weightKg };
  }
  return null;
}

function findCgExcess(limit: CgLimitName, excessM: number): CgExcess | null {
  return isAbove(excessM, 0) ? { limit, excessM } : null;
}

export function evaluateLoadState(
  sum: MomentSum,
  envelope: Envelope,
  phase: FlightPhase,
): LoadState {
  const { weightKg, momentLongKgM, momentLatKgM } = sum;
  // Without weight the CG is undefined. The datum, which is outside every envelope, replaces NaN.
  const cgLongM = weightKg > 0 ? momentLongKgM / weightKg : 0;
  const cgLatM = weightKg > 0 ? momentLatKgM / weightKg : 0;
  const forwardLimitM = envelope.getForwardLimitM(weightKg);
  const aftLimitM = envelope.getAftLimitM(weightKg);
  const lateralLimits = getLateralLimits(envelope, weightKg, phase);
  return {
    weightKg,
    momentLongKgM,
    momentLatKgM,
    cgLongM,
    cgLatM,
    forwardLimitM,
    aftLimitM,
    lateralLimits,
    weightExcess: findWeightExcess(weightKg, envelope),
    longitudinalExcess:
      findCgExcess('forward', forwardLimitM - cgLongM) ?? findCgExcess('aft', cgLongM - aftLimitM),
    lateralExcess:
      findCgExcess('left', lateralLimits.leftM - cgLatM) ??
      findCgExcess('right', cgLatM - lateralLimits.rightM),
  };
}

/** Returns the longitudinal excess, else the lateral excess, else null. */
export function getCgExcess(state: LoadState): CgExcess | null {
  return state.longitudinalExcess ?? state.lateralExcess;
}

export function isInsideEnvelope(state: LoadState): boolean {
  return !state.weightExcess && !getCgExcess(state);
}
