import fc from 'fast-check';
import {
  addPan,
  addPinch,
  applyGestureTransform,
  getGestureLimits,
  IDENTITY_TRANSFORM,
} from './gestureTransform';
import { projectToScreen, unprojectFromScreen } from './projection';
import { MAX_ZOOM } from './viewport';

const size = { width: 400, height: 512 };
const view = { size, viewport: { latitudeDeg: -17, longitudeDeg: 179.8, zoom: 7 } };
const limits = getGestureLimits(view);

const pointArbitrary = fc.record({ x: fc.nat(size.width), y: fc.nat(size.height) });
const changeArbitrary = fc.integer({ min: -400, max: 400 });
const panArbitrary = fc.record({ changeX: changeArbitrary, changeY: changeArbitrary });
const scaleChangeArbitrary = fc.integer({ min: 5, max: 100 }).map(value => value / 10);

/** Returns where the position under point is drawn after the gesture. */
function getRedrawnPoint(point, transform) {
  const viewport = applyGestureTransform(view, transform);
  return projectToScreen({ size, viewport }, unprojectFromScreen(view, point));
}

test('keeps a position under the fingers through a pan and any pinches', () => {
  const pinchesArbitrary = fc.array(scaleChangeArbitrary, { maxLength: 3 });

  fc.assert(
    fc.property(pointArbitrary, panArbitrary, pinchesArbitrary, (start, pan, scaleChanges) => {
      const focalX = start.x + pan.changeX;
      const focalY = start.y + pan.changeY;

      const transform = scaleChanges.reduce(
        (result, scaleChange) => addPinch(result, { scaleChange, focalX, focalY }, limits),
        addPan(IDENTITY_TRANSFORM, pan, limits),
      );

      expect(getRedrawnPoint(start, transform)).toEqual({
        x: expect.closeTo(focalX, 4),
        y: expect.closeTo(focalY, 4),
      });
    }),
  );
});

test('adds one zoom level for a scale of 2', () => {
  expect(applyGestureTransform(view, { ...IDENTITY_TRANSFORM, scale: 2 }).zoom).toBe(8);
});

test.each([
  [1e6, 2 ** (MAX_ZOOM - 7)],
  [1e-6, 1 / 64],
])('limits scaleChange=%d to the zoom range', (scaleChange, expectedScale) => {
  const { scale } = addPinch(IDENTITY_TRANSFORM, { scaleChange, focalX: 0, focalY: 0 }, limits);

  expect(scale).toBe(expectedScale);
});

test.each([
  [1000, 256],
  [-1000, -256],
])('stops changeY=%d at the edge of a 1,024 pt world', (changeY, expectedTranslateY) => {
  const worldLimits = getGestureLimits({
    size,
    viewport: { latitudeDeg: 0, longitudeDeg: 0, zoom: 2 },
  });

  const { translateY } = addPan(IDENTITY_TRANSFORM, { changeX: 0, changeY }, worldLimits);

  expect(translateY).toBe(expectedTranslateY);
});
