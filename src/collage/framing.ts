import type { Framing, Rect, Size } from './model';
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
function movedFocus(focus: number, start: number, span: number, cells: number): number {
  'worklet';
  if (span >= 1 || cells === 0) return focus;
  const moved = start - cells * span;
  if (moved <= 0) return 0;
  return moved >= 1 - span ? 1 : moved + span / 2;
}

/** Moves the photo under the cell by `dx` cell widths and `dy` cell heights. */
export function panned(framing: Framing, photo: Size, cell: Size, dx: number, dy: number): Framing {
  'worklet';
  const shown = cropWindow(photo, cell, framing);
  return {
    x: movedFocus(framing.x, shown.x, shown.width, dx),
    y: movedFocus(framing.y, shown.y, shown.height, dy),
    zoom: framing.zoom,
  };
}

/** One step of an arrow: a tenth of the cell's longer side, so that a thin cell gets somewhere too. */
export function nudged(framing: Framing, photo: Size, cell: Size, dx: number, dy: number): Framing {
  const step = Math.min(Math.max(cell.width, cell.height) / 10, cell.width / 2, cell.height / 2);
  return panned(framing, photo, cell, (dx * step) / cell.width, (dy * step) / cell.height);
}

export function zoomed(framing: Framing, zoom: number): Framing {
  'worklet';
  return { x: framing.x, y: framing.y, zoom: clamp(zoom, 1, MAX_ZOOM) };
}

/** Five decimals are finer than a pixel of any photo, and keep stored records short. */
export function rounded({ x, y, zoom }: Framing): Framing {
  const trim = (value: number): number => Number(value.toFixed(5));
  return { x: trim(x), y: trim(y), zoom: trim(zoom) };
}
