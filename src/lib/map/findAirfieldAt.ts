import { minBy } from 'es-toolkit';
import type { Point } from '../charts/geometry';
import type { Coordinates } from '../e6b/coordinates';
import type { MapScene } from './buildMapScene';
import { unprojectFromScreen } from './projection';
import { createSquare, getDistancePt, hasOverlap } from './screenGeometry';

/** Half of the 44 pt touch target. */
export const HIT_RADIUS_PT = 22;

export interface Airfield extends Coordinates {
  /** The identifier, or the name of an airfield that has none. */
  name: string;
}

/** Returns the drawn airfield whose label contains point, else the nearest symbol within reach. */
export function findAirfieldAt({ airfields, view }: MapScene, point: Point): Airfield | null {
  const labelHit = airfields.find(landmark =>
    hasOverlap(landmark.labelBounds, createSquare(point, 0)),
  );
  const symbolHits = airfields.filter(landmark => getDistancePt(landmark, point) <= HIT_RADIUS_PT);
  const hit = labelHit ?? minBy(symbolHits, landmark => getDistancePt(landmark, point));
  return hit ? { name: hit.name, ...unprojectFromScreen(view, hit) } : null;
}
