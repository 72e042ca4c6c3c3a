import { isEqual } from 'es-toolkit';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { getRecordKey } from '../storage/keys';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from './appStore';
import type { FlightCache } from './flightCache';
import { getUnreadableFlights, readAllFlights } from './readAllFlights';
import { selectActiveHelicopter, selectHelicopter } from './selectors';
import { writeActiveRecords } from './writeActiveRecords';

/**
 * Adds or replaces a helicopter, and activates it if none is active. A change sets updatedAt, which
 * returns its checked flights to draft.
 */
export function saveHelicopter(store: AppStore, editedHelicopter: Helicopter): Promise<void> {
  return store.runExclusive(async state => {
    if (isEqual(editedHelicopter, selectHelicopter(state, editedHelicopter.id))) {
      return;
    }
    const helicopter = { ...editedHelicopter, updatedAt: new Date().toISOString() };
    const records = { [getRecordKey('helicopter', helicopter.id)]: helicopter };
    const helicopters = [...state.helicopters.filter(({ id }) => id !== helicopter.id), helicopter];
    if (selectActiveHelicopter(state)) {
      await writeRecords(store.storage, records);
      store.setState({ helicopters });
    } else {
      const changes = await writeActiveRecords(store, {
        helicopterId: helicopter.id,
        flight: null,
        otherRecords: records,
      });
      store.setState({ ...changes, helicopters });
    }
  });
}

/** Closes the active flight, and discards its unsaved edits, if it belongs to another helicopter. */
export function activateHelicopter(store: AppStore, helicopterId: string): Promise<void> {
  return store.runExclusive(async state => {
    if (state.settings.activeHelicopterId !== helicopterId) {
      store.setState(await writeActiveRecords(store, { helicopterId, flight: null }));
    }
  });
}

export type DeleteHelicopterResult =
  { kind: 'deleted' } | { kind: 'referenced'; flights: Flight[] };

/** Rejects if an unreadable flight may reference the helicopter. */
async function readReferencingFlights(
  store: AppStore,
  helicopterId: string,
  flightCache?: FlightCache,
): Promise<Flight[]> {
  const flights = await readAllFlights(store, flightCache);
  const unreadableFlight = getUnreadableFlights(store.getState()).find(
    ({ rawText }) => rawText === null || rawText.includes(JSON.stringify(helicopterId)),
  );
  if (unreadableFlight) {
    throw new Error(
      `The unreadable flight at key=${unreadableFlight.key} may reference helicopterId=${helicopterId}`,
    );
  }
  return flights.filter(flight => flight.helicopterId === helicopterId);
}

export function findReferencingFlights(
  store: AppStore,
  helicopterId: string,
  flightCache: FlightCache,
): Promise<Flight[]> {
  return store.runExclusive(() => readReferencingFlights(store, helicopterId, flightCache));
}

export function deleteHelicopter(
  store: AppStore,
  helicopterId: string,
  flightCache?: FlightCache,
): Promise<DeleteHelicopterResult> {
  return store.runExclusive(async state => {
    const flights = await readReferencingFlights(store, helicopterId, flightCache);
    if (flights.length > 0) {
      return { kind: 'referenced', flights };
    }
    await store.storage.removeMany([getRecordKey('helicopter', helicopterId)]);
    store.setState({ helicopters: state.helicopters.filter(({ id }) => id !== helicopterId) });
    return { kind: 'deleted' };
  });
}
