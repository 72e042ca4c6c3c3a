import { isEqual } from 'es-toolkit';
import { flightSchema, type Flight } from '../records/flight';
import { EMPTY_WORKING_COPY, type WorkingCopy } from '../records/workingCopy';
import { getRecordKey } from '../storage/keys';
import { readRecords } from '../storage/readRecords';
import { writeRecords } from '../storage/writeRecords';
import type { AppState } from '../store/appState';
import type { AppStore } from '../store/appStore';
import { selectActiveHelicopter, selectHelicopter } from '../store/selectors';
import type { DataFile } from './dataFile';
import { mergeSettings } from './preferences';

/** An active flight that could not be opened at launch counts: storage may hold its unsaved edits. */
function hasActiveFlight({ settings, savedFlight, unreadableRecords }: AppState): boolean {
  if (settings.activeFlightId === null || settings.activeHelicopterId === null) {
    return false;
  }
  const activeKeys = [
    getRecordKey('flight', settings.activeFlightId),
    getRecordKey('helicopter', settings.activeHelicopterId),
  ];
  return savedFlight !== null || unreadableRecords.some(({ key }) => activeKeys.includes(key));
}

/** Returns the flight of file that an import activates. It never displaces an active record. */
export function findFlightToActivate(state: AppState, file: DataFile): Flight | undefined {
  if (!file.settings || hasActiveFlight(state)) {
    return undefined;
  }
  const { activeFlightId, activeHelicopterId } = file.settings;
  const helicopterId = selectActiveHelicopter(state)?.id ?? activeHelicopterId;
  return file.flights.find(
    flight => flight.id === activeFlightId && flight.helicopterId === helicopterId,
  );
}

function getActiveHelicopterId(state: AppState, file: DataFile): string | null {
  const { activeHelicopterId } = state.settings;
  if (selectActiveHelicopter(state) || hasActiveFlight(state)) {
    return activeHelicopterId;
  }
  const helicopterId = file.settings ? file.settings.activeHelicopterId : file.helicopters[0]?.id;
  return selectHelicopter(state, helicopterId)?.id ?? activeHelicopterId;
}

/** Returns the stored copy of fileFlight, or null if the import kept another version of it. */
async function readImportedFlight(store: AppStore, fileFlight: Flight): Promise<Flight | null> {
  const key = getRecordKey('flight', fileFlight.id);
  const flight = (await readRecords(store.storage, [key], flightSchema)).records.get(key);
  const isSameVersion =
    flight?.updatedAt === fileFlight.updatedAt && flight.helicopterId === fileFlight.helicopterId;
  return isSameVersion && selectHelicopter(store.getState(), flight.helicopterId) ? flight : null;
}

/** Returns the file's unsaved edits of savedFlight, which are a draft whatever the file says. */
function getUnsavedEdits({ workingCopy }: DataFile, savedFlight: Flight): WorkingCopy {
  if (workingCopy?.flight?.id !== savedFlight.id) {
    return EMPTY_WORKING_COPY;
  }
  const { helicopterId, updatedAt } = savedFlight;
  return {
    ...workingCopy,
    flight: { ...workingCopy.flight, helicopterId, updatedAt, status: 'draft' },
  };
}

/**
 * Applies the settings, active records and unsaved edits of file in one write. Call it inside
 * store.runExclusive, once the file's records are stored.
 */
export async function restoreSettings(
  store: AppStore,
  file: DataFile,
  shouldReplacePreferences: boolean,
): Promise<void> {
  const state = store.getState();
  const fileFlight = findFlightToActivate(state, file);
  const flight = fileFlight ? await readImportedFlight(store, fileFlight) : null;
  const workingCopy = flight && getUnsavedEdits(file, flight);
  const settings = {
    ...mergeSettings(state.settings, file.settings ?? state.settings, shouldReplacePreferences),
    activeHelicopterId: getActiveHelicopterId(state, file),
    activeFlightId: flight?.id ?? state.settings.activeFlightId,
  };
  if (!flight && isEqual(settings, state.settings)) {
    return;
  }
  await writeRecords(store.storage, {
    [state.settingsKey]: settings,
    ...(workingCopy && { [state.workingCopyKey]: workingCopy }),
  });
  store.setState(currentState => ({
    settings,
    savedFlight: flight ?? currentState.savedFlight,
    workingCopy: workingCopy ?? currentState.workingCopy,
  }));
}
