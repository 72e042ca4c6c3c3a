import type { Helicopter } from '../records/helicopter';
import { WEIGHT_RANGE_KG } from '../records/ranges';
import type { Settings } from '../records/settings';
import { DISPLAY_UNITS, MINUTES_PER_HOUR, type DisplayUnit } from '../units/displayUnits';
import type { NumberFormat } from '../units/numberInput';
import { getTankCapacityKg } from './fuelTank';

/** Returns the units in which a fuel quantity can be given. Each factor is in kg. */
export function getFuelUnits(helicopter: Helicopter): Record<Settings['fuelMeasure'], DisplayUnit> {
  const { weight, volume } = DISPLAY_UNITS[helicopter.units];
  return {
    weight,
    volume: { ...volume, factor: volume.factor * helicopter.fuelDensityKgPerL },
    percent: { symbol: '%', factor: getTankCapacityKg(helicopter) / 100, decimalCount: 0 },
  };
}

/** Returns a minute of flight as a unit of fuel. */
export function getFuelMinuteUnit(fuelKgPerH: number): DisplayUnit {
  return { symbol: 'min', factor: fuelKgPerH / MINUTES_PER_HOUR, decimalCount: 0 };
}

/** A fuel weight that is typed in unit, and is 0 when the field is empty. */
export function getFuelFormat(unit: DisplayUnit): NumberFormat {
  return {
    unit,
    range: WEIGHT_RANGE_KG,
    maxDecimalCount: 1,
    ambiguousMark: 'thousands',
    emptyValue: 0,
  };
}
