import { array, assert, constantFrom, integer, oneof, property, record, tuple } from 'fast-check';

import { canvasSize } from '@/collage/aspects';
import { equalGridOf, gridLayout } from '@/collage/grid';
import { cellAreas, countCells } from '@/collage/layout';
import { ASPECTS } from '@/collage/model';
import { scaleRect, wholeOf } from '@/collage/rect';
import { layoutSchema } from '@/collage/schema';
import { bestLayout, suggestLayouts } from '@/collage/suggestions';
import { likeness } from '@/collage/suggestions/measures';

import { upTo } from '../../support/arbitraries';

const SQUARE = { width: 3000, height: 3000 };
const LANDSCAPE = { width: 4000, height: 3000 };
const PORTRAIT = { width: 3000, height: 4000 };
const WIDE = { width: 1920, height: 1080 };
const TALL = { width: 1080, height: 1920 };
const PANORAMA = { width: 12000, height: 1200 };
const SCREENSHOT = { width: 1080, height: 14000 };
const PIXEL = { width: 1, height: 1 };

const times = (count, photo) => Array(count).fill(photo);
const canvasOf = (aspect) => canvasSize(aspect, 2048);
const areaOf = ({ width, height }) => width * height;

/** On a canvas of 1 by 1. */
const cellsOf = (layout) =>
  cellAreas(layout, wholeOf({ width: 1e6, height: 1e6 })).map((cell) => scaleRect(cell, 1e-6));

const splitsIn = (layout) => (layout === 'cell' ? [] : [layout, ...layout.parts.flatMap(splitsIn)]);
const depthOf = (layout) => (layout === 'cell' ? 0 : 1 + Math.max(...layout.parts.map(depthOf)));

/** The first cell's area over that of the next largest. */
function leadOf(layout) {
  const [first, ...others] = cellsOf(layout).map(areaOf);
  return first / Math.max(...others);
}

const side = integer({ min: 1, max: 20_000 });
const phonePhoto = constantFrom(SQUARE, LANDSCAPE, PORTRAIT, WIDE, TALL);
const anyPhoto = oneof(
  phonePhoto,
  constantFrom(PANORAMA, SCREENSHOT, PIXEL),
  record({ width: side, height: side }),
);
const several = (photo) => array(photo, { minLength: 2, maxLength: 12 });
const anyPhotos = oneof(
  several(phonePhoto),
  several(anyPhoto),
  tuple(integer({ min: 2, max: 12 }), anyPhoto).map(([count, photo]) => times(count, photo)),
);

const always = (check) =>
  assert(
    property(anyPhotos, constantFrom(...ASPECTS).map(canvasOf), (photos, canvas) => {
      check(suggestLayouts(photos, canvas), photos, canvas);
    }),
  );

describe('for any photos on any canvas', () => {
  test('every suggestion can be stored and has one cell for each photo', () =>
    always((suggestions, photos) => {
      expect(suggestions.length).toBeLessThanOrEqual(6);
      for (const { layout } of suggestions) {
        expect(layoutSchema.parse(layout)).toEqual(layout);
        expect(countCells(layout)).toBe(photos.length);
        for (const { direction, parts } of splitsIn(layout))
          expect(parts.map((part) => part.direction)).not.toContain(direction);
      }
    }));

  test('the same sizes give the same suggestions, and the best layout is the first', () =>
    always((suggestions, photos, canvas) => {
      expect(
        suggestLayouts(
          photos.map((photo) => ({ ...photo })),
          canvas,
        ),
      ).toEqual(suggestions);
      expect(suggestions[0]).toEqual({ kind: 'best', layout: bestLayout(photos, canvas) });
    }));

  test('every cell is a tenth of the canvas or more each way', () =>
    always((suggestions) => {
      for (const { width, height } of suggestions.flatMap(({ layout }) => cellsOf(layout)))
        expect(Math.min(width, height)).toBeGreaterThan(0.099);
    }));

  test('no cell of the first is under 40% of the mean area', () =>
    always(([{ layout }], photos) => {
      expect(Math.min(...cellsOf(layout).map(areaOf)) * photos.length).toBeGreaterThan(0.4);
    }));

  test('no two have nearly the same cells', () =>
    always((suggestions) => {
      const all = suggestions.map(({ layout }) => cellsOf(layout));
      for (const [index, a] of all.entries())
        for (const b of all.slice(0, index))
          expect(Math.min(likeness(a, b), likeness(b, a))).toBeLessThan(0.81);
    }));

  test('the first or the second makes the first photo large', () =>
    always((suggestions) => {
      const leads = suggestions.slice(0, 2).map(({ layout }) => leadOf(layout));
      expect(Math.max(...leads)).toBeGreaterThan(1.49);
    }));

  test('4, 6, 9 and 12 photos are offered an equal grid', () =>
    always((suggestions, photos) => {
      if (![4, 6, 9, 12].includes(photos.length)) return;
      const { layout } = suggestions.find((suggestion) => equalGridOf(suggestion.layout));
      expect(layout).toEqual(gridLayout(equalGridOf(layout)));
    }));

  test('each kind is true of its layout', () =>
    always(([, ...others]) => {
      const meanings = {
        feature: (layout) => leadOf(layout) > 1.8,
        grid: (layout) => equalGridOf(layout) !== null,
        rows: (layout) => layout.direction === 'column' && depthOf(layout) <= 2,
        columns: (layout) => layout.direction === 'row' && depthOf(layout) <= 2,
        mosaic: (layout) => depthOf(layout) > 2,
      };
      expect(others.filter(({ kind, layout }) => !meanings[kind](layout))).toEqual([]);
    }));
});

test.each(ASPECTS)('every count of like photos fills %s', (aspect) => {
  for (const photo of [SQUARE, PANORAMA, SCREENSHOT])
    for (const count of upTo(12))
      expect(countCells(bestLayout(times(count, photo), canvasOf(aspect)))).toBe(count);
});

test('one photo gets the whole canvas and nothing else', () => {
  expect(suggestLayouts([PANORAMA], canvasOf('9:16'))).toEqual([{ layout: 'cell', kind: 'best' }]);
});

test.each([
  ['four squares', '1:1', times(4, SQUARE), { rows: 2, cols: 2 }],
  ['two landscapes', '3:4', times(2, LANDSCAPE), { rows: 2, cols: 1 }],
  ['three phone screens', '16:9', times(3, TALL), { rows: 1, cols: 3 }],
  ['twelve portraits', '1:1', times(12, PORTRAIT), { rows: 3, cols: 4 }],
  [
    'nine near squares',
    '1:1',
    [{ width: 11, height: 10 }, ...times(8, SQUARE)],
    { rows: 3, cols: 3 },
  ],
])('%s on %s get the equal grid first, and only once', (_, aspect, photos, grid) => {
  const [first, ...others] = suggestLayouts(photos, canvasOf(aspect)).map(({ layout }) => layout);
  expect(first).toEqual(gridLayout(grid));
  expect(others).not.toContainEqual(first);
});

test.each([5, 7, 11])('%i photos are not offered a grid of slivers', (count) => {
  const suggestions = suggestLayouts(times(count, LANDSCAPE), canvasOf('1:1'));
  expect(suggestions.filter(({ layout }) => equalGridOf(layout))).toEqual([]);
});

test('when one of three like photos has to be larger, it is the first', () => {
  expect(leadOf(bestLayout(times(3, LANDSCAPE), canvasOf('4:5')))).toBeGreaterThan(2);
});

test('a panorama gets a strip across the canvas, and a long screenshot one down it', () => {
  const strip = (photo) => cellsOf(bestLayout([...times(4, SQUARE), photo], canvasOf('1:1')))[4];
  expect(strip(PANORAMA).width).toBe(1);
  expect(strip(SCREENSHOT).height).toBe(1);
});

test('edges that nearly meet are lined up', () => {
  const photos = [LANDSCAPE, PORTRAIT, { width: 7, height: 5 }, PORTRAIT];
  const cells = cellsOf(bestLayout(photos, canvasOf('1:1')));
  expect(cells[1].x).toBeGreaterThan(0.6);
  expect(cells[3].x).toBe(cells[1].x);
});

test('layouts are alike by their cells, whichever photos are in them', () => {
  const column = gridLayout({ rows: 2, cols: 1 });
  const byColumns = cellsOf({ direction: 'row', weights: [1, 1], parts: [column, column] });
  expect(likeness(byColumns, cellsOf(gridLayout({ rows: 2, cols: 2 })))).toBe(1);
  expect(likeness(byColumns, cellsOf(column))).toBe(0.5);
});
