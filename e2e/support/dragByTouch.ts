const STEP_COUNT = 10;

/** Drags one finger between two points, given in page coordinates. */
export async function dragByTouch(page, start, end) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [start]);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await dispatchTouch('touchMove', [
      { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
    ]);
  }
  await dispatchTouch('touchEnd', []);
}
