import { array, assert, nat, property, tuple } from 'fast-check';

import { dividerAt, placeHandles } from '@/collage/dividerHandles';
import { dividersOf, moveDivider, snapDivider } from '@/collage/dividers';
import { gridLayout, gridOf } from '@/collage/grid';
import { cellAreas } from '@/collage/layout';
import { clamp, distance } from '@/collage/rect';
import { layoutSchema } from '@/collage/schema';

import { anyLayout, between } from '../../support/arbitraries';

const FRAME = { x: 100, y: 100, width: 3000, height: 1800 };
const GRID = gridLayout({ rows: 2, cols: 3 });
const move = (layout, index, position) =>
  moveDivider(layout, dividersOf(layout, FRAME)[index], position);
const widths = (layout) => cellAreas(layout, FRAME).map(({ width }) => width);

test('in a grid a divider moves along its whole length, and only its neighbours change', () => {
  expect(dividersOf(GRID, FRAME).map(({ axis, position }) => axis + position)).toEqual([
    'y1000',
    'x1100',
    'x2100',
  ]);
  const moved = move(GRID, 1, 1400);
  expect(widths(moved)).toEqual([1300, 700, 1000, 1300, 700, 1000]);
  expect(gridOf(moved)).toEqual({ rows: 2, cols: 3 });
});

test('it stops at a usable size, also among twelve thin cells', () => {
  expect(widths(move(GRID, 1, 9999)).slice(0, 3)).toEqual([1640, 360, 1000]);
  expect(widths(move(gridLayout({ rows: 1, cols: 12 }), 0, 0)).slice(0, 3)).toEqual([
    188, 312, 250,
  ]);
});

test('it snaps to an even share, which gives back the very same grid', () => {
  const moved = move(GRID, 1, 1400);
  const all = dividersOf(moved, FRAME);
  expect(snapDivider(all[1], all, 1200, 40)).toBe(1200);
  expect(moveDivider(moved, all[1], snapDivider(all[1], all, 1130, 40))).toEqual(GRID);
});

test('after any moves a layout can still be stored, and each divider is where it was put', () => {
  const holds = (start, moves) => {
    let layout = start;
    for (const [which, position] of start === 'cell' ? [] : moves) {
      const index = which % dividersOf(layout, FRAME).length;
      const { min, max } = dividersOf(layout, FRAME)[index];
      const before = gridOf(layout);
      layout = move(layout, index, position);
      expect(layoutSchema.safeParse(layout).error).toBeUndefined();
      if (!before && gridOf(layout)) continue;
      expect(
        Math.abs(dividersOf(layout, FRAME)[index].position - clamp(position, min, max)),
      ).toBeLessThan(1);
    }
  };
  assert(property(anyLayout, array(tuple(nat(), between(-500, 3500))), holds), {
    seed: 3,
    numRuns: 500,
  });
});

test('the handles of a 2×2 keep off the crossing, and a touch takes the nearer line', () => {
  const layout = gridLayout({ rows: 2, cols: 2 });
  const dividers = dividersOf(layout, FRAME);
  const handles = placeHandles(dividers, cellAreas(layout, FRAME), 200);
  expect(handles.map((handle) => distance(handle, { x: 1600, y: 1000 }))).toEqual([750, 450]);
  const touched = (x, y) => dividerAt(dividers, handles, { x, y }, 200)?.axis;
  expect([touched(1610, 1100), touched(2900, 950), touched(2500, 400)]).toEqual([
    'x',
    'y',
    undefined,
  ]);
});
