import { LimitSummaryBanner } from '../../components/status/LimitSummaryBanner';
import { useFlightEvaluation, useLimitSummary } from '../../lib/store/useFlightEvaluation';

export function ManifestScreen() {
  return <LimitSummaryBanner summary={useLimitSummary(useFlightEvaluation())} />;
}
