import type { Size } from '../model';
import { clamp } from '../rect';
import { aspectOf } from './measures';

/** The cell that a photo should get. All of it is measured as if the canvas were 1 by 1. */
export interface Target {
  aspect: number;
  area: number;
  /** Differs from `aspect` when the photo is too long to be shown whole. */
  photoAspect: number;
}

/** Up to a phone's screen. Panoramas and scrolling screenshots are longer. */
export const ORDINARY_ASPECT = 2.25;
/** The least that a strip across the whole canvas gets: of the canvas, and of a mean cell's area. */
const MIN_STRIP_THICKNESS = 0.14;
const MIN_STRIP_AREA = 0.7;

const limited = (aspect: number, limit: number): number => clamp(aspect, 1 / limit, limit);

/** The first photo gets `emphasis` times the area of each other one. */
export function targetsFor(
  photos: readonly Size[],
  canvas: Size,
  emphasis: number,
  maxAspect: number,
): Target[] {
  const canvasAspect = aspectOf(canvas);
  const strip = Math.max(MIN_STRIP_THICKNESS, MIN_STRIP_AREA / photos.length);
  const tallest = Math.min(1 / ORDINARY_ASPECT, canvasAspect * strip);
  const widest = Math.max(ORDINARY_ASPECT, canvasAspect / strip);
  return photos.map(aspectOf).map((aspect, index) => ({
    aspect: limited(clamp(aspect, tallest, widest), maxAspect) / canvasAspect,
    area: (index === 0 ? emphasis : 1) / (photos.length - 1 + emphasis),
    photoAspect: aspect / canvasAspect,
  }));
}
