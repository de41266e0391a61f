import type { Split } from '../model';
import type { Target } from './targets';

export type Direction = Split['direction'];

/** One photo, or consecutive photos joined into a rectangle with each in its target's shape. */
export interface Block extends Pick<Target, 'aspect' | 'area'> {
  /** None for a photo. The parts of a row are columns or photos, and the other way round. */
  parts: readonly Block[];
  /** The index of the photo after its last. */
  end: number;
  /** Each photo's share of the block over the share it should have: the mean by area, and the least. */
  meanScale: number;
  leastScale: number;
  splits: number;
  /** The crop that would be as bad as its uneven sizes and its splits. */
  cost: number;
}

/** Blocks listed by the index of their first photo. */
type Pieces = readonly (readonly Block[])[];

/** Of blocks whose aspects differ by about this share, only the cheapest is kept. */
const INNER_STEP = 0.2;
const OUTER_STEP = 0.05;
/** Up to this many photos, every block is kept, so that there are enough to choose from. */
const MAX_EXHAUSTIVE = 5;

/** For each 1 of `meanScale` over 1, which is its value when every photo has its target area. */
export const UNEVEN_COST = 0.12;
/** A smaller photo may have to be enlarged later, which crops it and its neighbours. */
const SMALL_SCALE = 0.48;
const SMALL_COST = 0.8;
const SPLIT_COST = 0.005;
/** A costlier block is hardly ever part of a good layout. */
const MAX_COST = 0.2;

/** The factor by which a block may miss its target area. Few photos leave little choice. */
const slackFor = (count: number): number => 1.5 + 40 / count ** 2;

export const across = (direction: Direction): Direction => (direction === 'row' ? 'column' : 'row');

/** Lengths add: side by side they are the aspects, and stacked their inverses. */
export const lengthOf = (block: Block, direction: Direction): number =>
  direction === 'row' ? block.aspect : 1 / block.aspect;

/** Rows or columns of two or more pieces, from photo `start` to any later one. */
function lineUp(pieces: Pieces, start: number, direction: Direction, step: number): Block[] {
  const slack = slackFor(pieces.length);
  const keepAll = pieces.length <= MAX_EXHAUSTIVE;
  const byEnd: Map<number, Block>[] = [];

  function extend(line: Block, partsSoFar: readonly Block[], splitsSoFar: number): void {
    const lengthSoFar = lengthOf(line, direction);
    pieces[line.end]?.forEach((piece) => {
      const length = lengthSoFar + lengthOf(piece, direction);
      const area = line.area + piece.area;
      // Even from edge to edge of the canvas, it would cover only 1 / length.
      if (area * length > slack) return;

      const share = lengthSoFar / length;
      const lineScale = (share * area) / line.area;
      const pieceScale = ((1 - share) * area) / piece.area;
      const meanScale =
        share * lineScale * line.meanScale + (1 - share) * pieceScale * piece.meanScale;
      const leastScale = Math.min(lineScale * line.leastScale, pieceScale * piece.leastScale);
      const splits = splitsSoFar + piece.splits;
      const shortfall = Math.max(0, SMALL_SCALE - leastScale);
      const cost = UNEVEN_COST * (meanScale - 1) + SMALL_COST * shortfall + SPLIT_COST * splits;
      if (cost > MAX_COST && !keepAll) return;

      const end = piece.end;
      const kept = (byEnd[end] ??= new Map<number, Block>());
      const key = keepAll ? kept.size : Math.round(Math.log(length) / step);
      if (cost >= (kept.get(key)?.cost ?? Infinity)) return;
      const aspect = direction === 'row' ? length : 1 / length;
      const parts = partsSoFar.concat([piece]);
      kept.set(key, { aspect, area, parts, end, meanScale, leastScale, splits, cost });
    });
  }

  const lines: Block[] = [];
  pieces[start]?.forEach((piece) => extend(piece, [piece], piece.splits + 1));
  for (let end = start; end <= pieces.length; end += 1) {
    byEnd[end]?.forEach((line) => {
      lines.push(line);
      extend(line, line.parts, line.splits);
    });
  }
  return lines;
}

/** Every photo, and the rows or columns that start with it and have splits up to `depth` deep. */
function piecesOf(photos: readonly Block[], direction: Direction, depth: number): Pieces {
  if (depth === 0) return photos.map((photo) => [photo]);
  const inner = piecesOf(photos, across(direction), depth - 1);
  return photos.map((photo, start) => [photo].concat(lineUp(inner, start, direction, INNER_STEP)));
}

const photoBlock = ({ aspect, area }: Target, index: number): Block => ({
  aspect,
  area,
  parts: [],
  end: index + 1,
  meanScale: 1,
  leastScale: 1,
  splits: 0,
  cost: 0,
});

/** Its cost, and about the crop that stretching it over the canvas will add. */
const estimate = (whole: Block): number => whole.cost + Math.abs(Math.log(whole.aspect));

/** Ways to join all the photos in order with splits up to `depth` deep, the most promising first. */
export function searchBlocks(
  targets: readonly Target[],
  direction: Direction,
  depth: number,
): Block[] {
  const slack = slackFor(targets.length);
  // The outermost pieces cross the whole canvas, so the length of each is the area it covers.
  const canCross = (piece: Block): boolean =>
    piece.parts.length === 0 || lengthOf(piece, direction) <= piece.area * slack;
  const pieces = piecesOf(targets.map(photoBlock), across(direction), depth - 1).map((blocks) =>
    blocks.filter(canCross),
  );
  return lineUp(pieces, 0, direction, OUTER_STEP)
    .filter((block) => block.end === targets.length)
    .sort((a, b) => estimate(a) - estimate(b));
}
