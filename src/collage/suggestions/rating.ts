import { equalGridOf } from '../grid';
import { cellAreas, sum, thinnestOf } from '../layout';
import type { Layout, Rect, Size } from '../model';
import { scaleRect, wholeOf } from '../rect';
import { UNITS } from './weights';

export type Structure = 'grid' | 'rows' | 'columns' | 'mosaic';

export interface Candidate {
  layout: Layout;
  structure: Structure;
  /** On a canvas of 1 by 1. */
  cells: Rect[];
  /** The share of each photo that its cell cuts off. */
  crops: number[];
  /** The mean crop, plus the crop that it would be worth to be rid of its other faults. */
  cost: number;
}

/** Of the mean cell's area. */
const MIN_AREA = 0.42;
/** Of the canvas's width and height. */
const MIN_THICKNESS = 0.1;
/** A featured photo's area over that of the next largest, and over the mean of the others. */
const FEATURE_LEAD = 1.8;
const FEATURE_MIN_AREA = 0.24;

const STRUCTURE_COST: Record<Structure, number> = {
  grid: 0,
  rows: 0.03,
  columns: 0.03,
  mosaic: 0.05,
};
const IMBALANCE_COST = 0.25;
const EDGE_COST = 0.04;
const CLIMB_COST = 0.02;

const FRAME = wholeOf({ width: UNITS, height: UNITS });

export const mean = (values: readonly number[]): number => sum(values) / values.length;
export const aspectOf = (size: Size): number => size.width / size.height;
const areaOf = (size: Size): number => size.width * size.height;

const depthOf = (layout: Layout): number =>
  layout === 'cell' ? 0 : 1 + Math.max(...layout.parts.map(depthOf));

function structureOf(layout: Layout): Structure {
  if (layout === 'cell' || equalGridOf(layout)) return 'grid';
  if (depthOf(layout) > 2) return 'mosaic';
  return layout.direction === 'column' ? 'rows' : 'columns';
}

/** How many lines the dividers lie on, for each divider. It is least in a grid. */
const edgesPerCell = (cells: Rect[]): number =>
  (new Set(cells.map((cell) => cell.x)).size + new Set(cells.map((cell) => cell.y)).size) /
  cells.length;

/** How far the eye goes back up the canvas to see the photos in order. */
const climbOf = (cells: Rect[]): number =>
  sum(cells.map((cell, index) => Math.max(0, cell.y - (cells[index + 1] ?? cell).y)));

export function rate(layout: Layout, photos: { aspect: number; share: number }[]): Candidate {
  const cells = cellAreas(layout, FRAME).map((cell) => scaleRect(cell, 1 / UNITS));
  const structure = structureOf(layout);
  const crops = photos.map((photo, index) => {
    const stretch = aspectOf(cells[index] ?? FRAME) / photo.aspect;
    return 1 - Math.min(stretch, 1 / stretch);
  });
  const imbalance = sum(
    photos.map(
      (photo, index) => photo.share * Math.log(photo.share / areaOf(cells[index] ?? FRAME)),
    ),
  );
  const cost =
    mean(crops) +
    STRUCTURE_COST[structure] +
    IMBALANCE_COST * imbalance +
    EDGE_COST * edgesPerCell(cells) +
    CLIMB_COST * climbOf(cells);
  return { layout, structure, cells, crops, cost };
}

export const isRoomy = ({ cells }: Candidate, share: number): boolean =>
  thinnestOf(cells) >= MIN_THICKNESS && cells.every((cell) => areaOf(cell) >= MIN_AREA * share);

export function featuresFirst({ cells }: Candidate): boolean {
  const [first = 0, ...others] = cells.map(areaOf);
  return first >= Math.max(FEATURE_MIN_AREA, FEATURE_LEAD * Math.max(...others));
}

/** Intersection over union. */
function overlap(a: Rect, b: Rect): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  if (width <= 0) return 0;
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return height <= 0 ? 0 : (width * height) / (areaOf(a) + areaOf(b) - width * height);
}

/** 1 when two layouts have the same cells, whichever photos are in them. */
export const likeness = (a: Candidate, b: Candidate): number =>
  sum(
    a.cells.map((cell) => areaOf(cell) * Math.max(...b.cells.map((other) => overlap(cell, other)))),
  );
