import { PILOT_STATION } from '../aircraft/stations';
import { copyFlight, createFlight } from '../flight/createFlight';
import { checkFlight } from '../flight/flightStatus';
import {
  applyFlightDetails,
  flightSchema,
  type Flight,
  type FlightDetails,
} from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import type { Pilot } from '../records/settings';
import { EMPTY_WORKING_COPY, rebaseWorkingCopy } from '../records/workingCopy';
import { getRecordKey } from '../storage/keys';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from './appStore';
import { matchWorkingCopy } from './matchWorkingCopy';
import { replaceStoredFlight } from './replaceStoredFlight';
import { selectActiveFlight, selectActiveHelicopter, selectHasInvalidEntry } from './selectors';
import { writeActiveRecords } from './writeActiveRecords';

/** Stores a new flight and makes it and its helicopter active. It discards unsaved edits. */
export function addFlight(store: AppStore, flight: Flight): Promise<void> {
  return store.runExclusive(async ({ flightCount }) => {
    const changes = await writeActiveRecords(store, {
      helicopterId: flight.helicopterId,
      flight,
      otherRecords: { [getRecordKey('flight', flight.id)]: flight },
    });
    store.setState({ ...changes, flightCount: flightCount + 1 });
  });
}

/** Adds a flight for the active helicopter, with the last pilot on board. */
export function addNewFlight(store: AppStore): Promise<void> {
  const { activeHelicopterId, lastPilot } = store.getState().settings;
  if (activeHelicopterId === null) {
    throw new Error('addNewFlight requires an active helicopter');
  }
  return addFlight(store, createFlight(activeHelicopterId, lastPilot, new Date()));
}

/** Adds a copy of the active flight as it was last saved. */
export function duplicateActiveFlight(store: AppStore): Promise<void> {
  const { savedFlight } = store.getState();
  if (!savedFlight) {
    throw new Error('duplicateActiveFlight requires an active flight');
  }
  return addFlight(store, copyFlight(savedFlight, new Date()));
}

/** Makes a stored flight and its helicopter active. It discards another flight's unsaved edits. */
export function activateFlight(store: AppStore, flight: Flight): Promise<void> {
  return store.runExclusive(async ({ savedFlight, workingCopyKey, inactiveWorkingCopies }) => {
    if (savedFlight?.id !== flight.id) {
      const changes = await writeActiveRecords(store, {
        helicopterId: flight.helicopterId,
        flight,
      });
      store.setState({
        ...changes,
        ...matchWorkingCopy(
          [...inactiveWorkingCopies, [workingCopyKey, EMPTY_WORKING_COPY]],
          flight,
        ),
      });
    }
  });
}

/** Renames or redates a stored flight. Like any edit, a change returns it to draft. */
export function updateFlightDetails(
  store: AppStore,
  storedFlight: Flight,
  details: FlightDetails,
): Promise<void> {
  return store.runExclusive(async () => {
    if (details.name !== storedFlight.name || details.date !== storedFlight.date) {
      await replaceStoredFlight(store, {
        ...applyFlightDetails(storedFlight, details),
        updatedAt: new Date().toISOString(),
      });
    }
  });
}

function findPilot(flight: Flight): Pilot | null {
  const load = flight.stations.find(({ stationId }) => stationId === PILOT_STATION.stationId);
  return load && load.weightKg > 0
    ? { weightKg: load.weightKg, occupantName: load.occupantName }
    : null;
}

export type SaveFlightResult =
  { kind: 'saved'; helicopter: Helicopter; flight: Flight } | { kind: 'invalidEntry' };

/** Runs the check and writes the active flight. A sent flight without edits stays as it is. */
export function saveActiveFlight(store: AppStore): Promise<SaveFlightResult> {
  return store.runExclusive(async state => {
    const helicopter = selectActiveHelicopter(state);
    const editedFlight = selectActiveFlight(state);
    if (!helicopter || !editedFlight) {
      throw new Error('saveActiveFlight requires an active flight');
    }
    if (selectHasInvalidEntry(state)) {
      return { kind: 'invalidEntry' };
    }
    if (editedFlight.status === 'sent') {
      return { kind: 'saved', helicopter, flight: editedFlight };
    }
    // Parsing keeps a value that could not be read back from replacing the stored record.
    const flight = flightSchema.parse({
      ...checkFlight(helicopter, editedFlight),
      updatedAt: new Date().toISOString(),
    });
    const settings = {
      ...state.settings,
      lastPilot: findPilot(flight) ?? state.settings.lastPilot,
    };
    await writeRecords(store.storage, {
      [getRecordKey('flight', flight.id)]: flight,
      [state.settingsKey]: settings,
      [state.workingCopyKey]: EMPTY_WORKING_COPY,
    });
    store.setState(({ workingCopy }) => ({
      settings,
      savedFlight: flight,
      // An edit made during the write stays unsaved.
      workingCopy:
        workingCopy === state.workingCopy
          ? EMPTY_WORKING_COPY
          : rebaseWorkingCopy(workingCopy, flight),
    }));
    return { kind: 'saved', helicopter, flight };
  });
}
