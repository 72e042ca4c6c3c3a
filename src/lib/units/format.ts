import type { Units } from '../records/fieldSchemas';
import { DISPLAY_UNITS, type DisplayUnit } from './displayUnits';
import { roundToDecimals, type Rounding } from './rounding';

export const MINUS_SIGN = '−';

/** Returns "−1,234.5". Intl is not used, because its output on Hermes varies with the OS. */
export function formatNumber(value: number, decimalCount = 0, rounding?: Rounding): string {
  const roundedValue = roundToDecimals(value, decimalCount, rounding);
  const digits = Math.abs(roundedValue)
    .toFixed(decimalCount)
    .replace(/^\d{4,}/, integerPart => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
  return roundedValue < 0 ? `${MINUS_SIGN}${digits}` : digits;
}

/** Returns "+14", "0" or "−14". */
export function formatSignedNumber(value: number, decimalCount = 0, rounding?: Rounding): string {
  const text = formatNumber(value, decimalCount, rounding);
  return roundToDecimals(value, decimalCount, rounding) > 0 ? `+${text}` : text;
}

/** Converts baseValue to unit and returns the number alone: "2,121". */
export function formatValue(baseValue: number, unit: DisplayUnit, rounding?: Rounding): string {
  return formatNumber(baseValue / unit.factor, unit.decimalCount, rounding);
}

/** Converts baseValue to unit and returns it with the symbol: "2,121 kg". */
export function formatQuantity(baseValue: number, unit: DisplayUnit, rounding?: Rounding): string {
  return `${formatValue(baseValue, unit, rounding)} ${unit.symbol}`;
}

export function formatWeight(weightKg: number, units: Units, rounding?: Rounding): string {
  return formatQuantity(weightKg, DISPLAY_UNITS[units].weight, rounding);
}

export function formatArm(armM: number, units: Units): string {
  return formatQuantity(armM, DISPLAY_UNITS[units].arm);
}

/** Returns "0.009 L", "0.000" or "0.360 R", in the arm unit of units. */
export function formatLateralArm(armLatM: number, units: Units): string {
  const magnitude = formatValue(Math.abs(armLatM), DISPLAY_UNITS[units].arm);
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${magnitude} ${armLatM < 0 ? 'L' : 'R'}`;
}

export function formatAltitude(altitudeFt: number, rounding?: Rounding): string {
  return `${formatNumber(altitudeFt, 0, rounding)} ft`;
}

export function formatTemperature(temperatureC: number, rounding?: Rounding): string {
  return `${formatSignedNumber(temperatureC, 0, rounding)} °C`;
}

/** Returns "10,300 ft, +14 °C". */
export function formatConditions(conditions: { pressureAltitudeFt: number; oatC: number }): string {
  return `${formatAltitude(conditions.pressureAltitudeFt)}, ${formatTemperature(conditions.oatC)}`;
}

/** Returns three digits from "001°" to "360°" for bearingDeg in [0, 360]. */
export function formatBearing(bearingDeg: number): string {
  return `${String(Math.round(bearingDeg) || 360).padStart(3, '0')}°`;
}

/** Returns "1 flight" or "2 flights". noun must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
