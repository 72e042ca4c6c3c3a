import { convertDegreesToRadians, convertRadiansToDegrees, normalizeBearingDeg } from './angles';
import type { Coordinates } from './coordinates';

/** On the navigation sphere, one minute of arc is one nautical mile. */
export const NM_PER_DEGREE = 60;

/** About 2 m. Points this close to identical or antipodal define no single great circle. */
const MIN_SEPARATION_RAD = 3e-7;

/** Returns the unit vector from the earth's centre to `to`, in the local axes of `from`. */
function getLocalVector(
  from: Coordinates,
  to: Coordinates,
): { east: number; north: number; up: number } {
  const fromLatitudeRad = convertDegreesToRadians(from.latitudeDeg);
  const toLatitudeRad = convertDegreesToRadians(to.latitudeDeg);
  const longitudeDifferenceRad = convertDegreesToRadians(to.longitudeDeg - from.longitudeDeg);
  const polar = Math.sin(toLatitudeRad);
  const equatorial = Math.cos(toLatitudeRad) * Math.cos(longitudeDifferenceRad);
  return {
    east: Math.cos(toLatitudeRad) * Math.sin(longitudeDifferenceRad),
    north: Math.cos(fromLatitudeRad) * polar - Math.sin(fromLatitudeRad) * equatorial,
    up: Math.sin(fromLatitudeRad) * polar + Math.cos(fromLatitudeRad) * equatorial,
  };
}

/** The atan2 form is accurate at every distance, the antipode included. */
export function getDistanceNm(from: Coordinates, to: Coordinates): number {
  const { east, north, up } = getLocalVector(from, to);
  return convertRadiansToDegrees(Math.atan2(Math.hypot(east, north), up)) * NM_PER_DEGREE;
}

/**
 * Returns the initial true bearing in [0, 360), or null when the points are identical or antipodal,
 * or when `from` is a pole.
 */
export function getInitialBearingDeg(from: Coordinates, to: Coordinates): number | null {
  const { east, north } = getLocalVector(from, to);
  if (Math.hypot(east, north) < MIN_SEPARATION_RAD || Math.abs(from.latitudeDeg) === 90) {
    return null;
  }
  return normalizeBearingDeg(convertRadiansToDegrees(Math.atan2(east, north)));
}
