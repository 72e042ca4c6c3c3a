import { useState } from 'react';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { HoverChartCard } from './HoverChartCard';
import { PayloadTable } from './PayloadTable';

export function HoverTab({ viewportHeight }: { viewportHeight: number }) {
  const { flight } = useFlightEvaluation();
  // Local state: looking at the IGE chart must not relax the limit to which the flight is loaded.
  const [limitType, setLimitType] = useState(flight.hoverLimitType);
  return (
    <>
      <HoverChartCard
        limitType={limitType}
        onLimitTypeChange={setLimitType}
        viewportHeight={viewportHeight}
      />
      <PayloadTable limitType={limitType} />
    </>
  );
}
