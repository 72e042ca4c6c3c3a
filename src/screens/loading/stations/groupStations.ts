import { partition } from 'es-toolkit';
import type { LoadedStation } from '../../../lib/weightBalance/loadedStations';
import { getStationFieldId } from '../fieldIds';
import { isSeat } from '../useSeatSwap';

export interface StationGroups {
  seats: LoadedStation[];
  cargo: LoadedStation[];
  /** Whether a floor area has no row. */
  hasFoldedRows: boolean;
}

/** An empty floor area has no row, unless isUnfolded is true for its field id. */
export function groupStations(
  stations: LoadedStation[],
  isUnfolded: (fieldId: string) => boolean,
): StationGroups {
  const visibleStations = stations.filter(
    station =>
      station.kind !== 'floor' || station.weightKg > 0 || isUnfolded(getStationFieldId(station)),
  );
  const [seats, cargo] = partition(visibleStations, isSeat);
  return { seats, cargo, hasFoldedRows: visibleStations.length < stations.length };
}
