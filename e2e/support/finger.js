const LONG_PRESS = 600;
const STEPS = 6;

/** Real touches on a page, which Playwright's own API lacks beyond a tap. */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, point) => session.send("Input.dispatchTouchEvent", { type, touchPoints: point ? [point] : [] });
  let at = null;

  const finger = {
    down: (point) => touch("touchStart", (at = point)),
    up: () => touch("touchEnd"),
    async hold(point) {
      await finger.down(point);
      await page.waitForTimeout(LONG_PRESS);
    },
    async slide({ right = 0, down = 0 }) {
      for (let step = 0; step < STEPS; step += 1) {
        await touch("touchMove", (at = { x: at.x + right / STEPS, y: at.y + down / STEPS }));
      }
    },
    async swipe(from, by) {
      await finger.down(from);
      await finger.slide(by);
      await finger.up();
    },
  };
  return finger;
}
