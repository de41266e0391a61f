import { assert, constantFrom, integer, property, record } from 'fast-check';

import { canvasSize, dotsPerInch } from '@/collage/aspects';
import { blankCollage, newPlacement } from '@/collage/edits';
import { CENTRED, cropWindow, nudged, pinched } from '@/collage/framing';
import { gridLayout } from '@/collage/grid';
import { ASPECTS, BASIC_ASPECTS, FITS } from '@/collage/model';
import { mirrored, rotated } from '@/collage/orientation';
import { areaOf, wholeOf } from '@/collage/rect';
import { layOut, placeCells, uprightPicture } from '@/collage/scene';
import { LONG_EDGES } from '@/collage/settings';

import { anyLayout, anyStyle, between, GRIDS, upTo } from '../../support/arbitraries';

const within = (inner, outer) =>
  Object.values(inner).every(Number.isInteger) &&
  Math.min(inner.width, inner.height) >= 1 &&
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

function sceneOf({
  layout = 'cell',
  aspect = '1:1',
  longEdge = 3000,
  fit,
  style,
  size,
  ...placement
}) {
  const collage = blankCollage({ layout, aspect, fit, style }, 0);
  const cells = collage.cells.map(() => ({ ...newPlacement('a'), ...placement }));
  return layOut({ collage: { ...collage, cells }, photos: [{ id: 'a', ...size }] }, longEdge);
}

test.each([
  ['16:9', 3000, 3000, 1688],
  ['9:16', 2048, 1152, 2048],
  ['4:5', 2048, 1638, 2048],
  ['4:5', 3000, 2400, 3000],
  ['4:5', 4096, 3277, 4096],
  ['4:3', 3000, 3000, 2250],
  ['6x4', 3000, 3000, 2000],
  ['5x7', 3000, 2143, 3000],
  ['a4', 3000, 2121, 3000],
  ['letter-wide', 3000, 3000, 2318],
])('%s at %i is %i×%i', (aspect, longEdge, width, height) => {
  expect(canvasSize(aspect, longEdge)).toEqual({ width, height });
});

test('paper has a resolution', () => {
  expect([dotsPerInch('a4', 3000), dotsPerInch('6x4', 3000)]).toEqual([257, 500]);
});

test('in every grid, aspect, size and spacing, gaps are exact, margins half, and cells equal to a pixel', () => {
  const sizes = BASIC_ASPECTS.flatMap((aspect) =>
    LONG_EDGES.map((edge) => canvasSize(aspect, edge)),
  );
  const cases = GRIDS.flatMap((grid) =>
    sizes.flatMap((size) => [0, ...upTo(24)].map((spacingPx) => ({ ...grid, size, spacingPx }))),
  );
  const wrong = cases.filter(({ size, ...layout }) => {
    const { rows, cols, spacingPx: gap } = layout;
    const { cells } = placeCells(gridLayout(layout), wholeOf(size), gap);
    const exact = (cell, next, at, count, start, length) =>
      Math.abs(cell[length] + gap - size[length] / count) < 1 &&
      (at > 0 || cell[start] === Math.floor(gap / 2)) &&
      cell[start] + cell[length] ===
        (at < count - 1 ? next[start] - gap : size[length] - Math.ceil(gap / 2));
    return !cells.every(
      (cell, i) =>
        exact(cell, cells[i + 1], i % cols, cols, 'x', 'width') &&
        exact(cell, cells[i + cols], Math.floor(i / cols), rows, 'y', 'height'),
    );
  });
  expect(cases).toHaveLength(35 * 15 * 25);
  expect(wrong).toEqual([]);
});

test.each([
  ['crop', [350, 0, 900, 900], [0, 0, 3000, 3000]],
  ['fit', [0, 0, 1600, 900], [0, 656, 3000, 1688]],
  ['fill', [0, 0, 1600, 900], [0, 0, 3000, 3000]],
])('%s draws region %j of a 16:9 photo over %j of a square', (fit, region, rect) => {
  const [picture] = sceneOf({ fit, size: { width: 1600, height: 900 } }).pictures;
  expect([Object.values(picture.region), Object.values(picture.rect)]).toEqual([region, rect]);
});

test('any picture stays inside its photo and its cell, undistorted, and the tiles fit in one canvas', () => {
  const side = integer({ min: 1, max: 16000 });
  const anything = record({
    layout: anyLayout,
    aspect: constantFrom(...ASPECTS),
    fit: constantFrom(...FITS),
    longEdge: constantFrom(...LONG_EDGES),
    style: anyStyle,
    size: record({ width: side, height: side }),
    framing: record({ x: between(0, 1), y: between(0, 1), zoom: between(1, 4) }),
  });
  const holds = (input) => {
    const { pictures, cells, size } = sceneOf(input);
    for (const { region, rect, cell } of pictures) {
      expect(within(region, wholeOf(input.size)) && within(rect, cells[cell])).toBe(true);
      if (input.fit !== 'fit') expect(rect).toEqual(cells[cell]);
      const [rounded, shape] = input.fit === 'crop' ? [region, rect] : [rect, region];
      const skew = Math.abs(rounded.width * shape.height - rounded.height * shape.width);
      if (input.fit !== 'fill') expect(skew).toBeLessThanOrEqual(shape.width + shape.height);
    }
    expect(pictures.reduce((sum, { rect }) => sum + areaOf(rect), 0)).toBeLessThanOrEqual(
      areaOf(size),
    );
  };
  assert(property(anything, holds), { seed: 12, numRuns: 2000 });
});

test.each([
  [500, 0.4],
  [100, 0.45],
])('an arrow moves a square photo in a %i×1000 cell to %f', (width, x) => {
  expect(nudged(CENTRED, { width: 1, height: 1 }, { width, height: 1000 }, 1, 0).x).toBeCloseTo(x);
});

test('a photo pulled to its top edge stays there in a cell of another shape', () => {
  const portrait = { width: 3000, height: 4000 };
  const framing = pinched(
    CENTRED,
    portrait,
    { width: 1, height: 1 },
    { from: { x: 0, y: 0 }, to: { x: 3, y: 3 }, scale: 1 },
  );
  expect(framing).toEqual({ x: 0.5, y: 0, zoom: 1 });
  expect(cropWindow(portrait, { width: 3, height: 1 }, framing)).toEqual({
    x: 0,
    y: 0,
    width: 1,
    height: 0.25,
  });
});

test('Show whole letterboxes one cell in Crop, and leaves Fill as it is', () => {
  const rectIn = (fit) =>
    sceneOf({ fit, showWhole: true, size: { width: 1600, height: 900 } }).pictures[0].rect;
  expect([rectIn('crop').height, rectIn('fill').height]).toEqual([1688, 3000]);
});

test('turning and flipping keep the same part of a photo in a square cell, through all eight states', () => {
  const states = new Set();
  let placement = { ...newPlacement('a'), framing: { x: 0.25, y: 0.75, zoom: 3 } };
  for (const change of [
    rotated,
    rotated,
    rotated,
    mirrored,
    rotated,
    rotated,
    rotated,
    mirrored,
    rotated,
    rotated,
  ]) {
    placement = change(placement);
    states.add(`${placement.quarterTurns} ${placement.flipped}`);
    const [picture] = sceneOf({
      fit: 'crop',
      size: { width: 1600, height: 900 },
      ...placement,
    }).pictures;
    expect(uprightPicture(picture).region).toEqual({ x: 250, y: 525, width: 300, height: 300 });
  }
  expect(states.size).toBe(8);
});

test('a pinch keeps the point between the fingers between them', () => {
  const [photo, cell] = [
    { width: 1600, height: 900 },
    { width: 200, height: 100 },
  ];
  const under = (framing, { x, y }) => {
    const shown = cropWindow(photo, cell, framing);
    return [shown.x + (x / cell.width) * shown.width, shown.y + (y / cell.height) * shown.height];
  };
  const [from, to] = [
    { x: 50, y: 70 },
    { x: 90, y: 40 },
  ];
  const framing = pinched(CENTRED, photo, cell, { from, to, scale: 2.5 });
  expect(framing.zoom).toBe(2.5);
  expect(under(framing, to)).toEqual(under(CENTRED, from).map((value) => expect.closeTo(value, 9)));
});
