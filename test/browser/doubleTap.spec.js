import { expect, test } from '../support/browser';
import { plainFiles, shades } from '../support/pictures';
import { centreOf, createPointer } from '../support/pointers';
import { tour } from '../support/tour';

const GAPS = [60, 150, 250, 350];
/** Each quick tap on these is meant to count. The photo library stands outside the app. */
const TAPPED_ONCE = /^(Next|Rotate|From this computer|Add \d+)$/;

/** Runs in the page: counts the touches that land on anything but the shield. */
function countTouches() {
  window.touches = 0;
  addEventListener(
    'pointerdown',
    ({ target }) => (window.touches += target.matches('html, [data-testid=shield]') ? 0 : 1),
    { capture: true },
  );
}

for (const [kind, reducedMotion] of [
  ['touch', 'no-preference'],
  ['mouse', 'reduce'],
]) {
  test.describe(`by ${kind}, with motion set to ${reducedMotion}`, () => {
    test.use({ hasTouch: kind === 'touch', contextOptions: { reducedMotion } });

    test('on every button that closes or replaces something, the second tap reaches nothing', async ({
      app,
      page,
    }) => {
      test.slow();
      await page.addInitScript(countTouches);
      const pointer = await createPointer(page, kind);
      const tapped = [];
      app.tap = async (...names) => {
        for (const name of names) {
          const button = app.button(name);
          const label = (await button.getAttribute('aria-label')) ?? (await button.textContent());
          if (TAPPED_ONCE.test(label)) {
            await button.click();
            continue;
          }
          const before = await page.evaluate(() => window.touches);
          await pointer.doubleTap(button, GAPS[tapped.push(label) % GAPS.length]);
          expect(await page.evaluate(() => window.touches), label).toBe(before + 1);
        }
      };
      await tour(app, 'Light', () => app.settle());
      expect(tapped).toEqual(
        expect.arrayContaining([
          'Apply',
          'Save',
          'Cancel',
          'Delete',
          'Retry',
          'Export',
          'New collage',
          'Skip',
          'Clear',
        ]),
      );
    });
  });
}

test('quick taps on Next, a stepper, an arrow and Undo all count, and so does one elsewhere', async ({
  app,
  page,
}) => {
  const pointer = await createPointer(page, 'mouse');
  const twice = (name) => pointer.doubleTap(app.button(name), 60);
  await page.goto('/');
  await twice('Next');
  await expect(app.text('Step 3 of 4')).toBeVisible();
  await twice('Next');
  await app.tap('Finish', 'New collage');
  await app.choose('Custom');
  await twice('Fewer rows');
  await app.tap('Create');
  await app.add(await plainFiles(...shades(3)));

  const [autoPlace, adjust] = [
    await centreOf(app.button('Auto-place')),
    await centreOf(app.button('Adjust')),
  ];
  for (const { x, y } of [autoPlace, adjust]) await page.mouse.click(x, y);
  await twice('Next cell');
  await expect(app.dialog).toContainText('Cell 3 of 3');
  await twice('Move left');
  await app.tap('Move right');
  await twice('Undo');
  await app.expectCells([0, 0, 0]);
  await app.redo.click();
  await expect(app.redo).toBeEnabled();
});
