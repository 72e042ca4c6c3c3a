import { range, sumBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { evaluationArbitrary } from '../../../../dev/testing/loadingArbitraries';
import { getStationKind } from '../../aircraft/stations';
import { DISPLAY_UNITS } from '../../units/displayUnits';
import { evaluateFlight } from '../evaluateFlight';
import { isViolation } from '../finding';
import { findBalancedLoading } from './findBalancedLoading';

const CASES = fc
  .sample(evaluationArbitrary, 4000)
  .map(evaluation => ({ ...evaluation, result: findBalancedLoading(evaluation) }));

/** Throws when no case matches, so that a property cannot pass on nothing. */
function assertForCases(isMatch, runCount, assertCase) {
  const cases = CASES.filter(({ result }) => result !== null && isMatch(result));
  fc.assert(fc.property(fc.noBias(fc.constantFrom(...cases)), assertCase), { numRuns: runCount });
}

function isInLimits({ helicopter, flight }, stations) {
  return !evaluateFlight(helicopter, { ...flight, stations }).loadingFindings.some(isViolation);
}

function listWeightsKg(loads, kind) {
  return loads.filter(load => getStationKind(load.stationId) === kind).map(load => load.weightKg);
}

function setWeights(loads, weightsKg) {
  return loads.map(load => ({ ...load, weightKg: weightsKg[load.stationId] ?? load.weightKg }));
}

/** Returns every loading that is one swap, or one move of a hold's load to another hold, away. */
function listNeighbors(loads) {
  return loads.flatMap(from =>
    loads.flatMap(to => {
      const kind = getStationKind(from.stationId);
      if (
        from === to ||
        kind !== getStationKind(to.stationId) ||
        !['seat', 'hold'].includes(kind)
      ) {
        return [];
      }
      const swap = { [from.stationId]: to.weightKg, [to.stationId]: from.weightKg };
      const move = { [from.stationId]: 0, [to.stationId]: from.weightKg + to.weightKg };
      return (kind === 'hold' ? [swap, move] : [swap]).map(change => setWeights(loads, change));
    }),
  );
}

function findFewestMovesByBruteForce(testCase) {
  let loadings = [testCase.flight.stations];
  for (const moveCount of [1, 2, 3]) {
    loadings = uniqBy(loadings.flatMap(listNeighbors), loads =>
      loads.map(load => load.weightKg).join(),
    );
    if (loadings.some(loads => isInLimits(testCase, loads))) {
      return moveCount;
    }
  }
  return null;
}

test.each(['moves', 'ballast'])('a proposal of %s is in limits', kind => {
  assertForCases(
    result => result.kind === kind,
    300,
    testCase => {
      expect(isInLimits(testCase, testCase.result.stations)).toBe(true);
    },
  );
});

test('moves keep the pilot in the seat, and every passenger and bag on board', () => {
  const summarizeLoads = loads => ({
    fixedKg: ['pilot', 'floor', 'custom'].map(kind => listWeightsKg(loads, kind)),
    passengersKg: listWeightsKg(loads, 'seat').sort(),
    baggageKg: sumBy(listWeightsKg(loads, 'hold'), Number).toFixed(6),
  });

  assertForCases(
    result => result.kind === 'moves',
    300,
    ({ flight, result }) => {
      expect(summarizeLoads(result.stations)).toEqual(summarizeLoads(flight.stations));
    },
  );
});

test.each([1, 2, 3])('a proposal of %i moves is as short as brute force finds', moveCount => {
  assertForCases(
    result => result.kind === 'moves' && result.instructions.length === moveCount,
    15,
    testCase => {
      expect(findFewestMovesByBruteForce(testCase)).toBe(moveCount);
    },
  );
});

test.each(['ballast', 'noArrangement'])('%s means that brute force finds no moves', kind => {
  assertForCases(
    result => result.kind === kind,
    8,
    testCase => {
      expect(findFewestMovesByBruteForce(testCase)).toBeNull();
    },
  );
});

test('less ballast than proposed is out of limits in every hold', () => {
  assertForCases(
    result => result.kind === 'ballast',
    20,
    testCase => {
      const { helicopter, flight, result } = testCase;
      const stepKg = DISPLAY_UNITS[helicopter.units].weight.factor;
      const getTotalKg = loads => sumBy(loads, load => load.weightKg);
      const ballastKg = getTotalKg(result.stations) - getTotalKg(flight.stations);
      const lighterLoadings = flight.stations
        .filter(load => getStationKind(load.stationId) === 'hold')
        .flatMap(({ stationId, weightKg }) =>
          range(Math.round(ballastKg / stepKg)).map(index =>
            setWeights(flight.stations, { [stationId]: weightKg + index * stepKg }),
          ),
        );

      expect(lighterLoadings.filter(loads => isInLimits(testCase, loads))).toEqual([]);
    },
  );
});
