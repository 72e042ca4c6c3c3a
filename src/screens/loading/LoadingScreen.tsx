import { compact } from 'es-toolkit';
import { LimitSummaryBanner } from '../../components/status/LimitSummaryBanner';
import { useFlightEvaluation, useLimitSummary } from '../../lib/store/useFlightEvaluation';
import { LoadingForm } from './LoadingForm';
import { LoadingPrompt } from './prompts/LoadingPrompt';
import { useNextRotation, type RotationActions } from './useNextRotation';
import { useNoticeActions } from './useNoticeActions';
import { useSeatSwap } from './useSeatSwap';

function FlightLoading(rotationActions: RotationActions) {
  const evaluation = useFlightEvaluation();
  const summary = useLimitSummary(evaluation);
  const seatSwap = useSeatSwap(evaluation.helicopter);
  const noticeActions = useNoticeActions();
  const actions = { ...noticeActions, ...rotationActions };
  return (
    <>
      <LimitSummaryBanner
        summary={summary}
        actions={compact([actions.legFuelAction, actions.confirmAction])}
      />
      <LoadingForm seatSwap={seatSwap} actions={actions} />
      <LoadingPrompt seatSwap={seatSwap} actions={actions} />
    </>
  );
}

export function LoadingScreen() {
  const { flight } = useFlightEvaluation();
  const { unsavedEditsDialog, ...rotationActions } = useNextRotation();
  return (
    <>
      {/* The key starts each rotation at the top, without the previous flight's selection or undo. */}
      <FlightLoading key={flight.id} {...rotationActions} />
      {unsavedEditsDialog}
    </>
  );
}
