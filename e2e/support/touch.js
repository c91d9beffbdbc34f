const STEP_COUNT = 12;

function interpolatePoint([start, end], fraction, id) {
  const interpolate = (axis) => start[axis] + (end[axis] - start[axis]) * fraction;
  return { id, x: interpolate('x'), y: interpolate('y') };
}

/** Moves one finger along each of paths, `[start, end]` offsets from the centre of locator. */
async function moveTouches(locator, paths) {
  const page = locator.page();
  const box = await locator.boundingBox();
  const toPagePoint = ({ x = 0, y = 0 }) => ({
    x: box.x + box.width / 2 + x,
    y: box.y + box.height / 2 + y,
  });
  const cdpSession = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map((path, id) =>
        interpolatePoint(path.map(toPagePoint), step / STEP_COUNT, id),
      ),
    });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  // Reanimated applies the transform of the last touchMove in the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Drags one finger from the centre of locator by offset, `{x?, y?}`. */
export function dragTouch(locator, offset) {
  return moveTouches(locator, [[{}, offset]]);
}

/** Changes the distance between two fingers around the centre of locator. */
export function pinchTouch(locator, startDistance, endDistance) {
  const buildPath = (sign) => [{ x: (sign * startDistance) / 2 }, { x: (sign * endDistance) / 2 }];
  return moveTouches(locator, [buildPath(-1), buildPath(1)]);
}

/** Taps the centre of locator twice. The second tap goes to whatever is at that point by then. */
export async function doubleTap(locator, intervalMs = 250) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const tapCentre = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await tapCentre();
  await page.waitForTimeout(intervalMs);
  await tapCentre();
}
