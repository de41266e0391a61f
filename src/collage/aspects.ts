import type { Aspect, Paper, Size } from './model';

const MM = 1 / 25.4;

/** Width and height in inches. */
const PAPER_SIZES: Record<Paper, [number, number]> = {
  '4x6': [4, 6],
  '6x4': [6, 4],
  '5x7': [5, 7],
  '7x5': [7, 5],
  a4: [210 * MM, 297 * MM],
  'a4-wide': [297 * MM, 210 * MM],
  letter: [8.5, 11],
  'letter-wide': [11, 8.5],
};

export const isPaper = (aspect: Aspect): aspect is Paper => aspect in PAPER_SIZES;

export function canvasSize(aspect: Aspect, longEdge: number): Size {
  const [across, down] = isPaper(aspect)
    ? PAPER_SIZES[aspect]
    : (aspect.split(':').map(Number) as [number, number]);
  const long = Math.max(across, down);
  return {
    width: Math.round((longEdge * across) / long),
    height: Math.round((longEdge * down) / long),
  };
}

export const dotsPerInch = (paper: Paper, longEdge: number): number =>
  Math.round(longEdge / Math.max(...PAPER_SIZES[paper]));
