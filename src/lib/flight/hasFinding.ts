import type { FlightEvaluation } from './evaluateFlight';
import type { FindingKind } from './finding';

/** Returns whether evaluation has a finding of any of kinds. */
export function hasFinding({ findings }: FlightEvaluation, kinds: FindingKind[]): boolean {
  return findings.some(finding => kinds.includes(finding.kind));
}
