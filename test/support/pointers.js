const STEPS = 8;

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger or a mouse, behind one interface. */
export async function createPointer(page, kind) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const device =
    kind === 'touch'
      ? {
          down: (at) => touch('touchStart', at),
          move: (at) => touch('touchMove', at),
          up: () => touch('touchEnd'),
        }
      : {
          down: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
          move: ({ x, y }) => page.mouse.move(x, y),
          up: () => page.mouse.up(),
        };

  return {
    async hold(locator, milliseconds = 800) {
      await device.down(await centreOf(locator));
      await page.waitForTimeout(milliseconds);
      await device.up();
    },

    tap: (locator) => (kind === 'touch' ? locator.tap() : locator.click()),

    /** Drags to another control, or by `[dx, dy]`. `meanwhile` runs before letting go. */
    async drag(locator, target, meanwhile) {
      const from = await centreOf(locator);
      const to = Array.isArray(target)
        ? { x: from.x + target[0], y: from.y + target[1] }
        : await centreOf(target);
      await device.down(from);
      for (let step = 1; step <= STEPS; step += 1) {
        await device.move({
          x: from.x + ((to.x - from.x) * step) / STEPS,
          y: from.y + ((to.y - from.y) * step) / STEPS,
        });
      }
      await meanwhile?.();
      await device.up();
    },

    async pinch(locator, from, to) {
      const { x, y } = await centreOf(locator);
      const fingers = (gap) => [-1, 1].map((side, id) => ({ id, x: x + (side * gap) / 2, y }));
      await touch('touchStart', ...fingers(from));
      for (let step = 1; step <= 2 * STEPS; step += 1)
        await touch('touchMove', ...fingers(from + ((to - from) * step) / (2 * STEPS)));
      await touch('touchEnd');
    },
  };
}
