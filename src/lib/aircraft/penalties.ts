import { compact } from 'es-toolkit';
import type { CruiseMode, Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';

/** What one departure from the charts' conditions costs, according to the flight manual. */
export interface Penalty {
  label: string;
  hoverWeightKg: number;
  climbFpm: number;
  fuelPercent: Record<CruiseMode, number>;
}

export const HIGH_ELECTRICAL_LOAD: Penalty = {
  label: 'Electrical load above 50 A',
  hoverWeightKg: 50,
  climbFpm: 70,
  fuelPercent: { fast: 1, recommended: 2 },
};

export const SAND_FILTER_OPERATING: Penalty = {
  label: 'Sand filter operating',
  hoverWeightKg: 40,
  climbFpm: 80,
  fuelPercent: { fast: 1, recommended: 1 },
};

/** There is no hover figure, because heating is forbidden at take-off power. */
export const HEATING_ON: Penalty = {
  label: 'Heating on',
  hoverWeightKg: 0,
  climbFpm: 250,
  fuelPercent: { fast: 4, recommended: 4 },
};

export function getActivePenalties(helicopter: Helicopter, flight: Flight): Penalty[] {
  const isSandFilterOperating =
    helicopter.airIntake === 'sandFilter' && flight.isSandFilterOperating;
  return compact([
    flight.hasHighElectricalLoad && HIGH_ELECTRICAL_LOAD,
    isSandFilterOperating && SAND_FILTER_OPERATING,
    flight.isHeatingOn && HEATING_ON,
  ]);
}
