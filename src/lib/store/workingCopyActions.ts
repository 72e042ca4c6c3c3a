import { isEqual, omit } from 'es-toolkit';
import { applyFlightChanges } from '../flight/applyFlightChanges';
import type { Flight } from '../records/flight';
import { EMPTY_WORKING_COPY, type InvalidEntries, type InvalidEntry } from '../records/workingCopy';
import type { AppStore } from './appStore';
import { selectActiveFlight, selectActiveHelicopter } from './selectors';

export type FlightChanges = Partial<Flight> | ((flight: Flight) => Partial<Flight>);

function updateWorkingCopy(
  store: AppStore,
  changes: FlightChanges,
  invalidEntries: InvalidEntries,
): void {
  const state = store.getState();
  const flight = selectActiveFlight(state);
  const helicopter = selectActiveHelicopter(state);
  if (!helicopter || !flight) {
    throw new Error('updateWorkingCopy requires an active flight');
  }
  const editedFlight = applyFlightChanges(
    helicopter,
    flight,
    typeof changes === 'function' ? changes(flight) : changes,
  );
  if (
    !isEqual(editedFlight, flight) ||
    !isEqual(invalidEntries, state.workingCopy.invalidEntries)
  ) {
    store.setState({
      workingCopy: { flight: { ...editedFlight, status: 'draft' }, invalidEntries },
    });
  }
}

/**
 * Applies changes to the working copy, which makes the flight a draft. fieldIds names the fields
 * whose values the changes replace or remove, so that their invalid text is cleared.
 */
export function editActiveFlight(
  store: AppStore,
  changes: FlightChanges,
  fieldIds: string[] = [],
): void {
  updateWorkingCopy(store, changes, omit(store.getState().workingCopy.invalidEntries, fieldIds));
}

/** Records text that is not a valid number. Until it is replaced, no result is shown or saved. */
export function setInvalidEntry(store: AppStore, fieldId: string, entry: InvalidEntry): void {
  updateWorkingCopy(
    store,
    {},
    { ...store.getState().workingCopy.invalidEntries, [fieldId]: entry },
  );
}

export function discardEdits(store: AppStore): void {
  store.setState({ workingCopy: EMPTY_WORKING_COPY });
}

/** Call with true when a drag starts and with false when it ends or is cancelled. */
export function setIsDragging(store: AppStore, isDragging: boolean): void {
  store.setState({ isDragging });
}
