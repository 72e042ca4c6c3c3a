import { FUEL_STATE_LABELS, FUEL_STATES, type FuelState } from '../charts/envelopeChartData';
import type { FlightEvaluation } from '../flight/evaluateFlight';
import type { Units } from '../records/fieldSchemas';
import { DISPLAY_UNITS } from '../units/displayUnits';
import type { LoadProfile } from '../weightBalance/loadProfile';
import { isInsideEnvelope } from '../weightBalance/loadState';
import type { StateRow } from './manifest';
import { createLateralMeasurement, createMeasurement } from './measurement';

export type HookState = 'attached' | 'released';

/** Returns "Take-off", or "Take-off, load attached" on a flight with a hook load. */
export function getStateLabel(fuelState: FuelState, hookState?: HookState): string {
  return FUEL_STATE_LABELS[fuelState] + (hookState ? `, load ${hookState}` : '');
}

function createProfileRows(profile: LoadProfile, units: Units, hookState?: HookState): StateRow[] {
  const { weight, arm } = DISPLAY_UNITS[units];
  return FUEL_STATES.map(fuelState => {
    const state = profile[fuelState];
    const isInside = isInsideEnvelope(state);
    // No flight is planned to reach zero fuel, so outside the envelope there is a caution.
    const outsideStatus = fuelState === 'zeroFuel' ? 'caution' : 'exceeded';
    return {
      label: getStateLabel(fuelState, hookState),
      status: isInside ? 'within' : outsideStatus,
      statusText: isInside ? 'In limits' : 'Out of limits',
      weight: {
        actual: createMeasurement(state.weightKg, weight),
        min: createMeasurement(profile.envelope.minWeightKg, weight),
        max: createMeasurement(profile.envelope.maxWeightKg, weight),
        status: state.weightExcess ? outsideStatus : 'within',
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
  });
}

/** Returns weight and CG beside their limits, at each fuel level. */
export function createStateRows({ weightBalance, helicopter }: FlightEvaluation): StateRow[] {
  const { internal, attached } = weightBalance;
  const { units } = helicopter;
  return attached
    ? [
        ...createProfileRows(attached, units, 'attached'),
        ...createProfileRows(internal, units, 'released'),
      ]
    : createProfileRows(internal, units);
}
