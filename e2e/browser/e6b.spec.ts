import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { buildFlight, buildHelicopter } from '../../dev/samples/buildRecords';
import { getButton, openPreview, openTile, test } from '../support/preview';

const STEP_COUNT = 20;
/** A gesture starts to follow the fingers only once they have moved this far. */
const ACTIVATION_DISTANCE_PT = 16;
/** Open sea, so that no airfield attracts a tap. */
const mapViewport = { latitudeDeg: 40, longitudeDeg: -40, zoom: 8 };

test.beforeEach(async ({ page }) => {
  await openPreview(page, {
    helicopters: [buildHelicopter()],
    flights: [buildFlight()],
    settings: { mapViewport },
  });
  await openTile(page, 'E6B');
  await page.getByTestId('base-map').waitFor();
});

/** Moves one finger along each [start, end] of strokes, and returns the function that lifts them. */
async function moveFingers(page, strokes) {
  const session = await page.context().newCDPSession(page);
  for (const step of range(STEP_COUNT + 1)) {
    const touchPoints = strokes.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await waitForFrame(page);
  }
  await waitForFrame(page);
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function waitForFrame(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Pans or pinches, and waits for the redraw. */
async function moveMap(page, strokes) {
  const drawing = await page.getByTestId('base-map').elementHandle();
  const liftFingers = await moveFingers(page, strokes);
  await liftFingers();
  await drawing.waitForElementState('hidden');
}

async function getMarkerDistancePt(page, end, { x, y }) {
  const box = await page.getByTestId(`marker-${end}`).boundingBox();
  return box ? Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y) : Infinity;
}

async function tapPoint(page, end, { x, y }) {
  await page.touchscreen.tap(x, y);
  await page.getByTestId(`marker-${end}`).waitFor();
}

const PAN_STROKE = [
  { x: 250, y: 320 },
  { x: 190, y: 260 },
];
/** Triples the distance between two fingers, about (120, 200). */
const PINCH_STROKES = [
  [
    { x: 90, y: 200 },
    { x: 30, y: 200 },
  ],
  [
    { x: 150, y: 200 },
    { x: 210, y: 200 },
  ],
];

test('after a pan and a pinch, each point lands under the finger', async ({ page }) => {
  await moveMap(page, [PAN_STROKE]);
  await moveMap(page, PINCH_STROKES);

  await tapPoint(page, 'from', { x: 100, y: 300 });
  await tapPoint(page, 'to', { x: 260, y: 180 });

  await expect.poll(() => getMarkerDistancePt(page, 'from', { x: 100, y: 300 })).toBeLessThan(1);
  await expect.poll(() => getMarkerDistancePt(page, 'to', { x: 260, y: 180 })).toBeLessThan(1);
});

test('a pan moves the map with the finger', async ({ page }) => {
  await tapPoint(page, 'from', { x: 150, y: 250 });

  await moveMap(page, [PAN_STROKE]);

  const distancePt = await getMarkerDistancePt(page, 'from', { x: 90, y: 190 });
  expect(distancePt).toBeLessThan(ACTIVATION_DISTANCE_PT);
});

test('a pinch zooms about the fingers', async ({ page }) => {
  const focalPoint = { x: 120, y: 200 };
  await tapPoint(page, 'from', focalPoint);
  await tapPoint(page, 'to', { x: 120, y: 250 });

  await moveMap(page, PINCH_STROKES);

  expect(await getMarkerDistancePt(page, 'from', focalPoint)).toBeLessThan(4);
  // Less than triple, because a browser recognizes the pinch only partway through the strokes.
  expect(await getMarkerDistancePt(page, 'to', focalPoint)).toBeGreaterThan(75);
});

test('neither a pan nor a pinch sets a point', async ({ page }) => {
  await moveMap(page, [PAN_STROKE]);
  await moveMap(page, PINCH_STROKES);

  await expect(getButton(page, 'Departure, not set')).toBeVisible();
});

test('the map does not jump on any frame when the redraw replaces the transform', async ({
  page,
}) => {
  await tapPoint(page, 'from', { x: 150, y: 250 });
  const liftFingers = await moveFingers(page, [PAN_STROKE]);

  const markerPositions = page.evaluate(async () => {
    const findMarker = () => document.querySelector('[data-testid="marker-from"]');
    const transformedMarker = findMarker();
    const positions = new Set();
    for (let frameCount = 0; frameCount < 10; frameCount += transformedMarker.isConnected ? 0 : 1) {
      const { x, y } = findMarker().getBoundingClientRect();
      positions.add(`${x.toFixed()},${y.toFixed()}`);
      await new Promise(requestAnimationFrame);
    }
    return [...positions];
  });
  await waitForFrame(page);
  await liftFingers();

  expect(await markerPositions).toHaveLength(1);
});

test('a drag moves a point and not the map', async ({ page }) => {
  await tapPoint(page, 'from', { x: 100, y: 300 });
  await tapPoint(page, 'to', { x: 260, y: 180 });

  const liftFingers = await moveFingers(page, [
    [
      { x: 260, y: 180 },
      { x: 180, y: 150 },
    ],
  ]);
  await liftFingers();

  await expect.poll(() => getMarkerDistancePt(page, 'to', { x: 180, y: 150 })).toBeLessThan(1);
  expect(await getMarkerDistancePt(page, 'from', { x: 100, y: 300 })).toBeLessThan(1);
});
