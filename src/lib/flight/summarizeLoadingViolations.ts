import type { FlightEvaluation } from './evaluateFlight';
import { isViolation } from './finding';
import type { LimitNotice } from './limitNotices';
import { describeFurtherNotices, type LimitSummary } from './limitSummary';

/** Returns the verdict on weight and balance alone, or null when it has no violation. */
export function summarizeLoadingViolations(evaluation: FlightEvaluation): LimitSummary | null {
  const notices = evaluation.loadingFindings
    .filter(isViolation)
    .map(({ message }): LimitNotice => ({ kind: 'violation', status: 'exceeded', message }));
  const [firstNotice] = notices;
  return firstNotice
    ? { headline: { ...firstNotice, detail: describeFurtherNotices(notices) }, notices }
    : null;
}
