import type { LoadedStation } from '../../weightBalance/loadedStations';

function isInFrontRow({ stationId }: LoadedStation): boolean {
  return stationId.startsWith('front');
}

/**
 * Returns whether a proposal may put a load on station. A row's seats and its floor area share one
 * space, so an empty seat is not offered above freight, nor an empty floor below passengers.
 */
export function isStationAvailable(station: LoadedStation, stations: LoadedStation[]): boolean {
  if (!station.isOnHelicopter) {
    return false;
  }
  if (station.weightKg > 0 || station.kind === 'hold') {
    return true;
  }
  const competingKind = station.kind === 'seat' ? 'floor' : 'seat';
  return !stations.some(
    other =>
      other.kind === competingKind &&
      other.weightKg > 0 &&
      isInFrontRow(other) === isInFrontRow(station),
  );
}
