import { pairs, range } from 'd3-array';
import { buildHelicopter } from '../../../dev/samples/buildRecords';
import { getExternalEnvelope, getInternalEnvelope } from '../aircraft/envelopes';
import { KG_PER_LB } from '../units/displayUnits';
import { evaluateLoadState, isInsideEnvelope } from './loadState';

const increasedHelicopter = buildHelicopter({ hasIncreasedGrossWeight: true });
const standardEnvelope = getInternalEnvelope(buildHelicopter(), false);
const increasedEnvelope = getInternalEnvelope(increasedHelicopter, false);

function evaluatePoint(envelope, { weightKg, cgLongM = 3.35, cgLatM = 0, phase = 'takeoff' }) {
  return evaluateLoadState(
    { weightKg, momentLongKgM: weightKg * cgLongM, momentLatKgM: weightKg * cgLatM },
    envelope,
    phase,
  );
}

/** Returns each vertex and nine points along each edge. */
function sampleEdges(vertices) {
  return pairs(vertices).flatMap(([[startKg, startM], [endKg, endM]]) =>
    range(11).map(index => ({
      weightKg: startKg + ((endKg - startKg) * index) / 10,
      cgLongM: startM + ((endM - startM) * index) / 10,
    })),
  );
}

// The vertices are [weightKg, armM], from the flight manual section named in source.
describe.each([
  {
    source: '2.2',
    envelope: standardEnvelope,
    maxWeightKg: 2250,
    forward: [
      [1200, 3.17],
      [2000, 3.17],
      [2250, 3.21],
    ],
    aft: [
      [1200, 3.5],
      [1750, 3.49],
      [2250, 3.425],
    ],
  },
  {
    source: 'SUP.28',
    envelope: increasedEnvelope,
    maxWeightKg: 2370,
    forward: [
      [1200, 3.17],
      [2000, 3.17],
      [2370, 3.23],
    ],
    aft: [
      [1200, 3.5],
      [1750, 3.49],
      [2370, 3.407],
    ],
  },
  {
    source: 'SUP.13',
    envelope: getExternalEnvelope(buildHelicopter()),
    maxWeightKg: 2800,
    forward: [
      [1200, 3.17],
      [2000, 3.17],
      [2800, 3.29],
    ],
    aft: [
      [1200, 3.497],
      [2800, 3.43],
    ],
  },
])('the envelope of $source', ({ envelope, maxWeightKg, forward, aft }) => {
  test('contains every vertex and edge', () => {
    const points = [...sampleEdges(forward), ...sampleEdges(aft)];

    expect(points.filter(point => !isInsideEnvelope(evaluatePoint(envelope, point)))).toEqual([]);
  });

  test.each([
    ['forward', forward, -0.001],
    ['aft', aft, 0.001],
  ])('excludes 1 mm beyond the %s side', (limit, vertices, offsetM) => {
    for (const { weightKg, cgLongM } of sampleEdges(vertices)) {
      const state = evaluatePoint(envelope, { weightKg, cgLongM: cgLongM + offsetM });

      expect(state.longitudinalExcess).toEqual({ limit, excessM: expect.closeTo(0.001, 9) });
    }
  });

  test.each([
    ['maxWeight', maxWeightKg + 1],
    ['minWeight', 1199],
  ])('excludes 1 kg beyond %s', (limit, weightKg) => {
    expect(evaluatePoint(envelope, { weightKg }).weightExcess).toEqual({ limit, excessKg: 1 });
  });

  test.each([
    [-0.181, 'left'],
    [-0.18, undefined],
    [0.14, undefined],
    [0.141, 'right'],
  ])('finds that cgLatM=%d exceeds %s', (cgLatM, expectedLimit) => {
    expect(evaluatePoint(envelope, { weightKg: maxWeightKg, cgLatM }).lateralExcess?.limit).toBe(
      expectedLimit,
    );
  });
});

test('does not report an excess weight as a CG excess too', () => {
  expect(
    evaluatePoint(standardEnvelope, { weightKg: 2600, cgLongM: 3.21 }).longitudinalExcess,
  ).toBeNull();
});

test.each([
  [4961, true],
  [4962, false],
])(
  'uses the printed lb limit for an imperial helicopter: %d lb inside is %s',
  (weightLb, expected) => {
    const envelope = getInternalEnvelope(buildHelicopter({ units: 'imperial' }), false);

    expect(isInsideEnvelope(evaluatePoint(envelope, { weightKg: weightLb * KG_PER_LB }))).toBe(
      expected,
    );
  },
);

test.each([
  [2250, 0.081, true],
  [2251, 0.08, true],
  [2251, 0.081, false],
  [2251, -0.081, false],
])('a landing at %d kg with cgLatM=%d inside is %s', (weightKg, cgLatM, expected) => {
  expect(
    isInsideEnvelope(evaluatePoint(increasedEnvelope, { weightKg, cgLatM, phase: 'landing' })),
  ).toBe(expected);
});

test('limits the internal weight of a 2,370 kg helicopter to 2,250 kg with a hook load', () => {
  expect(getInternalEnvelope(increasedHelicopter, true).maxWeightKg).toBe(2250);
});

test('gives a finite CG outside the envelope for a weight of 0', () => {
  expect(evaluatePoint(standardEnvelope, { weightKg: 0 })).toMatchObject({
    cgLongM: 0,
    longitudinalExcess: { limit: 'forward' },
  });
});
