import type { Photo, Rect, Size } from './model';
import { areaOf, longEdgeOf, scalePixels, scaleRect, shortEdgeOf, snapInside } from './rect';
import { enlargementOf, type Picture } from './scene';

/** The three files of a photo. Only the preview and the thumbnail are ever drawn. */
export interface Renditions {
  copy: string;
  preview: string;
  thumb: string;
}

export const MAX_PHOTO_PIXELS = 250e6;
export const MAX_PHOTO_BYTES = 200e6;
/** Anything larger waits for the export, so that editing never competes with it for memory. */
const MAX_EDITING_DECODE_PIXELS = 16e6;
/** Phones' GPUs refuse longer textures. */
const MAX_DRAWN_EDGE = 8192;

export function renditionNames({ id, copyName, alpha }: Photo): Renditions {
  const extension = alpha ? 'png' : 'jpg';
  return {
    copy: copyName,
    preview: `${id}-preview.${extension}`,
    thumb: `${id}-thumb.${extension}`,
  };
}

export const bitmapBytes = (size: Size): number => areaOf(size) * 4;

/** Sized by the short edge, so that a cropped panorama stays sharp. Never enlarges. */
function reduced(size: Size, shortEdge: number, maxPixels: number): Size {
  const scale = Math.min(
    1,
    shortEdge / shortEdgeOf(size),
    Math.sqrt(maxPixels / areaOf(size)),
    MAX_DRAWN_EDGE / longEdgeOf(size),
  );
  return scalePixels(size, scale);
}

export const previewSize = (size: Size): Size => reduced(size, 1080, 3e6);
export const thumbSize = (size: Size): Size => reduced(size, 200, 0.25e6);

/** The long edge to decode at for a preview. The picker may not know the size. */
export const previewDecodeEdge = (size: Size | null): number =>
  size ? longEdgeOf(previewSize(size)) : 2160;

/** What a decoder reads on its way to `longEdge`: the smallest halving that is no smaller. */
function subsampled(size: Size, longEdge: number): Size {
  const halvings = Math.max(0, Math.floor(Math.log2(longEdgeOf(size) / longEdge)));
  const halve = (length: number): number => Math.max(1, Math.floor(length / 2 ** halvings));
  return { width: halve(size.width), height: halve(size.height) };
}

/** `longEdge`, or less if the decoder would read more than `maxPixels` on its way there. */
export function limitDecodeEdge(size: Size, longEdge: number, maxPixels: number): number {
  const halvings = Math.max(0, Math.ceil(Math.log2(areaOf(size) / maxPixels) / 2));
  return Math.min(longEdge, Math.floor(longEdgeOf(size) / 2 ** halvings));
}

/** The bitmaps that a decode holds at its peak: what it reads, and a scaled or turned copy. */
export function decodeBytes(size: Size, longEdge = longEdgeOf(size)): number {
  const scaled = scalePixels(size, Math.min(1, longEdge / longEdgeOf(size)));
  return bitmapBytes(subsampled(size, longEdge)) + bitmapBytes(scaled);
}

/**
 * A photo's upright size. The decoded picture has the last word on proportions; the picker's
 * figures, which may be turned or wrong, add only the scale and the exact pixel counts.
 */
export function uprightSize(reported: Size | null, decoded: Size): Size {
  if (!reported) return scalePixels(decoded, 1);
  const scale = longEdgeOf(reported) / longEdgeOf(decoded);
  const agrees = ({ width, height }: Size): boolean =>
    Math.abs(width / scale - decoded.width) < 1 && Math.abs(height / scale - decoded.height) < 1;
  const turned = { width: reported.height, height: reported.width };
  return [reported, turned].find(agrees) ?? scalePixels(decoded, Math.max(1, scale));
}

/** The long edge to decode a photo at for one tile. */
export const tileDecodeEdge = (picture: Picture): number =>
  Math.ceil(longEdgeOf(picture.photo) * Math.min(1, enlargementOf(picture)));

export const canCutWhileEditing = (picture: Picture): boolean =>
  areaOf(subsampled(picture.photo, tileDecodeEdge(picture))) <= MAX_EDITING_DECODE_PIXELS;

/** A decoder's rounding may leave its result a pixel short. */
export const hasDetailFor = (picture: Picture, decoded: Size): boolean =>
  longEdgeOf(decoded) >= tileDecodeEdge(picture) - 1;

/** The long edge of an import's one decode, which also gives the tile of `picture` if it can. */
export function importDecodeEdge(reported: Size | null, picture?: Picture): number {
  const preview = previewDecodeEdge(reported);
  if (!picture || !canCutWhileEditing(picture)) return preview;
  const tile = tileDecodeEdge(picture);
  // A tile scaled down from the preview's size would be resampled twice, and come out softer.
  return tile >= preview ? tile : longEdgeOf(subsampled(picture.photo, preview));
}

/** A picture's region in the pixels of its decoded photo. */
export function tileRegion({ photo, region, rect }: Picture, decoded: Size): Rect {
  const exact = scaleRect(region, decoded.width / photo.width, decoded.height / photo.height);
  // Resampling 751 pixels to 750 would only blur them.
  const length = (have: number, want: number): number =>
    Math.abs(have - want) < 1.5 ? want : have;
  const size = {
    width: length(exact.width, rect.width),
    height: length(exact.height, rect.height),
  };
  return snapInside({ ...exact, ...size }, decoded);
}
