import { compact } from 'es-toolkit';
import { FUEL_STATE_LABELS, FUEL_STATES, type FuelState } from '../charts/envelopeChartData';
import type { FlightEvaluation } from '../flight/evaluateFlight';
import type { LimitStatus } from '../flight/limitStatus';
import { getLoadCases, type LoadCase } from '../flight/loadCases';
import type { Units } from '../records/fieldSchemas';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { isAbove } from '../units/rounding';
import { getCgExcess } from '../weightBalance/loadState';
import type { StateRow } from './manifest';
import { createLateralMeasurement, createMeasurement } from './measurement';

const STATUS_TEXTS: Record<LimitStatus, string> = {
  within: 'In limits',
  caution: 'Out of limits',
  exceeded: 'Out of limits',
  unknown: 'Check OGE',
};

function createStateRow(loadCase: LoadCase, fuelState: FuelState, units: Units): StateRow {
  const { profile, labelSuffix, maxWeightKg, isMaxWeightKnown } = loadCase;
  const { weight, arm } = DISPLAY_UNITS[units];
  const state = profile[fuelState];
  // No flight is planned to reach zero fuel, so being out of limits there is a caution.
  const outsideStatus = fuelState === 'zeroFuel' ? 'caution' : 'exceeded';
  const isWeightOutside = state.weightExcess !== null || isAbove(state.weightKg, maxWeightKg);
  const insideWeightStatus = isMaxWeightKnown ? 'within' : 'unknown';
  const weightStatus = isWeightOutside ? outsideStatus : insideWeightStatus;
  const status = getCgExcess(state) ? outsideStatus : weightStatus;
  return {
    label: FUEL_STATE_LABELS[fuelState] + labelSuffix,
    status,
    statusText: STATUS_TEXTS[status],
    weight: {
      actual: createMeasurement(state.weightKg, weight),
      min: createMeasurement(profile.envelope.minWeightKg, weight),
      max: createMeasurement(maxWeightKg, weight, 'down'),
      status: weightStatus,
    },
    cgLong: {
      actual: createMeasurement(state.cgLongM, arm),
      min: createMeasurement(state.forwardLimitM, arm),
      max: createMeasurement(state.aftLimitM, arm),
      status: state.longitudinalExcess ? outsideStatus : 'within',
    },
    cgLat: {
      actual: createLateralMeasurement(state.cgLatM, units),
      min: createLateralMeasurement(state.lateralLimits.leftM, units),
      max: createLateralMeasurement(state.lateralLimits.rightM, units),
      status: state.lateralExcess ? outsideStatus : 'within',
    },
  };
}

/** Returns weight and CG beside their limits, at each fuel level. */
export function createStateRows(evaluation: FlightEvaluation): StateRow[] {
  const { attached, internal } = getLoadCases(evaluation);
  return compact([attached, internal]).flatMap(loadCase =>
    FUEL_STATES.map(fuelState => createStateRow(loadCase, fuelState, evaluation.helicopter.units)),
  );
}
