import type { Position } from 'geojson';

/** Removes the 360° jumps from a line, and shifts it so that its west end is in [-180°, 180°). */
export function unwrapLine(line: Position[]): Position[] {
  let previousDeg = line[0]?.[0] ?? 0;
  let westDeg = previousDeg;
  const positions = line.map(([longitudeDeg = 0, latitudeDeg = 0]): [number, number] => {
    previousDeg = longitudeDeg + 360 * Math.round((previousDeg - longitudeDeg) / 360);
    westDeg = Math.min(westDeg, previousDeg);
    return [previousDeg, latitudeDeg];
  });
  const shiftDeg = 360 * Math.floor((westDeg + 180) / 360);
  return positions.map(([longitudeDeg, latitudeDeg]) => [longitudeDeg - shiftDeg, latitudeDeg]);
}

/**
 * Converts a spherical ring to a planar one. A ring around the globe is Antarctica: it is cut at its
 * vertex on the 180° meridian and closed through the south pole.
 */
export function unwrapRing(ring: Position[]): Position[] {
  const unwrapped = unwrapLine(ring);
  if (unwrapped[0]?.[0] === unwrapped.at(-1)?.[0]) {
    return unwrapped;
  }

  const cutIndex = ring.findIndex(([longitudeDeg = 0]) => Math.abs(longitudeDeg) === 180);
  if (cutIndex === -1) {
    throw new RangeError(`Polar ring of length=${ring.length} has no vertex on the 180° meridian`);
  }
  const coast = unwrapLine([...ring.slice(cutIndex, -1), ...ring.slice(0, cutIndex + 1)]);
  const [startDeg = 0, startLatitudeDeg = 0] = coast[0] ?? [];
  return [...coast, [-startDeg, -90], [startDeg, -90], [startDeg, startLatitudeDeg]];
}
