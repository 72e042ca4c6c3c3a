import { dragByTouch } from './dragByTouch';

const SWIPE_DISTANCE = 140;
/** Until the fling that follows a swipe has ended, Chromium turns no tap into a click. */
const FLING_DURATION_MS = 1500;

/** Swipes left from the centre of locator with one finger. */
export async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  await dragByTouch(page, start, { ...start, x: start.x - SWIPE_DISTANCE });
  await page.waitForTimeout(FLING_DURATION_MS);
}
