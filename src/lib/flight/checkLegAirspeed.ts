import { getVneKt } from '../aircraft/airspeeds';
import { getDensityRatio } from '../performance/atmosphere';
import type { Flight } from '../records/flight';
import { formatAltitude, formatNumber } from '../units/format';
import { isAbove } from '../units/rounding';
import { createCaution, type Finding } from './finding';

/**
 * A TAS that cannot be flown understates the leg's time and fuel. VNE is an indicated airspeed, so
 * it is converted with TAS = IAS / √(density ratio), at the cruise altitude and the flight's OAT.
 */
export function checkLegAirspeed({ leg, oatC, hookLoadKg }: Flight): Finding[] {
  if (!leg) {
    return [];
  }
  const conditions = { pressureAltitudeFt: leg.cruiseAltitudeFt, oatC, hookLoadKg };
  const maxTasKt = getVneKt(conditions) / Math.sqrt(getDensityRatio(conditions));
  if (!isAbove(leg.tasKt, maxTasKt)) {
    return [];
  }
  const limitName = hookLoadKg > 0 ? 'VNE with a hook load' : 'VNE';
  const limit = `${formatNumber(maxTasKt, 0, 'down')} kt TAS at ${formatAltitude(leg.cruiseAltitudeFt)}`;
  return [
    createCaution(
      'legAboveVne',
      `TAS ${formatNumber(leg.tasKt)} kt is above ${limitName}, which is ${limit}`,
    ),
  ];
}
