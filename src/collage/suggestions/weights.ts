import { sum } from '../layout';
import type { Layout } from '../model';
import { across, lengthOf, type Block, type Direction } from './search';

/** Steps along each side of the canvas. It divides evenly by every count up to eight. */
export const UNITS = 840;
/** Edges closer than this would look like a mistake, so they are lined up. */
const SNAP_DISTANCE = 0.03 * UNITS;

interface Span {
  from: number;
  to: number;
}

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** Where parts of these lengths meet when they fill a span. */
function edgesIn(span: Span, lengths: number[]): number[] {
  const scale = (span.to - span.from) / sum(lengths);
  let edge = span.from;
  return lengths.slice(0, -1).map((length) => Math.round((edge += length * scale)));
}

function snap(edge: number, guides: number[]): number {
  const distance = (guide: number): number => Math.abs(guide - edge);
  const nearest = guides.reduce((a, b) => (distance(b) < distance(a) ? b : a), Infinity);
  return distance(nearest) <= SNAP_DISTANCE ? nearest : edge;
}

/**
 * Stretches a block over the canvas and lines up the edges that nearly meet. At `evenness` 0 cells
 * follow their photos' shapes, and at 1 each has exactly its share of the area.
 */
export function toLayout(whole: Block, outerDirection: Direction, evenness: number): Layout {
  const guides: Record<Direction, number[]> = { row: [], column: [] };

  function place(block: Block, direction: Direction, along: Span, beside: Span): Layout {
    if (block.parts.length === 0) return 'cell';
    const lengths = block.parts.map(
      (part) => lengthOf(part, direction) ** (1 - evenness) * part.share ** evenness,
    );
    const exact = edgesIn(along, lengths);
    const even = edgesIn(
      along,
      lengths.map(() => 1),
    );
    const nearlyEven = exact.every((edge, index) => snap(edge, even) === even[index]);
    const edges = (nearlyEven ? even : exact).map((edge) => snap(edge, guides[direction]));
    guides[direction] = guides[direction].concat(edges);

    const weights: number[] = [];
    const parts = block.parts.map((part, index) => {
      const span = { from: edges[index - 1] ?? along.from, to: edges[index] ?? along.to };
      weights.push(Math.max(1, span.to - span.from));
      return place(part, across(direction), beside, span);
    });
    const divisor = weights.reduce(gcd);
    return { direction, weights: weights.map((weight) => weight / divisor), parts };
  }

  const side = { from: 0, to: UNITS };
  return place(whole, outerDirection, side, side);
}
