import { geoDistance } from 'd3-geo';
import { convertDegreesToRadians, convertRadiansToDegrees, normalizeBearingDeg } from './angles';
import type { Coordinates } from './coordinates';

/** On the navigation sphere, one minute of arc is one nautical mile. */
export const NM_PER_DEGREE = 60;

/** About 2 m. Points this close to identical or antipodal define no single great circle. */
const MIN_SEPARATION_NM = 0.001;

export function getDistanceNm(from: Coordinates, to: Coordinates): number {
  const centralAngleRad = geoDistance(
    [from.longitudeDeg, from.latitudeDeg],
    [to.longitudeDeg, to.latitudeDeg],
  );
  return convertRadiansToDegrees(centralAngleRad) * NM_PER_DEGREE;
}

/**
 * Returns the initial true bearing in [0, 360), or null when the points are identical or antipodal,
 * or when `from` is a pole.
 */
export function getInitialBearingDeg(from: Coordinates, to: Coordinates): number | null {
  const fromLatitudeRad = convertDegreesToRadians(from.latitudeDeg);
  const toLatitudeRad = convertDegreesToRadians(to.latitudeDeg);
  const longitudeDifferenceRad = convertDegreesToRadians(to.longitudeDeg - from.longitudeDeg);
  const east = Math.cos(toLatitudeRad) * Math.sin(longitudeDifferenceRad);
  const north =
    Math.cos(fromLatitudeRad) * Math.sin(toLatitudeRad) -
    Math.sin(fromLatitudeRad) * Math.cos(toLatitudeRad) * Math.cos(longitudeDifferenceRad);

  // The length of (east, north) is the sine of the central angle, which vanishes at 0° and 180°.
  const separationNm = convertRadiansToDegrees(Math.hypot(east, north)) * NM_PER_DEGREE;
  if (separationNm < MIN_SEPARATION_NM || Math.abs(from.latitudeDeg) === 90) {
    return null;
  }
  return normalizeBearingDeg(convertRadiansToDegrees(Math.atan2(east, north)));
}
