import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import {
  calculateWeightBalance,
  type WeightBalance,
} from '../weightBalance/calculateWeightBalance';
import { checkHover } from './checkHover';
import { checkLeg } from './checkLeg';
import { checkLegAirspeed } from './checkLegAirspeed';
import { checkLoading } from './checkLoading';
import { evaluateFuelPlan, type FuelPlanResult } from './evaluateFuel';
import { evaluateLeg, type LegEvaluation } from './evaluateLeg';
import { evaluatePerformance, type Performance } from './evaluatePerformance';
import { isViolation, type Finding } from './finding';

export interface FlightEvaluation {
  helicopter: Helicopter;
  flight: Flight;
  weightBalance: WeightBalance;
  performance: Performance;
  fuelPlan: FuelPlanResult;
  leg: LegEvaluation | null;
  /** Every violation and caution. */
  findings: Finding[];
  /** The findings about weight and balance alone. */
  loadingFindings: Finding[];
  /** No violation, no result out of chart, and the conditions are confirmed. */
  passesCheck: boolean;
}

/** The only source of totals, findings, results and margins, for every screen and the manifest. */
export function evaluateFlight(helicopter: Helicopter, flight: Flight): FlightEvaluation {
  const weightBalance = calculateWeightBalance(helicopter, flight);
  const performance = evaluatePerformance(helicopter, flight, weightBalance);
  const fuelPlan = evaluateFuelPlan(helicopter, flight);
  const leg = flight.leg && evaluateLeg(flight.leg, flight.date, fuelPlan);
  const loadingFindings = checkLoading(helicopter, flight, weightBalance);
  const findings = loadingFindings.concat(
    checkHover(performance.results, flight, helicopter.units),
    checkLeg(leg, flight, helicopter.units),
    checkLegAirspeed(flight),
  );
  const isInChart = Object.values(performance.results).every(({ kind }) => kind !== 'outOfChart');
  const passesCheck = flight.hasConfirmedConditions && isInChart && !findings.some(isViolation);
  return {
    helicopter,
    flight,
    weightBalance,
    performance,
    fuelPlan,
    leg,
    findings,
    loadingFindings,
    passesCheck,
  };
}
