import { projectToScreen, unprojectFromScreen } from './projection';
import {
  clampViewport,
  fitViewportToLeg,
  getWorldViewport,
  MAX_ZOOM,
  zoomViewport,
} from './viewport';

const size = { width: 390, height: 512 };
const targetBounds = { x: 40, y: 100, width: 260, height: 300 };
const viewport = { latitudeDeg: 46, longitudeDeg: 7, zoom: 8 };

const createPoint = (latitudeDeg, longitudeDeg) => ({ latitudeDeg, longitudeDeg });
const createFittedView = (from, to, bounds = targetBounds) => ({
  size,
  viewport: fitViewportToLeg({ from, to, size, targetBounds: bounds }),
});

test('scales the world to the longer side of the view', () => {
  expect(getWorldViewport(size)).toMatchObject({ latitudeDeg: 0, zoom: 1 });
});

test('stops the view at the north edge of the world', () => {
  const clamped = clampViewport({ size, viewport: { ...viewport, latitudeDeg: 89 } });

  const corner = unprojectFromScreen({ size, viewport: clamped }, { x: 0, y: 0 });
  expect(corner.latitudeDeg).toBeCloseTo(85.0511, 4);
});

test('keeps the centre when zooming', () => {
  expect(zoomViewport({ size, viewport }, 1)).toEqual({
    latitudeDeg: expect.closeTo(46, 9),
    longitudeDeg: expect.closeTo(7, 9),
    zoom: 9,
  });
});

test.each([
  [20, MAX_ZOOM],
  [-20, 1],
])('limits zoomChange=%d to zoom %d', (zoomChange, expectedZoom) => {
  expect(zoomViewport({ size, viewport }, zoomChange).zoom).toBe(expectedZoom);
});

describe('fitViewportToLeg', () => {
  test('spans the height of targetBounds with a northbound leg', () => {
    const [from, to] = [createPoint(60, 5), createPoint(61, 5)];

    const view = createFittedView(from, to);

    expect(projectToScreen(view, from)).toEqual({ x: expect.closeTo(170), y: expect.closeTo(400) });
    expect(projectToScreen(view, to)).toEqual({ x: expect.closeTo(170), y: expect.closeTo(100) });
  });

  test('spans the width of targetBounds with a leg over the 180° meridian', () => {
    const [from, to] = [createPoint(0, 179.5), createPoint(0, -179.5)];

    const view = createFittedView(from, to);

    expect(projectToScreen(view, from).x).toBeCloseTo(40);
    expect(projectToScreen(view, to).x).toBeCloseTo(300);
  });

  test('includes the vertex of the great circle', () => {
    const bounds = { ...targetBounds, y: 150, height: 60 };

    const view = createFittedView(createPoint(45, -60), createPoint(45, 60), bounds);

    // tan(vertex latitude) = tan(45°) / cos(60°) = 2.
    expect(projectToScreen(view, createPoint(63.435, 0)).y).toBeCloseTo(bounds.y);
  });

  test('centres identical points in targetBounds', () => {
    const point = createPoint(46, 7);

    const screenPoint = projectToScreen(createFittedView(point, point), point);

    expect(screenPoint).toEqual({ x: expect.closeTo(170), y: expect.closeTo(250) });
  });

  test('returns finite values for antipodal points', () => {
    const view = createFittedView(createPoint(46, 7), createPoint(-46, -173));

    expect(Object.values(view.viewport).every(Number.isFinite)).toBe(true);
  });
});
