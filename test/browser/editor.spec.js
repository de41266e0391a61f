import { expect, test } from '../support/browser';
import { asFile, BLUE, GREEN, paint, plain, plainFiles, RED, shades } from '../support/pictures';

test.beforeEach(({ app }) => app.open({ exportLongEdge: 2048 }));

test('one hint says what to do next', async ({ app }) => {
  await app.tap(/^Then & now/, 'Auto-place');
  await expect(app.hint).toHaveText('Add photos to place them');
  await app.tap('Adjust');
  await expect(app.hint).toHaveText('Place a photo to adjust it');
  await app.addSamples(3);
  await expect(app.hint).toHaveText('Tap a photo, then a cell');
  await app.thumbnail(1).click();
  await expect(app.hint).toHaveText('Tap a cell to place this photo');
  await app.place(1, 1);
  await expect(app.hint).toHaveText('Pick a photo first');
  await app.tap('Auto-place');
  await expect(app.text('2 of 2 placed')).toBeVisible();
  await expect(app.hint).toContainText('Export');
  await app.tap('Auto-place');
  await expect(app.hint).toHaveText('There is no empty cell');
});

test('the strip stops at 36, and the wheel scrolls it', async ({ app, page }) => {
  await app.create();
  for (const count of [12, 12, 6]) await app.add(await plainFiles(...shades(count)));
  await app.tap('Add photos');
  await expect(app.dialog).toContainText('Choose up to 6');
  await app.tap('Cancel');
  await app.add(await plainFiles(...shades(9)));
  await expect(app.thumbnails).toHaveCount(36);
  await app.thumbnail(1).click();
  await page.mouse.wheel(0, 4000);
  await expect(app.thumbnail(36)).toBeInViewport();
  await app.tap('Add photos');
  await expect(app.hint).toHaveText('Remove unused photos to add more.');
  await app.tap('Remove');
  await expect(app.thumbnails).toHaveCount(35);
});

test('the layout sheet previews from where it opened, and applies as one step', async ({
  app,
  page,
}) => {
  await app.compose(await plainFiles(RED, GREEN, BLUE), '2×2');
  await app.tap('Layout');
  await app.choose('1×2', '9:16');
  await expect(app.dialog).toContainText('1 filled cell will be dropped');
  await app.settle();
  const [canvas, sheet] = [await app.canvas.boundingBox(), await app.dialog.boundingBox()];
  expect(canvas.width / canvas.height).toBeCloseTo(9 / 16, 1);
  expect(canvas.y + canvas.height).toBeLessThan(sheet.y);

  await app.choose('3×2');
  await page.getByRole('slider', { name: 'Cell spacing' }).press('End');
  await app.tap('Apply');
  await app.expectCells([1, 2, 3, 0, 0, 0]);
  await app.undo.click();
  await expect(app.text('2×2 · 1:1 · 3 of 4 placed')).toBeVisible();

  await app.tap('Layout');
  await expect(app.dialog).toContainText('12 px');
  await app.choose('1×2');
  await app.tap('Cancel');
  await app.expectCells([1, 2, 3, 0]);
  await expect(app.redo).toBeEnabled();
});

test("Adjust's buttons frame one photo two ways, swap, reset and clear", async ({ app }) => {
  await app.create('1×2', 'Fit');
  await app.add([await asFile(paint(1000, 1000, (x) => (x < 0.5 ? RED : BLUE)))]);
  await app.place(1, 1, 2);
  await app.tap('Adjust', 'Switch to Crop');
  await expect(app.dialog).toContainText('Cell 2 of 2');
  await app.tap('Move left', 'Move left', 'Next cell', 'Move right', 'Move right', 'Done');
  const framed = await app.export();
  expect(framed.at(0.22, 0.5)).toBeColour(BLUE);
  expect(framed.at(0.78, 0.5)).toBeColour(RED);

  await app.tap('Adjust', 'Swap', /^Cell 2/, 'Reset', 'Done');
  const swapped = await app.look();
  expect(swapped.at(0.28, 0.5)).toBeColour(RED);
  expect(swapped.at(0.72, 0.5)).toBeColour(RED);
  expect(swapped.at(0.78, 0.5)).toBeColour(BLUE);

  await app.tap('Adjust', 'Clear', 'Clear');
  await app.expectCells([0, 0]);
});

for (const [fewer, more] of [
  ['rows', 'columns'],
  ['columns', 'rows'],
]) {
  test(`twelve thin ${more} can each be tapped`, async ({ app }) => {
    await app.tap('New collage');
    await app.choose('Custom');
    await app.tap(...Array(2).fill(`Fewer ${fewer}`), ...Array(9).fill(`More ${more}`), 'Create');
    await app.add(await plainFiles(RED));
    await app.place(1, 1, 6, 12);
    await app.expectCells([1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1]);
    expect((await app.export()).at(0.96, 0.96)).toBeColour(RED);
  });
}

test('no original is drawn on screen', async ({ app, page }) => {
  await app.compose([await asFile(plain(RED, 4000, 3000))]);
  await app.tap('Adjust');
  await app.settle();
  const widths = await page.evaluate(() => [...document.images].map((image) => image.naturalWidth));
  expect(new Set(widths)).toEqual(new Set([1440, 267]));
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion set to ${reducedMotion}, a photo ${moves ? 'settles' : 'just appears'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.reload();
    await app.compose(await plainFiles(RED), '1×2');
    await app.expectCells([1, 0]);
    const animated = (canvas) =>
      [...canvas.querySelectorAll('div')].some(
        (view) => getComputedStyle(view).animationName !== 'none',
      );
    expect(await app.canvas.evaluate(animated)).toBe(moves);
  });
}
