import { useFlightSwitch } from '../../components/flight/useFlightSwitch';
import { copyFlight } from '../../lib/flight/createFlight';
import type { Flight } from '../../lib/records/flight';
import {
  activateFlight,
  addFlight,
  addNewFlight,
  duplicateActiveFlight,
} from '../../lib/store/flightActions';
import { useAppStore } from '../../lib/store/useAppStore';

/** Returns the ways to make a flight active. Each ends in showLoading. */
export function useFlightOpening(showLoading: () => void) {
  const store = useAppStore();
  const { requestSwitch, unsavedEditsDialog } = useFlightSwitch();
  const isActive = (flight: Flight) => store.getState().savedFlight?.id === flight.id;

  function switchFlight(task: () => Promise<void>): void {
    requestSwitch(async () => {
      await task();
      showLoading();
    });
  }

  function openFlight(flight: Flight): void {
    if (isActive(flight)) {
      showLoading();
    } else {
      switchFlight(() => activateFlight(store, flight));
    }
  }

  /** The active flight is copied from the store, because the user may save its edits first. */
  function openDuplicate(flight: Flight): void {
    switchFlight(() =>
      isActive(flight)
        ? duplicateActiveFlight(store)
        : addFlight(store, copyFlight(flight, new Date())),
    );
  }

  function openNewFlight(): void {
    switchFlight(() => addNewFlight(store));
  }

  return { openFlight, openDuplicate, openNewFlight, unsavedEditsDialog };
}
