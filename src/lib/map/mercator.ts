import { clamp } from 'es-toolkit';
import {
  convertDegreesToRadians,
  convertRadiansToDegrees,
  normalizeLongitudeDeg,
} from '../e6b/angles';
import type { Coordinates } from '../e6b/coordinates';

/** The latitude at which the Web Mercator world is square: atan(sinh(π)). */
export const MAX_LATITUDE_DEG = 85.0511287798066;

/** A Web Mercator position, from (0, 0) at the north-west corner to (1, 1) at the south-east. */
export interface WorldPoint {
  worldX: number;
  worldY: number;
}

export function clampLatitudeDeg(latitudeDeg: number): number {
  return clamp(latitudeDeg, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG);
}

/** A latitude beyond MAX_LATITUDE_DEG maps to the edge of the world. */
export function projectToWorld({ latitudeDeg, longitudeDeg }: Coordinates): WorldPoint {
  const latitudeRad = convertDegreesToRadians(clampLatitudeDeg(latitudeDeg));
  return {
    worldX: longitudeDeg / 360 + 0.5,
    worldY: 0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI),
  };
}

/** Wraps worldX around the 180° meridian. */
export function unprojectFromWorld({ worldX, worldY }: WorldPoint): Coordinates {
  return {
    latitudeDeg: convertRadiansToDegrees(Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI))),
    longitudeDeg: normalizeLongitudeDeg((worldX - 0.5) * 360),
  };
}

/** Returns toWorldX − fromWorldX the short way around the world, in [-0.5, 0.5). */
export function getWorldOffsetX(fromWorldX: number, toWorldX: number): number {
  const offset = toWorldX - fromWorldX;
  return offset - Math.round(offset);
}
