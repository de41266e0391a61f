import { expect, test } from '../support/browser';
import { asFile, plain, plainFiles, RED, shades } from '../support/pictures';

test.beforeEach(({ app }) => app.open({ exportLongEdge: 2048 }));

test('one hint says what to do next', async ({ app }) => {
  await app.tap(/^Then & now/, 'Auto-place');
  await expect(app.hint).toContainText('Add photos to place them');
  await app.tap('Adjust');
  await expect(app.hint).toHaveText('Place a photo to adjust it');
  await app.addSamples(3);
  await expect(app.hint).toContainText('Tap a photo, then a cell');
  await app.thumbnail(1).click();
  await expect(app.hint).toHaveText('Tap a cell to place this photo');
  await app.place(1, 1);
  await expect(app.hint).toHaveText('Pick a photo first');
  await app.tap('Auto-place');
  await expect(app.text('2 of 2 placed')).toBeVisible();
  await expect(app.hint).toContainText('1 photo has no cell');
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
