import { memoize } from 'es-toolkit';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { splitSearchWords } from './splitSearchWords';

export interface FlightListEntry {
  flight: Flight;
  /** Undefined when the helicopter's record is missing or unreadable. */
  helicopter: Helicopter | undefined;
  /** The normalized words of the name and the registration. */
  searchKey: string;
}

function compareDescending(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? 1 : -1;
}

/** Returns flights by date and, within a day, by creation time, newest first. */
export function sortFlights(flights: Flight[]): Flight[] {
  return [...flights].sort(
    (first, second) =>
      compareDescending(first.date, second.date) ||
      compareDescending(first.createdAt, second.createdAt) ||
      compareDescending(first.id, second.id),
  );
}

/** A flight is never mutated, so a list that is built again normalizes only the changed ones. */
const nameKeys = new WeakMap<Flight, string>();

function getNameKey(flight: Flight): string {
  const nameKey = nameKeys.get(flight) ?? splitSearchWords(flight.name).join(' ');
  nameKeys.set(flight, nameKey);
  return nameKey;
}

export function buildFlightList(flights: Flight[], helicopters: Helicopter[]): FlightListEntry[] {
  const helicoptersById = new Map(helicopters.map(helicopter => [helicopter.id, helicopter]));
  // "LN-OZZ" is found by "ln ozz", whose words match separately, and by "lnozz".
  const getRegistrationKey = memoize((text: string) => splitSearchWords(text).join(''));

  return sortFlights(flights).map(flight => {
    const helicopter = helicoptersById.get(flight.helicopterId);
    const registrationKey = getRegistrationKey(helicopter?.registration ?? '');
    return { flight, helicopter, searchKey: `${getNameKey(flight)} ${registrationKey}` };
  });
}
