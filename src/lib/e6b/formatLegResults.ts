import type { Units } from '../records/fieldSchemas';
import type { LegResult } from '../records/leg';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatBearing, formatNumber, formatSignedNumber, formatValue } from '../units/format';

export type LegFigures = Record<keyof LegResult, { text: string; unit?: string }>;

export function formatLegResults(results: LegResult, units: Units): LegFigures {
  const { weight } = DISPLAY_UNITS[units];
  return {
    magHeadingDeg: { text: formatBearing(results.magHeadingDeg) },
    eteMin: { text: formatNumber(results.eteMin), unit: 'min' },
    fuelKg: { text: formatValue(results.fuelKg, weight, 'up'), unit: weight.symbol },
    trueTrackDeg: { text: formatBearing(results.trueTrackDeg), unit: 'T' },
    wcaDeg: { text: `${formatSignedNumber(results.wcaDeg)}°` },
    trueHeadingDeg: { text: formatBearing(results.trueHeadingDeg), unit: 'T' },
    groundSpeedKt: { text: formatNumber(results.groundSpeedKt), unit: 'kt' },
    distanceNm: { text: formatNumber(results.distanceNm, 1), unit: 'NM' },
  };
}

/** Returns "034°M · 76.5 NM". */
export function formatHeadingLabel({ magHeadingDeg, distanceNm }: LegResult): string {
  const decimalCount = distanceNm < 1000 ? 1 : 0;
  return `${formatBearing(magHeadingDeg)}M · ${formatNumber(distanceNm, decimalCount)} NM`;
}

/** Returns "047°T · 121 kt". */
export function formatVelocity(trueBearingDeg: number, speedKt: number): string {
  return `${formatBearing(trueBearingDeg)}T · ${formatNumber(speedKt)} kt`;
}

export function formatWind({
  windFromDeg,
  windKt,
}: {
  windFromDeg: number;
  windKt: number;
}): string {
  return windKt === 0 ? 'No wind' : formatVelocity(windFromDeg, windKt);
}
