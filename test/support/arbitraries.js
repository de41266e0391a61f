import { constant, constantFrom, double, integer, oneof, record, array, tuple } from 'fast-check';

import { gridLayout } from '@/collage/grid';
import { isValidLayout } from '@/collage/layout';
import { BACKGROUNDS } from '@/collage/model';

export const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

export const GRIDS = upTo(12).flatMap((rows) =>
  upTo(Math.floor(12 / rows)).map((cols) => ({ rows, cols })),
);

export const between = (min, max) => double({ min, max, noNaN: true });

const split = (depth) =>
  tuple(
    constantFrom('row', 'column'),
    array(
      tuple(
        integer({ min: 1, max: 20 }),
        depth === 0
          ? constant('cell')
          : oneof(constant('cell'), constant('cell'), split(depth - 1)),
      ),
      { minLength: 2, maxLength: 4 },
    ),
  ).map(([direction, pairs]) => ({
    direction,
    weights: pairs.map(([weight]) => weight),
    parts: pairs.map(([, part]) => part),
  }));

export const anyLayout = oneof(constantFrom(...GRIDS.map(gridLayout)), {
  arbitrary: split(3).filter(isValidLayout),
  weight: 3,
});

export const anyStyle = record({
  background: constantFrom(...BACKGROUNDS),
  spacingPx: integer({ min: 0, max: 120 }),
  marginPercent: integer({ min: 0, max: 20 }).map((halves) => halves / 2),
  cornerPercent: integer({ min: 0, max: 20 }).map((halves) => halves / 2),
});
