import { gridLayout } from '../grid';
import type { Size } from '../model';
import { clamp } from '../rect';
import { aspectOf, featuresFirst, isRoomy, rate, type Candidate } from './rating';
import { searchBlocks, type Block, type Direction } from './search';
import { toLayout } from './weights';

/** A longer photo is laid out as if it were this long, so that it cannot squeeze the others. */
const MAX_PHOTO_ASPECT = 3.2;
/** A grid with longer cells is made of slivers. */
const MAX_GRID_ASPECT = 2.3;
/** Tried in turn until every cell is large enough. */
const EVENNESS_STEPS = [0, 0.3, 0.6, 1];

/** Plain rows, plain columns, and each with one more split inside. Rating is slow, so few are kept. */
const SEARCHES: { direction: Direction; depth: number; keep: number }[] = [
  { direction: 'column', depth: 2, keep: 3 },
  { direction: 'row', depth: 2, keep: 3 },
  { direction: 'column', depth: 3, keep: 4 },
  { direction: 'row', depth: 3, keep: 4 },
];

export const byCost = (a: Candidate, b: Candidate): number => a.cost - b.cost;

/** The first photo should have `emphasis` times the area of each other one. */
const toBlocks = (photos: readonly Size[], canvas: Size, emphasis = 1): Block[] =>
  photos.map((photo, index) => ({
    aspect: clamp(aspectOf(photo), 1 / MAX_PHOTO_ASPECT, MAX_PHOTO_ASPECT) / aspectOf(canvas),
    share: (index === 0 ? emphasis : 1) / (photos.length - 1 + emphasis),
    end: index + 1,
    cost: 0,
    parts: [],
  }));

function fitted(photos: Block[], accept: (candidate: Candidate) => boolean): Candidate[] {
  const fit = (block: Block, direction: Direction): Candidate[] => {
    for (const evenness of EVENNESS_STEPS) {
      const candidate = rate(toLayout(block, direction, evenness), photos);
      if (accept(candidate)) return [candidate];
    }
    return [];
  };
  return SEARCHES.flatMap(({ direction, depth, keep }) =>
    searchBlocks(photos, direction, depth)
      .slice(0, keep)
      .flatMap((block) => fit(block, direction)),
  ).sort(byCost);
}

/** Layouts that give the photos about the same area, the best first. */
export const balancedCandidates = (photos: readonly Size[], canvas: Size): Candidate[] =>
  fitted(toBlocks(photos, canvas), (candidate) => isRoomy(candidate, 1 / photos.length));

/** Layouts that make the first photo large, the best first. */
export function featureCandidates(photos: readonly Size[], canvas: Size): Candidate[] {
  const emphasis = 1.2 + 0.4 * photos.length;
  return fitted(
    toBlocks(photos, canvas, emphasis),
    (candidate) =>
      featuresFirst(candidate) && isRoomy(candidate, 1 / (photos.length - 1 + emphasis)),
  );
}

/** Every equal grid that the photos fill, the best first. */
export function gridCandidates(photos: readonly Size[], canvas: Size): Candidate[] {
  const blocks = toBlocks(photos, canvas);
  return photos
    .map((_, index) => ({ rows: index + 1, cols: photos.length / (index + 1) }))
    .filter(({ rows, cols }) => {
      const aspect = (aspectOf(canvas) * rows) / cols;
      return Number.isInteger(cols) && Math.max(aspect, 1 / aspect) <= MAX_GRID_ASPECT;
    })
    .map((grid) => rate(gridLayout(grid), blocks))
    .sort(byCost);
}
