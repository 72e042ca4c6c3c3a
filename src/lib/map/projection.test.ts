import fc from 'fast-check';
import { projectToWorld } from './mercator';
import { projectToScreen, unprojectFromScreen } from './projection';
import { clampViewport } from './viewport';

const size = { width: 390, height: 460 };

const createNumberArbitrary = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map(value => value / 1e4);

const coordinatesArbitrary = fc.record({
  latitudeDeg: createNumberArbitrary(-85, 85),
  longitudeDeg: createNumberArbitrary(-179.5, 179.5),
});

const viewArbitrary = fc
  .tuple(coordinatesArbitrary, createNumberArbitrary(0, 12))
  .map(([center, zoom]) => ({
    size,
    viewport: clampViewport({ size, viewport: { ...center, zoom } }),
  }));

test('projects the latitude whose tangent is sinh(π/2) to a quarter of the height', () => {
  const { worldX, worldY } = projectToWorld({ latitudeDeg: 66.51326, longitudeDeg: 90 });

  expect(worldX).toBe(0.75);
  expect(worldY).toBeCloseTo(0.25, 7);
});

test('projects a pole to the edge of the world', () => {
  expect(projectToWorld({ latitudeDeg: -90, longitudeDeg: 0 }).worldY).toBeCloseTo(1, 9);
});

test('projects a position beyond the 180° meridian next to the centre', () => {
  const view = { size, viewport: { latitudeDeg: 0, longitudeDeg: 179.5, zoom: 7 } };

  const point = projectToScreen(view, { latitudeDeg: 0, longitudeDeg: -179.5 });

  expect(point.x).toBeCloseTo(195 + 32768 / 360, 6);
});

test('round-trips a screen point through coordinates', () => {
  const pointArbitrary = fc.record({ x: fc.nat(size.width), y: fc.nat(size.height) });

  fc.assert(
    fc.property(viewArbitrary, pointArbitrary, (view, point) => {
      const result = projectToScreen(view, unprojectFromScreen(view, point));

      expect(result).toEqual({ x: expect.closeTo(point.x, 5), y: expect.closeTo(point.y, 5) });
    }),
  );
});

test('round-trips coordinates through a screen point', () => {
  fc.assert(
    fc.property(viewArbitrary, coordinatesArbitrary, (view, coordinates) => {
      const result = unprojectFromScreen(view, projectToScreen(view, coordinates));

      expect(result.latitudeDeg).toBeCloseTo(coordinates.latitudeDeg, 8);
      expect(result.longitudeDeg).toBeCloseTo(coordinates.longitudeDeg, 8);
    }),
  );
});
