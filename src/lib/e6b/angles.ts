export function convertDegreesToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertRadiansToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent of bearingDeg in [0, 360). */
export function normalizeBearingDeg(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the equivalent of longitudeDeg in [-180, 180). */
export function normalizeLongitudeDeg(longitudeDeg: number): number {
  return normalizeBearingDeg(longitudeDeg + 180) - 180;
}
