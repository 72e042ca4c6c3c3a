import { traceFuelConsumption } from '../performance/fuelConsumption';
import type { OutOfChart } from '../performance/outOfChart';
import type { ChartValue, TracedValue } from '../performance/readChart';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { MINUTES_PER_HOUR } from '../units/displayUnits';
import { getLandingFuelKg } from '../weightBalance/loadProfile';
import { getFuelCorrections, sumCorrections, type Correction } from './corrections';
import { getLegDraft } from './legDraft';
import { getMarginStatus, MARGIN_THRESHOLDS, type LimitStatus } from './limitStatus';

/** value is the cruise consumption in kg/h, with the corrections applied. */
export interface FuelConsumption extends ChartValue {
  chartRate: TracedValue;
  corrections: Correction[];
}

export interface FuelPlan {
  kind: 'plan';
  /** The typed rate, or the fuel table at the flight's OAT and the leg's cruise altitude. */
  planningRateKgPerH: number;
  enduranceMin: number;
  /** The fuel left at landing. */
  reserveMin: number;
  status: LimitStatus;
}

export type FuelConsumptionResult = FuelConsumption | OutOfChart;
export type FuelPlanResult = FuelPlan | OutOfChart;

export function evaluateFuelConsumption(
  helicopter: Helicopter,
  flight: Flight,
  pressureAltitudeFt: number,
): FuelConsumptionResult {
  const { oatC, cruiseMode } = flight;
  const chartRate = traceFuelConsumption({
    airIntake: helicopter.airIntake,
    pressureAltitudeFt,
    oatC,
    cruiseMode,
  });
  if (chartRate.kind === 'outOfChart') {
    return chartRate;
  }
  const corrections = getFuelCorrections(helicopter, flight, chartRate.value);
  return {
    kind: 'value',
    value: chartRate.value + sumCorrections(corrections),
    chartRate,
    corrections,
  };
}

function createFuelPlan(flight: Flight, planningRateKgPerH: number): FuelPlan {
  const minutesPerKg = MINUTES_PER_HOUR / planningRateKgPerH;
  const reserveMin = getLandingFuelKg(flight) * minutesPerKg;
  return {
    kind: 'plan',
    planningRateKgPerH,
    enduranceMin: flight.fuelTakeoffKg * minutesPerKg,
    reserveMin,
    status: getMarginStatus(reserveMin, MARGIN_THRESHOLDS.reserveMin),
  };
}

/**
 * The flight's pressure altitude is not used: it describes the hover site, and the rate at a high
 * site would understate the fuel for a low leg.
 */
export function evaluateFuelPlan(helicopter: Helicopter, flight: Flight): FuelPlanResult {
  const { fuelKgPerH, cruiseAltitudeFt } = getLegDraft(flight);
  if (fuelKgPerH !== undefined) {
    return createFuelPlan(flight, fuelKgPerH);
  }
  const consumption = evaluateFuelConsumption(helicopter, flight, cruiseAltitudeFt);
  return consumption.kind === 'outOfChart'
    ? consumption
    : createFuelPlan(flight, consumption.value);
}
