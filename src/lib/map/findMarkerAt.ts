import type { Point } from '../charts/geometry';
import { HIT_RADIUS_PT } from './findAirfieldAt';
import { getDistancePt } from './screenGeometry';

/** Returns the nearest marker within reach of a finger at point. */
export function findMarkerAt<Marker extends Point>(markers: Marker[], point: Point): Marker | null {
  'worklet';
  const [nearestMarker] = markers
    .filter(marker => getDistancePt(marker, point) <= HIT_RADIUS_PT)
    .sort((first, second) => getDistancePt(first, point) - getDistancePt(second, point));
  return nearestMarker ?? null;
}
