import { expect, test } from '../support/browser';
import { BLACK, plainFiles, RED, WHITE } from '../support/pictures';

const SAND = [0xf3, 0xe9, 0xda];

async function style(app, background, ...sliders) {
  await app.tap('Style');
  await app.choose(background);
  for (const name of sliders) await app.slider(name).press('End');
  await app.tap('Apply');
}

/** Of a square 2×2 of black photos, in shares of its width: the border, the gap and the corners' radius. */
function measure({ pixel, size: [side] }) {
  const dark = (x, y) => pixel(x, y)[1] < 116;
  const first = (from, test) => Array.from({ length: side - from }, (_, i) => from + i).find(test);
  const row = Math.round(side * 0.3);
  // A screenshot's outermost pixels may belong to what lies around it.
  const border = first(4, (x) => dark(x, row));
  const gapStart = first(border, (x) => !dark(x, row));
  const gap = first(gapStart, (x) => dark(x, row)) - gapStart;
  const corner = first(border, (at) => dark(at, at)) - border;
  return { side, lengths: [border, gap, corner].map((length) => length / side) };
}

for (const [deviceScaleFactor, turn] of [
  [1, 0],
  [2.625, 1],
  [3, 2],
]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });
    for (const [index, exportLongEdge] of [2048, 3000, 4096].entries()) {
      const theme = ['light', 'dark', 'amoled'][(index + turn) % 3];
      test(`canvas, export and Home agree on colour, margin, gap and radius: ${exportLongEdge} px, ${theme}`, async ({
        app,
      }) => {
        await app.open({ theme, exportLongEdge });
        await app.compose(await plainFiles(...Array(4).fill(BLACK)), '2×2');
        await style(app, 'Sand', 'Cell spacing', 'Margin', 'Corners');
        const pictures = [await app.look(), await app.export()];
        await app.saveAs('Styled');
        await app.tap('Back');
        pictures.push(await app.look(app.draft('Styled').getByTestId('thumbnail')));

        // Along the diagonal, a corner cuts off 1 − 1/√2 of its radius.
        const wanted = [0.1 + 60 / exportLongEdge, 120 / exportLongEdge, 0.1 * (1 - Math.SQRT1_2)];
        for (const picture of pictures) {
          expect(picture.at(0.05, 0.3)).toBeColour(SAND, 2);
          const { side, lengths } = measure(picture);
          lengths.forEach((length, i) =>
            expect(Math.abs(length - wanted[i]) * side).toBeLessThan(1 + deviceScaleFactor),
          );
        }
      });
    }
  });
}

test('rounded corners export smooth, with no light fringe on black', async ({ app }) => {
  await app.open({ exportLongEdge: 2048 });
  await app.compose(await plainFiles([80, 80, 80]), '2×2');
  await style(app, 'Black', 'Corners');
  const { data, pixel } = await app.export();
  expect(data.reduce((lightest, value) => Math.max(lightest, value))).toBeLessThan(96);
  const corner = Array.from(
    { length: 200 * 200 },
    (_, at) => pixel(at % 200, Math.floor(at / 200))[1],
  );
  expect(corner.filter((value) => value > 20 && value < 60).length).toBeGreaterThan(80);
});

test('Style is one undo step, Cancel changes nothing, and the thinnest cell limits the spacing', async ({
  app,
}) => {
  await app.open({ defaultRows: 1, defaultCols: 12, defaultAspect: '9:16', exportLongEdge: 2048 });
  await app.create();
  await style(app, 'Slate', 'Cell spacing', 'Margin');
  await app.tap('Style');
  await expect(app.slider('Cell spacing')).toHaveAttribute('aria-valuetext', '38 px');
  await app.choose('Sky');
  await app.tap('Cancel', 'Undo');
  await expect(app.undo).toBeDisabled();
  await app.tap('Style');
  await expect(app.radio('Auto')).toBeChecked();
  await expect(app.slider('Cell spacing')).toHaveAttribute('aria-valuetext', '12 px');
});

test('in Dark the editor says that Auto exports on white, until a background is chosen', async ({
  app,
}) => {
  await app.open({ theme: 'dark' });
  await app.compose(await plainFiles(RED), '2×2');
  await expect(app.text('exports on white')).toBeVisible();
  await style(app, 'White');
  await expect(app.text('exports on white')).toHaveCount(0);
  const { at, data } = await app.look(app.cell(4));
  expect(at(0.2, 0.2)).toBeColour(WHITE);
  expect(
    data.reduce((darkest, value) => Math.min(darkest, value)),
    'the plus sign',
  ).toBeLessThan(110);
});

test('paper exports at its own shape, and the sheet gives the resolution and the empty cells', async ({
  app,
}) => {
  await app.open();
  await app.tap('New collage', 'More shapes');
  await app.choose('2×2', 'A4');
  await app.tap('Create');
  await app.add(await plainFiles(RED));
  await app.tap('Auto-place');
  const sheetSays = (text) => () =>
    expect(app.dialog)
      .toContainText(text)
      .then(() => app.tap('Done'));
  expect((await app.export(undefined, sheetSays(/A4 at 257 dpi\s3 cells are empty/))).size).toEqual(
    [2121, 3000],
  );
  await app.tap('Layout');
  await app.choose('6×4 in');
  await app.tap('Apply');
  expect((await app.export(undefined, sheetSays('6×4 in at 500 dpi'))).size).toEqual([3000, 2000]);
});

test('a template brings its style', async ({ app }) => {
  await app.open();
  await app.tap('Moodboard, 12 photos · 16:9', 'Style');
  await expect(app.radio('Sand')).toBeChecked();
  await expect(app.slider('Corners')).toHaveAttribute('aria-valuetext', '2.5%');
});
