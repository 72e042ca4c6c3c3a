import { maxBy } from 'es-toolkit';
import type { StationKind } from '../../aircraft/stations';
import type { StationLoad } from '../../records/flight';
import { formatWeight } from '../../units/format';
import { getStationExcessKg, updateStationLoad } from '../../weightBalance/loadedStations';
import { applyMove, describeMove, type LoadMove } from '../../weightBalance/loadMoves';
import { getCgExcess, type LoadState } from '../../weightBalance/loadState';
import type { FlightEvaluation } from '../evaluateFlight';
import { hasFinding } from '../hasFinding';
import { getLoading, listCheckedStates } from './checkedStates';
import { findBallast, mustRemoveBallast, type Ballast } from './findBallast';
import { isStationAvailable } from './isStationAvailable';
import { listArrangements, MAX_MOVE_COUNT, type Arrangement } from './listArrangements';

export interface LoadingProposal {
  kind: 'moves' | 'ballast';
  /** What to do, in order and in the pilot's words. */
  instructions: string[];
  /** The flight's loads once the instructions are carried out. */
  stations: StationLoad[];
  mustRemoveBallast: boolean;
}

/** noArrangement: neither moves nor ballast help. overweight: only taking weight off does. */
export type BalancedLoading = LoadingProposal | { kind: 'noArrangement' } | { kind: 'overweight' };

/** Returns whether the CG is out at take-off or landing, with a pilot and fuel on board. */
export function needsBalancing(evaluation: FlightEvaluation): boolean {
  return (
    hasFinding(evaluation, ['forward', 'aft', 'left', 'right']) &&
    !hasFinding(evaluation, ['noPilot', 'noFuel'])
  );
}

function getCgMarginM({ cgLongM, cgLatM, forwardLimitM, aftLimitM, lateralLimits }: LoadState) {
  return Math.min(
    cgLongM - forwardLimitM,
    aftLimitM - cgLongM,
    cgLatM - lateralLimits.leftM,
    lateralLimits.rightM - cgLatM,
  );
}

function listStatesAfterMoves(
  evaluation: FlightEvaluation,
  seats: Arrangement,
  holds: Arrangement,
) {
  const { zeroFuelSum: sum, fuelLoad, hookLoad } = getLoading(evaluation);
  const zeroFuelSum = {
    weightKg: sum.weightKg,
    momentLongKgM: sum.momentLongKgM + seats.change.momentLongKgM + holds.change.momentLongKgM,
    momentLatKgM: sum.momentLatKgM + seats.change.momentLatKgM + holds.change.momentLatKgM,
  };
  return listCheckedStates(evaluation.helicopter, { zeroFuelSum, fuelLoad, hookLoad });
}

/** Of the shortest sequences that bring the CG inside, returns the one with the largest margin. */
function findFewestMoves(evaluation: FlightEvaluation): LoadMove[] | undefined {
  const { stations } = evaluation.weightBalance;
  const listArrangementsOfKind = (kind: StationKind) =>
    listArrangements(
      stations.filter(station => station.kind === kind && isStationAvailable(station, stations)),
    );
  const seatArrangements = listArrangementsOfKind('seat');
  const holdArrangements = listArrangementsOfKind('hold');

  for (let moveCount = 1; moveCount <= MAX_MOVE_COUNT; moveCount++) {
    const solutions: { moves: LoadMove[]; marginM: number }[] = [];
    for (const holds of holdArrangements) {
      const seatMoveCount = moveCount - holds.moves.length;
      for (const seats of seatArrangements.filter(({ moves }) => moves.length === seatMoveCount)) {
        const states = listStatesAfterMoves(evaluation, seats, holds);
        if (!states.some(getCgExcess)) {
          const marginM = Math.min(...states.map(getCgMarginM));
          solutions.push({ moves: seats.moves.concat(holds.moves), marginM });
        }
      }
    }
    const bestSolution = maxBy(solutions, solution => solution.marginM);
    if (bestSolution) {
      return bestSolution.moves;
    }
  }
  return undefined;
}

function proposeMoves(
  { helicopter, flight }: FlightEvaluation,
  moves: LoadMove[],
): LoadingProposal {
  const instructions: string[] = [];
  let { stations } = flight;
  for (const move of moves) {
    instructions.push(describeMove(helicopter, { ...flight, stations }, move));
    stations = applyMove(helicopter, { ...flight, stations }, move);
  }
  return { kind: 'moves', instructions, stations, mustRemoveBallast: false };
}

function proposeBallast(evaluation: FlightEvaluation, ballast: Ballast): LoadingProposal {
  const { helicopter, flight } = evaluation;
  const { station, ballastKg } = ballast;
  const weightKg = station.weightKg + ballastKg;
  return {
    kind: 'ballast',
    instructions: [
      `Add ${formatWeight(ballastKg, helicopter.units)} of ballast to ${station.label}`,
    ],
    stations: updateStationLoad(flight.stations, station, { weightKg }),
    mustRemoveBallast: mustRemoveBallast(evaluation, ballast),
  };
}

/** No move takes weight off the helicopter, a floor area or a custom station. */
function isOverweight(evaluation: FlightEvaluation): boolean {
  return (
    hasFinding(evaluation, ['maxWeight']) ||
    evaluation.weightBalance.stations.some(
      station => station.kind !== 'hold' && getStationExcessKg(station) > 0,
    )
  );
}

/**
 * Proposes the fewest moves of passengers between seats and of baggage between holds that bring the
 * CG inside, or else the least ballast. The pilot never moves, and a hold's load moves as a whole.
 * Returns null unless needsBalancing(evaluation).
 */
export function findBalancedLoading(evaluation: FlightEvaluation): BalancedLoading | null {
  if (!needsBalancing(evaluation)) {
    return null;
  }
  if (isOverweight(evaluation)) {
    return { kind: 'overweight' };
  }
  const moves = hasFinding(evaluation, ['minWeight']) ? undefined : findFewestMoves(evaluation);
  if (moves) {
    return proposeMoves(evaluation, moves);
  }
  const ballast = findBallast(evaluation);
  return ballast ? proposeBallast(evaluation, ballast) : { kind: 'noArrangement' };
}
