import { PRESSURE_ALTITUDE_RANGE_FT, type Range } from '../records/ranges';
import type { NumberFormat } from '../units/numberInput';
import { isAbove } from '../units/rounding';
import { getPressureAltitudeFt } from './atmosphere';
import { snapCondition } from './snapConditions';

const HPA_PER_IN_HG = 33.86389;
/** Covers every recorded sea-level pressure. */
const QNH_RANGE_HPA: Range = { min: 870, max: 1085 };

export type QnhUnit = 'hPa' | 'inHg';

export const QNH_FORMATS: Record<QnhUnit, NumberFormat> = {
  hPa: {
    unit: { symbol: 'hPa', factor: 1 },
    range: QNH_RANGE_HPA,
    maxDecimalCount: 2,
    ambiguousMark: 'thousands',
    emptyValue: null,
  },
  inHg: {
    unit: { symbol: 'inHg', factor: HPA_PER_IN_HG },
    range: QNH_RANGE_HPA,
    maxDecimalCount: 2,
    ambiguousMark: 'decimal',
    emptyValue: null,
  },
};

export interface SiteAltitude {
  pressureAltitudeFt: number;
  /** pressureAltitudeFt rounded up to the slider's step. Null above the slider's range. */
  sliderAltitudeFt: number | null;
}

export function getSiteAltitude(site: { elevationFt: number; qnhHpa: number }): SiteAltitude {
  const pressureAltitudeFt = getPressureAltitudeFt(site);
  return {
    pressureAltitudeFt,
    sliderAltitudeFt: isAbove(pressureAltitudeFt, PRESSURE_ALTITUDE_RANGE_FT.max)
      ? null
      : snapCondition('pressureAltitudeFt', pressureAltitudeFt, 'up'),
  };
}
