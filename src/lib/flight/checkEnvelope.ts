import type { Units } from '../records/fieldSchemas';
import type { Flight } from '../records/flight';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatQuantity, formatWeight } from '../units/format';
import type { WeightBalance } from '../weightBalance/calculateWeightBalance';
import { findEnvelopeExit } from '../weightBalance/findEnvelopeExit';
import { evaluateLoadProfile, type LoadProfile } from '../weightBalance/loadProfile';
import {
  evaluateLoadState,
  getCgExcess,
  type CgExcess,
  type FlightPhase,
} from '../weightBalance/loadState';
import { addWeight, type MomentSum } from '../weightBalance/moments';
import { createCaution, createViolation, type Finding } from './finding';

const PHASE_LABELS: Record<FlightPhase, string> = { takeoff: 'Take-off', landing: 'Landing' };

function describeCgExcess({ limit, excessM }: CgExcess, units: Units): string {
  return `${formatQuantity(excessM, DISPLAY_UNITS[units].armDifference, 'up')} too far ${limit}`;
}

function checkPhase(profile: LoadProfile, phase: FlightPhase, units: Units): Finding[] {
  const { weightExcess, longitudinalExcess, lateralExcess } = profile[phase];
  const label = PHASE_LABELS[phase];
  const findings: Finding[] = [];
  if (weightExcess) {
    const amount = formatWeight(weightExcess.excessKg, units, 'up');
    const relation = weightExcess.limit === 'maxWeight' ? 'over max' : 'below the envelope';
    findings.push(createViolation(weightExcess.limit, `${label} weight is ${amount} ${relation}`));
  }
  for (const excess of [longitudinalExcess, lateralExcess]) {
    if (excess) {
      findings.push(
        createViolation(excess.limit, `${label} CG is ${describeCgExcess(excess, units)}`),
      );
    }
  }
  return findings;
}

/** Until a burn is entered, nothing shows that the flight lands before the exit. */
function checkEnvelopeExit(profile: LoadProfile, flight: Flight, units: Units): Finding[] {
  const exit = findEnvelopeExit(profile);
  if (!exit) {
    return [];
  }
  const message = `CG is too far ${exit.limit} below ${formatWeight(exit.fuelKg, units, 'up')} of fuel`;
  return flight.fuelBurnKg > 0
    ? [createCaution('envelopeExit', message)]
    : [createViolation('envelopeExit', `Enter the burn: ${message}`)];
}

function checkHeavyLanding({ envelope, takeoff }: LoadProfile, units: Units): Finding[] {
  const { heavyLandingLimits } = envelope;
  if (!heavyLandingLimits || takeoff.lateralExcess) {
    return [];
  }
  const { lateralExcess } = evaluateLoadState(takeoff, envelope, 'landing');
  if (!lateralExcess) {
    return [];
  }
  const burn = formatWeight(takeoff.weightKg - heavyLandingLimits.aboveWeightKg, units, 'up');
  const threshold = formatWeight(heavyLandingLimits.aboveWeightKg, units);
  const message = `Burn ${burn} before landing: CG is too far ${lateralExcess.limit} to land above ${threshold}`;
  return [createCaution('heavyLandingLateral', message)];
}

function checkProfile(profile: LoadProfile, flight: Flight, units: Units): Finding[] {
  return checkPhase(profile, 'takeoff', units).concat(
    checkPhase(profile, 'landing', units),
    checkEnvelopeExit(profile, flight, units),
    checkHeavyLanding(profile, units),
  );
}

function checkWithoutPassengers(
  { stations, internal }: WeightBalance,
  flight: Flight,
  units: Units,
): Finding[] {
  const passengerSeats = stations.filter(
    station => station.kind === 'seat' && station.weightKg > 0,
  );
  if (passengerSeats.length === 0) {
    return [];
  }
  const zeroFuelSum = passengerSeats.reduce<MomentSum>(
    (sum, seat) => addWeight(sum, -seat.weightKg, seat),
    internal.zeroFuel,
  );
  const { takeoff, landing } = evaluateLoadProfile(zeroFuelSum, flight, internal.envelope);
  const excess = getCgExcess(landing) ?? getCgExcess(takeoff);
  if (!excess) {
    return [];
  }
  const message = `CG is ${describeCgExcess(excess, units)} once the passengers are off`;
  return [createCaution('cgWithoutPassengers', message)];
}

function appendToMessages(findings: Finding[], suffix: string): Finding[] {
  return findings.map(finding => ({ ...finding, message: `${finding.message}, ${suffix}` }));
}

/** Checks weight and CG against the envelope; with a hook load, both attached and released. */
export function checkEnvelope(
  weightBalance: WeightBalance,
  flight: Flight,
  units: Units,
): Finding[] {
  const { internal, attached } = weightBalance;
  const internalFindings = checkProfile(internal, flight, units);
  const profileFindings = attached
    ? appendToMessages(checkProfile(attached, flight, units), 'load attached').concat(
        appendToMessages(internalFindings, 'load released'),
      )
    : internalFindings;
  return profileFindings.concat(checkWithoutPassengers(weightBalance, flight, units));
}
