import { PILOT_STATION } from '../aircraft/stations';
import type { Flight } from '../records/flight';
import { getLandingFuelKg } from '../weightBalance/loadProfile';
import { copyFlight } from './createFlight';

/**
 * Returns the flight after previousFlight: the same pilot, equipment, conditions, leg and burn, with
 * the fuel that it landed with and no other load.
 */
export function createNextRotation(previousFlight: Flight, now: Date): Flight {
  return {
    ...copyFlight(previousFlight, now),
    stations: previousFlight.stations.filter(load => load.stationId === PILOT_STATION.stationId),
    hookLoadKg: 0,
    fuelTakeoffKg: getLandingFuelKg(previousFlight),
  };
}
