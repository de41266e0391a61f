import type { Split } from '../model';

export type Direction = Split['direction'];

/** One photo, or consecutive photos joined into a rectangle with none of them cropped. */
export interface Block {
  /** Width over height, measured so that the canvas is 1 by 1. */
  aspect: number;
  /** The share of the canvas that it should have. */
  share: number;
  /** The index of the photo after its last. */
  end: number;
  /** Grows with its nesting, and as its photos' areas depart from their shares. */
  cost: number;
  /** None for a photo. Directions alternate, so their own parts lie across them. */
  parts: readonly Block[];
}

/** Of blocks whose aspects are about this close, only the cheapest is built on. */
const INNER_STEP = 0.16;
const OUTER_STEP = 0.06;
/** The factor by which a block's area may miss its share when it spans the canvas. */
const SHARE_SLACK = 2;
const IMBALANCE_COST = 0.25;
const NESTING_COST = 0.03;

const EMPTY: Block = { aspect: 0, share: 0, end: 0, cost: 0, parts: [] };

export const across = (direction: Direction): Direction => (direction === 'row' ? 'column' : 'row');

/** Lengths add: side by side they are the aspects, and stacked their inverses. */
export const lengthOf = (block: Block, direction: Direction): number =>
  direction === 'row' ? block.aspect : 1 / block.aspect;

/** Rows or columns of `pieces`, which are listed by first photo, from photo `start` to any other. */
function lineUp(pieces: Block[][], start: number, direction: Direction, step: number): Block[] {
  const byLastPhoto = pieces.map(() => new Map<number, Block>());
  const extend = (line: Block, piece: Block): void => {
    const before = line === EMPTY ? 0 : lengthOf(line, direction);
    const added = lengthOf(piece, direction);
    const length = before + added;
    const share = line.share + piece.share;
    const imbalance =
      (before && line.share * Math.log(line.share / before)) +
      piece.share * Math.log(piece.share / added) -
      share * Math.log(share / length);
    const nesting = piece.parts.length > 0 ? piece.share : 0;
    const cost = line.cost + piece.cost + IMBALANCE_COST * imbalance + NESTING_COST * nesting;
    const rivals = byLastPhoto[piece.end - 1];
    const key = Math.round(Math.log(length) / step);
    if (cost >= (rivals?.get(key)?.cost ?? Infinity)) return;
    const aspect = direction === 'row' ? length : 1 / length;
    rivals?.set(key, { aspect, share, end: piece.end, cost, parts: line.parts.concat(piece) });
  };

  const lines: Block[] = [];
  pieces[start]?.forEach((piece) => extend(EMPTY, piece));
  byLastPhoto.forEach((kept) =>
    kept.forEach((line) => {
      if (line.parts.length > 1) lines.push(line);
      pieces[line.end]?.forEach((piece) => extend(line, piece));
    }),
  );
  return lines;
}

/** For each photo, itself and the blocks that start with it and have room on the canvas. */
function piecesOf(photos: Block[], direction: Direction, depth: number, least = 0): Block[][] {
  if (depth === 0) return photos.map((photo) => [photo]);
  const inner = piecesOf(photos, across(direction), depth - 1);
  const fits = (block: Block): boolean => {
    const extent = block.share * lengthOf(block, direction);
    return extent >= least && extent <= SHARE_SLACK;
  };
  return photos.map((photo, start) =>
    [photo].concat(lineUp(inner, start, direction, INNER_STEP).filter(fits)),
  );
}

/** Ways to join all the photos with splits up to `depth` deep, the most promising first. */
export function searchBlocks(photos: Block[], direction: Direction, depth: number): Block[] {
  const pieces = piecesOf(photos, across(direction), depth - 1, 1 / SHARE_SLACK);
  const estimate = (block: Block): number => block.cost + Math.abs(Math.log(block.aspect));
  return lineUp(pieces, 0, direction, OUTER_STEP)
    .filter((block) => block.end === photos.length)
    .sort((a, b) => estimate(a) - estimate(b));
}
