import { NoticeList } from '../../components/status/NoticeList';
import type { FlightEvaluation } from '../../lib/flight/evaluateFlight';
import { useLimitSummary } from '../../lib/store/useFlightEvaluation';

/** Everything red or amber about the active flight, in full. The Performance tile asks for the conditions. */
export function HomeNotices({ evaluation }: { evaluation: FlightEvaluation }) {
  const notices = useLimitSummary(evaluation).notices.filter(({ status }) => status !== 'unknown');
  return notices.length > 0 ? <NoticeList notices={notices} /> : null;
}
