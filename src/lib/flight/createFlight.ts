import { v4 as createId } from 'uuid';
import { PILOT_STATION } from '../aircraft/stations';
import { applyFlightDetails, FLIGHT_DEFAULTS, type Flight } from '../records/flight';
import type { Pilot } from '../records/settings';
import { getCalendarDate } from '../units/calendarDate';
import { updateStationLoad } from '../weightBalance/loadedStations';
import { getDefaultFlightName, getNextFlightName } from './flightName';

function createDraftFields(now: Date) {
  return {
    id: createId(),
    date: getCalendarDate(now),
    status: 'draft',
    checkedHelicopterUpdatedAt: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  } satisfies Partial<Flight>;
}

export function createFlight(helicopterId: string, pilot: Pilot | null, now: Date): Flight {
  return {
    ...FLIGHT_DEFAULTS,
    ...createDraftFields(now),
    name: getDefaultFlightName(now),
    helicopterId,
    stations: pilot ? updateStationLoad([], PILOT_STATION, pilot) : [],
  };
}

/** Returns a draft dated now. */
export function copyFlight(source: Flight, now: Date): Flight {
  const draftFields = createDraftFields(now);
  const name = getNextFlightName(source.name, now);
  return { ...applyFlightDetails(source, { name, date: draftFields.date }), ...draftFields };
}
