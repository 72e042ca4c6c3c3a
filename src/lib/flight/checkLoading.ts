import { sumBy } from 'es-toolkit';
import {
  DUAL_FRONT_SEAT_IDS,
  DUAL_FRONT_SEAT_TABLE_MAX_KG,
  getCargoHook,
} from '../aircraft/stations';
import type { Units } from '../records/fieldSchemas';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { formatWeight } from '../units/format';
import { isAbove } from '../units/rounding';
import type { WeightBalance } from '../weightBalance/calculateWeightBalance';
import { getTankExcessKg } from '../weightBalance/fuelTank';
import { getStationExcessKg, type LoadedStation } from '../weightBalance/loadedStations';
import { checkEnvelope } from './checkEnvelope';
import { checkWeighing } from './checkWeighing';
import { createCaution, createViolation, type Finding } from './finding';

function checkMissingLoads(stations: LoadedStation[], flight: Flight): Finding[] {
  const findings: Finding[] = [];
  if (!stations.some(station => station.kind === 'pilot' && station.weightKg > 0)) {
    findings.push(createViolation('noPilot', 'No pilot on board'));
  }
  if (flight.fuelTakeoffKg === 0) {
    findings.push(createViolation('noFuel', 'No fuel on board'));
  }
  return findings;
}

function checkStations(stations: LoadedStation[], units: Units): Finding[] {
  const findings: Finding[] = [];
  for (const station of stations) {
    const excessKg = getStationExcessKg(station);
    if (excessKg > 0) {
      const message = `${station.label} is ${formatWeight(excessKg, units, 'up')} over its limit`;
      findings.push(createViolation('stationLimit', message));
    }
    if (!station.isOnHelicopter && station.weightKg > 0) {
      const message = `${station.label} holds ${formatWeight(station.weightKg, units)} but is no longer on this helicopter`;
      findings.push(createViolation('removedStation', message));
    }
  }
  return findings;
}

function checkDualSeat(stations: LoadedStation[], units: Units): Finding[] {
  const weightKg = sumBy(stations, station =>
    DUAL_FRONT_SEAT_IDS.includes(station.stationId) ? station.weightKg : 0,
  );
  if (!isAbove(weightKg, DUAL_FRONT_SEAT_TABLE_MAX_KG)) {
    return [];
  }
  const message = `Dual front seat holds ${formatWeight(weightKg, units, 'up')}: the manual's table ends at ${formatWeight(DUAL_FRONT_SEAT_TABLE_MAX_KG, units, 'down')}`;
  return [createCaution('dualSeatWeight', message)];
}

function checkFuel(helicopter: Helicopter, { fuelTakeoffKg, fuelBurnKg }: Flight): Finding[] {
  const { units } = helicopter;
  const findings: Finding[] = [];
  const excessKg = getTankExcessKg(helicopter, fuelTakeoffKg);
  if (excessKg > 0) {
    const message = `Fuel is ${formatWeight(excessKg, units, 'up')} over the tank's capacity`;
    findings.push(createViolation('tankCapacity', message));
  }
  if (fuelTakeoffKg > 0 && !isAbove(fuelTakeoffKg, fuelBurnKg)) {
    const message = `A burn of ${formatWeight(fuelBurnKg, units, 'up')} leaves no fuel at landing`;
    findings.push(createViolation('noLandingFuel', message));
  }
  return findings;
}

function checkHook(helicopter: Helicopter, { hookLoadKg }: Flight): Finding[] {
  if (hookLoadKg === 0) {
    return [];
  }
  const { units } = helicopter;
  const hook = getCargoHook(helicopter);
  if (!hook) {
    const message = `No cargo hook for the ${formatWeight(hookLoadKg, units)} hook load`;
    return [createViolation('noHook', message)];
  }
  const findings: Finding[] = [];
  if (isAbove(hookLoadKg, hook.maxWeightKg)) {
    const excess = formatWeight(hookLoadKg - hook.maxWeightKg, units, 'up');
    findings.push(createViolation('hookLimit', `Hook load is ${excess} over the hook's limit`));
  }
  if (helicopter.frontSeatLayout === 'dual') {
    findings.push(
      createViolation('hookWithDualSeat', 'No hook load is allowed with the dual front seat'),
    );
  }
  return findings;
}

/** Returns every weight and balance finding, in the order in which a pilot would resolve them. */
export function checkLoading(
  helicopter: Helicopter,
  flight: Flight,
  weightBalance: WeightBalance,
): Finding[] {
  const { units } = helicopter;
  const { stations } = weightBalance;
  return checkMissingLoads(stations, flight).concat(
    checkEnvelope(weightBalance, flight, units),
    checkStations(stations, units),
    checkHook(helicopter, flight),
    checkFuel(helicopter, flight),
    checkDualSeat(stations, units),
    checkWeighing(helicopter),
  );
}
