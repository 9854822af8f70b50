const DRAG_STEP_PX = 10;
const FRAME_SECONDS = 1 / 60;

/** Returns the centre of `locator` once it is in view, uncovered and no longer moving. */
export async function getStableCenter(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Drags one finger from `start` by `offset`, rests for `restSeconds`, and ends with `endType`. The
 * events carry their own timestamps, so the velocity does not depend on the machine's load.
 */
export async function dragFinger(
  page,
  start,
  { x: offsetX = 0, y: offsetY = 0 },
  { restSeconds = 0.2, frameSeconds = FRAME_SECONDS, endType = 'touchEnd' } = {},
) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (timestamp += frameSeconds),
    });

  await dispatchTouch('touchStart', [start]);
  const stepCount = Math.ceil(Math.hypot(offsetX, offsetY) / DRAG_STEP_PX);
  for (let step = 1; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    await dispatchTouch('touchMove', [
      { x: start.x + offsetX * fraction, y: start.y + offsetY * fraction },
    ]);
  }
  timestamp += restSeconds;
  await dispatchTouch(endType, []);
  await session.detach();
}

/** The app ignores a second tap at the same point within 450 ms. */
export const waitForDoubleTapWindow = (page) => page.waitForTimeout(500);
