import type { Flight } from '../records/flight';
import { rebaseWorkingCopy } from '../records/workingCopy';
import { getRecordKey } from '../storage/keys';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from './appStore';

/**
 * Replaces a stored flight, with otherRecords in the same atomic write. If it is the active flight,
 * its unsaved edits are kept. Call it inside store.runExclusive.
 */
export async function replaceStoredFlight(
  store: AppStore,
  flight: Flight,
  otherRecords: Record<string, object> = {},
): Promise<void> {
  const { savedFlight, workingCopy, workingCopyKey } = store.getState();
  const isActive = savedFlight?.id === flight.id;
  await writeRecords(store.storage, {
    ...otherRecords,
    [getRecordKey('flight', flight.id)]: flight,
    ...(isActive && { [workingCopyKey]: rebaseWorkingCopy(workingCopy, flight) }),
  });
  if (isActive) {
    store.setState(state => ({
      savedFlight: flight,
      workingCopy: rebaseWorkingCopy(state.workingCopy, flight),
    }));
  }
}
