import { getVneKt, getVyKt } from '../aircraft/airspeeds';
import { getDensityAltitudeFt, getIsaDeviationC } from '../performance/atmosphere';
import { getDensityCorrectedWeightKg } from '../performance/rateOfClimb';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import type { WeightBalance } from '../weightBalance/calculateWeightBalance';
import { getHoverCorrections, sumCorrections } from './corrections';
import { evaluateCeiling, type CeilingResult } from './evaluateCeiling';
import { evaluateClimb, type ClimbResult } from './evaluateClimb';
import {
  evaluateCorrectedWeight,
  getFuelToHoverKg,
  type CorrectedWeightResult,
} from './evaluateCorrectedWeight';
import { evaluateFuelConsumption, type FuelConsumptionResult } from './evaluateFuel';
import { evaluateHover, type HoverResult } from './evaluateHover';

export type PerfResult = {
  igeMaxKg: HoverResult;
  ogeMaxKg: HoverResult;
  ogeCeilingFt: CeilingResult;
  correctedWeightKg: CorrectedWeightResult;
  rocFpm: ClimbResult;
  fuelKgPerH: FuelConsumptionResult;
};

export interface Performance {
  results: PerfResult;
  fuelToHoverKg: number;
  /** The take-off weight less fuelToHoverKg. Unlike its result, it is defined out of chart too. */
  hoverPointWeightKg: number;
  /** hoverPointWeightKg plus the hover corrections and reserve: the weight of the ceiling search. */
  requiredChartWeightKg: number;
  /** Take-off weight ÷ density ratio. Only this weight enters the climb chart. */
  densityCorrectedWeightKg: number;
  densityAltitudeFt: number;
  isaDeviationC: number;
  vyKt: number;
  vneKt: number;
}

export function evaluatePerformance(
  helicopter: Helicopter,
  flight: Flight,
  weightBalance: WeightBalance,
): Performance {
  const { takeoffWeightKg } = weightBalance;
  const hover = evaluateHover(helicopter, flight, weightBalance);
  const fuelConsumption = evaluateFuelConsumption(helicopter, flight, flight.pressureAltitudeFt);
  const fuelToHoverKg = getFuelToHoverKg(flight, fuelConsumption);
  const hoverPointWeightKg = takeoffWeightKg - fuelToHoverKg;
  const requiredChartWeightKg =
    hoverPointWeightKg - sumCorrections(getHoverCorrections(helicopter, flight));
  return {
    results: {
      igeMaxKg: hover.ige,
      ogeMaxKg: hover.oge,
      ogeCeilingFt: evaluateCeiling({
        helicopter,
        flight,
        requiredChartWeightKg,
        ogeLimit: hover.oge,
      }),
      correctedWeightKg: evaluateCorrectedWeight(hoverPointWeightKg, hover.oge),
      rocFpm: evaluateClimb(helicopter, flight, takeoffWeightKg),
      fuelKgPerH: fuelConsumption,
    },
    fuelToHoverKg,
    hoverPointWeightKg,
    requiredChartWeightKg,
    densityCorrectedWeightKg: getDensityCorrectedWeightKg(takeoffWeightKg, flight),
    densityAltitudeFt: getDensityAltitudeFt(flight),
    isaDeviationC: getIsaDeviationC(flight),
    vyKt: getVyKt(flight.pressureAltitudeFt),
    vneKt: getVneKt(flight),
  };
}
