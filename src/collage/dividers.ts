import { gridOf } from './grid';
import { cellAreas, divide, lowestTerms, sum } from './layout';
import type { Layout, Point, Rect, Split } from './model';
import { clamp } from './rect';

/** The line between two neighbouring parts of a split. Lengths are in the frame's units. */
export interface Divider {
  /** The parts to go down through to reach its split. */
  path: number[];
  /** It follows this part. */
  index: number;
  /** The axis that it moves along. */
  axis: keyof Point;
  position: number;
  min: number;
  max: number;
  /** Its split's rectangle, which it crosses from side to side. */
  bounds: Rect;
  /** The positions that give even shares. */
  snaps: number[];
}

/** Divisible by every count of cells, so that even shares are exact. */
const TOTAL_WEIGHT = 27_720;
/** The least share of the frame that dragging leaves a cell, unless there are too many for that. */
const USABLE_SHARE = 0.12;

export const SPAN = { x: 'width', y: 'height' } as const;
export const CROSS = { x: 'y', y: 'x' } as const;

/** The most cells that lie one after another in a direction. */
function countAlong(direction: Split['direction'], layout: Layout): number {
  if (layout === 'cell') return 1;
  const counts = layout.parts.map((part) => countAlong(direction, part));
  return layout.direction === direction ? sum(counts) : Math.max(...counts);
}

/** In a grid the rows share their dividers, which then run its whole height. */
export function dividersOf(layout: Layout, frame: Rect): Divider[] {
  const aligned = gridOf(layout) !== null;

  function within(split: Layout, bounds: Rect, path: number[]): Divider[] {
    if (split === 'cell') return [];
    const axis = split.direction === 'row' ? 'x' : 'y';
    const span = SPAN[axis];
    const usable = frame[span] * Math.min(USABLE_SHARE, 0.75 / countAlong(split.direction, layout));
    const parts = divide(split, bounds);
    const leastLength = ({ part, rect }: (typeof parts)[number]): number =>
      rect[span] *
      Math.min(1, usable / Math.min(...cellAreas(part, rect).map((area) => area[span])));

    const own = parts.flatMap((before, index): Divider[] => {
      const after = parts[index + 1];
      if (!after) return [];
      const [start, end] = [before.rect[axis], after.rect[axis] + after.rect[span]];
      const snaps = [bounds[axis] + (bounds[span] * (index + 1)) / parts.length, (start + end) / 2];
      const limits = { min: start + leastLength(before), max: end - leastLength(after) };
      return [{ path, index, axis, position: after.rect[axis], ...limits, bounds, snaps }];
    });
    const nested = parts
      .slice(0, aligned ? 1 : undefined)
      .flatMap(({ part, rect }, index) => within(part, aligned ? bounds : rect, [...path, index]));
    return [...own, ...nested];
  }

  return within(layout, frame, []);
}

/** A position drawn to an even share, or into line with another divider, if one is within `reach`. */
export function snapDivider(
  divider: Divider,
  all: Divider[],
  position: number,
  reach: number,
): number {
  const parallel = all.filter(({ axis, path }) => axis === divider.axis && path !== divider.path);
  const targets = [...divider.snaps, ...parallel.map((other) => other.position)];
  return targets.find((target) => Math.abs(target - position) <= reach) ?? position;
}

function reweigh({ weights }: Split, index: number, share: number): number[] {
  const edges = weights.map((_, at) =>
    Math.round(
      TOTAL_WEIGHT * (at === index ? share : sum(weights.slice(0, at + 1)) / sum(weights)),
    ),
  );
  return lowestTerms(edges.map((edge, at) => edge - (edges[at - 1] ?? 0)));
}

export function moveDivider(layout: Layout, divider: Divider, position: number): Layout {
  const { path, index, axis, bounds, min, max } = divider;
  const share = (clamp(position, min, max) - bounds[axis]) / bounds[SPAN[axis]];
  const aligned = gridOf(layout) !== null;
  const within = (split: Layout, depth: number): Layout => {
    if (split === 'cell') return split;
    if (depth === path.length) return { ...split, weights: reweigh(split, index, share) };
    const parts = split.parts.map((part, at) =>
      aligned || at === path[depth] ? within(part, depth + 1) : part,
    );
    return { ...split, parts };
  };
  return within(layout, 0);
}
