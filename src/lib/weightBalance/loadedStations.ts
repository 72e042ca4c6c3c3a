import { getStationKind, getStations, isSeat, type Station } from '../aircraft/stations';
import type { Flight, StationLoad } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { isAbove } from '../units/rounding';

/** A station with its load on one flight. armLongM and armLatM are the arms in force. */
export interface LoadedStation extends Station {
  weightKg: number;
  occupantName: string | undefined;
  hasEditedArms: boolean;
  /** False when the helicopter lost the station after it was loaded. The load still counts. */
  isOnHelicopter: boolean;
}

function applyLoad(station: Station, load: StationLoad | undefined): LoadedStation {
  const { armLongM, armLatM } = load && !load.hasDefaultArms ? load : station;
  return {
    stationId: station.stationId,
    label: station.label,
    kind: station.kind,
    maxWeightKg: station.maxWeightKg,
    armLongM,
    armLatM,
    weightKg: load?.weightKg ?? 0,
    occupantName: load?.occupantName,
    hasEditedArms: armLongM !== station.armLongM || armLatM !== station.armLatM,
    isOnHelicopter: true,
  };
}

function createRemovedStation(load: StationLoad): LoadedStation {
  const station = { ...load, kind: getStationKind(load.stationId), maxWeightKg: null };
  return { ...applyLoad(station, load), isOnHelicopter: false };
}

/** Returns every station of the helicopter, empty or not, then the flight's removed stations. */
export function getLoadedStations(helicopter: Helicopter, flight: Flight): LoadedStation[] {
  const unmatchedLoads = new Map<string, StationLoad>();
  flight.stations.forEach(load => unmatchedLoads.set(load.stationId, load));
  const loadedStations = getStations(helicopter).map(station => {
    const load = unmatchedLoads.get(station.stationId);
    unmatchedLoads.delete(station.stationId);
    return applyLoad(station, load);
  });
  unmatchedLoads.forEach(load => loadedStations.push(createRemovedStation(load)));
  return loadedStations;
}

/** Returns the flight's loads with the arms in force, which they keep if a station is deleted. */
export function getLoadsWithCurrentArms(helicopter: Helicopter, flight: Flight): StationLoad[] {
  const stations = getLoadedStations(helicopter, flight);
  return flight.stations.map(load => {
    const { label, armLongM, armLatM } =
      stations.find(({ stationId }) => stationId === load.stationId) ?? load;
    return { ...load, label, armLongM, armLatM };
  });
}

export function isOccupied(station: LoadedStation): boolean {
  return isSeat(station) && station.weightKg > 0;
}

/** Returns the weight above the station's own limit, or 0. */
export function getStationExcessKg({ weightKg, maxWeightKg }: LoadedStation): number {
  return maxWeightKg !== null && isAbove(weightKg, maxWeightKg) ? weightKg - maxWeightKg : 0;
}

/** Returns loads with changes applied to the load of station, which is created if it is missing. */
export function updateStationLoad(
  loads: StationLoad[],
  station: Station,
  changes: Partial<StationLoad>,
): StationLoad[] {
  const { stationId, label, armLongM, armLatM } = station;
  if (loads.some(load => load.stationId === stationId)) {
    return loads.map(load => (load.stationId === stationId ? { ...load, ...changes } : load));
  }
  return [
    ...loads,
    { stationId, label, armLongM, armLatM, weightKg: 0, hasDefaultArms: true, ...changes },
  ];
}
