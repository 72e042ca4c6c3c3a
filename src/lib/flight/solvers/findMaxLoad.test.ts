import { range } from 'es-toolkit';
import fc from 'fast-check';
import { FORWARD_CG_FLIGHT, FORWARD_CG_HELICOPTER } from '../../../../dev/samples/forwardCgExample';
import { evaluateCase, SWING_HOOK } from '../../../../dev/testing/evaluateCase';
import { evaluationArbitrary } from '../../../../dev/testing/loadingArbitraries';
import { getCargoHook } from '../../aircraft/stations';
import { DISPLAY_UNITS } from '../../units/displayUnits';
import { getFuelUnits } from '../../weightBalance/fuelUnits';
import { updateStationLoad } from '../../weightBalance/loadedStations';
import { evaluateFlight } from '../evaluateFlight';
import { isViolation } from '../finding';
import { describeMaxLoad, listAssumptions } from './describeMaxLoad';
import { findMaxLoad } from './findMaxLoad';

/** targetId is fuel, hook or a station id. */
function getTarget({ helicopter, weightBalance }, targetId) {
  const station = weightBalance.stations.find(({ stationId }) => stationId === targetId);
  return station
    ? { kind: 'station', station }
    : { kind: targetId, hook: getCargoHook(helicopter) };
}

function describeMax(evaluation, targetId, unit = DISPLAY_UNITS.metric.weight) {
  return describeMaxLoad(findMaxLoad(evaluation, getTarget(evaluation, targetId), unit), unit);
}

describe('a 900 kg load on the swing of a 1,585 kg helicopter', () => {
  const LIFT = {
    helicopter: { basicEmptyWeightKg: 1300, basicEmptyArmLongM: 3.53, ...SWING_HOOK },
    hookLoadKg: 900,
    fuelTakeoffKg: 200,
    fuelBurnKg: 0,
  };
  const HIGH_LIFT = { ...LIFT, pressureAltitudeFt: 6000, oatC: 20 };

  test('is limited to 879 kg at 6,000 ft and +20 °C', () => {
    expect(describeMax(evaluateCase(HIGH_LIFT), 'hook')).toEqual(['Up to 879 kg · OGE hover']);
  });

  test.each([
    ['hook', 'Up to 879 kg · OGE hover'],
    ['fuel', 'Up to 179 kg · OGE hover'],
  ])('keeps the OGE limit for the %s when the flight selects IGE', (targetId, expectedText) => {
    const evaluation = evaluateCase({ ...HIGH_LIFT, hoverLimitType: 'ige' });

    expect(describeMax(evaluation, targetId)).toEqual([expectedText]);
  });

  test('is limited to 750 kg on a sling', () => {
    const helicopter = { ...LIFT.helicopter, cargoHook: 'sling' };

    expect(describeMax(evaluateCase({ ...LIFT, helicopter }), 'hook')).toEqual([
      'Up to 750 kg · hook limit',
    ]);
  });

  test('is excluded by the dual front seat', () => {
    const helicopter = { ...LIFT.helicopter, frontSeatLayout: 'dual' };

    expect(describeMax(evaluateCase({ ...LIFT, helicopter }), 'hook')).toEqual([
      'No amount here is in limits · dual front seat',
    ]);
  });
});

test('gives a minimum where weight brings the CG back in', () => {
  const evaluation = evaluateFlight(FORWARD_CG_HELICOPTER, FORWARD_CG_FLIGHT);

  expect(describeMax(evaluation, 'rearHold')).toEqual([
    'Up to 10 kg · gross weight',
    'At least 6 kg · forward CG',
  ]);
});

test.each([
  ['metric', 'weight', '427 kg'],
  ['metric', 'volume', '540 L'],
  ['metric', 'percent', '100 %'],
  ['imperial', 'weight', '941 lb'],
  ['imperial', 'volume', '142.7 US gal'],
])('a full tank in %s %s is %s', (units, measure, expectedQuantity) => {
  const evaluation = evaluateCase({ helicopter: { units } });
  const unit = getFuelUnits(evaluation.helicopter)[measure];

  expect(describeMax(evaluation, 'fuel', unit)).toEqual([`Up to ${expectedQuantity} · full tank`]);
});

test('finds no fuel load when the burn exceeds what the helicopter can take', () => {
  const evaluation = evaluateCase({ loadsKg: { pilot: 85, rearFloor: 300 }, fuelBurnKg: 430 });

  expect(findMaxLoad(evaluation, { kind: 'fuel' })).toEqual({
    kind: 'noLoad',
    limit: 'requiredFuel',
  });
});

test('gives no maximum when the hover is out of chart', () => {
  const evaluation = evaluateCase({ pressureAltitudeFt: 8000, oatC: 35 });

  expect(describeMax(evaluation, 'rearHold')).toEqual(['No maximum: hover is out of chart']);
});

test('finds the maximum beyond a gap that the heavy landing limits leave', () => {
  // Landing is 2,240 kg with 215 kg·m to the right: inside 0.14 m up to 10 kg, inside 0.08 m from 56.
  const evaluation = evaluateCase({
    helicopter: {
      basicEmptyWeightKg: 2000,
      basicEmptyArmLongM: 3.45,
      basicEmptyArmLatM: 0.0895,
      hasIncreasedGrossWeight: true,
    },
    loadsKg: { pilot: 100 },
    fuelTakeoffKg: 170,
    fuelBurnKg: 30,
  });

  expect(describeMax(evaluation, 'leftHold')).toEqual([
    'Up to 100 kg · gross weight',
    'At least 56 kg · lateral CG',
  ]);
});

test.each([
  ['rearHold', 'Assumes no pilot and no fuel on board'],
  ['pilot', 'Assumes no fuel on board'],
  ['fuel', 'Assumes no pilot on board'],
])('the maximum for %s on an empty flight says "%s"', (targetId, expectedText) => {
  const evaluation = evaluateCase({ loadsKg: {}, fuelTakeoffKg: 0, fuelBurnKg: 0 });

  expect(listAssumptions(evaluation, getTarget(evaluation, targetId))).toEqual([expectedText]);
});

describe('compared with evaluateFlight', () => {
  const caseArbitrary = evaluationArbitrary.chain(evaluation => {
    const stationIds = evaluation.weightBalance.stations.map(({ stationId }) => stationId);
    const stepKg = DISPLAY_UNITS[evaluation.helicopter.units].weight.factor;
    return fc.oneof(fc.constantFrom('fuel', 'hook'), fc.constantFrom(...stationIds)).map(id => {
      const target = getTarget(evaluation, id);
      return { evaluation, target, stepKg, result: findMaxLoad(evaluation, target) };
    });
  });
  const foundCaseArbitrary = caseArbitrary.filter(({ result }) => result.kind === 'found');

  function getChanges(flight, { kind, station }, weightKg) {
    if (kind === 'station') {
      return { stations: updateStationLoad(flight.stations, station, { weightKg }) };
    }
    return kind === 'fuel' ? { fuelTakeoffKg: weightKg } : { hookLoadKg: weightKg };
  }

  function listExceededLimits({ evaluation: { helicopter, flight }, target }, loadKg) {
    const { findings, performance } = evaluateFlight(helicopter, {
      ...flight,
      ...getChanges(flight, target, loadKg),
    });
    const { weightKg, chartLimitKg } = performance.results.ogeMaxKg;
    const isOverSelectedOge = flight.hoverLimitType === 'oge' && weightKg > chartLimitKg + 1e-9;
    return findings
      .filter(finding => isViolation(finding) && finding.kind !== 'noPilot')
      .map(({ kind, message }) => (kind === 'envelopeExit' ? /far (\w+)/.exec(message)[1] : kind))
      .concat(isOverSelectedOge ? 'ogeHover' : []);
  }

  test('the maximum is inside every limit', () => {
    fc.assert(
      fc.property(foundCaseArbitrary, testCase => {
        expect(listExceededLimits(testCase, testCase.result.max.loadKg)).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  test('one more kg or lb exceeds the governing limit', () => {
    fc.assert(
      fc.property(foundCaseArbitrary, testCase => {
        const { loadKg, limit } = testCase.result.max;
        // The tank check allows 1 L for rounding, which is more than 1 lb.
        const stepKg = limit === 'tankCapacity' ? 1 : testCase.stepKg;

        expect(listExceededLimits(testCase, loadKg + stepKg)).toContain(limit);
      }),
      { numRuns: 500 },
    );
  });

  test('the minimum is inside every limit, and one less kg or lb is not', () => {
    fc.assert(
      fc.property(
        foundCaseArbitrary.filter(({ result }) => result.min !== null),
        testCase => {
          const { loadKg, limit } = testCase.result.min;

          expect(listExceededLimits(testCase, loadKg)).toEqual([]);
          expect(listExceededLimits(testCase, loadKg - testCase.stepKg)).toContain(limit);
        },
      ),
    );
  });

  test('no load is inside when none is found', () => {
    fc.assert(
      fc.property(
        caseArbitrary.filter(({ result }) => result.kind === 'noLoad'),
        testCase => {
          const loadsKg = range(1, 900, 3).map(index => index * testCase.stepKg);
          const isInside = loadKg => listExceededLimits(testCase, loadKg).length === 0;

          expect(loadsKg.find(isInside)).toBeUndefined();
        },
      ),
      { numRuns: 30 },
    );
  });
});
