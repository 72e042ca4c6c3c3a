import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { getLegPoints, getPointFields, type LegPoints } from '../../lib/e6b/legPoints';
import { getLegChanges, getLegDraft } from '../../lib/flight/legDraft';
import { selectActiveFlight } from '../../lib/store/selectors';
import { useAppStore } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { editActiveFlight } from '../../lib/store/workingCopyActions';

export interface PointEditor {
  /** The same object until a point changes. */
  points: LegPoints;
  /** Sets or removes the given ends, and returns both points. */
  changePoints: (changes: Partial<LegPoints>) => LegPoints;
  /** Restores the points as they were before the last change. Null when there is none. */
  undoChange: (() => void) | null;
}

/** Edits the departure and destination of the active flight. */
export function usePointEditor(): PointEditor {
  const store = useAppStore();
  const { flight } = useFlightEvaluation();
  const [lastChange, setLastChange] = useState<{ before: LegPoints; after: LegPoints }>();
  const { fromLat, fromLon, fromName, toLat, toLon, toName } = getLegDraft(flight);
  const points = useMemo(
    () => getLegPoints({ fromLat, fromLon, fromName, toLat, toLon, toName }),
    [fromLat, fromLon, fromName, toLat, toLon, toName],
  );

  /** Reads the store, since a position fix calls changePoints long after the render that made it. */
  function readPoints(): LegPoints {
    return getLegPoints(getLegDraft(selectActiveFlight(store.getState()) ?? flight));
  }

  function writePoints(newPoints: LegPoints): void {
    editActiveFlight(store, activeFlight => getLegChanges(activeFlight, getPointFields(newPoints)));
  }

  function changePoints(changes: Partial<LegPoints>): LegPoints {
    const before = readPoints();
    writePoints({ ...before, ...changes });
    const after = readPoints();
    if (!isEqual(before, after)) {
      setLastChange({ before, after });
    }
    return after;
  }

  // The points differ from lastChange.after once it is undone or the flight's edits are discarded.
  const canUndo = lastChange && isEqual(lastChange.after, points);
  return {
    points,
    changePoints,
    undoChange: canUndo ? () => writePoints(lastChange.before) : null,
  };
}
