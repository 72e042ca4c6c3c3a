import type { CgLimitName, WeightExcess } from '../weightBalance/loadState';

export type FindingKind =
  | CgLimitName
  | WeightExcess['limit']
  | 'stationLimit'
  | 'removedStation'
  | 'dualSeatWeight'
  | 'noPilot'
  | 'noFuel'
  | 'noLandingFuel'
  | 'tankCapacity'
  | 'noHook'
  | 'hookLimit'
  | 'hookWithDualSeat'
  | 'envelopeExit'
  | 'cgWithoutPassengers'
  | 'heavyLandingLateral'
  | 'implausibleWeighing'
  | 'igeHover'
  | 'ogeHover'
  | 'heatingOn'
  | 'unsolvedLeg'
  | 'legAboveVne'
  | 'legFuelAboveBurn'
  | 'legFuelAboveFuelOnBoard';

export const LEG_FINDING_KINDS: FindingKind[] = [
  'unsolvedLeg',
  'legFuelAboveFuelOnBoard',
  'legFuelAboveBurn',
  'legAboveVne',
];

/** A violation blocks the check; a caution does not. */
export interface Finding {
  kind: FindingKind;
  severity: 'violation' | 'caution';
  /** In the pilot's words and units, with the amount. */
  message: string;
}

export function createViolation(kind: FindingKind, message: string): Finding {
  return { kind, severity: 'violation', message };
}

export function createCaution(kind: FindingKind, message: string): Finding {
  return { kind, severity: 'caution', message };
}

export function isViolation(finding: Finding): boolean {
  return finding.severity === 'violation';
}
