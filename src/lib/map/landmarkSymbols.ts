import type { LandmarkKind } from './mapData';
import type { Landmark } from './selectLandmarks';

/** Returns a circle around the current point, to which the path then returns. */
function createCirclePath(radiusPt: number): string {
  const arc = `a${radiusPt} ${radiusPt} 0 1 0`;
  return `m${-radiusPt} 0${arc} ${2 * radiusPt} 0${arc} ${-2 * radiusPt} 0m${radiusPt} 0`;
}

/** Relative path data from the centre: a dot, a ring with four ticks, a ring, and a boxed H. */
const SYMBOL_PATHS: Record<LandmarkKind, string> = {
  town: createCirclePath(2.25),
  airport: `${createCirclePath(3.75)}m0-6v2m0 8v2m-6-6h2m8 0h2`,
  airstrip: createCirclePath(3.5),
  heliport: 'm-4.5-4.5h9v9h-9zm2.75 2v5m3.5-5v5m-3.5-2.5h3.5',
};

/** Each symbol fits in a square of this radius, with a stroke of up to 1.5 pt. */
export const SYMBOL_RADIUS_PT: Record<LandmarkKind, number> = {
  town: 2.5,
  airport: 6,
  airstrip: 4.25,
  heliport: 5.25,
};

/** Returns the symbols of all landmarks as one SVG path. */
export function buildSymbolPath(landmarks: Landmark[]): string {
  return landmarks
    .map(({ x, y, kind }) => `M${x.toFixed(1)} ${y.toFixed(1)}${SYMBOL_PATHS[kind]}`)
    .join('');
}
