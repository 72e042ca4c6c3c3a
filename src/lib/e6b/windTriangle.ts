import { convertDegreesToRadians, convertRadiansToDegrees, normalizeBearingDeg } from './angles';

export interface WindTriangleInput {
  trueTrackDeg: number;
  tasKt: number;
  /** Degrees true. */
  windFromDeg: number;
  windKt: number;
}

export interface WindTriangle {
  /** Positive to the right. */
  wcaDeg: number;
  trueHeadingDeg: number;
  groundSpeedKt: number;
}

export function doesWindExceedAirspeed(speeds: { tasKt: number; windKt: number }): boolean {
  return speeds.windKt >= speeds.tasKt;
}

/**
 * WCA = asin(windKt × sin(windFromDeg − trueTrackDeg) / tasKt). Returns null when windKt is at least
 * tasKt, so groundSpeedKt is always positive.
 */
export function solveWindTriangle({
  trueTrackDeg,
  tasKt,
  windFromDeg,
  windKt,
}: WindTriangleInput): WindTriangle | null {
  if (doesWindExceedAirspeed({ tasKt, windKt })) {
    return null;
  }
  const windAngleRad = convertDegreesToRadians(windFromDeg - trueTrackDeg);
  const crosswindKt = windKt * Math.sin(windAngleRad);
  const headwindKt = windKt * Math.cos(windAngleRad);
  const wcaRad = Math.asin(crosswindKt / tasKt);
  const wcaDeg = convertRadiansToDegrees(wcaRad);
  return {
    wcaDeg,
    trueHeadingDeg: normalizeBearingDeg(trueTrackDeg + wcaDeg),
    groundSpeedKt: tasKt * Math.cos(wcaRad) - headwindKt,
  };
}
