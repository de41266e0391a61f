const STEPS = 8;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const along = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** A finger or a mouse, behind one interface. */
export async function createPointer(page, kind) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const mouse = (type, at) =>
    devtools.send('Input.dispatchMouseEvent', {
      type,
      ...at,
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
    });
  const device =
    kind === 'touch'
      ? {
          down: (at) => touch('touchStart', at),
          move: (at) => touch('touchMove', at),
          up: () => touch('touchEnd'),
        }
      : {
          down: (at) => mouse('mousePressed', at),
          move: (at) => mouse('mouseMoved', at),
          up: (at) => mouse('mouseReleased', at),
        };

  /** A point, or the middle of a control once it has stopped moving and can take a touch. */
  async function aim(target) {
    if ('x' in target) return target;
    await target.hover();
    return centreOf(target);
  }

  return {
    tap: (locator) => (kind === 'touch' ? locator.tap() : locator.click()),

    /** The second tap is not held up by the work that the first one causes. */
    async doubleTap(locator, gap) {
      const at = await aim(locator);
      const tap = () => Promise.all([device.down(at), device.up(at)]);
      await Promise.all([tap(), new Promise((resolve) => setTimeout(resolve, gap)).then(tap)]);
    },

    async hold(locator, milliseconds = 800) {
      const at = await aim(locator);
      await device.down(at);
      await page.waitForTimeout(milliseconds);
      await device.up(at);
    },

    /** Drags to another control, or by `[dx, dy]`, after holding for `hold` ms. `meanwhile` runs before letting go. */
    async drag(start, target, { hold = 0, steps = STEPS, meanwhile } = {}) {
      const from = await aim(start);
      const to = Array.isArray(target)
        ? { x: from.x + target[0], y: from.y + target[1] }
        : await centreOf(target);
      await device.down(from);
      if (hold) await page.waitForTimeout(hold);
      for (let step = 1; step <= steps; step += 1) await device.move(along(from, to, step / steps));
      await meanwhile?.();
      await device.up(to);
    },

    /** A drag that slows to a stop over half a second, and lets go at once. */
    async glide(start, target) {
      const [from, to] = [await aim(start), await centreOf(target)];
      await device.down(from);
      for (let step = 1; step <= 30; step += 1)
        await device.move(along(from, to, 1 - (1 - step / 30) ** 2));
      await device.up(to);
    },

    /** A drag whose last stretch and release come at once, however busy the machine is. */
    async swipe(start, [dx, dy]) {
      const from = await aim(start);
      const to = { x: from.x + dx, y: from.y + dy };
      await device.down(from);
      for (const distance of [20, 40, 60])
        await device.move(along(from, to, distance / Math.hypot(dx, dy)));
      await Promise.all([device.move(to), device.up(to)]);
    },

    /** Puts a second finger down beside the first, and moves it away. */
    async addFinger(first, { x, y }) {
      for (const away of [0, 20, 40])
        await touch(
          away ? 'touchMove' : 'touchStart',
          { id: 0, ...first },
          { id: 1, x, y: y - away },
        );
    },

    /** Spreads two fingers from one gap to another, while their middle moves by `[dx, dy]`. */
    async pinch(start, from, to, { by: [dx, dy] = [0, 0], steps = 2 * STEPS } = {}) {
      const centre = await aim(start);
      const fingers = (share) =>
        [-1, 1].map((side, id) => ({
          id,
          x: centre.x + dx * share + (side * (from + (to - from) * share)) / 2,
          y: centre.y + dy * share,
        }));
      await touch('touchStart', ...fingers(0));
      for (let step = 1; step <= steps; step += 1)
        await touch('touchMove', ...fingers(step / steps));
      await touch('touchEnd');
    },
  };
}
