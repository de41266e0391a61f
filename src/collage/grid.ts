import { MAX_CELLS, type Grid, type Shape } from './model';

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

export const cellCount = ({ rows, cols }: Grid): number => rows * cols;

export const isValidGrid = (grid: Grid): boolean =>
  grid.rows >= 1 && grid.cols >= 1 && cellCount(grid) <= MAX_CELLS;

export const sameGrid = (a: Grid, b: Grid): boolean => a.rows === b.rows && a.cols === b.cols;

export const gridLabel = ({ rows, cols }: Grid): string => `${rows}×${cols}`;

export const shapeLabel = (shape: Shape): string => `${gridLabel(shape)} · ${shape.aspect}`;
