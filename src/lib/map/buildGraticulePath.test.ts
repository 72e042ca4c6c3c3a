import { buildGraticulePath } from './buildGraticulePath';

const bounds = { x: 0, y: 0, width: 200, height: 160 };

test.each([
  ['prime', -17950],
  ['180°', -35950],
])('draws whole degrees around the %s meridian at 100 pt per degree', (_name, originX) => {
  const path = buildGraticulePath({ originX, originY: -17980, worldSizePt: 36000 }, bounds);

  expect(path).toBe('M50.0 0v160M150.0 0v160M0 120.0h200M0 20.0h200');
});
