import { equalGridOf } from '../grid';
import { sum } from '../layout';
import type { Layout, Rect } from '../model';
import { areaOf } from '../rect';
import { cropOf } from './measures';
import { UNEVEN_COST } from './search';
import type { Arrangement } from './stretch';
import type { Target } from './targets';

export type Structure = 'grid' | 'rows' | 'columns' | 'mosaic';

export interface Candidate extends Arrangement {
  structure: Structure;
  meanCrop: number;
  /** The worst crop of a target's shape, which allows for a panorama losing its ends. */
  misfit: number;
  /** The mean crop, plus for each other fault the crop that would be as bad. */
  cost: number;
}

const STRUCTURE_COST: Record<Structure, number> = {
  grid: 0,
  rows: 0.03,
  columns: 0.035,
  mosaic: 0.04,
};
const WORST_CROP_COST = 0.25;
const LINE_COST = 0.05;
const CLIMB_COST = 0.055;
/** For area over the first cell's: if one photo has to be larger, it should be the first. */
const LATE_LARGE_COST = 0.05;

const depthOf = (layout: Layout): number =>
  layout === 'cell' ? 0 : 1 + layout.parts.reduce((most, part) => Math.max(most, depthOf(part)), 0);

function structureOf(layout: Layout): Structure {
  if (depthOf(layout) > 2) return 'mosaic';
  if (layout === 'cell' || equalGridOf(layout)) return 'grid';
  return layout.direction === 'column' ? 'rows' : 'columns';
}

/** How many lines the cells start on. The better they line up, the fewer. */
const countLines = (cells: readonly Rect[]): number =>
  new Set(cells.map((cell) => cell.x)).size + new Set(cells.map((cell) => cell.y)).size;

/** How far the eye has to go back up the canvas to see the photos in order. */
const climbOf = (cells: readonly Rect[]): number =>
  sum(cells.map((cell, index) => Math.max(0, cell.y - (cells[index + 1] ?? cell).y)));

export function rate({ layout, cells }: Arrangement, targets: readonly Target[]): Candidate {
  let meanCrop = 0;
  let worstCrop = 0;
  let misfit = 0;
  let meanScale = 0;
  targets.forEach((target, index) => {
    const cell = cells[index];
    if (!cell) return;
    const crop = cropOf(target.photoAspect, cell);
    meanCrop += crop / cells.length;
    worstCrop = Math.max(worstCrop, crop);
    misfit = Math.max(misfit, cropOf(target.aspect, cell));
    meanScale += areaOf(cell) ** 2 / target.area;
  });
  const structure = structureOf(layout);
  const areas = cells.map(areaOf);
  const cost =
    meanCrop +
    STRUCTURE_COST[structure] +
    WORST_CROP_COST * worstCrop +
    UNEVEN_COST * (meanScale - 1) +
    (LINE_COST * countLines(cells)) / cells.length +
    CLIMB_COST * climbOf(cells) +
    LATE_LARGE_COST * (Math.max(...areas) - (areas[0] ?? 0));
  return { layout, cells, structure, meanCrop, misfit, cost };
}

export const byCost = (a: Candidate, b: Candidate): number => a.cost - b.cost;
