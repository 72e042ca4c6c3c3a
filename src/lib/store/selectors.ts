import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import type { AppState } from './appState';

export function selectHelicopter(
  state: Pick<AppState, 'helicopters'>,
  helicopterId: string | null | undefined,
): Helicopter | undefined {
  return state.helicopters.find(helicopter => helicopter.id === helicopterId);
}

export function selectActiveHelicopter(state: AppState): Helicopter | undefined {
  return selectHelicopter(state, state.settings.activeHelicopterId);
}

/** Returns the active flight with its unsaved edits. */
export function selectActiveFlight(state: AppState): Flight | null {
  return state.workingCopy.flight ?? state.savedFlight;
}

export function selectHasInvalidEntry(state: AppState): boolean {
  return Object.keys(state.workingCopy.invalidEntries).length > 0;
}

export function selectHasUnsavedEdits(state: AppState): boolean {
  return state.workingCopy.flight !== null;
}
