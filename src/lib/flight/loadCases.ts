import type { LoadProfile } from '../weightBalance/loadProfile';
import type { FlightEvaluation } from './evaluateFlight';

/** A load profile with the maximum weight that applies to it. */
export interface LoadCase {
  profile: LoadProfile;
  /** Follows "Take-off", "Landing" or "Zero fuel". */
  labelSuffix: string;
  maxWeightKg: number;
  /** False when the limit depends on conditions that are unconfirmed or out of chart. */
  isMaxWeightKnown: boolean;
}

/** With the load attached, the OGE limit applies as well as the envelope's maximum weight. */
function getAttachedCase(
  { flight, performance }: FlightEvaluation,
  profile: LoadProfile,
): LoadCase {
  const ogeLimit = performance.results.ogeMaxKg;
  const isInChart = ogeLimit.kind !== 'outOfChart';
  return {
    profile,
    labelSuffix: ', load attached',
    maxWeightKg: isInChart ? ogeLimit.value : profile.envelope.maxWeightKg,
    isMaxWeightKnown: isInChart && flight.hasConfirmedConditions,
  };
}

export function getLoadCases(evaluation: FlightEvaluation): {
  internal: LoadCase;
  attached: LoadCase | null;
} {
  const { internal, attached } = evaluation.weightBalance;
  return {
    internal: {
      profile: internal,
      labelSuffix: evaluation.flight.hookLoadKg > 0 ? ', load released' : '',
      maxWeightKg: internal.envelope.maxWeightKg,
      isMaxWeightKnown: true,
    },
    attached: attached && getAttachedCase(evaluation, attached),
  };
}
