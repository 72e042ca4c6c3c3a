import { getStations } from '../../src/lib/aircraft/stations';
import { FLIGHT_DEFAULTS, type Flight, type StationLoad } from '../../src/lib/records/flight';
import {
  HELICOPTER_DEFAULTS,
  type EquipmentItem,
  type Helicopter,
} from '../../src/lib/records/helicopter';
import type { Leg } from '../../src/lib/records/leg';
import { updateStationLoad } from '../../src/lib/weightBalance/loadedStations';

const TIMESTAMP = '2027-01-04T08:00:00.000Z';

/** Defaults to the helicopter of the flight manual's loading example: 1,200 kg at 3.56 m. */
export function buildHelicopter(overrides: Partial<Helicopter> = {}): Helicopter {
  return {
    ...HELICOPTER_DEFAULTS,
    id: 'helicopter-1',
    registration: 'LN-OZZ',
    basicEmptyWeightKg: 1200,
    basicEmptyArmLongM: 3.56,
    fuelDensityKgPerL: 0.79,
    units: 'metric',
    airIntake: 'standard',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildEquipmentItem(overrides: Partial<EquipmentItem> = {}): EquipmentItem {
  return {
    id: 'skis',
    name: 'Skis',
    weightKg: 26.88,
    armLongM: 4.23,
    armLatM: 0,
    fitted: true,
    isInEmptyWeight: false,
    ...overrides,
  };
}

/** Returns a load at its default arms for each station id in weightsKg. */
export function buildLoads(
  weightsKg: Record<string, number>,
  helicopter = buildHelicopter(),
): StationLoad[] {
  const stations = getStations(helicopter);
  return Object.entries(weightsKg).flatMap(([stationId, weightKg]) => {
    const station = stations.find(candidate => candidate.stationId === stationId);
    if (!station) {
      throw new RangeError(`stationId=${stationId} is not a station of ${helicopter.registration}`);
    }
    return updateStationLoad([], station, { weightKg });
  });
}

/** Defaults to a solo flight that passes the check on buildHelicopter(). */
export function buildFlight(overrides: Partial<Flight> = {}): Flight {
  return {
    ...FLIGHT_DEFAULTS,
    id: 'flight-1',
    name: 'Glacier survey',
    date: '2027-01-04',
    helicopterId: 'helicopter-1',
    stations: buildLoads({ pilot: 85 }),
    fuelTakeoffKg: 300,
    fuelBurnKg: 150,
    hasConfirmedConditions: true,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Defaults to Bergen–Sogndal, 77 NM. */
export function buildLeg(overrides: Partial<Leg> = {}): Leg {
  return {
    fromLat: 60.2934,
    fromLon: 5.2181,
    fromName: 'ENBR',
    toLat: 61.1561,
    toLon: 7.1378,
    toName: 'ENSG',
    tasKt: 120,
    windFromDeg: 310,
    windKt: 20,
    variationDeg: 3,
    isVariationManual: true,
    cruiseAltitudeFt: 0,
    results: null,
    ...overrides,
  };
}
