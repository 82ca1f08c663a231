const MOVE_STEP_COUNT = 8;

/** Puts a finger on the centre of `locator`, using touch input that the browser can scroll with. */
export async function startTouch(locator) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = await locator.boundingBox();
  let position = { x: x + width / 2, y: y + height / 2 };

  function dispatchTouch(type, touchPoints = []) {
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** An omitted coordinate stays as it is. */
  async function moveTo(target) {
    const start = position;
    position = { ...start, ...target };
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      await dispatchTouch('touchMove', [
        {
          x: start.x + (position.x - start.x) * fraction,
          y: start.y + (position.y - start.y) * fraction,
        },
      ]);
    }
  }

  // Awaiting the touch start before the first move could turn a swipe into a long press.
  const touchStart = dispatchTouch('touchStart', [position]);
  return {
    moveTo,
    release: () => touchStart.then(() => dispatchTouch('touchEnd')),
    cancel: () => touchStart.then(() => dispatchTouch('touchCancel')),
  };
}
