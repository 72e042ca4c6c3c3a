import { convertDegreesToRadians } from '../e6b/angles';
import { NM_PER_DEGREE } from '../e6b/greatCircle';
import type { MapViewport } from '../records/settings';
import { getWorldSizePt } from './projection';

export const MAX_SCALE_BAR_WIDTH_PT = 90;

export interface ScaleBar {
  /** 1, 2 or 5 times a power of ten. */
  distanceNm: number;
  widthPt: number;
}

/** Returns the longest round distance that fits, at the latitude of the view's centre. */
export function getScaleBar({ latitudeDeg, zoom }: MapViewport): ScaleBar {
  const parallelLengthNm = 360 * NM_PER_DEGREE * Math.cos(convertDegreesToRadians(latitudeDeg));
  const nmPerPt = parallelLengthNm / getWorldSizePt(zoom);
  const maxDistanceNm = MAX_SCALE_BAR_WIDTH_PT * nmPerPt;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceNm));
  const factor = [5, 2].find(candidate => candidate * powerOfTen <= maxDistanceNm) ?? 1;
  const distanceNm = factor * powerOfTen;
  return { distanceNm, widthPt: distanceNm / nmPerPt };
}
