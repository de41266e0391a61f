import { gridLayout } from '../grid';
import { cellAreas, thinnestOf } from '../layout';
import type { Rect, Size } from '../model';
import { areaOf, scaleRect, wholeOf } from '../rect';
import { aspectOf, elongation } from './measures';
import { byCost, rate, type Candidate } from './rating';
import { searchBlocks, type Block, type Direction } from './search';
import { stretch } from './stretch';
import { ORDINARY_ASPECT, targetsFor, type Target } from './targets';

type Check = (cells: readonly Rect[]) => boolean;

/** Of the canvas's width and height, so that every cell can be tapped. */
const MIN_THICKNESS = 0.1;
/** Of a cell's target area: 40%, and a little for rounding to pixels. */
const MIN_SCALE = 0.41;
/** A grid with longer cells is made of slivers. */
const MAX_GRID_ASPECT = 2.05;
/** A featured photo's least area: of the canvas, and over that of the next largest. */
const MIN_FEATURE_AREA = 0.25;
const MIN_FEATURE_LEAD = 1.9;

/** Plain rows, plain columns, and each with one more split inside. */
const SEARCHES: readonly { direction: Direction; depth: number }[] = [
  { direction: 'column', depth: 2 },
  { direction: 'row', depth: 2 },
  { direction: 'column', depth: 3 },
  { direction: 'row', depth: 3 },
];
/** Rating is the slow part, so the more photos there are, the fewer blocks are rated. */
const RATED_CELLS_PER_SEARCH = 30;
const EVENNESS_STEPS = [0, 0.15, 0.3, 0.6, 1];

export function isFirstLarge(cells: readonly Rect[], lead = MIN_FEATURE_LEAD): boolean {
  const areas = cells.map(areaOf);
  const first = areas.shift() ?? 0;
  return first >= MIN_FEATURE_AREA && areas.every((area) => first >= lead * area);
}

/** Evens a block's cells until they pass the check, and further for as long as that helps. */
function settle(
  block: Block,
  direction: Direction,
  targets: Target[],
  check: Check,
): Candidate | undefined {
  let best: Candidate | undefined;
  for (const evenness of EVENNESS_STEPS) {
    const arrangement = stretch(block, direction, evenness);
    if (!check(arrangement.cells)) continue;
    const candidate = rate(arrangement, targets);
    if (best && candidate.cost > best.cost) break;
    best = candidate;
  }
  return best;
}

function fitted(photos: readonly Size[], canvas: Size, emphasis: number): Candidate[] {
  const minArea = MIN_SCALE / (photos.length - 1 + emphasis);
  const check: Check = (cells) =>
    cells.every((cell) => areaOf(cell) >= minArea) &&
    thinnestOf(cells) >= MIN_THICKNESS &&
    (emphasis === 1 || isFirstLarge(cells));

  function upTo(maxAspect: number): Candidate[] {
    const targets = targetsFor(photos, canvas, emphasis, maxAspect);
    return SEARCHES.flatMap(({ direction, depth }) =>
      searchBlocks(targets, direction, depth)
        .slice(0, Math.floor(RATED_CELLS_PER_SEARCH / photos.length))
        .flatMap((block) => settle(block, direction, targets, check) ?? []),
    );
  }

  // A panorama is tried both as a strip and with its ends cut off. Squares fit when nothing else does.
  const tryStrips =
    emphasis === 1 && photos.some((photo) => elongation(aspectOf(photo)) > ORDINARY_ASPECT);
  const found = upTo(ORDINARY_ASPECT).concat(tryStrips ? upTo(Infinity) : []);
  return (found.length > 0 ? found : upTo(1)).sort(byCost);
}

/** Layouts that give the photos about the same area, the best first. */
export const balancedCandidates = (photos: readonly Size[], canvas: Size): Candidate[] =>
  fitted(photos, canvas, 1);

/** The first photo is as large as two others among two photos, rising to six among twelve. */
const emphasisFor = (count: number): number => 2 + (count - 2) * 0.4;

/** Layouts that make the first photo large, the best first. */
export const featureCandidates = (photos: readonly Size[], canvas: Size): Candidate[] =>
  fitted(photos, canvas, emphasisFor(photos.length));

/** The best equal grid that the photos fill, if one has no slivers. */
export function gridCandidate(photos: readonly Size[], canvas: Size): Candidate | undefined {
  const targets = targetsFor(photos, canvas, 1, ORDINARY_ASPECT);
  return photos
    .map((_, index) => ({ rows: index + 1, cols: photos.length / (index + 1) }))
    .filter(({ cols }) => Number.isInteger(cols))
    .filter(({ rows, cols }) => elongation((aspectOf(canvas) * rows) / cols) <= MAX_GRID_ASPECT)
    .map(({ rows, cols }) => {
      const layout = gridLayout({ rows, cols });
      const squares = cellAreas(layout, wholeOf({ width: cols, height: rows }));
      const cells = squares.map((square) => scaleRect(square, 1 / cols, 1 / rows));
      return rate({ layout, cells }, targets);
    })
    .sort(byCost)[0];
}
