import type { Point, Rect, Size } from './model';

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(Math.max(value, low), high);
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

export const shortEdgeOf = ({ width, height }: Size): number => Math.min(width, height);

export const longEdgeOf = ({ width, height }: Size): number => Math.max(width, height);

export const areaOf = ({ width, height }: Size): number => width * height;

/** Moves the top and left edges in by `start`, and the bottom and right ones by `end`. */
export const inset = ({ x, y, width, height }: Rect, start: number, end = start): Rect => ({
  x: x + start,
  y: y + start,
  width: Math.max(0, width - start - end),
  height: Math.max(0, height - start - end),
});

export const squareAround = ({ x, y }: Point, reach: number): Rect =>
  inset({ x, y, width: 0, height: 0 }, -reach);

export const scaleToFit = (inner: Size, outer: Size): number =>
  Math.min(outer.width / inner.width, outer.height / inner.height);

export const scaleRect = ({ x, y, width, height }: Rect, across: number, down = across): Rect => ({
  x: x * across,
  y: y * down,
  width: width * across,
  height: height * down,
});

/** Scales to whole pixels, at least one each way. */
export const scalePixels = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** The nearest rectangle of whole pixels that is not empty and lies inside `bounds`. */
export function snapInside(rect: Rect, bounds: Size): Rect {
  const width = clamp(Math.round(rect.width), 1, bounds.width);
  const height = clamp(Math.round(rect.height), 1, bounds.height);
  return {
    x: clamp(Math.round(rect.x), 0, bounds.width - width),
    y: clamp(Math.round(rect.y), 0, bounds.height - height),
    width,
    height,
  };
}

/** The index of the rectangle that holds a point, or -1. */
export function hitTest(rects: readonly Rect[], { x, y }: Point): number {
  'worklet';
  return rects.findIndex(
    (rect) => x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height,
  );
}
