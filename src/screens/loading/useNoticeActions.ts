import type { ButtonProps } from '../../components/Button';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { useLegFuelAction } from '../../lib/store/useLegFuelAction';
import { editActiveFlight } from '../../lib/store/workingCopyActions';
import { formatConditions } from '../../lib/units/format';

/** Each action resolves one notice of the verdict, and is null while that notice is absent. */
export interface NoticeActions {
  confirmAction: ButtonProps | null;
  legFuelAction: ButtonProps | null;
}

export function useNoticeActions(): NoticeActions {
  const store = useAppStore();
  const { flight } = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const legFuelAction = useLegFuelAction();
  const confirmAction = {
    label: `Confirm ${formatConditions(flight)}`,
    onPress: () => editActiveFlight(store, { hasConfirmedConditions: true }),
  };
  return {
    confirmAction: hasInvalidEntry || flight.hasConfirmedConditions ? null : confirmAction,
    legFuelAction,
  };
}
