import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatWeight } from '../units/format';
import { roundToStep } from '../units/rounding';
import { selectHasInvalidEntry } from './selectors';
import { useAppState, useAppStore } from './useAppStore';
import { useFlightEvaluation } from './useFlightEvaluation';
import { editActiveFlight } from './workingCopyActions';

export const BURN_FIELD_ID = 'fuelBurn';

/** Returns the action that makes the leg's fuel the planned burn, or null unless it exceeds it. */
export function useLegFuelAction(): { label: string; onPress: () => void } | null {
  const store = useAppStore();
  const { helicopter, leg, findings } = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const isBurnTooLow = findings.some(({ kind }) => kind === 'legFuelAboveBurn');
  if (hasInvalidEntry || leg?.kind !== 'solved' || !isBurnTooLow) {
    return null;
  }
  const { units } = helicopter;
  const fuelBurnKg = roundToStep(leg.results.fuelKg, DISPLAY_UNITS[units].weight.factor, 'up');
  return {
    label: `Use leg fuel: ${formatWeight(fuelBurnKg, units)}`,
    onPress: () => editActiveFlight(store, { fuelBurnKg }, [BURN_FIELD_ID]),
  };
}
