import geometryLevels from '../../../assets/map/geometry.json';
import landmarkLevels from '../../../assets/map/landmarks.json';
import { buildMapScene } from './buildMapScene';
import { findAirfieldAt } from './findAirfieldAt';

// Sion's position in OurAirports, at the centre of the view.
const SION = { latitudeDeg: 46.219166, longitudeDeg: 7.326944 };
const view = { size: { width: 400, height: 400 }, viewport: { ...SION, zoom: 8 } };

const createAirfield = (name, x, y) => ({
  name,
  x,
  y,
  labelBounds: { x: x + 6, y: y - 7, width: 60, height: 14 },
});
const scene = {
  view,
  airfields: [createAirfield('NORTH', 100, 100), createAirfield('SOUTH', 100, 130)],
};

test('returns the identifier and position of the airfield, not those of the tap', () => {
  const sionScene = buildMapScene({ mapData: { geometryLevels, landmarkLevels }, view });

  expect(findAirfieldAt(sionScene, { x: 192, y: 210 })).toEqual({
    name: 'LSGS',
    latitudeDeg: expect.closeTo(SION.latitudeDeg, 4),
    longitudeDeg: expect.closeTo(SION.longitudeDeg, 4),
  });
});

test('returns the nearer of two airfields within reach', () => {
  expect(findAirfieldAt(scene, { x: 100, y: 118 }).name).toBe('SOUTH');
});

test('returns the airfield whose label is tapped', () => {
  expect(findAirfieldAt(scene, { x: 160, y: 100 }).name).toBe('NORTH');
});

test('returns null beyond 22 pt from a symbol', () => {
  expect(findAirfieldAt(scene, { x: 77, y: 100 })).toBeNull();
});
