import type { Units } from '../records/fieldSchemas';
import {
  FUEL_RATE_RANGE_KG_PER_H,
  TAS_RANGE_KT,
  VARIATION_RANGE_DEG,
  WIND_DIRECTION_RANGE_DEG,
  WIND_SPEED_RANGE_KT,
} from '../records/ranges';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { ALTITUDE_FORMAT } from '../units/numberFormats';
import type { NumberFormat } from '../units/numberInput';

export const TAS_FORMAT: NumberFormat = {
  unit: { symbol: 'kt', factor: 1 },
  range: TAS_RANGE_KT,
  maxDecimalCount: 1,
  ambiguousMark: 'decimal',
};

export const WIND_SPEED_FORMAT: NumberFormat = { ...TAS_FORMAT, range: WIND_SPEED_RANGE_KT };

/** Weather reports give north as 360. The record holds 0. */
export function getReportedWindDirectionDeg(windFromDeg: number): number {
  return windFromDeg || 360;
}

export const WIND_DIRECTION_FORMAT: NumberFormat = {
  unit: { symbol: '°T', factor: 1 },
  range: WIND_DIRECTION_RANGE_DEG,
  maxDecimalCount: 1,
  minLength: 3,
  ambiguousMark: 'decimal',
  normalizeValue: getReportedWindDirectionDeg,
};

export const VARIATION_FORMAT: NumberFormat = {
  unit: { symbol: '°', factor: 1 },
  range: VARIATION_RANGE_DEG,
  maxDecimalCount: 2,
  ambiguousMark: 'decimal',
  sideLabels: { negative: 'W', positive: 'E' },
};

/** The fuel table starts at 0 ft, so the field needs no sign. */
export const CRUISE_ALTITUDE_FORMAT: NumberFormat = {
  ...ALTITUDE_FORMAT,
  range: { ...ALTITUDE_FORMAT.range, min: 0 },
  emptyValue: 0,
};

/** An empty field selects the fuel table. */
export function getFuelRateFormat(units: Units): NumberFormat {
  return {
    unit: DISPLAY_UNITS[units].fuelRate,
    range: FUEL_RATE_RANGE_KG_PER_H,
    maxDecimalCount: 1,
    ambiguousMark: 'decimal',
    emptyValue: null,
  };
}
