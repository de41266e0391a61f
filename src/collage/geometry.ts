import { clamp, cropWindow } from './framing';
import { cellCount } from './grid';
import type { Aspect, Content, Fit, Framing, Layout, Photo, Rect, Size } from './model';

/** One region of a photo (in its pixels) drawn over one rectangle of the canvas. */
export interface Picture {
  cell: number;
  photo: Photo;
  region: Rect;
  rect: Rect;
}

/** A collage in whole export pixels. The editor, Home and the export all draw from this. */
export interface Scene {
  size: Size;
  cells: Rect[];
  pictures: Picture[];
}

export function canvasSize(aspect: Aspect, longEdge: number): Size {
  const [across, down] = aspect.split(':').map(Number) as [number, number];
  const long = Math.max(across, down);
  return {
    width: Math.round((longEdge * across) / long),
    height: Math.round((longEdge * down) / long),
  };
}

/** Every gap is exactly `spacing` wide, the margin is half of it, and spacing 0 leaves no seam. */
function track(index: number, count: number, length: number, spacing: number): [number, number] {
  const edge = (at: number): number => Math.round((at * length) / count);
  return [edge(index) + Math.floor(spacing / 2), edge(index + 1) - edge(index) - spacing];
}

export function cellRects(layout: Layout, size: Size): Rect[] {
  const { rows, cols, spacingPx } = layout;
  return Array.from({ length: cellCount(layout) }, (_, index) => {
    const [x, width] = track(index % cols, cols, size.width, spacingPx);
    const [y, height] = track(Math.floor(index / cols), rows, size.height, spacingPx);
    return { x, y, width, height };
  });
}

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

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

function fitted(
  photo: Size,
  cell: Rect,
  fit: Fit,
  framing: Framing,
): Pick<Picture, 'region' | 'rect'> {
  if (fit === 'fill') return { region: wholeOf(photo), rect: cell };
  if (fit === 'crop') {
    const region = scaleRect(cropWindow(photo, cell, framing), photo.width, photo.height);
    return { region: snapInside(region, photo), rect: cell };
  }
  const size = scalePixels(photo, scaleToFit(photo, cell));
  const x = cell.x + Math.floor((cell.width - size.width) / 2);
  const y = cell.y + Math.floor((cell.height - size.height) / 2);
  return { region: wholeOf(photo), rect: { x, y, ...size } };
}

export function layOut({ collage, photos }: Content, longEdge: number): Scene {
  const size = canvasSize(collage.aspect, longEdge);
  const cells = cellRects(collage, size);
  const pictures = cells.flatMap((rect, cell) => {
    const placement = collage.cells[cell];
    const photo = photos.find(({ id }) => id === placement?.photoId);
    if (!placement || !photo) return [];
    return { cell, photo, ...fitted(photo, rect, collage.fit, placement.framing) };
  });
  return { size, cells, pictures };
}
