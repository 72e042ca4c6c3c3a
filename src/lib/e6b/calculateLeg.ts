import type { LegResult } from '../records/leg';
import { normalizeBearingDeg } from './angles';
import { getDistanceNm, getInitialBearingDeg } from './greatCircle';
import { solveWindTriangle } from './windTriangle';

export interface LegInput {
  fromLat: number;
  fromLon: number;
  toLat: number;
  toLon: number;
  tasKt: number;
  /** Degrees true. */
  windFromDeg: number;
  windKt: number;
  /** East is positive. */
  variationDeg: number;
  fuelKgPerH: number;
}

export type LegSolution =
  { kind: 'solved'; results: LegResult } | { kind: 'windExceedsAirspeed' | 'undefinedTrack' };

/** Solves the wind triangle on the initial great-circle track. The results are unrounded. */
export function calculateLeg({
  fromLat,
  fromLon,
  toLat,
  toLon,
  tasKt,
  windFromDeg,
  windKt,
  variationDeg,
  fuelKgPerH,
}: LegInput): LegSolution {
  const from = { latitudeDeg: fromLat, longitudeDeg: fromLon };
  const to = { latitudeDeg: toLat, longitudeDeg: toLon };
  const trueTrackDeg = getInitialBearingDeg(from, to);
  if (trueTrackDeg === null) {
    return { kind: 'undefinedTrack' };
  }
  const windTriangle = solveWindTriangle({ trueTrackDeg, tasKt, windFromDeg, windKt });
  if (windTriangle === null) {
    return { kind: 'windExceedsAirspeed' };
  }

  const { wcaDeg, trueHeadingDeg, groundSpeedKt } = windTriangle;
  const distanceNm = getDistanceNm(from, to);
  const eteH = distanceNm / groundSpeedKt;
  return {
    kind: 'solved',
    results: {
      trueTrackDeg,
      distanceNm,
      wcaDeg,
      trueHeadingDeg,
      magHeadingDeg: normalizeBearingDeg(trueHeadingDeg - variationDeg),
      groundSpeedKt,
      eteMin: eteH * 60,
      fuelKg: eteH * fuelKgPerH,
    },
  };
}
