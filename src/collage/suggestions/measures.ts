import { sum } from '../layout';
import type { Rect, Size } from '../model';
import { areaOf } from '../rect';

export const aspectOf = (size: Size): number => size.width / size.height;

/** The long side over the short one. */
export const elongation = (aspect: number): number => (aspect < 1 ? 1 / aspect : aspect);

/** The share of a photo that is cut off when it fills a cell. */
export const cropOf = (photoAspect: number, cell: Size): number =>
  1 - 1 / elongation(aspectOf(cell) / photoAspect);

/** Intersection over union. */
function overlap(a: Rect, b: Rect): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  if (width <= 0) return 0;
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return height <= 0 ? 0 : (width * height) / (areaOf(a) + areaOf(b) - width * height);
}

/** From 0 to 1, which is for the same cells in any order. */
export const likeness = (cells: readonly Rect[], others: readonly Rect[]): number =>
  sum(
    cells.map((cell) => others.reduce((most, other) => Math.max(most, overlap(cell, other)), 0)),
  ) / cells.length;
