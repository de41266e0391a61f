import { expect, test } from '../support/browser';
import {
  asFile,
  BLUE,
  GREEN,
  plainFiles,
  quartered,
  QUARTERS,
  RED,
  shades,
} from '../support/pictures';
import { centreOf, createPointer } from '../support/pointers';

const inHint = (app, name) => app.hint.getByRole('button', { name });

for (const kind of ['touch', 'mouse']) {
  test.describe(`by ${kind}`, () => {
    test.use({ hasTouch: kind === 'touch' });
    let pointer;
    test.beforeEach(async ({ app, page }) => {
      await app.open({ exportLongEdge: 2048, spacingPx: 0 });
      pointer = await createPointer(page, kind);
    });

    test('a thumbnail that comes to rest over a cell, or was held first, rings it and is placed', async ({
      app,
      page,
    }) => {
      await app.create('2×2');
      await app.add(await plainFiles(RED, GREEN));
      const ringing = (cell) => async () => {
        await app.expectRing('drop-ring', cell);
        await expect(page.getByTestId('remove-label')).toHaveCSS('opacity', '0');
      };
      await pointer.drag(app.thumbnail(1), app.cell(3), { meanwhile: ringing(3) });
      await pointer.drag(app.thumbnail(2), app.cell(2), { hold: 450 });
      await pointer.glide(app.thumbnail(2), app.cell(1));
      await app.expectCells([2, 2, 1, 0]);

      await pointer.drag(app.thumbnail(2), app.hint, { hold: 450 });
      await pointer.hold(app.thumbnail(1));
      await expect(app.thumbnail(1)).toHaveAttribute('aria-pressed', 'true');
      await expect(app.thumbnails).toHaveCount(2);
    });

    test('a swipe says that it will remove, and does however far it goes, in one undo step', async ({
      app,
      page,
    }) => {
      await app.compose(await plainFiles(RED, GREEN), '2×2');
      await app.place(1, 3, 4);
      const meanwhile = () => expect(page.getByTestId('remove-label')).toHaveCSS('opacity', '1');
      await pointer.drag(app.thumbnail(1), [0, -90], { meanwhile });
      await app.expectCells([0, 1, 0, 0]);
      await app.undo.click();
      await app.expectCells([1, 2, 1, 1]);
      await pointer.swipe(app.thumbnail(2), [0, -400]);
      await app.expectCells([1, 0, 1, 1]);
      await expect(app.thumbnails).toHaveCount(1);
    });

    test('dragging along the strip scrolls it, and neither selects nor removes', async ({
      app,
      page,
    }) => {
      await app.create();
      await app.add(await plainFiles(...shades(12)));
      await pointer.drag(app.thumbnail(3), [-200, -6]);
      await expect
        .poll(() => page.getByTestId('strip').evaluate((strip) => strip.scrollLeft))
        .toBeGreaterThan(100);
      await expect(app.thumbnails).toHaveCount(12);
      await expect(app.button('Remove')).toHaveCount(0);
    });

    test('a drag swaps or moves, and does nothing outside the canvas or from an empty cell', async ({
      app,
      page,
    }) => {
      await app.tap(/^Spotlight/);
      await app.add(await plainFiles(RED, GREEN, BLUE));
      await app.tap('Auto-place');
      await pointer.tap(app.thumbnail(3));
      await pointer.drag(app.cell(1), app.cell(2), {
        async meanwhile() {
          await expect(page.getByTestId('dragged-photo')).toBeVisible();
          await app.expectRing('drop-ring', 2);
          await page.waitForTimeout(700);
        },
      });
      await app.expectCells([2, 1, 3, 0]);
      await pointer.drag(app.cell(1), app.cell(4));
      await app.expectCells([0, 1, 3, 2]);
      await pointer.drag(app.cell(2), app.hint);
      await pointer.drag(app.cell(1), app.cell(2));
      await app.expectCells([0, 1, 3, 2]);
      await pointer.tap(app.cell(1));
      await app.expectCells([3, 1, 3, 2]);
    });

    test('a long-press clears without placing the selected photo, and its notice undoes it', async ({
      app,
    }) => {
      await app.compose(await plainFiles(RED, GREEN), '1×2');
      await pointer.tap(app.thumbnail(2));
      await pointer.hold(app.cell(1));
      await app.expectCells([0, 2]);
      await expect(app.announcement).toHaveText('Cell 1 cleared');
      await pointer.tap(inHint(app, 'Undo'));
      await app.expectCells([1, 2]);
    });

    test('a hold that moves on lifts the photo, and the swap is the only undo step', async ({
      app,
    }) => {
      await app.compose(await plainFiles(RED, GREEN), '1×2');
      await pointer.drag(app.cell(1), app.cell(2), { hold: 700 });
      await app.expectCells([2, 1]);
      await app.undo.click();
      await app.expectCells([1, 2]);
      await app.undo.click();
      await app.expectCells([0, 0]);
    });

    test('with nothing selected, a filled cell is ringed and offers Adjust', async ({ app }) => {
      await app.compose(await plainFiles(RED, GREEN, BLUE), '2×2');
      await pointer.tap(app.cell(2));
      await expect(app.hint).toContainText('Pick a photo first');
      await app.expectRing('cell-ring', 2);
      await pointer.tap(inHint(app, 'Adjust'));
      await expect(app.dialog).toContainText('Cell 2 of 4');
    });

    test('with an empty strip, "+" offers the picker', async ({ app }) => {
      await app.create();
      await pointer.tap(app.cell(1));
      await expect(app.hint).toContainText('Pick a photo first');
      await pointer.tap(inHint(app, 'Choose photos'));
      await expect(app.dialog).toContainText('Photo library');
    });

    test('replacing a photo says so and offers Undo, and Adjust opens on the selected photo', async ({
      app,
    }) => {
      await app.compose(await plainFiles(RED, GREEN, BLUE), '2×2');
      await pointer.tap(app.thumbnail(3));
      await pointer.tap(app.cell(1));
      await app.expectCells([3, 2, 3, 0]);
      await expect(app.hint).toContainText('Photo replaced in cell 1');
      await pointer.tap(inHint(app, 'Undo'));
      await app.expectCells([1, 2, 3, 0]);
      await pointer.tap(app.button('Adjust'));
      await expect(app.dialog).toContainText('Cell 3 of 4');
    });

    test('a slow press on an empty cell places, and so does one that slips', async ({ app }) => {
      await app.create('2×2');
      await app.add(await plainFiles(RED));
      await pointer.drag(app.thumbnail(1), [0, -17]);
      await pointer.hold(app.cell(1));
      await pointer.drag(app.cell(2), [13, 0]);
      await pointer.drag(app.cell(3), [18, 30]);
      await app.expectCells([1, 1, 1, 0]);
    });

    test('twelve are placed by hand without scrolling, and a count shows only from two', async ({
      app,
    }) => {
      await app.create('3×4');
      await app.add(await plainFiles(...shades(12)));
      for (let number = 1; number <= 12; number += 1) {
        await expect(app.thumbnail(number)).toBeInViewport({ ratio: 1 });
        await pointer.tap(app.thumbnail(number));
        await pointer.tap(app.cell(number));
        await expect(app.thumbnail(number)).toHaveAttribute('aria-pressed', 'true');
      }
      await expect(app.thumbnail(12)).not.toContainText('1');
      await pointer.tap(app.cell(1));
      await expect(app.thumbnail(12)).toContainText('2');
    });

    if (kind === 'touch') {
      test('a pinch zooms and moves a photo with the fingers, as one undo step', async ({
        app,
      }) => {
        await app.compose([await asFile(quartered(1200, 1200)), ...(await plainFiles(RED))], '2×2');
        await pointer.tap(app.thumbnail(2));
        const { x, y } = await centreOf(app.cell(1));
        await pointer.pinch({ x: x + 10, y }, 40, 120, { by: [50, -30] });

        // The photo's middle was 10 left of the fingers', so it is now 30 left of it.
        const expectMiddleAt = async (dx, dy) => {
          const { pixel, size } = await app.look(app.cell(1));
          const [across, down] = [Math.round(size[0] / 2) + dx, Math.round(size[1] / 2) + dy];
          QUARTERS.forEach((colour, i) =>
            expect(pixel(across + (i % 2 ? 3 : -4), down + (i > 1 ? 3 : -4))).toBeColour(
              colour,
              30,
            ),
          );
        };
        await expectMiddleAt(30, -30);
        await app.expectCells([1, 2, 0, 0]);
        await app.undo.click();
        await expectMiddleAt(0, 0);
      });

      test('letting go of a long-pressed draft leaves its menu open', async ({ app }) => {
        await app.create();
        await app.saveAs('Trip');
        await app.tap('Back');
        await pointer.hold(app.draft('Trip'));
        await app.settle();
        await expect(app.button('Duplicate')).toBeVisible();
      });

      test('a second finger ends a swap, and changes nothing', async ({ app }) => {
        await app.compose(await plainFiles(RED, GREEN, BLUE, RED), '2×2');
        const [second, first] = [await centreOf(app.cell(2)), await centreOf(app.cell(4))];
        const meanwhile = () => pointer.addFinger(first, second);
        await pointer.drag(app.cell(1), app.cell(4), { meanwhile });
        await app.expectCells([1, 2, 3, 4]);
        await app.undo.click();
        await app.expectCells([0, 0, 0, 0]);
      });

      test('scrolling Settings from the slider leaves the spacing alone', async ({ app, page }) => {
        await page.setViewportSize({ width: 360, height: 640 });
        await app.tap('Settings');
        const slider = app.slider('Cell spacing');
        await slider.press('End');
        await pointer.drag(slider, [4, -150]);
        await app.settle();
        await expect(slider).toHaveAttribute('aria-valuenow', '24');
        await pointer.drag(slider, [-200, 4]);
        await expect(slider).toHaveAttribute('aria-valuenow', '0');
      });
    }
  });
}
