import fc from 'fast-check';
import { layOutRoute } from './layOutRoute';
import { unprojectFromScreen } from './projection';
import { hasOverlap } from './screenGeometry';

const view = {
  size: { width: 390, height: 460 },
  viewport: { latitudeDeg: 46, longitudeDeg: 8, zoom: 9 },
};

function layOutBetween(from, to) {
  const points = { from: unprojectFromScreen(view, from), to: unprojectFromScreen(view, to) };
  return layOutRoute({ view, points, controlRectangles: [], overscanPt: 0 });
}

test('puts the heading label on the middle of a long leg', () => {
  const { headingLabelCenter } = layOutBetween({ x: 200, y: 402 }, { x: 200, y: 58.5 });

  expect(headingLabelCenter).toEqual({ x: expect.closeTo(200), y: expect.closeTo(230, 0) });
});

test('overlaps no label or marker with another, however short the leg', () => {
  const pointArbitrary = fc.record({
    x: fc.integer({ min: 90, max: 300 }),
    y: fc.integer({ min: 90, max: 370 }),
  });

  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (from, to) => {
      const { occupiedRectangles } = layOutBetween(from, to);

      const labels = occupiedRectangles.filter(({ width, height }) => width > height);
      const overlapping = labels.filter(label =>
        occupiedRectangles.some(other => other !== label && hasOverlap(label, other)),
      );
      expect(overlapping).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('leaves out a marker and its arrowhead beyond the drawing', () => {
  const { markers, arrowheadPath } = layOutBetween({ x: 100, y: 100 }, { x: 5000, y: 100 });

  expect(markers.map(marker => marker.end)).toEqual(['from']);
  expect(arrowheadPath).toBe('');
});

test('draws no line, arrowhead or heading label between identical points', () => {
  expect(layOutBetween({ x: 100, y: 100 }, { x: 100, y: 100 })).toMatchObject({
    line: { path: '' },
    arrowheadPath: '',
    headingLabelCenter: null,
  });
});
