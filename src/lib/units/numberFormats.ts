import type { Units } from '../records/fieldSchemas';
import {
  ARM_RANGE_M,
  FUEL_DENSITY_RANGE_KG_PER_L,
  PRESSURE_ALTITUDE_RANGE_FT,
  WEIGHT_RANGE_KG,
} from '../records/ranges';
import { DISPLAY_UNITS } from './displayUnits';
import type { NumberFormat } from './numberInput';

export function getWeightFormat(units: Units): NumberFormat {
  return {
    unit: DISPLAY_UNITS[units].weight,
    range: WEIGHT_RANGE_KG,
    // Three decimals would be read back as a thousands group.
    maxDecimalCount: 2,
    ambiguousMark: 'thousands',
  };
}

/** A weight that is 0 when the field is empty. */
export function getLoadFormat(units: Units): NumberFormat {
  return { ...getWeightFormat(units), emptyValue: 0 };
}

export function getEquipmentWeightFormat(units: Units): NumberFormat {
  return { ...getWeightFormat(units), maxDecimalCount: 3, ambiguousMark: 'decimal' };
}

export function getArmFormat(units: Units): NumberFormat {
  return {
    unit: DISPLAY_UNITS[units].arm,
    range: ARM_RANGE_M,
    maxDecimalCount: units === 'metric' ? 4 : 2,
    ambiguousMark: 'decimal',
  };
}

export function getLateralArmFormat(units: Units): NumberFormat {
  return { ...getArmFormat(units), sideLabels: { negative: 'L', positive: 'R' } };
}

export function getFuelDensityFormat(units: Units): NumberFormat {
  return {
    unit: DISPLAY_UNITS[units].density,
    range: FUEL_DENSITY_RANGE_KG_PER_L,
    maxDecimalCount: 3,
    ambiguousMark: 'decimal',
  };
}

export const ALTITUDE_FORMAT: NumberFormat = {
  unit: { symbol: 'ft', factor: 1 },
  range: PRESSURE_ALTITUDE_RANGE_FT,
  maxDecimalCount: 1,
  ambiguousMark: 'thousands',
};
