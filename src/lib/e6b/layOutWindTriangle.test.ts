import { layOutWindTriangle } from './layOutWindTriangle';

const size = { width: 228, height: 228 };

test('draws a north wind on an easterly track straight down, to scale', () => {
  const results = { trueHeadingDeg: 60, trueTrackDeg: 90, groundSpeedKt: 50 * Math.sqrt(3) };

  const { start, airEnd, groundEnd } = layOutWindTriangle(results, 100, size);

  expect(groundEnd).toEqual({ x: expect.closeTo(airEnd.x), y: expect.closeTo(start.y) });
  expect((groundEnd.y - airEnd.y) / (groundEnd.x - start.x)).toBeCloseTo(1 / Math.sqrt(3));
});

test('centres a triangle without area', () => {
  const results = { trueHeadingDeg: 0, trueTrackDeg: 0, groundSpeedKt: 100 };

  const { start, groundEnd } = layOutWindTriangle(results, 100, size);

  expect([start, groundEnd]).toEqual([
    { x: 114, y: 214 },
    { x: 114, y: 14 },
  ]);
});
