import sharp from 'sharp';

import { expect, test } from '../support/browser';
import {
  asFile,
  BLACK,
  BLUE,
  GREEN,
  paint,
  plain,
  plainFiles,
  RED,
  WHITE,
} from '../support/pictures';

/** Twice as wide as tall: a red eighth, green, and a blue eighth. */
const banded = () => asFile(paint(1600, 800, (x) => (x < 0.125 ? RED : x >= 0.875 ? BLUE : GREEN)));

// The top left cell of a 2×2, as fractions of the canvas: its left, middle, right and top.
const SPOTS = [
  [0.03, 0.25],
  [0.25, 0.25],
  [0.47, 0.25],
  [0.25, 0.05],
];
const SEEN = {
  Crop: [GREEN, GREEN, GREEN, GREEN],
  Fit: [RED, GREEN, BLUE, WHITE],
  Fill: [RED, GREEN, BLUE, GREEN],
};

async function expectEveryFitMode(app) {
  await app.compose([await banded()], '2×2', '4:5');
  for (const [fit, colours] of Object.entries(SEEN)) {
    await app.choose(fit);
    const exported = await app.export();
    expect(exported.size).toEqual([2400, 3000]);
    expect(exported.at(0.75, 0.75), 'an empty cell has no plus sign').toEqual(WHITE);
    const preview = await app.look();
    SPOTS.forEach((spot, index) => {
      expect(exported.at(...spot), fit).toBeColour(colours[index]);
      expect(preview.at(...spot), fit).toBeColour(colours[index]);
    });
  }
}

/** The lengths of the light runs along a line of pixels, which must each be clearly light or dark. */
function lightRuns(length, pixelAt) {
  const line = Array.from({ length }, (_, at) => pixelAt(at)[1]);
  expect(line.filter((value) => value > 40 && value < 215)).toEqual([]);
  return line
    .map((value) => (value > 128 ? 'o' : ' '))
    .join('')
    .match(/o+/g)
    .map((run) => run.length);
}

async function exportBlackGrid(app, settings) {
  await app.open(settings);
  await app.compose(await plainFiles(...Array(12).fill(BLACK)), '3×4', '4:5');
  return app.export();
}

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('the export matches the preview in each fit mode', async ({ app }) => {
      await app.open();
      await expectEveryFitMode(app);
    });

    test('black photos at spacing 0 leave no light pixel', async ({ app }) => {
      const { data, size } = await exportBlackGrid(app, { spacingPx: 0, exportLongEdge: 4096 });
      expect(size).toEqual([3277, 4096]);
      expect(data.reduce((lightest, value) => Math.max(lightest, value))).toBeLessThan(16);
    });

    for (const [spacingPx, before, after] of [
      [7, 3, 4],
      [24, 12, 12],
    ]) {
      test(`every gap is exactly ${spacingPx} px`, async ({ app }) => {
        const { pixel } = await exportBlackGrid(app, { spacingPx });
        expect(lightRuns(2400, (x) => pixel(x, 500))).toEqual([
          before,
          spacingPx,
          spacingPx,
          spacingPx,
          after,
        ]);
        expect(lightRuns(3000, (y) => pixel(300, y))).toEqual([
          before,
          spacingPx,
          spacingPx,
          after,
        ]);
      });
    }

    test('a 200 px photo does not blur the 12 MP stripes beside it', async ({ app }) => {
      const stripes = paint(4000, 3000, (x, y, column) => (column % 4 < 2 ? BLACK : WHITE));
      await app.open({ spacingPx: 0 });
      await app.compose([await asFile(plain(RED, 200, 200)), await asFile(stripes)], '1×2');
      const { pixel } = await app.export();
      expect(lightRuns(1400, (x) => pixel(1552 + x, 1500))).toEqual(Array(350).fill(2));
    });
  });
}

test('the real imaging service gives the same pictures', async ({ app }) => {
  await app.open({ query: '?imaging=real' });
  await expectEveryFitMode(app);
});

for (const [theme, background] of [
  ['light', WHITE],
  ['dark', WHITE],
  ['amoled', BLACK],
]) {
  test(`the ${theme} theme exports on rgb(${background}), the same with high contrast`, async ({
    app,
    page,
  }) => {
    await app.open({ theme, exportLongEdge: 2048 });
    await app.compose([await banded()], '2×2', 'Fit');
    await app.saveAs('Bands');
    const plainly = await app.export();
    expect([plainly.at(0.25, 0.05), plainly.at(0.75, 0.75)]).toEqual([background, background]);

    await app.tap('Back', 'Settings');
    await page.getByRole('switch', { name: 'High contrast' }).click();
    await app.tap('Back', /^Bands/);
    await expect(page.getByTestId('cell-outline')).toHaveCount(4);
    await expect(page.getByTestId('cell-outline').first()).toHaveCSS('border-top-width', '2px');
    expect((await app.export()).bytes.equals(plainly.bytes)).toBe(true);
  });
}

test('a cancelled export saves nothing, and a double tap saves once', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.open();
  await app.compose(await plainFiles(RED));
  await app.whileImagingWaits(() => app.tap('Export', 'Cancel'));
  await expect(app.hint).toHaveText('Export cancelled');
  await app.export(() => app.button('Export').dblclick({ delay: 30 }));
  expect(downloads).toHaveLength(1);
});

test('a photo with GPS exports with none', async ({ app }) => {
  const exif = {
    IFD0: { Make: 'Telltale' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
  };
  const file = await asFile(plain(RED).withExif(exif));
  expect(file.buffer.includes('Telltale')).toBe(true);
  await app.open();
  await app.compose([file]);
  const { bytes } = await app.export();
  const { exif: kept, xmp, iptc } = await sharp(bytes).metadata();
  expect([kept, xmp, iptc]).toEqual([undefined, undefined, undefined]);
});

for (const [query, message, settingsButtons] of [
  ['?gallery=denied', 'Allow Dozen to save', 1],
  ['?disk=full', 'Not enough storage', 0],
]) {
  test(`with ${query} the sheet says so, offers Retry, and the collage is as it was`, async ({
    app,
    page,
  }) => {
    await app.open();
    await app.compose(await plainFiles(RED), '1×2');
    await app.saveAs('Trip');
    await page.goto(`/${query}`);
    await app.tap(/^Trip/, 'Export', 'Retry');
    await expect(app.dialog).toContainText(message);
    await expect(app.dialog).toContainText('Tried 2 times');
    await expect(app.button('Open settings')).toHaveCount(settingsButtons);
    await app.tap('Close');
    await app.expectCells([1, 0]);
  });
}
