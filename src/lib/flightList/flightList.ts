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
  return Number(first < second) - Number(first > second);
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

export function buildFlightList(flights: Flight[], helicopters: Helicopter[]): FlightListEntry[] {
  const helicoptersById = new Map(helicopters.map(helicopter => [helicopter.id, helicopter]));
  const getNameKey = memoize((name: string) => splitSearchWords(name).join(' '));
  // "LN-OZZ" is found by "ln ozz", whose words match separately, and by "lnozz".
  const getRegistrationKey = memoize((text: string) => splitSearchWords(text).join(''));

  return sortFlights(flights).map(flight => {
    const helicopter = helicoptersById.get(flight.helicopterId);
    const registrationKey = getRegistrationKey(helicopter?.registration ?? '');
    return { flight, helicopter, searchKey: `${getNameKey(flight.name)} ${registrationKey}` };
  });
}
