import { MAX_CELLS, type Layout, type Rect, type Split } from './model';
import { shortEdgeOf } from './rect';

/** How many splits may lie inside one another. */
export const MAX_LAYOUT_DEPTH = 6;
export const MAX_WEIGHT = 100_000;
/** The least share of the layout's width, and of its height, that a cell may have. */
const MIN_CELL_SHARE = 0.04;

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

const gcd = (a: number, b: number): number => (b > 0 ? gcd(b, a % b) : a);

/** The smallest whole weights in the same proportions, so that layouts that look the same are equal. */
export function lowestTerms(weights: readonly number[]): number[] {
  const divisor = weights.reduce(gcd);
  return weights.map((weight) => weight / divisor);
}

export const countCells = (layout: Layout): number =>
  layout === 'cell' ? 1 : sum(layout.parts.map(countCells));

/** A split's parts with their shares of a frame. They meet on whole pixels, with no seam. */
export function divide(split: Split, frame: Rect): { part: Layout; rect: Rect }[] {
  const { direction, weights, parts } = split;
  const length = direction === 'row' ? frame.width : frame.height;
  const edge = (index: number): number =>
    Math.round((sum(weights.slice(0, index)) * length) / sum(weights));
  return parts.map((part, index) => {
    const [start, span] = [edge(index), edge(index + 1) - edge(index)];
    const rect =
      direction === 'row'
        ? { ...frame, x: frame.x + start, width: span }
        : { ...frame, y: frame.y + start, height: span };
    return { part, rect };
  });
}

/** Each cell's share of a frame, before any spacing. Together they cover it exactly. */
export const cellAreas = (layout: Layout, frame: Rect): Rect[] =>
  layout === 'cell'
    ? [frame]
    : divide(layout, frame).flatMap(({ part, rect }) => cellAreas(part, rect));

export const thinnestOf = (areas: readonly Rect[]): number => Math.min(...areas.map(shortEdgeOf));

const FINE_FRAME = { x: 0, y: 0, width: 1e6, height: 1e6 };

export const isValidLayout = (layout: Layout): boolean =>
  countCells(layout) <= MAX_CELLS &&
  thinnestOf(cellAreas(layout, FINE_FRAME)) >= MIN_CELL_SHARE * FINE_FRAME.width;
