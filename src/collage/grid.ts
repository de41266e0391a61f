import equal from 'fast-deep-equal';

import { countCells } from './layout';
import { MAX_CELLS, type Grid, type Layout, type Split } from './model';

export const GRID_PRESETS: readonly Grid[] = [
  { rows: 2, cols: 2 },
  { rows: 3, cols: 3 },
  { rows: 4, cols: 2 },
  { rows: 2, cols: 3 },
  { rows: 1, cols: 2 },
  { rows: 2, cols: 1 },
  { rows: 3, cols: 2 },
  { rows: 2, cols: 4 },
  { rows: 3, cols: 4 },
];

export const isValidGrid = ({ rows, cols }: Grid): boolean =>
  rows >= 1 && cols >= 1 && rows * cols <= MAX_CELLS;

export const sameGrid = (a: Grid, b: Grid | null): boolean =>
  a.rows === b?.rows && a.cols === b.cols;

export const isPresetGrid = (grid: Grid): boolean =>
  GRID_PRESETS.some((preset) => sameGrid(preset, grid));

export const gridLabel = ({ rows, cols }: Grid): string => `${rows}×${cols}`;

const repeat = (direction: Split['direction'], count: number, part: Layout): Layout =>
  count === 1
    ? part
    : { direction, weights: Array<number>(count).fill(1), parts: Array<Layout>(count).fill(part) };

export const gridLayout = ({ rows, cols }: Grid): Layout =>
  repeat('column', rows, repeat('row', cols, 'cell'));

const partsAlong = (direction: Split['direction'], layout: Layout): readonly Layout[] =>
  layout !== 'cell' && layout.direction === direction ? layout.parts : [layout];

/** The rows and columns of a layout whose cells line up in both, equal or not. */
export function gridOf(layout: Layout): Grid | null {
  const rows = partsAlong('column', layout);
  const [first = 'cell'] = rows;
  const cells = partsAlong('row', first);
  const aligned = cells.every((cell) => cell === 'cell') && rows.every((row) => equal(row, first));
  return aligned ? { rows: rows.length, cols: cells.length } : null;
}

/** A layout's own grid, or the squarest one that has as many cells. */
export function nearestGrid(layout: Layout): Grid {
  const cols = Math.ceil(Math.sqrt(countCells(layout)));
  return gridOf(layout) ?? { rows: Math.ceil(countCells(layout) / cols), cols };
}

const isEven = (layout: Layout): boolean =>
  layout === 'cell' || (new Set(layout.weights).size === 1 && layout.parts.every(isEven));

export const equalGridOf = (layout: Layout): Grid | null =>
  isEven(layout) ? gridOf(layout) : null;
