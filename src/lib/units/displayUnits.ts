import type { Units } from '../records/fieldSchemas';

export const KG_PER_LB = 0.45359237;
export const MINUTES_PER_HOUR = 60;
const METRES_PER_INCH = 0.0254;
const LITRES_PER_US_GALLON = 3.785411784;

/** A unit in which a quantity is shown. Records hold the base unit: kg, m, L, kg/L or kg/h. */
export interface DisplayUnit {
  symbol: string;
  /** The size of this unit in base units. */
  factor: number;
  /** The number of decimals of a displayed result. */
  decimalCount: number;
}

export type Quantity =
  'weight' | 'arm' | 'armDifference' | 'moment' | 'volume' | 'density' | 'fuelRate';

export const DISPLAY_UNITS: Record<Units, Record<Quantity, DisplayUnit>> = {
  metric: {
    weight: { symbol: 'kg', factor: 1, decimalCount: 0 },
    arm: { symbol: 'm', factor: 1, decimalCount: 3 },
    armDifference: { symbol: 'mm', factor: 0.001, decimalCount: 0 },
    moment: { symbol: 'kg·m', factor: 1, decimalCount: 1 },
    volume: { symbol: 'L', factor: 1, decimalCount: 0 },
    density: { symbol: 'kg/L', factor: 1, decimalCount: 3 },
    fuelRate: { symbol: 'kg/h', factor: 1, decimalCount: 0 },
  },
  imperial: {
    weight: { symbol: 'lb', factor: KG_PER_LB, decimalCount: 0 },
    arm: { symbol: 'in', factor: METRES_PER_INCH, decimalCount: 2 },
    armDifference: { symbol: 'in', factor: METRES_PER_INCH, decimalCount: 2 },
    moment: { symbol: 'lb·in', factor: KG_PER_LB * METRES_PER_INCH, decimalCount: 0 },
    volume: { symbol: 'US gal', factor: LITRES_PER_US_GALLON, decimalCount: 1 },
    density: { symbol: 'lb/US gal', factor: KG_PER_LB / LITRES_PER_US_GALLON, decimalCount: 2 },
    fuelRate: { symbol: 'lb/h', factor: KG_PER_LB, decimalCount: 0 },
  },
};
