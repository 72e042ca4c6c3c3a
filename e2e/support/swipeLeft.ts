const SWIPE_DISTANCE = 140;
const STEP_COUNT = 10;

/** Swipes left from the centre of locator with one finger. */
export async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = step => [
    { x: x + width / 2 - (SWIPE_DISTANCE * step) / STEP_COUNT, y: y + height / 2 },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
