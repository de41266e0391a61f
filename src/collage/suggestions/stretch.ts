import { lowestTerms, sum } from '../layout';
import type { Layout, Rect } from '../model';
import { across, lengthOf, type Block, type Direction } from './search';

/** A layout with its cells on a canvas of 1 by 1. */
export interface Arrangement {
  layout: Layout;
  cells: readonly Rect[];
}

interface Span {
  from: number;
  to: number;
}

/** Steps along each side of the canvas. Every count up to eight divides it evenly. */
const UNITS = 840;
/** Edges that miss each other by less would look like a mistake. */
const SNAP_DISTANCE = 0.03 * UNITS;

const rectOf = (horizontal: Span, vertical: Span): Rect => ({
  x: horizontal.from / UNITS,
  y: vertical.from / UNITS,
  width: (horizontal.to - horizontal.from) / UNITS,
  height: (vertical.to - vertical.from) / UNITS,
});

/** Where parts of these lengths meet when they fill a span. */
function edgesIn(span: Span, lengths: readonly number[]): number[] {
  const scale = (span.to - span.from) / sum(lengths);
  let edge = span.from;
  return lengths.slice(0, -1).map((length) => Math.round((edge += length * scale)));
}

function snap(edge: number, guides: readonly number[]): number {
  const nearest = guides.reduce(
    (a, b) => (Math.abs(b - edge) < Math.abs(a - edge) ? b : a),
    Infinity,
  );
  return Math.abs(nearest - edge) <= SNAP_DISTANCE ? nearest : edge;
}

/**
 * Stretches a block over the canvas, evens parts that are nearly even and lines up edges that nearly
 * meet. At `evenness` 0 the cells follow their targets' shapes, and at 1 their targets' areas.
 */
export function stretch(whole: Block, outerDirection: Direction, evenness: number): Arrangement {
  const guides: Record<Direction, number[]> = { row: [], column: [] };
  const cells: Rect[] = [];

  function place(block: Block, direction: Direction, along: Span, beside: Span): Layout {
    if (block.parts.length === 0) {
      cells.push(direction === 'row' ? rectOf(along, beside) : rectOf(beside, along));
      return 'cell';
    }
    const lengths = block.parts.map(
      (part) => lengthOf(part, direction) ** (1 - evenness) * part.area ** evenness,
    );
    const exact = edgesIn(along, lengths);
    const even = edgesIn(along, Array<number>(lengths.length).fill(1));
    const nearlyEven = exact.every((edge, index) => snap(edge, even) === even[index]);
    const edges = (nearlyEven ? even : exact).map((edge) => snap(edge, guides[direction]));
    guides[direction] = guides[direction].concat(edges);

    const weights: number[] = [];
    const parts = block.parts.map((part, index) => {
      const span = { from: edges[index - 1] ?? along.from, to: edges[index] ?? along.to };
      weights.push(span.to - span.from);
      return place(part, across(direction), beside, span);
    });
    return { direction, weights: lowestTerms(weights), parts };
  }

  const side = { from: 0, to: UNITS };
  return { layout: place(whole, outerDirection, side, side), cells };
}
