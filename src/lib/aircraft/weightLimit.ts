import type { Units } from '../records/fieldSchemas';
import { KG_PER_LB } from '../units/displayUnits';

/** Both figures that the flight manual prints. They differ by rounding. */
export interface PrintedWeight {
  kg: number;
  lb: number;
}

/** Returns the figure printed for units, in kg, so that 4,961 lb is inside the 2,250 kg limit. */
export function getWeightLimitKg(printedWeight: PrintedWeight, units: Units): number {
  return units === 'imperial' ? printedWeight.lb * KG_PER_LB : printedWeight.kg;
}
