import { PixelRatio } from 'react-native';

import type { Orientation, Rect, Size } from '@/collage/model';
import { turnedSize } from '@/collage/orientation';
import { scaleRect, shortEdgeOf } from '@/collage/rect';
import { previewSize } from '@/collage/renditions';
import { enlargementOf, type Picture } from '@/collage/scene';

type Transform = [
  { translateX: number },
  { translateY: number },
  { scaleX: number },
  { scaleY: number },
  { rotate: string },
];

/** Where the whole photo lies, from the corner of the picture that shows a region of it. */
export const photoBounds = (picture: Picture): Rect => {
  const { photo, region, rect } = picture;
  const whole = { x: -region.x, y: -region.y, ...turnedSize(photo, picture) };
  return scaleRect(whole, rect.width / region.width, rect.height / region.height);
};

const LEAST_EDGE = 16;

/**
 * The size to lay a photo's image out at. expo-image decodes to that size, and again whenever it
 * changes, so it grows in steps of √2 and a transform does the rest.
 */
export function imageSize(picture: Picture): Size {
  const { photo } = picture;
  const stepped = 2 ** (Math.ceil(2 * Math.log2(shortEdgeOf(photo) * enlargementOf(picture))) / 2);
  const most = shortEdgeOf(previewSize(photo)) / PixelRatio.get();
  const factor = Math.max(LEAST_EDGE, Math.min(stepped, most)) / shortEdgeOf(photo);
  return {
    width: PixelRatio.roundToNearestPixel(photo.width * factor),
    height: PixelRatio.roundToNearestPixel(photo.height * factor),
  };
}

/** Turns, flips and stretches an image laid out at its parent's corner until it covers `bounds`. */
export function photoTransform(image: Size, bounds: Rect, orientation: Orientation): Transform {
  'worklet';
  const turned = turnedSize(image, orientation);
  return [
    { translateX: bounds.x + (bounds.width - image.width) / 2 },
    { translateY: bounds.y + (bounds.height - image.height) / 2 },
    { scaleX: ((orientation.flipped ? -1 : 1) * bounds.width) / turned.width },
    { scaleY: bounds.height / turned.height },
    { rotate: `${orientation.quarterTurns * 90}deg` },
  ];
}
