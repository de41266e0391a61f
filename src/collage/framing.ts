import type { Framing, Point, Rect, Size } from './model';
import { clamp } from './rect';

// These are worklets so that gestures and the export run the same arithmetic.

export const MAX_ZOOM = 4;
export const CENTRED: Framing = { x: 0.5, y: 0.5, zoom: 1 };

/** The part of a photo that Crop shows in a cell, in fractions of the photo. */
export function cropWindow(photo: Size, cell: Size, framing: Framing): Rect {
  'worklet';
  const wider = (photo.width * cell.height) / (photo.height * cell.width);
  const width = Math.min(1, 1 / wider) / framing.zoom;
  const height = Math.min(1, wider) / framing.zoom;
  return {
    x: clamp(framing.x - width / 2, 0, 1 - width),
    y: clamp(framing.y - height / 2, 0, 1 - height),
    width,
    height,
  };
}

/**
 * A window pushed against an edge puts the focus on that edge, so a head brought in at the top
 * stays in view in a cell of any other shape.
 */
function focusAt(start: number, span: number): number {
  'worklet';
  if (start <= 0) return 0;
  return start >= 1 - span ? 1 : start + span / 2;
}

/** A movement of one or two fingers, from a cell's corner and in the cell's units. */
interface Pinch {
  from: Point;
  to: Point;
  scale: number;
}

/** Zooms a photo and moves it so that the point that was under `from` is under `to`. */
export function pinched(
  framing: Framing,
  photo: Size,
  cell: Size,
  { from, to, scale }: Pinch,
): Framing {
  'worklet';
  const zoom = clamp(framing.zoom * scale, 1, MAX_ZOOM);
  const before = cropWindow(photo, cell, framing);
  const after = cropWindow(photo, cell, { x: framing.x, y: framing.y, zoom });
  const along = (axis: keyof Point, span: keyof Size): number => {
    const shift = (from[axis] * before[span] - to[axis] * after[span]) / cell[span];
    const still = after[span] >= 1 || (shift === 0 && zoom === framing.zoom);
    return still ? framing[axis] : focusAt(before[axis] + shift, after[span]);
  };
  return { x: along('x', 'width'), y: along('y', 'height'), zoom };
}

/** One step of an arrow: a tenth of the cell's longer side, so that a thin cell gets somewhere too. */
export function nudged(framing: Framing, photo: Size, cell: Size, dx: number, dy: number): Framing {
  const step = Math.min(Math.max(cell.width, cell.height) / 10, cell.width / 2, cell.height / 2);
  return pinched(framing, photo, cell, {
    from: { x: 0, y: 0 },
    to: { x: dx * step, y: dy * step },
    scale: 1,
  });
}

/** Five decimals are finer than a pixel of any photo, and keep stored records short. */
export function rounded({ x, y, zoom }: Framing): Framing {
  const trim = (value: number): number => Number(value.toFixed(5));
  return { x: trim(x), y: trim(y), zoom: trim(zoom) };
}
