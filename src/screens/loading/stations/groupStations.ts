import { partition } from 'es-toolkit';
import { isSeat } from '../../../lib/aircraft/stations';
import type { LoadedStation } from '../../../lib/weightBalance/loadedStations';
import { getStationFieldId } from '../fieldIds';

interface FoldOptions {
  areFloorsUnfolded: boolean;
  /** The fields that have the focus or invalid text, and so keep their rows. */
  pinnedFieldIds: (string | null)[];
}

/** Selects the stations that get a row. Empty floor areas and empty removed stations get none. */
export function groupStations(
  stations: LoadedStation[],
  { areFloorsUnfolded, pinnedFieldIds }: FoldOptions,
) {
  const [visibleStations, hiddenStations] = partition(
    stations,
    station =>
      station.weightKg > 0 ||
      pinnedFieldIds.includes(getStationFieldId(station)) ||
      (station.kind === 'floor' ? areFloorsUnfolded : station.isOnHelicopter),
  );
  const [seats, cargo] = partition(visibleStations, isSeat);
  return { seats, cargo, hasFoldedFloor: hiddenStations.some(({ kind }) => kind === 'floor') };
}
