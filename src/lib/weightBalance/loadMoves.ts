import { compact } from 'es-toolkit';
import type { Flight, StationLoad } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { formatWeight } from '../units/format';
import { getLoadedStations, updateStationLoad, type LoadedStation } from './loadedStations';

/** A swap exchanges two loads. A move adds the whole load of one station to that of another. */
export interface LoadMove {
  kind: 'swap' | 'move';
  fromStationId: string;
  toStationId: string;
}

function getMoveStations(helicopter: Helicopter, flight: Flight, move: LoadMove) {
  const stations = getLoadedStations(helicopter, flight);
  const getStation = (stationId: string): LoadedStation => {
    const station = stations.find(candidate => candidate.stationId === stationId);
    if (!station) {
      throw new RangeError(`stationId=${stationId} is not a station of flight ${flight.id}`);
    }
    return station;
  };
  return { from: getStation(move.fromStationId), to: getStation(move.toStationId) };
}

function combineLoads(stations: LoadedStation[]): Partial<StationLoad> {
  return {
    weightKg: stations.reduce((sumKg, station) => sumKg + station.weightKg, 0),
    occupantName: compact(stations.map(station => station.occupantName)).join(', ') || undefined,
  };
}

/** Returns the flight's loads after move. A name goes with its weight; arms stay with the station. */
export function applyMove(helicopter: Helicopter, flight: Flight, move: LoadMove): StationLoad[] {
  const { from, to } = getMoveStations(helicopter, flight, move);
  const isSwap = move.kind === 'swap';
  const loads = updateStationLoad(flight.stations, from, combineLoads(isSwap ? [to] : []));
  return updateStationLoad(loads, to, combineLoads(isSwap ? [from] : [to, from]));
}

/** Returns "Move Left hold (10 kg) to Rear hold", for flight as it is before move. */
export function describeMove(helicopter: Helicopter, flight: Flight, move: LoadMove): string {
  const { from, to } = getMoveStations(helicopter, flight, move);
  const describeLoad = ({ label, occupantName, weightKg }: LoadedStation) =>
    `${label} (${compact([occupantName, formatWeight(weightKg, helicopter.units)]).join(', ')})`;
  return move.kind === 'swap' && to.weightKg > 0
    ? `Swap ${describeLoad(from)} with ${describeLoad(to)}`
    : `Move ${describeLoad(from)} to ${to.label}`;
}
