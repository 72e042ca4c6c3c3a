import type { ButtonProps } from '../../components/Button';
import { hasFinding } from '../../lib/flight/hasFinding';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { editActiveFlight } from '../../lib/store/workingCopyActions';
import { DISPLAY_UNITS } from '../../lib/units/displayUnits';
import { formatConditions, formatWeight } from '../../lib/units/format';
import { roundToStep } from '../../lib/units/rounding';
import { BURN_FIELD_ID } from './fieldIds';

/** Each action resolves one notice of the verdict, and is null while that notice is absent. */
export interface NoticeActions {
  confirmAction: ButtonProps | null;
  legFuelAction: ButtonProps | null;
}

export function useNoticeActions(): NoticeActions {
  const store = useAppStore();
  const evaluation = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const { helicopter, flight, leg } = evaluation;

  function createConfirmAction(): ButtonProps | null {
    if (hasInvalidEntry || flight.hasConfirmedConditions) {
      return null;
    }
    return {
      label: `Confirm ${formatConditions(flight)}`,
      onPress: () => editActiveFlight(store, { hasConfirmedConditions: true }),
    };
  }

  function createLegFuelAction(): ButtonProps | null {
    if (
      hasInvalidEntry ||
      leg?.kind !== 'solved' ||
      !hasFinding(evaluation, ['legFuelAboveBurn'])
    ) {
      return null;
    }
    const { units } = helicopter;
    const fuelBurnKg = roundToStep(leg.results.fuelKg, DISPLAY_UNITS[units].weight.factor, 'up');
    return {
      label: `Use leg fuel: ${formatWeight(fuelBurnKg, units)}`,
      onPress: () => editActiveFlight(store, { fuelBurnKg }, [BURN_FIELD_ID]),
    };
  }

  return { confirmAction: createConfirmAction(), legFuelAction: createLegFuelAction() };
}
