import fc from 'fast-check';
import {
  addPan,
  addPinch,
  getFrameViewport,
  getGestureLimits,
  getGestureTransform,
} from './gestureTransform';
import { getWorldFrame, projectToScreen, unprojectFromScreen } from './projection';
import { MAX_ZOOM } from './viewport';

const size = { width: 400, height: 512 };
const view = { size, viewport: { latitudeDeg: -17, longitudeDeg: 179.8, zoom: 7 } };
const drawnFrame = getWorldFrame(view);
const limits = getGestureLimits(size);

const changeArbitrary = fc.integer({ min: -400, max: 400 });

/** A pan from start to end, then pinches about end, and the frame that they lead to. */
const gestureArbitrary = fc
  .record({
    start: fc.record({ x: fc.nat(size.width), y: fc.nat(size.height) }),
    pan: fc.record({ changeX: changeArbitrary, changeY: changeArbitrary }),
    scaleChanges: fc.array(
      fc.integer({ min: 5, max: 100 }).map(value => value / 10),
      { maxLength: 3 },
    ),
  })
  .map(({ start, pan, scaleChanges }) => {
    const end = { x: start.x + pan.changeX, y: start.y + pan.changeY };
    const frame = scaleChanges.reduce(
      (result, scaleChange) =>
        addPinch(result, { scaleChange, focalX: end.x, focalY: end.y }, limits),
      addPan(drawnFrame, pan, limits),
    );
    return { start, end, frame };
  });

function matchPoint({ x, y }) {
  return { x: expect.closeTo(x, 4), y: expect.closeTo(y, 4) };
}

test('the transform keeps a position under the fingers', () => {
  fc.assert(
    fc.property(gestureArbitrary, ({ start, end, frame }) => {
      const { translateX, translateY, scale } = getGestureTransform(drawnFrame, frame, size);

      expect({
        x: 200 + (start.x - 200) * scale + translateX,
        y: 256 + (start.y - 256) * scale + translateY,
      }).toEqual(matchPoint(end));
    }),
  );
});

test('the redraw keeps a position under the fingers', () => {
  fc.assert(
    fc.property(gestureArbitrary, ({ start, end, frame }) => {
      const redrawnView = { size, viewport: getFrameViewport(frame, size) };

      expect(projectToScreen(redrawnView, unprojectFromScreen(view, start))).toEqual(
        matchPoint(end),
      );
    }),
  );
});

test('the redraw needs no transform, also after crossing the 180° meridian', () => {
  fc.assert(
    fc.property(gestureArbitrary, ({ frame }) => {
      const redrawnFrame = getWorldFrame({ size, viewport: getFrameViewport(frame, size) });

      expect(getGestureTransform(redrawnFrame, frame, size)).toEqual({
        translateX: expect.closeTo(0, 4),
        translateY: expect.closeTo(0, 4),
        scale: expect.closeTo(1, 8),
      });
    }),
  );
});

test.each([
  [2, 8],
  [1e6, MAX_ZOOM],
  [1e-6, 1],
])('scaleChange=%d leads from zoom 7 to zoom %d', (scaleChange, expectedZoom) => {
  const { worldSizePt } = addPinch(drawnFrame, { scaleChange, focalX: 0, focalY: 0 }, limits);

  expect(worldSizePt).toBe(256 * 2 ** expectedZoom);
});

test.each([
  [1000, 0],
  [-1000, -512],
])('stops changeY=%d at the edge of a 1,024 pt world', (changeY, expectedOriginY) => {
  const frame = { originX: 0, originY: -256, worldSizePt: 1024 };

  expect(addPan(frame, { changeX: 0, changeY }, limits).originY).toBe(expectedOriginY);
});
