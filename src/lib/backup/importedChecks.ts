import { evaluateFlight } from '../flight/evaluateFlight';
import { getFlightStatus } from '../flight/flightStatus';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';

/** Returns whether flight shows as checked without passing, or has no helicopter to be checked on. */
export function hasUnprovenCheck(helicopter: Helicopter | undefined, flight: Flight): boolean {
  if (!helicopter) {
    return flight.status === 'checked';
  }
  return (
    getFlightStatus(helicopter, flight) === 'checked' &&
    !evaluateFlight(helicopter, flight).passesCheck
  );
}

export function removeCheck(flight: Flight): Flight {
  return flight.status === 'checked'
    ? { ...flight, status: 'draft', checkedHelicopterUpdatedAt: null }
    : flight;
}
