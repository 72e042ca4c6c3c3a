import { formatNumber } from '../units/format';
import type { FlightEvaluation } from './evaluateFlight';
import { LEG_FINDING_KINDS } from './finding';
import { hasFinding } from './hasFinding';
import type { LimitStatus } from './limitStatus';

/** Returns why the planned burn, and so the reserve, cannot be relied on, if it cannot. */
export function describeBurnProblem(evaluation: FlightEvaluation): string | undefined {
  if (evaluation.flight.fuelBurnKg === 0) {
    return 'No burn entered';
  }
  return hasFinding(evaluation, LEG_FINDING_KINDS) ? 'Check the leg' : undefined;
}

/** A reserve on a doubtful burn may be amber or red, but never green. */
export function describeReserve(evaluation: FlightEvaluation): {
  status: LimitStatus;
  text: string;
} {
  const { fuelPlan } = evaluation;
  if (fuelPlan.kind === 'outOfChart') {
    return { status: 'exceeded', text: 'Cruise out of chart' };
  }
  const burnProblem = describeBurnProblem(evaluation);
  return burnProblem && fuelPlan.status === 'within'
    ? { status: 'unknown', text: burnProblem }
    : {
        status: fuelPlan.status,
        text: `${formatNumber(fuelPlan.reserveMin, 0, 'down')} min reserve`,
      };
}
