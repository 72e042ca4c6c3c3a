import { evaluateFlight } from '../../src/lib/flight/evaluateFlight';
import { buildFlight, buildHelicopter, buildLoads } from '../samples/buildRecords';

/**
 * Evaluates buildFlight() on buildHelicopter(), which weighs 1,585 kg at take-off. helicopter and the
 * remaining properties override their fields; loadsKg replaces the loads, by station id.
 */
export function evaluateCase({
  helicopter: helicopterOverrides,
  loadsKg = { pilot: 85 },
  ...flightOverrides
} = {}) {
  const helicopter = buildHelicopter(helicopterOverrides);
  return evaluateFlight(
    helicopter,
    buildFlight({ stations: buildLoads(loadsKg, helicopter), ...flightOverrides }),
  );
}

/** The flight manual's loading example, for evaluateCase: 2,152 kg at 3.285 m. */
export const MANUAL_LOADING = {
  loadsKg: {
    pilot: 87.5,
    frontLeft: 87.5,
    rearRight: 75,
    rearLeft: 75,
    rearFloor: 50,
    rightHold: 50,
    leftHold: 50,
    rearHold: 50,
  },
  fuelTakeoffKg: 427,
  fuelBurnKg: 300,
};

export const SWING_HOOK = { cargoHook: 'swing', cargoHookArmLongM: 3.38 };
