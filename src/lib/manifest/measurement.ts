import type { Units } from '../records/fieldSchemas';
import { DISPLAY_UNITS, type DisplayUnit } from '../units/displayUnits';
import { formatLateralArm, formatNumber, formatSignedNumber } from '../units/format';
import { roundToDecimals, type Rounding } from '../units/rounding';
import type { Measurement } from './manifest';

/** Returns a unit that is the same in metric and imperial, such as ft, kt or min. */
export function createFixedUnit(symbol: string, decimalCount = 0): DisplayUnit {
  return { symbol, factor: 1, decimalCount };
}

export const FEET = createFixedUnit('ft');
export const MINUTES = createFixedUnit('min');

export function createMeasurement(
  baseValue: number,
  unit: DisplayUnit,
  rounding?: Rounding,
): Measurement {
  const value = roundToDecimals(baseValue / unit.factor, unit.decimalCount, rounding);
  return { value, text: formatNumber(value, unit.decimalCount), unit: unit.symbol };
}

export function createSignedMeasurement(baseValue: number, unit: DisplayUnit): Measurement {
  const measurement = createMeasurement(baseValue, unit);
  return { ...measurement, text: formatSignedNumber(measurement.value, unit.decimalCount) };
}

export function createLateralMeasurement(armLatM: number, units: Units): Measurement {
  const measurement = createMeasurement(armLatM, DISPLAY_UNITS[units].arm);
  return { ...measurement, text: formatLateralArm(armLatM, units) };
}
