import { formatConditions } from '../units/format';
import { selectHasInvalidEntry } from './selectors';
import { useAppState, useAppStore } from './useAppStore';
import { useFlightEvaluation } from './useFlightEvaluation';
import { editActiveFlight } from './workingCopyActions';

/** Returns the action that confirms the flight's altitude and OAT, or null once they are confirmed. */
export function useConfirmConditionsAction(): { label: string; onPress: () => void } | null {
  const store = useAppStore();
  const { flight } = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  if (hasInvalidEntry || flight.hasConfirmedConditions) {
    return null;
  }
  return {
    label: `Confirm ${formatConditions(flight)}`,
    onPress: () => editActiveFlight(store, { hasConfirmedConditions: true }),
  };
}
