import { buildLoads } from '../../../../dev/samples/buildRecords';
import { FORWARD_CG_FLIGHT, FORWARD_CG_HELICOPTER } from '../../../../dev/samples/forwardCgExample';
import { evaluateCase } from '../../../../dev/testing/evaluateCase';
import { evaluateFlight } from '../evaluateFlight';
import { findBalancedLoading } from './findBalancedLoading';

function evaluateExample(extraLoadsKg = {}) {
  const stations = [...FORWARD_CG_FLIGHT.stations, ...buildLoads(extraLoadsKg)];
  return evaluateFlight(FORWARD_CG_HELICOPTER, { ...FORWARD_CG_FLIGHT, stations });
}

function createFullCabin(weightKg) {
  const seatIds = [
    'pilot',
    'frontLeft',
    'rearRight',
    'rearInnerRight',
    'rearInnerLeft',
    'rearLeft',
  ];
  return Object.fromEntries(seatIds.map(stationId => [stationId, weightKg]));
}

describe('six people and 420 kg of fuel, of which 320 kg is burned', () => {
  test('are in at take-off and too far forward at landing', () => {
    const { takeoff, landing } = evaluateExample().weightBalance.internal;

    expect(takeoff).toMatchObject({
      weightKg: 2240,
      cgLongM: expect.closeTo(3.21, 3),
      longitudinalExcess: null,
    });
    expect(landing).toMatchObject({
      weightKg: 1920,
      cgLongM: expect.closeTo(3.166, 3),
      longitudinalExcess: { limit: 'forward' },
    });
  });

  test('need 6 kg of ballast in the rear hold', () => {
    expect(findBalancedLoading(evaluateExample())).toMatchObject({
      instructions: ['Add 6 kg of ballast to Rear hold'],
      mustRemoveBallast: false,
    });
  });

  test('need no ballast when 10 kg can move from the left hold to the rear hold', () => {
    expect(findBalancedLoading(evaluateExample({ leftHold: 10 })).instructions).toEqual([
      'Move Left hold (10 kg) to Rear hold',
    ]);
  });

  test('have their baggage put together when one bag is not enough', () => {
    const proposal = findBalancedLoading(evaluateExample({ leftHold: 4, rearHold: 3 }));

    expect(proposal.instructions).toEqual(['Move Left hold (4 kg) to Rear hold']);
  });

  test('get no proposal above the gross weight', () => {
    expect(findBalancedLoading(evaluateExample({ leftHold: 11 }))).toEqual({ kind: 'overweight' });
  });
});

test('proposes nothing while the CG is in', () => {
  expect(findBalancedLoading(evaluateCase())).toBeNull();
});

test('proposes nothing for the aft CG of a helicopter without a pilot', () => {
  expect(findBalancedLoading(evaluateCase({ loadsKg: {} }))).toBeNull();
});

test('finds no arrangement when the ballast would exceed the gross weight', () => {
  const evaluation = evaluateCase({ loadsKg: createFullCabin(120) });

  expect(findBalancedLoading(evaluation)).toEqual({ kind: 'noArrangement' });
});

test('finds no arrangement when the ballast would exceed the IGE limit', () => {
  const flight = { ...FORWARD_CG_FLIGHT, pressureAltitudeFt: 14000, oatC: 20 };

  expect(findBalancedLoading(evaluateFlight(FORWARD_CG_HELICOPTER, flight))).toEqual({
    kind: 'noArrangement',
  });
});

test('says when ballast must come out once the passengers are off', () => {
  const evaluation = evaluateCase({
    loadsKg: { ...createFullCabin(118), pilot: 60 },
    fuelTakeoffKg: 150,
    fuelBurnKg: 50,
  });

  expect(findBalancedLoading(evaluation)).toMatchObject({
    kind: 'ballast',
    mustRemoveBallast: true,
  });
});

describe('with an aft CG and one rear passenger', () => {
  function getInstructions(frontFloorKg) {
    const evaluation = evaluateCase({
      helicopter: { basicEmptyArmLongM: 3.67 },
      loadsKg: { pilot: 60, rearLeft: 70, frontFloor: frontFloorKg },
    });
    return findBalancedLoading(evaluation).instructions;
  }

  test('moves the passenger to the front seat', () => {
    expect(getInstructions(0)).toEqual(['Move Rear left (70 kg) to Front passenger']);
  });

  test('does not seat the passenger above freight on the front floor', () => {
    expect(getInstructions(1)).toEqual([expect.stringMatching(/ballast to Front left floor$/)]);
  });
});
