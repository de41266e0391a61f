import { assert, constantFrom, double, integer, property, record } from 'fast-check';

import { CENTRED, cropWindow, nudged, panned } from '@/collage/framing';
import { canvasSize, cellRects, layOut, wholeOf } from '@/collage/geometry';
import { ASPECTS, FITS } from '@/collage/model';
import { pixelsOf } from '@/collage/renditions';
import { LONG_EDGES } from '@/collage/settings';

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const GRIDS = upTo(12).flatMap((rows) =>
  upTo(Math.floor(12 / rows)).map((cols) => ({ rows, cols })),
);

const within = (inner, outer) =>
  Object.values(inner).every(Number.isInteger) &&
  Math.min(inner.width, inner.height) >= 1 &&
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

function sceneOf({
  grid = { rows: 1, cols: 1 },
  aspect = '1:1',
  spacingPx = 0,
  longEdge = 3000,
  framing = CENTRED,
  fit,
  size,
}) {
  const cells = Array(grid.rows * grid.cols).fill({ photoId: 'a', framing });
  return layOut(
    { collage: { ...grid, aspect, fit, spacingPx, cells }, photos: [{ id: 'a', ...size }] },
    longEdge,
  );
}

test.each([
  ['16:9', 3000, 3000, 1688],
  ['9:16', 2048, 1152, 2048],
  ['4:5', 2048, 1638, 2048],
  ['4:5', 3000, 2400, 3000],
  ['4:5', 4096, 3277, 4096],
])('%s at %i is %i×%i', (aspect, longEdge, width, height) => {
  expect(canvasSize(aspect, longEdge)).toEqual({ width, height });
});

test('in every grid, aspect, size and spacing, gaps are exact, margins half, and cells equal to a pixel', () => {
  const sizes = ASPECTS.flatMap((aspect) => LONG_EDGES.map((edge) => canvasSize(aspect, edge)));
  const cases = GRIDS.flatMap((grid) =>
    sizes.flatMap((size) => [0, ...upTo(24)].map((spacingPx) => ({ ...grid, size, spacingPx }))),
  );
  const wrong = cases.filter(({ size, ...layout }) => {
    const { rows, cols, spacingPx: gap } = layout;
    const cells = cellRects(layout, size);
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
  const between = (min, max) => double({ min, max, noNaN: true });
  const side = integer({ min: 1, max: 16000 });
  const anything = record({
    grid: constantFrom(...GRIDS),
    aspect: constantFrom(...ASPECTS),
    fit: constantFrom(...FITS),
    longEdge: constantFrom(...LONG_EDGES),
    spacingPx: integer({ min: 0, max: 24 }),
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
    expect(pictures.reduce((sum, { rect }) => sum + pixelsOf(rect), 0)).toBeLessThanOrEqual(
      pixelsOf(size),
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
  const framing = panned(CENTRED, portrait, { width: 1, height: 1 }, 3, 3);
  expect(framing).toEqual({ x: 0.5, y: 0, zoom: 1 });
  expect(cropWindow(portrait, { width: 3, height: 1 }, framing)).toEqual({
    x: 0,
    y: 0,
    width: 1,
    height: 0.25,
  });
});
