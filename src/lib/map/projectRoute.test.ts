import { minBy } from 'es-toolkit';
import { unprojectFromScreen } from './projection';
import { projectRoute } from './projectRoute';

const createPoint = (latitudeDeg, longitudeDeg) => ({ latitudeDeg, longitudeDeg });
const createView = (latitudeDeg, longitudeDeg, ptPerDeg) => ({
  size: { width: 400, height: 400 },
  viewport: { latitudeDeg, longitudeDeg, zoom: Math.log2((360 * ptPerDeg) / 256) },
});

test('draws a leg over the 180° meridian as one short line', () => {
  const view = createView(0, 180, 100);

  const route = projectRoute({ view, from: createPoint(0, 179.5), to: createPoint(0, -179.5) });

  expect(route.path).toBe('M150.0 200.0L250.0 200.0');
});

test('runs the path from one marker to the other', () => {
  const view = createView(60.7, 6, 100);

  const { path, from, to } = projectRoute({
    view,
    from: createPoint(60.29, 5.22),
    to: createPoint(61.16, 7.14),
  });

  const values = path.match(/[\d.]+/g).map(Number);
  const expectedValues = [from.x, from.y, to.x, to.y].map(value => expect.closeTo(value, 1));
  expect([...values.slice(0, 2), ...values.slice(-2)]).toEqual(expectedValues);
});

test('curves through the vertex of the great circle', () => {
  const view = createView(50, 0, 3);

  const { samples } = projectRoute({ view, from: createPoint(45, -60), to: createPoint(45, 60) });

  // tan(vertex latitude) = tan(45°) / cos(60°) = 2.
  const vertex = minBy(samples, sample => sample.y);
  expect(unprojectFromScreen(view, vertex).latitudeDeg).toBeCloseTo(63.4, 0);
});

describe('a leg that leaves the view', () => {
  const leg = { from: createPoint(0, 0), to: createPoint(0, 90), overscanPt: 50 };

  test('is clipped at the overscan', () => {
    expect(projectRoute({ ...leg, view: createView(0, 0, 100) }).path).toBe(
      'M200.0 200.0L450.0 200.0',
    );
  });

  test('has its label anchor in the middle of the visible part', () => {
    const { labelAnchor } = projectRoute({ ...leg, view: createView(0, 0, 100) });

    expect(Math.abs(labelAnchor.x - 300)).toBeLessThan(8);
  });

  test('has no path or label anchor when no part is visible', () => {
    expect(projectRoute({ ...leg, view: createView(40, 0, 100) })).toMatchObject({
      path: '',
      labelAnchor: null,
    });
  });
});

test('draws no line between antipodal points', () => {
  const route = projectRoute({
    view: createView(46, 7, 3),
    from: createPoint(46, 7),
    to: createPoint(-46, -173),
  });

  expect(route.path).toBe('');
});

test.each([
  ['to', createPoint(-90, 0)],
  ['over', createPoint(-80, 180)],
])('has only finite numbers in a path %s a pole', (_name, to) => {
  const route = projectRoute({ view: createView(-60, 0, 2), from: createPoint(-80, 0), to });

  expect(route.path).toMatch(/^M[-\d. LM]+$/);
});
