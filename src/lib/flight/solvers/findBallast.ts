import { minBy } from 'es-toolkit';
import { DISPLAY_UNITS } from '../../units/displayUnits';
import { isAbove } from '../../units/rounding';
import { getStationExcessKg, type LoadedStation } from '../../weightBalance/loadedStations';
import { addWeight, type MomentSum } from '../../weightBalance/moments';
import type { FlightEvaluation } from '../evaluateFlight';
import { findWorstMomentExcess, listCheckedStates } from './checkedStates';
import { findLoadRanges } from './findLoadRanges';
import { isStationAvailable } from './isStationAvailable';

export interface Ballast {
  station: LoadedStation;
  /** A whole number of kg or lb, on top of the station's load. */
  ballastKg: number;
}

function findStationBallast(evaluation: FlightEvaluation, station: LoadedStation): Ballast[] {
  // The ballast is a further load at the same arms, limited to the station's spare capacity.
  const spareKg = (station.maxWeightKg ?? Infinity) - station.weightKg;
  const ranges = findLoadRanges({
    evaluation,
    target: { kind: 'station', station: { ...station, weightKg: 0, maxWeightKg: spareKg } },
    stepKg: DISPLAY_UNITS[evaluation.helicopter.units].weight.factor,
    // Without a hook load, only the IGE limit is a violation.
    hoverLimitType: 'ige',
  });
  return ranges.kind === 'found' ? [{ station, ballastKg: ranges.lightest.min.loadKg }] : [];
}

/** Returns the least ballast in one hold or floor area that brings the CG inside, if there is one. */
export function findBallast(evaluation: FlightEvaluation): Ballast | undefined {
  const { stations } = evaluation.weightBalance;
  if (stations.some(station => getStationExcessKg(station) > 0)) {
    return undefined;
  }
  const candidates = stations
    .filter(station => station.kind === 'hold' || station.kind === 'floor')
    .filter(station => isStationAvailable(station, stations))
    .flatMap(station => findStationBallast(evaluation, station));
  return minBy(candidates, candidate => candidate.ballastKg);
}

/** Returns whether ballast puts the CG out, or further out, once the passengers are off. */
export function mustRemoveBallast(
  { helicopter, flight, weightBalance }: FlightEvaluation,
  { station, ballastKg }: Ballast,
): boolean {
  const sumWithoutPassengers = weightBalance.stations
    .filter(({ kind }) => kind === 'seat')
    .reduce<MomentSum>(
      (sum, seat) => addWeight(sum, -seat.weightKg, seat),
      weightBalance.internal.zeroFuel,
    );
  const getExcessKgM = (zeroFuelSum: MomentSum) => {
    const states = listCheckedStates(helicopter, { zeroFuelSum, fuelLoad: flight, hookLoad: null });
    return findWorstMomentExcess(states)?.momentKgM ?? 0;
  };
  return isAbove(
    getExcessKgM(addWeight(sumWithoutPassengers, ballastKg, station)),
    getExcessKgM(sumWithoutPassengers),
  );
}
