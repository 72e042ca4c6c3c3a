import type { Flight } from '../records/flight';
import { EMPTY_WORKING_COPY } from '../records/workingCopy';
import { writeRecords } from '../storage/writeRecords';
import type { AppState } from './appState';
import type { AppStore } from './appStore';

interface ActiveRecords {
  helicopterId: string | null;
  /** Must belong to helicopterId. */
  flight: Flight | null;
  /** Further records for the same atomic write, by storage key. */
  otherRecords?: Record<string, object>;
}

/**
 * Stores which helicopter and flight are active and clears the working copy. Returns the state
 * changes, for the caller to apply. Call it inside store.runExclusive.
 */
export async function writeActiveRecords(
  store: AppStore,
  { helicopterId, flight, otherRecords }: ActiveRecords,
): Promise<Partial<AppState>> {
  const state = store.getState();
  const settings = {
    ...state.settings,
    activeHelicopterId: helicopterId,
    activeFlightId: flight?.id ?? null,
  };
  await writeRecords(store.storage, {
    ...otherRecords,
    [state.settingsKey]: settings,
    [state.workingCopyKey]: EMPTY_WORKING_COPY,
  });
  return { settings, savedFlight: flight, workingCopy: EMPTY_WORKING_COPY };
}
