import { useState } from 'react';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { HoverChartCard } from './HoverChartCard';
import { PayloadTable } from './PayloadTable';

const LIMIT_TYPE_OPTIONS = [
  { value: 'ige', label: 'IGE' },
  { value: 'oge', label: 'OGE' },
] as const;

export function HoverTab({ viewportHeight }: { viewportHeight: number }) {
  const { flight } = useFlightEvaluation();
  // Local state: looking at the IGE chart must not relax the limit to which the flight is loaded.
  const [limitType, setLimitType] = useState(flight.hoverLimitType);
  return (
    <>
      <SegmentedControl
        label="Hover chart"
        options={LIMIT_TYPE_OPTIONS}
        value={limitType}
        onChange={setLimitType}
      />
      <HoverChartCard limitType={limitType} viewportHeight={viewportHeight} />
      <PayloadTable limitType={limitType} />
    </>
  );
}
