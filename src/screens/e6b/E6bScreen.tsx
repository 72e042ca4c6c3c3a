import { LimitSummaryBanner } from '../../components/status/LimitSummaryBanner';
import { useFlightEvaluation, useLimitSummary } from '../../lib/store/useFlightEvaluation';

export function E6bScreen() {
  return <LimitSummaryBanner summary={useLimitSummary(useFlightEvaluation())} />;
}
