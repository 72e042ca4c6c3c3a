import { compact } from 'es-toolkit';
import type { DisplayUnit } from '../../units/displayUnits';
import { formatConditions, formatQuantity } from '../../units/format';
import { HOVER_LABELS } from '../checkHover';
import type { FlightEvaluation } from '../evaluateFlight';
import { hasFinding } from '../hasFinding';
import type { MaxLoad } from './findMaxLoad';
import type { LoadBound, LoadLimitName, LoadTarget } from './loadBounds';

const LIMIT_LABELS: Record<LoadLimitName, string> = {
  ...HOVER_LABELS,
  forward: 'forward CG',
  aft: 'aft CG',
  left: 'lateral CG',
  right: 'lateral CG',
  maxWeight: 'gross weight',
  minWeight: 'minimum weight',
  stationLimit: 'station limit',
  tankCapacity: 'full tank',
  requiredFuel: 'the flight needs more fuel than it can take',
  hookLimit: 'hook limit',
  hookWithDualSeat: 'dual front seat',
};

/** Returns "Up to 96 kg · forward CG", with a second line if the load has a minimum. */
export function describeMaxLoad(maxLoad: MaxLoad, unit: DisplayUnit): string[] {
  const describeBound = (prefix: string, { loadKg, limit }: LoadBound) =>
    `${prefix} ${formatQuantity(loadKg, unit)} · ${LIMIT_LABELS[limit]}`;

  switch (maxLoad.kind) {
    case 'outOfChart':
      return ['No maximum: hover is out of chart'];
    case 'noLoad':
      return [`No amount here is in limits · ${LIMIT_LABELS[maxLoad.limit]}`];
    case 'found':
      return [describeBound('Up to', maxLoad.max)].concat(
        maxLoad.min ? describeBound('At least', maxLoad.min) : [],
      );
  }
}

/** Names each missing or unconfirmed input that may make the maximum for target too high. */
export function listAssumptions(evaluation: FlightEvaluation, target: LoadTarget): string[] {
  const { flight } = evaluation;
  const isPilotSeat = target.kind === 'station' && target.station.kind === 'pilot';
  const missingLoads = compact([
    !isPilotSeat && hasFinding(evaluation, ['noPilot']) && 'no pilot',
    target.kind !== 'fuel' && hasFinding(evaluation, ['noFuel']) && 'no fuel',
  ]);
  return compact([
    missingLoads.length > 0 && `Assumes ${missingLoads.join(' and ')} on board`,
    !flight.hasConfirmedConditions && `Assumes ${formatConditions(flight)}, unconfirmed`,
  ]);
}
