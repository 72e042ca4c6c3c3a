import { layOutLabels } from './layOutLabels';

const sion = { kind: 'town', name: 'Sion', x: 100, y: 100 };

const layOutLabelsWith = overrides =>
  layOutLabels({
    landmarks: [sion],
    size: { width: 300, height: 300 },
    reservedRectangles: [],
    routeRectangles: [],
    ...overrides,
  });

test('puts a label to the right of its symbol', () => {
  expect(layOutLabelsWith({})[0].labelOrigin.x).toBeGreaterThan(sion.x);
});

test.each([
  ['the edge of the view', { size: { width: 110, height: 300 } }],
  ['a reserved rectangle', { reservedRectangles: [{ x: 110, y: 0, width: 50, height: 300 }] }],
  ['the route', { routeRectangles: [{ x: 110, y: 96, width: 8, height: 8 }] }],
  [
    'a less important symbol',
    { landmarks: [sion, { kind: 'airport', name: 'LSGS', x: 120, y: 100 }] },
  ],
])('moves a label to the left to avoid %s', (_name, overrides) => {
  const [{ labelBounds }] = layOutLabelsWith(overrides);

  expect(labelBounds.x + labelBounds.width).toBeLessThan(sion.x);
});

test('keeps the more important of two overlapping airfields', () => {
  const airport = { kind: 'airport', name: 'LSGS', x: 100, y: 100 };
  const heliport = { kind: 'heliport', name: 'Hospital', x: 104, y: 100 };

  expect(layOutLabelsWith({ landmarks: [airport, heliport] })).toMatchObject([airport]);
});

test('labels a town without its dot when an airfield covers it', () => {
  const airport = { kind: 'airport', name: 'LSGS', x: 102, y: 100 };

  expect(layOutLabelsWith({ landmarks: [sion, airport] })).toMatchObject([
    { name: 'Sion', hasSymbol: false },
    { name: 'LSGS', hasSymbol: true },
  ]);
});

test('omits a landmark under a reserved rectangle', () => {
  expect(layOutLabelsWith({ reservedRectangles: [{ x: 99, y: 99, width: 2, height: 2 }] })).toEqual(
    [],
  );
});

test('keeps a landmark that the route passes through', () => {
  expect(
    layOutLabelsWith({ routeRectangles: [{ x: 96, y: 0, width: 8, height: 300 }] }),
  ).toHaveLength(1);
});
