import type { Point } from '../charts/geometry';
import { formatPolyline, getDistancePt } from './screenGeometry';

const HALF_WIDTH_RATIO = 0.45;

/** Returns a triangle with its tip at `tip`, pointing away from `tail`. Empty if they coincide. */
export function buildArrowheadPath(tail: Point, tip: Point, lengthPt: number): string {
  const distancePt = getDistancePt(tail, tip);
  if (distancePt === 0) {
    return '';
  }
  const backX = ((tail.x - tip.x) / distancePt) * lengthPt;
  const backY = ((tail.y - tip.y) / distancePt) * lengthPt;
  const corners = [HALF_WIDTH_RATIO, -HALF_WIDTH_RATIO].map(ratio => ({
    x: tip.x + backX + backY * ratio,
    y: tip.y + backY - backX * ratio,
  }));
  return `${formatPolyline([tip, ...corners])}z`;
}
