import type { FlightStatus } from '../../lib/records/flight';
import { StatusChip } from '../status/StatusChip';
import type { StatusTextProps } from '../status/StatusText';

const CHIPS: Record<FlightStatus, StatusTextProps> = {
  draft: { status: 'unknown', text: 'Draft', icon: 'pencil-outline' },
  checked: { status: 'within', text: 'Checked' },
  // Not green: a sent flight keeps its status when its helicopter changes.
  sent: { status: 'unknown', text: 'Sent', icon: 'email-check-outline' },
};

export function FlightStatusChip({ status }: { status: FlightStatus }) {
  return <StatusChip {...CHIPS[status]} />;
}
