import { EmptyState } from '../../components/EmptyState';
import type { LimitNotice } from '../../lib/flight/limitNotices';

/** Replaces a graph while entries are invalid, because the evaluation holds their last values. */
export function NoGraphState({ notices }: { notices: LimitNotice[] }) {
  return (
    <EmptyState
      icon="chart-line"
      title="Correct this to see the graph"
      message={notices.map(notice => notice.message).join('\n')}
      actions={[]}
    />
  );
}
