import { useState } from 'react';
import { useKeyboardHeight } from '../../../components/layout/useKeyboardHeight';
import type { FlightEvaluation } from '../../../lib/flight/evaluateFlight';
import { isViolation } from '../../../lib/flight/finding';
import { selectHasInvalidEntry } from '../../../lib/store/selectors';
import { useAppState } from '../../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { formatWeight } from '../../../lib/units/format';
import type { RotationActions } from '../useNextRotation';
import type { NoticeActions } from '../useNoticeActions';
import type { SeatSwap } from '../useSeatSwap';
import { Prompt, type PromptContent } from './Prompt';
import { useProposalPrompt } from './useProposalPrompt';

interface LoadingPromptProps {
  seatSwap: SeatSwap;
  actions: NoticeActions & RotationActions;
}

/** Returns the most urgent step that one tap completes. */
function getNextStep(
  { helicopter, flight, findings }: FlightEvaluation,
  { refuelAction, legFuelAction, confirmAction, nextRotationAction }: LoadingPromptProps['actions'],
): PromptContent | null {
  if (refuelAction) {
    const title = `Fuel left: ${formatWeight(flight.fuelTakeoffKg, helicopter.units, 'down')}`;
    return {
      title,
      lines: ['Check the gauge, and re-enter any ballast still aboard'],
      action: refuelAction,
    };
  }
  if (legFuelAction) {
    return { title: 'The leg needs a larger burn', action: legFuelAction };
  }
  if (confirmAction && !findings.some(isViolation)) {
    return { title: 'Is this your most limiting site?', action: confirmAction };
  }
  return flight.status === 'sent' ? { title: 'Manifest sent', action: nextRotationAction } : null;
}

/** Shows one prompt at most, and none while the pilot types or an entry is invalid. */
export function LoadingPrompt({ seatSwap, actions }: LoadingPromptProps) {
  const evaluation = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const isVisible = useKeyboardHeight() === 0 && !hasInvalidEntry;
  const content = useProposalPrompt(evaluation, isVisible) ?? getNextStep(evaluation, actions);
  const contentKey = JSON.stringify([content?.title, content?.lines]);
  const [dismissedKey, setDismissedKey] = useState<string | null>(null);

  if (seatSwap.isActive) {
    return (
      <Prompt
        title={seatSwap.selectedFieldId ? 'Now tap the other seat' : 'Tap two seats to swap them'}
        action={{ label: 'Cancel', onPress: seatSwap.cancelSwap }}
      />
    );
  }
  if (!isVisible || !content || contentKey === dismissedKey) {
    return null;
  }
  return <Prompt {...content} onDismiss={() => setDismissedKey(contentKey)} />;
}
