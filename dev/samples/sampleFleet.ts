import { subDays } from 'date-fns/subDays';
import { mapValues, range } from 'es-toolkit';
import { checkFlight } from '../../src/lib/flight/flightStatus';
import type { Flight } from '../../src/lib/records/flight';
import { getCalendarDate, parseCalendarDate } from '../../src/lib/units/calendarDate';
import { KG_PER_LB } from '../../src/lib/units/displayUnits';
import {
  buildEquipmentItem,
  buildFlight,
  buildHelicopter,
  buildLeg,
  buildLoads,
} from './buildRecords';
import type { StoredData } from './buildStorageEntries';

export const SURVEY_HELICOPTER = buildHelicopter({
  basicEmptyWeightKg: 1285,
  basicEmptyArmLongM: 3.54,
  weighingDate: '2026-03-12',
  equipment: [
    buildEquipmentItem({ id: 'swing', name: 'Cargo swing', weightKg: 17.51, armLongM: 3.45 }),
    buildEquipmentItem({ fitted: false }),
    buildEquipmentItem({
      id: 'rearSeats',
      name: 'Rear seats (four)',
      weightKg: 21.1,
      armLongM: 2.54,
      isInEmptyWeight: true,
    }),
  ],
});

export const SURVEY_FLIGHT = checkFlight(
  SURVEY_HELICOPTER,
  buildFlight({
    stations: buildLoads({
      pilot: 84,
      frontLeft: 78,
      rearRight: 82,
      rearInnerLeft: 68,
      rearLeft: 91,
      rightHold: 25,
      leftHold: 40,
      rearHold: 30,
    }),
    fuelTakeoffKg: 320,
    fuelBurnKg: 115,
    pressureAltitudeFt: 10300,
    oatC: 14,
    leg: buildLeg(),
  }),
);

export const LIFTING_HELICOPTER = buildHelicopter({
  id: 'helicopter-2',
  registration: 'HB-ZZZ',
  basicEmptyWeightKg: 1300,
  basicEmptyArmLongM: 3.53,
  airIntake: 'sandFilter',
  cargoHook: 'swing',
  cargoHookArmLongM: 3.38,
});

export const LIFTING_FLIGHT = checkFlight(
  LIFTING_HELICOPTER,
  buildFlight({
    id: 'flight-2',
    name: 'Mast lift',
    helicopterId: LIFTING_HELICOPTER.id,
    hookLoadKg: 750,
    fuelTakeoffKg: 200,
    fuelBurnKg: 90,
    pressureAltitudeFt: 6000,
    oatC: 20,
  }),
);

export const TOUR_HELICOPTER = buildHelicopter({
  id: 'helicopter-3',
  registration: 'N350ZZ',
  units: 'imperial',
  basicEmptyWeightKg: 2890 * KG_PER_LB,
  hasIncreasedGrossWeight: true,
  frontSeatLayout: 'dual',
});

const TOUR_LOADS_LB = {
  pilot: 185,
  frontInner: 130,
  frontOuter: 155,
  rearRight: 200,
  rearInnerRight: 145,
  rearInnerLeft: 160,
  rearLeft: 175,
  rearHold: 40,
};

export const TOUR_FLIGHT = checkFlight(
  TOUR_HELICOPTER,
  buildFlight({
    id: 'flight-3',
    name: 'Canyon tour',
    helicopterId: TOUR_HELICOPTER.id,
    stations: buildLoads(
      mapValues(TOUR_LOADS_LB, weightLb => weightLb * KG_PER_LB),
      TOUR_HELICOPTER,
    ),
    fuelTakeoffKg: 560 * KG_PER_LB,
    fuelBurnKg: 200 * KG_PER_LB,
    pressureAltitudeFt: 4800,
    oatC: 27,
  }),
);

/** Returns the three helicopters, each with one flight a day for dayCount days. */
export function buildSampleFleet(dayCount: number): StoredData {
  const copyToEarlierDay = (flight: Flight, dayIndex: number): Flight => ({
    ...flight,
    id: `${flight.id}-${dayIndex}`,
    date: getCalendarDate(subDays(parseCalendarDate(flight.date), dayIndex)),
  });
  return {
    helicopters: [SURVEY_HELICOPTER, LIFTING_HELICOPTER, TOUR_HELICOPTER],
    flights: range(dayCount).flatMap(dayIndex =>
      [SURVEY_FLIGHT, LIFTING_FLIGHT, TOUR_FLIGHT].map(flight =>
        copyToEarlierDay(flight, dayIndex),
      ),
    ),
  };
}
