import { assert, constantFrom, integer, property, record } from 'fast-check';

import { blankCollage } from '@/collage/edits';
import { equalGridOf, gridLayout, gridOf } from '@/collage/grid';
import { sum } from '@/collage/layout';
import { ASPECTS } from '@/collage/model';
import { areaOf } from '@/collage/rect';
import { layOut, resizeScene } from '@/collage/scene';
import { LONG_EDGES } from '@/collage/settings';

import { anyLayout, anyStyle, GRIDS } from '../../support/arbitraries';

const anyScene = record({
  layout: anyLayout,
  style: anyStyle,
  aspect: constantFrom(...ASPECTS),
  longEdge: constantFrom(...LONG_EDGES),
}).map(({ longEdge, ...preset }) => ({
  ...layOut({ collage: blankCollage(preset), photos: [] }, longEdge),
  style: preset.style,
}));

/** How far apart two rectangles are, across or down. Below zero they overlap. */
const apart = (a, b) =>
  Math.max(a.x - b.x - b.width, b.x - a.x - a.width, a.y - b.y - b.height, b.y - a.y - a.height);

const borders = ({ cells, size }) => [
  Math.min(...cells.map(({ x }) => x)),
  Math.min(...cells.map(({ y }) => y)),
  Math.min(...cells.map(({ x, width }) => size.width - x - width)),
  Math.min(...cells.map(({ y, height }) => size.height - y - height)),
];

/** Cells that are a gap apart or more, and with a gap each cover the frame, leave no other space. */
function expectTiled({ cells, frame, spacing }) {
  expect(cells.flatMap(Object.values).every(Number.isInteger)).toBe(true);
  expect(cells.every(({ width, height }) => width > 0 && height > 0)).toBe(true);
  expect(cells.every((a, i) => cells.slice(0, i).every((b) => apart(a, b) >= spacing))).toBe(true);
  expect(sum(cells.map(({ width, height }) => (width + spacing) * (height + spacing)))).toBe(
    areaOf(frame),
  );
}

test('any layout, in any aspect, size and style, tiles the canvas inside its margin exactly', () => {
  const holds = (scene) => {
    const { size, spacing, style, cells } = scene;
    expectTiled(scene);
    const margin = Math.round((Math.min(size.width, size.height) * style.marginPercent) / 100);
    const [near, far] = [Math.floor, Math.ceil].map((round) => margin + round(spacing / 2));
    expect(borders(scene)).toEqual([near, near, far, far]);
    const thinnest = Math.min(...cells.flatMap(({ width, height }) => [width, height]));
    expect(spacing === style.spacingPx || thinnest - spacing <= 1).toBe(true);
  };
  assert(property(anyScene, holds), { seed: 7, numRuns: 1000 });
});

test('a small preview keeps every gap and border that the export has, and adds none', () => {
  const holds = (scene, side) => {
    const small = resizeScene(scene, side / Math.max(scene.size.width, scene.size.height));
    expectTiled(small);
    expect(small.spacing > 0).toBe(scene.spacing > 0);
    expect(new Set(borders(small)).size).toBe(1);
    expect(borders(small)[0] > 0).toBe(borders(scene)[2] > 0);
  };
  assert(property(anyScene, integer({ min: 120, max: 1200 }), holds), { seed: 7, numRuns: 500 });
});

test('a grid is known by its aligned cells, and is equal only with even weights', () => {
  expect(GRIDS.map((grid) => equalGridOf(gridLayout(grid)))).toEqual(GRIDS);
  const row = (...weights) => ({ direction: 'row', weights, parts: weights.map(() => 'cell') });
  const stack = (...parts) => ({ direction: 'column', weights: [1, 1], parts });
  expect(gridOf(stack(row(1, 2), row(1, 2)))).toEqual({ rows: 2, cols: 2 });
  expect(equalGridOf(stack(row(1, 2), row(1, 2)))).toBeNull();
  expect(gridOf(stack(row(1, 2), row(2, 1)))).toBeNull();
});
